//! Messages between replicas, over PostgreSQL's `LISTEN` and `NOTIFY`.
//! They only shorten delays: every receiver can also find the same facts in the tables.

use std::thread;
use std::time::{Duration, Instant};

use diesel::prelude::*;
use diesel::sql_types::Text;
use secrecy::{ExposeSecret, SecretString};
use serde::{Deserialize, Serialize};
use tokio::sync::mpsc::{UnboundedReceiver, UnboundedSender, unbounded_channel};
use uuid::Uuid;

use crate::error::ApiResult;
use crate::events::UserSignal;

const CHANNEL: &str = "dotori";
/// Diesel cannot block on a notification. An empty poll is one non-blocking socket read.
/// Jobs that are announced within one interval are claimed by one statement.
const POLL_INTERVAL: Duration = Duration::from_millis(25);
/// A half-open connection shows only when it is written to.
const PING_INTERVAL: Duration = Duration::from_secs(15);
const RECONNECT_DELAY: Duration = Duration::from_millis(500);

define_sql_function!(fn pg_notify(channel: Text, payload: Text));

#[derive(Deserialize, Serialize)]
#[serde(rename_all = "snake_case")]
pub enum Notification {
    User {
        user_id: Uuid,
        signal: UserSignal,
    },
    JobEnqueued {
        kind: String,
    },
    JobCancelled {
        lease_id: Uuid,
    },
    FileReleased,
    /// Raised locally: notifications sent during the outage are lost.
    #[serde(skip)]
    ListenerReconnected,
}

/// Sends `notification` to every replica when the current transaction commits.
pub fn send(connection: &mut PgConnection, notification: &Notification) -> ApiResult<()> {
    let payload = serde_json::to_string(notification)?;
    diesel::select(pg_notify(CHANNEL, payload)).execute(connection)?;
    Ok(())
}

/// Listens on a dedicated connection and thread until the receiver is dropped.
pub fn start_listener(
    database_url: &SecretString,
) -> anyhow::Result<UnboundedReceiver<Notification>> {
    let (sender, receiver) = unbounded_channel();
    let mut connection = connect_listener(database_url)?;
    let database_url = database_url.clone();
    thread::Builder::new()
        .name("notifications".into())
        .spawn(move || {
            while let Err(error) = forward_notifications(&mut connection, &sender) {
                tracing::warn!(%error, "notification listener failed");
                thread::sleep(RECONNECT_DELAY);
                if let Ok(new_connection) = connect_listener(&database_url) {
                    connection = new_connection;
                    sender.send(Notification::ListenerReconnected).ok();
                }
            }
        })?;
    Ok(receiver)
}

fn connect_listener(database_url: &SecretString) -> anyhow::Result<PgConnection> {
    let mut connection = PgConnection::establish(database_url.expose_secret())?;
    diesel::sql_query(format!("LISTEN {CHANNEL}")).execute(&mut connection)?;
    Ok(connection)
}

/// Returns `Ok` once the receiver is dropped, and an error when the connection breaks.
fn forward_notifications(
    connection: &mut PgConnection,
    sender: &UnboundedSender<Notification>,
) -> QueryResult<()> {
    let mut last_ping_time = Instant::now();
    while !sender.is_closed() {
        for received in connection.notifications_iter() {
            // During an upgrade, a newer replica may send a variant that this one does not know.
            if let Ok(notification) = serde_json::from_str(&received?.payload) {
                sender.send(notification).ok();
            }
        }
        if last_ping_time.elapsed() >= PING_INTERVAL {
            diesel::sql_query("SELECT 1").execute(connection)?;
            last_ping_time = Instant::now();
        }
        thread::sleep(POLL_INTERVAL);
    }
    Ok(())
}
