use actix_web::{Responder, get, post, web};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::cache::{self, Scope};
use super::config::Voice;
use crate::auth::AuthenticatedUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::inference::speech::synthesize_speech;
use crate::json::Json;
use crate::language::Language;
use crate::limits::NARRATION_MAX_LENGTH;
use crate::media::{self, FileKind, FileOwner, MediaKey, MediaType};
use crate::openapi::Binary;
use crate::rate_limit::{HOUR, RateLimit};
use crate::state::AppState;
use crate::text::Text;

pub fn configure(config: &mut ServiceConfig) {
    config.service(list_voices).service(narrate_text);
}

#[derive(Serialize, ToSchema)]
struct VoiceList {
    items: Vec<Voice>,
}

/// With neither `storyId` nor `essayId`, the audio is cached for all accounts.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NarrationRequest {
    text: Text,
    language: Language,
    /// An unknown voice is replaced by the language's default.
    voice: Option<String>,
    story_id: Option<Uuid>,
    essay_id: Option<Uuid>,
}

/// List the narration voices
///
/// The first voice of a language is its default. The list is empty without a speech server.
#[utoipa::path(tag = "narration", responses((status = 200, description = "The voices", body = VoiceList)))]
#[get("/voices")]
async fn list_voices(state: web::Data<AppState>, _user: AuthenticatedUser) -> web::Json<VoiceList> {
    let items = match state.inference.speech {
        Some(_) => state.config.narration.voices.clone(),
        None => Vec::new(),
    };
    web::Json(VoiceList { items })
}

/// Read a text aloud
#[utoipa::path(
    tag = "narration",
    request_body = NarrationRequest,
    responses((status = 200, description = "The audio", body = Binary, content_type = "audio/wav"))
)]
#[post("/tts")]
async fn narrate_text(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    Json(body): Json<NarrationRequest>,
) -> ApiResult<impl Responder> {
    let text = body.text.into_bounded("text", 1..=NARRATION_MAX_LENGTH)?;
    let scope = Scope::new(user.id, body.story_id, body.essay_id)?;
    state
        .database
        .run(move |connection| scope.check_ownership(connection))
        .await?;
    let voice = state
        .config
        .narration
        .select_voice(body.language, body.voice.as_deref());
    let voice =
        voice.ok_or_else(|| build_unavailable_error("no voice is configured for the language"))?;
    let model = state
        .config
        .inference
        .speech
        .as_ref()
        .map(|speech| &speech.model);
    let cache_key = scope.compute_cache_key((body.language, voice, model, &text))?;

    let lookup_key = cache_key.clone();
    let audio_key = match state
        .database
        .run(move |connection| cache::find_audio(connection, &lookup_key))
        .await?
    {
        Some(audio_key) => audio_key,
        None => {
            let wav = synthesize_audio(&state, user.id, &text, voice).await?;
            store_audio(&state, scope, cache_key, wav).await?
        }
    };
    media::serve_file(&state, user.id, audio_key).await
}

async fn synthesize_audio(
    state: &AppState,
    user_id: Uuid,
    text: &str,
    voice: &str,
) -> ApiResult<Vec<u8>> {
    let endpoint = state
        .inference
        .speech
        .as_ref()
        .ok_or_else(|| build_unavailable_error("no speech server is configured"))?;
    let max_count = state.config.narration.syntheses_per_hour;
    let rate_limit = RateLimit {
        name: "narrations_per_hour",
        max_count,
        window: HOUR,
        error_code: ErrorCode::RateLimited,
    };
    state
        .database
        .run(move |connection| rate_limit.consume(connection, &user_id.to_string()))
        .await?;
    tokio::time::timeout(
        state.config.generation_timeout,
        synthesize_speech(endpoint, text, voice),
    )
    .await
    .map_err(|_| build_unavailable_error("the speech server did not answer before the timeout"))?
    .map_err(|error| build_unavailable_error(&error.to_string()))
}

async fn store_audio(
    state: &AppState,
    scope: Scope,
    cache_key: String,
    wav: Vec<u8>,
) -> ApiResult<MediaKey> {
    let (owner, max_bytes) = match scope.user_id {
        Some(user_id) => (
            FileOwner::User(user_id),
            state.config.narration.account_cache_bytes,
        ),
        None => (FileOwner::Shared, state.config.narration.shared_cache_bytes),
    };
    let size_bytes = wav.len() as i64;
    let audio_key =
        media::store_file(state, owner, FileKind::Narration, MediaType::Wav, wav).await?;
    state
        .database
        .run(move |connection| {
            let audio_key =
                cache::insert_audio(connection, scope, &cache_key, &audio_key, size_bytes)?;
            cache::evict_audio(connection, scope, max_bytes)?;
            Ok(audio_key)
        })
        .await
}

fn build_unavailable_error(message: &str) -> ApiError {
    ApiError::new(ErrorCode::SpeechUnavailable, message)
}
