use actix_web::http::header::LOCATION;
use actix_web::{HttpRequest, HttpResponse, get, post, web};
use serde::{Deserialize, Serialize};
use url::Url;
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;

use super::config::{IdentityProvider, OidcConfig, ProviderConfig};
use super::repository::{self, PendingSignIn};
use crate::auth::routes::limit_sign_ins_by_address;
use crate::auth::sessions::{self, Session};
use crate::error::{ApiError, ApiResult};
use crate::json::Json;
use crate::language::Language;
use crate::state::AppState;

const STATE_MAX_LENGTH: usize = 512;
const CODE_CHALLENGE_LENGTH: usize = 43;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_identity_providers)
        .service(authorize_with_provider)
        .service(receive_provider_redirect)
        .service(receive_provider_form_post)
        .service(exchange_sign_in_grant);
}

#[derive(Serialize, ToSchema)]
struct IdentityProviders {
    providers: Vec<IdentityProvider>,
}

/// The parameters of an OAuth 2.0 authorization request, under their standard names.
#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct AuthorizationQuery {
    #[param(value_type = String)]
    redirect_uri: Url,
    state: String,
    code_challenge: String,
    /// Must be `S256`.
    code_challenge_method: String,
    /// The language of the account, if this sign-in creates it.
    language: Option<Language>,
}

#[derive(Deserialize, IntoParams, ToSchema)]
#[into_params(parameter_in = Query)]
struct ProviderCallback {
    state: String,
    /// Absent when the user has declined.
    code: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct GrantExchange {
    code: String,
    code_verifier: String,
}

/// List the configured social sign-in providers
#[utoipa::path(
    tag = "auth",
    security(()),
    responses((status = 200, description = "The providers", body = IdentityProviders))
)]
#[get("/auth/providers")]
async fn list_identity_providers(state: web::Data<AppState>) -> web::Json<IdentityProviders> {
    let providers = state
        .config
        .oidc
        .providers
        .iter()
        .map(|config| config.provider)
        .collect();
    web::Json(IdentityProviders { providers })
}

/// Start a social sign-in in the browser
///
/// The browser returns to `redirect_uri` with `state` and either `code` or `error`, which is
/// `access_denied` or `sign_in_failed`.
#[utoipa::path(
    tag = "auth",
    security(()),
    params(("provider" = IdentityProvider, Path), AuthorizationQuery),
    responses((status = 303, description = "To the provider"))
)]
#[get("/auth/oidc/{provider}/authorize")]
async fn authorize_with_provider(
    state: web::Data<AppState>,
    request: HttpRequest,
    provider: web::Path<IdentityProvider>,
    query: web::Query<AuthorizationQuery>,
) -> ApiResult<HttpResponse> {
    let config = require_provider(&state, *provider)?;
    query.validate(&state.config.oidc)?;
    match begin_sign_in(&state, &request, config, &query).await {
        Ok(provider_url) => Ok(build_redirect(&provider_url)),
        Err(error) => redirect_to_app(
            query.redirect_uri.as_str(),
            &query.state,
            report_failure(&error),
        ),
    }
}

/// Receive the provider's redirect
#[utoipa::path(
    tag = "auth",
    security(()),
    params(("provider" = IdentityProvider, Path), ProviderCallback),
    responses((status = 303, description = "To the app"))
)]
#[get("/auth/oidc/{provider}/callback")]
async fn receive_provider_redirect(
    state: web::Data<AppState>,
    provider: web::Path<IdentityProvider>,
    query: web::Query<ProviderCallback>,
) -> ApiResult<HttpResponse> {
    handle_callback(&state, *provider, query.into_inner()).await
}

/// Receive the provider's form post
#[utoipa::path(
    tag = "auth",
    security(()),
    params(("provider" = IdentityProvider, Path)),
    request_body(content = ProviderCallback, content_type = "application/x-www-form-urlencoded"),
    responses((status = 303, description = "To the app"))
)]
#[post("/auth/oidc/{provider}/callback")]
async fn receive_provider_form_post(
    state: web::Data<AppState>,
    provider: web::Path<IdentityProvider>,
    form: web::Form<ProviderCallback>,
) -> ApiResult<HttpResponse> {
    handle_callback(&state, *provider, form.into_inner()).await
}

/// Exchange the code of a social sign-in for a session
#[utoipa::path(
    tag = "auth",
    security(()),
    request_body = GrantExchange,
    responses((status = 200, description = "Signed in", body = Session))
)]
#[post("/auth/oidc/token")]
async fn exchange_sign_in_grant(
    state: web::Data<AppState>,
    body: Json<GrantExchange>,
) -> ApiResult<web::Json<Session>> {
    let user = state
        .database
        .run(move |connection| repository::take_grant(connection, &body.code, &body.code_verifier))
        .await?;
    sessions::start_session(&state, user).await.map(web::Json)
}

impl AuthorizationQuery {
    fn validate(&self, config: &OidcConfig) -> ApiResult<()> {
        let is_printable =
            |value: &str| value.chars().all(|character| character.is_ascii_graphic());
        let checks = [
            (
                "redirect_uri",
                config.app_redirect_uris.contains(&self.redirect_uri),
            ),
            (
                "state",
                (1..=STATE_MAX_LENGTH).contains(&self.state.len()) && is_printable(&self.state),
            ),
            (
                "code_challenge",
                self.code_challenge.len() == CODE_CHALLENGE_LENGTH
                    && is_printable(&self.code_challenge),
            ),
            (
                "code_challenge_method",
                self.code_challenge_method == "S256",
            ),
        ];
        match checks.into_iter().find(|(_, is_valid)| !is_valid) {
            Some((field, _)) => Err(ApiError::invalid_field(
                field,
                format!("{field} is not allowed"),
            )),
            None => Ok(()),
        }
    }
}

async fn begin_sign_in(
    state: &AppState,
    request: &HttpRequest,
    config: &ProviderConfig,
    query: &AuthorizationQuery,
) -> ApiResult<Url> {
    limit_sign_ins_by_address(state, request).await?;
    let authorization = state.oidc.begin_authorization(config).await?;
    let sign_in = PendingSignIn {
        provider: config.provider,
        nonce: authorization.nonce,
        provider_code_verifier: authorization.code_verifier,
        app_redirect_uri: query.redirect_uri.to_string(),
        app_state: query.state.clone(),
        app_code_challenge: query.code_challenge.clone(),
        language: query.language.unwrap_or(Language::En),
    };
    state
        .database
        .run(move |connection| {
            repository::insert_request(connection, &authorization.state, &sign_in)
        })
        .await?;
    Ok(authorization.url)
}

async fn handle_callback(
    state: &AppState,
    provider: IdentityProvider,
    callback: ProviderCallback,
) -> ApiResult<HttpResponse> {
    let config = require_provider(state, provider)?;
    let sign_in = state
        .database
        .run(move |connection| repository::take_request(connection, provider, &callback.state))
        .await?;
    let result_parameter = match callback.code {
        Some(provider_code) => {
            match complete_sign_in(state, config, sign_in.clone(), provider_code).await {
                Ok(app_code) => ("code", app_code),
                Err(error) => report_failure(&error),
            }
        }
        None => ("error", "access_denied".into()),
    };
    redirect_to_app(
        &sign_in.app_redirect_uri,
        &sign_in.app_state,
        result_parameter,
    )
}

/// Returns the code for the app.
async fn complete_sign_in(
    state: &AppState,
    config: &ProviderConfig,
    sign_in: PendingSignIn,
    provider_code: String,
) -> ApiResult<String> {
    let identity = state
        .oidc
        .fetch_identity(
            config,
            provider_code,
            sign_in.provider_code_verifier,
            sign_in.nonce,
        )
        .await?;
    state
        .database
        .transaction(move |connection| {
            let user_id = repository::link_identity(connection, &identity, sign_in.language)?;
            repository::insert_grant(connection, user_id, &sign_in.app_code_challenge)
        })
        .await
}

fn require_provider(state: &AppState, provider: IdentityProvider) -> ApiResult<&ProviderConfig> {
    state
        .config
        .oidc
        .find_provider(provider)
        .ok_or_else(|| ApiError::not_found("provider"))
}

/// Logs `error` and returns the query parameter that tells the app.
fn report_failure(error: &ApiError) -> (&'static str, String) {
    tracing::warn!(%error, "social sign-in failed");
    ("error", "sign_in_failed".into())
}

fn redirect_to_app(
    redirect_uri: &str,
    app_state: &str,
    (name, value): (&str, String),
) -> ApiResult<HttpResponse> {
    let url = Url::parse_with_params(redirect_uri, [("state", app_state), (name, &value)])
        .map_err(ApiError::internal)?;
    Ok(build_redirect(&url))
}

fn build_redirect(url: &Url) -> HttpResponse {
    HttpResponse::SeeOther()
        .insert_header((LOCATION, url.as_str()))
        .finish()
}
