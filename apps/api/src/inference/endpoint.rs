use std::sync::Arc;
use std::time::{Duration, Instant};

use backon::{ExponentialBuilder, Retryable};
use bytes::Bytes;
use futures_util::{Stream, TryStreamExt};
use reqwest::header::RETRY_AFTER;
use reqwest::multipart::{Form, Part};
use reqwest::{Client, Method, RequestBuilder, Response, StatusCode, redirect};
use secrecy::ExposeSecret;
use serde::de::DeserializeOwned;
use serde_json::{Map, Value};
use tokio::sync::{OwnedSemaphorePermit, Semaphore};

use super::{EndpointConfig, InferenceError};

const CONNECT_TIMEOUT: Duration = Duration::from_secs(5);
const MIN_RETRY_DELAY: Duration = Duration::from_millis(250);
const MAX_RETRY_DELAY: Duration = Duration::from_secs(15);

/// One capability's server. Requests have no timeout of their own: the caller owns the deadline,
/// and dropping the future or the reply closes the upstream connection.
pub struct Endpoint {
    client: Client,
    config: EndpointConfig,
    semaphore: Arc<Semaphore>,
}

pub struct FilePart {
    pub field_name: &'static str,
    pub file_name: &'static str,
    pub content_type: &'static str,
    pub content: Bytes,
}

/// A successful response whose body is still unread. It counts toward the endpoint's concurrency.
pub struct Reply {
    response: Response,
    slot: RequestSlot,
}

/// Holds the semaphore permit. When dropped, it records the request's duration, and a failure
/// unless the whole reply was read. A caller's timeout shows here only as that drop.
pub(super) struct RequestSlot {
    capability: &'static str,
    started_at: Instant,
    pub is_reply_complete: bool,
    _permit: OwnedSemaphorePermit,
}

struct FailedAttempt {
    error: InferenceError,
    retry_after: Option<Duration>,
}

pub(super) fn build_http_client() -> reqwest::Result<Client> {
    Client::builder()
        .connect_timeout(CONNECT_TIMEOUT)
        .redirect(redirect::Policy::none())
        .build()
}

impl Endpoint {
    pub(super) fn new(client: Client, config: &EndpointConfig) -> Self {
        Self {
            client,
            config: config.clone(),
            semaphore: Arc::new(Semaphore::new(config.concurrency)),
        }
    }

    pub fn concurrency(&self) -> usize {
        self.config.concurrency
    }

    /// Sends the JSON object `body` to `path`, which is relative to the base URL.
    pub async fn post_json(&self, path: &str, body: Value) -> Result<Reply, InferenceError> {
        let body = self.add_configured_fields(body);
        self.send(|| Ok(self.build_request(Method::POST, path).json(&body)))
            .await
    }

    /// Sends the JSON object `fields` as form fields, followed by `file`.
    pub async fn post_multipart(
        &self,
        path: &str,
        fields: Value,
        file: FilePart,
    ) -> Result<Reply, InferenceError> {
        let fields = self.add_configured_fields(fields);
        self.send(|| {
            let form = build_form(&fields, &file)?;
            Ok(self.build_request(Method::POST, path).multipart(form))
        })
        .await
    }

    /// Succeeds if the server answers and does not reject the key. Some servers have no `/models`.
    pub async fn check_reachability(&self) -> Result<(), InferenceError> {
        let request = self.build_request(Method::GET, "models");
        match send_once(Ok(request.timeout(CONNECT_TIMEOUT))).await {
            Ok(_) => Ok(()),
            Err(attempt) => match attempt.error {
                InferenceError::Rejected { status: 404 | 405 } => Ok(()),
                error => Err(error),
            },
        }
    }

    fn add_configured_fields(&self, body: Value) -> Map<String, Value> {
        let mut fields = body.as_object().cloned().unwrap_or_default();
        if let Some(model) = &self.config.model {
            fields.insert("model".to_owned(), model.as_str().into());
        }
        fields.extend(self.config.extra_body.clone());
        fields
    }

    fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let base_url = self.config.base_url.as_str().trim_end_matches('/');
        let request = self.client.request(method, format!("{base_url}/{path}"));
        match &self.config.api_key {
            Some(api_key) => request.bearer_auth(api_key.expose_secret()),
            None => request,
        }
    }

    async fn send(
        &self,
        build_request: impl Fn() -> reqwest::Result<RequestBuilder>,
    ) -> Result<Reply, InferenceError> {
        let capability = self.config.capability;
        let permit = Arc::clone(&self.semaphore).acquire_owned().await;
        let slot = RequestSlot {
            capability,
            started_at: Instant::now(),
            is_reply_complete: false,
            _permit: permit.map_err(|_| InferenceError::Unavailable)?,
        };
        let backoff = ExponentialBuilder::new()
            .with_jitter()
            .with_min_delay(MIN_RETRY_DELAY)
            .with_max_delay(MAX_RETRY_DELAY)
            .with_max_times(self.config.max_retries);
        let response = (|| send_once(build_request()))
            .retry(backoff)
            .when(|attempt| attempt.error == InferenceError::Unavailable)
            .adjust(|attempt, delay| delay.map(|delay| attempt.retry_after.unwrap_or(delay)))
            .await
            .map_err(|attempt| {
                tracing::warn!(capability, error = %attempt.error, "inference request failed");
                attempt.error
            })?;
        Ok(Reply { response, slot })
    }
}

fn build_form(fields: &Map<String, Value>, file: &FilePart) -> reqwest::Result<Form> {
    let form = fields.iter().fold(Form::new(), |form, (name, value)| {
        let text = value.as_str().map_or_else(|| value.to_string(), Into::into);
        form.text(name.clone(), text)
    });
    let part = Part::stream_with_length(file.content.clone(), file.content.len() as u64)
        .file_name(file.file_name)
        .mime_str(file.content_type)?;
    Ok(form.part(file.field_name, part))
}

async fn send_once(request: reqwest::Result<RequestBuilder>) -> Result<Response, FailedAttempt> {
    let to_unavailable = |_| FailedAttempt {
        error: InferenceError::Unavailable,
        retry_after: None,
    };
    let request = request.map_err(to_unavailable)?;
    let response = request.send().await.map_err(to_unavailable)?;
    let error = match response.status() {
        status if status.is_success() => return Ok(response),
        StatusCode::TOO_MANY_REQUESTS | StatusCode::SERVICE_UNAVAILABLE => {
            InferenceError::Unavailable
        }
        status => InferenceError::Rejected {
            status: status.as_u16(),
        },
    };
    Err(FailedAttempt {
        error,
        retry_after: parse_retry_after(&response),
    })
}

fn parse_retry_after(response: &Response) -> Option<Duration> {
    let header = response.headers().get(RETRY_AFTER)?.to_str().ok()?;
    Some(Duration::from_secs(header.parse().ok()?).min(MAX_RETRY_DELAY))
}

impl Reply {
    pub async fn read_bytes(self, max_bytes: usize) -> Result<Vec<u8>, InferenceError> {
        let (chunks, mut slot) = self.into_stream(max_bytes);
        let body = chunks.map_ok(Vec::from).try_concat().await?;
        slot.is_reply_complete = true;
        Ok(body)
    }

    pub async fn read_json<T: DeserializeOwned>(
        self,
        max_bytes: usize,
    ) -> Result<T, InferenceError> {
        let body = self.read_bytes(max_bytes).await?;
        serde_json::from_slice(&body).map_err(|_| InferenceError::Malformed)
    }

    /// Yields the body's chunks, and `Malformed` once they exceed `max_bytes` in total.
    /// Keep the slot for as long as the stream.
    pub(super) fn into_stream(
        self,
        max_bytes: usize,
    ) -> (
        impl Stream<Item = Result<Bytes, InferenceError>> + Send,
        RequestSlot,
    ) {
        let Self { response, slot } = self;
        let mut byte_count = 0;
        let chunks = response
            .bytes_stream()
            .map_err(|_| InferenceError::Interrupted)
            .and_then(move |chunk| {
                byte_count += chunk.len();
                let is_within_limit = byte_count <= max_bytes;
                std::future::ready(
                    is_within_limit
                        .then_some(chunk)
                        .ok_or(InferenceError::Malformed),
                )
            });
        (chunks, slot)
    }
}

impl Drop for RequestSlot {
    fn drop(&mut self) {
        metrics::histogram!("dotori_inference_duration_seconds", "capability" => self.capability)
            .record(self.started_at.elapsed());
        if !self.is_reply_complete {
            metrics::counter!("dotori_inference_failures_total", "capability" => self.capability)
                .increment(1);
        }
    }
}
