//! Turns recordings into the 16 kHz mono WAV segments that speech models read.

mod decoder;
mod resampler;
mod segmentation;
mod wav;

pub use decoder::{AudioError, decode_recording, measure_duration};
pub use segmentation::split_at_pauses;
pub use wav::{encode_wav, repair_wav_header};

/// Samples per second of decoded audio.
pub const SAMPLE_RATE: usize = 16_000;
