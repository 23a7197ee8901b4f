//! What happens to a story after it is written: finish, PDF, duplicate, reopen and delete.

use std::collections::HashMap;

use chrono::Utc;
use diesel::PgConnection;
use uuid::Uuid;

use super::model::StoryStatus;
use super::records::{IllustrationRecord, PageRecord, StoryKey, StoryRecord};
use super::transaction::publish_story_event;
use super::{changes, repository, translation};
use crate::auth::AuthenticatedUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::jobs;
use crate::media::{self, FileKind, MediaKey};

/// Makes the story read-only, and discards unfinished AI work, the undo stack and unselected illustrations.
pub fn finish_story(connection: &mut PgConnection, story: &mut StoryRecord) -> ApiResult<()> {
    story.require_status(&[StoryStatus::Ready, StoryStatus::Finished])?;
    jobs::cancel(connection, story.user_id, story.id)?;
    changes::delete_changes(connection, story.id)?;
    translation::settle_translation(connection, story.id)?;
    for mut page in repository::list_pages(connection, story.id)? {
        page.settle_image_status();
        repository::update_page(connection, &page)?;
        repository::delete_unselected_illustrations(connection, &page)?;
    }
    story.is_reference_pending = false;
    story.status = StoryStatus::Finished;
    Ok(())
}

pub fn attach_pdf(
    connection: &mut PgConnection,
    story: &mut StoryRecord,
    pdf_key: MediaKey,
) -> ApiResult<()> {
    story.require_status(&[StoryStatus::Finished])?;
    media::find_upload(connection, story.user_id, &pdf_key, FileKind::Pdf, "pdfKey")?;
    story.pdf_key = Some(pdf_key);
    Ok(())
}

/// Copies a story into a draft that shares its files. Repeating `copy_id` returns the same copy.
pub fn duplicate_story(
    connection: &mut PgConnection,
    key: StoryKey,
    copy_id: Uuid,
) -> ApiResult<StoryRecord> {
    if let Some(copy) = repository::lock_story(
        connection,
        StoryKey {
            story_id: copy_id,
            ..key
        },
    )? {
        return Ok(copy);
    }
    let original = repository::find_story(connection, key)?;
    original.require_status(&[StoryStatus::Ready, StoryStatus::Finished])?;
    let now = Utc::now();
    let copy = StoryRecord {
        id: copy_id,
        status: StoryStatus::Draft,
        is_reference_pending: false,
        pdf_key: None,
        created_at: now,
        updated_at: now,
        ..original
    };
    repository::insert_story(connection, &copy)?;
    let copy_ids_by_page_id = copy_pages(connection, key.story_id, copy_id)?;
    translation::copy_translation(connection, key.story_id, copy_id, &copy_ids_by_page_id)?;
    publish_story_event(copy.key())?;
    Ok(copy)
}

fn copy_pages(
    connection: &mut PgConnection,
    story_id: Uuid,
    copy_id: Uuid,
) -> ApiResult<HashMap<Uuid, Uuid>> {
    let mut copy_ids_by_page_id = HashMap::new();
    for page in repository::list_pages(connection, story_id)? {
        let page_id = page.id;
        let mut copy = PageRecord {
            id: Uuid::new_v4(),
            story_id: copy_id,
            regen_count: 0,
            ..page
        };
        copy.settle_image_status();
        repository::insert_page(connection, &copy)?;
        copy_ids_by_page_id.insert(page_id, copy.id);
    }
    for illustration in repository::list_illustrations(connection, story_id)? {
        let page_id = copy_ids_by_page_id[&illustration.page_id];
        repository::insert_illustration(
            connection,
            &IllustrationRecord {
                page_id,
                ..illustration
            },
        )?;
    }
    Ok(copy_ids_by_page_id)
}

/// Makes a duplicate editable, with no inference.
pub fn reopen_story(story: &mut StoryRecord) -> ApiResult<()> {
    story.require_status(&[StoryStatus::Draft, StoryStatus::Ready])?;
    if !story.has_pages() {
        return Err(ApiError::new(
            ErrorCode::InvalidState,
            "the draft has no pages; retry it instead",
        ));
    }
    story.status = StoryStatus::Ready;
    Ok(())
}

pub fn delete_story(
    connection: &mut PgConnection,
    user: AuthenticatedUser,
    story_id: Uuid,
) -> ApiResult<()> {
    let key = StoryKey {
        user_id: user.id,
        story_id,
    };
    let story =
        repository::lock_story(connection, key)?.ok_or_else(|| ApiError::not_found("story"))?;
    if story.status == StoryStatus::Finished {
        user.require_unlock_if_pin_set()?;
    }
    jobs::cancel(connection, user.id, story.id)?;
    repository::delete_story(connection, &story)?;
    publish_story_event(key)
}
