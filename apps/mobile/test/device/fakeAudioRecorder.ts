import {
  createEmitter,
  type AudioRecorder,
  type FilePath,
  type PermissionStatus,
  type Recording,
  type RecordingStatus,
} from '../../src/device';
import type { AudioFocus } from '../../src/device/audioFocus';
import type { FakeFileSystem } from './fakeFileSystem';

const BYTES_PER_SECOND = 8000;

export interface FakeRecording extends Recording {
  /** Records `seconds` of audio, which finishes the recording at its limit. */
  advance: (seconds: number, level?: number) => void;
  /** Pauses as a phone call does. */
  interrupt: () => void;
  fail: () => void;
}

export interface FakeAudioRecorder extends AudioRecorder {
  permission: PermissionStatus;
  /** The user's answer to the system prompt, which shows only while the permission is undetermined. */
  promptAnswer: PermissionStatus;
  recordings: FakeRecording[];
}

function createFakeRecording(path: FilePath, fileSystem: FakeFileSystem, releaseFocus: () => void): FakeRecording {
  const { subscribe, emit } = createEmitter<RecordingStatus>();
  let status: RecordingStatus = { state: 'prepared', durationSeconds: 0, level: 0 };
  let limitSeconds = 0;

  const updateStatus = (change: Partial<RecordingStatus>) => {
    status = { ...status, ...change };
    const bytes = new Uint8Array(Math.round(status.durationSeconds * BYTES_PER_SECOND));
    fileSystem.files.set(path, { bytes, modifiedAt: Date.now() });
    emit(status);
  };
  const transitionState = (sourceStates: RecordingStatus['state'][], state: RecordingStatus['state']) => {
    if (!sourceStates.includes(status.state)) return;
    if (state === 'finished' || state === 'failed') releaseFocus();
    updateStatus({ state, level: 0 });
  };
  const endRecording = (state: 'finished' | 'failed') => transitionState(['prepared', 'recording', 'paused'], state);

  updateStatus({});
  return {
    path,
    subscribe,
    getStatus: () => status,
    start(maxDurationSeconds) {
      limitSeconds = maxDurationSeconds;
      transitionState(['prepared'], 'recording');
    },
    pause: () => transitionState(['recording'], 'paused'),
    interrupt: () => transitionState(['recording'], 'paused'),
    resume: () => transitionState(['paused'], 'recording'),
    stop: async () => endRecording('finished'),
    fail: () => endRecording('failed'),
    advance(seconds, level = 0.5) {
      if (status.state !== 'recording') throw new Error(`Cannot advance a recording in state "${status.state}".`);
      updateStatus({ durationSeconds: Math.min(status.durationSeconds + seconds, limitSeconds), level });
      if (status.durationSeconds === limitSeconds) endRecording('finished');
    },
  };
}

export function createFakeAudioRecorder(audioFocus: AudioFocus, fileSystem: FakeFileSystem): FakeAudioRecorder {
  const recorder: FakeAudioRecorder = {
    permission: 'granted',
    promptAnswer: 'granted',
    recordings: [],
    getPermission: async () => recorder.permission,
    async requestPermission() {
      if (recorder.permission === 'undetermined') recorder.permission = recorder.promptAnswer;
      return recorder.permission;
    },
    async prepare() {
      if (recorder.permission !== 'granted') throw new Error('The microphone permission is not granted.');
      const path: FilePath = `documents/Audio/recording-${recorder.recordings.length + 1}.aac`;
      const recording = createFakeRecording(path, fileSystem, audioFocus.acquire({}));
      recorder.recordings.push(recording);
      return recording;
    },
  };
  return recorder;
}
