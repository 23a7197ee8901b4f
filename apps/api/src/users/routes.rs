use actix_web::{HttpResponse, delete, get, patch, web};
use utoipa_actix_web::service_config::ServiceConfig;

use super::model::{User, UserUpdate};
use super::repository;
use crate::auth::AuthenticatedUser;
use crate::error::ApiResult;
use crate::json::Json;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_current_user)
        .service(update_current_user)
        .service(delete_account);
}

/// Get the signed-in account
#[utoipa::path(tag = "users", responses((status = 200, description = "The account", body = User)))]
#[get("/me")]
async fn get_current_user(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<web::Json<User>> {
    state
        .database
        .run(move |connection| repository::find_user(connection, user.id))
        .await
        .map(web::Json)
}

/// Change the account's language, in which it gets mail and exports
#[utoipa::path(
    tag = "users",
    request_body = UserUpdate,
    responses((status = 200, description = "The account", body = User))
)]
#[patch("/me")]
async fn update_current_user(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    Json(update): Json<UserUpdate>,
) -> ApiResult<web::Json<User>> {
    state
        .database
        .run(move |connection| repository::update_language(connection, user.id, update.language))
        .await
        .map(web::Json)
}

/// Delete the account with all its records, files and sessions
///
/// Needs the guardian unlock.
#[utoipa::path(tag = "users", responses((status = 204, description = "Deleted")))]
#[delete("/me")]
async fn delete_account(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<HttpResponse> {
    user.require_unlock()?;
    state
        .database
        .transaction(move |connection| repository::delete_user(connection, user.id))
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
