import { screen } from '@testing-library/react-native';

import { mockApi, type MockApi } from '../../../test/api';
import { buildLibraryItem } from '../../../test/records/account';
import { getCurrentRoute, renderComponent } from '../../../test/render';
import { HomeScreen } from './HomeScreen';

let server: MockApi;

beforeEach(() => {
  server = mockApi();
  server.on('get', '/library', { items: [], nextCursor: null });
});

test.each([
  [/^Kids/, 'NewStory'],
  [/^Senior/, 'NewEssay'],
  [/^Fairy Tales/, 'FairyTales'],
  [/^Create your first book/, 'NewStory'],
])('%s leads to %s', async (name, routeName) => {
  const { user } = await renderComponent(<HomeScreen />);

  await user.press(await screen.findByRole('button', { name }));

  expect(getCurrentRoute().name).toBe(routeName);
});

test('a recent book opens from Home', async () => {
  server.on('get', '/library', { items: [buildLibraryItem()], nextCursor: null });
  const { user } = await renderComponent(<HomeScreen />);

  await user.press(await screen.findByRole('button', { name: /^The Moon Dinosaur/ }));

  expect(getCurrentRoute()).toEqual({ name: 'Story', params: { storyId: 'story-1' } });
});

test('a failed Library request is not mistaken for a first run', async () => {
  server.fail('get', '/library', 'internal_error', { status: 500 });

  await renderComponent(<HomeScreen />);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('Create your first book')).not.toBeOnTheScreen();
});
