//! Proof that the guardian is present: the PIN, with its lock-out, or a mailed code.

use std::time::Duration;

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use uuid::Uuid;

use crate::auth::{self, AuthenticatedUser, CodePurpose};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::limits::PIN_LENGTH;
use crate::schema::consents;
use crate::state::AppState;
use crate::users;

const FAILURES_BEFORE_LOCK: i32 = 5;
const FAILURES_BEFORE_RESET: i32 = 10;
const FIRST_LOCK_DURATION: Duration = Duration::from_secs(30);

/// Checks whichever of `pin` and `code` is given, and clears the lock-out on success.
pub async fn check_credential(
    state: &AppState,
    user: AuthenticatedUser,
    (pin_field, pin): (&str, Option<&str>),
    code: Option<&str>,
) -> ApiResult<()> {
    match (pin, code) {
        (Some(pin), None) => {
            check_pin(state, user, auth::parse_digits(pin, pin_field, PIN_LENGTH)?).await?
        }
        (None, Some(code)) => {
            let account = state
                .database
                .run(move |connection| users::find_user(connection, user.id))
                .await?;
            auth::redeem_code(state, &account.email, CodePurpose::Guardian, code).await?;
        }
        _ => {
            let message = format!("exactly one of {pin_field} and code is required");
            return Err(ApiError::invalid_field(pin_field, message));
        }
    }
    state
        .database
        .run(move |connection| set_failure_count(connection, user.id, 0))
        .await
}

async fn check_pin(state: &AppState, user: AuthenticatedUser, pin: String) -> ApiResult<()> {
    user.require_verification()?;
    let (pin_hash, failure_count) = state
        .database
        .transaction(move |connection| begin_attempt(connection, user.id))
        .await?;
    if auth::verify_secret(&state.cpu, pin, pin_hash).await? {
        return Ok(());
    }
    if failure_count >= FAILURES_BEFORE_RESET {
        return Err(build_reset_error());
    }
    let error = ApiError::new(ErrorCode::WrongPin, "the PIN is wrong");
    Err(match calculate_lock_duration(failure_count) {
        Some(duration) => error.with_retry_after(duration),
        None => error,
    })
}

/// Counts the attempt as a failure before the slow comparison, so parallel guesses cannot outrun the lock.
/// Returns the PIN's hash and the new failure count.
fn begin_attempt(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<(String, i32)> {
    let (pin_hash, failure_count, locked_until): (String, i32, Option<DateTime<Utc>>) =
        consents::table
            .filter(consents::user_id.eq(user_id))
            .select((
                consents::pin_hash,
                consents::failed_pin_count,
                consents::pin_locked_until,
            ))
            .for_update()
            .first(connection)?;
    if failure_count >= FAILURES_BEFORE_RESET {
        return Err(build_reset_error());
    }
    if let Some(remaining) = locked_until.and_then(|expiry| (expiry - Utc::now()).to_std().ok()) {
        return Err(
            ApiError::new(ErrorCode::PinLocked, "PIN entry is locked").with_retry_after(remaining)
        );
    }
    set_failure_count(connection, user_id, failure_count + 1)?;
    Ok((pin_hash, failure_count + 1))
}

fn set_failure_count(
    connection: &mut PgConnection,
    user_id: Uuid,
    failure_count: i32,
) -> ApiResult<()> {
    let locked_until = calculate_lock_duration(failure_count).map(|duration| Utc::now() + duration);
    diesel::update(consents::table.filter(consents::user_id.eq(user_id)))
        .set((
            consents::failed_pin_count.eq(failure_count),
            consents::pin_locked_until.eq(locked_until),
        ))
        .execute(connection)?;
    Ok(())
}

fn calculate_lock_duration(failure_count: i32) -> Option<Duration> {
    let doubling_count = u32::try_from(failure_count - FAILURES_BEFORE_LOCK).ok()?;
    Some(FIRST_LOCK_DURATION * 2_u32.pow(doubling_count))
}

fn build_reset_error() -> ApiError {
    ApiError::new(
        ErrorCode::PinResetRequired,
        "too many wrong PINs; use a mailed code",
    )
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn the_lock_starts_at_the_fifth_failure_and_doubles() {
        let seconds = [4, 5, 6, 9]
            .map(|count| calculate_lock_duration(count).map(|duration| duration.as_secs()));
        assert_eq!(seconds, [None, Some(30), Some(60), Some(480)]);
    }
}
