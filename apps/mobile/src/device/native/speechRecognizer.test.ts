import { ExpoSpeechRecognitionModule as recognition } from 'expo-speech-recognition';
import { Platform } from 'react-native';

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
    abort: jest.fn(),
  },
}));

const createRecognizer = () => createSpeechRecognizer(createAudioFocus());
const flushPromises = () => new Promise((resolve) => setImmediate(resolve));
const emitEvent = (name: string, event?: object) => mockListeners.get(name)?.(event);
const emitResult = (transcript: string, isFinal: boolean) =>
  emitEvent('result', { isFinal, results: [{ transcript }] });

async function startListening() {
  const onSegment = jest.fn();
  const result = createRecognizer().listen({ language: 'en', onSegment });
  await flushPromises();
  return { onSegment, result };
}

afterEach(() => jest.restoreAllMocks());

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

test('a file’s transcript joins its final segments', async () => {
  const { signal } = new AbortController();
  const transcript = createRecognizer().transcribeFile({ path: 'documents/clip.aac', language: 'en', signal });
  await flushPromises();

  emitResult('We had', false);
  emitResult('We had a tree.', true);
  emitResult('It was tall.', true);
  emitEvent('end');

  await expect(transcript).resolves.toBe('We had a tree. It was tall.');
});
