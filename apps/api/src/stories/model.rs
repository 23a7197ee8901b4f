//! The enumerations and rules of a story.

use diesel::sql_types::Text;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::limits::STORY_PAGE_MAX_COUNT;

const MAX_PAGES_PER_CONTINUATION: usize = 2;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "snake_case")]
#[diesel(sql_type = Text, rename_all = "snake_case")]
pub enum StoryStatus {
    Draft,
    Generating,
    Ready,
    Failed,
    Finished,
}

#[derive(
    Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, diesel::types::Enum,
)]
#[serde(rename_all = "snake_case")]
#[diesel(sql_type = Text, rename_all = "snake_case")]
pub enum ArtStyle {
    Gouache,
    Watercolor,
    Crayon,
    PaperCut,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "snake_case")]
#[diesel(sql_type = Text, rename_all = "snake_case")]
pub enum ImageStatus {
    Pending,
    Ready,
    Failed,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "snake_case")]
#[diesel(sql_type = Text, rename_all = "snake_case")]
pub enum StoryChangeKind {
    Continue,
    Rewrite,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "snake_case")]
#[diesel(sql_type = Text, rename_all = "snake_case")]
pub enum StoryChangeStatus {
    Pending,
    Applied,
    Failed,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "snake_case")]
#[diesel(sql_type = Text, rename_all = "snake_case")]
pub enum TranslationStatus {
    Pending,
    Ready,
    Failed,
}

/// Why a story, an AI change or a translation failed.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "snake_case")]
#[diesel(sql_type = Text, rename_all = "snake_case")]
pub enum StoryFailureReason {
    Timeout,
    ModelUnavailable,
    ModelRefused,
    InvalidOutput,
    UnsafeContent,
    SafetyUnavailable,
    EditConflict,
    Internal,
}

/// A recurring character besides the child. `appearance` is an English phrase for image prompts.
#[derive(Debug, Clone, PartialEq, Eq, Serialize, Deserialize)]
pub struct Character {
    pub name: String,
    pub appearance: String,
}

pub fn get_page_count(child_age: i32) -> usize {
    match child_age {
        ..=5 => 6,
        6..=8 => 8,
        9..=10 => 9,
        _ => 10,
    }
}

pub fn get_max_words_per_page(child_age: i32) -> usize {
    if child_age <= 5 { 60 } else { 120 }
}

/// Returns how many pages "continue" adds to a book of `page_count` pages.
pub fn get_continuation_page_count(page_count: usize) -> usize {
    STORY_PAGE_MAX_COUNT
        .saturating_sub(page_count)
        .min(MAX_PAGES_PER_CONTINUATION)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn children_up_to_five_get_six_pages_of_sixty_words() {
        for age in 2..=5 {
            assert_eq!((get_page_count(age), get_max_words_per_page(age)), (6, 60));
        }
    }

    #[test]
    fn older_children_get_eight_to_ten_longer_pages() {
        for age in 6..=12 {
            assert!((8..=10).contains(&get_page_count(age)));
            assert_eq!(get_max_words_per_page(age), 120);
        }
    }

    #[test]
    fn a_continuation_stops_at_ten_pages() {
        assert_eq!([6, 8, 9, 10].map(get_continuation_page_count), [2, 2, 1, 0]);
    }
}
