//! AI changes to a ready story: "continue with this idea", "change this page", and their undo.

mod job;
mod repository;
mod requests;

pub use job::ApplyChange;
pub use repository::{ChangeRecord, delete_changes, list_changes, list_overdue_stories};
pub use requests::{
    StoryChangeRequest, continue_story, fail_overdue_change, rewrite_page, undo_change,
};
