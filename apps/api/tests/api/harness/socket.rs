use futures_util::StreamExt;
use serde_json::Value;
use tokio::net::TcpStream;
use tokio::time::timeout;
use tokio_tungstenite::tungstenite::{ClientRequestBuilder, Error, Message};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::{TestClient, WAIT_TIMEOUT};

pub struct EventSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl TestClient {
    pub async fn connect_events(&self) -> EventSocket {
        self.try_connect_events()
            .await
            .expect("the handshake was refused")
    }

    /// The error is the status with which the handshake was refused.
    pub async fn try_connect_events(&self) -> Result<EventSocket, u16> {
        let url = format!("{}/events", self.base_url.replacen("http", "ws", 1));
        let request = ClientRequestBuilder::new(url.parse().unwrap())
            .with_sub_protocol("dotori")
            .with_sub_protocol(&self.token);
        match connect_async(request).await {
            Ok((stream, _)) => Ok(EventSocket(stream)),
            Err(Error::Http(response)) => Err(response.status().as_u16()),
            Err(error) => panic!("cannot connect: {error}"),
        }
    }
}

impl EventSocket {
    pub async fn receive(&mut self) -> Value {
        self.receive_or_close()
            .await
            .expect("the socket was closed")
    }

    /// Returns `None` when the server closes the socket.
    pub async fn receive_or_close(&mut self) -> Option<Value> {
        let next_event = async {
            loop {
                match self.0.next().await?.ok()? {
                    Message::Text(text) => return Some(serde_json::from_str(&text).unwrap()),
                    Message::Close(_) => return None,
                    _ => {}
                }
            }
        };
        timeout(WAIT_TIMEOUT, next_event)
            .await
            .expect("timed out waiting for an event")
    }
}
