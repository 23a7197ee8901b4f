use std::time::{Duration, Instant};

use actix::{Actor, ActorContext, AsyncContext, StreamHandler};
use actix_web::http::header;
use actix_web::{HttpRequest, HttpResponse, get, web};
use actix_web_actors::ws;
use futures_util::stream;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::{Subscription, UserSignal};
use crate::auth;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

const SUBPROTOCOL: &str = "dotori";
const PING_INTERVAL: Duration = Duration::from_secs(20);
const IDLE_TIMEOUT: Duration = Duration::from_secs(60);
/// Clients send only control frames.
const FRAME_MAX_BYTES: usize = 1024;

pub fn configure(config: &mut ServiceConfig) {
    config.service(connect_events);
}

/// Open a WebSocket that reports changed records
///
/// Offer the subprotocols `dotori` and the session token. Each message is a `RecordEvent`.
/// After a reconnection, fetch the records again: events are not replayed.
#[utoipa::path(tag = "events", responses((status = 101, description = "Switching protocols")))]
#[get("/events")]
async fn connect_events(
    state: web::Data<AppState>,
    request: HttpRequest,
    payload: web::Payload,
) -> ApiResult<HttpResponse> {
    let user = auth::authenticate(&state, find_token(&request)).await?;
    let socket = EventSocket {
        session_id: user.session_id,
        subscription: Some(state.events.subscribe(user.id)),
        last_frame_time: Instant::now(),
    };
    ws::WsResponseBuilder::new(socket, &request, payload)
        .protocols(&[SUBPROTOCOL])
        .frame_size(FRAME_MAX_BYTES)
        .start()
        .map_err(|error| ApiError::new(ErrorCode::InvalidRequest, error.to_string()))
}

fn find_token(request: &HttpRequest) -> Option<&str> {
    let protocols = request
        .headers()
        .get(header::SEC_WEBSOCKET_PROTOCOL)?
        .to_str()
        .ok()?;
    protocols
        .split(',')
        .map(str::trim)
        .find(|protocol| *protocol != SUBPROTOCOL)
}

struct EventSocket {
    session_id: Uuid,
    /// Created before the handshake completes, so that no later event is missed. Taken when the actor starts.
    subscription: Option<Subscription>,
    last_frame_time: Instant,
}

impl Actor for EventSocket {
    type Context = ws::WebsocketContext<Self>;

    fn started(&mut self, context: &mut Self::Context) {
        if let Some(subscription) = self.subscription.take() {
            context.add_stream(stream::unfold(subscription, |mut subscription| async {
                Some((subscription.receive().await, subscription))
            }));
        }
        context.run_interval(PING_INTERVAL, |socket, context| {
            if socket.last_frame_time.elapsed() > IDLE_TIMEOUT {
                context.stop();
            } else {
                context.ping(b"");
            }
        });
    }
}

impl StreamHandler<UserSignal> for EventSocket {
    fn handle(&mut self, signal: UserSignal, context: &mut Self::Context) {
        match signal {
            UserSignal::RecordChanged(event) => context.text(serde_json::json!(event).to_string()),
            UserSignal::SessionEnded(session_id) if session_id == self.session_id => {
                close_socket(context, ws::CloseCode::Policy);
            }
            UserSignal::AccountDeleted => close_socket(context, ws::CloseCode::Policy),
            UserSignal::Interrupted => close_socket(context, ws::CloseCode::Restart),
            UserSignal::SessionEnded(_) | UserSignal::PhotosDeleted => {}
        }
    }
}

impl StreamHandler<Result<ws::Message, ws::ProtocolError>> for EventSocket {
    fn handle(
        &mut self,
        frame: Result<ws::Message, ws::ProtocolError>,
        context: &mut Self::Context,
    ) {
        self.last_frame_time = Instant::now();
        match frame {
            Ok(ws::Message::Ping(payload)) => context.pong(&payload),
            Ok(ws::Message::Close(_)) => close_socket(context, ws::CloseCode::Normal),
            Ok(_) => {}
            Err(_) => close_socket(context, ws::CloseCode::Protocol),
        }
    }
}

fn close_socket(context: &mut ws::WebsocketContext<EventSocket>, code: ws::CloseCode) {
    context.close(Some(code.into()));
    context.stop();
}
