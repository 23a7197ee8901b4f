//! Splits transcripts into sentences and tokens.

use icu_segmenter::{SentenceSegmenter, WordSegmenter};

use crate::language::Language;
use crate::text::count_words;

/// A transcript without punctuation is one sentence to ICU, which is too much to check at once.
pub const MAX_SENTENCE_WORD_COUNT: usize = 60;
/// ICU ends a sentence after these.
const ABBREVIATIONS: [&str; 9] = [
    "Mr.", "Mrs.", "Ms.", "Dr.", "St.", "Mt.", "Rev.", "Sgt.", "Prof.",
];

/// Returns what separates two sentences of one paragraph.
pub fn get_sentence_separator(language: Language) -> &'static str {
    match language {
        Language::Ko | Language::En => " ",
        Language::Zh | Language::Ja => "",
    }
}

/// Returns the words, punctuation and whitespace of `text`, which concatenate to `text`.
pub fn split_tokens(text: &str) -> Vec<&str> {
    slice_at(
        text,
        WordSegmenter::new_auto(Default::default()).segment_str(text),
    )
}

/// Returns the sentences of `transcript`, each trimmed and on one line.
pub fn split_sentences(transcript: &str) -> Vec<String> {
    let boundaries = SentenceSegmenter::new(Default::default()).segment_str(transcript);
    slice_at(transcript, boundaries)
        .chunk_by(|previous, _| ends_with_abbreviation(previous))
        .flat_map(|parts| split_long_sentence(&parts.concat()))
        .map(|sentence| collapse_whitespace(&sentence))
        .filter(|sentence| !sentence.is_empty())
        .collect()
}

pub fn collapse_whitespace(text: &str) -> String {
    text.split_whitespace().collect::<Vec<_>>().join(" ")
}

fn slice_at(text: &str, boundaries: impl Iterator<Item = usize>) -> Vec<&str> {
    let boundaries: Vec<usize> = boundaries.collect();
    boundaries
        .windows(2)
        .filter_map(|bounds| text.get(bounds[0]..bounds[1]))
        .collect()
}

fn ends_with_abbreviation(text: &str) -> bool {
    text.split_whitespace()
        .next_back()
        .is_some_and(|word| ABBREVIATIONS.contains(&word))
}

/// Cuts at the first comma in the second half of the word limit, or else at the limit.
fn split_long_sentence(sentence: &str) -> Vec<String> {
    if count_words(sentence) <= MAX_SENTENCE_WORD_COUNT {
        return vec![sentence.to_owned()];
    }
    let mut parts = Vec::new();
    let mut part = String::new();
    let mut word_count = 0;
    for token in split_tokens(sentence) {
        if token.contains(char::is_alphanumeric) {
            let is_after_comma = part.trim_end().ends_with([',', '，', '、']);
            if word_count == MAX_SENTENCE_WORD_COUNT
                || (is_after_comma && word_count >= MAX_SENTENCE_WORD_COUNT / 2)
            {
                parts.push(std::mem::take(&mut part));
                word_count = 0;
            }
            word_count += 1;
        }
        part.push_str(token);
    }
    parts.push(part);
    parts
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    #[test]
    fn a_title_does_not_end_a_sentence() {
        let sentences = split_sentences("We met Mr. Kim. He smiled.");
        assert_eq!(sentences, ["We met Mr. Kim.", "He smiled."]);
    }

    #[test]
    fn sentences_need_no_space_between_them() {
        assert_eq!(
            split_sentences("我卖鱼。老伴管账。"),
            ["我卖鱼。", "老伴管账。"]
        );
    }

    #[test]
    fn a_transcript_without_punctuation_is_cut_at_the_word_limit() {
        let sentences = split_sentences(&"word ".repeat(130));
        let word_counts: Vec<_> = sentences
            .iter()
            .map(|sentence| count_words(sentence))
            .collect();
        assert_eq!(word_counts, [60, 60, 10]);
    }

    #[test]
    fn a_long_sentence_is_cut_after_a_comma() {
        let sentences = split_sentences(&format!(
            "{}end, {}",
            "word ".repeat(40),
            "word ".repeat(40)
        ));
        assert!(sentences[0].ends_with("end,"));
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn splitting_loses_only_whitespace(transcript in "[a-cA가나我茶の🦀 \n.,。?]{0,400}") {
            let joined = split_sentences(&transcript).concat();
            prop_assert_eq!(joined.replace(' ', ""), transcript.replace([' ', '\n'], ""));
        }
    }
}
