//! Fixed-window rate limits, counted in PostgreSQL so that all replicas share them.

use std::time::Duration;

use diesel::prelude::*;
use diesel::sql_types::{Double, Integer, Interval, Text};
use sha2::{Digest, Sha256};

use crate::database::{get_current_time, to_interval};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::schema::rate_limits;
use crate::state::AppState;

pub const HOUR: Duration = Duration::from_secs(60 * 60);
pub const DAY: Duration = Duration::from_secs(24 * 60 * 60);

#[derive(Clone, Copy)]
pub struct RateLimit {
    pub name: &'static str,
    pub max_count: i32,
    /// Starts at the subject's first use.
    pub window: Duration,
    pub error_code: ErrorCode,
}

#[derive(QueryableByName)]
struct Usage {
    #[diesel(sql_type = Integer)]
    used_count: i32,
    #[diesel(sql_type = Double)]
    remaining_seconds: f64,
}

impl RateLimit {
    /// Counts one use by `subject`, or fails with the time until the window resets.
    pub fn consume(&self, connection: &mut PgConnection, subject: &str) -> ApiResult<()> {
        // `now()` is the transaction's start, which can precede a window that it has waited for.
        let statement = "
            INSERT INTO rate_limits AS existing (name, subject_hash, used_count, resets_at)
            VALUES ($1, $2, 1, clock_timestamp() + $3)
            ON CONFLICT (name, subject_hash) DO UPDATE SET
                used_count = CASE WHEN existing.resets_at <= clock_timestamp()
                    THEN 1 ELSE existing.used_count + 1 END,
                resets_at = CASE WHEN existing.resets_at <= clock_timestamp()
                    THEN excluded.resets_at ELSE existing.resets_at END
            RETURNING used_count, extract(epoch FROM resets_at - clock_timestamp())::float8 AS remaining_seconds";
        let usage: Usage = diesel::sql_query(statement)
            .bind::<Text, _>(self.name)
            .bind::<Text, _>(hash_subject(subject))
            .bind::<Interval, _>(to_interval(self.window))
            .get_result(connection)?;

        if usage.used_count <= self.max_count {
            return Ok(());
        }
        Err(ApiError::new(
            self.error_code,
            format!("the {} limit is reached", self.name),
        )
        .with_limit(self.max_count)
        .with_retry_after(Duration::try_from_secs_f64(usage.remaining_seconds).unwrap_or_default()))
    }

    /// Takes back one use that turned out not to count.
    pub fn refund(&self, connection: &mut PgConnection, subject: &str) -> ApiResult<()> {
        diesel::update(rate_limits::table.find((self.name, hash_subject(subject))))
            .filter(rate_limits::used_count.gt(0))
            .set(rate_limits::used_count.eq(rate_limits::used_count - 1))
            .execute(connection)?;
        Ok(())
    }
}

/// Subjects include e-mail and IP addresses, which the table has no need to hold.
fn hash_subject(subject: &str) -> String {
    hex::encode(Sha256::digest(subject))
}

pub fn delete_expired_windows(_: &AppState, connection: &mut PgConnection) -> ApiResult<()> {
    diesel::delete(rate_limits::table.filter(rate_limits::resets_at.le(get_current_time())))
        .execute(connection)?;
    Ok(())
}
