//! The essay's title, which also consists of the speaker's words.

use std::time::Duration;

use serde::Deserialize;
use serde_json::json;

use super::sectioning::SourceSentence;
use crate::essays::faithfulness::is_drawn_from;
use crate::essays::segmentation::{
    collapse_whitespace, get_sentence_separator, split_sentences, split_tokens,
};
use crate::inference::chat::{ChatRequest, build_object_schema, complete_chat};
use crate::language::Language;
use crate::limits::TITLE_MAX_LENGTH;
use crate::state::AppState;
use crate::text::normalize_text;

const PROMPT: &str = include_str!("title_prompt.txt");
/// A missing title must not cost a finished essay its deadline.
const TIMEOUT: Duration = Duration::from_secs(15);
const OPENING_WORD_COUNT: usize = 6;

#[derive(Deserialize)]
struct TitleReply {
    title: String,
}

/// Returns `None` if the model gives no title, or one with a word that the speaker did not use.
pub async fn generate_title(
    state: &AppState,
    sentences: &[SourceSentence],
    language: Language,
) -> Option<String> {
    let texts: Vec<&str> = sentences
        .iter()
        .map(|sentence| sentence.text.as_str())
        .collect();
    let text = texts.join(get_sentence_separator(language));
    let request = ChatRequest {
        operation: "essay_title",
        system_prompt: PROMPT,
        input: json!({ "language": language.english_name(), "text": text }),
        schema: build_object_schema(json!({ "title": { "type": "string" } })),
        max_tokens: 256,
        temperature: 0.3,
    };
    let reply: TitleReply =
        tokio::time::timeout(TIMEOUT, complete_chat(&state.inference.text, &request))
            .await
            .ok()?
            .ok()?;
    let title = collapse_whitespace(&normalize_text(&reply.title));
    let checked_title = state.cpu.run(move || {
        let is_valid =
            title.chars().count() <= TITLE_MAX_LENGTH && is_drawn_from(&title, &text, language);
        Ok(is_valid.then_some(title))
    });
    checked_title.await.ok().flatten()
}

/// The title when the model gives none.
pub fn take_opening_words(body: &str) -> String {
    let first_sentence = split_sentences(body).into_iter().next().unwrap_or_default();
    let title: String = split_tokens(&first_sentence)
        .split_inclusive(|token| token.contains(char::is_alphanumeric))
        .take(OPENING_WORD_COUNT)
        .flatten()
        .flat_map(|token| token.chars())
        .take(TITLE_MAX_LENGTH)
        .collect();
    title
        .trim_matches(|character: char| !character.is_alphanumeric())
        .to_owned()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn the_opening_words_are_at_most_six() {
        let title = take_opening_words("We had a persimmon tree right by the gate.");
        assert_eq!(title, "We had a persimmon tree right");
    }

    #[test]
    fn the_opening_words_end_with_the_first_sentence() {
        assert_eq!(take_opening_words("我卖鱼。老伴管账。"), "我卖鱼");
    }
}
