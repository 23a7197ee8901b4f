use super::SAMPLE_RATE;

const TARGET_SEGMENT_LENGTH: usize = 60 * SAMPLE_RATE;
/// How far a cut may move from its even position to reach a pause.
const CUT_SEARCH_RADIUS: usize = 4 * SAMPLE_RATE;
/// 20 ms.
const FRAME_LENGTH: usize = SAMPLE_RATE / 50;
const PAUSE_FRAME_COUNT: usize = 15;
/// The mean square of a frame at -50 dBFS, which is below quiet speech at arm's length.
const AUDIBLE_MEAN_SQUARE: u64 = 100 * 100;
/// 160 ms: longer than the click of a button, shorter than a word.
const MIN_AUDIBLE_FRAME_COUNT: usize = 8;

/// Cuts `samples` at pauses into segments of at most about a minute, and omits silent ones.
///
/// Beyond `concurrency` segments the count is a multiple of it, so that the last round of
/// requests is as full as the others.
pub fn split_at_pauses(samples: &[i16], concurrency: usize) -> Vec<&[i16]> {
    let mut segment_count = samples.len().div_ceil(TARGET_SEGMENT_LENGTH);
    if segment_count > concurrency {
        segment_count = segment_count.next_multiple_of(concurrency);
    }
    let mut cuts = vec![0];
    cuts.extend(
        (1..segment_count).map(|index| find_pause(samples, samples.len() * index / segment_count)),
    );
    cuts.push(samples.len());
    cuts.windows(2)
        .map(|bounds| &samples[bounds[0]..bounds[1]])
        .filter(|segment| is_audible(segment))
        .collect()
}

/// Returns the center of the quietest window near `offset`. Segments last at least 30 s, so the
/// search stays inside `samples`.
fn find_pause(samples: &[i16], offset: usize) -> usize {
    let start = offset - CUT_SEARCH_RADIUS;
    let frames = samples[start..offset + CUT_SEARCH_RADIUS].chunks_exact(FRAME_LENGTH);
    let levels: Vec<u64> = frames.map(compute_mean_square).collect();
    let centers = (start + PAUSE_FRAME_COUNT * FRAME_LENGTH / 2..).step_by(FRAME_LENGTH);
    levels
        .windows(PAUSE_FRAME_COUNT)
        .zip(centers)
        .min_by_key(|(window, center)| (window.iter().sum::<u64>(), center.abs_diff(offset)))
        .map_or(offset, |(_, center)| center)
}

fn is_audible(segment: &[i16]) -> bool {
    segment
        .chunks_exact(FRAME_LENGTH)
        .filter(|frame| compute_mean_square(frame) >= AUDIBLE_MEAN_SQUARE)
        .nth(MIN_AUDIBLE_FRAME_COUNT - 1)
        .is_some()
}

fn compute_mean_square(samples: &[i16]) -> u64 {
    let sum: u64 = samples
        .iter()
        .map(|sample| u64::from(sample.unsigned_abs()).pow(2))
        .sum();
    sum / samples.len() as u64
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    const LOUD_SAMPLE: i16 = 5_000;

    #[test]
    fn a_cut_moves_to_a_nearby_pause() {
        let mut samples = vec![LOUD_SAMPLE; 100 * SAMPLE_RATE];
        let pause = 52 * SAMPLE_RATE..53 * SAMPLE_RATE;
        samples[pause.clone()].fill(0);

        let segments = split_at_pauses(&samples, 4);

        assert_eq!(segments.len(), 2);
        assert!(pause.contains(&segments[0].len()));
    }

    #[test]
    fn ten_minutes_fill_every_round_of_requests() {
        let samples = vec![LOUD_SAMPLE; 600 * SAMPLE_RATE];
        assert_eq!(split_at_pauses(&samples, 4).len(), 12);
    }

    #[test]
    fn a_silent_segment_is_omitted() {
        let mut samples = vec![20; 180 * SAMPLE_RATE];
        samples[..10 * SAMPLE_RATE].fill(LOUD_SAMPLE);
        assert_eq!(split_at_pauses(&samples, 4).len(), 1);
    }

    #[test]
    fn a_click_is_not_speech() {
        let mut samples = vec![0; 5 * SAMPLE_RATE];
        samples[..SAMPLE_RATE / 20].fill(i16::MIN);
        assert!(split_at_pauses(&samples, 4).is_empty());
    }

    proptest! {
        #![proptest_config(ProptestConfig {
            cases: 24,
            rng_seed: RngSeed::Fixed(1),
            ..Default::default()
        })]

        #[test]
        fn audible_samples_are_all_kept(
            length in SAMPLE_RATE..610 * SAMPLE_RATE,
            concurrency in 1..12_usize,
        ) {
            let samples = vec![LOUD_SAMPLE; length];
            let segments = split_at_pauses(&samples, concurrency);
            prop_assert_eq!(segments.iter().map(|segment| segment.len()).sum::<usize>(), length);
        }
    }
}
