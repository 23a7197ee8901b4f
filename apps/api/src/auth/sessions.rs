use chrono::{DateTime, TimeDelta, Utc};
use diesel::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::AuthenticatedUser;
use crate::error::ApiResult;
use crate::events::{self, UserSignal};
use crate::schema::{consents, sessions};
use crate::state::AppState;
use crate::users::User;

const IDLE_TIMEOUT: TimeDelta = TimeDelta::days(90);
const UNLOCK_DURATION: TimeDelta = TimeDelta::minutes(15);
/// `last_used_at` is written at most this often, so that most requests only read.
const LAST_USE_RESOLUTION: TimeDelta = TimeDelta::hours(1);

#[derive(Serialize, ToSchema)]
pub(super) struct Session {
    /// Send it as `Authorization: Bearer <token>`.
    token: String,
    user: User,
}

pub(super) async fn start_session(state: &AppState, user: User) -> ApiResult<Session> {
    let user_id = user.id;
    let session_id = state
        .database
        .run(move |connection| {
            let statement =
                diesel::insert_into(sessions::table).values(sessions::user_id.eq(user_id));
            Ok(statement.returning(sessions::id).get_result(connection)?)
        })
        .await?;
    Ok(Session {
        token: state.token_keys.issue_token(session_id)?,
        user,
    })
}

/// Finds a session that has not idled out, and records its use.
pub(super) fn resume_session(
    connection: &mut PgConnection,
    session_id: Uuid,
) -> ApiResult<Option<AuthenticatedUser>> {
    let now = Utc::now();
    let row = sessions::table
        .left_join(consents::table.on(consents::user_id.eq(sessions::user_id)))
        .filter(sessions::id.eq(session_id))
        .filter(sessions::last_used_at.gt(now - IDLE_TIMEOUT))
        .select((
            sessions::user_id,
            sessions::last_used_at,
            sessions::unlocked_until,
            consents::id.nullable(),
        ))
        .first::<(Uuid, DateTime<Utc>, Option<DateTime<Utc>>, Option<Uuid>)>(connection)
        .optional()?;
    let Some((user_id, last_used_at, unlocked_until, consent_id)) = row else {
        return Ok(None);
    };

    if now - last_used_at > LAST_USE_RESOLUTION {
        diesel::update(sessions::table.find(session_id))
            .set(sessions::last_used_at.eq(now))
            .execute(connection)?;
    }
    Ok(Some(AuthenticatedUser {
        id: user_id,
        session_id,
        has_pin: consent_id.is_some(),
        is_unlocked: unlocked_until.is_some_and(|expiry| expiry > now),
    }))
}

pub(super) fn end_session(connection: &mut PgConnection, user: AuthenticatedUser) -> ApiResult<()> {
    diesel::delete(sessions::table.find(user.session_id)).execute(connection)?;
    events::send_signal(
        connection,
        user.id,
        UserSignal::SessionEnded(user.session_id),
    )
}

pub(super) fn delete_idle_sessions(connection: &mut PgConnection) -> ApiResult<()> {
    diesel::delete(sessions::table.filter(sessions::last_used_at.le(Utc::now() - IDLE_TIMEOUT)))
        .execute(connection)?;
    Ok(())
}

pub fn unlock_session(connection: &mut PgConnection, session_id: Uuid) -> ApiResult<()> {
    set_unlock_expiry(connection, session_id, Some(Utc::now() + UNLOCK_DURATION))
}

pub fn lock_session(connection: &mut PgConnection, session_id: Uuid) -> ApiResult<()> {
    set_unlock_expiry(connection, session_id, None)
}

pub fn lock_all_sessions(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    diesel::update(sessions::table.filter(sessions::user_id.eq(user_id)))
        .set(sessions::unlocked_until.eq(None::<DateTime<Utc>>))
        .execute(connection)?;
    Ok(())
}

/// Returns `None` while the session is locked.
pub fn find_unlock_expiry(
    connection: &mut PgConnection,
    session_id: Uuid,
) -> ApiResult<Option<DateTime<Utc>>> {
    let expiry: Option<DateTime<Utc>> = sessions::table
        .find(session_id)
        .select(sessions::unlocked_until)
        .first(connection)?;
    Ok(expiry.filter(|expiry| *expiry > Utc::now()))
}

fn set_unlock_expiry(
    connection: &mut PgConnection,
    session_id: Uuid,
    expiry: Option<DateTime<Utc>>,
) -> ApiResult<()> {
    diesel::update(sessions::table.find(session_id))
        .set(sessions::unlocked_until.eq(expiry))
        .execute(connection)?;
    Ok(())
}
