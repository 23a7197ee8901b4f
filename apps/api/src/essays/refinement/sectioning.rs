//! Divides the transcripts into sections that can be refined concurrently.

use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::essays::segmentation::split_sentences;
use crate::text::count_words;

const MAX_SECTION_WORD_COUNT: usize = 300;

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize)]
pub struct SourceSentence {
    pub clip_id: Uuid,
    pub text: String,
}

/// Takes pairs of a clip id and its transcript.
pub fn collect_sentences<'a>(
    transcripts: impl IntoIterator<Item = (Uuid, &'a str)>,
) -> Vec<SourceSentence> {
    transcripts
        .into_iter()
        .flat_map(|(clip_id, transcript)| {
            split_sentences(transcript)
                .into_iter()
                .map(move |text| SourceSentence { clip_id, text })
        })
        .collect()
}

/// Returns sections of even size, none above [`MAX_SECTION_WORD_COUNT`].
///
/// Beyond `concurrency` sections the count is a multiple of it. The requests run in rounds, and
/// smaller sections in the same number of rounds finish sooner.
pub fn split_sections(
    sentences: &[SourceSentence],
    concurrency: usize,
) -> Vec<Vec<SourceSentence>> {
    // At least 1, so that a transcript of symbols still divides.
    let word_counts: Vec<usize> = sentences
        .iter()
        .map(|sentence| count_words(&sentence.text).max(1))
        .collect();
    let mut section_count = word_counts
        .iter()
        .sum::<usize>()
        .div_ceil(MAX_SECTION_WORD_COUNT);
    loop {
        if section_count > concurrency {
            section_count = section_count.next_multiple_of(concurrency);
        }
        let section_indexes = assign_sections(&word_counts, section_count);
        let mut sections = vec![Vec::new(); section_count];
        let mut section_word_counts = vec![0; section_count];
        for ((sentence, word_count), index) in
            sentences.iter().zip(&word_counts).zip(section_indexes)
        {
            sections[index].push(sentence.clone());
            section_word_counts[index] += word_count;
        }
        let is_within_limit = section_word_counts
            .iter()
            .all(|&count| count <= MAX_SECTION_WORD_COUNT);
        if is_within_limit || section_count >= sentences.len() {
            sections.retain(|section| !section.is_empty());
            return sections;
        }
        section_count += 1;
    }
}

/// Returns, for each sentence, the index of the even share of the text that its middle falls in.
fn assign_sections(word_counts: &[usize], section_count: usize) -> Vec<usize> {
    let total_word_count: usize = word_counts.iter().sum();
    word_counts
        .iter()
        .scan(0, |offset, word_count| {
            let middle = *offset + word_count / 2;
            *offset += word_count;
            Some(middle * section_count / total_word_count)
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;
    use crate::essays::segmentation::MAX_SENTENCE_WORD_COUNT;

    fn build_sentences(word_counts: &[usize]) -> Vec<SourceSentence> {
        word_counts
            .iter()
            .map(|&count| SourceSentence {
                clip_id: Uuid::nil(),
                text: "word ".repeat(count),
            })
            .collect()
    }

    fn count_section_words(section: &[SourceSentence]) -> usize {
        section
            .iter()
            .map(|sentence| count_words(&sentence.text))
            .sum()
    }

    #[test]
    fn sections_are_even() {
        let sections = split_sections(&build_sentences(&[10; 32]), 6);
        let word_counts: Vec<_> = sections
            .iter()
            .map(|section| count_section_words(section))
            .collect();
        assert_eq!(word_counts, [160, 160]);
    }

    #[test]
    fn a_long_essay_fills_every_round_of_requests() {
        assert_eq!(split_sections(&build_sentences(&[10; 300]), 6).len(), 12);
    }

    proptest! {
        #![proptest_config(ProptestConfig {
            cases: 64,
            rng_seed: RngSeed::Fixed(1),
            ..Default::default()
        })]

        #[test]
        fn sections_hold_every_sentence_in_order_within_the_word_limit(
            word_counts in prop::collection::vec(1..=MAX_SENTENCE_WORD_COUNT, 0..200),
            concurrency in 1..10_usize,
        ) {
            let sentences = build_sentences(&word_counts);
            let sections = split_sections(&sentences, concurrency);
            for section in &sections {
                prop_assert!((1..=MAX_SECTION_WORD_COUNT).contains(&count_section_words(section)));
            }
            prop_assert_eq!(sections.concat(), sentences);
        }
    }
}
