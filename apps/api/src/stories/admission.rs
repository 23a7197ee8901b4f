//! Refuses work that the text server cannot finish in time or that exceeds the account's allowance.

use std::time::Duration;

use diesel::PgConnection;

use super::model::{get_max_words_per_page, get_page_count};
use super::records::StoryRecord;
use super::repository;
use super::writing::WriteStory;
use crate::config::Config;
use crate::database::take_advisory_lock;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::essays;
use crate::jobs::{self, Job};
use crate::rate_limit::{DAY, RateLimit};

/// A typical page has about this many characters for each word of its limit, and a scene.
const CHARACTERS_PER_ALLOWED_WORD: usize = 5;
const SCENE_CHARACTER_COUNT: usize = 250;
const MIN_RETRY_AFTER: Duration = Duration::from_secs(10);
const AI_EDITS_PER_STORY: i32 = 10;

/// Fails with `generation_busy` if `story` would wait in the queue for too long to meet its deadline.
pub fn admit_story(
    connection: &mut PgConnection,
    config: &Config,
    story: &StoryRecord,
) -> ApiResult<()> {
    let capacity = WriteStory::get_capacity(config) as i64;
    if jobs::count::<WriteStory>(connection)? < capacity {
        return Ok(());
    }
    // Simultaneous requests would otherwise all be measured against the same backlog.
    take_advisory_lock(connection, "story_admission")?;
    // With several replicas, more jobs run at once than one process allows.
    let slot_count = jobs::count_running::<WriteStory>(connection)?.max(capacity) as usize;
    let story_character_count: usize = repository::list_generation_progress(connection)?
        .into_iter()
        .map(|(child_age, page_count)| estimate_character_count(child_age, page_count as usize))
        .sum();
    let characters_per_second = config.inference.text_characters_per_second;
    // Essays are not admitted by this estimate, so they may hold more text than their timeout allows.
    let max_essay_character_count =
        slot_count * characters_per_second * config.generation_timeout.as_secs() as usize;
    let backlog_character_count = story_character_count
        + essays::count_pending_characters(connection)?.min(max_essay_character_count);
    let character_count =
        backlog_character_count / slot_count + estimate_character_count(story.premise.child.age, 0);
    let duration = Duration::from_secs((character_count / characters_per_second) as u64);

    match duration.checked_sub(config.generation_timeout) {
        None => Ok(()),
        Some(excess) => {
            metrics::counter!("dotori_stories_deferred_total").increment(1);
            Err(ApiError::new(
                ErrorCode::GenerationBusy,
                "the text queue is too long to meet the deadline",
            )
            .with_retry_after(excess.max(MIN_RETRY_AFTER)))
        }
    }
}

/// Counts one AI change, redraw or translation against the account's daily allowance.
pub fn admit_ai_edit(
    connection: &mut PgConnection,
    config: &Config,
    story: &StoryRecord,
) -> ApiResult<()> {
    crate::quota::require_free_storage(connection, &config.quotas, story.user_id, 1)?;
    let limit = RateLimit {
        name: "story_edits_per_day",
        max_count: config
            .quotas
            .max_stories_per_day
            .saturating_mul(AI_EDITS_PER_STORY),
        window: DAY,
        error_code: ErrorCode::DailyLimitReached,
    };
    limit.consume(connection, &story.user_id.to_string())
}

/// Estimates the output that remains for a story with `published_page_count` pages.
fn estimate_character_count(child_age: i32, published_page_count: usize) -> usize {
    let page_length =
        get_max_words_per_page(child_age) * CHARACTERS_PER_ALLOWED_WORD + SCENE_CHARACTER_COUNT;
    get_page_count(child_age).saturating_sub(published_page_count) * page_length
}
