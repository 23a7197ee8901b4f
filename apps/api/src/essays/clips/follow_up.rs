//! The job that suggests what to tell next. It is best effort: the app has questions of its own.

use std::sync::Arc;

use chrono::Utc;
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use serde_json::json;
use uuid::Uuid;

use super::model::MemoryClip;
use super::repository::find_clip;
use crate::config::Config;
use crate::error::ApiResult;
use crate::essays::model::EssayRow;
use crate::essays::repository::{find_essay, lock_essay, publish_essay_event};
use crate::inference::Inference;
use crate::inference::chat::{ChatRequest, build_object_schema, complete_chat};
use crate::inference::safety::{Verdict, check_safety};
use crate::jobs::{self, Job, JobOptions, Lease};
use crate::language::Language;
use crate::limits::{CHILD_MAX_AGE, CLIP_QUESTION_MAX_LENGTH};
use crate::schema::memory_clips;
use crate::state::AppState;
use crate::text::{is_written_in, normalize_text};

const PROMPT: &str = include_str!("follow_up_prompt.txt");
const QUESTION_COUNT: usize = 2;
/// The end of a long transcript is enough to ask about, and it fits a small context window.
const EXCERPT_MAX_LENGTH: usize = 2_000;

#[derive(Clone, Copy, Serialize, Deserialize)]
pub struct SuggestFollowUpQuestions {
    user_id: Uuid,
    essay_id: Uuid,
    clip_id: Uuid,
}

#[derive(Deserialize)]
struct QuestionsReply {
    questions: [String; QUESTION_COUNT],
}

pub fn enqueue_follow_up_questions(
    connection: &mut PgConnection,
    essay: &EssayRow,
    clip_id: Uuid,
) -> ApiResult<()> {
    let job = SuggestFollowUpQuestions {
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

impl Job for SuggestFollowUpQuestions {
    const KIND: &'static str = "suggest_follow_up_questions";

    /// A third of the text requests, so that suggestions never crowd out stories and essays.
    fn get_capacity(config: &Config) -> usize {
        config.inference.text.concurrency.div_ceil(3)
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
        let request = generate_questions(&state.inference, &clip, essay.language);
        let Ok(Some(questions)) =
            tokio::time::timeout(state.config.generation_timeout, request).await
        else {
            return Ok(());
        };
        state
            .database
            .transaction(move |connection| {
                let essay = lock_essay(connection, job.user_id, job.essay_id)?;
                lease.verify(connection)?;
                diesel::update(memory_clips::table.find(job.clip_id))
                    .set(memory_clips::follow_up_questions.eq(json!(questions)))
                    .execute(connection)?;
                publish_essay_event(&essay)
            })
            .await
    }
}

async fn generate_questions(
    inference: &Inference,
    clip: &MemoryClip,
    language: Language,
) -> Option<[String; QUESTION_COUNT]> {
    let skipped_length = clip
        .transcript
        .chars()
        .count()
        .saturating_sub(EXCERPT_MAX_LENGTH);
    let excerpt: String = clip.transcript.chars().skip(skipped_length).collect();
    let request = ChatRequest {
        operation: "essay_questions",
        system_prompt: PROMPT,
        input: json!({ "language": language.english_name(), "question": clip.question, "transcript": excerpt }),
        schema: build_object_schema(json!({
            "questions": { "type": "array", "items": { "type": "string" }, "minItems": QUESTION_COUNT, "maxItems": QUESTION_COUNT },
        })),
        max_tokens: 512,
        temperature: 0.7,
    };
    let reply: QuestionsReply = complete_chat(&inference.text, &request).await.ok()?;
    let questions = reply.questions.map(|question| normalize_text(&question));
    let texts = questions.each_ref().map(String::as_str);
    let has_valid_lengths = texts
        .iter()
        .all(|text| (1..=CLIP_QUESTION_MAX_LENGTH).contains(&text.chars().count()));
    if !has_valid_lengths || !is_written_in(&texts.join(" "), language, &[]) {
        return None;
    }
    // The questions are the model's own words, on a phone that children use too.
    let verdict = check_safety(&inference.safety, CHILD_MAX_AGE as i32, &texts)
        .await
        .ok()?;
    (verdict == Verdict::Safe).then_some(questions)
}
