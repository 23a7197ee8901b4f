use actix_web::{HttpResponse, delete, get, post, put, web};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::input::ChildInput;
use super::{Child, repository};
use crate::auth::AuthenticatedUser;
use crate::error::ApiResult;
use crate::json::Json;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_children)
        .service(create_child)
        .service(get_child)
        .service(update_child)
        .service(delete_child);
}

/// List the child profiles
#[utoipa::path(tag = "children", responses((status = 200, description = "Oldest first", body = Vec<Child>)))]
#[get("/children")]
async fn list_children(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<web::Json<Vec<Child>>> {
    state
        .database
        .run(move |connection| repository::list_children(connection, user.id))
        .await
        .map(web::Json)
}

/// Create a child profile
#[utoipa::path(
    tag = "children",
    request_body = ChildInput,
    responses((status = 200, description = "The profile", body = Child))
)]
#[post("/children")]
async fn create_child(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    Json(input): Json<ChildInput>,
) -> ApiResult<web::Json<Child>> {
    let child_id = input.id.unwrap_or_else(Uuid::new_v4);
    let fields = input.validate()?;
    let max_children = state.config.quotas.max_children;
    state
        .database
        .transaction(move |connection| {
            repository::insert_child(connection, user.id, child_id, &fields, max_children)
        })
        .await
        .map(web::Json)
}

/// Get a child profile
#[utoipa::path(tag = "children", responses((status = 200, description = "The profile", body = Child)))]
#[get("/children/{id}")]
async fn get_child(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<Child>> {
    state
        .database
        .run(move |connection| repository::find_child(connection, user.id, *id))
        .await
        .map(web::Json)
}

/// Replace a child profile
#[utoipa::path(
    tag = "children",
    request_body = ChildInput,
    responses((status = 200, description = "The profile", body = Child))
)]
#[put("/children/{id}")]
async fn update_child(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
    Json(input): Json<ChildInput>,
) -> ApiResult<web::Json<Child>> {
    let fields = input.validate()?;
    state
        .database
        .run(move |connection| repository::update_child(connection, user.id, *id, &fields))
        .await
        .map(web::Json)
}

/// Delete a child profile with its stories, mood entries and photos
///
/// Needs the guardian unlock where a PIN exists.
#[utoipa::path(tag = "children", responses((status = 204, description = "Deleted")))]
#[delete("/children/{id}")]
async fn delete_child(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    state
        .database
        .transaction(move |connection| {
            let child = repository::find_child(connection, user.id, *id)?;
            user.require_unlock_if_pin_set()?;
            repository::delete_child(connection, user.id, child.id)
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
