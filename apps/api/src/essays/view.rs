//! The essay as the API returns it.

use actix_web::web;
use chrono::{DateTime, Utc};
use diesel::PgConnection;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::clips::{MemoryClip, list_clips, sum_word_counts};
use super::model::{EssayFailureReason, EssayRow, EssayStatus, compute_source_digest};
use super::refinement::{EssayProgress, find_progress};
use super::repository::{find_essay, lock_essay, record_change};
use crate::error::ApiResult;
use crate::language::Language;
use crate::media::MediaKey;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Essay {
    pub id: Uuid,
    pub storyteller_name: String,
    #[schema(required)]
    pub topic: Option<String>,
    pub language: Language,
    /// Empty until the essay is first written.
    pub title: String,
    /// Paragraphs are separated by an empty line.
    pub body: String,
    pub status: EssayStatus,
    /// Why the last run failed. If there is an earlier body, the status returns to `ready`.
    #[schema(required)]
    pub failure_reason: Option<EssayFailureReason>,
    /// Set while the status is `generating`.
    #[schema(required)]
    pub progress: Option<EssayProgress>,
    /// Rises when the title or the body changes.
    pub revision: i32,
    pub transcript_word_count: usize,
    /// Whether the transcripts differ from those that the body was refined from.
    pub has_transcript_changes: bool,
    pub clips: Vec<MemoryClip>,
    #[schema(required)]
    pub pdf_key: Option<MediaKey>,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
}

pub fn find_essay_view(connection: &mut PgConnection, user_id: Uuid, id: Uuid) -> ApiResult<Essay> {
    let essay = find_essay(connection, user_id, id)?;
    let clips = list_clips(connection, id)?;
    let progress = match essay.status {
        EssayStatus::Generating => find_progress(connection, id)?,
        _ => None,
    };
    let has_transcript_changes = essay.source_digest.is_some_and(|digest| {
        digest != compute_source_digest(clips.iter().map(|clip| clip.transcript.as_str()))
    });
    Ok(Essay {
        id,
        storyteller_name: essay.storyteller_name,
        topic: essay.topic,
        language: essay.language,
        title: essay.title,
        body: essay.body,
        status: essay.status,
        failure_reason: essay.failure_reason,
        progress,
        revision: essay.revision,
        transcript_word_count: sum_word_counts(&clips),
        has_transcript_changes,
        clips,
        pdf_key: essay.pdf_key,
        created_at: essay.created_at,
        updated_at: essay.updated_at,
    })
}

/// Runs `change` in a transaction under the essay's lock, and responds with the changed essay.
pub async fn change_essay(
    state: &AppState,
    user_id: Uuid,
    id: Uuid,
    change: impl FnOnce(&mut PgConnection, &EssayRow) -> ApiResult<()> + Send + 'static,
) -> ApiResult<web::Json<Essay>> {
    let essay = state.database.transaction(move |connection| {
        let essay = lock_essay(connection, user_id, id)?;
        change(connection, &essay)?;
        record_change(connection, &essay)?;
        find_essay_view(connection, user_id, id)
    });
    essay.await.map(web::Json)
}
