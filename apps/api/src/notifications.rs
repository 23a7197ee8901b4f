//! Messages between replicas, over PostgreSQL's `LISTEN` and `NOTIFY`.
//! They only shorten delays: every receiver can also find the same facts in the tables.

use std::cell::RefCell;
use std::thread;
use std::time::{Duration, Instant};

use diesel::prelude::*;
use diesel::sql_types::{Array, Text};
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
define_sql_function!(fn unnest(values: Array<Text>) -> Text);

thread_local! {
    /// The payloads that the `Database` call on this thread has deferred.
    static DEFERRED_PAYLOADS: RefCell<Vec<String>> = const { RefCell::new(Vec::new()) };
}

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

/// Sends `notification` once the current `Database` call has succeeded. Use it for frequent
/// notifications that only prompt a read: a crash can lose one, and a savepoint does not undo it.
///
/// A transaction that notifies holds a server-wide lock until its commit is on disk, so with [`send`]
/// all replicas together would commit one such transaction per disk flush.
pub fn defer(notification: &Notification) -> ApiResult<()> {
    let payload = serde_json::to_string(notification)?;
    DEFERRED_PAYLOADS.with_borrow_mut(|payloads| payloads.push(payload));
    Ok(())
}

/// Runs `queries`, then sends what they have deferred in a statement that needs no disk flush.
pub(crate) fn run_and_send_deferred<T>(
    connection: &mut PgConnection,
    queries: impl FnOnce(&mut PgConnection) -> ApiResult<T>,
) -> ApiResult<T> {
    // A call that panicked on this thread may have left payloads behind.
    DEFERRED_PAYLOADS.set(Vec::new());
    let result = queries(connection);
    let payloads = DEFERRED_PAYLOADS.take();
    if result.is_ok()
        && !payloads.is_empty()
        && let Err(error) = diesel::select(pg_notify(CHANNEL, unnest(payloads))).execute(connection)
    {
        tracing::warn!(%error, "cannot send deferred notifications");
    }
    result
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
