//! Starts, cancels and undoes changes. Every function runs under the story's lock.

use std::time::Duration;

use chrono::{DateTime, Utc};
use diesel::PgConnection;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::job::ApplyChange;
use super::repository::{self as change_repository, ChangeRecord, PageSnapshot};
use crate::config::Config;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::jobs;
use crate::limits::{INSTRUCTION_MAX_LENGTH, STORY_PAGE_MAX_COUNT};
use crate::stories::jsonb::Jsonb;
use crate::stories::model::{StoryChangeKind, StoryChangeStatus, StoryFailureReason};
use crate::stories::records::StoryRecord;
use crate::stories::{admission, illustrations, repository};
use crate::text::Text;

#[derive(Deserialize, ToSchema)]
pub struct StoryChangeRequest {
    /// Repeating the id of a pending or applied change does nothing.
    id: Option<Uuid>,
    instruction: Text,
}

/// Adds pages, or rewrites the last page of a book that is full.
pub fn continue_story(
    connection: &mut PgConnection,
    config: &Config,
    story: &StoryRecord,
    request: StoryChangeRequest,
) -> ApiResult<()> {
    let page_count = repository::list_pages(connection, story.id)?.len();
    let (kind, page_index) = if page_count < STORY_PAGE_MAX_COUNT {
        (StoryChangeKind::Continue, page_count)
    } else {
        (StoryChangeKind::Rewrite, page_count - 1)
    };
    start_change(connection, config, story, kind, page_index as i32, request)
}

pub fn rewrite_page(
    connection: &mut PgConnection,
    config: &Config,
    story: &StoryRecord,
    page_index: i32,
    request: StoryChangeRequest,
) -> ApiResult<()> {
    repository::find_page(connection, story.id, page_index)?;
    start_change(
        connection,
        config,
        story,
        StoryChangeKind::Rewrite,
        page_index,
        request,
    )
}

fn start_change(
    connection: &mut PgConnection,
    config: &Config,
    story: &StoryRecord,
    kind: StoryChangeKind,
    page_index: i32,
    request: StoryChangeRequest,
) -> ApiResult<()> {
    let instruction = request
        .instruction
        .into_bounded("instruction", 1..=INSTRUCTION_MAX_LENGTH)?;
    let change_id = request.id.unwrap_or_else(Uuid::new_v4);
    story.require_editable()?;
    for change in change_repository::list_changes(connection, story.id)? {
        match change.status {
            StoryChangeStatus::Failed => discard_change(connection, story, &change)?,
            _ if change.id == change_id => return Ok(()),
            StoryChangeStatus::Pending => {
                return Err(build_state_error("another change is pending"));
            }
            StoryChangeStatus::Applied => {}
        }
    }
    admission::admit_ai_edit(connection, config, story)?;

    let created_at = repository::get_database_time(connection, Duration::ZERO)?;
    let change = ChangeRecord {
        id: change_id,
        story_id: story.id,
        kind,
        page_index,
        instruction,
        status: StoryChangeStatus::Pending,
        failure_reason: None,
        deadline_at: created_at + config.generation_timeout,
        replaced_page: None,
        applied_texts: Jsonb(Vec::new()),
        created_at,
    };
    change_repository::insert_change(connection, &change)?;
    let job = ApplyChange {
        story: story.key(),
        change_id,
    };
    jobs::enqueue(connection, &job, story.build_job_options(created_at))
}

/// Reverts the latest applied change, cancels a pending one or dismisses a failed one.
/// A change that no longer exists counts as undone.
pub fn undo_change(
    connection: &mut PgConnection,
    story: &StoryRecord,
    change_id: Uuid,
) -> ApiResult<()> {
    story.require_editable()?;
    let mut changes = change_repository::list_changes(connection, story.id)?.into_iter();
    let Some(change) = changes.find(|change| change.id == change_id) else {
        return Ok(());
    };
    for later_change in changes {
        if later_change.status != StoryChangeStatus::Failed {
            return Err(build_state_error("a later change must be undone first"));
        }
        change_repository::delete_change(connection, &later_change)?;
    }
    discard_change(connection, story, &change)?;
    match (change.status, change.replaced_page) {
        (StoryChangeStatus::Applied, Some(Jsonb(snapshot))) => {
            restore_page(connection, story, change.page_index, snapshot)
        }
        (StoryChangeStatus::Applied, None) => remove_pages(connection, story, change.page_index),
        _ => Ok(()),
    }
}

pub fn fail_overdue_change(
    connection: &mut PgConnection,
    story: &StoryRecord,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    match change_repository::find_pending_change(connection, story.id)? {
        Some(change) if change.deadline_at <= now => {
            jobs::cancel_kind::<ApplyChange>(connection, story.user_id, story.id)?;
            change_repository::fail_change(connection, change.id, StoryFailureReason::Timeout)
        }
        _ => Ok(()),
    }
}

fn discard_change(
    connection: &mut PgConnection,
    story: &StoryRecord,
    change: &ChangeRecord,
) -> ApiResult<()> {
    jobs::cancel_kind::<ApplyChange>(connection, story.user_id, story.id)?;
    change_repository::delete_change(connection, change)
}

fn restore_page(
    connection: &mut PgConnection,
    story: &StoryRecord,
    page_index: i32,
    snapshot: PageSnapshot,
) -> ApiResult<()> {
    let mut page = repository::find_page(connection, story.id, page_index)?;
    page.text = snapshot.text;
    page.revision += 1;
    page.scene = snapshot.scene;
    page.scene_source_text = snapshot.scene_source_text;
    page.image_key = snapshot.image_key;
    page.is_next_illustration_free = page.image_key.is_none();
    if page.image_key.is_some() {
        illustrations::cancel_illustration(connection, story, page)
    } else {
        illustrations::request_illustration(connection, story, page)
    }
}

fn remove_pages(
    connection: &mut PgConnection,
    story: &StoryRecord,
    start_index: i32,
) -> ApiResult<()> {
    for page in repository::list_pages(connection, story.id)?
        .iter()
        .skip(start_index as usize)
    {
        jobs::cancel(connection, story.user_id, page.id)?;
        repository::delete_page(connection, page)?;
    }
    Ok(())
}

fn build_state_error(message: &str) -> ApiError {
    ApiError::new(ErrorCode::InvalidState, message)
}
