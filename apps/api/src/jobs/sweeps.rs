use std::sync::Arc;

use diesel::PgConnection;
use tokio_cron_scheduler::{Job as CronJob, JobScheduler};

use crate::database::try_advisory_lock;
use crate::error::ApiResult;
use crate::state::AppState;

type SweepFunction = fn(&AppState, &mut PgConnection) -> ApiResult<()>;

/// Periodic work on deadlines that are stored in the database, so a missed run loses nothing.
#[derive(Clone, Copy)]
pub struct Sweep {
    name: &'static str,
    schedule: &'static str,
    function: SweepFunction,
}

impl Sweep {
    /// `schedule` is a cron expression with six fields, seconds first, in UTC.
    pub fn new(name: &'static str, schedule: &'static str, function: SweepFunction) -> Self {
        Self {
            name,
            schedule,
            function,
        }
    }

    /// Runs the sweep in one transaction, unless another replica is running it.
    pub async fn run(self, state: Arc<AppState>) -> ApiResult<()> {
        let database = state.database.clone();
        database
            .transaction(move |connection| {
                if try_advisory_lock(connection, self.name)? {
                    (self.function)(&state, connection)?;
                }
                Ok(())
            })
            .await
    }
}

pub async fn start_sweeps(
    state: &Arc<AppState>,
    sweeps: Vec<Sweep>,
) -> anyhow::Result<JobScheduler> {
    let scheduler = JobScheduler::new().await?;
    for sweep in sweeps {
        let state = state.clone();
        let trigger = CronJob::new_async(sweep.schedule, move |_, _| {
            let state = state.clone();
            Box::pin(async move {
                if let Err(error) = sweep.run(state).await {
                    tracing::error!(sweep = sweep.name, %error, "sweep failed");
                }
            })
        })?;
        scheduler.add(trigger).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}
