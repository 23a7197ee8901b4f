//! The start and the two ends of a refinement run. Each takes the essay's locked row.

use chrono::{DateTime, Utc};
use diesel::prelude::*;

use super::job::RefineEssay;
use super::pairs::{SentencePair, compose_body};
use super::section_store::{delete_sections, load_sections, replace_sections};
use super::sectioning::{collect_sentences, split_sections};
use super::title::take_opening_words;
use crate::config::Config;
use crate::database::{get_current_time, to_interval};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::essays::clips::{MemoryClip, TranscriptStatus, list_clips, sum_word_counts};
use crate::essays::model::{EssayFailureReason, EssayRow, EssayStatus, compute_source_digest};
use crate::essays::repository::record_change;
use crate::essays::versions::{EssayText, replace_text};
use crate::jobs::{self, JobOptions};
use crate::limits::{ESSAY_BODY_MAX_LENGTH, ESSAY_MAX_WORDS, ESSAY_MIN_WORDS};
use crate::quota::{self, GenerationKind};
use crate::schema::essays;
use crate::state::AppState;

/// The run works on the transcripts as they are now, so clips may change while it lasts.
pub fn start_run(
    connection: &mut PgConnection,
    config: &Config,
    essay: &EssayRow,
    exclude_pending_clips: bool,
) -> ApiResult<()> {
    if essay.status == EssayStatus::Generating {
        return Ok(());
    }
    essay.require_unfinished()?;
    let clips = list_clips(connection, essay.id)?;
    if !exclude_pending_clips
        && clips
            .iter()
            .any(|clip| clip.transcript_status == TranscriptStatus::Pending)
    {
        return Err(ApiError::new(
            ErrorCode::TranscriptionPending,
            "a clip is still being transcribed",
        ));
    }
    check_transcript_size(&clips)?;
    // The previous run's job may not have removed its row yet.
    jobs::cancel_kind::<RefineEssay>(connection, essay.user_id, essay.id)?;
    quota::reserve_generation(
        connection,
        &config.quotas,
        essay.user_id,
        GenerationKind::Essay,
    )?;

    let sentences = collect_sentences(clips.iter().map(|clip| (clip.id, clip.transcript.as_str())));
    replace_sections(
        connection,
        essay.id,
        &split_sections(&sentences, config.inference.text.concurrency),
    )?;
    let deadline = get_current_time() + to_interval(config.generation_timeout);
    diesel::update(essays::table.find(essay.id))
        .set((
            essays::status.eq(EssayStatus::Generating),
            essays::failure_reason.eq(None::<EssayFailureReason>),
            essays::generation_deadline.eq(deadline.nullable()),
        ))
        .execute(connection)?;
    let job = RefineEssay {
        user_id: essay.user_id,
        essay_id: essay.id,
    };
    let options = JobOptions {
        user_id: essay.user_id,
        subject_ids: vec![essay.id],
        priority_at: Utc::now(),
    };
    jobs::enqueue(connection, &job, options)?;
    record_change(connection, essay)
}

fn check_transcript_size(clips: &[MemoryClip]) -> ApiResult<()> {
    let word_count = sum_word_counts(clips);
    let length: usize = clips
        .iter()
        .map(|clip| clip.transcript.chars().count())
        .sum();
    if word_count < ESSAY_MIN_WORDS {
        let message = format!(
            "the transcripts have {word_count} words, and an essay needs {ESSAY_MIN_WORDS}"
        );
        return Err(
            ApiError::new(ErrorCode::TranscriptTooShort, message).with_limit(ESSAY_MIN_WORDS)
        );
    }
    if word_count > ESSAY_MAX_WORDS || length > ESSAY_BODY_MAX_LENGTH {
        let message = format!(
            "the transcripts exceed {ESSAY_MAX_WORDS} words or {ESSAY_BODY_MAX_LENGTH} characters"
        );
        return Err(
            ApiError::new(ErrorCode::TranscriptTooLong, message).with_limit(ESSAY_MAX_WORDS)
        );
    }
    Ok(())
}

/// Joins the completed sections into the body. An existing title is kept.
pub fn complete_run(
    connection: &mut PgConnection,
    essay: &EssayRow,
    new_title: Option<String>,
) -> ApiResult<()> {
    let sections = load_sections(connection, essay.id)?;
    let sentences = sections.iter().flat_map(|section| &section.sentences);
    let source_digest = compute_source_digest(sentences.map(|sentence| sentence.text.as_str()));
    let pairs: Vec<SentencePair> = sections
        .into_iter()
        .flat_map(|section| section.pairs)
        .flatten()
        .collect();
    let body = compose_body(&pairs, essay.language);
    let title = match new_title {
        _ if !essay.title.is_empty() => essay.title.clone(),
        Some(title) => title,
        None => take_opening_words(&body),
    };
    let sentence_pairs = serde_json::to_value(pairs)?;
    replace_text(
        connection,
        essay,
        EssayText {
            title,
            body,
            is_text_edited: false,
            sentence_pairs,
            source_digest,
        },
    )?;
    delete_sections(connection, essay.id)?;
    end_run(connection, essay, EssayStatus::Ready, None)
}

/// An essay that has an earlier body returns to it.
pub fn fail_run(
    connection: &mut PgConnection,
    essay: &EssayRow,
    reason: EssayFailureReason,
) -> ApiResult<()> {
    if essay.status != EssayStatus::Generating {
        return Ok(());
    }
    tracing::warn!(essay_id = %essay.id, ?reason, "essay refinement failed");
    let status = if essay.is_written() {
        EssayStatus::Ready
    } else {
        EssayStatus::Failed
    };
    end_run(connection, essay, status, Some(reason))
}

fn end_run(
    connection: &mut PgConnection,
    essay: &EssayRow,
    status: EssayStatus,
    failure_reason: Option<EssayFailureReason>,
) -> ApiResult<()> {
    diesel::update(essays::table.find(essay.id))
        .set((
            essays::status.eq(status),
            essays::failure_reason.eq(failure_reason),
            essays::generation_deadline.eq(None::<DateTime<Utc>>),
        ))
        .execute(connection)?;
    record_change(connection, essay)
}

/// The sweep that ends runs which have passed their deadline, on whichever replica they are.
pub fn fail_overdue_essays(_state: &AppState, connection: &mut PgConnection) -> ApiResult<()> {
    let overdue_essays = essays::table
        .filter(essays::generation_deadline.lt(get_current_time().nullable()))
        .select(EssayRow::as_select())
        .for_no_key_update()
        .skip_locked()
        .load(connection)?;
    for essay in overdue_essays {
        jobs::cancel_kind::<RefineEssay>(connection, essay.user_id, essay.id)?;
        fail_run(connection, &essay, EssayFailureReason::Timeout)?;
    }
    Ok(())
}
