mod changes;
mod essay_stories;
mod pages;
mod stories;
mod translation;

use actix_web::web;
use diesel::PgConnection;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::records::{StoryKey, StoryRecord};
use super::transaction::update_story;
use super::view::{Story, load_story_view};
use crate::auth::AuthenticatedUser;
use crate::config::Config;
use crate::error::ApiResult;
use crate::state::AppState;

type StoryResponse = ApiResult<web::Json<Story>>;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(stories::create_story)
        .service(stories::get_story)
        .service(stories::update_story)
        .service(stories::delete_story)
        .service(stories::retry_story)
        .service(stories::finish_story)
        .service(stories::duplicate_story)
        .service(stories::reopen_story)
        .service(stories::attach_story_pdf)
        .service(pages::update_story_page)
        .service(pages::regenerate_illustration)
        .service(pages::select_illustration)
        .service(changes::continue_story)
        .service(changes::rewrite_story_page)
        .service(changes::undo_story_change)
        .service(translation::translate_story)
        .service(translation::delete_story_translation)
        .service(translation::update_page_translation)
        .service(essay_stories::list_essay_stories);
}

/// Applies `update` to the user's story in one transaction, and answers with the whole story.
async fn respond_with_update(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    story_id: Uuid,
    update: impl FnOnce(&mut PgConnection, &Config, &mut StoryRecord) -> ApiResult<()> + Send + 'static,
) -> StoryResponse {
    let key = StoryKey {
        user_id: user.id,
        story_id,
    };
    let database = state.database.clone();
    let update_and_load = move |connection: &mut PgConnection| {
        let story = update_story(connection, key, |connection, story| {
            update(connection, &state.config, story)
        })?;
        load_story_view(connection, story)
    };
    database.transaction(update_and_load).await.map(web::Json)
}
