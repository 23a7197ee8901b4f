import type { Schemas } from '@dotori/api-types';
import { useQueryClient } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { mockApi, TEST_USER_ID, type MockApi } from '../../../test/api';
import { createFakeDevice } from '../../../test/device';
import { buildPages, buildStory } from '../../../test/records/stories';
import { renderComponent } from '../../../test/render';
import { Button, Text } from '../../components';
import type { FilePath } from '../../device';
import { getAccountStorage } from '../../session/accountStorage';
import { useDeleteRecord } from './useDeleteRecord';

const MEDIA_DIRECTORY: FilePath = `${getAccountStorage(TEST_USER_ID).directory}/media`;
const story = buildStory({ pages: buildPages(1), pdfKey: 'book.pdf' });
let server: MockApi;

function DeleteButton({ cachedStories }: { cachedStories: Schemas['Story'][] }) {
  const queryClient = useQueryClient();
  const deletion = useDeleteRecord();

  function deleteStory() {
    cachedStories.forEach((cachedStory) => queryClient.setQueryData(['story', cachedStory.id], cachedStory));
    deletion.mutate({ type: 'story', id: story.id });
  }

  return deletion.isSuccess ? <Text>Deleted</Text> : <Button label="Delete" onPress={deleteStory} />;
}

/** Resolves to the media files that remain. */
async function deleteStoryAmong(cachedStories: Schemas['Story'][]) {
  const device = createFakeDevice();
  await device.fileSystem.writeText(`${MEDIA_DIRECTORY}/picture-0.jpg`, 'image');
  await device.fileSystem.writeText(`${MEDIA_DIRECTORY}/book.pdf`, 'document');
  const { user } = await renderComponent(<DeleteButton cachedStories={cachedStories} />, { device });
  await user.press(screen.getByRole('button', { name: 'Delete' }));
  await screen.findByText('Deleted');
  return device.fileSystem.listFiles(MEDIA_DIRECTORY).map(({ path }) => path);
}

beforeEach(() => {
  server = mockApi();
  server.on('delete', '/stories/{id}', undefined);
});

test('deleting a story removes its illustrations and its PDF from the phone', async () => {
  expect(await deleteStoryAmong([story])).toEqual([]);
});

test('an illustration that a duplicate shares stays', async () => {
  const duplicate = { ...story, id: 'story-2', pdfKey: null };

  expect(await deleteStoryAmong([story, duplicate])).toEqual([`${MEDIA_DIRECTORY}/picture-0.jpg`]);
});

test('a story that was already deleted elsewhere is removed from the phone', async () => {
  server.fail('delete', '/stories/{id}', 'not_found', { status: 404 });

  expect(await deleteStoryAmong([story])).toEqual([]);
});
