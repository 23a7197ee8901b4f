import type { Schemas } from '@dotori/api-types';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeDevice } from '../../../test/device';
import { getPlayingText, listNarrationFiles, mockSpeechServer } from '../../../test/narration';
import { buildPage, buildStory } from '../../../test/records/stories';
import { renderComponent, renderScreen } from '../../../test/render';
import { Button } from '../../components';
import { useDeleteRecord } from '../deletion';
import { StoryPlayerScreen } from './StoryPlayerScreen';

const bilingualStory = buildStory({
  language: 'ko',
  translation: { language: 'en', status: 'ready', failureReason: null, title: 'The Moon', isTitleOutdated: false },
  pages: [
    buildPage(0, {
      text: '달이 떴어요.',
      translation: { text: 'The moon rose.', revision: 1, isOutdated: false, isEdited: false },
    }),
    buildPage(1, { text: '별도 떴어요.' }),
  ],
});

function renderPlayer(device = createFakeDevice()) {
  return renderScreen('StoryPlayer', StoryPlayerScreen, { device, params: { storyId: 'story-1' } });
}

async function renderPlayingStory(story: Schemas['Story']) {
  const server = mockSpeechServer();
  server.on('get', '/stories/{id}', story);
  const view = await renderPlayer();
  await screen.findByTestId('highlighted-text');
  return { ...view, server };
}

function DeleteButton() {
  const deletion = useDeleteRecord();
  return <Button label="Delete" onPress={() => deletion.mutate({ type: 'story', id: 'story-1' })} />;
}

test('narrates in the language of the story, as its private audio', async () => {
  const { server } = await renderPlayingStory(bilingualStory);

  expect(server.getRequests('post', '/tts')[0]?.body).toEqual({
    text: '달이 떴어요.',
    language: 'ko',
    storyId: 'story-1',
  });
});

test('reads the translation after a switch of language', async () => {
  const { device, user } = await renderPlayingStory(bilingualStory);

  await user.press(screen.getByRole('radio', { name: 'English' }));

  await waitFor(() => expect(getPlayingText(device)).toBe('The moon rose.'));
});

test('reads an untranslated page in the original language', async () => {
  const { device, user } = await renderPlayingStory(bilingualStory);
  await user.press(screen.getByRole('radio', { name: 'English' }));

  await user.press(screen.getByRole('button', { name: 'Next page' }));

  await waitFor(() => expect(getPlayingText(device)).toBe('별도 떴어요.'));
});

test('changes the narration when the page is edited', async () => {
  const { device, server } = await renderPlayingStory(buildStory());
  server.on('get', '/stories/{id}', buildStory({ pages: [buildPage(0, { text: 'New words.' })] }));

  await act(async () => server.emitEvent({ kind: 'story', id: 'story-1' }));

  await waitFor(() => expect(getPlayingText(device)).toBe('New words.'));
});

test('deleting the story deletes its narration', async () => {
  const { device, server, unmount } = await renderPlayingStory(buildStory());
  await unmount();
  expect(listNarrationFiles(device)).not.toEqual([]);
  server.on('delete', '/stories/{id}', undefined);
  const { user } = await renderComponent(<DeleteButton />, { device });

  await user.press(screen.getByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(listNarrationFiles(device)).toEqual([]));
});

test('says that a story without pages has nothing to read', async () => {
  mockSpeechServer().on('get', '/stories/{id}', buildStory({ pages: [] }));

  await renderPlayer();

  expect(await screen.findByText('Nothing to read yet')).toBeOnTheScreen();
});

test('plays after Retry when the story could not be loaded', async () => {
  const server = mockSpeechServer();
  server.fail('get', '/stories/{id}', 'internal_error', { status: 500 });
  const { user } = await renderPlayer();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.on('get', '/stories/{id}', buildStory());

  await user.press(retryButton);

  expect(await screen.findByTestId('highlighted-text')).toHaveTextContent('Words of page 1.');
});

test('says offline that the story is not on this phone', async () => {
  mockSpeechServer();
  const device = createFakeDevice();
  device.networkMonitor.setOnline(false);

  await renderPlayer(device);

  expect(await screen.findByText('Not on this phone yet')).toBeOnTheScreen();
});
