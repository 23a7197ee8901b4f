import {
  createEmitter,
  type AudioRecorder,
  type FilePath,
  type PermissionStatus,
  type Recording,
  type RecordingStatus,
} from '@dotori/mobile/src/device';
import type { AudioFocus } from '@dotori/mobile/src/device/audioFocus';

import { getOptions } from '../options';
import { createSampleSource, openMicrophoneSource, type AudioSource } from './audioSource';
import type { BrowserFileSystem } from './fileSystem';

const TICK_MS = 100;
/** The file is rewritten this often, so that a reload keeps the audio as a kill does on a phone. */
const TICKS_PER_WRITE = 50;

function createRecording(source: AudioSource, fileSystem: BrowserFileSystem, onEnd: () => void): Recording {
  const path: FilePath = `documents/Audio/${crypto.randomUUID()}.wav`;
  const { subscribe, emit } = createEmitter<RecordingStatus>();
  let status: RecordingStatus = { state: 'prepared', durationSeconds: 0, level: 0 };
  let limitSeconds = 0;
  let tickCount = 0;
  let stopResult: Promise<void> | undefined;

  const updateStatus = (change: Partial<RecordingStatus>) => {
    status = { ...status, ...change };
    emit(status);
  };
  const writeFile = () =>
    source
      .readWav()
      .then((wav) => fileSystem.writeBlob(path, wav))
      .then(
        () => 'finished' as const,
        () => 'failed' as const,
      );
  const finishRecording = async () => {
    clearInterval(timer);
    const state = await writeFile();
    source.close();
    onEnd();
    updateStatus({ state, level: 0 });
  };
  const stop = () => (stopResult ??= finishRecording());
  const startSource = () => {
    source.start();
    updateStatus({ state: 'recording' });
  };
  const timer = setInterval(() => {
    if (status.state !== 'recording') return;
    if (tickCount % TICKS_PER_WRITE === 0) void writeFile();
    tickCount += 1;
    updateStatus({ durationSeconds: (tickCount * TICK_MS) / 1000, level: source.getLevel() });
    if (status.durationSeconds >= limitSeconds) void stop();
  }, TICK_MS);

  return {
    path,
    stop,
    subscribe,
    getStatus: () => status,
    start(maxDurationSeconds) {
      limitSeconds = maxDurationSeconds;
      startSource();
    },
    pause() {
      if (status.state !== 'recording') return;
      source.pause();
      updateStatus({ state: 'paused', level: 0 });
    },
    resume() {
      if (status.state === 'paused') startSource();
    },
  };
}

async function getPermission(): Promise<PermissionStatus> {
  const { microphonePermission, recordingSample, dictationSegments } = getOptions();
  if (microphonePermission !== undefined) return microphonePermission;
  if (recordingSample !== undefined || dictationSegments !== undefined) return 'granted';
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return state === 'prompt' ? 'undetermined' : state;
}

function openSource(): Promise<AudioSource> {
  const { recordingSample } = getOptions();
  return recordingSample === undefined ? openMicrophoneSource() : Promise.resolve(createSampleSource(recordingSample));
}

export function createAudioRecorder(audioFocus: AudioFocus, fileSystem: BrowserFileSystem): AudioRecorder {
  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) !== 'undetermined') return getPermission();
      const source = await openSource().catch(() => null);
      source?.close();
      getOptions().microphonePermission = source === null ? 'denied' : 'granted';
      return getPermission();
    },
    async prepare() {
      if ((await getPermission()) !== 'granted') throw new Error('The microphone permission is not granted.');
      return createRecording(await openSource(), fileSystem, audioFocus.acquire({}));
    },
  };
}
