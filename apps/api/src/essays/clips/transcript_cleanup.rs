//! Removes what a speech model wrote although nobody said it.

use std::sync::LazyLock;

use regex::{Regex, RegexBuilder};

use crate::essays::segmentation::{collapse_whitespace, split_tokens};
use crate::text::normalize_text;

/// People repeat themselves two or three times; a decoder that is stuck goes on.
const MIN_LOOP_REPETITION_COUNT: usize = 6;
const MAX_LOOP_TOKEN_COUNT: usize = 60;

static INVENTED_PHRASES: LazyLock<Regex> = LazyLock::new(|| {
    RegexBuilder::new(include_str!("invented_phrases.regex"))
        .ignore_whitespace(true)
        .build()
        .expect("the bundled phrase list is a valid pattern")
});

/// Labels of sounds, such as `[BLANK_AUDIO]`.
static SOUND_LABELS: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"\[[^\]]{0,30}\]|^\s*[(（][^)）]{0,30}[)）]\s*$|♪").expect("the pattern is valid")
});

/// Returns the speech in one segment's transcription, or `None` if it has none.
pub fn clean_segment_text(raw_text: &str) -> Option<String> {
    let text = collapse_whitespace(&SOUND_LABELS.replace_all(&normalize_text(raw_text), " "));
    let text = collapse_loops(&text);
    let letters: String = text
        .to_lowercase()
        .chars()
        .filter(|letter| letter.is_alphanumeric())
        .collect();
    (!letters.is_empty() && !INVENTED_PHRASES.is_match(&letters)).then_some(text)
}

/// Keeps one occurrence of each phrase that loops.
fn collapse_loops(text: &str) -> String {
    // With this space the last repetition ends as the others do.
    let text = format!("{text} ");
    let tokens = split_tokens(&text);
    let mut remaining = tokens.as_slice();
    let mut output = String::new();
    while !remaining.is_empty() {
        let (phrase_length, repetition_count) = find_leading_loop(remaining).unwrap_or((1, 1));
        output.extend(remaining[..phrase_length].iter().copied());
        remaining = &remaining[phrase_length * repetition_count..];
    }
    output.trim_end().to_owned()
}

/// Returns the token count of the phrase and its repetition count.
fn find_leading_loop(tokens: &[&str]) -> Option<(usize, usize)> {
    (1..=MAX_LOOP_TOKEN_COUNT.min(tokens.len())).find_map(|length| {
        let count = tokens
            .chunks_exact(length)
            .take_while(|chunk| *chunk == &tokens[..length])
            .count();
        (count >= MIN_LOOP_REPETITION_COUNT).then_some((length, count))
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn an_invented_closing_line_is_dropped() {
        for text in [
            " Thanks for watching!\n",
            "시청해주셔서 감사합니다.",
            "시청해 주셔서 감사합니다. 구독과 좋아요 부탁드립니다.",
            "字幕由Amara.org社区提供",
            "ご視聴ありがとうございました",
            "[BLANK_AUDIO]",
            "(音楽)",
            "...",
        ] {
            assert_eq!(clean_segment_text(text), None, "{text}");
        }
    }

    #[test]
    fn spoken_thanks_stay() {
        for text in [
            "Thank you.",
            "감사합니다.",
            "谢谢。",
            "She said thanks for watching the baby.",
        ] {
            assert_eq!(clean_segment_text(text).as_deref(), Some(text));
        }
    }

    #[test]
    fn a_loop_is_reduced_to_one_occurrence() {
        let english = format!("We left. {}", "I don't know. ".repeat(12));
        assert_eq!(
            clean_segment_text(&english).unwrap(),
            "We left. I don't know."
        );
        assert_eq!(
            clean_segment_text(&"我不知道。".repeat(12)).unwrap(),
            "我不知道。"
        );
    }

    #[test]
    fn repetition_for_emphasis_stays() {
        let text = "It was very, very, very cold.";
        assert_eq!(clean_segment_text(text).unwrap(), text);
    }

    #[test]
    fn line_breaks_between_recognized_phrases_become_spaces() {
        assert_eq!(
            clean_segment_text(" We left\n at dawn.\n").unwrap(),
            "We left at dawn."
        );
    }
}
