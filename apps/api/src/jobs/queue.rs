use std::collections::HashMap;
use std::time::Duration;

use chrono::{DateTime, Utc};
use diesel::dsl::{count_star, exists};
use diesel::prelude::*;
use diesel::sql_types::{BigInt, Interval, Text};
use serde_json::Value;
use uuid::Uuid;

use super::Job;
use crate::database::{get_current_time, to_interval};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::notifications::{self, Notification};
use crate::schema::jobs;

pub struct JobOptions {
    pub user_id: Uuid,
    /// The records through which the job can be cancelled.
    pub subject_ids: Vec<Uuid>,
    /// Jobs of one kind start in the order of this time. It does not delay the job.
    pub priority_at: DateTime<Utc>,
}

/// One attempt's claim on a job.
#[derive(Clone, Copy, Debug, QueryableByName)]
#[diesel(table_name = jobs)]
pub struct Lease {
    #[diesel(column_name = id)]
    pub(super) job_id: Uuid,
    #[diesel(column_name = lease_id, sql_type = diesel::sql_types::Uuid)]
    pub(super) id: Uuid,
}

impl Lease {
    /// Fails if the job was cancelled or another attempt has taken it over.
    ///
    /// Call it after locking the record that receives the result: cancellation happens under the
    /// same lock, so it cannot commit between this check and the write.
    pub fn verify(&self, connection: &mut PgConnection) -> ApiResult<()> {
        if diesel::select(exists(self.select_job())).get_result(connection)? {
            Ok(())
        } else {
            Err(ApiError::new(
                ErrorCode::JobCancelled,
                "the job's lease is no longer current",
            ))
        }
    }

    #[diesel::dsl::auto_type(no_type_alias)]
    fn select_job(&self) -> _ {
        let job_id: Uuid = self.job_id;
        let lease_id: Uuid = self.id;
        jobs::table
            .filter(jobs::id.eq(job_id))
            .filter(jobs::lease_id.eq(lease_id))
    }
}

#[derive(QueryableByName)]
#[diesel(table_name = jobs)]
pub(super) struct ClaimedJob {
    #[diesel(embed)]
    pub lease: Lease,
    pub payload: Value,
    /// Includes this attempt.
    pub attempt_count: i32,
}

/// Adds `job` to the queue. Workers are woken once the current `Database` call has succeeded.
pub fn enqueue<J: Job>(
    connection: &mut PgConnection,
    job: &J,
    options: JobOptions,
) -> ApiResult<()> {
    diesel::insert_into(jobs::table)
        .values((
            jobs::kind.eq(J::KIND),
            jobs::payload.eq(serde_json::to_value(job)?),
            jobs::user_id.eq(options.user_id),
            jobs::subject_ids.eq(options.subject_ids),
            jobs::is_generation.eq(J::IS_GENERATION),
            jobs::priority_at.eq(options.priority_at),
        ))
        .execute(connection)?;
    notifications::defer(&Notification::JobEnqueued {
        kind: J::KIND.into(),
    })
}

/// Deletes the jobs that list `subject_id`, and aborts those that are running.
pub fn cancel(connection: &mut PgConnection, user_id: Uuid, subject_id: Uuid) -> ApiResult<()> {
    delete_jobs(connection, user_id, vec![subject_id], None)
}

/// Like [`cancel`], for jobs of type `J` only.
pub fn cancel_kind<J: Job>(
    connection: &mut PgConnection,
    user_id: Uuid,
    subject_id: Uuid,
) -> ApiResult<()> {
    delete_jobs(connection, user_id, vec![subject_id], Some(J::KIND))
}

/// Like [`cancel`], for all of the user's jobs.
pub fn cancel_all(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    delete_jobs(connection, user_id, Vec::new(), None)
}

fn delete_jobs(
    connection: &mut PgConnection,
    user_id: Uuid,
    required_subject_ids: Vec<Uuid>,
    kind: Option<&str>,
) -> ApiResult<()> {
    let mut statement = diesel::delete(jobs::table)
        .filter(jobs::user_id.eq(user_id))
        .filter(jobs::subject_ids.contains(required_subject_ids))
        .into_boxed();
    if let Some(kind) = kind {
        statement = statement.filter(jobs::kind.eq(kind));
    }
    let lease_ids: Vec<Option<Uuid>> = statement
        .returning(jobs::lease_id)
        .get_results(connection)?;
    for lease_id in lease_ids.into_iter().flatten() {
        notifications::send(connection, &Notification::JobCancelled { lease_id })?;
    }
    Ok(())
}

/// Counts the queued and running jobs of type `J` on all replicas.
pub fn count<J: Job>(connection: &mut PgConnection) -> ApiResult<i64> {
    Ok(jobs::table
        .filter(jobs::kind.eq(J::KIND))
        .count()
        .get_result(connection)?)
}

/// Counts the jobs of type `J` that hold a current lease, on all replicas.
pub fn count_running<J: Job>(connection: &mut PgConnection) -> ApiResult<i64> {
    Ok(jobs::table
        .filter(jobs::kind.eq(J::KIND))
        .filter(jobs::lease_id.is_not_null())
        .filter(jobs::available_at.gt(get_current_time()))
        .count()
        .get_result(connection)?)
}

pub fn count_by_kind(connection: &mut PgConnection) -> ApiResult<HashMap<String, i64>> {
    let counts: Vec<(String, i64)> = jobs::table
        .group_by(jobs::kind)
        .select((jobs::kind, count_star()))
        .load(connection)?;
    Ok(counts.into_iter().collect())
}

pub fn count_generations(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<i64> {
    let generations = jobs::table
        .filter(jobs::user_id.eq(user_id))
        .filter(jobs::is_generation);
    Ok(generations.count().get_result(connection)?)
}

/// Leases up to `max_count` jobs that are waiting or whose lease has expired.
pub(super) fn claim_jobs(
    connection: &mut PgConnection,
    kind: &str,
    max_count: usize,
    lease_duration: Duration,
) -> ApiResult<Vec<ClaimedJob>> {
    // As a subquery, the locking select could be evaluated more than once and exceed its limit.
    let statement = "
        WITH candidates AS MATERIALIZED (
            SELECT id FROM jobs WHERE kind = $1 AND available_at <= now()
            ORDER BY priority_at LIMIT $2 FOR UPDATE SKIP LOCKED
        ), claimed AS (
            UPDATE jobs
            SET lease_id = gen_random_uuid(), available_at = now() + $3, attempt_count = attempt_count + 1
            WHERE id = ANY (ARRAY(SELECT id FROM candidates))
            RETURNING id, lease_id, payload, attempt_count, priority_at
        )
        SELECT id, lease_id, payload, attempt_count FROM claimed ORDER BY priority_at";
    Ok(diesel::sql_query(statement)
        .bind::<Text, _>(kind)
        .bind::<BigInt, _>(max_count as i64)
        .bind::<Interval, _>(to_interval(lease_duration))
        .load(connection)?)
}

/// Extends the given leases and returns the ids of those that are no longer current.
pub(super) fn renew_leases(
    connection: &mut PgConnection,
    leases: &[Lease],
    lease_duration: Duration,
) -> ApiResult<Vec<Uuid>> {
    let job_ids: Vec<Uuid> = leases.iter().map(|lease| lease.job_id).collect();
    let mut lease_ids: Vec<Uuid> = leases.iter().map(|lease| lease.id).collect();
    let leased_jobs = jobs::table
        .filter(jobs::id.eq_any(job_ids))
        .filter(jobs::lease_id.eq_any(lease_ids.clone()));

    // A locked row is being cancelled. Waiting for it could deadlock with that transaction.
    connection.transaction(|connection| {
        let unlocked_ids: Vec<Uuid> = leased_jobs
            .clone()
            .select(jobs::id)
            .for_update()
            .skip_locked()
            .load(connection)?;
        diesel::update(jobs::table.filter(jobs::id.eq_any(unlocked_ids)))
            .set(jobs::available_at.eq(get_current_time() + to_interval(lease_duration)))
            .execute(connection)
    })?;

    let current_ids: Vec<Option<Uuid>> = leased_jobs.select(jobs::lease_id).load(connection)?;
    lease_ids.retain(|id| !current_ids.contains(&Some(*id)));
    Ok(lease_ids)
}

pub(super) fn delete_job(connection: &mut PgConnection, lease: Lease) -> ApiResult<()> {
    diesel::delete(lease.select_job()).execute(connection)?;
    Ok(())
}

pub(super) fn schedule_retry(
    connection: &mut PgConnection,
    lease: Lease,
    delay: Duration,
) -> ApiResult<()> {
    diesel::update(lease.select_job())
        .set((
            jobs::lease_id.eq(None::<Uuid>),
            jobs::available_at.eq(get_current_time() + to_interval(delay)),
        ))
        .execute(connection)?;
    Ok(())
}

/// Hands an unfinished job to the other replicas without spending an attempt.
pub(super) fn release_job(connection: &mut PgConnection, lease: Lease) -> ApiResult<()> {
    let released_kind = diesel::update(lease.select_job())
        .set((
            jobs::lease_id.eq(None::<Uuid>),
            jobs::available_at.eq(get_current_time()),
            jobs::attempt_count.eq(jobs::attempt_count - 1),
        ))
        .returning(jobs::kind)
        .get_result(connection)
        .optional()?;
    match released_kind {
        Some(kind) => notifications::defer(&Notification::JobEnqueued { kind }),
        None => Ok(()),
    }
}
