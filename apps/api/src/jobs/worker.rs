use std::collections::HashMap;
use std::panic::AssertUnwindSafe;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use diesel::Connection;
use futures_util::FutureExt;
use tokio::sync::{Notify, Semaphore};
use tokio::time::{sleep, timeout};
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;
use tracing::Instrument;
use uuid::Uuid;

use super::queue::{self, ClaimedJob, Lease};
use super::registry::{JobHandler, JobRegistry};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

/// Finds retries and expired leases. A new job is announced by a notification instead.
const POLL_INTERVAL: Duration = Duration::from_secs(1);
const FIRST_RETRY_DELAY: Duration = Duration::from_millis(500);
const RENEWALS_PER_LEASE: u32 = 3;

/// Claims and runs jobs, with a separate capacity for each kind.
pub struct Worker {
    state: Arc<AppState>,
    wake_signals: HashMap<&'static str, Notify>,
    running_jobs: Mutex<HashMap<Uuid, (Lease, CancellationToken)>>,
    tasks: TaskTracker,
    stop_claiming: CancellationToken,
    abort_all: CancellationToken,
}

impl Worker {
    pub fn start(state: Arc<AppState>, registry: JobRegistry) -> Arc<Self> {
        let worker = Arc::new(Self {
            state,
            wake_signals: registry
                .0
                .iter()
                .map(|handler| (handler.kind, Notify::new()))
                .collect(),
            running_jobs: Mutex::default(),
            tasks: TaskTracker::new(),
            stop_claiming: CancellationToken::new(),
            abort_all: CancellationToken::new(),
        });
        for handler in registry.0 {
            worker.tasks.spawn(worker.clone().run_claim_loop(handler));
        }
        tokio::spawn(
            worker
                .abort_all
                .clone()
                .run_until_cancelled_owned(worker.clone().run_renewal_loop()),
        );
        worker
    }

    pub fn wake(&self, kind: &str) {
        if let Some(signal) = self.wake_signals.get(kind) {
            signal.notify_one();
        }
    }

    /// Drops the future of the attempt that holds `lease_id`, if it runs in this process.
    pub fn abort(&self, lease_id: Uuid) {
        if let Some((_, cancellation)) = self.lock_running_jobs().get(&lease_id) {
            cancellation.cancel();
        }
    }

    /// Stops claiming, lets running jobs finish for `shutdown_timeout`, and returns the rest to the queue.
    pub async fn drain(&self) {
        self.stop_claiming.cancel();
        self.tasks.close();
        timeout(self.state.config.shutdown_timeout, self.tasks.wait())
            .await
            .ok();
        self.abort_all.cancel();
        self.tasks.wait().await;
    }

    async fn run_claim_loop(self: Arc<Self>, handler: JobHandler) {
        let capacity = Arc::new(Semaphore::new((handler.get_capacity)(&self.state.config)));
        let lease_duration = self.state.config.job_lease_duration;

        while self
            .stop_claiming
            .run_until_cancelled(capacity.acquire())
            .await
            .is_some()
        {
            let free_count = capacity.available_permits();
            let jobs = self
                .state
                .database
                .run(move |connection| {
                    queue::claim_jobs(connection, handler.kind, free_count, lease_duration)
                })
                .await
                .inspect_err(
                    |error| tracing::warn!(kind = handler.kind, %error, "cannot claim jobs"),
                )
                .unwrap_or_default();
            let is_queue_empty = jobs.len() < free_count;

            for job in jobs {
                // Only this loop acquires permits, so the counted ones are still free.
                let permit = capacity.clone().acquire_owned().await;
                let span =
                    tracing::info_span!("job", kind = handler.kind, job_id = %job.lease.job_id);
                let attempt = self.clone().run_job(handler, job).instrument(span);
                self.tasks.spawn(attempt.map(|()| drop(permit)));
            }
            if is_queue_empty {
                let wake_up = timeout(POLL_INTERVAL, self.wake_signals[handler.kind].notified());
                self.stop_claiming.run_until_cancelled(wake_up).await;
            }
        }
    }

    async fn run_job(self: Arc<Self>, handler: JobHandler, job: ClaimedJob) {
        let lease = job.lease;
        let cancellation = self.abort_all.child_token();
        self.lock_running_jobs()
            .insert(lease.id, (lease, cancellation.clone()));

        let outcome = cancellation
            .run_until_cancelled(self.run_attempt(handler, &job))
            .await;
        if let Err(error) = self.store_outcome(handler, job, outcome).await {
            tracing::error!(%error, "cannot store the job's outcome; it runs again when its lease expires");
        }
        self.lock_running_jobs().remove(&lease.id);
    }

    async fn run_attempt(&self, handler: JobHandler, job: &ClaimedJob) -> ApiResult<()> {
        if job.attempt_count > handler.max_attempts {
            return Err(ApiError::internal("the lease of the last attempt expired"));
        }
        AssertUnwindSafe((handler.run)(
            job.payload.clone(),
            self.state.clone(),
            job.lease,
        ))
        .catch_unwind()
        .await
        .unwrap_or_else(|_| Err(ApiError::internal("the job panicked")))
    }

    /// `outcome` is `None` for an aborted attempt. No branch touches a job whose lease has been lost.
    async fn store_outcome(
        &self,
        handler: JobHandler,
        job: ClaimedJob,
        outcome: Option<ApiResult<()>>,
    ) -> ApiResult<()> {
        let ClaimedJob {
            lease,
            payload,
            attempt_count,
        } = job;
        self.state
            .database
            .run(move |connection| match outcome {
                None => queue::release_job(connection, lease),
                Some(Ok(())) => queue::delete_job(connection, lease),
                Some(Err(error)) if error.code == ErrorCode::JobCancelled => {
                    queue::delete_job(connection, lease)
                }
                Some(Err(error)) if attempt_count < handler.max_attempts => {
                    tracing::warn!(attempt_count, %error, "job attempt failed");
                    queue::schedule_retry(connection, lease, calculate_retry_delay(attempt_count))
                }
                Some(Err(error)) => connection.transaction(|connection| {
                    tracing::error!(attempt_count, %error, "job failed");
                    if lease.verify(connection).is_ok() {
                        (handler.record_failure)(payload, connection)?;
                    }
                    queue::delete_job(connection, lease)
                }),
            })
            .await
    }

    async fn run_renewal_loop(self: Arc<Self>) {
        let lease_duration = self.state.config.job_lease_duration;
        loop {
            sleep(lease_duration / RENEWALS_PER_LEASE).await;
            let leases: Vec<Lease> = self
                .lock_running_jobs()
                .values()
                .map(|(lease, _)| *lease)
                .collect();
            if leases.is_empty() {
                continue;
            }
            let renewal = self
                .state
                .database
                .run(move |connection| queue::renew_leases(connection, &leases, lease_duration));
            match renewal.await {
                Ok(lost_lease_ids) => lost_lease_ids.into_iter().for_each(|id| self.abort(id)),
                Err(error) => tracing::warn!(%error, "cannot renew job leases"),
            }
        }
    }

    fn lock_running_jobs(&self) -> MutexGuard<'_, HashMap<Uuid, (Lease, CancellationToken)>> {
        self.running_jobs
            .lock()
            .unwrap_or_else(PoisonError::into_inner)
    }
}

/// 0.5 s after the first attempt, and four times as long after each further one.
fn calculate_retry_delay(attempt_count: i32) -> Duration {
    FIRST_RETRY_DELAY * 4_u32.saturating_pow(attempt_count.unsigned_abs().saturating_sub(1))
}
