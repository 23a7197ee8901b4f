import type { Schemas } from '@dotori/api-types';
import { screen, waitFor } from '@testing-library/react-native';

import { finishAudio, getPlayingText, listNarrationFiles, mockSpeechServer } from '../../../test/narration';
import { buildEssay, buildUnwrittenEssay, ESSAY_ID } from '../../../test/records/essays';
import { renderComponent, renderScreen } from '../../../test/render';
import { Button } from '../../components';
import { useDeleteRecord } from '../deletion';
import { EssayPlayerScreen } from './EssayPlayerScreen';

async function renderPlayer(essay: Schemas['Essay']) {
  const server = mockSpeechServer();
  server.on('get', '/essays/{id}', essay);
  return { server, ...(await renderScreen('EssayPlayer', EssayPlayerScreen, { params: { essayId: ESSAY_ID } })) };
}

function DeleteButton() {
  const deletion = useDeleteRecord();
  return <Button label="Delete" onPress={() => deletion.mutate({ type: 'essay', id: ESSAY_ID })} />;
}

test('narrates in the language of the essay, as its private audio', async () => {
  const { server } = await renderPlayer(buildEssay({ language: 'ja', body: '柿の木がありました。' }));

  await screen.findByTestId('highlighted-text');

  expect(server.getRequests('post', '/tts')[0]?.body).toEqual({
    text: '柿の木がありました。',
    language: 'ja',
    essayId: ESSAY_ID,
  });
});

test('reads paragraph by paragraph', async () => {
  const { device } = await renderPlayer(buildEssay({ body: 'We had a tree.\n\nMother counted the fruit.' }));
  await screen.findByTestId('highlighted-text');

  await finishAudio(device);

  expect(getPlayingText(device)).toBe('Mother counted the fruit.');
});

test('says that an unwritten essay has nothing to read', async () => {
  await renderPlayer(buildUnwrittenEssay());

  expect(await screen.findByText('Nothing to read yet')).toBeOnTheScreen();
});

test('deleting the essay deletes its narration', async () => {
  const { device, server, unmount } = await renderPlayer(buildEssay());
  await waitFor(() => expect(listNarrationFiles(device)).toHaveLength(1));
  await unmount();
  server.on('delete', '/essays/{id}', undefined);
  const { user } = await renderComponent(<DeleteButton />, { device });

  await user.press(screen.getByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(listNarrationFiles(device)).toEqual([]));
});
