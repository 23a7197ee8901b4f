use std::collections::HashMap;

use diesel::prelude::*;
use uuid::Uuid;

use super::clips::{MemoryClip, TranscriptStatus, enqueue_transcription, insert_clip, list_clips};
use super::model::{EssayRow, EssayStatus};
use super::repository::{find_essay, load_sentence_pairs, record_change};
use crate::error::ApiResult;
use crate::schema::essays;

/// Copies a finished essay, with its clips, to an editable one. The two share their audio files,
/// which stay until both are deleted. Does nothing if an essay has `copy_id` already.
pub fn copy_essay(
    connection: &mut PgConnection,
    original: &EssayRow,
    copy_id: Uuid,
) -> ApiResult<()> {
    original.require_status(EssayStatus::Finished)?;
    let clips = list_clips(connection, original.id)?;
    let clip_ids: HashMap<Uuid, Uuid> =
        clips.iter().map(|clip| (clip.id, Uuid::new_v4())).collect();
    let mut pairs = load_sentence_pairs(connection, original.id)?;
    for pair in &mut pairs {
        pair.clip_id = clip_ids.get(&pair.clip_id).copied().unwrap_or(pair.clip_id);
    }
    let is_text_edited: bool = essays::table
        .find(original.id)
        .select(essays::is_text_edited)
        .first(connection)?;
    let inserted_count = diesel::insert_into(essays::table)
        .values((
            essays::id.eq(copy_id),
            essays::user_id.eq(original.user_id),
            essays::storyteller_name.eq(&original.storyteller_name),
            essays::topic.eq(&original.topic),
            essays::language.eq(original.language),
            essays::status.eq(EssayStatus::Ready),
            essays::title.eq(&original.title),
            essays::body.eq(&original.body),
            essays::is_text_edited.eq(is_text_edited),
            essays::sentence_pairs.eq(serde_json::to_value(pairs)?),
            essays::source_digest.eq(&original.source_digest),
        ))
        .on_conflict_do_nothing()
        .execute(connection)?;
    if inserted_count == 0 {
        return Ok(());
    }

    let copy = find_essay(connection, original.user_id, copy_id)?;
    for clip in clips {
        let clip = MemoryClip {
            id: clip_ids[&clip.id],
            essay_id: copy_id,
            revision: 0,
            ..clip
        };
        insert_clip(connection, &clip)?;
        if clip.transcript_status == TranscriptStatus::Pending {
            enqueue_transcription(connection, &copy, clip.id)?;
        }
    }
    record_change(connection, &copy)
}
