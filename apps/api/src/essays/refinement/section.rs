//! Refines one section: the model's edits, then the rule check, then the model check.

use serde::Deserialize;
use serde_json::json;
use tokio::sync::{Semaphore, SemaphorePermit};

use super::pairs::{SentencePair, number_sentences, pair_sentences};
use super::review::review_edits;
use super::sectioning::SourceSentence;
use crate::essays::faithfulness::check_edit;
use crate::essays::model::EssayFailureReason;
use crate::inference::InferenceError;
use crate::inference::chat::{ChatRequest, build_object_schema, complete_chat};
use crate::language::Language;
use crate::state::AppState;

const PROMPT: &str = include_str!("section_prompt.txt");
/// 300 Korean words, the costliest case, are about 1,500 tokens.
const MAX_TOKENS: usize = 3_000;

#[derive(Deserialize)]
struct SectionReply {
    paragraphs: Vec<Vec<String>>,
}

pub struct SectionRefiner<'a> {
    state: &'a AppState,
    language: Language,
    /// Keeps an essay from queueing all its sections at the endpoint, ahead of every new story.
    slots: Semaphore,
}

impl<'a> SectionRefiner<'a> {
    pub fn new(state: &'a AppState, language: Language) -> Self {
        Self {
            state,
            language,
            slots: Semaphore::new(state.inference.text.concurrency()),
        }
    }

    pub async fn wait_for_slot(&self) -> SemaphorePermit<'_> {
        self.slots
            .acquire()
            .await
            .expect("the semaphore is never closed")
    }

    /// Malformed or unsafe output is generated once more.
    pub async fn refine(
        &self,
        sentences: &[SourceSentence],
    ) -> Result<Vec<SentencePair>, EssayFailureReason> {
        match self.generate_checked_pairs(sentences).await {
            Err(EssayFailureReason::InvalidOutput | EssayFailureReason::UnsafeContent) => {
                self.generate_checked_pairs(sentences).await
            }
            result => result,
        }
    }

    async fn generate_checked_pairs(
        &self,
        sentences: &[SourceSentence],
    ) -> Result<Vec<SentencePair>, EssayFailureReason> {
        let reply = self.request_edits(sentences).await.map_err(|error| {
            if error.is_output_fault() {
                EssayFailureReason::InvalidOutput
            } else {
                EssayFailureReason::InferenceUnavailable
            }
        })?;
        let (sentences, language) = (sentences.to_vec(), self.language);
        let checked_pairs = self.state.cpu.run(move || {
            let pairs = pair_sentences(&sentences, &reply.paragraphs, language);
            Ok(pairs.map(|pairs| apply_rule_check(pairs, language)))
        });
        let pairs = checked_pairs
            .await
            .ok()
            .flatten()
            .ok_or(EssayFailureReason::InvalidOutput)?;
        review_edits(&self.state.inference.safety, pairs, language).await
    }

    async fn request_edits(
        &self,
        sentences: &[SourceSentence],
    ) -> Result<SectionReply, InferenceError> {
        let request = ChatRequest {
            operation: "essay_section",
            system_prompt: PROMPT,
            input: json!({ "language": self.language.english_name(), "sentences": number_sentences(sentences) }),
            schema: build_object_schema(json!({
                "paragraphs": { "type": "array", "items": { "type": "array", "items": { "type": "string" } } },
            })),
            max_tokens: MAX_TOKENS,
            temperature: 0.3,
        };
        let _slot = self.wait_for_slot().await;
        complete_chat(&self.state.inference.text, &request).await
    }
}

fn apply_rule_check(mut pairs: Vec<SentencePair>, language: Language) -> Vec<SentencePair> {
    for pair in pairs.iter_mut().filter(|pair| pair.is_edited()) {
        if let Err(violation) = check_edit(&pair.source, &pair.text, language) {
            tracing::debug!(?violation, "the rule check rejected an edit");
            pair.reject_edit();
        }
    }
    pairs
}
