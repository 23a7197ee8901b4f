//! A story's second language.

mod job;
mod repository;
mod requests;
mod translator;

pub use job::TranslateStory;
pub use repository::{
    PassageRecord, TranslationRecord, find_passage, find_translation, list_overdue_stories,
    list_passages, save_passage,
};
pub use requests::{
    StoryTranslationRequest, copy_translation, fail_overdue_translation, remove_translation,
    settle_translation, start_translation,
};
