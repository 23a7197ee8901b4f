//! Per-account limits that the operator can configure.

use diesel::PgConnection;
use uuid::Uuid;

use crate::config::Variables;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::rate_limit::{DAY, RateLimit};
use crate::{jobs, media, users};

const GIGABYTE: i64 = 1024 * 1024 * 1024;

#[derive(Clone, Copy)]
pub struct Quotas {
    pub max_children: i64,
    pub max_stories_per_day: i32,
    pub max_essay_runs_per_day: i32,
    pub max_concurrent_generations: i64,
    pub max_storage_bytes: i64,
}

impl Quotas {
    pub fn from_variables(variables: &Variables) -> anyhow::Result<Self> {
        Ok(Self {
            max_children: variables.parse_or("MAX_CHILDREN", 20)?,
            max_stories_per_day: variables.parse_or("MAX_STORIES_PER_DAY", 50)?,
            max_essay_runs_per_day: variables.parse_or("MAX_ESSAY_RUNS_PER_DAY", 50)?,
            max_concurrent_generations: variables.parse_or("MAX_CONCURRENT_GENERATIONS", 3)?,
            max_storage_bytes: variables.parse_or("MAX_STORAGE_BYTES", 5 * GIGABYTE)?,
        })
    }
}

#[derive(Clone, Copy)]
pub enum GenerationKind {
    Story,
    Essay,
}

/// Admits one generation. Call it in the transaction that enqueues the job, before locking any record:
/// it locks the user's row, and a rollback refunds the daily count.
pub fn reserve_generation(
    connection: &mut PgConnection,
    quotas: &Quotas,
    user_id: Uuid,
    kind: GenerationKind,
) -> ApiResult<()> {
    users::lock_user(connection, user_id)?;
    require_free_storage(connection, quotas, user_id, 1)?;
    if jobs::count_generations(connection, user_id)? >= quotas.max_concurrent_generations {
        return Err(ApiError::new(
            ErrorCode::TooManyGenerations,
            "too many generations are running",
        )
        .with_limit(quotas.max_concurrent_generations));
    }
    let (name, max_count) = match kind {
        GenerationKind::Story => ("stories_per_day", quotas.max_stories_per_day),
        GenerationKind::Essay => ("essay_runs_per_day", quotas.max_essay_runs_per_day),
    };
    RateLimit {
        name,
        max_count,
        window: DAY,
        error_code: ErrorCode::DailyLimitReached,
    }
    .consume(connection, &user_id.to_string())
}

pub fn require_free_storage(
    connection: &mut PgConnection,
    quotas: &Quotas,
    user_id: Uuid,
    required_bytes: i64,
) -> ApiResult<()> {
    if media::sum_stored_bytes(connection, user_id)? + required_bytes > quotas.max_storage_bytes {
        return Err(ApiError::new(
            ErrorCode::StorageLimitReached,
            "the account's storage is full",
        )
        .with_limit(quotas.max_storage_bytes));
    }
    Ok(())
}
