use actix_web::{HttpResponse, get, web};
use diesel::RunQueryDsl;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(check_liveness).service(check_readiness);
}

/// Check that the process is running
#[utoipa::path(tag = "health", security(()), responses((status = 200, description = "Running")))]
#[get("/health/live")]
async fn check_liveness() -> HttpResponse {
    HttpResponse::Ok().finish()
}

/// Check that the database answers and the storage directory is writable
#[utoipa::path(tag = "health", security(()), responses((status = 200, description = "Ready")))]
#[get("/health/ready")]
async fn check_readiness(state: web::Data<AppState>) -> ApiResult<HttpResponse> {
    let storage = state.storage.clone();
    state
        .database
        .run(move |connection| {
            diesel::sql_query("SELECT 1").execute(connection)?;
            storage.write_temporary_file(b"ready")?;
            Ok(())
        })
        .await?;
    Ok(HttpResponse::Ok().finish())
}
