//! Writes pages: one streamed completion, parsed, validated and safety-checked page by page.

mod checks;
mod generator;
mod job;
mod parser;
mod task;

pub use checks::{PageRules, validate_scene};
pub use generator::PageGenerator;
pub use job::WriteStory;
pub use parser::GeneratedPage;
pub use task::{PageTask, Purpose};
