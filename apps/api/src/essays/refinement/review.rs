//! The model check: changes of meaning that the rules cannot see, and the safety of what was added.

use serde::Deserialize;
use serde_json::json;

use super::pairs::SentencePair;
use crate::essays::model::EssayFailureReason;
use crate::inference::Endpoint;
use crate::inference::chat::{ChatRequest, build_object_schema, complete_chat};
use crate::inference::safety::Verdict;
use crate::language::Language;

const PROMPT: &str = include_str!("review_prompt.txt");

#[derive(Deserialize)]
struct ReviewReply {
    unfaithful: Vec<usize>,
    verdict: Verdict,
}

/// Returns `pairs` with each unfaithful edit replaced by its source.
pub async fn review_edits(
    endpoint: &Endpoint,
    mut pairs: Vec<SentencePair>,
    language: Language,
) -> Result<Vec<SentencePair>, EssayFailureReason> {
    let edits: Vec<_> = (1..)
        .zip(&pairs)
        .filter(|(_, pair)| pair.is_edited())
        .map(|(number, pair): (usize, _)| json!({ "number": number, "source": pair.source, "edited": pair.text }))
        .collect();
    if edits.is_empty() {
        return Ok(pairs);
    }
    let request = ChatRequest {
        operation: "essay_review",
        system_prompt: PROMPT,
        input: json!({ "language": language.english_name(), "edits": edits }),
        schema: build_object_schema(json!({
            "unfaithful": { "type": "array", "items": { "type": "integer" } },
            "verdict": { "type": "string", "enum": ["safe", "unsafe"] },
        })),
        max_tokens: 1_024,
        temperature: 0.0,
    };
    let reply: ReviewReply = match complete_chat(endpoint, &request).await {
        Err(error) if error.is_output_fault() => complete_chat(endpoint, &request).await,
        result => result,
    }
    .map_err(|_| EssayFailureReason::SafetyUnavailable)?;
    if reply.verdict != Verdict::Safe {
        return Err(EssayFailureReason::UnsafeContent);
    }
    for (number, pair) in (1..).zip(&mut pairs) {
        if pair.is_edited() && reply.unfaithful.contains(&number) {
            pair.reject_edit();
        }
    }
    Ok(pairs)
}
