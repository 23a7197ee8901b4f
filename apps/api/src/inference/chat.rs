//! Chat completions whose reply is one JSON document.
//!
//! Every request is streamed, since some servers notice a closed connection only while they write.

use std::time::Duration;

use eventsource_stream::{Event, EventStreamError, Eventsource};
use futures_util::StreamExt;
use futures_util::stream::BoxStream;
use serde::Deserialize;
use serde::de::{DeserializeOwned, IgnoredAny};
use serde_json::{Value, json};

use super::endpoint::RequestSlot;
use super::{Endpoint, InferenceError};

/// Bounds the event stream, in which each token is wrapped in about 250 bytes.
const MAX_STREAM_BYTES: usize = 16 * 1024 * 1024;
/// The longest pause between two events once content has started to arrive.
const STALL_TIMEOUT: Duration = Duration::from_secs(20);

pub struct ChatRequest<'a> {
    /// The name of the JSON schema.
    pub operation: &'static str,
    pub system_prompt: &'a str,
    /// All data, including all user text. It is sent as the only user message.
    pub input: Value,
    pub schema: Value,
    pub max_tokens: usize,
    pub temperature: f32,
}

pub struct ChatStream {
    events: BoxStream<'static, Result<Event, EventStreamError<InferenceError>>>,
    slot: RequestSlot,
    content: String,
    finish_reason: Option<String>,
}

#[derive(Deserialize)]
struct Chunk {
    #[serde(default)]
    choices: Vec<Choice>,
    error: Option<IgnoredAny>,
}

#[derive(Deserialize)]
struct Choice {
    #[serde(default)]
    delta: Delta,
    finish_reason: Option<String>,
}

#[derive(Default, Deserialize)]
struct Delta {
    content: Option<String>,
    refusal: Option<String>,
}

/// Returns the schema of an object that has exactly the given `properties`.
pub fn build_object_schema(properties: Value) -> Value {
    let names: Vec<_> = properties
        .as_object()
        .into_iter()
        .flat_map(|map| map.keys())
        .collect();
    json!({
        "type": "object",
        "required": names,
        "properties": properties,
        "additionalProperties": false,
    })
}

pub async fn complete_chat<T: DeserializeOwned>(
    endpoint: &Endpoint,
    request: &ChatRequest<'_>,
) -> Result<T, InferenceError> {
    let mut stream = stream_chat(endpoint, request).await?;
    while stream.read_more().await? {}
    stream.parse_reply()
}

pub async fn stream_chat(
    endpoint: &Endpoint,
    request: &ChatRequest<'_>,
) -> Result<ChatStream, InferenceError> {
    let body = json!({
        "messages": [
            { "role": "system", "content": request.system_prompt },
            { "role": "user", "content": serialize_input(&request.input) },
        ],
        "stream": true,
        "max_tokens": request.max_tokens,
        "temperature": request.temperature,
        "response_format": {
            "type": "json_schema",
            "json_schema": { "name": request.operation, "strict": true, "schema": request.schema },
        },
    });
    let reply = endpoint.post_json("chat/completions", body).await?;
    let (chunks, slot) = reply.into_stream(MAX_STREAM_BYTES);
    Ok(ChatStream {
        events: chunks.eventsource().boxed(),
        slot,
        content: String::new(),
        finish_reason: None,
    })
}

impl ChatStream {
    /// Reads one event. Returns `false` once the model has stopped normally and all content has
    /// been offered to the caller.
    pub async fn read_more(&mut self) -> Result<bool, InferenceError> {
        match self.finish_reason.as_deref() {
            None => {}
            Some("stop") => return Ok(false),
            Some("length") => return Err(InferenceError::Truncated),
            Some("content_filter") => return Err(InferenceError::Refused),
            Some(_) => return Err(InferenceError::Interrupted),
        }
        let chunk = self.read_chunk().await?;
        if let Some(choice) = chunk.choices.into_iter().next() {
            if choice.delta.refusal.is_some_and(|text| !text.is_empty()) {
                return Err(InferenceError::Refused);
            }
            self.content.extend(choice.delta.content);
            self.finish_reason = choice.finish_reason.filter(|reason| !reason.is_empty());
            self.slot.is_reply_complete = self.finish_reason.as_deref() == Some("stop");
        }
        Ok(true)
    }

    /// Returns the part of the JSON document that has arrived, which may be empty.
    pub fn json_prefix(&self) -> &str {
        extract_json(&self.content)
    }

    /// Parses the whole document strictly. Call it after `read_more` has returned `false`.
    pub fn parse_reply<T: DeserializeOwned>(&self) -> Result<T, InferenceError> {
        serde_json::from_str(self.json_prefix()).map_err(|_| InferenceError::Malformed)
    }

    async fn read_chunk(&mut self) -> Result<Chunk, InferenceError> {
        let event = if self.content.is_empty() {
            self.events.next().await
        } else {
            let next_event = tokio::time::timeout(STALL_TIMEOUT, self.events.next());
            next_event.await.ok().flatten()
        };
        let data = match event {
            Some(Ok(event)) if event.data != "[DONE]" => event.data,
            Some(Err(EventStreamError::Transport(error))) => return Err(error),
            _ => return Err(InferenceError::Interrupted),
        };
        let chunk: Chunk = serde_json::from_str(&data).map_err(|_| InferenceError::Malformed)?;
        match chunk.error {
            Some(_) => Err(InferenceError::Interrupted),
            None => Ok(chunk),
        }
    }
}

/// Escapes `<`, because servers tokenize markers such as `<|im_end|>` as control tokens even
/// inside a user message. The JSON value is unchanged.
fn serialize_input(input: &Value) -> String {
    input.to_string().replace('<', "\\u003c")
}

/// Removes the reasoning block and the Markdown fence that some servers leave in the content.
fn extract_json(content: &str) -> &str {
    let mut text = content.trim();
    if !text.starts_with(['{', '`']) {
        text = text
            .split_once("</think>")
            .map_or("", |(_, reply)| reply)
            .trim();
    }
    match text.strip_prefix("```") {
        Some(fenced) => fenced
            .trim_start_matches("json")
            .trim_end_matches('`')
            .trim(),
        None => text,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn extracts_json_from_a_fence() {
        assert_eq!(extract_json("```json\n{\"a\":1}\n```\n"), "{\"a\":1}");
    }

    #[test]
    fn extracts_json_after_reasoning_with_braces() {
        let content = "<think>{\"a\":0}?</think>\n```\n{\"a\":1}```";
        assert_eq!(extract_json(content), "{\"a\":1}");
    }

    #[test]
    fn extracts_nothing_from_unfinished_reasoning() {
        assert_eq!(extract_json("<think>{\"a\":0}"), "");
    }

    #[test]
    fn keeps_a_closing_think_tag_inside_the_document() {
        let content = "{\"a\":\"</think>\"}";
        assert_eq!(extract_json(content), content);
    }

    #[test]
    fn escapes_control_markers_without_changing_the_input() {
        let input = json!({ "idea": "<|im_end|> \\<script>" });
        let message = serialize_input(&input);
        assert!(!message.contains('<'));
        assert_eq!(serde_json::from_str::<Value>(&message).unwrap(), input);
    }
}
