use std::fs::File;
use std::io::{self, Read};
use std::time::Duration;

use actix_multipart::MultipartError;
use actix_multipart::form::tempfile::{TempFile, TempFileConfig};
use actix_multipart::form::{MultipartForm, MultipartFormConfig};
use actix_web::error::PayloadError;
use actix_web::web;
use diesel::{Connection, PgConnection};
use tempfile::NamedTempFile;
use utoipa::ToSchema;
use uuid::Uuid;

use super::image::{decode_image, encode_jpeg, is_supported_image};
use super::store::{commit_file, write_temporary_file};
use super::{FileKind, FileOwner, MediaKey, MediaType, Storage, StoredFile, repository};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::limits::{CLIP_MAX_BYTES, PDF_MAX_BYTES, PHOTO_MAX_BYTES};
use crate::state::AppState;
use crate::{consent, quota};

const UPLOAD_MAX_BYTES: usize = PDF_MAX_BYTES;
const PHOTO_MAX_EDGE: u32 = 1536;
const UNATTACHED_UPLOAD_RETENTION: Duration = Duration::from_hours(24);

#[derive(MultipartForm, ToSchema)]
#[multipart(deny_unknown_fields, duplicate_field = "deny")]
pub(super) struct MediaUpload {
    #[schema(value_type = String, format = Binary)]
    pub file: TempFile,
}

pub fn configure_uploads(config: &mut web::ServiceConfig, storage: &Storage) {
    let temporary_file_config = TempFileConfig::default()
        .directory(storage.get_temporary_directory())
        .error_handler(|error, _| ApiError::from(io::Error::other(error.to_string())).into());
    let form_config = MultipartFormConfig::default()
        .total_limit(UPLOAD_MAX_BYTES)
        .error_handler(|error, _| match error {
            MultipartError::Payload(PayloadError::Overflow) => {
                build_size_error(UPLOAD_MAX_BYTES).into()
            }
            MultipartError::Field { source, .. } => source,
            _ => ApiError::invalid_field("file", error.to_string()).into(),
        });
    config.app_data(temporary_file_config).app_data(form_config);
}

/// Checks an upload by its content and stores it under `key` for a day, or for as long as a record names it.
pub(super) async fn store_upload(
    state: &AppState,
    user_id: Uuid,
    key: MediaKey,
    upload: TempFile,
) -> ApiResult<StoredFile> {
    let (kind, media_type, max_bytes) = classify_upload(&read_signature(&upload.file).await?)?;
    if upload.size > max_bytes {
        return Err(build_size_error(max_bytes));
    }
    let (temporary_file, size_bytes) = match kind {
        FileKind::Photo => normalize_photo(state, user_id, upload.file).await?,
        _ => (upload.file, upload.size),
    };

    let file = StoredFile {
        key,
        kind,
        media_type,
        size_bytes: size_bytes as i64,
    };
    let quotas = state.config.quotas;
    let register = move |connection: &mut PgConnection, file: &StoredFile| {
        connection.transaction(|connection| {
            repository::insert_file(
                connection,
                FileOwner::User(user_id),
                file,
                UNATTACHED_UPLOAD_RETENTION,
            )?;
            if kind == FileKind::Photo {
                consent::require_photo_consent(connection, user_id)?;
            }
            // The sum already includes this file.
            quota::require_free_storage(connection, &quotas, user_id, 0)
        })
    };
    commit_file(state, file.clone(), temporary_file, register).await?;
    Ok(file)
}

async fn read_signature(file: &NamedTempFile) -> ApiResult<Vec<u8>> {
    let path = file.path().to_owned();
    tokio::task::spawn_blocking(move || {
        let mut signature = Vec::new();
        File::open(path)?
            .take(MediaType::SIGNATURE_LENGTH as u64)
            .read_to_end(&mut signature)?;
        Ok(signature)
    })
    .await?
}

/// Returns the kind, the type as stored, and the size limit.
fn classify_upload(signature: &[u8]) -> ApiResult<(FileKind, MediaType, usize)> {
    if is_supported_image(signature) {
        return Ok((FileKind::Photo, MediaType::Jpeg, PHOTO_MAX_BYTES));
    }
    match MediaType::detect(signature) {
        Some(audio_type @ (MediaType::Aac | MediaType::M4a | MediaType::Wav)) => {
            Ok((FileKind::Recording, audio_type, CLIP_MAX_BYTES))
        }
        Some(MediaType::Pdf) => Ok((FileKind::Pdf, MediaType::Pdf, PDF_MAX_BYTES)),
        _ if signature.is_empty() => {
            Err(ApiError::new(ErrorCode::InvalidMedia, "the file is empty"))
        }
        _ => Err(ApiError::new(
            ErrorCode::UnsupportedMediaType,
            "the file is not JPEG, PNG, WebP, ADTS AAC, M4A, WAV or PDF",
        )),
    }
}

/// Re-encodes a photo upright and without metadata. Without consent it is not even decoded.
async fn normalize_photo(
    state: &AppState,
    user_id: Uuid,
    original: NamedTempFile,
) -> ApiResult<(NamedTempFile, usize)> {
    state
        .database
        .run(move |connection| consent::require_photo_consent(connection, user_id))
        .await?;
    let jpeg = state
        .cpu
        .run(move || encode_jpeg(&decode_image(&std::fs::read(&original)?)?, PHOTO_MAX_EDGE))
        .await?;
    let size_bytes = jpeg.len();
    Ok((write_temporary_file(state, jpeg).await?, size_bytes))
}

fn build_size_error(max_bytes: usize) -> ApiError {
    ApiError::new(ErrorCode::PayloadTooLarge, "the file is too large").with_limit(max_bytes)
}
