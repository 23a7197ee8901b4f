use actix_web::{HttpResponse, delete, get, post, web};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::model::{Photo, PhotoInput};
use super::repository;
use crate::auth::AuthenticatedUser;
use crate::error::ApiResult;
use crate::json::Json;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_photos)
        .service(create_photo)
        .service(delete_all_photos)
        .service(delete_photo);
}

/// List the likeness photos
#[utoipa::path(tag = "photos", responses((status = 200, description = "Newest first", body = Vec<Photo>)))]
#[get("/photos")]
async fn list_photos(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<web::Json<Vec<Photo>>> {
    state
        .database
        .run(move |connection| repository::list_photos(connection, user.id))
        .await
        .map(web::Json)
}

/// Save an uploaded image as a likeness photo
///
/// Needs photo consent.
#[utoipa::path(
    tag = "photos",
    request_body = PhotoInput,
    responses((status = 200, description = "The photo", body = Photo))
)]
#[post("/photos")]
async fn create_photo(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    Json(input): Json<PhotoInput>,
) -> ApiResult<web::Json<Photo>> {
    let photo = input.validate()?;
    state
        .database
        .transaction(move |connection| repository::insert_photo(connection, user.id, &photo))
        .await
        .map(web::Json)
}

/// Delete every photo and the reference images drawn from them
#[utoipa::path(tag = "photos", responses((status = 204, description = "Deleted")))]
#[delete("/photos")]
async fn delete_all_photos(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<HttpResponse> {
    state
        .database
        .transaction(move |connection| repository::delete_all_photos(connection, user.id))
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Delete a photo and the reference images drawn from it
#[utoipa::path(tag = "photos", responses((status = 204, description = "Deleted")))]
#[delete("/photos/{id}")]
async fn delete_photo(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    state
        .database
        .transaction(move |connection| {
            let photo = repository::find_photo(connection, user.id, *id)?;
            repository::delete_photo(connection, user.id, photo.id)
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
