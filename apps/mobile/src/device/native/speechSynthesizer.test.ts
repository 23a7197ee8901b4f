import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createAudioFocus } from '../audioFocus';
import type { Utterance } from '../speech';
import { createSpeechSynthesizer, START_TIMEOUT_MS } from './speechSynthesizer';

jest.mock('expo-audio', () => ({ setAudioModeAsync: async () => undefined }));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(async () => [
    { identifier: 'kyoko', name: 'Kyoko', language: 'ja-JP', quality: 'Default' },
  ]),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const UTTERANCE: Utterance = { text: 'むかし むかし', language: 'ja', rate: 1.5 };

async function getNativeOptions(utterance: Utterance) {
  void createSpeechSynthesizer(createAudioFocus()).speak(utterance);
  await jest.advanceTimersByTimeAsync(0);
  return jest.mocked(Speech.speak).mock.lastCall?.[1];
}

beforeEach(() => jest.useFakeTimers().clearAllMocks());
afterEach(() => jest.useRealTimers().restoreAllMocks());

test('Android gets a language without a region, and the rate as it is', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await getNativeOptions(UTTERANCE)).toMatchObject({ language: 'ja', rate: 1.5 });
});

test('iOS gets a full tag, and the rate on its steeper scale', async () => {
  expect(await getNativeOptions(UTTERANCE)).toMatchObject({ language: 'ja-JP', rate: 1.175 });
});

test('a voice whose name is its id has no name', async () => {
  const voice = { identifier: 'ja-jp-x-htm-local', name: 'ja-jp-x-htm-local', language: 'ja-JP' } as Speech.Voice;
  jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValueOnce([voice]);

  const voices = await createSpeechSynthesizer(createAudioFocus()).getVoices('ja');

  expect(voices).toEqual([{ id: 'ja-jp-x-htm-local', name: null }]);
});

test('a voice that is no longer installed falls back to an installed one', async () => {
  expect(await getNativeOptions({ ...UTTERANCE, voiceId: 'removed' })).toMatchObject({ voice: 'kyoko' });
});

test('a language without a voice is refused instead of read in another language', async () => {
  const result = createSpeechSynthesizer(createAudioFocus()).speak({ ...UTTERANCE, language: 'ko' });

  await expect(result).rejects.toThrow('No voice is installed for language "ko".');
});

test('an engine that never starts is a failure', async () => {
  const result = createSpeechSynthesizer(createAudioFocus()).speak(UTTERANCE);

  jest.advanceTimersByTime(START_TIMEOUT_MS);

  await expect(result).rejects.toThrow('Speech did not start');
});

test('a stop before the engine is ready speaks nothing', async () => {
  const synthesizer = createSpeechSynthesizer(createAudioFocus());

  void synthesizer.speak(UTTERANCE);
  synthesizer.stop();
  await jest.advanceTimersByTimeAsync(0);

  expect(Speech.speak).not.toHaveBeenCalled();
});
