use std::future::{Ready, ready};

use actix_web::body::MessageBody;
use actix_web::dev::{Payload, ServiceRequest, ServiceResponse};
use actix_web::http::header::AUTHORIZATION;
use actix_web::middleware::Next;
use actix_web::{FromRequest, HttpMessage, HttpRequest, web};
use uuid::Uuid;

use super::sessions;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

/// The account behind the request's Bearer token. Extracting it fails with 401.
#[derive(Clone, Copy, Debug)]
pub struct AuthenticatedUser {
    pub id: Uuid,
    pub session_id: Uuid,
    pub(super) has_pin: bool,
    pub(super) is_unlocked: bool,
}

impl AuthenticatedUser {
    /// Requires that the account has passed guardian verification, which sets the PIN.
    pub fn require_verification(&self) -> ApiResult<()> {
        if self.has_pin {
            return Ok(());
        }
        Err(ApiError::new(
            ErrorCode::VerificationRequired,
            "guardian verification is required",
        ))
    }

    /// Requires that this session was recently unlocked with the PIN or a mailed code.
    pub fn require_unlock(&self) -> ApiResult<()> {
        if self.is_unlocked {
            return Ok(());
        }
        Err(ApiError::new(
            ErrorCode::UnlockRequired,
            "the session must be unlocked by the guardian",
        ))
    }

    pub fn require_unlock_if_pin_set(&self) -> ApiResult<()> {
        if self.has_pin {
            self.require_unlock()
        } else {
            Ok(())
        }
    }
}

impl FromRequest for AuthenticatedUser {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let outcome = request.extensions_mut().remove::<ApiResult<Self>>();
        ready(outcome.unwrap_or_else(|| Err(build_unauthorized_error())))
    }
}

/// Middleware that looks up the Bearer token's session for the extractor.
///
/// Actix polls a handler's extractors concurrently. If the extractor did the lookup, a request with
/// an ended session would have its body read, and could get that body's error instead of 401.
pub async fn resolve_session(
    state: web::Data<AppState>,
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let outcome = authenticate(&state, find_bearer_token(request.request())).await;
    request.extensions_mut().insert(outcome);
    next.call(request).await
}

pub async fn authenticate(state: &AppState, token: Option<&str>) -> ApiResult<AuthenticatedUser> {
    let session_id = token
        .and_then(|token| state.token_keys.read_session_id(token))
        .ok_or_else(build_unauthorized_error)?;
    let user = state
        .database
        .run(move |connection| sessions::resume_session(connection, session_id))
        .await?
        .ok_or_else(build_unauthorized_error)?;
    tracing::Span::current().record("user_id", tracing::field::display(user.id));
    Ok(user)
}

fn build_unauthorized_error() -> ApiError {
    ApiError::new(ErrorCode::Unauthorized, "the session is not valid")
}

fn find_bearer_token(request: &HttpRequest) -> Option<&str> {
    let (scheme, token) = request
        .headers()
        .get(AUTHORIZATION)?
        .to_str()
        .ok()?
        .split_once(' ')?;
    scheme
        .eq_ignore_ascii_case("Bearer")
        .then_some(token.trim())
}
