use chrono::{DateTime, Utc};
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::database::get_current_time;
use crate::error::{ApiError, ApiResult};
use crate::media::MediaKey;
use crate::schema::{stories, story_changes};
use crate::stories::jsonb::Jsonb;
use crate::stories::model::{StoryChangeKind, StoryChangeStatus, StoryFailureReason};
use crate::stories::records::{PageRecord, StoryKey};

#[derive(Queryable, Selectable, Insertable, Identifiable, AsChangeset)]
#[diesel(table_name = story_changes, treat_none_as_null = true)]
pub struct ChangeRecord {
    pub id: Uuid,
    pub story_id: Uuid,
    pub kind: StoryChangeKind,
    /// The first page that the change writes.
    pub page_index: i32,
    pub instruction: String,
    pub status: StoryChangeStatus,
    pub failure_reason: Option<StoryFailureReason>,
    pub deadline_at: DateTime<Utc>,
    pub replaced_page: Option<Jsonb<PageSnapshot>>,
    pub applied_texts: Jsonb<Vec<String>>,
    pub created_at: DateTime<Utc>,
}

/// What undoing a rewrite restores.
#[derive(Debug, Serialize, Deserialize)]
pub struct PageSnapshot {
    pub text: String,
    pub scene: String,
    pub scene_source_text: String,
    pub image_key: Option<MediaKey>,
}

impl ChangeRecord {
    pub fn is_pending(&self) -> bool {
        self.status == StoryChangeStatus::Pending
    }

    pub fn is_applied(&self) -> bool {
        self.status == StoryChangeStatus::Applied
    }

    /// Tells whether the family has edited a page since this change wrote it.
    pub fn is_edited_since(&self, pages: &[PageRecord]) -> bool {
        let written_pages = pages.iter().skip(self.page_index as usize);
        written_pages
            .zip(self.applied_texts.iter())
            .any(|(page, text)| page.text != *text)
    }
}

/// Returns the story's changes, oldest first. Only the last one can be pending or failed.
pub fn list_changes(connection: &mut PgConnection, story_id: Uuid) -> ApiResult<Vec<ChangeRecord>> {
    Ok(story_changes::table
        .filter(story_changes::story_id.eq(story_id))
        .order(story_changes::created_at)
        .select(ChangeRecord::as_select())
        .load(connection)?)
}

pub fn find_pending_change(
    connection: &mut PgConnection,
    story_id: Uuid,
) -> ApiResult<Option<ChangeRecord>> {
    Ok(list_changes(connection, story_id)?
        .pop()
        .filter(ChangeRecord::is_pending))
}

/// Fails with `not_found` if the id belongs to another story's change.
pub fn insert_change(connection: &mut PgConnection, change: &ChangeRecord) -> ApiResult<()> {
    let statement = diesel::insert_into(story_changes::table)
        .values(change)
        .on_conflict_do_nothing();
    match statement.execute(connection)? {
        0 => Err(ApiError::not_found("change")),
        _ => Ok(()),
    }
}

pub fn save_change(connection: &mut PgConnection, change: &ChangeRecord) -> ApiResult<()> {
    diesel::update(change).set(change).execute(connection)?;
    Ok(())
}

pub fn fail_change(
    connection: &mut PgConnection,
    change_id: Uuid,
    reason: StoryFailureReason,
) -> ApiResult<()> {
    diesel::update(story_changes::table.find(change_id))
        .filter(story_changes::status.eq(StoryChangeStatus::Pending))
        .set((
            story_changes::status.eq(StoryChangeStatus::Failed),
            story_changes::failure_reason.eq(reason),
        ))
        .execute(connection)?;
    Ok(())
}

pub fn delete_change(connection: &mut PgConnection, change: &ChangeRecord) -> ApiResult<()> {
    diesel::delete(change).execute(connection)?;
    Ok(())
}

pub fn delete_changes(connection: &mut PgConnection, story_id: Uuid) -> ApiResult<()> {
    diesel::delete(story_changes::table.filter(story_changes::story_id.eq(story_id)))
        .execute(connection)?;
    Ok(())
}

pub fn list_overdue_stories(connection: &mut PgConnection) -> ApiResult<Vec<StoryKey>> {
    Ok(story_changes::table
        .inner_join(stories::table)
        .filter(story_changes::status.eq(StoryChangeStatus::Pending))
        .filter(story_changes::deadline_at.le(get_current_time()))
        .select((stories::user_id, stories::id))
        .load(connection)?)
}
