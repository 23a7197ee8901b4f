use actix_web::{HttpResponse, delete, get, post, put, web};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::model::{Cover, EssayCollection, validate_essay_ids};
use super::repository::{self, find_collection};
use crate::auth::AuthenticatedUser;
use crate::error::ApiResult;
use crate::json::Json;
use crate::language::Language;
use crate::media::MediaKey;
use crate::state::AppState;
use crate::text::Text;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(create_essay_collection)
        .service(get_essay_collection)
        .service(update_essay_collection)
        .service(attach_essay_collection_pdf)
        .service(delete_essay_collection);
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewEssayCollection {
    id: Option<Uuid>,
    title: Text,
    dedication: Text,
    storyteller_name: Text,
    language: Language,
    /// Finished essays, in the order of their chapters.
    essay_ids: Vec<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct EssayCollectionUpdate {
    title: Text,
    dedication: Text,
    storyteller_name: Text,
    language: Language,
    essay_ids: Vec<Uuid>,
    base_revision: i32,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct EssayCollectionPdf {
    pdf_key: MediaKey,
    /// The revision that the PDF was printed from.
    base_revision: i32,
}

/// Create a collection of finished essays
///
/// Repeating an `id` returns the existing collection.
#[utoipa::path(tag = "essay collections", request_body = NewEssayCollection, responses((status = 200, description = "The collection", body = EssayCollection)))]
#[post("/essay-collections")]
async fn create_essay_collection(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    Json(body): Json<NewEssayCollection>,
) -> ApiResult<web::Json<EssayCollection>> {
    let id = body.id.unwrap_or_else(Uuid::new_v4);
    let cover = Cover::parse(
        body.title,
        body.dedication,
        body.storyteller_name,
        body.language,
    )?;
    validate_essay_ids(&body.essay_ids)?;
    let collection = state.database.transaction(move |connection| {
        repository::insert_collection(connection, user.id, id, &cover, &body.essay_ids)?;
        find_collection(connection, user.id, id)
    });
    collection.await.map(web::Json)
}

/// Get a collection with the text of its chapters
#[utoipa::path(tag = "essay collections", responses((status = 200, description = "The collection", body = EssayCollection)))]
#[get("/essay-collections/{id}")]
async fn get_essay_collection(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<EssayCollection>> {
    state
        .database
        .run(move |connection| find_collection(connection, user.id, *id))
        .await
        .map(web::Json)
}

/// Change a collection's cover and chapters
#[utoipa::path(tag = "essay collections", request_body = EssayCollectionUpdate, responses((status = 200, description = "The collection", body = EssayCollection)))]
#[put("/essay-collections/{id}")]
async fn update_essay_collection(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
    Json(body): Json<EssayCollectionUpdate>,
) -> ApiResult<web::Json<EssayCollection>> {
    let cover = Cover::parse(
        body.title,
        body.dedication,
        body.storyteller_name,
        body.language,
    )?;
    validate_essay_ids(&body.essay_ids)?;
    let collection = state.database.transaction(move |connection| {
        repository::update_collection(
            connection,
            user.id,
            *id,
            &cover,
            &body.essay_ids,
            body.base_revision,
        )?;
        find_collection(connection, user.id, *id)
    });
    collection.await.map(web::Json)
}

/// Attach an uploaded PDF to a collection
#[utoipa::path(tag = "essay collections", request_body = EssayCollectionPdf, responses((status = 200, description = "The collection", body = EssayCollection)))]
#[put("/essay-collections/{id}/pdf")]
async fn attach_essay_collection_pdf(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
    Json(body): Json<EssayCollectionPdf>,
) -> ApiResult<web::Json<EssayCollection>> {
    let collection = state.database.transaction(move |connection| {
        repository::attach_pdf(connection, user.id, *id, &body.pdf_key, body.base_revision)?;
        find_collection(connection, user.id, *id)
    });
    collection.await.map(web::Json)
}

/// Delete a collection and its PDF
///
/// The essays stay.
#[utoipa::path(tag = "essay collections", responses((status = 204, description = "Deleted")))]
#[delete("/essay-collections/{id}")]
async fn delete_essay_collection(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    state
        .database
        .transaction(move |connection| repository::remove_collection(connection, user.id, *id))
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
