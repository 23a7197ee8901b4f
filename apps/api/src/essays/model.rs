use chrono::{DateTime, Utc};
use diesel::prelude::*;
use serde::Serialize;
use sha2::{Digest, Sha256};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::language::Language;
use crate::media::MediaKey;
use crate::schema::essays;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "snake_case")]
#[diesel(sql_type = diesel::sql_types::Text, rename_all = "snake_case")]
pub enum EssayStatus {
    Recording,
    Generating,
    Ready,
    Failed,
    Finished,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "snake_case")]
#[diesel(sql_type = diesel::sql_types::Text, rename_all = "snake_case")]
pub enum EssayFailureReason {
    Timeout,
    InferenceUnavailable,
    InvalidOutput,
    UnsafeContent,
    SafetyUnavailable,
}

#[derive(Queryable, Selectable)]
#[diesel(table_name = essays)]
pub struct EssayRow {
    pub id: Uuid,
    pub user_id: Uuid,
    pub storyteller_name: String,
    pub topic: Option<String>,
    pub language: Language,
    pub status: EssayStatus,
    pub failure_reason: Option<EssayFailureReason>,
    pub title: String,
    pub body: String,
    pub source_digest: Option<String>,
    pub revision: i32,
    pub pdf_key: Option<MediaKey>,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
}

impl EssayRow {
    /// Whether a refinement has ever completed. The user may have emptied the body since.
    pub fn is_written(&self) -> bool {
        self.source_digest.is_some()
    }

    pub fn require_status(&self, status: EssayStatus) -> ApiResult<()> {
        self.require_state(self.status == status)
    }

    pub fn require_unfinished(&self) -> ApiResult<()> {
        self.require_state(self.status != EssayStatus::Finished)
    }

    pub fn require_written(&self) -> ApiResult<()> {
        self.require_state(self.is_written())
    }

    pub fn require_state(&self, is_allowed: bool) -> ApiResult<()> {
        if is_allowed {
            return Ok(());
        }
        let message = format!(
            "the operation is not allowed while the essay's status is {:?}",
            self.status
        );
        Err(ApiError::new(ErrorCode::InvalidState, message))
    }
}

/// Ignores whitespace, so that transcripts and the sentences cut from them have the same digest.
pub fn compute_source_digest<'a>(texts: impl IntoIterator<Item = &'a str>) -> String {
    let content: String = texts.into_iter().flat_map(str::split_whitespace).collect();
    hex::encode(Sha256::digest(content))
}
