//! Pairs each sentence of an essay with what the speaker said.

use std::collections::BTreeSet;

use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::sectioning::SourceSentence;
use crate::essays::faithfulness::is_only_filler;
use crate::essays::segmentation::{collapse_whitespace, get_sentence_separator};
use crate::language::Language;
use crate::text::normalize_text;

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize)]
pub struct SentencePair {
    pub clip_id: Uuid,
    pub source: String,
    /// Empty when the source was only filler.
    pub text: String,
    pub starts_paragraph: bool,
}

impl SentencePair {
    pub fn is_edited(&self) -> bool {
        !self.text.is_empty() && self.text != self.source
    }

    pub fn reject_edit(&mut self) {
        self.text.clone_from(&self.source);
    }
}

struct Edit {
    source_indexes: BTreeSet<usize>,
    text: String,
    starts_paragraph: bool,
}

/// Writes the model's input: `1|First sentence.`
pub fn number_sentences(sentences: &[SourceSentence]) -> Vec<String> {
    (1..)
        .zip(sentences)
        .map(|(number, sentence)| format!("{number}|{}", sentence.text))
        .collect()
}

/// Pairs the model's lines, such as `3,4|Edited text.`, with `sentences`. The edits are unchecked.
///
/// Every sentence is the source of exactly one pair: a line without a valid source is ignored, and
/// a sentence that the model left out stays as spoken. Returns `None` if no line is usable.
pub fn pair_sentences(
    sentences: &[SourceSentence],
    paragraphs: &[Vec<String>],
    language: Language,
) -> Option<Vec<SentencePair>> {
    let separator = get_sentence_separator(language);
    let mut edits = parse_edits(paragraphs, sentences.len(), separator);
    let has_content = sentences
        .iter()
        .any(|sentence| !is_only_filler(&sentence.text, language));
    if edits.is_empty() && has_content {
        return None;
    }
    insert_omitted_sentences(&mut edits, sentences, language);
    let pairs = edits.into_iter().map(|edit| {
        let sources: Vec<_> = edit
            .source_indexes
            .iter()
            .map(|&index| &sentences[index])
            .collect();
        let source_texts: Vec<_> = sources.iter().map(|source| source.text.as_str()).collect();
        SentencePair {
            clip_id: sources[0].clip_id,
            source: source_texts.join(separator),
            text: edit.text,
            starts_paragraph: edit.starts_paragraph,
        }
    });
    Some(pairs.collect())
}

fn parse_edits(paragraphs: &[Vec<String>], sentence_count: usize, separator: &str) -> Vec<Edit> {
    let mut edits: Vec<Edit> = Vec::new();
    for lines in paragraphs {
        let parsed_lines = lines
            .iter()
            .filter_map(|line| parse_line(line, sentence_count));
        for (line_index, (source_indexes, text)) in parsed_lines.enumerate() {
            match edits
                .iter()
                .position(|edit| !edit.source_indexes.is_disjoint(&source_indexes))
            {
                None => edits.push(Edit {
                    source_indexes,
                    text,
                    starts_paragraph: line_index == 0,
                }),
                // Consecutive lines with one source are the parts of a split sentence.
                Some(index) if index + 1 == edits.len() => {
                    edits[index].source_indexes.extend(source_indexes);
                    edits[index].text.extend([separator, &text]);
                }
                Some(_) => {}
            }
        }
    }
    edits
}

fn parse_line(line: &str, sentence_count: usize) -> Option<(BTreeSet<usize>, String)> {
    let (numbers, text) = line.split_once('|')?;
    let source_indexes = numbers
        .split(',')
        .map(|number| number.trim().parse::<usize>().ok()?.checked_sub(1))
        .collect::<Option<BTreeSet<_>>>()?;
    let text = collapse_whitespace(&normalize_text(text));
    let is_in_range = source_indexes.iter().all(|&index| index < sentence_count);
    (is_in_range && text.contains(char::is_alphanumeric)).then_some((source_indexes, text))
}

fn insert_omitted_sentences(
    edits: &mut Vec<Edit>,
    sentences: &[SourceSentence],
    language: Language,
) {
    let mut insertion_index = 0;
    for (index, sentence) in sentences.iter().enumerate() {
        match edits
            .iter()
            .position(|edit| edit.source_indexes.contains(&index))
        {
            Some(edit_index) => insertion_index = edit_index,
            None => {
                let is_filler = is_only_filler(&sentence.text, language);
                let text = if is_filler {
                    String::new()
                } else {
                    sentence.text.clone()
                };
                // At the start of the section it takes over the paragraph break.
                let starts_paragraph = insertion_index == 0
                    && edits
                        .first_mut()
                        .is_some_and(|edit| std::mem::take(&mut edit.starts_paragraph));
                edits.insert(
                    insertion_index,
                    Edit {
                        source_indexes: [index].into(),
                        text,
                        starts_paragraph,
                    },
                );
            }
        }
        insertion_index += 1;
    }
}

pub fn compose_body(pairs: &[SentencePair], language: Language) -> String {
    let paragraphs: Vec<String> = pairs
        .chunk_by(|previous, pair| !pair.starts_paragraph && pair.clip_id == previous.clip_id)
        .map(|paragraph| {
            let texts = paragraph
                .iter()
                .map(|pair| pair.text.as_str())
                .filter(|text| !text.is_empty());
            texts
                .collect::<Vec<_>>()
                .join(get_sentence_separator(language))
        })
        .filter(|paragraph| !paragraph.is_empty())
        .collect();
    paragraphs.join("\n\n")
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;
    use crate::essays::refinement::sectioning::collect_sentences;

    const TRANSCRIPT: &str = "I sold fish. Um, let me think. She kept the books. We saved.";

    fn pair_transcript(paragraphs: &[&[&str]]) -> Option<Vec<SentencePair>> {
        let paragraphs: Vec<Vec<String>> = paragraphs
            .iter()
            .map(|lines| lines.iter().map(ToString::to_string).collect())
            .collect();
        pair_sentences(
            &collect_sentences([(Uuid::nil(), TRANSCRIPT)]),
            &paragraphs,
            Language::En,
        )
    }

    fn compose(paragraphs: &[&[&str]]) -> String {
        compose_body(&pair_transcript(paragraphs).unwrap(), Language::En)
    }

    #[test]
    fn the_model_may_merge_and_reorder_sentences() {
        let body = compose(&[
            &["4|We saved."],
            &["1,3|I sold fish, and she kept the books."],
        ]);
        assert_eq!(body, "We saved.\n\nI sold fish, and she kept the books.");
    }

    #[test]
    fn omitted_content_stays_in_its_position_and_omitted_filler_goes() {
        assert_eq!(
            compose(&[&["3|She kept books."]]),
            "I sold fish. She kept books. We saved."
        );
    }

    #[test]
    fn a_line_without_a_valid_source_is_ignored() {
        let body = compose(&[&[
            "1|I sold fish.",
            "It was 1962.",
            "0|In Busan.",
            "9|At dawn.",
        ]]);
        assert_eq!(body, "I sold fish. She kept the books. We saved.");
    }

    #[test]
    fn the_parts_of_a_split_sentence_form_one_pair() {
        let pairs = pair_transcript(&[&["1|I sold.", "1|Fish."]]).unwrap();
        assert_eq!(
            (pairs[0].source.as_str(), pairs[0].text.as_str()),
            ("I sold fish.", "I sold. Fish.")
        );
    }

    #[test]
    fn a_reply_without_a_usable_line_has_no_pairs() {
        assert_eq!(pair_transcript(&[&["I cannot help with that."]]), None);
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn every_sentence_is_the_source_of_exactly_one_pair(
            lines in prop::collection::vec("[0-5](,[0-5]){0,2}\\|[a-z]{0,4}", 0..8),
        ) {
            let sentences = collect_sentences([(Uuid::nil(), TRANSCRIPT)]);
            let paragraphs = [vec!["1|I sold fish.".to_owned()], lines];
            let pairs = pair_sentences(&sentences, &paragraphs, Language::En).unwrap();
            for sentence in &sentences {
                let use_count = pairs.iter().filter(|pair| pair.source.contains(&sentence.text)).count();
                prop_assert_eq!(use_count, 1);
            }
        }
    }
}
