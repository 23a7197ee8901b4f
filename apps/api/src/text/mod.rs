//! Normalization, validation and measurement of text in the four languages.

mod language_check;
mod normalization;
mod validated;
mod words;

pub use language_check::is_written_in;
pub use normalization::{normalize_digits, normalize_text};
pub use validated::{NulCharacterError, Text, TextLengthError};
pub use words::{count_words, split_words};
