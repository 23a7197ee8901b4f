use actix_web::{post, put, web};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{StoryResponse, respond_with_update};
use crate::auth::AuthenticatedUser;
use crate::json::Json;
use crate::media::MediaKey;
use crate::state::AppState;
use crate::stories::editing::{self, StoryPageEdit};
use crate::stories::illustrations;
use crate::stories::view::Story;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IllustrationSelection {
    image_key: MediaKey,
}

/// Replace a page's text
#[utoipa::path(tag = "stories", request_body = StoryPageEdit, responses((status = 200, body = Story)))]
#[put("/stories/{id}/pages/{index}")]
pub async fn update_story_page(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    path: web::Path<(Uuid, i32)>,
    Json(body): Json<StoryPageEdit>,
) -> StoryResponse {
    let (id, index) = path.into_inner();
    respond_with_update(state, user, id, move |connection, _, story| {
        editing::edit_page(connection, story, index, body)
    })
    .await
}

/// Draw a page's illustration again
///
/// Does nothing while the illustration is pending. Only a successful redraw counts toward the limit.
#[utoipa::path(tag = "stories", responses((status = 200, body = Story)))]
#[post("/stories/{id}/pages/{index}/image")]
pub async fn regenerate_illustration(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    path: web::Path<(Uuid, i32)>,
) -> StoryResponse {
    let (id, index) = path.into_inner();
    respond_with_update(state, user, id, move |connection, config, story| {
        illustrations::regenerate_illustration(connection, config, story, index)
    })
    .await
}

/// Select a version of a page's illustration
#[utoipa::path(tag = "stories", request_body = IllustrationSelection, responses((status = 200, body = Story)))]
#[put("/stories/{id}/pages/{index}/image")]
pub async fn select_illustration(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    path: web::Path<(Uuid, i32)>,
    Json(body): Json<IllustrationSelection>,
) -> StoryResponse {
    let (id, index) = path.into_inner();
    respond_with_update(state, user, id, move |connection, _, story| {
        illustrations::select_illustration(connection, story, index, body.image_key)
    })
    .await
}
