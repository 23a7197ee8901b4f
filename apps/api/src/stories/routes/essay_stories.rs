use actix_web::{get, web};
use diesel::PgConnection;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::AuthenticatedUser;
use crate::error::ApiResult;
use crate::essays;
use crate::media::MediaKey;
use crate::state::AppState;
use crate::stories::model::StoryStatus;
use crate::stories::repository;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StorySummary {
    id: Uuid,
    title: String,
    status: StoryStatus,
    #[schema(required)]
    thumbnail_key: Option<MediaKey>,
}

#[derive(Serialize, ToSchema)]
pub struct StorySummaryList {
    items: Vec<StorySummary>,
}

/// List the stories that retell an essay, newest first
#[utoipa::path(tag = "stories", responses((status = 200, body = StorySummaryList)))]
#[get("/essays/{id}/stories")]
pub async fn list_essay_stories(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<StorySummaryList>> {
    let list_stories = move |connection: &mut PgConnection| {
        essays::find_essay(connection, user.id, *id)?;
        repository::list_essay_stories(connection, user.id, *id)
    };
    let items = state
        .database
        .run(list_stories)
        .await?
        .into_iter()
        .map(|story| StorySummary {
            id: story.id,
            title: story.title,
            status: story.status,
            thumbnail_key: story.cover_thumbnail_key,
        });
    Ok(web::Json(StorySummaryList {
        items: items.collect(),
    }))
}
