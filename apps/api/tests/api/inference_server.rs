//! A scripted inference server on loopback.
//!
//! Replies are keyed by operation: a chat request's schema name, or `image`, `transcription` or `speech`.

use std::collections::{HashMap, VecDeque};
use std::io;
use std::sync::{Arc, Mutex};
use std::time::Duration;

use actix_web::dev::ServerHandle;
use actix_web::http::StatusCode;
use actix_web::{App, HttpRequest, HttpResponse, HttpServer, web};
use bytes::Bytes;
use futures_util::stream;
use serde_json::{Value, json};
use tokio::sync::watch;

pub const ONE_PIXEL_PNG_BASE64: &str = "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==";
const WAIT_TIMEOUT: Duration = Duration::from_secs(60);

#[derive(Debug, Clone)]
pub struct RecordedRequest {
    pub operation: String,
    pub path: String,
    pub authorization: Option<String>,
    pub body: Bytes,
    /// The body as JSON, or `Null` for a multipart request.
    pub json: Value,
    /// A chat request's user message, parsed as JSON.
    pub input: Value,
}

/// Holds replies until the test opens it.
#[derive(Clone, Default)]
pub struct Gate(watch::Sender<bool>);

#[derive(Clone)]
pub enum Step {
    /// A chat delta with this content.
    Content(String),
    /// A chat chunk with this `finish_reason`, followed by `[DONE]`.
    Finish(&'static str),
    Bytes(Vec<u8>),
    Wait(Gate),
    /// Closes the connection before the body is complete.
    Abort,
}

#[derive(Clone)]
pub struct Reply {
    status: u16,
    steps: VecDeque<Step>,
}

type Responder = Arc<dyn Fn(&RecordedRequest) -> Reply + Send + Sync>;

#[derive(Default)]
struct State {
    responders: Mutex<HashMap<String, Responder>>,
    queued_replies: Mutex<HashMap<String, VecDeque<Reply>>>,
    requests: watch::Sender<Vec<RecordedRequest>>,
    disconnect_count: watch::Sender<usize>,
}

pub struct InferenceServer {
    pub base_url: String,
    state: Arc<State>,
    handle: ServerHandle,
}

impl Gate {
    pub fn open(&self) {
        self.0.send_replace(true);
    }
}

impl Reply {
    pub fn steps(steps: Vec<Step>) -> Self {
        Self {
            status: 200,
            steps: steps.into(),
        }
    }

    pub fn status(status: u16) -> Self {
        Self {
            status,
            steps: VecDeque::new(),
        }
    }

    pub fn bytes(body: Vec<u8>) -> Self {
        Self::steps(vec![Step::Bytes(body)])
    }

    pub fn json(body: Value) -> Self {
        Self::bytes(body.to_string().into_bytes())
    }

    pub fn chat(content: Value) -> Self {
        Self::chat_text(&content.to_string())
    }

    pub fn chat_text(content: &str) -> Self {
        Self::steps(vec![
            Step::Content(content.to_owned()),
            Step::Finish("stop"),
        ])
    }

    pub fn image() -> Self {
        Self::json(json!({ "data": [{ "b64_json": ONE_PIXEL_PNG_BASE64 }] }))
    }

    /// Holds the body until `gate` opens.
    pub fn after(mut self, gate: &Gate) -> Self {
        self.steps.push_front(Step::Wait(gate.clone()));
        self
    }
}

impl InferenceServer {
    /// Starts a server that calls every text safe, draws a 1x1 PNG and answers the rest with 500.
    pub fn start() -> Self {
        let state = Arc::new(State::default());
        let data = web::Data::from(Arc::clone(&state));
        let http_server = HttpServer::new(move || {
            App::new()
                .app_data(data.clone())
                .app_data(web::PayloadConfig::new(64 * 1024 * 1024))
                .default_service(web::to(handle_request))
        })
        .workers(1)
        .disable_signals()
        .h1_allow_half_closed(false)
        .bind(("127.0.0.1", 0))
        .expect("a loopback port is free");
        let base_url = format!("http://{}/v1", http_server.addrs()[0]);
        let running_server = http_server.run();
        let server = Self {
            base_url,
            state,
            handle: running_server.handle(),
        };
        tokio::spawn(running_server);
        server.respond("safety_verdict", |_| {
            Reply::chat(json!({ "verdict": "safe" }))
        });
        server.respond("image", |_| Reply::image());
        server
    }

    /// Returns the variables that point every capability at this server.
    pub fn variables(&self) -> Vec<(String, String)> {
        ["TEXT", "SAFETY", "IMAGE", "TRANSCRIPTION", "SPEECH"]
            .into_iter()
            .flat_map(|capability| {
                [
                    (format!("{capability}_BASE_URL"), self.base_url.clone()),
                    (format!("{capability}_MAX_RETRIES"), "1".to_owned()),
                ]
            })
            .collect()
    }

    /// Answers every request for `operation` that has no queued reply.
    pub fn respond(
        &self,
        operation: &str,
        responder: impl Fn(&RecordedRequest) -> Reply + Send + Sync + 'static,
    ) {
        let mut responders = self.state.responders.lock().expect("no responder panics");
        responders.insert(operation.to_owned(), Arc::new(responder));
    }

    /// Answers one request for `operation`, after the replies that are already queued.
    pub fn enqueue(&self, operation: &str, reply: Reply) {
        let mut queues = self
            .state
            .queued_replies
            .lock()
            .expect("no responder panics");
        queues
            .entry(operation.to_owned())
            .or_default()
            .push_back(reply);
    }

    pub fn get_requests(&self, operation: &str) -> Vec<RecordedRequest> {
        filter_requests(&self.state.requests.borrow(), operation)
    }

    pub async fn wait_for_requests(&self, operation: &str, count: usize) -> Vec<RecordedRequest> {
        wait_for_value(&self.state.requests, |requests| {
            filter_requests(requests, operation).len() >= count
        })
        .await;
        self.get_requests(operation)
    }

    /// Waits until the client has abandoned `count` replies before their last step.
    pub async fn wait_for_disconnect_count(&self, count: usize) {
        wait_for_value(&self.state.disconnect_count, |actual| *actual >= count).await;
    }
}

impl Drop for InferenceServer {
    fn drop(&mut self) {
        drop(self.handle.stop(false));
    }
}

pub fn encode_chunk(delta: Value, finish_reason: Option<&str>) -> Vec<u8> {
    let chunk = json!({ "choices": [{ "delta": delta, "finish_reason": finish_reason }] });
    format!("data: {chunk}\n\n").into_bytes()
}

fn filter_requests(requests: &[RecordedRequest], operation: &str) -> Vec<RecordedRequest> {
    let matching = requests
        .iter()
        .filter(|request| request.operation == operation);
    matching.cloned().collect()
}

async fn wait_for_value<T>(sender: &watch::Sender<T>, predicate: impl FnMut(&T) -> bool) {
    let mut receiver = sender.subscribe();
    let result = tokio::time::timeout(WAIT_TIMEOUT, receiver.wait_for(predicate)).await;
    assert!(
        result.is_ok(),
        "the inference server did not reach the expected state"
    );
}

fn record_request(request: &HttpRequest, body: Bytes) -> RecordedRequest {
    let json: Value = serde_json::from_slice(&body).unwrap_or_default();
    let schema_name = json["response_format"]["json_schema"]["name"].as_str();
    let operation = match request.path() {
        "/v1/images/generations" | "/v1/images/edits" => "image",
        "/v1/audio/transcriptions" => "transcription",
        "/v1/audio/speech" => "speech",
        path => schema_name.unwrap_or(path),
    };
    let user_message = json["messages"][1]["content"].as_str().unwrap_or_default();
    let authorization = request.headers().get("authorization");
    RecordedRequest {
        operation: operation.to_owned(),
        path: request.path().to_owned(),
        authorization: authorization.and_then(|value| value.to_str().ok().map(Into::into)),
        input: serde_json::from_str(user_message).unwrap_or_default(),
        body,
        json,
    }
}

fn select_reply(state: &State, request: &RecordedRequest) -> Reply {
    let mut queues = state.queued_replies.lock().expect("no responder panics");
    let responders = state.responders.lock().expect("no responder panics");
    queues
        .get_mut(&request.operation)
        .and_then(VecDeque::pop_front)
        .or_else(|| Some(responders.get(&request.operation)?(request)))
        .unwrap_or_else(|| Reply::status(500))
}

async fn handle_request(
    request: HttpRequest,
    body: Bytes,
    state: web::Data<State>,
) -> HttpResponse {
    let request = record_request(&request, body);
    let Reply { status, steps } = select_reply(&state, &request);
    state
        .requests
        .send_modify(|requests| requests.push(request));
    let body = stream::unfold(ReplyBody { steps, state }, |mut body| async {
        let chunk = body.read_chunk().await?;
        Some((chunk.map(Bytes::from), body))
    });
    HttpResponse::build(StatusCode::from_u16(status).expect("the status is valid")).streaming(body)
}

struct ReplyBody {
    steps: VecDeque<Step>,
    state: web::Data<State>,
}

impl ReplyBody {
    async fn read_chunk(&mut self) -> Option<io::Result<Vec<u8>>> {
        loop {
            match self.steps.pop_front()? {
                Step::Content(text) => {
                    return Some(Ok(encode_chunk(json!({ "content": text }), None)));
                }
                Step::Finish(reason) => {
                    let chunk = encode_chunk(json!({}), Some(reason));
                    return Some(Ok([chunk.as_slice(), b"data: [DONE]\n\n"].concat()));
                }
                Step::Bytes(bytes) => return Some(Ok(bytes)),
                Step::Abort => return Some(Err(io::ErrorKind::ConnectionReset.into())),
                Step::Wait(gate) => drop(gate.0.subscribe().wait_for(|is_open| *is_open).await),
            }
        }
    }
}

impl Drop for ReplyBody {
    fn drop(&mut self) {
        if !self.steps.is_empty() {
            self.state.disconnect_count.send_modify(|count| *count += 1);
        }
    }
}
