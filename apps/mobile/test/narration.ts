import { act } from '@testing-library/react-native';

import type { NarratedBook } from '../src/features/narration';
import { createAudioStore } from '../src/features/narration/audio/audioStore';
import { languages } from '../src/locales';
import { createTestApiClient, mockApi, type MockApi } from './api';
import { createFakeDevice, type FakeDevice } from './device';
import { flushPromises } from './timers';

/** Offers the voices `warm` and `bright`, and answers each narration request with the bytes of its text. */
export function mockSpeechServer(): MockApi {
  const server = mockApi();
  server.on('get', '/voices', {
    items: languages.flatMap((language) => ['warm', 'bright'].map((id) => ({ id, language }))),
  });
  restoreSpeech(server);
  return server;
}

export function restoreSpeech(server: MockApi): void {
  server.on('post', '/tts', ({ body }) => Uint8Array.from(Buffer.from(body.text)).buffer);
}

export function failSpeech(server: MockApi): void {
  server.fail('post', '/tts', 'speech_unavailable', { status: 503 });
}

export function listRequestedTexts(server: MockApi): string[] {
  return server.getRequests('post', '/tts').map(({ body }) => body.text);
}

/** Returns the text of the file that is open in the audio player, or null. */
export function getPlayingText({ audioPlayer, fileSystem }: FakeDevice): string | null {
  const { path } = audioPlayer.getStatus();
  return path && Buffer.from(fileSystem.readBytes(path)).toString();
}

export function listNarrationFiles({ fileSystem }: FakeDevice): string[] {
  return [...fileSystem.files.keys()].filter((path) => path.includes('/narration/'));
}

export function finishAudio(device: FakeDevice): Promise<void> {
  return act(async () => {
    device.audioPlayer.finish();
    await flushPromises();
  });
}

export function createBook(texts: string[], fields: Partial<NarratedBook> = {}): NarratedBook {
  const pages = texts.map((text) => ({ text, language: 'en' as const }));
  return { kind: 'bundled', id: 'book', title: 'The Owl', titleLanguage: 'en', pages, ...fields };
}

export function createTestAudioStore(maxCacheBytes?: number) {
  const server = mockSpeechServer();
  const device = createFakeDevice();
  const api = createTestApiClient(device);
  return {
    server,
    device,
    audioStore: createAudioStore({ api, device, directory: 'documents/narration', maxCacheBytes }),
  };
}
