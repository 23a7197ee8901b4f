//! Requests, cancels and selects a page's illustration. Every function runs under the story's lock.

use chrono::{DateTime, TimeDelta, Utc};
use diesel::PgConnection;

use super::job::{DrawImage, ImageSubject};
use crate::config::Config;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::jobs;
use crate::limits::ILLUSTRATION_MAX_REGENERATIONS;
use crate::media::MediaKey;
use crate::stories::model::ImageStatus;
use crate::stories::records::{PageRecord, StoryRecord};
use crate::stories::{admission, repository};

/// A new story's first pages overtake an older story's last ones, but only by a bounded time.
const PRIORITY_DELAY_PER_PAGE: TimeDelta = TimeDelta::seconds(10);

pub fn enqueue_first_illustration(
    connection: &mut PgConnection,
    story: &StoryRecord,
    page: &PageRecord,
) -> ApiResult<()> {
    let priority_at = story.created_at + PRIORITY_DELAY_PER_PAGE * page.page_index;
    enqueue_illustration(connection, story, page, priority_at)
}

/// Stores `page` as pending, and replaces any illustration of it that is in progress.
pub fn request_illustration(
    connection: &mut PgConnection,
    story: &StoryRecord,
    mut page: PageRecord,
) -> ApiResult<()> {
    jobs::cancel(connection, story.user_id, page.id)?;
    page.image_status = ImageStatus::Pending;
    repository::save_page(connection, &page)?;
    enqueue_illustration(connection, story, &page, Utc::now())
}

/// Stores `page` with the illustration that it names, and stops any that is in progress.
pub fn cancel_illustration(
    connection: &mut PgConnection,
    story: &StoryRecord,
    mut page: PageRecord,
) -> ApiResult<()> {
    jobs::cancel(connection, story.user_id, page.id)?;
    page.settle_image_status();
    repository::save_page(connection, &page)
}

pub fn regenerate_illustration(
    connection: &mut PgConnection,
    config: &Config,
    story: &StoryRecord,
    page_index: i32,
) -> ApiResult<()> {
    story.require_editable()?;
    let page = repository::find_page(connection, story.id, page_index)?;
    if page.image_status == ImageStatus::Pending {
        return Ok(());
    }
    if !page.is_next_illustration_free
        && page.regen_count as usize >= ILLUSTRATION_MAX_REGENERATIONS
    {
        return Err(ApiError::new(
            ErrorCode::RegenerationLimitReached,
            "the page has no regenerations left",
        )
        .with_limit(ILLUSTRATION_MAX_REGENERATIONS));
    }
    admission::admit_ai_edit(connection, config, story)?;
    request_illustration(connection, story, page)
}

pub fn select_illustration(
    connection: &mut PgConnection,
    story: &StoryRecord,
    page_index: i32,
    image_key: MediaKey,
) -> ApiResult<()> {
    story.require_editable()?;
    let mut page = repository::find_page(connection, story.id, page_index)?;
    if !repository::has_illustration(connection, page.id, &image_key)? {
        return Err(ApiError::not_found("illustration"));
    }
    page.image_key = Some(image_key);
    cancel_illustration(connection, story, page)
}

/// While the reference image is pending, its job enqueues the waiting pages when it ends.
fn enqueue_illustration(
    connection: &mut PgConnection,
    story: &StoryRecord,
    page: &PageRecord,
    priority_at: DateTime<Utc>,
) -> ApiResult<()> {
    if story.is_reference_pending {
        return Ok(());
    }
    let job = DrawImage {
        story: story.key(),
        subject: ImageSubject::Page {
            page_index: page.page_index,
        },
    };
    let mut options = story.build_job_options(priority_at);
    options.subject_ids.push(page.id);
    jobs::enqueue(connection, &job, options)
}
