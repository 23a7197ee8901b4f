use rubato::audioadapter_buffers::direct::InterleavedSlice;
use rubato::{Fft, FixedSync, Resampler};
use symphonia::core::audio::conv::FromSample;

use super::{AudioError, SAMPLE_RATE};

const CHUNK_LENGTH: usize = 1024;

/// Resamples a stream to [`SAMPLE_RATE`], so that a clip is never in memory at its source rate.
pub struct MonoResampler {
    resampler: Fft<f32>,
    source_rate: usize,
    input_length: usize,
    pending_input: Vec<f32>,
    output: Vec<i16>,
}

impl MonoResampler {
    pub fn new(source_rate: u32) -> Result<Self, AudioError> {
        let source_rate = source_rate as usize;
        let resampler = Fft::new(source_rate, SAMPLE_RATE, CHUNK_LENGTH, 1, FixedSync::Input)
            .map_err(|_| AudioError::Unreadable)?;
        Ok(Self {
            resampler,
            source_rate,
            input_length: 0,
            pending_input: Vec::new(),
            output: Vec::new(),
        })
    }

    pub fn push(&mut self, samples: &[f32]) -> Result<(), AudioError> {
        self.input_length += samples.len();
        self.pending_input.extend_from_slice(samples);
        while self.pending_input.len() >= CHUNK_LENGTH {
            self.process_chunk()?;
        }
        Ok(())
    }

    /// Flushes the filter with silence, and removes its delay from the start.
    pub fn finish(mut self) -> Result<Vec<i16>, AudioError> {
        let delay = self.resampler.output_delay();
        let output_length = self.input_length * SAMPLE_RATE / self.source_rate;
        while self.output.len() < delay + output_length {
            self.pending_input.resize(CHUNK_LENGTH, 0.0);
            self.process_chunk()?;
        }
        self.output.truncate(delay + output_length);
        self.output.drain(..delay);
        Ok(self.output)
    }

    fn process_chunk(&mut self) -> Result<(), AudioError> {
        let input = InterleavedSlice::new(&self.pending_input, 1, CHUNK_LENGTH)
            .map_err(|_| AudioError::Unreadable)?;
        let output = self
            .resampler
            .process(&input, None)
            .map_err(|_| AudioError::Unreadable)?;
        self.output
            .extend(output.take_data().into_iter().map(i16::from_sample));
        self.pending_input.drain(..CHUNK_LENGTH);
        Ok(())
    }
}

#[cfg(test)]
mod tests {
    use std::f32::consts::TAU;

    use super::*;

    #[test]
    fn a_tone_keeps_its_duration_and_pitch_at_every_common_rate() {
        for source_rate in [8_000, 16_000, 22_050, 44_100, 48_000] {
            let tone: Vec<f32> = (0..source_rate)
                .map(|index| (TAU * 440.0 * index as f32 / source_rate as f32).sin() / 2.0)
                .collect();
            let mut resampler = MonoResampler::new(source_rate).unwrap();

            resampler.push(&tone).unwrap();
            let samples = resampler.finish().unwrap();

            let cycle_count = samples
                .windows(2)
                .filter(|pair| pair[0] > 0 && pair[1] <= 0)
                .count();
            assert_eq!(samples.len(), SAMPLE_RATE, "source rate {source_rate}");
            assert!(
                cycle_count.abs_diff(440) <= 1,
                "{cycle_count} cycles from {source_rate} Hz"
            );
        }
    }
}
