//! JSON logs. They carry ids and error codes, never names, addresses or content.

use std::time::Instant;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::header::{HeaderName, HeaderValue};
use actix_web::middleware::Next;
use tracing::Instrument;
use tracing_subscriber::EnvFilter;
use uuid::Uuid;

use crate::error::ApiError;

const REQUEST_ID_HEADER: HeaderName = HeaderName::from_static("x-request-id");
const DEFAULT_FILTER: &str = "warn,dotori_api=info";

pub fn initialize_logging() {
    tracing_subscriber::fmt()
        .json()
        .flatten_event(true)
        .with_span_list(false)
        .with_env_filter(
            EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_FILTER.into()),
        )
        .init();
}

/// Middleware that gives each request an id and logs and measures its outcome.
/// It logs the route's pattern, not the URL, since a query string can hold a search term or a code.
pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let request_id = Uuid::new_v4().to_string();
    let route = request.match_pattern().unwrap_or_default();
    let method = request.method().to_string();
    let span = tracing::info_span!(
        "request",
        request_id,
        method,
        route,
        user_id = tracing::field::Empty
    );
    let start_time = Instant::now();

    let mut response = next.call(request).instrument(span.clone()).await?;

    let status = response.status().as_u16();
    let duration = start_time.elapsed();
    let duration_ms = duration.as_secs_f64() * 1000.0;
    let labels = [
        ("method", method),
        ("route", route),
        ("status", status.to_string()),
    ];
    // A client could create a series for each method that it invents, and those all give 404.
    if status != 404 {
        metrics::histogram!("dotori_http_request_seconds", &labels).record(duration);
    }
    let error = response
        .response()
        .error()
        .and_then(|error| error.as_error::<ApiError>());
    if response.status().is_server_error() {
        let error = error.map(ApiError::to_string);
        tracing::error!(parent: &span, status, duration_ms, error, "request failed");
    } else {
        // The message of a client error can quote the request.
        let code = error.map(|error| error.code.to_string());
        tracing::info!(parent: &span, status, duration_ms, code, "request completed");
    }
    response
        .headers_mut()
        .insert(REQUEST_ID_HEADER, HeaderValue::from_str(&request_id)?);
    Ok(response)
}
