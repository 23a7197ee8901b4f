use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel::sql_types::{self, Nullable, Text, Timestamptz};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::cursor::Cursor;
use crate::language::Language;
use crate::media::MediaKey;

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema, diesel::types::Enum,
)]
#[serde(rename_all = "snake_case")]
#[diesel(sql_type = Text, rename_all = "snake_case")]
pub enum LibraryItemType {
    Story,
    Essay,
    EssayCollection,
}

/// The status of a story or an essay. An essay collection is always `finished`.
#[derive(Clone, Copy, Debug, Deserialize, Serialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "snake_case")]
#[diesel(sql_type = Text, rename_all = "snake_case")]
pub enum LibraryItemStatus {
    Draft,
    Recording,
    Generating,
    Ready,
    Failed,
    Finished,
}

#[derive(QueryableByName, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LibraryItem {
    #[serde(rename = "type")]
    #[diesel(sql_type = Text)]
    pub item_type: LibraryItemType,
    #[diesel(sql_type = sql_types::Uuid)]
    pub id: Uuid,
    /// Empty until the record is written.
    #[diesel(sql_type = Text)]
    pub title: String,
    #[diesel(sql_type = Text)]
    pub status: LibraryItemStatus,
    #[diesel(sql_type = Text)]
    pub language: Language,
    /// The child of a story, or the storyteller.
    #[diesel(sql_type = Text)]
    pub person_name: String,
    #[schema(required)]
    #[diesel(sql_type = Nullable<sql_types::Uuid>)]
    pub child_id: Option<Uuid>,
    /// A thumbnail.
    #[schema(required)]
    #[diesel(sql_type = Nullable<Text>)]
    pub cover_key: Option<MediaKey>,
    #[schema(required)]
    #[diesel(sql_type = Nullable<Text>)]
    pub pdf_key: Option<MediaKey>,
    #[diesel(sql_type = Timestamptz)]
    pub updated_at: DateTime<Utc>,
}

/// `None` and an empty `search` match everything.
#[derive(Default)]
pub struct LibraryFilter {
    pub types: Option<Vec<LibraryItemType>>,
    pub statuses: Option<Vec<LibraryItemStatus>>,
    pub search: String,
    pub after: Option<Cursor>,
}
