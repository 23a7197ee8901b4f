use std::time::Duration;

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use serde::Serialize;
use serde_json::{Value, json};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::limits::CLIP_MAX_SECONDS;
use crate::media::MediaKey;
use crate::schema::memory_clips;
use crate::text::count_words;

pub const CLIP_MAX_DURATION: Duration = Duration::from_secs(CLIP_MAX_SECONDS as u64);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "snake_case")]
#[diesel(sql_type = diesel::sql_types::Text, rename_all = "snake_case")]
pub enum TranscriptStatus {
    Pending,
    Ready,
    Failed,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "snake_case")]
#[diesel(sql_type = diesel::sql_types::Text, rename_all = "snake_case")]
pub enum TranscriptFailureReason {
    NoSpeech,
    Timeout,
    InferenceUnavailable,
    AudioUnreadable,
}

#[derive(Queryable, Selectable, Insertable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemoryClip {
    pub id: Uuid,
    pub essay_id: Uuid,
    /// Null for a typed clip.
    #[schema(required)]
    pub audio_key: Option<MediaKey>,
    pub duration_sec: i32,
    /// The question that the clip answers.
    #[schema(required)]
    pub question: Option<String>,
    pub transcript: String,
    pub word_count: i32,
    pub transcript_status: TranscriptStatus,
    #[schema(required)]
    pub failure_reason: Option<TranscriptFailureReason>,
    /// Whether the user typed or changed the transcript. A transcription never replaces it then.
    pub is_transcript_edited: bool,
    /// None or two. They arrive shortly after the transcript.
    #[schema(value_type = Vec<String>)]
    pub follow_up_questions: Value,
    /// Rises when the user changes the transcript.
    pub revision: i32,
    pub created_at: DateTime<Utc>,
}

pub enum ClipContent {
    Recording {
        audio_key: MediaKey,
        duration: Duration,
    },
    Typed(String),
}

impl MemoryClip {
    pub fn new(id: Uuid, essay_id: Uuid, question: Option<String>, content: ClipContent) -> Self {
        let (audio_key, duration, transcript, transcript_status) = match content {
            ClipContent::Recording {
                audio_key,
                duration,
            } => (
                Some(audio_key),
                duration,
                String::new(),
                TranscriptStatus::Pending,
            ),
            ClipContent::Typed(transcript) => {
                (None, Duration::ZERO, transcript, TranscriptStatus::Ready)
            }
        };
        Self {
            id,
            essay_id,
            is_transcript_edited: audio_key.is_none(),
            audio_key,
            duration_sec: duration.as_secs_f64().round() as i32,
            question,
            word_count: count_words(&transcript) as i32,
            transcript,
            transcript_status,
            failure_reason: None,
            follow_up_questions: json!([]),
            revision: 0,
            created_at: Utc::now(),
        }
    }
}

pub fn sum_word_counts(clips: &[MemoryClip]) -> usize {
    clips.iter().map(|clip| clip.word_count as usize).sum()
}
