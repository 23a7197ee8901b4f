import type { FilePath } from './filePath';
import type { Subscribe } from './subscription';

export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface RecordingStatus {
  /** The system pauses a recording during a call, and finishes it at the limit. `failed` keeps what was written. */
  state: 'prepared' | 'recording' | 'paused' | 'finished' | 'failed';
  /** Recorded time, without pauses. */
  durationSeconds: number;
  /** Input level from 0 (silence) to 1. */
  level: number;
}

/** One clip. It outlives any screen: it ends only by `stop`, at its limit or by a failure. */
export interface Recording {
  /** Known before `start`, so that it can be journaled. The file stays playable when the app is killed. */
  path: FilePath;
  start: (maxDurationSeconds: number) => void;
  pause: () => void;
  resume: () => void;
  /** Idempotent. Resolves once the file is closed and the status is `finished` or `failed`. */
  stop: () => Promise<void>;
  getStatus: () => RecordingStatus;
  subscribe: Subscribe<RecordingStatus>;
}

export interface AudioRecorder {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /**
   * Stops playback, speech and dictation, and keeps the screen on until the recording ends. Rejects without the
   * microphone permission or while another recording is open.
   */
  prepare: () => Promise<Recording>;
}

export interface PlaybackRequest {
  /** A local file with an audio extension. */
  path: FilePath;
  rate?: number;
  /** Shows lock-screen controls, which playback with the screen off requires. */
  lockScreen?: { title: string; artist: string };
}

export interface PlaybackStatus {
  /** A call, unplugged headphones and the lock-screen controls also change the state. */
  state: 'idle' | 'playing' | 'paused';
  path: FilePath | null;
  positionSeconds: number;
  durationSeconds: number;
}

/** `stopped` means that `stop`, a newer request or a recording ended the output early. */
export type OutputResult = 'finished' | 'stopped';

/** The app's one player. */
export interface AudioPlayer {
  /** Stays pending while paused. Rejects when the file cannot be played or a recording is open. */
  play: (request: PlaybackRequest) => Promise<OutputResult>;
  pause: () => void;
  resume: () => void;
  /** Keeps the pitch. */
  setRate: (rate: number) => void;
  /** Also removes the lock-screen controls, which otherwise stay between files. */
  stop: () => void;
  getStatus: () => PlaybackStatus;
  subscribe: Subscribe<PlaybackStatus>;
}

export const IDLE_PLAYBACK_STATUS: PlaybackStatus = {
  state: 'idle',
  path: null,
  positionSeconds: 0,
  durationSeconds: 0,
};
