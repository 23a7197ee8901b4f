use actix_web::{delete, patch, post, put, web};
use diesel::PgConnection;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::follow_up::enqueue_follow_up_questions;
use super::model::{CLIP_MAX_DURATION, ClipContent, MemoryClip, TranscriptStatus};
use super::repository::{self, find_clip, list_clips};
use super::transcription::{TranscribeClip, enqueue_transcription};
use crate::audio::{AudioError, measure_duration};
use crate::auth::AuthenticatedUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::essays::model::EssayRow;
use crate::essays::repository::find_essay;
use crate::essays::view::{Essay, change_essay};
use crate::jobs;
use crate::json::Json;
use crate::limits::{
    CLIP_MAX_COUNT, CLIP_MAX_SECONDS, CLIP_QUESTION_MAX_LENGTH, TRANSCRIPT_MAX_LENGTH,
};
use crate::media::{self, FileKind, MediaKey};
use crate::revision::require_revision;
use crate::state::AppState;
use crate::text::Text;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(create_clip)
        .service(update_clip)
        .service(transcribe_clip)
        .service(reorder_clips)
        .service(delete_clip);
}

/// Has either `audioKey` or `transcript`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewClip {
    id: Option<Uuid>,
    audio_key: Option<MediaKey>,
    transcript: Option<Text>,
    question: Option<Text>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ClipUpdate {
    transcript: Text,
    base_revision: i32,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ClipOrder {
    /// Unknown ids are ignored. Clips that are not listed follow in their present order.
    clip_ids: Vec<Uuid>,
}

/// Add a recorded or typed clip
///
/// A recording is transcribed without a further request. Repeating an `id` is a success.
#[utoipa::path(tag = "essays", request_body = NewClip, responses((status = 200, description = "The essay", body = Essay)))]
#[post("/essays/{id}/clips")]
async fn create_clip(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
    Json(body): Json<NewClip>,
) -> ApiResult<web::Json<Essay>> {
    let essay_id = id.into_inner();
    let question = body
        .question
        .unwrap_or_default()
        .into_bounded("question", 0..=CLIP_QUESTION_MAX_LENGTH)?;
    let content = match (body.audio_key, body.transcript) {
        (Some(audio_key), None) => inspect_recording(&state, user.id, essay_id, audio_key).await?,
        (None, Some(text)) => {
            ClipContent::Typed(text.into_bounded("transcript", 1..=TRANSCRIPT_MAX_LENGTH)?)
        }
        _ => {
            return Err(ApiError::invalid_field(
                "transcript",
                "exactly one of audioKey and transcript is required",
            ));
        }
    };
    let clip_id = body.id.unwrap_or_else(Uuid::new_v4);
    let clip = MemoryClip::new(
        clip_id,
        essay_id,
        Some(question).filter(|text| !text.is_empty()),
        content,
    );
    change_essay(&state, user.id, essay_id, move |connection, essay| {
        add_clip(connection, essay, &clip)
    })
    .await
}

/// Decodes the upload within the request, so that the phone still has its copy if it is refused.
async fn inspect_recording(
    state: &AppState,
    user_id: Uuid,
    essay_id: Uuid,
    audio_key: MediaKey,
) -> ApiResult<ClipContent> {
    let upload = state.database.run(move |connection| {
        find_essay(connection, user_id, essay_id)?;
        media::find_upload(
            connection,
            user_id,
            &audio_key,
            FileKind::Recording,
            "audioKey",
        )
    });
    let audio_key = upload.await?.key;
    let content = state.storage.read(FileKind::Recording, &audio_key).await?;
    let duration = state
        .cpu
        .run(move || measure_duration(content, CLIP_MAX_DURATION).map_err(convert_audio_error));
    Ok(ClipContent::Recording {
        audio_key,
        duration: duration.await?,
    })
}

fn convert_audio_error(error: AudioError) -> ApiError {
    let message = error.to_string();
    match error {
        AudioError::Empty => ApiError::new(ErrorCode::AudioEmpty, message),
        AudioError::Unreadable => ApiError::new(ErrorCode::AudioUnreadable, message),
        AudioError::TooLong => {
            ApiError::new(ErrorCode::AudioTooLong, message).with_limit(CLIP_MAX_SECONDS)
        }
    }
}

fn add_clip(connection: &mut PgConnection, essay: &EssayRow, clip: &MemoryClip) -> ApiResult<()> {
    let clips = list_clips(connection, essay.id)?;
    if clips.iter().any(|existing| existing.id == clip.id) {
        return Ok(());
    }
    essay.require_unfinished()?;
    if clips.len() >= CLIP_MAX_COUNT {
        let message = format!("an essay has at most {CLIP_MAX_COUNT} clips");
        return Err(ApiError::new(ErrorCode::TooManyClips, message).with_limit(CLIP_MAX_COUNT));
    }
    match &clip.audio_key {
        Some(audio_key) => {
            // The upload may have expired while it was decoded.
            media::find_upload(
                connection,
                essay.user_id,
                audio_key,
                FileKind::Recording,
                "audioKey",
            )?;
            repository::insert_clip(connection, clip)?;
            enqueue_transcription(connection, essay, clip.id)
        }
        None => {
            repository::insert_clip(connection, clip)?;
            enqueue_follow_up_questions(connection, essay, clip.id)
        }
    }
}

/// Like [`change_essay`], for the essay that has the clip `id`.
async fn change_clip(
    state: &AppState,
    user_id: Uuid,
    id: Uuid,
    change: impl FnOnce(&mut PgConnection, &EssayRow, MemoryClip) -> ApiResult<()> + Send + 'static,
) -> ApiResult<web::Json<Essay>> {
    let essay_id = state
        .database
        .run(move |connection| find_clip(connection, user_id, id))
        .await?
        .essay_id;
    change_essay(state, user_id, essay_id, move |connection, essay| {
        let clip = find_clip(connection, user_id, id)?;
        change(connection, essay, clip)
    })
    .await
}

/// Save a clip's transcript
///
/// This ends a pending transcription of the clip.
#[utoipa::path(tag = "essays", request_body = ClipUpdate, responses((status = 200, description = "The essay", body = Essay)))]
#[patch("/clips/{id}")]
async fn update_clip(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
    Json(body): Json<ClipUpdate>,
) -> ApiResult<web::Json<Essay>> {
    let transcript = body
        .transcript
        .into_bounded("transcript", 0..=TRANSCRIPT_MAX_LENGTH)?;
    change_clip(&state, user.id, *id, move |connection, essay, clip| {
        if clip.transcript == transcript {
            return Ok(());
        }
        essay.require_unfinished()?;
        require_revision(clip.revision, body.base_revision)?;
        jobs::cancel_kind::<TranscribeClip>(connection, essay.user_id, clip.id)?;
        if clip.transcript.is_empty() {
            enqueue_follow_up_questions(connection, essay, clip.id)?;
        }
        repository::store_edited_transcript(connection, clip.id, &transcript)
    })
    .await
}

/// Retry a failed transcription
///
/// A clip that has not failed is left as it is.
#[utoipa::path(tag = "essays", responses((status = 200, description = "The essay", body = Essay)))]
#[post("/clips/{id}/transcribe")]
async fn transcribe_clip(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<Essay>> {
    change_clip(&state, user.id, *id, |connection, essay, clip| {
        if clip.transcript_status != TranscriptStatus::Failed {
            return Ok(());
        }
        essay.require_unfinished()?;
        enqueue_transcription(connection, essay, clip.id)
    })
    .await
}

/// Reorder an essay's clips
#[utoipa::path(tag = "essays", request_body = ClipOrder, responses((status = 200, description = "The essay", body = Essay)))]
#[put("/essays/{id}/clip-order")]
async fn reorder_clips(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
    Json(body): Json<ClipOrder>,
) -> ApiResult<web::Json<Essay>> {
    change_essay(&state, user.id, *id, move |connection, essay| {
        essay.require_unfinished()?;
        repository::reorder_clips(connection, essay.id, &body.clip_ids)
    })
    .await
}

/// Delete a clip and its recording
#[utoipa::path(tag = "essays", responses((status = 200, description = "The essay", body = Essay)))]
#[delete("/clips/{id}")]
async fn delete_clip(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<Essay>> {
    change_clip(&state, user.id, *id, |connection, essay, clip| {
        essay.require_unfinished()?;
        jobs::cancel(connection, essay.user_id, clip.id)?;
        repository::remove_clip(connection, clip.id)
    })
    .await
}
