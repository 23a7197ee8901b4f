use actix_web::{HttpRequest, HttpResponse, post, web};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::sessions::{self, Session};
use super::{AuthenticatedUser, CodePurpose, CodeSent, codes};
use crate::client_address::get_client_network;
use crate::error::{ApiResult, ErrorCode};
use crate::json::Json;
use crate::language::Language;
use crate::mail::parse_email_address;
use crate::rate_limit::{HOUR, RateLimit};
use crate::state::AppState;
use crate::users;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(send_sign_in_code)
        .service(verify_sign_in_code)
        .service(sign_out);
}

#[derive(Deserialize, ToSchema)]
struct SignInCodeRequest {
    email: String,
    /// The language of the mail.
    language: Language,
}

#[derive(Deserialize, ToSchema)]
struct SignInRequest {
    email: String,
    code: String,
    /// The language of the account, if this sign-in creates it.
    language: Language,
}

/// Mail a sign-in code
///
/// The response is the same whether or not the address has an account.
#[utoipa::path(
    tag = "auth",
    security(()),
    request_body = SignInCodeRequest,
    responses((status = 200, description = "The code was sent", body = CodeSent))
)]
#[post("/auth/code")]
async fn send_sign_in_code(
    state: web::Data<AppState>,
    request: HttpRequest,
    body: Json<SignInCodeRequest>,
) -> ApiResult<web::Json<CodeSent>> {
    let email = parse_email_address(&body.email)?;
    limit_sign_ins_by_address(&state, &request).await?;
    codes::send_code(&state, &email, CodePurpose::SignIn, body.language)
        .await
        .map(web::Json)
}

/// Exchange a sign-in code for a session, creating the account on first use
#[utoipa::path(
    tag = "auth",
    security(()),
    request_body = SignInRequest,
    responses((status = 200, description = "Signed in", body = Session))
)]
#[post("/auth/verify")]
async fn verify_sign_in_code(
    state: web::Data<AppState>,
    body: Json<SignInRequest>,
) -> ApiResult<web::Json<Session>> {
    let email = parse_email_address(&body.email)?;
    codes::redeem_code(&state, &email, CodePurpose::SignIn, &body.code).await?;
    let user = state
        .database
        .run(move |connection| users::find_or_create_user(connection, &email, body.language))
        .await?;
    sessions::start_session(&state, user).await.map(web::Json)
}

/// End this session
#[utoipa::path(tag = "auth", responses((status = 204, description = "Signed out")))]
#[post("/auth/sign-out")]
async fn sign_out(state: web::Data<AppState>, user: AuthenticatedUser) -> ApiResult<HttpResponse> {
    state
        .database
        .transaction(move |connection| sessions::end_session(connection, user))
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Counts the start of a sign-in toward the client's hourly limit.
pub(super) async fn limit_sign_ins_by_address(
    state: &AppState,
    request: &HttpRequest,
) -> ApiResult<()> {
    let client_network = get_client_network(request, state.config.trusted_proxy_count);
    let limit = RateLimit {
        name: "sign_ins_per_ip",
        max_count: state.config.sign_ins_per_ip_per_hour,
        window: HOUR,
        error_code: ErrorCode::RateLimited,
    };
    state
        .database
        .run(move |connection| limit.consume(connection, &client_network))
        .await
}
