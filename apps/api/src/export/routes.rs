use std::sync::Arc;

use actix_web::http::header::ContentDisposition;
use actix_web::{HttpResponse, get, web};
use chrono::Utc;
use futures_util::{StreamExt, stream};
use tokio::sync::mpsc;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::account::write_account;
use super::archive::{Archive, BodySender};
use crate::auth::AuthenticatedUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::openapi::Binary;
use crate::rate_limit::{HOUR, RateLimit};
use crate::state::AppState;

const BUFFERED_CHUNK_COUNT: usize = 4;
const EXPORT_LIMIT: RateLimit = RateLimit {
    name: "exports",
    max_count: 10,
    window: HOUR,
    error_code: ErrorCode::RateLimited,
};

pub fn configure(config: &mut ServiceConfig) {
    config.service(export_account);
}

/// Download every text, illustration, recording, photo and PDF as one ZIP file
///
/// Needs the guardian unlock. The length is not known in advance. On a failure the connection is
/// closed before the end of the body.
#[utoipa::path(
    tag = "export",
    responses((status = 200, description = "The archive", body = Binary, content_type = "application/zip"))
)]
#[get("/export")]
async fn export_account(
    state: web::Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<HttpResponse> {
    user.require_unlock()?;
    state
        .database
        .run(move |connection| EXPORT_LIMIT.consume(connection, &user.id.to_string()))
        .await?;

    let (sender, mut receiver) = mpsc::channel(BUFFERED_CHUNK_COUNT);
    let span = tracing::Span::current();
    let writer = tokio::task::spawn_blocking(move || {
        span.in_scope(|| stream_archive(state.into_inner(), user.id, &sender))
    });
    // Without this, a panic of the writer would end the body as if it were complete.
    let panic =
        stream::once(writer).filter_map(async |outcome| Some(Err(ApiError::from(outcome.err()?))));
    let body = stream::poll_fn(move |context| receiver.poll_recv(context)).chain(panic);

    Ok(HttpResponse::Ok()
        .content_type("application/zip")
        .insert_header(ContentDisposition::attachment(format!(
            "dotori-{}.zip",
            Utc::now().date_naive()
        )))
        .streaming(body))
}

fn stream_archive(state: Arc<AppState>, user_id: Uuid, body: &BodySender) {
    let abort_response = |error: ApiError| {
        tracing::warn!(%error, "export aborted");
        body.blocking_send(Err(error)).ok();
    };
    let mut archive = Archive::new(state, user_id, body.clone());
    match write_account(&mut archive) {
        Ok(()) => archive.finish().unwrap_or_else(abort_response),
        // Dropping the archive would finalize it as a valid ZIP file, so the error has to go out first.
        Err(error) => abort_response(error),
    }
}
