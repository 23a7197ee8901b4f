//! The moods that children pick for their stories.

mod model;
mod repository;
mod routes;

pub use self::model::{Mood, MoodEntry};
pub use self::repository::{list_entries, record_entry};
pub use self::routes::configure;
