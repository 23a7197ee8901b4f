import type { OutputResult } from './audio';
import type { AudioFocus } from './audioFocus';

/** One file, utterance or dictation. Calls after it has ended are ignored, so a stale callback is harmless. */
export interface AudioActivity {
  isActive: () => boolean;
  finish: () => void;
  stop: () => void;
  fail: (error: unknown) => void;
  result: Promise<OutputResult>;
}

/**
 * Starts an activity that holds the audio focus until it ends, and that stops when it loses the focus.
 * `onEnd` runs once, synchronously, so that it has released the engine before the next activity starts.
 */
export function startAudioActivity(
  audioFocus: AudioFocus,
  onEnd: (outcome: OutputResult | 'failed') => void,
): AudioActivity {
  let isActive = true;
  let settlers: { resolve: (result: OutputResult) => void; reject: (error: unknown) => void };
  const result = new Promise<OutputResult>((resolve, reject) => {
    settlers = { resolve, reject };
  });

  const endActivity = (outcome: OutputResult | 'failed', error?: unknown) => {
    if (!isActive) return;
    isActive = false;
    releaseFocus();
    if (outcome === 'failed') settlers.reject(error);
    else settlers.resolve(outcome);
    onEnd(outcome);
  };
  const stop = () => endActivity('stopped');
  const releaseFocus = audioFocus.acquire({ interrupt: stop });

  return {
    isActive: () => isActive,
    finish: () => endActivity('finished'),
    stop,
    fail: (error) => endActivity('failed', error),
    result,
  };
}
