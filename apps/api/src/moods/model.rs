use chrono::NaiveDate;
use diesel::prelude::*;
use diesel::sql_types::Text;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::language::Language;
use crate::media::MediaKey;
use crate::schema::{mood_entries, stories};

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema, diesel::types::Enum,
)]
#[serde(rename_all = "snake_case")]
#[diesel(sql_type = Text, rename_all = "snake_case")]
pub enum Mood {
    Happy,
    Calm,
    Sad,
    Angry,
    Excited,
    Scared,
}

#[derive(Queryable, Selectable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[diesel(table_name = mood_entries)]
pub struct MoodEntry {
    id: Uuid,
    child_id: Uuid,
    mood: Mood,
    /// The device's local date when the story was requested.
    date: NaiveDate,
    /// Null once the story is deleted.
    #[schema(required)]
    #[diesel(embed)]
    story: Option<MoodStory>,
}

#[derive(Queryable, Selectable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[diesel(table_name = stories)]
pub struct MoodStory {
    id: Uuid,
    title: String,
    language: Language,
    /// A thumbnail.
    #[schema(required)]
    #[diesel(column_name = cover_thumbnail_key)]
    cover_key: Option<MediaKey>,
}
