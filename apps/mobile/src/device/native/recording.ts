import type { AudioRecorder as NativeRecorder } from 'expo-audio';

import type { Recording, RecordingStatus } from '../audio';
import type { FilePath } from '../filePath';
import { createEmitter } from '../subscription';

/** iOS emits no event when a call pauses the recorder, and the level has to be polled on both platforms. */
export const POLL_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -60;

/** The platforms use different subdirectories of the document directory. */
function getRecordingPath(uri: string | null): FilePath {
  if (uri === null) throw new Error('The prepared recorder has no uri.');
  return `documents/${uri.split('/').slice(-2).join('/')}`;
}

function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

/** Takes ownership of the prepared `recorder`. `onEnd` runs once, after the recorder is released. */
export function createRecording(recorder: NativeRecorder, onEnd: () => Promise<void>): Recording {
  const path = getRecordingPath(recorder.uri);
  const { subscribe, emit } = createEmitter<RecordingStatus>();
  let status: RecordingStatus = { state: 'prepared', durationSeconds: 0, level: 0 };
  let limitSeconds = 0;
  let lastPollAtMs = 0;
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let ending: Promise<void> | undefined;

  const updateStatus = (change: Partial<RecordingStatus>) => {
    status = { ...status, ...change };
    emit(status);
  };

  const pollStatus = () => {
    const { canRecord, durationMillis, metering } = recorder.getStatus();
    // A recorder that has stopped reports a duration of 0, and its event follows.
    if (!canRecord) return;
    // Unlike the status field of the same name, the property is false when iOS failed to start.
    const { isRecording } = recorder;
    lastPollAtMs = Date.now();
    updateStatus({
      state: isRecording ? 'recording' : 'paused',
      durationSeconds: Math.max(status.durationSeconds, durationMillis / 1000),
      level: isRecording ? convertDecibelsToLevel(metering) : 0,
    });
  };

  /** Android does not poll while the screen is off, and a recorder that has stopped no longer knows its duration. */
  const getFinalDurationSeconds = () => {
    const unpolledSeconds = status.state === 'recording' ? (Date.now() - lastPollAtMs) / 1000 : 0;
    return Math.min(status.durationSeconds + unpolledSeconds, limitSeconds);
  };

  const releaseRecorder = async (endState: 'finished' | 'failed') => {
    const durationSeconds = getFinalDurationSeconds();
    clearInterval(pollTimer);
    subscription.remove();
    const state = await recorder.stop().then(
      () => endState,
      () => 'failed' as const,
    );
    recorder.release();
    await onEnd();
    updateStatus({ state, durationSeconds, level: 0 });
  };

  const subscription = recorder.addListener('recordingStatusUpdate', (event) => {
    if (!event.isFinished && !event.hasError) return;
    ending ??= releaseRecorder(event.hasError || event.mediaServicesDidReset ? 'failed' : 'finished');
  });

  const record = () => {
    // The limit is enforced natively, because Android suspends JavaScript timers in the background.
    recorder.record({ forDuration: limitSeconds });
    pollStatus();
  };
  const isInState = (state: RecordingStatus['state']) => ending === undefined && status.state === state;

  return {
    path,
    subscribe,
    getStatus: () => status,
    start(maxDurationSeconds) {
      if (!isInState('prepared')) return;
      limitSeconds = maxDurationSeconds;
      pollTimer = setInterval(pollStatus, POLL_INTERVAL_MS);
      record();
    },
    pause() {
      if (!isInState('recording')) return;
      recorder.pause();
      pollStatus();
    },
    resume() {
      if (isInState('paused')) record();
    },
    stop: () => (ending ??= releaseRecorder('finished')),
  };
}
