use icu_segmenter::WordSegmenter;

/// Returns the word-like ICU segments of `text`, which must be in NFC.
pub fn split_words(text: &str) -> Vec<&str> {
    let boundaries = WordSegmenter::new_auto(Default::default()).segment_str(text);
    let mut words = Vec::new();
    let mut start = 0;
    for (end, word_type) in boundaries.iter_with_word_type() {
        if word_type.is_word_like() {
            words.extend(text.get(start..end));
        }
        start = end;
    }
    words
}

pub fn count_words(text: &str) -> usize {
    split_words(text).len()
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    #[test]
    fn omits_punctuation_and_emoji() {
        let words = split_words("“Don't go,” said Mina. 🦀");
        assert_eq!(words, ["Don't", "go", "said", "Mina"]);
    }

    #[test]
    fn counts_korean_words_with_their_particles() {
        assert_eq!(count_words("미나는 오늘 정원에서 작은 공룡을 찾았어요."), 6);
    }

    #[test]
    fn counts_chinese_words_without_spaces() {
        assert!(count_words(&"我喜欢喝奶茶。".repeat(40)) > 100);
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn counts_each_separated_word_once(
            words in prop::collection::vec("[a-z]{1,9}|[가-힣]{1,5}", 0..40),
            separator in "[,.!?]?[ \n]{1,3}",
        ) {
            prop_assert_eq!(count_words(&words.join(&separator)), words.len());
        }

        #[test]
        fn never_counts_more_words_than_characters(text in any::<String>()) {
            prop_assert!(count_words(&text) <= text.chars().count());
        }
    }
}
