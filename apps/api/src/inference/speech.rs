//! Text to speech.

use serde_json::json;

use super::{Endpoint, InferenceError};
use crate::audio::repair_wav_header;

/// About 17 minutes of 24 kHz mono WAV, twice the longest text read slowly.
const MAX_REPLY_BYTES: usize = 48 * 1024 * 1024;

/// Returns `text` as WAV, the only container that every speech server produces.
pub async fn synthesize_speech(
    endpoint: &Endpoint,
    text: &str,
    voice: &str,
) -> Result<Vec<u8>, InferenceError> {
    let body = json!({ "input": text, "voice": voice, "response_format": "wav" });
    let mut wav = endpoint
        .post_json("audio/speech", body)
        .await?
        .read_bytes(MAX_REPLY_BYTES)
        .await?;
    repair_wav_header(&mut wav).map_err(|_| InferenceError::Malformed)?;
    Ok(wav)
}
