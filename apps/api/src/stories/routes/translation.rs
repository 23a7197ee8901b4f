use actix_web::{delete, post, put, web};
use uuid::Uuid;

use super::{StoryResponse, respond_with_update};
use crate::auth::AuthenticatedUser;
use crate::json::Json;
use crate::state::AppState;
use crate::stories::editing::{self, StoryPageEdit};
use crate::stories::translation::{self, StoryTranslationRequest};
use crate::stories::view::Story;

/// Add a second language, or translate what is missing or outdated in it
#[utoipa::path(tag = "stories", request_body = StoryTranslationRequest, responses((status = 200, body = Story)))]
#[post("/stories/{id}/translation")]
pub async fn translate_story(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
    Json(body): Json<StoryTranslationRequest>,
) -> StoryResponse {
    respond_with_update(state, user, *id, move |connection, config, story| {
        translation::start_translation(connection, config, story, body)
    })
    .await
}

/// Remove the second language
#[utoipa::path(tag = "stories", responses((status = 200, body = Story)))]
#[delete("/stories/{id}/translation")]
pub async fn delete_story_translation(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
) -> StoryResponse {
    respond_with_update(state, user, *id, move |connection, _, story| {
        translation::remove_translation(connection, story)
    })
    .await
}

/// Replace a page's translation
#[utoipa::path(tag = "stories", request_body = StoryPageEdit, responses((status = 200, body = Story)))]
#[put("/stories/{id}/pages/{index}/translation")]
pub async fn update_page_translation(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    path: web::Path<(Uuid, i32)>,
    Json(body): Json<StoryPageEdit>,
) -> StoryResponse {
    let (id, index) = path.into_inner();
    respond_with_update(state, user, id, move |connection, _, story| {
        editing::edit_page_translation(connection, story, index, body)
    })
    .await
}
