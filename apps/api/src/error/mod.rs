//! The one error type, which is also the body of every error response.

mod code;
mod conversions;

use std::fmt::Display;
use std::time::Duration;

use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use utoipa::ToSchema;

pub use self::code::ErrorCode;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, Serialize, ToSchema, thiserror::Error)]
#[serde(rename_all = "camelCase")]
#[schema(as = ErrorBody)]
#[error("{code}: {}", cause.as_deref().unwrap_or(message))]
pub struct ApiError {
    pub code: ErrorCode,
    /// Technical English, not for display.
    message: String,
    /// The path of the invalid field, such as `companions[0].name`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    field: Option<String>,
    /// The bound that the request crossed.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    limit: Option<i64>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    retry_after_seconds: Option<u32>,
    /// Logged, never sent.
    #[serde(skip)]
    cause: Option<Box<str>>,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self {
            code,
            message: message.into(),
            field: None,
            limit: None,
            retry_after_seconds: None,
            cause: None,
        }
    }

    pub fn not_found(resource_name: &str) -> Self {
        Self::new(ErrorCode::NotFound, format!("{resource_name} not found"))
    }

    pub fn invalid_field(field: impl Into<String>, message: impl Into<String>) -> Self {
        Self::new(ErrorCode::InvalidRequest, message).with_field(field)
    }

    pub fn internal(cause: impl Display) -> Self {
        Self::new(ErrorCode::InternalError, "internal error").with_cause(cause)
    }

    pub fn with_field(mut self, field: impl Into<String>) -> Self {
        self.field = Some(field.into());
        self
    }

    pub fn with_limit(mut self, limit: impl TryInto<i64>) -> Self {
        self.limit = limit.try_into().ok();
        self
    }

    /// Rounds `delay` up to whole seconds, at least one.
    pub fn with_retry_after(mut self, delay: Duration) -> Self {
        self.retry_after_seconds = Some((delay.as_secs_f64().ceil() as u32).max(1));
        self
    }

    /// Adds detail for the log. `cause` must hold no user content.
    pub fn with_cause(mut self, cause: impl Display) -> Self {
        self.cause = Some(format!("{cause:#}").into());
        self
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.code.get_status()
    }

    fn error_response(&self) -> HttpResponse {
        let mut response = HttpResponse::build(self.status_code());
        if let Some(seconds) = self.retry_after_seconds {
            response.insert_header((header::RETRY_AFTER, seconds));
        }
        if self.code == ErrorCode::Unauthorized {
            response.insert_header((header::WWW_AUTHENTICATE, "Bearer"));
        }
        response.json(self)
    }
}
