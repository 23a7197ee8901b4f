//! The translation request and its checks.

use serde::Deserialize;
use serde_json::{Value, json};

use super::repository::PassageRecord;
use crate::inference::Inference;
use crate::inference::chat::{ChatRequest, build_object_schema, complete_chat};
use crate::language::Language;
use crate::stories::fault::{Fault, generate_with_one_retry, require_safe};
use crate::stories::prompts;
use crate::stories::records::StoryRecord;
use crate::stories::writing::PageRules;
use crate::text::normalize_text;

const MAX_TOKENS_PER_SOURCE_CHARACTER: usize = 3;
const BASE_MAX_TOKENS: usize = 512;
const TEMPERATURE: f32 = 0.3;

#[derive(Clone)]
pub struct Passage {
    pub source_text: String,
    pub translation: PassageRecord,
}

#[derive(Deserialize)]
struct TranslationReply {
    texts: Vec<String>,
}

/// Returns one checked text for each of `passages`. They share one request, with `book` as
/// context, so that names and refrains are translated consistently.
pub async fn translate_passages(
    inference: &Inference,
    story: &StoryRecord,
    language: Language,
    book: &[Passage],
    passages: &[Passage],
) -> Result<Vec<String>, Fault> {
    let source_texts: Vec<_> = passages
        .iter()
        .map(|passage| passage.source_text.as_str())
        .collect();
    let nonempty_texts: Vec<_> = source_texts
        .iter()
        .copied()
        .filter(|text| !text.is_empty())
        .collect();
    let mut translated_texts = Vec::new().into_iter();
    if !nonempty_texts.is_empty() {
        let translate = || request_translation(inference, story, language, book, &nonempty_texts);
        translated_texts = generate_with_one_retry(translate).await?.into_iter();
    }
    let take_text = |source_text: &str| {
        (!source_text.is_empty())
            .then(|| translated_texts.next())
            .flatten()
    };
    Ok(source_texts
        .into_iter()
        .map(take_text)
        .map(Option::unwrap_or_default)
        .collect())
}

async fn request_translation(
    inference: &Inference,
    story: &StoryRecord,
    language: Language,
    book: &[Passage],
    source_texts: &[&str],
) -> Result<Vec<String>, Fault> {
    let source_length: usize = source_texts.iter().map(|text| text.chars().count()).sum();
    let request = ChatRequest {
        operation: "story_translation",
        system_prompt: &[prompts::TRANSLATION, prompts::get_language_guide(language)].join("\n"),
        input: json!({
            "sourceLanguage": story.language,
            "targetLanguage": language,
            "child": story.premise.child,
            "storytellerName": story.premise.get_storyteller_name(),
            "book": book.iter().map(describe_passage).collect::<Vec<_>>(),
            "texts": source_texts,
        }),
        schema: build_object_schema(json!({
            "texts": {
                "type": "array",
                "minItems": source_texts.len(),
                "maxItems": source_texts.len(),
                "items": { "type": "string", "minLength": 1 },
            },
        })),
        max_tokens: BASE_MAX_TOKENS + source_length * MAX_TOKENS_PER_SOURCE_CHARACTER,
        temperature: TEMPERATURE,
    };
    let reply: TranslationReply = complete_chat(&inference.text, &request).await?;
    if reply.texts.len() != source_texts.len() {
        return Err(Fault::WrongPageCount);
    }
    let texts: Vec<_> = reply
        .texts
        .iter()
        .map(|text| normalize_text(text))
        .collect();
    check_texts(inference, story, language, &texts).await?;
    Ok(texts)
}

async fn check_texts(
    inference: &Inference,
    story: &StoryRecord,
    language: Language,
    texts: &[String],
) -> Result<(), Fault> {
    let child_age = story.premise.child.age;
    let rules = PageRules {
        language,
        child_age,
        names: story.list_names(),
    };
    for text in texts {
        if text.is_empty() {
            return Err(Fault::WrongLength);
        }
        rules.validate_language(text)?;
    }
    let texts: Vec<_> = texts.iter().map(String::as_str).collect();
    require_safe(inference, child_age, &texts).await
}

fn describe_passage(passage: &Passage) -> Value {
    let is_current = !passage.translation.is_outdated(&passage.source_text);
    json!({ "text": passage.source_text, "translation": is_current.then_some(&passage.translation.text) })
}
