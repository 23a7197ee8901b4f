import type { AudioRecorder as NativeRecorder, RecordingStatus as RecorderEvent } from 'expo-audio';

import { createRecording, POLL_INTERVAL_MS } from './recording';

function startRecording() {
  let listener: (event: Partial<RecorderEvent>) => void = () => undefined;
  const nativeStatus = { canRecord: true, durationMillis: 0, metering: -160 };
  const recorder = {
    uri: 'file:///private/var/mobile/Containers/Data/Application/1A2B/Documents/ExpoAudio/recording-1.aac',
    isRecording: false,
    getStatus: () => nativeStatus,
    record: jest.fn(() => {
      recorder.isRecording = true;
    }),
    stop: jest.fn(async () => undefined),
    release: jest.fn(),
    addListener(_name: string, nextListener: typeof listener) {
      listener = nextListener;
      return { remove: jest.fn() };
    },
  };
  const recording = createRecording(recorder as unknown as NativeRecorder, async () => undefined);
  recording.start(600);

  const pollStatus = (change: Partial<typeof nativeStatus> = {}) => {
    Object.assign(nativeStatus, change);
    jest.advanceTimersByTime(POLL_INTERVAL_MS);
  };
  const emitEvent = async (event: Partial<RecorderEvent>) => {
    listener(event);
    await jest.advanceTimersByTimeAsync(0);
  };
  return { recorder, recording, pollStatus, emitEvent };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the path is relative to the document directory, whose location changes with an update', () => {
  expect(startRecording().recording.path).toBe('documents/ExpoAudio/recording-1.aac');
});

test('the limit is passed to the native recorder', () => {
  expect(startRecording().recorder.record).toHaveBeenCalledWith({ forDuration: 600 });
});

test('a call that pauses the recorder without an event shows as paused', () => {
  const { recorder, recording, pollStatus } = startRecording();

  recorder.isRecording = false;
  pollStatus({ durationMillis: 240_000 });

  expect(recording.getStatus()).toEqual({ state: 'paused', durationSeconds: 240, level: 0 });
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [0, 1],
])('%d dBFS is level %d', (metering, expectedLevel) => {
  const { recording, pollStatus } = startRecording();

  pollStatus({ metering });

  expect(recording.getStatus().level).toBe(expectedLevel);
});

test('the duration survives the native reset to 0 at the limit', async () => {
  const { recording, pollStatus, emitEvent } = startRecording();
  pollStatus({ durationMillis: 600_000 });

  pollStatus({ canRecord: false, durationMillis: 0 });
  await emitEvent({ isFinished: true });

  expect(recording.getStatus()).toMatchObject({ state: 'finished', durationSeconds: 600 });
});

test('the duration includes the time for which Android suspended the timers', async () => {
  const { recording, pollStatus, emitEvent } = startRecording();
  pollStatus({ durationMillis: 20_000 });

  jest.setSystemTime(Date.now() + 580_000);
  await emitEvent({ isFinished: true });

  expect(recording.getStatus().durationSeconds).toBe(600);
});

test('a media services reset fails the recording and keeps its path', async () => {
  const { recorder, recording, emitEvent } = startRecording();

  recorder.uri = 'file:///Documents/ExpoAudio/recording-2.aac';
  await emitEvent({ isFinished: true, mediaServicesDidReset: true });

  expect([recording.getStatus().state, recording.path]).toEqual(['failed', 'documents/ExpoAudio/recording-1.aac']);
});

test('two stops and the finish event release the recorder once', async () => {
  const { recorder, recording, emitEvent } = startRecording();

  await Promise.all([recording.stop(), emitEvent({ isFinished: true }), recording.stop()]);

  expect(recorder.release).toHaveBeenCalledTimes(1);
});
