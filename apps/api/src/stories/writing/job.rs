use std::sync::Arc;

use chrono::Utc;
use diesel::PgConnection;
use serde::{Deserialize, Serialize};

use super::{GeneratedPage, PageGenerator, PageTask, Purpose};
use crate::config::Config;
use crate::error::ApiResult;
use crate::jobs::{Job, Lease};
use crate::moods;
use crate::state::AppState;
use crate::stories::jsonb::Jsonb;
use crate::stories::model::{StoryFailureReason, StoryStatus, get_page_count};
use crate::stories::records::{PageRecord, StoryKey, StoryRecord};
use crate::stories::transaction::{commit_job_result, update_story};
use crate::stories::{illustrations, repository};

/// Writes a story's missing pages, and publishes each one as soon as it has passed its checks.
#[derive(Serialize, Deserialize)]
pub struct WriteStory(pub(in crate::stories) StoryKey);

impl Job for WriteStory {
    const KIND: &'static str = "write_story";
    const IS_GENERATION: bool = true;

    fn get_capacity(config: &Config) -> usize {
        config.inference.text.concurrency
    }

    async fn run(&self, state: &Arc<AppState>, lease: &Lease) -> ApiResult<()> {
        let key = self.0;
        let Some(task) = state
            .database
            .run(move |connection| load_task(connection, key))
            .await?
        else {
            return Ok(());
        };
        let page_indexes = task.earlier_pages.len()..task.earlier_pages.len() + task.page_count;
        // Unlike `created_at`, the deadline restarts with a retry.
        let start_time = task
            .story
            .deadline_at
            .map(|deadline| deadline - state.config.generation_timeout);
        let mut generator = PageGenerator::new(state, task);
        for page_index in page_indexes {
            let result = generator.next_page().await;
            let has_failed = result.is_err();
            commit_job_result(state, lease, key, move |connection, story| match result {
                Ok(page) => publish_page(connection, story, page_index, page),
                Err(fault) => {
                    story.end_generation(Some(fault.to_failure_reason()));
                    Ok(())
                }
            })
            .await?;
            if has_failed {
                break;
            }
            if let (0, Some(start_time)) = (page_index, start_time) {
                let elapsed = Utc::now() - start_time;
                metrics::histogram!("dotori_story_first_page_seconds")
                    .record(elapsed.as_seconds_f64());
            }
        }
        Ok(())
    }

    fn record_failure(&self, connection: &mut PgConnection) -> ApiResult<()> {
        update_story(connection, self.0, |_, story| {
            if story.status == StoryStatus::Generating {
                story.end_generation(Some(StoryFailureReason::Internal));
            }
            Ok(())
        })
        .map(drop)
    }
}

/// Returns `None` if an earlier attempt has already stored the outcome.
fn load_task(connection: &mut PgConnection, key: StoryKey) -> ApiResult<Option<PageTask>> {
    let story = repository::find_story(connection, key)?;
    if story.status != StoryStatus::Generating {
        return Ok(None);
    }
    let pages = repository::list_pages(connection, story.id)?;
    Ok(Some(PageTask {
        page_count: get_page_count(story.premise.child.age).saturating_sub(pages.len()),
        earlier_pages: pages.into_iter().map(|page| page.text).collect(),
        purpose: Purpose::Write,
        story,
    }))
}

/// The last page, the `ready` status and the mood entry commit together.
fn publish_page(
    connection: &mut PgConnection,
    story: &mut StoryRecord,
    page_index: usize,
    page: GeneratedPage,
) -> ApiResult<()> {
    if let Some(header) = page.header {
        story.title = header.title;
        story.characters = Jsonb(header.characters);
    }
    let record = PageRecord::new(story.id, page_index as i32, page.text, page.scene);
    repository::insert_page(connection, &record)?;
    illustrations::enqueue_first_illustration(connection, story, &record)?;

    if page_index + 1 == get_page_count(story.premise.child.age) {
        story.end_generation(None);
        moods::record_entry(
            connection,
            story.child_id,
            story.id,
            story.mood,
            story.local_date,
        )?;
    }
    Ok(())
}
