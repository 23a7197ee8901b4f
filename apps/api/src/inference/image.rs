//! Image generation, with or without a reference image.

use base64::Engine;
use base64::engine::general_purpose::STANDARD;
use bytes::Bytes;
use serde::Deserialize;
use serde_json::json;

use super::{FilePart, Inference, InferenceError};

const MAX_REPLY_BYTES: usize = 32 * 1024 * 1024;

#[derive(Deserialize)]
struct ImageReply {
    data: Vec<EncodedImage>,
}

/// A `url` in the reply is never followed.
#[derive(Deserialize)]
struct EncodedImage {
    b64_json: String,
}

/// Returns the image as the server encoded it. The caller must decode and re-encode it, because
/// some servers embed the prompt as metadata.
pub async fn generate_image(
    inference: &Inference,
    prompt: &str,
    reference_jpeg: Option<Bytes>,
) -> Result<Vec<u8>, InferenceError> {
    let fields = json!({
        // sd-server reads options from `<...>` in the prompt, and LocalAI splits the prompt at `|`.
        "prompt": prompt.replace(['<', '>', '|'], " "),
        "n": 1,
        "size": inference.image_size,
        "response_format": "b64_json",
        "seed": rand::random_range(0..i32::MAX),
    });
    let reply = match reference_jpeg {
        None => {
            inference
                .image
                .post_json("images/generations", fields)
                .await?
        }
        Some(content) => {
            let file = FilePart {
                field_name: "image",
                file_name: "reference.jpg",
                content_type: "image/jpeg",
                content,
            };
            inference
                .image
                .post_multipart("images/edits", fields, file)
                .await?
        }
    };
    let ImageReply { data } = reply.read_json(MAX_REPLY_BYTES).await?;
    let image = data.first().ok_or(InferenceError::Malformed)?;
    STANDARD
        .decode(&image.b64_json)
        .map_err(|_| InferenceError::Malformed)
}
