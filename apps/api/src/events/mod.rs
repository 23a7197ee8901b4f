//! Live updates for an account's open connections, on whichever replica they are.

mod hub;
mod socket;

use diesel::PgConnection;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

pub use self::hub::{EventHub, Subscription};
pub use self::socket::configure;
use crate::error::ApiResult;
use crate::notifications::{self, Notification};

/// A WebSocket message: this record has changed and should be fetched again.
#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema)]
pub struct RecordEvent {
    pub kind: RecordKind,
    pub id: Uuid,
}

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RecordKind {
    Story,
    Essay,
}

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize)]
#[serde(rename_all = "snake_case")]
pub enum UserSignal {
    RecordChanged(RecordEvent),
    SessionEnded(Uuid),
    PhotosDeleted,
    AccountDeleted,
    /// Signals may have been missed, so the subscriber must read the current state again.
    Interrupted,
}

/// Tells the user's devices about `event` once the current `Database` call has succeeded.
pub fn publish(user_id: Uuid, event: RecordEvent) -> ApiResult<()> {
    let signal = UserSignal::RecordChanged(event);
    notifications::defer(&Notification::User { user_id, signal })
}

/// Delivers `signal` if and only if the current transaction commits.
pub fn send_signal(
    connection: &mut PgConnection,
    user_id: Uuid,
    signal: UserSignal,
) -> ApiResult<()> {
    notifications::send(connection, &Notification::User { user_id, signal })
}
