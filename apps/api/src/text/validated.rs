use std::ops::{Deref, RangeInclusive};

use serde::Deserialize;
use utoipa::ToSchema;

use super::normalize_text;

/// Text without NUL characters. The server trims it and converts it to NFC, and then measures its
/// length in code points.
#[derive(Debug, Clone, Default, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct Text(String);

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
#[error("text must not contain U+0000")]
pub struct NulCharacterError;

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
#[error("{field} must have {} {limit} characters", if *is_too_long { "at most" } else { "at least" })]
pub struct TextLengthError {
    pub field: &'static str,
    /// The bound that the text crossed.
    pub limit: usize,
    pub is_too_long: bool,
}

impl Text {
    pub fn parse(raw: &str) -> Result<Self, NulCharacterError> {
        if raw.contains('\0') {
            return Err(NulCharacterError);
        }
        Ok(Self(normalize_text(raw)))
    }

    /// Returns the text if its number of code points is within `length`.
    pub fn into_bounded(
        self,
        field: &'static str,
        length: RangeInclusive<usize>,
    ) -> Result<String, TextLengthError> {
        let code_point_count = self.0.chars().count();
        if length.contains(&code_point_count) {
            return Ok(self.0);
        }
        let (minimum, maximum) = length.into_inner();
        let is_too_long = code_point_count > maximum;
        Err(TextLengthError {
            field,
            limit: if is_too_long { maximum } else { minimum },
            is_too_long,
        })
    }

    pub fn into_string(self) -> String {
        self.0
    }
}

impl TryFrom<String> for Text {
    type Error = NulCharacterError;

    fn try_from(raw: String) -> Result<Self, Self::Error> {
        Self::parse(&raw)
    }
}

impl Deref for Text {
    type Target = str;

    fn deref(&self) -> &str {
        &self.0
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_name(raw: &str) -> Result<String, TextLengthError> {
        Text::parse(raw).unwrap().into_bounded("name", 1..=2)
    }

    #[test]
    fn rejects_nul_in_json() {
        assert!(serde_json::from_str::<Text>(r#""a\u0000b""#).is_err());
    }

    #[test]
    fn measures_code_points_after_composition() {
        let name = parse_name("\u{1106}\u{1175}🦀");
        assert_eq!(name.unwrap(), "미🦀");
    }

    #[test]
    fn treats_whitespace_as_empty() {
        let error = parse_name(" \u{3000}").unwrap_err();
        assert_eq!(error.to_string(), "name must have at least 1 characters");
    }

    #[test]
    fn names_the_field_and_limit_of_overlong_text() {
        let error = parse_name("abc").unwrap_err();
        assert_eq!(error.to_string(), "name must have at most 2 characters");
    }
}
