//! Finds what has become of each refined sentence after the user's own edits.

use similar::DiffOp;

use super::tokens::Tokens;
use crate::essays::refinement::SentencePair;

/// Divides `body` among `pairs`. The parts concatenate to `body`; a deleted sentence's is empty.
pub fn divide_body(body: &str, pairs: &[SentencePair]) -> Vec<String> {
    let mut refined = Tokens::default();
    let mut refined_pair_indexes = Vec::new();
    for (pair_index, pair) in pairs.iter().enumerate() {
        refined.append(&pair.text);
        refined_pair_indexes.resize(refined.words.len(), pair_index);
    }
    let body = Tokens::split(body);
    let mut parts = vec![String::new(); pairs.len().max(1)];
    for operation in refined.diff(&body) {
        for (offset, body_index) in operation.new_range().enumerate() {
            let refined_index = find_counterpart(operation, offset, &body);
            let pair_index = refined_pair_indexes
                .get(refined_index)
                .or(refined_pair_indexes.last());
            parts[pair_index.copied().unwrap_or(0)]
                .push_str(&body.join(body_index..body_index + 1));
        }
    }
    parts
}

/// Returns the index of the refined token whose sentence gets the body token at `offset`.
fn find_counterpart(operation: DiffOp, offset: usize, body: &Tokens<'_>) -> usize {
    let (refined_range, body_range) = (operation.old_range(), operation.new_range());
    if !refined_range.is_empty() {
        return refined_range.start + offset * refined_range.len() / body_range.len();
    }
    // Inserted text joins the sentence before it, unless it opens a paragraph.
    if body.get_space_before(body_range.start).contains('\n') {
        refined_range.start
    } else {
        refined_range.start.saturating_sub(1)
    }
}
