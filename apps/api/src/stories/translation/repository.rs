use chrono::{DateTime, Utc};
use diesel::prelude::*;
use uuid::Uuid;

use crate::database::get_current_time;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::language::Language;
use crate::schema::{stories, story_translations, translated_passages};
use crate::stories::model::{StoryFailureReason, TranslationStatus};
use crate::stories::records::StoryKey;

#[derive(Queryable, Selectable, Insertable, AsChangeset)]
#[diesel(table_name = story_translations, primary_key(story_id), treat_none_as_null = true)]
pub struct TranslationRecord {
    pub story_id: Uuid,
    pub language: Language,
    pub status: TranslationStatus,
    pub failure_reason: Option<StoryFailureReason>,
    pub deadline_at: DateTime<Utc>,
}

/// The translation of a page, or of the title if `page_id` is `None`.
#[derive(Clone, Queryable, Selectable, Insertable, AsChangeset)]
#[diesel(table_name = translated_passages)]
pub struct PassageRecord {
    pub id: Uuid,
    pub story_id: Uuid,
    pub page_id: Option<Uuid>,
    pub text: String,
    pub source_text: String,
    pub is_edited: bool,
    /// 0 for a passage that has not been stored yet.
    pub revision: i32,
}

impl PassageRecord {
    pub fn new(story_id: Uuid, page_id: Option<Uuid>) -> Self {
        Self {
            id: Uuid::new_v4(),
            story_id,
            page_id,
            text: String::new(),
            source_text: String::new(),
            is_edited: false,
            revision: 0,
        }
    }

    pub fn is_outdated(&self, current_source_text: &str) -> bool {
        self.source_text != current_source_text
    }

    /// Returns the next revision, with the model's `text`.
    pub fn replace(self, text: String, source_text: &str) -> Self {
        Self {
            text,
            source_text: source_text.to_owned(),
            is_edited: false,
            revision: self.revision + 1,
            ..self
        }
    }

    /// Returns the next revision, with the family's `text`.
    pub fn edit(self, text: String, source_text: &str) -> Self {
        Self {
            is_edited: true,
            ..self.replace(text, source_text)
        }
    }
}

pub fn find_translation(
    connection: &mut PgConnection,
    story_id: Uuid,
) -> ApiResult<Option<TranslationRecord>> {
    let query = story_translations::table
        .find(story_id)
        .select(TranslationRecord::as_select());
    Ok(query.first(connection).optional()?)
}

pub fn save_translation(
    connection: &mut PgConnection,
    translation: &TranslationRecord,
) -> ApiResult<()> {
    diesel::insert_into(story_translations::table)
        .values(translation)
        .on_conflict(story_translations::story_id)
        .do_update()
        .set(translation)
        .execute(connection)?;
    Ok(())
}

/// Makes the translation `failed` if there is a `failure_reason`, and `ready` otherwise.
pub fn end_translation(
    connection: &mut PgConnection,
    story_id: Uuid,
    failure_reason: Option<StoryFailureReason>,
) -> ApiResult<()> {
    let status = failure_reason.map_or(TranslationStatus::Ready, |_| TranslationStatus::Failed);
    diesel::update(story_translations::table.find(story_id))
        .set((
            story_translations::status.eq(status),
            story_translations::failure_reason.eq(failure_reason),
        ))
        .execute(connection)?;
    Ok(())
}

pub fn delete_translation(connection: &mut PgConnection, story_id: Uuid) -> ApiResult<()> {
    diesel::delete(story_translations::table.find(story_id)).execute(connection)?;
    Ok(())
}

pub fn list_passages(
    connection: &mut PgConnection,
    story_id: Uuid,
) -> ApiResult<Vec<PassageRecord>> {
    Ok(translated_passages::table
        .filter(translated_passages::story_id.eq(story_id))
        .select(PassageRecord::as_select())
        .load(connection)?)
}

/// Returns the stored passage or an empty one. Fails if the story has no second language.
pub fn find_passage(
    connection: &mut PgConnection,
    story_id: Uuid,
    page_id: Option<Uuid>,
) -> ApiResult<PassageRecord> {
    if find_translation(connection, story_id)?.is_none() {
        return Err(ApiError::new(
            ErrorCode::InvalidState,
            "the story has no translation",
        ));
    }
    Ok(select_passage(
        &list_passages(connection, story_id)?,
        story_id,
        page_id,
    ))
}

pub fn select_passage(
    passages: &[PassageRecord],
    story_id: Uuid,
    page_id: Option<Uuid>,
) -> PassageRecord {
    let passage = passages.iter().find(|passage| passage.page_id == page_id);
    passage
        .cloned()
        .unwrap_or_else(|| PassageRecord::new(story_id, page_id))
}

pub fn save_passage(connection: &mut PgConnection, passage: &PassageRecord) -> ApiResult<()> {
    diesel::insert_into(translated_passages::table)
        .values(passage)
        .on_conflict(translated_passages::id)
        .do_update()
        .set(passage)
        .execute(connection)?;
    Ok(())
}

pub fn list_overdue_stories(connection: &mut PgConnection) -> ApiResult<Vec<StoryKey>> {
    Ok(story_translations::table
        .inner_join(stories::table)
        .filter(story_translations::status.eq(TranslationStatus::Pending))
        .filter(story_translations::deadline_at.le(get_current_time()))
        .select((stories::user_id, stories::id))
        .load(connection)?)
}
