use std::ops::RangeInclusive;

use chrono::NaiveDate;
use diesel::prelude::*;
use uuid::Uuid;

use super::{Mood, MoodEntry};
use crate::error::ApiResult;
use crate::schema::{children, mood_entries, stories};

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

/// Lists the user's entries, oldest first. `None` leaves out a filter.
pub fn list_entries(
    connection: &mut PgConnection,
    user_id: Uuid,
    child_id: Option<Uuid>,
    dates: Option<RangeInclusive<NaiveDate>>,
) -> ApiResult<Vec<MoodEntry>> {
    let mut query = mood_entries::table
        .inner_join(children::table)
        .left_join(stories::table)
        .filter(children::user_id.eq(user_id))
        .order((mood_entries::date, mood_entries::created_at))
        .select(MoodEntry::as_select())
        .into_boxed();
    if let Some(child_id) = child_id {
        query = query.filter(mood_entries::child_id.eq(child_id));
    }
    if let Some(dates) = dates {
        query = query.filter(mood_entries::date.between(*dates.start(), *dates.end()));
    }
    Ok(query.load(connection)?)
}
