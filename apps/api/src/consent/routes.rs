use actix_web::{HttpResponse, get, post, put, web};
use chrono::{Datelike, Utc};
use diesel::PgConnection;
use utoipa_actix_web::service_config::ServiceConfig;

use super::challenge::{self, GuardianChallenge};
use super::model::{
    ConsentUpdate, GuardianStatus, GuardianVerification, PinChange, UnlockRequest,
    validate_birth_year,
};
use super::{pin, repository};
use crate::auth::{self, AuthenticatedUser, CodePurpose, CodeSent};
use crate::error::ApiResult;
use crate::json::Json;
use crate::limits::PIN_LENGTH;
use crate::state::AppState;
use crate::users;

type StatusResponse = ApiResult<web::Json<GuardianStatus>>;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_guardian_status)
        .service(create_guardian_challenge)
        .service(verify_guardian)
        .service(send_guardian_code)
        .service(unlock_guardian)
        .service(lock_guardian)
        .service(change_pin)
        .service(update_consent);
}

/// Get the state of verification, consent and this session's unlock
#[utoipa::path(tag = "guardian", responses((status = 200, description = "The status", body = GuardianStatus)))]
#[get("/guardian")]
async fn get_guardian_status(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
) -> StatusResponse {
    state
        .database
        .run(move |connection| repository::find_status(connection, user))
        .await
        .map(web::Json)
}

/// Get a multiplication question for the parental gate
#[utoipa::path(
    tag = "guardian",
    responses((status = 200, description = "Valid for 10 minutes and 5 attempts", body = GuardianChallenge))
)]
#[post("/guardian/challenge")]
async fn create_guardian_challenge(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<web::Json<GuardianChallenge>> {
    state
        .database
        .run(move |connection| challenge::create_challenge(connection, user.id))
        .await
        .map(web::Json)
}

/// Pass the parental gate and set the PIN
#[utoipa::path(
    tag = "guardian",
    request_body = GuardianVerification,
    responses((status = 200, description = "Verified and unlocked", body = GuardianStatus))
)]
#[post("/guardian/verify")]
async fn verify_guardian(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    Json(body): Json<GuardianVerification>,
) -> StatusResponse {
    let pin = auth::parse_digits(&body.pin, "pin", PIN_LENGTH)?;
    validate_birth_year(body.birth_year, Utc::now().year())?;
    state
        .database
        .run(move |connection| {
            challenge::check_answer(connection, user.id, body.challenge_id, body.answer)
        })
        .await?;

    let pin_hash = auth::hash_secret(&state.cpu, pin).await?;
    apply_change(&state, user, move |connection| {
        repository::insert_consent(connection, user.id, body.birth_year, &pin_hash)?;
        if body.photo_consent {
            repository::grant_photo_consent(connection, user.id)?;
        }
        auth::unlock_session(connection, user.session_id)
    })
    .await
}

/// Mail a code that stands in for the PIN
#[utoipa::path(tag = "guardian", responses((status = 200, description = "The code was sent", body = CodeSent)))]
#[post("/guardian/code")]
async fn send_guardian_code(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<web::Json<CodeSent>> {
    let account = state
        .database
        .run(move |connection| users::find_user(connection, user.id))
        .await?;
    auth::send_code(
        &state,
        &account.email,
        CodePurpose::Guardian,
        account.language,
    )
    .await
    .map(web::Json)
}

/// Unlock this session for 15 minutes
#[utoipa::path(
    tag = "guardian",
    request_body = UnlockRequest,
    responses((status = 200, description = "Unlocked", body = GuardianStatus))
)]
#[post("/guardian/unlock")]
async fn unlock_guardian(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    body: Json<UnlockRequest>,
) -> StatusResponse {
    pin::check_credential(
        &state,
        user,
        ("pin", body.pin.as_deref()),
        body.code.as_deref(),
    )
    .await?;
    apply_change(&state, user, move |connection| {
        auth::unlock_session(connection, user.session_id)
    })
    .await
}

/// Lock this session
#[utoipa::path(tag = "guardian", responses((status = 204, description = "Locked")))]
#[post("/guardian/lock")]
async fn lock_guardian(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<HttpResponse> {
    state
        .database
        .run(move |connection| auth::lock_session(connection, user.session_id))
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Replace the PIN
///
/// Unlocks this session and locks all others.
#[utoipa::path(
    tag = "guardian",
    request_body = PinChange,
    responses((status = 200, description = "Changed", body = GuardianStatus))
)]
#[put("/guardian/pin")]
async fn change_pin(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    body: Json<PinChange>,
) -> StatusResponse {
    user.require_verification()?;
    let new_pin = auth::parse_digits(&body.new_pin, "newPin", PIN_LENGTH)?;
    pin::check_credential(
        &state,
        user,
        ("currentPin", body.current_pin.as_deref()),
        body.code.as_deref(),
    )
    .await?;

    let pin_hash = auth::hash_secret(&state.cpu, new_pin).await?;
    apply_change(&state, user, move |connection| {
        repository::update_pin(connection, user.id, &pin_hash)?;
        auth::lock_all_sessions(connection, user.id)?;
        auth::unlock_session(connection, user.session_id)
    })
    .await
}

/// Give or revoke consent to the use of photos
///
/// Needs the guardian unlock. Revoking deletes every photo and keeps the PIN and the illustrations.
#[utoipa::path(
    tag = "guardian",
    request_body = ConsentUpdate,
    responses((status = 200, description = "The status", body = GuardianStatus))
)]
#[put("/guardian/consent")]
async fn update_consent(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    body: Json<ConsentUpdate>,
) -> StatusResponse {
    user.require_verification()?;
    user.require_unlock()?;
    apply_change(&state, user, move |connection| {
        if body.photo_consent {
            repository::grant_photo_consent(connection, user.id)
        } else {
            repository::revoke_photo_consent(connection, user.id)
        }
    })
    .await
}

/// Runs `change` in a transaction and responds with the resulting status.
async fn apply_change(
    state: &AppState,
    user: AuthenticatedUser,
    change: impl FnOnce(&mut PgConnection) -> ApiResult<()> + Send + 'static,
) -> StatusResponse {
    state
        .database
        .transaction(move |connection| {
            change(connection)?;
            repository::find_status(connection, user)
        })
        .await
        .map(web::Json)
}
