//! The word-level comparison of an essay's body with the transcripts.

mod alignment;
#[cfg(test)]
mod tests;
mod tokens;

use std::collections::HashSet;
use std::mem::take;

use serde::Serialize;
use similar::DiffTag;
use utoipa::ToSchema;
use uuid::Uuid;

use self::alignment::divide_body;
use self::tokens::Tokens;
use super::refinement::SentencePair;
use super::segmentation::get_sentence_separator;
use crate::language::Language;
use crate::text::split_words;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EssayComparison {
    /// The share of the body's words that occur in their source sentence, from 0 to 1.
    pub source_overlap_ratio: f64,
    pub paragraphs: Vec<ComparisonParagraph>,
}

#[derive(Debug, Default, Serialize, ToSchema)]
pub struct ComparisonParagraph {
    pub sentences: Vec<ComparisonSentence>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ComparisonSentence {
    /// Null when the clip has been deleted.
    #[schema(required)]
    pub clip_id: Option<Uuid>,
    /// Segments include their spacing, so they and the sentences concatenate.
    pub segments: Vec<ComparisonSegment>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ComparisonSegment {
    pub kind: SegmentKind,
    pub text: String,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SegmentKind {
    Unchanged,
    Added,
    Removed,
}

/// Compares `body`, which the user may have edited since `pairs` produced it, with their sources.
pub fn compare_with_sources(
    body: &str,
    pairs: &[SentencePair],
    language: Language,
    existing_clip_ids: &[Uuid],
) -> EssayComparison {
    let parts = divide_body(body, pairs);
    let mut paragraphs = vec![ComparisonParagraph::default()];
    for (pair, part) in pairs.iter().zip(&parts) {
        let segments = if part.is_empty() {
            let text = format!("{}{}", pair.source, get_sentence_separator(language));
            vec![ComparisonSegment {
                kind: SegmentKind::Removed,
                text,
            }]
        } else {
            diff_sentence(&pair.source, part)
        };
        let clip_id = Some(pair.clip_id).filter(|id| existing_clip_ids.contains(id));
        append_sentence(&mut paragraphs, clip_id, segments);
    }
    paragraphs.retain(|paragraph| !paragraph.sentences.is_empty());
    EssayComparison {
        source_overlap_ratio: compute_overlap_ratio(pairs, &parts),
        paragraphs,
    }
}

fn diff_sentence(source: &str, text: &str) -> Vec<ComparisonSegment> {
    let (source, text) = (Tokens::split(source), Tokens::split(text));
    let mut segments = Vec::new();
    // The whitespace after the latest word of `text` is held back, because a removal can be
    // attached to that word: "tree[, you know,] right".
    let mut pending_space = "";
    for operation in source.diff(&text) {
        let (tag, source_range, text_range) = operation.as_tag_tuple();
        if matches!(tag, DiffTag::Delete | DiffTag::Replace) {
            let removed = source.join(source_range.clone());
            if !source.get_space_before(source_range.start).is_empty()
                && !pending_space.contains('\n')
            {
                push_segment(
                    &mut segments,
                    SegmentKind::Unchanged,
                    take(&mut pending_space),
                );
            }
            let removed = if pending_space.is_empty() {
                &removed
            } else {
                removed.trim_end()
            };
            push_segment(&mut segments, SegmentKind::Removed, removed);
        }
        if tag != DiffTag::Delete {
            let kind = if tag == DiffTag::Equal {
                SegmentKind::Unchanged
            } else {
                SegmentKind::Added
            };
            push_segment(&mut segments, SegmentKind::Unchanged, pending_space);
            push_segment(
                &mut segments,
                kind,
                text.join(text_range.clone()).trim_end(),
            );
            pending_space = text.get_space_before(text_range.end);
        }
    }
    push_segment(&mut segments, SegmentKind::Unchanged, pending_space);
    segments
}

fn push_segment(segments: &mut Vec<ComparisonSegment>, kind: SegmentKind, text: &str) {
    match segments.last_mut() {
        Some(last) if last.kind == kind => last.text.push_str(text),
        _ if text.is_empty() => {}
        _ => segments.push(ComparisonSegment {
            kind,
            text: text.to_owned(),
        }),
    }
}

/// Appends to the last paragraph, and starts a new one at each line break in `segments`.
fn append_sentence(
    paragraphs: &mut Vec<ComparisonParagraph>,
    clip_id: Option<Uuid>,
    segments: Vec<ComparisonSegment>,
) {
    let mut line_segments = Vec::new();
    let mut lines = Vec::new();
    for segment in segments {
        for (line_index, text) in segment.text.split('\n').enumerate() {
            if line_index > 0 {
                lines.push(take(&mut line_segments));
            }
            push_segment(&mut line_segments, segment.kind, text);
        }
    }
    lines.push(line_segments);
    for (line_index, segments) in lines.into_iter().enumerate() {
        if line_index > 0 {
            paragraphs.push(ComparisonParagraph::default());
        }
        if let Some(paragraph) = paragraphs.last_mut().filter(|_| !segments.is_empty()) {
            paragraph
                .sentences
                .push(ComparisonSentence { clip_id, segments });
        }
    }
}

fn compute_overlap_ratio(pairs: &[SentencePair], parts: &[String]) -> f64 {
    let (mut word_count, mut spoken_word_count) = (0_u32, 0_u32);
    for (pair, part) in pairs.iter().zip(parts) {
        let (source, part) = (pair.source.to_lowercase(), part.to_lowercase());
        let spoken_words: HashSet<&str> = split_words(&source).into_iter().collect();
        for word in split_words(&part) {
            word_count += 1;
            spoken_word_count += u32::from(spoken_words.contains(word));
        }
    }
    f64::from(spoken_word_count) / f64::from(word_count.max(1))
}
