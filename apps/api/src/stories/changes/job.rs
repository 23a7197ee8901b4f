use std::mem;
use std::sync::Arc;

use diesel::PgConnection;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::repository::{self as change_repository, ChangeRecord, PageSnapshot};
use crate::config::Config;
use crate::error::ApiResult;
use crate::jobs::{Job, Lease};
use crate::state::AppState;
use crate::stories::jsonb::Jsonb;
use crate::stories::model::{
    StoryChangeKind, StoryChangeStatus, StoryFailureReason, get_continuation_page_count,
};
use crate::stories::records::{PageRecord, StoryKey, StoryRecord};
use crate::stories::transaction::{commit_job_result, update_story};
use crate::stories::writing::{GeneratedPage, PageGenerator, PageTask, Purpose};
use crate::stories::{illustrations, repository};

/// Writes a change's pages, and stores all of them or none.
#[derive(Serialize, Deserialize)]
pub struct ApplyChange {
    pub(super) story: StoryKey,
    pub(super) change_id: Uuid,
}

impl Job for ApplyChange {
    const KIND: &'static str = "apply_story_change";

    fn get_capacity(config: &Config) -> usize {
        config.inference.text.concurrency
    }

    async fn run(&self, state: &Arc<AppState>, lease: &Lease) -> ApiResult<()> {
        let key = self.story;
        let (story, change, pages) = state
            .database
            .run(move |connection| {
                let story = repository::find_story(connection, key)?;
                let change = change_repository::find_pending_change(connection, story.id)?;
                Ok((
                    story,
                    change,
                    repository::list_pages(connection, key.story_id)?,
                ))
            })
            .await?;
        let Some(change) = change.filter(|change| change.id == self.change_id) else {
            return Ok(());
        };
        let base_revision = pages
            .get(change.page_index as usize)
            .map(|page| page.revision);
        let result = PageGenerator::new(state, build_task(story, &change, pages))
            .collect_pages()
            .await;

        commit_job_result(state, lease, key, move |connection, story| match result {
            Ok(pages) => apply_change(connection, story, change, base_revision, pages),
            Err(fault) => {
                change_repository::fail_change(connection, change.id, fault.to_failure_reason())
            }
        })
        .await
    }

    fn record_failure(&self, connection: &mut PgConnection) -> ApiResult<()> {
        update_story(connection, self.story, |connection, _| {
            change_repository::fail_change(connection, self.change_id, StoryFailureReason::Internal)
        })
        .map(drop)
    }
}

fn build_task(story: StoryRecord, change: &ChangeRecord, pages: Vec<PageRecord>) -> PageTask {
    let mut texts = pages.into_iter().map(|page| page.text);
    let earlier_pages: Vec<_> = texts.by_ref().take(change.page_index as usize).collect();
    let instruction = change.instruction.clone();
    let (purpose, page_count) = match change.kind {
        StoryChangeKind::Continue => (
            Purpose::Continue { instruction },
            get_continuation_page_count(earlier_pages.len()),
        ),
        StoryChangeKind::Rewrite => {
            let current_page = texts.next().unwrap_or_default();
            (
                Purpose::Rewrite {
                    instruction,
                    current_page,
                    later_pages: texts.collect(),
                },
                1,
            )
        }
    };
    PageTask {
        story,
        purpose,
        earlier_pages,
        page_count,
    }
}

/// `base_revision` is that of the page which the model was asked to rewrite.
fn apply_change(
    connection: &mut PgConnection,
    story: &StoryRecord,
    mut change: ChangeRecord,
    base_revision: Option<i32>,
    generated_pages: Vec<GeneratedPage>,
) -> ApiResult<()> {
    change.applied_texts = Jsonb(
        generated_pages
            .iter()
            .map(|page| page.text.clone())
            .collect(),
    );
    for (page_index, generated) in (change.page_index..).zip(generated_pages) {
        let page = match change.kind {
            StoryChangeKind::Continue => {
                PageRecord::new(story.id, page_index, generated.text, generated.scene)
            }
            StoryChangeKind::Rewrite => {
                let mut page = repository::find_page(connection, story.id, page_index)?;
                if Some(page.revision) != base_revision {
                    return change_repository::fail_change(
                        connection,
                        change.id,
                        StoryFailureReason::EditConflict,
                    );
                }
                change.replaced_page = Some(Jsonb(replace_content(&mut page, generated)));
                page
            }
        };
        illustrations::request_illustration(connection, story, page)?;
    }
    change.status = StoryChangeStatus::Applied;
    change_repository::save_change(connection, &change)
}

/// Returns what the page held before. Its illustration stays until the new one is drawn.
fn replace_content(page: &mut PageRecord, generated: GeneratedPage) -> PageSnapshot {
    page.revision += 1;
    page.is_next_illustration_free = true;
    PageSnapshot {
        scene_source_text: mem::replace(&mut page.scene_source_text, generated.text.clone()),
        text: mem::replace(&mut page.text, generated.text),
        scene: mem::replace(&mut page.scene, generated.scene),
        image_key: page.image_key.clone(),
    }
}
