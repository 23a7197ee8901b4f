//! The job that turns a recording into its transcript.

use std::sync::Arc;

use chrono::Utc;
use diesel::prelude::*;
use futures_util::{StreamExt, TryStreamExt, stream};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::follow_up::enqueue_follow_up_questions;
use super::model::{CLIP_MAX_DURATION, TranscriptFailureReason, TranscriptStatus};
use super::repository::{find_clip, list_clips, store_transcript};
use super::transcript_cleanup::clean_segment_text;
use crate::audio::{decode_recording, encode_wav, split_at_pauses};
use crate::config::Config;
use crate::error::ApiResult;
use crate::essays::model::EssayRow;
use crate::essays::repository::{find_essay, lock_essay, record_change};
use crate::essays::segmentation::get_sentence_separator;
use crate::inference::transcription::transcribe_wav;
use crate::jobs::{self, Job, JobOptions, Lease};
use crate::language::Language;
use crate::limits::TRANSCRIPT_MAX_LENGTH;
use crate::media::{FileKind, MediaKey};
use crate::schema::memory_clips;
use crate::state::AppState;

type Outcome = Result<String, TranscriptFailureReason>;

#[derive(Clone, Copy, Serialize, Deserialize)]
pub struct TranscribeClip {
    user_id: Uuid,
    essay_id: Uuid,
    clip_id: Uuid,
}

/// Marks the clip as pending, and replaces any job that is working on it.
pub fn enqueue_transcription(
    connection: &mut PgConnection,
    essay: &EssayRow,
    clip_id: Uuid,
) -> ApiResult<()> {
    diesel::update(memory_clips::table.find(clip_id))
        .set((
            memory_clips::transcript_status.eq(TranscriptStatus::Pending),
            memory_clips::failure_reason.eq(None::<TranscriptFailureReason>),
            memory_clips::transcript.eq(""),
            memory_clips::word_count.eq(0),
            memory_clips::follow_up_questions.eq(serde_json::json!([])),
        ))
        .execute(connection)?;
    jobs::cancel(connection, essay.user_id, clip_id)?;
    let job = TranscribeClip {
        user_id: essay.user_id,
        essay_id: essay.id,
        clip_id,
    };
    let options = JobOptions {
        user_id: essay.user_id,
        subject_ids: vec![essay.id, clip_id],
        priority_at: Utc::now(),
    };
    jobs::enqueue(connection, &job, options)
}

pub fn transcribe_unedited_clips(connection: &mut PgConnection, essay: &EssayRow) -> ApiResult<()> {
    for clip in list_clips(connection, essay.id)? {
        if !clip.is_transcript_edited {
            enqueue_transcription(connection, essay, clip.id)?;
        }
    }
    Ok(())
}

impl Job for TranscribeClip {
    const KIND: &'static str = "transcribe_clip";

    fn get_capacity(config: &Config) -> usize {
        config.inference.transcription.concurrency
    }

    async fn run(&self, state: &Arc<AppState>, lease: &Lease) -> ApiResult<()> {
        let (job, lease) = (*self, *lease);
        let records = state.database.run(move |connection| {
            Ok((
                find_essay(connection, job.user_id, job.essay_id)?,
                find_clip(connection, job.user_id, job.clip_id)?,
            ))
        });
        let (essay, clip) = records.await?;
        let (TranscriptStatus::Pending, Some(audio_key)) = (clip.transcript_status, clip.audio_key)
        else {
            return Ok(());
        };
        let outcome = match prepare_segments(state, &audio_key).await? {
            Some(segments) => transcribe_segments(state, segments, essay.language).await,
            None => Err(TranscriptFailureReason::AudioUnreadable),
        };
        state
            .database
            .transaction(move |connection| {
                let essay = lock_essay(connection, job.user_id, job.essay_id)?;
                lease.verify(connection)?;
                job.store_outcome(connection, &essay, outcome)
            })
            .await
    }

    fn record_failure(&self, connection: &mut PgConnection) -> ApiResult<()> {
        let essay = lock_essay(connection, self.user_id, self.essay_id)?;
        self.store_outcome(
            connection,
            &essay,
            Err(TranscriptFailureReason::InferenceUnavailable),
        )
    }
}

impl TranscribeClip {
    fn store_outcome(
        &self,
        connection: &mut PgConnection,
        essay: &EssayRow,
        outcome: Outcome,
    ) -> ApiResult<()> {
        if find_clip(connection, self.user_id, self.clip_id)?.transcript_status
            != TranscriptStatus::Pending
        {
            return Ok(());
        }
        match outcome {
            Ok(transcript) => {
                store_transcript(connection, self.clip_id, &transcript)?;
                enqueue_follow_up_questions(connection, essay, self.clip_id)?;
            }
            Err(reason) => {
                tracing::info!(clip_id = %self.clip_id, ?reason, "transcription failed");
                diesel::update(memory_clips::table.find(self.clip_id))
                    .set((
                        memory_clips::transcript_status.eq(TranscriptStatus::Failed),
                        memory_clips::failure_reason.eq(reason),
                    ))
                    .execute(connection)?;
            }
        }
        record_change(connection, essay)
    }
}

/// Returns the audible segments as WAV files, or `None` if the recording cannot be decoded.
async fn prepare_segments(
    state: &AppState,
    audio_key: &MediaKey,
) -> ApiResult<Option<Vec<Vec<u8>>>> {
    let content = state.storage.read(FileKind::Recording, audio_key).await?;
    let concurrency = state.inference.transcription.concurrency();
    state
        .cpu
        .run(move || {
            let samples = decode_recording(content, CLIP_MAX_DURATION).ok();
            Ok(samples.map(|samples| {
                split_at_pauses(&samples, concurrency)
                    .into_iter()
                    .map(encode_wav)
                    .collect()
            }))
        })
        .await
}

async fn transcribe_segments(
    state: &AppState,
    segments: Vec<Vec<u8>>,
    language: Language,
) -> Outcome {
    let texts: Vec<String> = stream::iter(segments)
        .map(|wav| transcribe_segment(state, wav, language))
        .buffered(state.inference.transcription.concurrency())
        .try_collect()
        .await?;
    let spoken_texts: Vec<String> = texts
        .iter()
        .filter_map(|text| clean_segment_text(text))
        .collect();
    let transcript = spoken_texts.join(get_sentence_separator(language));
    match transcript.chars().count() {
        0 => Err(TranscriptFailureReason::NoSpeech),
        1..=TRANSCRIPT_MAX_LENGTH => Ok(transcript),
        // Nobody says this much in ten minutes.
        _ => Err(TranscriptFailureReason::InferenceUnavailable),
    }
}

/// The timeout is per segment, so that a slow server can still work through a long clip.
async fn transcribe_segment(state: &AppState, wav: Vec<u8>, language: Language) -> Outcome {
    let request = transcribe_wav(&state.inference.transcription, wav, language);
    tokio::time::timeout(state.config.generation_timeout, request)
        .await
        .map_err(|_| TranscriptFailureReason::Timeout)?
        .map_err(|_| TranscriptFailureReason::InferenceUnavailable)
}
