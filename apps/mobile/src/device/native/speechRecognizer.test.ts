import { ExpoSpeechRecognitionModule as recognition } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { createFakeAppLifecycle } from '../../../test/device/fakeSystem';
import { flushPromises } from '../../../test/timers';
import { createAudioFocus } from '../audioFocus';
import { createSpeechRecognizer } from './speechRecognizer';

const mockListeners = new Map<string, (event?: object) => void>();
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en', regionCode: 'US' }] }));
jest.mock('./files', () => ({ getExistingFile: (path: string) => ({ uri: `file:///${path}` }) }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({ installedLocales: ['en-US', 'ko-KR', 'cmn-Hans-CN'] }),
    requestMicrophonePermissionsAsync: async () => ({ granted: true }),
    addListener(name: string, listener: () => void) {
      mockListeners.set(name, listener);
      return { remove: () => mockListeners.delete(name) };
    },
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
  },
}));

const createRecognizer = (appLifecycle = createFakeAppLifecycle()) =>
  createSpeechRecognizer(createAudioFocus(), appLifecycle);
const emitEvent = (name: string, event?: object) => mockListeners.get(name)?.(event);
const emitResult = (transcript: string, isFinal: boolean) =>
  emitEvent('result', { isFinal, results: [{ transcript }] });

async function startListening() {
  const onSegment = jest.fn();
  const appLifecycle = createFakeAppLifecycle();
  const result = createRecognizer(appLifecycle).listen({ language: 'en', onSegment });
  await flushPromises();
  emitEvent('start');
  return { onSegment, appLifecycle, result };
}

afterEach(() => jest.clearAllMocks().restoreAllMocks());

test('iOS is unavailable in a language other than the phone’s, which could be sent to Apple', async () => {
  expect(await createRecognizer().isAvailable('ko')).toBe(false);
});

test.each([
  ['zh', true],
  ['ja', false],
] as const)('on Android, availability of %s is %s by its installed model', async (language, isExpected) => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await createRecognizer().isAvailable(language)).toBe(isExpected);
});

test('listening requires on-device recognition', async () => {
  await startListening();

  expect(recognition.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: 'en-US', requiresOnDeviceRecognition: true }),
  );
});

test('interim text that never became final is kept at the end', async () => {
  const { onSegment } = await startListening();

  emitResult('a green dinosaur', false);
  emitEvent('end');

  expect(onSegment).toHaveBeenLastCalledWith({ text: 'a green dinosaur', isFinal: true });
});

test('silence ends the dictation without an error', async () => {
  const { result } = await startListening();

  emitEvent('error', { error: 'no-speech' });
  emitEvent('end');

  await expect(result).resolves.toBe('finished');
});

test('leaving the foreground closes the microphone', async () => {
  const { appLifecycle } = await startListening();

  appLifecycle.setForeground(false);

  expect(recognition.stop).toHaveBeenCalledTimes(1);
});

test('a stop during the permission request keeps the microphone closed', async () => {
  const recognizer = createRecognizer();
  const result = recognizer.listen({ language: 'en', onSegment: jest.fn() });

  recognizer.stop();
  await result;

  expect(recognition.start).not.toHaveBeenCalled();
});

test('the end of the replaced recognition does not end a new dictation', async () => {
  const onSegment = jest.fn();
  void createRecognizer().listen({ language: 'en', onSegment });
  await flushPromises();

  emitEvent('error', { error: 'aborted' });
  emitEvent('end');
  emitEvent('start');
  emitResult('a green dinosaur', true);

  expect(onSegment).toHaveBeenCalledWith({ text: 'a green dinosaur', isFinal: true });
});

test('a file’s transcript joins its final segments', async () => {
  const { signal } = new AbortController();
  const transcript = createRecognizer().transcribeFile({ path: 'documents/clip.aac', language: 'en', signal });
  await flushPromises();

  emitEvent('start');
  emitResult('We had', false);
  emitResult('We had a tree.', true);
  emitResult('It was tall.', true);
  emitEvent('end');

  await expect(transcript).resolves.toBe('We had a tree. It was tall.');
});
