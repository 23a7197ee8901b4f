//! The recorded or typed memories that an essay is made from.

mod follow_up;
mod model;
mod repository;
mod routes;
mod transcript_cleanup;
mod transcription;

pub use self::follow_up::SuggestFollowUpQuestions;
pub use self::model::{MemoryClip, TranscriptStatus, sum_word_counts};
pub use self::repository::{insert_clip, list_clips};
pub use self::routes::configure;
pub use self::transcription::{TranscribeClip, enqueue_transcription, transcribe_unedited_clips};
