//! Speech to text.

use serde::Deserialize;
use serde_json::json;

use super::{Endpoint, FilePart, InferenceError};
use crate::language::Language;

/// A minute of speech is a few kilobytes of text.
const MAX_REPLY_BYTES: usize = 256 * 1024;

#[derive(Deserialize)]
struct TranscriptionReply {
    text: String,
}

/// Returns the model's text for `wav`, which may be empty.
pub async fn transcribe_wav(
    endpoint: &Endpoint,
    wav: Vec<u8>,
    language: Language,
) -> Result<String, InferenceError> {
    let fields = json!({ "language": language.code(), "response_format": "json" });
    let file = FilePart {
        field_name: "file",
        file_name: "speech.wav",
        content_type: "audio/wav",
        content: wav.into(),
    };
    let reply = endpoint
        .post_multipart("audio/transcriptions", fields, file)
        .await?;
    Ok(reply
        .read_json::<TranscriptionReply>(MAX_REPLY_BYTES)
        .await?
        .text)
}
