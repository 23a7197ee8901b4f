//! The content-safety check for text that a child will hear or that describes an illustration.

use serde::Deserialize;
use serde_json::json;

use super::chat::{ChatRequest, build_object_schema, complete_chat};
use super::{Endpoint, InferenceError};

const POLICY: &str = include_str!("safety_policy.txt");
/// Leaves room for a model that reasons before it answers.
const MAX_TOKENS: usize = 512;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Verdict {
    Safe,
    Unsafe,
}

#[derive(Deserialize)]
struct SafetyReply {
    verdict: Verdict,
}

/// Returns one verdict for all of `texts`. An unusable reply is requested once more and is then
/// an error, never `Safe`.
pub async fn check_safety(
    endpoint: &Endpoint,
    child_age: i32,
    texts: &[&str],
) -> Result<Verdict, InferenceError> {
    let request = ChatRequest {
        operation: "safety_verdict",
        system_prompt: POLICY,
        input: json!({ "childAge": child_age, "texts": texts }),
        schema: build_object_schema(json!({
            "verdict": { "type": "string", "enum": ["safe", "unsafe"] },
        })),
        max_tokens: MAX_TOKENS,
        temperature: 0.0,
    };
    let reply: SafetyReply = match complete_chat(endpoint, &request).await {
        Err(error) if error.is_output_fault() => complete_chat(endpoint, &request).await?,
        result => result?,
    };
    Ok(reply.verdict)
}
