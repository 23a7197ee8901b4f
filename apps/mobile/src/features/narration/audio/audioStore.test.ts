import { createTestAudioStore, listNarrationFiles, listRequestedTexts, failSpeech } from '../../../../test/narration';
import type { AudioRequest } from './audioStore';

function createRequest(text: string, fields: Partial<AudioRequest> = {}): AudioRequest {
  return { book: { kind: 'bundled', id: 'tale' }, text, language: 'en', ...fields };
}

test('shares one request between concurrent loads of a page', async () => {
  const { audioStore, server } = createTestAudioStore();

  await Promise.all([audioStore.load(createRequest('One.')), audioStore.load(createRequest('One.'))]);

  expect(listRequestedTexts(server)).toEqual(['One.']);
});

test.each([
  ['text', { text: 'Two.' }],
  ['voice', { voiceId: 'bright' }],
  ['language', { language: 'ja' as const }],
])('fetches again when the %s differs', async (_field, change) => {
  const { audioStore, server } = createTestAudioStore();
  await audioStore.load(createRequest('One.'));

  await audioStore.load(createRequest('One.', change));

  expect(listRequestedTexts(server)).toHaveLength(2);
});

test.each([
  ['story', { storyId: 'record' }],
  ['essay', { essayId: 'record' }],
  ['bundled', {}],
] as const)('names the owner of %s text to the server', async (kind, owner) => {
  const { audioStore, server } = createTestAudioStore();

  await audioStore.load(createRequest('One.', { book: { kind, id: 'record' } }));

  expect(server.getRequests('post', '/tts')[0]?.body).toEqual({ text: 'One.', language: 'en', ...owner });
});

test('stores nothing when the request fails', async () => {
  const { audioStore, server, device } = createTestAudioStore();
  failSpeech(server);

  await expect(audioStore.load(createRequest('One.'))).rejects.toMatchObject({ code: 'speech_unavailable' });

  expect(listNarrationFiles(device)).toEqual([]);
});

test('evicts the oldest file when the cache is full', async () => {
  const { audioStore, device } = createTestAudioStore(10);
  await audioStore.load(createRequest('1111'));

  const keptPaths = [await audioStore.load(createRequest('2222')), await audioStore.load(createRequest('3333'))];

  expect(listNarrationFiles(device)).toEqual(keptPaths);
});

test('never evicts a download', async () => {
  const { audioStore } = createTestAudioStore(4);
  await audioStore.download(createRequest('1111'));

  await audioStore.load(createRequest('2222'));

  expect(await audioStore.isDownloaded(createRequest('1111'))).toBe(true);
});

test('downloads a cached page without a second request', async () => {
  const { audioStore, server } = createTestAudioStore();
  await audioStore.load(createRequest('One.'));

  await audioStore.download(createRequest('One.'));

  expect(listRequestedTexts(server)).toEqual(['One.']);
});

test('removes the downloads of an earlier voice and keeps the given ones', async () => {
  const { audioStore } = createTestAudioStore();
  const requests = [createRequest('One.'), createRequest('One.', { voiceId: 'bright' })];
  await Promise.all(requests.map(audioStore.download));

  await audioStore.removeDownloads('tale', 'en', requests.slice(1));

  expect(await Promise.all(requests.map(audioStore.isDownloaded))).toEqual([false, true]);
});

test('finds a page that is stored only in another voice', async () => {
  const { audioStore } = createTestAudioStore();
  const path = await audioStore.load(createRequest('One.'));

  expect(await audioStore.findInAnyVoice(createRequest('One.', { voiceId: 'bright' }))).toBe(path);
});

test('removes the audio of one book only', async () => {
  const { audioStore, device } = createTestAudioStore();
  await audioStore.load(createRequest('One.', { book: { kind: 'story', id: 'story-1' } }));
  const keptPath = await audioStore.load(createRequest('One.', { book: { kind: 'story', id: 'story-10' } }));

  await audioStore.removeBook('story-1');

  expect(listNarrationFiles(device)).toEqual([keptPath]);
});
