use std::io::Cursor;

use hound::{SampleFormat, WavSpec, WavWriter};

use super::{AudioError, SAMPLE_RATE};

const RIFF_HEADER_LENGTH: usize = 12;
const CHUNK_HEADER_LENGTH: usize = 8;

/// Encodes mono samples at [`SAMPLE_RATE`] as 16-bit WAV.
pub fn encode_wav(samples: &[i16]) -> Vec<u8> {
    let mut output = Cursor::new(Vec::new());
    write_wav(&mut output, samples).expect("writing a valid WAV format to memory cannot fail");
    output.into_inner()
}

fn write_wav(output: &mut Cursor<Vec<u8>>, samples: &[i16]) -> hound::Result<()> {
    let spec = WavSpec {
        channels: 1,
        sample_rate: SAMPLE_RATE as u32,
        bits_per_sample: 16,
        sample_format: SampleFormat::Int,
    };
    let mut writer = WavWriter::new(output, spec)?;
    let mut sample_writer = writer.get_i16_writer(samples.len() as u32);
    for &sample in samples {
        sample_writer.write_sample(sample);
    }
    sample_writer.flush()?;
    writer.finalize()
}

/// Sets the length fields of a WAV file to its real size.
///
/// A server that streams WAV writes 0 or a huge value there. Players then show a wrong duration,
/// and decoders, which trust the fields, cannot be used to re-encode the file.
pub fn repair_wav_header(wav: &mut [u8]) -> Result<(), AudioError> {
    let data_offset = find_data_offset(wav).ok_or(AudioError::Unreadable)?;
    let available_length = wav.len() - data_offset;
    if available_length == 0 {
        return Err(AudioError::Empty);
    }
    let declared_length = read_length(wav, data_offset).ok_or(AudioError::Unreadable)?;
    if !(1..=available_length).contains(&declared_length) {
        write_length(wav, data_offset, available_length)?;
    }
    write_length(wav, CHUNK_HEADER_LENGTH, wav.len() - CHUNK_HEADER_LENGTH)
}

/// Returns the offset of the first sample.
fn find_data_offset(wav: &[u8]) -> Option<usize> {
    if !wav.starts_with(b"RIFF") || wav.get(CHUNK_HEADER_LENGTH..RIFF_HEADER_LENGTH)? != b"WAVE" {
        return None;
    }
    let mut chunk_offset = RIFF_HEADER_LENGTH;
    loop {
        let content_offset = chunk_offset + CHUNK_HEADER_LENGTH;
        if wav.get(chunk_offset..content_offset)?.starts_with(b"data") {
            return Some(content_offset);
        }
        chunk_offset = content_offset + read_length(wav, content_offset)?.next_multiple_of(2);
    }
}

/// A chunk's length is the four bytes before its content.
fn read_length(wav: &[u8], content_offset: usize) -> Option<usize> {
    let bytes = wav.get(..content_offset)?.last_chunk()?;
    Some(u32::from_le_bytes(*bytes) as usize)
}

fn write_length(wav: &mut [u8], content_offset: usize, length: usize) -> Result<(), AudioError> {
    let bytes = u32::try_from(length)
        .map_err(|_| AudioError::TooLong)?
        .to_le_bytes();
    wav[content_offset - bytes.len()..content_offset].copy_from_slice(&bytes);
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn the_length_fields_of_a_streamed_wav_are_rewritten() {
        let expected = encode_wav(&[7; 100]);
        for placeholder in [0x00, 0xff] {
            let mut streamed = expected.clone();
            streamed[4..8].fill(placeholder);
            streamed[40..44].fill(placeholder);

            repair_wav_header(&mut streamed).unwrap();

            assert_eq!(streamed, expected);
        }
    }

    #[test]
    fn metadata_after_the_samples_does_not_become_audio() {
        let mut wav = [encode_wav(&[7; 100]), b"LIST\x04\0\0\0INFO".to_vec()].concat();
        repair_wav_header(&mut wav).unwrap();
        assert_eq!(read_length(&wav, 44), Some(200));
    }

    #[test]
    fn a_body_that_is_not_wav_is_unreadable() {
        let mut body = br#"{"error":"unknown voice"}"#.to_vec();
        assert_eq!(repair_wav_header(&mut body), Err(AudioError::Unreadable));
    }
}
