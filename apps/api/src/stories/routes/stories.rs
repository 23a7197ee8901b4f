use actix_web::{HttpResponse, delete, get, patch, post, put, web};
use diesel::PgConnection;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{StoryResponse, respond_with_update};
use crate::auth::AuthenticatedUser;
use crate::error::ApiResult;
use crate::json::Json;
use crate::media::MediaKey;
use crate::state::AppState;
use crate::stories::creation::{self, NewStory};
use crate::stories::editing::{self, StoryEdit};
use crate::stories::lifecycle;
use crate::stories::records::StoryKey;
use crate::stories::view::{Story, find_story_view, load_story_view};

#[derive(Deserialize, ToSchema)]
pub struct NewStoryCopy {
    /// The id of the copy.
    id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StoryPdf {
    pdf_key: MediaKey,
}

/// Create a story and start to generate it
///
/// If the text queue is too long, the story is kept as a draft and the answer is `generation_busy`.
#[utoipa::path(tag = "stories", request_body = NewStory, responses((status = 200, body = Story)))]
#[post("/stories")]
pub async fn create_story(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    Json(body): Json<NewStory>,
) -> StoryResponse {
    let database = state.database.clone();
    let (story, deferral) = database
        .transaction(move |connection| {
            let creation = creation::create_story(connection, &state.config, user.id, body)?;
            Ok((
                load_story_view(connection, creation.story)?,
                creation.deferral,
            ))
        })
        .await?;
    deferral.map_or(Ok(web::Json(story)), Err)
}

/// Get a story with its published pages
#[utoipa::path(tag = "stories", responses((status = 200, body = Story)))]
#[get("/stories/{id}")]
pub async fn get_story(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
) -> StoryResponse {
    let read_snapshot = move |connection: &mut PgConnection| {
        let mut transaction = connection.build_transaction().read_only().repeatable_read();
        transaction.run(|connection| find_story_view(connection, user.id, *id))
    };
    state.database.run(read_snapshot).await.map(web::Json)
}

/// Delete a story and its files
///
/// A finished story needs the guardian's unlock where a PIN exists. The mood entry stays.
#[utoipa::path(tag = "stories", responses((status = 204)))]
#[delete("/stories/{id}")]
pub async fn delete_story(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    state
        .database
        .transaction(move |connection| lifecycle::delete_story(connection, user, *id))
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Copy a story into a draft
#[utoipa::path(tag = "stories", request_body = NewStoryCopy, responses((status = 200, body = Story)))]
#[post("/stories/{id}/duplicate")]
pub async fn duplicate_story(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
    Json(body): Json<NewStoryCopy>,
) -> StoryResponse {
    let key = StoryKey {
        user_id: user.id,
        story_id: *id,
    };
    let duplicate = move |connection: &mut PgConnection| {
        let copy =
            lifecycle::duplicate_story(connection, key, body.id.unwrap_or_else(Uuid::new_v4))?;
        load_story_view(connection, copy)
    };
    state.database.transaction(duplicate).await.map(web::Json)
}

/// Edit the title, the dedication or the translated title
#[utoipa::path(tag = "stories", request_body = StoryEdit, responses((status = 200, body = Story)))]
#[patch("/stories/{id}")]
pub async fn update_story(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
    Json(body): Json<StoryEdit>,
) -> StoryResponse {
    respond_with_update(state, user, *id, move |connection, _, story| {
        editing::edit_story(connection, story, body)
    })
    .await
}

/// Generate the missing pages of a failed story or a deferred draft
#[utoipa::path(tag = "stories", responses((status = 200, body = Story)))]
#[post("/stories/{id}/retry")]
pub async fn retry_story(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
) -> StoryResponse {
    respond_with_update(state, user, *id, creation::retry_story).await
}

/// Make a story read-only
#[utoipa::path(tag = "stories", responses((status = 200, body = Story)))]
#[post("/stories/{id}/finish")]
pub async fn finish_story(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
) -> StoryResponse {
    respond_with_update(state, user, *id, move |connection, _, story| {
        lifecycle::finish_story(connection, story)
    })
    .await
}

/// Make a duplicated draft editable
#[utoipa::path(tag = "stories", responses((status = 200, body = Story)))]
#[post("/stories/{id}/reopen")]
pub async fn reopen_story(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
) -> StoryResponse {
    respond_with_update(state, user, *id, move |_, _, story| {
        lifecycle::reopen_story(story)
    })
    .await
}

/// Attach an uploaded PDF to a finished story
#[utoipa::path(tag = "stories", request_body = StoryPdf, responses((status = 200, body = Story)))]
#[put("/stories/{id}/pdf")]
pub async fn attach_story_pdf(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
    Json(body): Json<StoryPdf>,
) -> StoryResponse {
    respond_with_update(state, user, *id, move |connection, _, story| {
        lifecycle::attach_pdf(connection, story, body.pdf_key)
    })
    .await
}
