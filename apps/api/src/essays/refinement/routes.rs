use actix_web::{post, web};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::run::start_run;
use crate::auth::AuthenticatedUser;
use crate::error::ApiResult;
use crate::essays::repository::lock_essay;
use crate::essays::view::{Essay, find_essay_view};
use crate::json::Json;
use crate::state::AppState;
use crate::users;

pub fn configure(config: &mut ServiceConfig) {
    config.service(generate_essay);
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct EssayGenerateRequest {
    /// Leaves out clips that are still being transcribed, instead of refusing the request.
    #[serde(default)]
    exclude_pending_clips: bool,
}

/// Write the essay, retry it, or refine it again
///
/// Repeating the request while the essay is generating is a success.
#[utoipa::path(tag = "essays", request_body = EssayGenerateRequest, responses((status = 200, description = "The essay", body = Essay)))]
#[post("/essays/{id}/generate")]
async fn generate_essay(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
    id: web::Path<Uuid>,
    Json(body): Json<EssayGenerateRequest>,
) -> ApiResult<web::Json<Essay>> {
    let shared_state = state.clone();
    let essay = state.database.transaction(move |connection| {
        // The quota check locks the user, and that lock always comes before a record's.
        users::lock_user(connection, user.id)?;
        let essay = lock_essay(connection, user.id, *id)?;
        start_run(
            connection,
            &shared_state.config,
            &essay,
            body.exclude_pending_clips,
        )?;
        find_essay_view(connection, user.id, essay.id)
    });
    essay.await.map(web::Json)
}
