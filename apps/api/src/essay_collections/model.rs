use std::collections::HashSet;

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::essays::parse_storyteller_name;
use crate::language::Language;
use crate::limits::{COLLECTION_MAX_ESSAYS, DEDICATION_MAX_LENGTH, TITLE_MAX_LENGTH};
use crate::media::MediaKey;
use crate::schema::{essay_collections, essays};
use crate::text::Text;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EssayCollection {
    pub id: Uuid,
    pub title: String,
    pub dedication: String,
    pub storyteller_name: String,
    /// Of the cover and the table of contents. Each chapter has its own.
    pub language: Language,
    pub chapters: Vec<EssayCollectionChapter>,
    pub revision: i32,
    /// Cleared by every change, including the deletion of a chapter's essay.
    #[schema(required)]
    pub pdf_key: Option<MediaKey>,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
}

#[derive(Queryable, Selectable, Serialize, ToSchema)]
#[diesel(table_name = essays)]
#[serde(rename_all = "camelCase")]
pub struct EssayCollectionChapter {
    #[diesel(column_name = id)]
    pub essay_id: Uuid,
    pub title: String,
    pub body: String,
    pub language: Language,
    #[schema(required)]
    pub topic: Option<String>,
    pub storyteller_name: String,
}

#[derive(PartialEq, Queryable, Selectable, Insertable, AsChangeset)]
#[diesel(table_name = essay_collections)]
pub struct Cover {
    pub title: String,
    pub dedication: String,
    pub storyteller_name: String,
    pub language: Language,
}

impl Cover {
    pub fn parse(
        title: Text,
        dedication: Text,
        storyteller_name: Text,
        language: Language,
    ) -> ApiResult<Self> {
        Ok(Self {
            title: title.into_bounded("title", 1..=TITLE_MAX_LENGTH)?,
            dedication: dedication.into_bounded("dedication", 0..=DEDICATION_MAX_LENGTH)?,
            storyteller_name: parse_storyteller_name(storyteller_name)?,
            language,
        })
    }
}

#[derive(Queryable, Selectable)]
#[diesel(table_name = essay_collections)]
pub struct CollectionRow {
    #[diesel(embed)]
    pub cover: Cover,
    pub revision: i32,
    pub pdf_key: Option<MediaKey>,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
}

pub fn validate_essay_ids(essay_ids: &[Uuid]) -> ApiResult<()> {
    if !(1..=COLLECTION_MAX_ESSAYS).contains(&essay_ids.len()) {
        let message = format!("essayIds must have 1 to {COLLECTION_MAX_ESSAYS} items");
        return Err(ApiError::invalid_field("essayIds", message).with_limit(COLLECTION_MAX_ESSAYS));
    }
    if essay_ids.iter().collect::<HashSet<_>>().len() < essay_ids.len() {
        return Err(ApiError::invalid_field(
            "essayIds",
            "essayIds must not repeat an id",
        ));
    }
    Ok(())
}
