use actix_web::{delete, post, web};
use uuid::Uuid;

use super::{StoryResponse, respond_with_update};
use crate::auth::AuthenticatedUser;
use crate::json::Json;
use crate::state::AppState;
use crate::stories::changes::{self, StoryChangeRequest};
use crate::stories::view::Story;

/// Continue a story with an idea
///
/// Adds up to two pages. In a book of 10 pages it rewrites the last one.
#[utoipa::path(tag = "stories", request_body = StoryChangeRequest, responses((status = 200, body = Story)))]
#[post("/stories/{id}/continue")]
pub async fn continue_story(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
    Json(body): Json<StoryChangeRequest>,
) -> StoryResponse {
    respond_with_update(state, user, *id, move |connection, config, story| {
        changes::continue_story(connection, config, story, body)
    })
    .await
}

/// Rewrite a page from an instruction
#[utoipa::path(tag = "stories", request_body = StoryChangeRequest, responses((status = 200, body = Story)))]
#[post("/stories/{id}/pages/{index}/rewrite")]
pub async fn rewrite_story_page(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    path: web::Path<(Uuid, i32)>,
    Json(body): Json<StoryChangeRequest>,
) -> StoryResponse {
    let (id, index) = path.into_inner();
    respond_with_update(state, user, id, move |connection, config, story| {
        changes::rewrite_page(connection, config, story, index, body)
    })
    .await
}

/// Undo, cancel or dismiss an AI change
#[utoipa::path(tag = "stories", responses((status = 200, body = Story)))]
#[delete("/stories/{id}/changes/{changeId}")]
pub async fn undo_story_change(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    path: web::Path<(Uuid, Uuid)>,
) -> StoryResponse {
    let (id, change_id) = path.into_inner();
    respond_with_update(state, user, id, move |connection, _, story| {
        changes::undo_change(connection, story, change_id)
    })
    .await
}
