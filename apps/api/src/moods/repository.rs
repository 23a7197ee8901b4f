use chrono::NaiveDate;
use diesel::prelude::*;
use uuid::Uuid;

use super::Mood;
use crate::error::ApiResult;
use crate::schema::mood_entries;

/// Records the story's mood on `date`, the device's local date. A story has at most one entry.
pub fn record_entry(
    connection: &mut PgConnection,
    child_id: Uuid,
    story_id: Uuid,
    mood: Mood,
    date: NaiveDate,
) -> ApiResult<()> {
    diesel::insert_into(mood_entries::table)
        .values((
            mood_entries::child_id.eq(child_id),
            mood_entries::story_id.eq(story_id),
            mood_entries::mood.eq(mood),
            mood_entries::date.eq(date),
        ))
        .on_conflict_do_nothing()
        .execute(connection)?;
    Ok(())
}
