//! The moods that children pick for their stories.

mod model;
mod repository;

pub use self::model::Mood;
pub use self::repository::record_entry;
