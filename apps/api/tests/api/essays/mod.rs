mod clips;
mod editing;
mod faithfulness;
pub mod fixtures;
mod recovery;
mod refinement;
mod state_machine;
mod transcription;
