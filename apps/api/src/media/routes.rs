use actix_files::NamedFile;
use actix_multipart::form::MultipartForm;
use actix_web::http::header::CACHE_CONTROL;
use actix_web::{HttpResponse, Responder, delete, get, put, web};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::storage::convert_read_error;
use super::upload::{MediaUpload, store_upload};
use super::{FileKind, MediaKey, repository};
use crate::auth::AuthenticatedUser;
use crate::error::{ApiError, ApiResult};
use crate::openapi::Binary;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(upload_media)
        .service(download_media)
        .service(delete_media);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UploadedMedia {
    key: MediaKey,
    content_type: &'static str,
    size_bytes: i64,
}

/// Upload a photo, recording or PDF
///
/// The type is taken from the content. Repeating the upload is a success. A file that no record names
/// within 24 hours is deleted.
#[utoipa::path(
    tag = "media",
    params(("key" = MediaKey, Path)),
    request_body(content = MediaUpload, content_type = "multipart/form-data"),
    responses((status = 200, description = "The stored file", body = UploadedMedia))
)]
#[put("/media/{key}")]
async fn upload_media(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    key: web::Path<MediaKey>,
    form: MultipartForm<MediaUpload>,
) -> ApiResult<web::Json<UploadedMedia>> {
    let file = store_upload(&state, user.id, key.into_inner(), form.into_inner().file).await?;
    Ok(web::Json(UploadedMedia {
        key: file.key,
        content_type: file.media_type.get_content_type(),
        size_bytes: file.size_bytes,
    }))
}

/// Download a file
#[utoipa::path(
    tag = "media",
    params(("key" = MediaKey, Path)),
    responses((status = 200, description = "The content", body = Binary, content_type = "*/*"))
)]
#[get("/media/{key}")]
async fn download_media(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    key: web::Path<MediaKey>,
) -> ApiResult<impl Responder> {
    serve_file(&state, user.id, key.into_inner()).await
}

/// Delete an upload that no record names
#[utoipa::path(
    tag = "media",
    params(("key" = MediaKey, Path)),
    responses((status = 204, description = "Deleted"))
)]
#[delete("/media/{key}")]
async fn delete_media(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    key: web::Path<MediaKey>,
) -> ApiResult<HttpResponse> {
    state
        .database
        .transaction(move |connection| repository::expire_file(connection, user.id, &key))
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Responds with a file that the user may read, with support for ranges and ETags.
pub async fn serve_file(
    state: &AppState,
    user_id: Uuid,
    key: MediaKey,
) -> ApiResult<impl Responder + use<>> {
    let file = state
        .database
        .run(move |connection| repository::find_readable_file(connection, user_id, &key))
        .await?;
    let path = state.storage.get_path(file.kind, &file.key);
    let content = tokio::task::spawn_blocking(move || NamedFile::open(path))
        .await?
        .map_err(convert_read_error)?;
    let cache_control = match file.kind {
        // An HTTP cache would keep a likeness beyond the revocation of consent.
        FileKind::Photo | FileKind::ReferenceImage => "private, no-store",
        _ => "private, max-age=31536000, immutable",
    };
    Ok(content
        .set_content_type(
            file.media_type
                .get_content_type()
                .parse()
                .map_err(ApiError::internal)?,
        )
        .disable_content_disposition()
        .customize()
        .insert_header((CACHE_CONTROL, cache_control)))
}
