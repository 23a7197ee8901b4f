//! Starts, removes and copies a translation. Every function runs under the story's lock.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use diesel::PgConnection;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::job::TranslateStory;
use super::repository::{self, PassageRecord, TranslationRecord};
use crate::config::Config;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::jobs;
use crate::language::Language;
use crate::stories::admission;
use crate::stories::model::{StoryFailureReason, TranslationStatus};
use crate::stories::records::StoryRecord;
use crate::stories::repository::get_database_time;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StoryTranslationRequest {
    language: Language,
    /// Whether outdated passages that the family has edited are translated again.
    #[serde(default)]
    replace_edited: bool,
}

pub fn start_translation(
    connection: &mut PgConnection,
    config: &Config,
    story: &StoryRecord,
    request: StoryTranslationRequest,
) -> ApiResult<()> {
    story.require_editable()?;
    if request.language == story.language {
        return Err(ApiError::invalid_field(
            "language",
            "language must differ from the story's language",
        ));
    }
    if let Some(translation) = repository::find_translation(connection, story.id)? {
        if translation.language != request.language {
            return Err(ApiError::new(
                ErrorCode::InvalidState,
                "the story has a translation in another language",
            ));
        }
        if translation.status == TranslationStatus::Pending {
            return Ok(());
        }
    }
    admission::admit_ai_edit(connection, config, story)?;
    let translation = TranslationRecord {
        story_id: story.id,
        language: request.language,
        status: TranslationStatus::Pending,
        failure_reason: None,
        deadline_at: get_database_time(connection, config.generation_timeout)?,
    };
    repository::save_translation(connection, &translation)?;
    cancel_job(connection, story)?;
    let job = TranslateStory {
        story: story.key(),
        replaces_edited: request.replace_edited,
    };
    jobs::enqueue(connection, &job, story.build_job_options(Utc::now()))
}

pub fn remove_translation(connection: &mut PgConnection, story: &StoryRecord) -> ApiResult<()> {
    story.require_editable()?;
    cancel_job(connection, story)?;
    repository::delete_translation(connection, story.id)
}

/// For a story that has no translation job: keeps what has been translated, as `ready`, and
/// removes a translation that has no passage.
pub fn settle_translation(connection: &mut PgConnection, story_id: Uuid) -> ApiResult<()> {
    if repository::list_passages(connection, story_id)?.is_empty() {
        repository::delete_translation(connection, story_id)
    } else {
        repository::end_translation(connection, story_id, None)
    }
}

pub fn copy_translation(
    connection: &mut PgConnection,
    story_id: Uuid,
    copy_id: Uuid,
    copy_ids_by_page_id: &HashMap<Uuid, Uuid>,
) -> ApiResult<()> {
    let Some(translation) = repository::find_translation(connection, story_id)? else {
        return Ok(());
    };
    repository::save_translation(
        connection,
        &TranslationRecord {
            story_id: copy_id,
            ..translation
        },
    )?;
    for passage in repository::list_passages(connection, story_id)? {
        let page_id = passage.page_id.map(|page_id| copy_ids_by_page_id[&page_id]);
        let copy = PassageRecord {
            id: Uuid::new_v4(),
            story_id: copy_id,
            page_id,
            ..passage
        };
        repository::save_passage(connection, &copy)?;
    }
    settle_translation(connection, copy_id)
}

pub fn fail_overdue_translation(
    connection: &mut PgConnection,
    story: &StoryRecord,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    match repository::find_translation(connection, story.id)? {
        Some(translation)
            if translation.status == TranslationStatus::Pending
                && translation.deadline_at <= now =>
        {
            cancel_job(connection, story)?;
            repository::end_translation(connection, story.id, Some(StoryFailureReason::Timeout))
        }
        _ => Ok(()),
    }
}

fn cancel_job(connection: &mut PgConnection, story: &StoryRecord) -> ApiResult<()> {
    jobs::cancel_kind::<TranslateStory>(connection, story.user_id, story.id)
}
