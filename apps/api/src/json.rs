use std::ops::Deref;

use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpRequest, web};
use futures_util::future::LocalBoxFuture;
use serde::de::DeserializeOwned;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::limits::JSON_BODY_MAX_BYTES;

/// A JSON request body. Unlike `web::Json`, its errors name the invalid field.
pub struct Json<T>(pub T);

impl<T> Json<T> {
    pub fn into_inner(self) -> T {
        self.0
    }
}

impl<T> Deref for Json<T> {
    type Target = T;

    fn deref(&self) -> &T {
        &self.0
    }
}

impl<T: DeserializeOwned> FromRequest for Json<T> {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let payload = web::Payload::from_request(request, payload);
        Box::pin(async move {
            let body = payload
                .await
                .map_err(ApiError::internal)?
                .to_bytes_limited(JSON_BODY_MAX_BYTES)
                .await
                .map_err(|_| {
                    ApiError::new(ErrorCode::PayloadTooLarge, "request body is too large")
                        .with_limit(JSON_BODY_MAX_BYTES)
                })?
                .map_err(|_| {
                    ApiError::new(ErrorCode::InvalidRequest, "request body is incomplete")
                })?;
            parse_body(&body).map(Self)
        })
    }
}

fn parse_body<T: DeserializeOwned>(body: &[u8]) -> ApiResult<T> {
    let mut deserializer = serde_json::Deserializer::from_slice(body);
    let value = serde_path_to_error::deserialize(&mut deserializer).map_err(|error| {
        let message = error.inner().to_string();
        match error.path().iter().next() {
            Some(_) => ApiError::invalid_field(error.path().to_string(), message),
            None => ApiError::new(ErrorCode::InvalidRequest, message),
        }
    })?;
    deserializer
        .end()
        .map_err(|error| ApiError::new(ErrorCode::InvalidRequest, error.to_string()))?;
    Ok(value)
}
