//! The one way to change a story: lock it, apply the change, store it and announce it.
//!
//! Pages, changes and translations are written only under their story's lock, so a rule that is
//! checked inside `update` still holds at the commit.

use chrono::Utc;
use diesel::PgConnection;

use super::records::{StoryKey, StoryRecord};
use super::repository;
use crate::error::{ApiError, ApiResult};
use crate::events::{self, RecordEvent, RecordKind};
use crate::jobs::Lease;
use crate::state::AppState;

/// Must run inside a transaction. Returns the story as stored.
pub fn update_story(
    connection: &mut PgConnection,
    key: StoryKey,
    update: impl FnOnce(&mut PgConnection, &mut StoryRecord) -> ApiResult<()>,
) -> ApiResult<StoryRecord> {
    let mut story =
        repository::lock_story(connection, key)?.ok_or_else(|| ApiError::not_found("story"))?;
    let original = story.clone();
    update(connection, &mut story)?;
    story.cover_thumbnail_key = repository::find_cover_thumbnail(connection, story.id)?;
    let is_row_unchanged = story == original;
    story.updated_at = Utc::now();
    if is_row_unchanged {
        repository::save_update_time(connection, &story)?;
    } else {
        repository::save_story(connection, &story)?;
    }
    publish_story_event(key)?;
    Ok(story)
}

/// Stores a job's result, unless the job has been cancelled or taken over by another attempt.
pub async fn commit_job_result(
    state: &AppState,
    lease: &Lease,
    key: StoryKey,
    update: impl FnOnce(&mut PgConnection, &mut StoryRecord) -> ApiResult<()> + Send + 'static,
) -> ApiResult<()> {
    let lease = *lease;
    let commit = move |connection: &mut PgConnection| {
        update_story(connection, key, |connection, story| {
            lease.verify(connection)?;
            update(connection, story)
        })
    };
    state.database.transaction(commit).await.map(drop)
}

pub fn publish_story_event(key: StoryKey) -> ApiResult<()> {
    events::publish(
        key.user_id,
        RecordEvent {
            kind: RecordKind::Story,
            id: key.story_id,
        },
    )
}
