//! The multiplication question of the parental gate.

use std::ops::RangeInclusive;

use chrono::{TimeDelta, Utc};
use diesel::prelude::*;
use rand::RngExt;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::rate_limit::{HOUR, RateLimit};
use crate::schema::guardian_challenges as challenges;
use crate::state::AppState;

/// Beyond the times tables that children learn by heart.
const MULTIPLICANDS: RangeInclusive<i32> = 13..=19;
const MULTIPLIERS: RangeInclusive<i32> = 6..=9;
const CHALLENGE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const MAX_ATTEMPTS: i32 = 5;
const CHALLENGE_LIMIT: RateLimit = RateLimit {
    name: "guardian_challenges",
    max_count: 30,
    window: HOUR,
    error_code: ErrorCode::RateLimited,
};

#[derive(Queryable, Selectable, Serialize, ToSchema)]
#[diesel(table_name = challenges)]
pub struct GuardianChallenge {
    id: Uuid,
    multiplicand: i32,
    multiplier: i32,
}

pub fn create_challenge(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> ApiResult<GuardianChallenge> {
    CHALLENGE_LIMIT.consume(connection, &user_id.to_string())?;
    Ok(diesel::insert_into(challenges::table)
        .values((
            challenges::user_id.eq(user_id),
            challenges::multiplicand.eq(rand::rng().random_range(MULTIPLICANDS)),
            challenges::multiplier.eq(rand::rng().random_range(MULTIPLIERS)),
            challenges::expires_at.eq(Utc::now() + CHALLENGE_LIFETIME),
        ))
        .returning(GuardianChallenge::as_returning())
        .get_result(connection)?)
}

/// Spends one attempt. Call it outside a transaction, whose rollback would give the attempt back.
pub fn check_answer(
    connection: &mut PgConnection,
    user_id: Uuid,
    challenge_id: Uuid,
    answer: i64,
) -> ApiResult<()> {
    let challenge = diesel::update(challenges::table.find(challenge_id))
        .filter(challenges::user_id.eq(user_id))
        .filter(challenges::expires_at.gt(Utc::now()))
        .filter(challenges::attempt_count.lt(MAX_ATTEMPTS))
        .set(challenges::attempt_count.eq(challenges::attempt_count + 1))
        .returning(GuardianChallenge::as_returning())
        .get_result(connection)
        .optional()?
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::ChallengeExpired,
                "the challenge is expired or used up; request a new one",
            )
        })?;
    if answer != i64::from(challenge.multiplicand * challenge.multiplier) {
        return Err(
            ApiError::new(ErrorCode::WrongAnswer, "the answer is wrong").with_field("answer")
        );
    }
    Ok(())
}

pub fn delete_expired_challenges(_: &AppState, connection: &mut PgConnection) -> ApiResult<()> {
    diesel::delete(challenges::table.filter(challenges::expires_at.le(Utc::now())))
        .execute(connection)?;
    Ok(())
}
