import type { AudioMode } from 'expo-audio';

/** `setAudioModeAsync` resets omitted fields, so both modes are complete. Each activity sets its own before it starts. */
export const PLAYBACK_MODE: AudioMode = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  shouldPlayInBackground: true,
  shouldRouteThroughEarpiece: false,
  allowsRecording: false,
  allowsBackgroundRecording: false,
};

export const RECORDING_MODE: AudioMode = { ...PLAYBACK_MODE, allowsRecording: true, allowsBackgroundRecording: true };

/** Speech needs no more. iOS fails to prepare AAC at this rate with a high bit rate, so it records at 44.1 kHz. */
export const ANDROID_SAMPLE_RATE = 16_000;
