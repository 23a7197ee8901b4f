use std::sync::Arc;

use diesel::PgConnection;
use futures_util::future::try_join_all;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::run::{complete_run, fail_run};
use super::section::SectionRefiner;
use super::section_store::{Section, load_sections, store_pairs};
use super::title::generate_title;
use crate::config::Config;
use crate::error::{ApiError, ApiResult};
use crate::essays::model::{EssayFailureReason, EssayRow, EssayStatus};
use crate::essays::repository::{find_essay, lock_essay, publish_essay_event};
use crate::jobs::{Job, Lease};
use crate::state::AppState;

#[derive(Clone, Copy, Serialize, Deserialize)]
pub struct RefineEssay {
    pub(super) user_id: Uuid,
    pub(super) essay_id: Uuid,
}

enum RunError {
    /// Ends the run, and the user may retry.
    Refinement(EssayFailureReason),
    /// Ends this attempt, and the queue runs the job again.
    Infrastructure(ApiError),
}

impl Job for RefineEssay {
    const KIND: &'static str = "refine_essay";
    const IS_GENERATION: bool = true;

    fn get_capacity(config: &Config) -> usize {
        config.inference.text.concurrency
    }

    async fn run(&self, state: &Arc<AppState>, lease: &Lease) -> ApiResult<()> {
        let job = *self;
        let records = state.database.run(move |connection| {
            Ok((
                find_essay(connection, job.user_id, job.essay_id)?,
                load_sections(connection, job.essay_id)?,
            ))
        });
        let (essay, sections) = records.await?;
        if essay.status != EssayStatus::Generating {
            return Ok(());
        }
        match self.refine_sections(state, lease, &essay, &sections).await {
            Ok(title) => {
                self.commit(state, lease, |connection, essay| {
                    complete_run(connection, essay, title)
                })
                .await
            }
            Err(RunError::Refinement(reason)) => {
                self.commit(state, lease, move |connection, essay| {
                    fail_run(connection, essay, reason)
                })
                .await
            }
            Err(RunError::Infrastructure(error)) => Err(error),
        }
    }

    fn record_failure(&self, connection: &mut PgConnection) -> ApiResult<()> {
        let essay = lock_essay(connection, self.user_id, self.essay_id)?;
        fail_run(connection, &essay, EssayFailureReason::InferenceUnavailable)
    }
}

impl RefineEssay {
    /// Refines and stores the sections that are not complete, and returns a title if one is needed.
    async fn refine_sections(
        &self,
        state: &AppState,
        lease: &Lease,
        essay: &EssayRow,
        sections: &[Section],
    ) -> Result<Option<String>, RunError> {
        let refiner = SectionRefiner::new(state, essay.language);
        let mut refinements = Vec::new();
        for section in sections.iter().filter(|section| section.pairs.is_none()) {
            refinements.push(self.refine_section(state, lease, &refiner, section));
        }
        let title = async {
            let first_section = sections.first().filter(|_| essay.title.is_empty())?;
            let _slot = refiner.wait_for_slot().await;
            generate_title(state, &first_section.sentences, essay.language).await
        };
        let (_, title) = tokio::try_join!(try_join_all(refinements), async { Ok(title.await) })?;
        Ok(title)
    }

    async fn refine_section(
        &self,
        state: &AppState,
        lease: &Lease,
        refiner: &SectionRefiner<'_>,
        section: &Section,
    ) -> Result<(), RunError> {
        let pairs = refiner
            .refine(&section.sentences)
            .await
            .map_err(RunError::Refinement)?;
        let position = section.position;
        let result = self.commit(state, lease, move |connection, essay| {
            store_pairs(connection, essay.id, position, &pairs)?;
            publish_essay_event(essay)
        });
        result.await.map_err(RunError::Infrastructure)
    }

    /// Runs `write` under the essay's lock, unless this attempt has been cancelled or replaced.
    async fn commit(
        &self,
        state: &AppState,
        lease: &Lease,
        write: impl FnOnce(&mut PgConnection, &EssayRow) -> ApiResult<()> + Send + 'static,
    ) -> ApiResult<()> {
        let (job, lease) = (*self, *lease);
        state
            .database
            .transaction(move |connection| {
                let essay = lock_essay(connection, job.user_id, job.essay_id)?;
                lease.verify(connection)?;
                write(connection, &essay)
            })
            .await
    }
}
