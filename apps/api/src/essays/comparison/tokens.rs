use std::ops::Range;
use std::time::{Duration, Instant};

use similar::{Algorithm, DiffOp, capture_diff_slices_by_key_deadline};

use crate::essays::segmentation::split_tokens;

/// After this the diff is coarser but still correct. Only a fully rewritten body reaches it.
const DIFF_TIMEOUT: Duration = Duration::from_secs(2);

/// The words and punctuation marks of a text, with the whitespace that follows each.
#[derive(Default)]
pub struct Tokens<'a> {
    pub words: Vec<&'a str>,
    spaces: Vec<String>,
}

impl<'a> Tokens<'a> {
    pub fn split(text: &'a str) -> Self {
        let mut tokens = Self::default();
        tokens.append(text);
        tokens
    }

    pub fn append(&mut self, text: &'a str) {
        for token in split_tokens(text.trim_start()) {
            match self.spaces.last_mut() {
                Some(space) if token.trim().is_empty() => space.push_str(token),
                _ => {
                    self.words.push(token);
                    self.spaces.push(String::new());
                }
            }
        }
    }

    /// Ignores whitespace and case: a capital at the new start of a sentence is not a change.
    pub fn diff(&self, new: &Self) -> Vec<DiffOp> {
        capture_diff_slices_by_key_deadline(
            Algorithm::Myers,
            &self.words,
            &new.words,
            |word| word.to_lowercase(),
            Some(Instant::now() + DIFF_TIMEOUT),
        )
    }

    /// Returns the text of `range`, with the whitespace after it.
    pub fn join(&self, range: Range<usize>) -> String {
        range
            .flat_map(|index| [self.words[index], &self.spaces[index]])
            .collect()
    }

    pub fn get_space_before(&self, index: usize) -> &str {
        index
            .checked_sub(1)
            .map_or("", |previous| &self.spaces[previous])
    }
}
