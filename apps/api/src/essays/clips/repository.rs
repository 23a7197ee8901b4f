use diesel::prelude::*;
use uuid::Uuid;

use super::model::{MemoryClip, TranscriptFailureReason, TranscriptStatus};
use crate::error::{ApiError, ApiResult};
use crate::schema::{essays, memory_clips};
use crate::text::count_words;

pub fn list_clips(connection: &mut PgConnection, essay_id: Uuid) -> ApiResult<Vec<MemoryClip>> {
    Ok(memory_clips::table
        .filter(memory_clips::essay_id.eq(essay_id))
        .order(memory_clips::position)
        .select(MemoryClip::as_select())
        .load(connection)?)
}

pub fn find_clip(connection: &mut PgConnection, user_id: Uuid, id: Uuid) -> ApiResult<MemoryClip> {
    memory_clips::table
        .find(id)
        .inner_join(essays::table)
        .filter(essays::user_id.eq(user_id))
        .select(MemoryClip::as_select())
        .first(connection)
        .optional()?
        .ok_or_else(|| ApiError::not_found("clip"))
}

/// Adds `clip` after the essay's other clips. An id that another essay uses is not found.
pub fn insert_clip(connection: &mut PgConnection, clip: &MemoryClip) -> ApiResult<()> {
    let last_position: Option<i32> = memory_clips::table
        .filter(memory_clips::essay_id.eq(clip.essay_id))
        .select(diesel::dsl::max(memory_clips::position))
        .first(connection)?;
    let position = last_position.map_or(0, |position| position + 1);
    let inserted_count = diesel::insert_into(memory_clips::table)
        .values((clip, memory_clips::position.eq(position)))
        .on_conflict(memory_clips::id)
        .do_nothing()
        .execute(connection)?;
    if inserted_count == 0 {
        return Err(ApiError::not_found("clip"));
    }
    Ok(())
}

pub fn store_transcript(
    connection: &mut PgConnection,
    id: Uuid,
    transcript: &str,
) -> ApiResult<()> {
    diesel::update(memory_clips::table.find(id))
        .set((
            memory_clips::transcript.eq(transcript),
            memory_clips::word_count.eq(count_words(transcript) as i32),
            memory_clips::transcript_status.eq(TranscriptStatus::Ready),
            memory_clips::failure_reason.eq(None::<TranscriptFailureReason>),
        ))
        .execute(connection)?;
    Ok(())
}

pub fn store_edited_transcript(
    connection: &mut PgConnection,
    id: Uuid,
    transcript: &str,
) -> ApiResult<()> {
    store_transcript(connection, id, transcript)?;
    diesel::update(memory_clips::table.find(id))
        .set((
            memory_clips::is_transcript_edited.eq(true),
            memory_clips::revision.eq(memory_clips::revision + 1),
        ))
        .execute(connection)?;
    Ok(())
}

/// Puts the listed clips first, in that order. The others follow in their present order.
pub fn reorder_clips(
    connection: &mut PgConnection,
    essay_id: Uuid,
    clip_ids: &[Uuid],
) -> ApiResult<()> {
    let mut clips = list_clips(connection, essay_id)?;
    clips.sort_by_cached_key(|clip| {
        clip_ids
            .iter()
            .position(|id| *id == clip.id)
            .unwrap_or(usize::MAX)
    });
    for (position, clip) in (0..).zip(clips) {
        diesel::update(memory_clips::table.find(clip.id))
            .set(memory_clips::position.eq(position))
            .execute(connection)?;
    }
    Ok(())
}

pub fn remove_clip(connection: &mut PgConnection, id: Uuid) -> ApiResult<()> {
    diesel::delete(memory_clips::table.find(id)).execute(connection)?;
    Ok(())
}
