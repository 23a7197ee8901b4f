mod clips;
mod editing;
mod faithfulness;
pub mod fixtures;
mod recovery;
mod refinement;
mod transcription;
