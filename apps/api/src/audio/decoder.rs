use std::io::{Cursor, ErrorKind};
use std::ops::RangeInclusive;
use std::time::Duration;

use symphonia::core::audio::GenericAudioBufferRef;
use symphonia::core::codecs::audio::{AudioDecoder, AudioDecoderOptions};
use symphonia::core::errors::Error as SymphoniaError;
use symphonia::core::formats::probe::Hint;
use symphonia::core::formats::{FormatOptions, FormatReader, TrackType};
use symphonia::core::io::{MediaSourceStream, MediaSourceStreamOptions};
use symphonia::core::meta::MetadataOptions;

use super::resampler::MonoResampler;

const SUPPORTED_SAMPLE_RATES: RangeInclusive<u32> = 8_000..=192_000;

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
pub enum AudioError {
    #[error("the recording is not decodable ADTS AAC, M4A or WAV")]
    Unreadable,
    #[error("the recording contains no samples")]
    Empty,
    #[error("the decoded recording exceeds the maximum duration")]
    TooLong,
}

/// Counts decoded frames, because the duration that an ADTS file declares is an estimate.
pub fn measure_duration(content: Vec<u8>, max_duration: Duration) -> Result<Duration, AudioError> {
    let mut reader = RecordingReader::open(content, max_duration)?;
    while reader.read_packet()?.is_some() {}
    Ok(reader.decoded_duration)
}

/// Returns mono samples at [`super::SAMPLE_RATE`].
pub fn decode_recording(content: Vec<u8>, max_duration: Duration) -> Result<Vec<i16>, AudioError> {
    let mut reader = RecordingReader::open(content, max_duration)?;
    let mut resampler = MonoResampler::new(reader.sample_rate)?;
    while let Some(buffer) = reader.read_packet()? {
        resampler.push(&mix_to_mono(&buffer))?;
    }
    resampler.finish()
}

struct RecordingReader {
    format: Box<dyn FormatReader>,
    decoder: Box<dyn AudioDecoder>,
    track_id: u32,
    sample_rate: u32,
    frame_count: u64,
    decoded_duration: Duration,
    max_duration: Duration,
}

impl RecordingReader {
    fn open(content: Vec<u8>, max_duration: Duration) -> Result<Self, AudioError> {
        let stream = MediaSourceStream::new(
            Box::new(Cursor::new(content)),
            MediaSourceStreamOptions::default(),
        );
        let format = symphonia::default::get_probe()
            .probe(
                &Hint::new(),
                stream,
                FormatOptions::default(),
                MetadataOptions::default(),
            )
            .map_err(|_| AudioError::Unreadable)?;
        let track = format
            .default_track(TrackType::Audio)
            .ok_or(AudioError::Unreadable)?;
        let parameters = track
            .codec_params
            .as_ref()
            .and_then(|parameters| parameters.audio())
            .ok_or(AudioError::Unreadable)?;
        let decoder = symphonia::default::get_codecs()
            .make_audio_decoder(parameters, &AudioDecoderOptions::default())
            .map_err(|_| AudioError::Unreadable)?;
        let sample_rate = decoder
            .codec_params()
            .sample_rate
            .filter(|rate| SUPPORTED_SAMPLE_RATES.contains(rate))
            .ok_or(AudioError::Unreadable)?;
        Ok(Self {
            track_id: track.id,
            format,
            decoder,
            sample_rate,
            frame_count: 0,
            decoded_duration: Duration::ZERO,
            max_duration,
        })
    }

    /// Returns the samples of the next decodable packet, or `None` at the end.
    fn read_packet(&mut self) -> Result<Option<GenericAudioBufferRef<'_>>, AudioError> {
        let Some(frame_count) = self.decode_next_packet()? else {
            return if self.frame_count == 0 {
                Err(AudioError::Empty)
            } else {
                Ok(None)
            };
        };
        self.frame_count += frame_count as u64;
        self.decoded_duration = Duration::from_secs(self.frame_count) / self.sample_rate;
        if self.decoded_duration > self.max_duration {
            return Err(AudioError::TooLong);
        }
        Ok(Some(self.decoder.last_decoded()))
    }

    /// Returns the number of frames that it decoded.
    fn decode_next_packet(&mut self) -> Result<Option<usize>, AudioError> {
        loop {
            let packet = match self.format.next_packet() {
                Ok(Some(packet)) if packet.track_id == self.track_id => packet,
                Ok(Some(_)) => continue,
                Ok(None) => return Ok(None),
                Err(SymphoniaError::IoError(error)) if error.kind() == ErrorKind::UnexpectedEof => {
                    return Ok(None);
                }
                // An interrupted recorder can leave a damaged tail; the audio before it is kept.
                Err(_) if self.frame_count > 0 => return Ok(None),
                Err(_) => return Err(AudioError::Unreadable),
            };
            match self.decoder.decode(&packet) {
                Ok(buffer) => return Ok(Some(buffer.frames())),
                Err(SymphoniaError::DecodeError(_) | SymphoniaError::IoError(_)) => {}
                Err(_) => return Err(AudioError::Unreadable),
            }
        }
    }
}

/// Keeps a running mean of the channels, so that a mono recording costs one copy.
fn mix_to_mono(buffer: &GenericAudioBufferRef<'_>) -> Vec<f32> {
    let mut channels = Vec::<Vec<f32>>::new();
    buffer.copy_to_vecs_planar(&mut channels);
    let mut mix = channels.pop().unwrap_or_default();
    for (index, channel) in channels.iter().enumerate() {
        let weight = 1.0 / (index + 2) as f32;
        for (mean, sample) in mix.iter_mut().zip(channel) {
            *mean += (sample - *mean) * weight;
        }
    }
    mix
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;
    use crate::audio::{SAMPLE_RATE, encode_wav};

    const MAX_DURATION: Duration = Duration::from_secs(2);

    #[test]
    fn a_wav_without_samples_is_empty() {
        let result = measure_duration(encode_wav(&[]), MAX_DURATION);
        assert_eq!(result, Err(AudioError::Empty));
    }

    #[test]
    fn a_recording_of_exactly_the_maximum_duration_is_accepted() {
        let wav = encode_wav(&vec![0; 2 * SAMPLE_RATE]);
        assert_eq!(measure_duration(wav, MAX_DURATION), Ok(MAX_DURATION));
    }

    #[test]
    fn one_sample_beyond_the_maximum_duration_is_too_long() {
        let wav = encode_wav(&vec![0; 2 * SAMPLE_RATE + 1]);
        assert_eq!(
            decode_recording(wav, MAX_DURATION),
            Err(AudioError::TooLong)
        );
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn a_truncated_wav_never_yields_more_samples_than_it_holds(length in 0..8_000_usize) {
            let mut wav = encode_wav(&[1_000; 4_000]);
            wav.truncate(length);
            let samples = decode_recording(wav, MAX_DURATION).unwrap_or_default();
            prop_assert!(samples.len() <= length / 2);
        }
    }
}
