//! A least-recently-used cache of audio files, with one byte limit per owner.

use diesel::dsl::exists;
use diesel::prelude::*;
use serde::Serialize;
use sha2::{Digest, Sha256};
use uuid::Uuid;

use crate::database::get_current_time;
use crate::error::{ApiError, ApiResult};
use crate::media::MediaKey;
use crate::schema::{essays, narrations, stories};

/// What a narration belongs to, and is deleted with. All `None` for the shared cache.
#[derive(Clone, Copy, Insertable, Serialize)]
#[diesel(table_name = narrations)]
pub struct Scope {
    pub user_id: Option<Uuid>,
    story_id: Option<Uuid>,
    essay_id: Option<Uuid>,
}

impl Scope {
    pub fn new(user_id: Uuid, story_id: Option<Uuid>, essay_id: Option<Uuid>) -> ApiResult<Self> {
        if story_id.is_some() && essay_id.is_some() {
            return Err(ApiError::invalid_field(
                "essayId",
                "storyId and essayId exclude each other",
            ));
        }
        Ok(Self {
            user_id: story_id.or(essay_id).map(|_| user_id),
            story_id,
            essay_id,
        })
    }

    pub fn check_ownership(&self, connection: &mut PgConnection) -> ApiResult<()> {
        let is_owned = match (self.user_id, self.story_id, self.essay_id) {
            (Some(user_id), Some(id), _) => diesel::select(exists(
                stories::table.find(id).filter(stories::user_id.eq(user_id)),
            ))
            .get_result(connection)?,
            (Some(user_id), _, Some(id)) => diesel::select(exists(
                essays::table.find(id).filter(essays::user_id.eq(user_id)),
            ))
            .get_result(connection)?,
            _ => true,
        };
        if is_owned {
            Ok(())
        } else {
            Err(ApiError::not_found("story or essay"))
        }
    }

    /// `parameters` is everything else that determines the audio.
    pub fn compute_cache_key(&self, parameters: impl Serialize) -> ApiResult<String> {
        Ok(hex::encode(Sha256::digest(serde_json::to_vec(&(
            self, parameters,
        ))?)))
    }
}

/// Returns the cached file, and marks it as used.
pub fn find_audio(connection: &mut PgConnection, cache_key: &str) -> ApiResult<Option<MediaKey>> {
    Ok(diesel::update(narrations::table.find(cache_key))
        .set(narrations::last_used_at.eq(get_current_time()))
        .returning(narrations::audio_key)
        .get_result(connection)
        .optional()?)
}

/// Returns the cached file, which is another request's if that one finished first.
pub fn insert_audio(
    connection: &mut PgConnection,
    scope: Scope,
    cache_key: &str,
    audio_key: &MediaKey,
    size_bytes: i64,
) -> ApiResult<MediaKey> {
    Ok(diesel::insert_into(narrations::table)
        .values((
            scope,
            narrations::cache_key.eq(cache_key),
            narrations::audio_key.eq(audio_key),
            narrations::size_bytes.eq(size_bytes),
        ))
        .on_conflict(narrations::cache_key)
        .do_update()
        .set(narrations::last_used_at.eq(get_current_time()))
        .returning(narrations::audio_key)
        .get_result(connection)?)
}

/// Deletes the least recently used entries of the scope's owner beyond `max_bytes`, but never the newest.
pub fn evict_audio(connection: &mut PgConnection, scope: Scope, max_bytes: i64) -> ApiResult<()> {
    let entries = narrations::table
        .order(narrations::last_used_at.desc())
        .select((narrations::cache_key, narrations::size_bytes));
    let entries: Vec<(String, i64)> = match scope.user_id {
        Some(user_id) => entries
            .filter(narrations::user_id.eq(user_id))
            .load(connection)?,
        None => entries
            .filter(narrations::user_id.is_null())
            .load(connection)?,
    };
    let mut total_bytes = 0;
    let mut evicted_keys = Vec::new();
    for (index, (cache_key, size_bytes)) in entries.into_iter().enumerate() {
        total_bytes += size_bytes;
        if index > 0 && total_bytes > max_bytes {
            evicted_keys.push(cache_key);
        }
    }
    diesel::delete(narrations::table.filter(narrations::cache_key.eq_any(evicted_keys)))
        .execute(connection)?;
    Ok(())
}
