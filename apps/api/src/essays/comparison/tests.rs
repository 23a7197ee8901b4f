use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use super::*;

const FIRST_CLIP_ID: Uuid = Uuid::from_u128(0);
const SECOND_CLIP_ID: Uuid = Uuid::from_u128(1);

/// Each pair of a source and its refined text comes from a clip of its own.
fn compare(body: &str, texts: &[(&str, &str)]) -> EssayComparison {
    let pairs: Vec<_> = (0..)
        .zip(texts)
        .map(|(index, (source, text))| SentencePair {
            clip_id: Uuid::from_u128(index),
            source: source.to_string(),
            text: text.to_string(),
            starts_paragraph: false,
        })
        .collect();
    compare_with_sources(body, &pairs, Language::En, &[FIRST_CLIP_ID, SECOND_CLIP_ID])
}

/// Writes removed text as `[text]` and added text as `{text}`.
fn render_paragraphs(comparison: &EssayComparison) -> Vec<String> {
    let render_segment = |segment: &ComparisonSegment| match segment.kind {
        SegmentKind::Unchanged => segment.text.clone(),
        SegmentKind::Added => format!("{{{}}}", segment.text),
        SegmentKind::Removed => format!("[{}]", segment.text),
    };
    let render_paragraph = |paragraph: &ComparisonParagraph| {
        paragraph
            .sentences
            .iter()
            .flat_map(|sentence| &sentence.segments)
            .map(render_segment)
            .collect()
    };
    comparison.paragraphs.iter().map(render_paragraph).collect()
}

fn render_edit(source: &str, text: &str) -> String {
    render_paragraphs(&compare(text, &[(source, text)])).concat()
}

#[test]
fn only_the_filler_is_marked() {
    let rendered = render_edit(
        "We had a tree, you know, by the gate.",
        "We had a tree by the gate.",
    );
    assert_eq!(rendered, "We had a tree[, you know,] by the gate.");
}

#[test]
fn a_new_capital_is_not_a_change() {
    assert_eq!(render_edit("Um, we left.", "We left."), "[Um, ]We left.");
}

#[test]
fn a_replaced_word_shows_both_forms() {
    assert_eq!(
        render_edit("She say so.", "She said so."),
        "She [say ]{said} so."
    );
}

#[test]
fn text_without_spaces_is_compared_by_word() {
    assert_eq!(
        render_edit("嗯，我们去赶集。", "我们去赶集。"),
        "[嗯，]我们去赶集。"
    );
}

#[test]
fn a_sentence_of_filler_is_shown_as_removed() {
    let comparison = compare("I left.", &[("Let me think.", ""), ("I left.", "I left.")]);
    assert_eq!(render_paragraphs(&comparison), ["[Let me think. ]I left."]);
}

#[test]
fn the_users_edits_and_paragraphs_are_compared_too() {
    let texts = [("I left.", "I left."), ("She stayed.", "She stayed.")];
    let comparison = compare("I left early.\n\nBut she stayed.", &texts);
    assert_eq!(
        render_paragraphs(&comparison),
        ["I left {early}.", "{But} she stayed."]
    );
    assert_eq!(
        comparison.paragraphs[1].sentences[0].clip_id,
        Some(SECOND_CLIP_ID)
    );
}

#[test]
fn a_deleted_clip_has_no_id() {
    let comparison = compare("A. B. C.", &[("A.", "A."), ("B.", "B."), ("C.", "C.")]);
    let clip_ids: Vec<_> = comparison.paragraphs[0]
        .sentences
        .iter()
        .map(|sentence| sentence.clip_id)
        .collect();
    assert_eq!(clip_ids, [Some(FIRST_CLIP_ID), Some(SECOND_CLIP_ID), None]);
}

#[test]
fn the_overlap_ratio_is_the_share_of_spoken_words() {
    let comparison = compare(
        "We went to market.",
        &[("Um, we go to market.", "We went to market.")],
    );
    assert_eq!(comparison.source_overlap_ratio, 0.75);
}

fn collect_text(comparison: &EssayComparison, omitted_kind: SegmentKind) -> String {
    let sentences = comparison
        .paragraphs
        .iter()
        .flat_map(|paragraph| &paragraph.sentences);
    let segments = sentences.flat_map(|sentence| &sentence.segments);
    segments
        .filter(|segment| segment.kind != omitted_kind)
        .map(|segment| segment.text.as_str())
        .collect()
}

const SENTENCE_PATTERN: &str = "[a-c가我]{1,2}(,? [a-c가我🦀]{1,2}){0,6}\\.";

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

    #[test]
    fn the_segments_reproduce_the_body_and_the_sources(
        texts in prop::collection::vec((SENTENCE_PATTERN, SENTENCE_PATTERN), 1..5),
        body in "([a-c가我][a-c가我🦀 ,.\n]{0,60})?",
    ) {
        let texts: Vec<_> = texts.iter().map(|(source, text)| (source.as_str(), text.as_str())).collect();
        let sources: String = texts.iter().map(|(source, _)| *source).collect();

        let comparison = compare(&body, &texts);

        prop_assert_eq!(collect_text(&comparison, SegmentKind::Removed), body.replace('\n', ""));
        prop_assert_eq!(
            collect_text(&comparison, SegmentKind::Added).replace(' ', ""),
            sources.replace(' ', "")
        );
    }
}
