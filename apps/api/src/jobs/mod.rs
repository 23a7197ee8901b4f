//! A job queue in PostgreSQL, shared by all replicas.
//!
//! A job is inserted in the transaction that causes it and is run under a lease that its replica
//! renews. When the replica dies, the lease expires and another one runs the job again, so `run`
//! must be safe to repeat.

mod queue;
mod registry;
mod sweeps;
mod worker;

use std::sync::Arc;

use diesel::PgConnection;
use serde::Serialize;
use serde::de::DeserializeOwned;

pub use self::queue::{
    JobOptions, Lease, cancel, cancel_all, cancel_kind, count, count_by_kind, count_generations,
    count_running, enqueue,
};
pub use self::registry::JobRegistry;
pub use self::sweeps::{Sweep, start_sweeps};
pub use self::worker::Worker;
use crate::config::Config;
use crate::error::ApiResult;
use crate::state::AppState;

pub trait Job: Serialize + DeserializeOwned + Send + Sync + 'static {
    /// The name under which jobs of this type are stored.
    const KIND: &'static str;
    /// Whether the job counts toward `MAX_CONCURRENT_GENERATIONS`.
    const IS_GENERATION: bool = false;
    const MAX_ATTEMPTS: i32 = 3;

    /// How many jobs of this kind one process runs at once.
    fn get_capacity(config: &Config) -> usize;

    /// `Ok` completes the job; an error or a panic schedules another attempt.
    /// The future is dropped when the job is cancelled.
    fn run(
        &self,
        state: &Arc<AppState>,
        lease: &Lease,
    ) -> impl Future<Output = ApiResult<()>> + Send;

    /// Called after the last attempt has failed, in the transaction that deletes the job.
    fn record_failure(&self, _connection: &mut PgConnection) -> ApiResult<()> {
        Ok(())
    }
}
