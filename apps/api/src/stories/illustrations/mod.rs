//! Illustrations, and the reference image that keeps the child the same on every page.

mod drawing;
mod job;
mod page;
mod prompt;
mod queue;
mod reference;
mod scene;

pub use job::DrawImage;
pub use queue::{
    cancel_illustration, enqueue_first_illustration, regenerate_illustration, request_illustration,
    select_illustration,
};
pub use reference::request_reference_image;
