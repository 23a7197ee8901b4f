//! Refines the transcripts into an essay, section by section and with every edit checked.

mod job;
mod pairs;
mod review;
mod routes;
mod run;
mod section;
mod section_store;
mod sectioning;
mod title;

pub use self::job::RefineEssay;
pub use self::pairs::SentencePair;
pub use self::routes::configure;
pub use self::run::fail_overdue_essays;
pub use self::section_store::{
    EssayProgress, count_pending_characters, delete_sections, find_progress,
};
