//! Everything that runs outside a request: job workers, sweeps, file deletion and notification delivery.

use std::sync::Arc;

use tokio::sync::Notify;
use tokio::sync::mpsc::UnboundedReceiver;
use tokio_cron_scheduler::JobScheduler;
use tokio_util::task::AbortOnDropHandle;

use crate::jobs::{JobRegistry, Sweep, Worker, start_sweeps};
use crate::notifications::{self, Notification};
use crate::state::AppState;
use crate::{auth, consent, essays, media, monitoring, rate_limit, stories};

const EVERY_TEN_MINUTES: &str = "0 */10 * * * *";

fn register_jobs() -> JobRegistry {
    JobRegistry::default()
        .register::<auth::oidc::RevokeIdentityToken>()
        .register::<consent::SendConsentConfirmation>()
        .register::<essays::TranscribeClip>()
        .register::<essays::SuggestFollowUpQuestions>()
        .register::<essays::RefineEssay>()
        .register::<stories::WriteStory>()
        .register::<stories::DrawImage>()
        .register::<stories::ApplyChange>()
        .register::<stories::TranslateStory>()
}

fn list_sweeps() -> Vec<Sweep> {
    vec![
        Sweep::new(
            "story_timeouts",
            "* * * * * *",
            stories::fail_overdue_generations,
        ),
        Sweep::new(
            "essay_timeouts",
            "*/2 * * * * *",
            essays::fail_overdue_essays,
        ),
        Sweep::new(
            "expired_credentials",
            EVERY_TEN_MINUTES,
            auth::delete_expired_credentials,
        ),
        Sweep::new(
            "expired_challenges",
            EVERY_TEN_MINUTES,
            consent::delete_expired_challenges,
        ),
        Sweep::new(
            "expired_rate_limits",
            EVERY_TEN_MINUTES,
            rate_limit::delete_expired_windows,
        ),
        Sweep::new(
            "expired_files",
            "0 * * * * *",
            media::request_expired_file_deletion,
        ),
        Sweep::new(
            "temporary_files",
            EVERY_TEN_MINUTES,
            media::delete_abandoned_temporary_files,
        ),
    ]
}

pub struct Background {
    worker: Arc<Worker>,
    scheduler: JobScheduler,
    _tasks: [AbortOnDropHandle<()>; 3],
}

impl Background {
    pub async fn start(state: Arc<AppState>) -> anyhow::Result<Self> {
        let notifications = notifications::start_listener(&state.config.database_url)?;
        let registry = register_jobs();
        let job_kinds = registry.list_kinds();
        let worker = Worker::start(state.clone(), registry);
        let scheduler = start_sweeps(&state, list_sweeps()).await?;
        let file_release = Arc::new(Notify::new());
        let tasks = [
            tokio::spawn(monitoring::sample_queue_depth(state.clone(), job_kinds)),
            tokio::spawn(media::run_file_deletion(
                state.clone(),
                file_release.clone(),
            )),
            tokio::spawn(dispatch_notifications(
                notifications,
                state,
                worker.clone(),
                file_release,
            )),
        ];
        Ok(Self {
            worker,
            scheduler,
            _tasks: tasks.map(AbortOnDropHandle::new),
        })
    }

    pub async fn stop(mut self) {
        if let Err(error) = self.scheduler.shutdown().await {
            tracing::warn!(%error, "cannot stop the sweep scheduler");
        }
        self.worker.drain().await;
    }
}

async fn dispatch_notifications(
    mut notifications: UnboundedReceiver<Notification>,
    state: Arc<AppState>,
    worker: Arc<Worker>,
    file_release: Arc<Notify>,
) {
    while let Some(notification) = notifications.recv().await {
        match notification {
            Notification::User { user_id, signal } => state.events.deliver(user_id, signal),
            Notification::JobEnqueued { kind } => worker.wake(&kind),
            Notification::JobCancelled { lease_id } => worker.abort(lease_id),
            Notification::FileReleased => file_release.notify_one(),
            Notification::ListenerReconnected => {
                state.events.interrupt_all();
                file_release.notify_one();
            }
        }
    }
}
