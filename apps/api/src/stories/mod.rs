//! Picture books: writing, illustrating, editing and translating them. See `docs/stories.md`.

mod admission;
mod changes;
mod creation;
mod editing;
mod fault;
mod illustrations;
mod jsonb;
mod lifecycle;
mod model;
mod premise;
mod prompts;
mod records;
mod repository;
mod routes;
mod timeouts;
mod transaction;
mod translation;
mod view;
mod writing;

pub use changes::ApplyChange;
pub use illustrations::DrawImage;
pub use model::StoryStatus;
pub use routes::configure;
pub use timeouts::fail_overdue_generations;
pub use translation::TranslateStory;
pub use view::{Story, StoryPage, find_story_view};
pub use writing::WriteStory;
