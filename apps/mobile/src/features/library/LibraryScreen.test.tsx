import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockApi, MockApiFailure, type MockApi } from '../../../test/api';
import { enterPin, mockGuardian } from '../../../test/guardian';
import { buildLibraryItem } from '../../../test/records/account';
import { getCurrentRoute, renderComponent } from '../../../test/render';
import { setUpFakeTimers } from '../../../test/timers';
import { LibraryScreen } from './LibraryScreen';

const story = buildLibraryItem();
const essay = buildLibraryItem({ type: 'essay', id: 'essay-1', title: 'The Persimmon Tree', personName: 'Grandma' });

let server: MockApi;

setUpFakeTimers();

beforeEach(() => {
  server = mockApi();
  mockGuardian(server);
  server.on('get', '/library', { items: [story, essay], nextCursor: null });
});

const findBook = (title: string) => screen.findByRole('button', { name: new RegExp(`^${title} `) });
const queryBook = (title: string) => screen.queryByRole('button', { name: new RegExp(`^${title} `) });
const getLastQuery = () => server.getRequests('get', '/library').at(-1)?.query;

async function openDeleteDialog() {
  const { user } = await renderComponent(<LibraryScreen />);
  await user.press(await screen.findByRole('button', { name: `Options for ${story.title}` }));
  await user.press(screen.getByRole('button', { name: 'Delete' }));
  await screen.findByText(`Delete “${story.title}”?`);
  return user;
}

test('an empty Library offers the first book and no filters', async () => {
  server.on('get', '/library', { items: [], nextCursor: null });

  await renderComponent(<LibraryScreen />);

  expect(await screen.findByRole('button', { name: 'Create your first book' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});

test('Retry loads the books after a failure', async () => {
  server.fail('get', '/library', 'internal_error', { status: 500 });
  const { user } = await renderComponent(<LibraryScreen />);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.on('get', '/library', { items: [story], nextCursor: null });

  await user.press(retryButton);

  expect(await findBook(story.title)).toBeOnTheScreen();
});

test.each([
  [story, 'Story', { storyId: story.id }],
  [essay, 'Essay', { essayId: essay.id }],
  [{ ...essay, status: 'recording' }, 'MemoryRecorder', { essayId: essay.id }],
  [{ ...essay, type: 'essay_collection' }, 'EssayCollectionPdf', { collectionId: essay.id }],
] as const)('item %# opens its own screen', async (item, name, params) => {
  server.on('get', '/library', { items: [item], nextCursor: null });
  const { user } = await renderComponent(<LibraryScreen />);

  await user.press(await findBook(item.title));

  expect(getCurrentRoute()).toEqual({ name, params });
});

test('a story without a title is named after the child and shows its status', async () => {
  server.on('get', '/library', { items: [{ ...story, title: '', status: 'failed' }], nextCursor: null });

  await renderComponent(<LibraryScreen />);

  expect(await screen.findByRole('button', { name: 'A story for Mina Mina · Today Retry' })).toBeOnTheScreen();
});

test('reaching the end of the list loads the next page', async () => {
  server.on('get', '/library', ({ query }) =>
    query?.cursor === 'page-2' ? { items: [essay], nextCursor: null } : { items: [story], nextCursor: 'page-2' },
  );
  await renderComponent(<LibraryScreen />);

  await fireEvent(await findBook(story.title), 'endReached');

  expect(await findBook(essay.title)).toBeOnTheScreen();
  expect(queryBook(story.title)).toBeOnTheScreen();
});

test('the Essays filter asks for essays and life books', async () => {
  const { user } = await renderComponent(<LibraryScreen />);

  await user.press(screen.getByRole('radio', { name: 'Essays' }));

  expect(getLastQuery()?.type).toBe('essay,essay_collection');
});

test('the Drafts filter asks for every editable status', async () => {
  const { user } = await renderComponent(<LibraryScreen />);

  await user.press(screen.getByRole('button', { name: 'Status: Any status' }));
  await user.press(screen.getByRole('radio', { name: 'Drafts' }));

  expect(getLastQuery()?.status).toBe('draft,recording,ready');
});

test('a search is sent trimmed and composed', async () => {
  const { user } = await renderComponent(<LibraryScreen />);

  await user.press(screen.getByRole('button', { name: 'Search' }));
  await user.paste(screen.getByLabelText('Search by title'), ` ${'감나무'.normalize('NFD')} `);

  await waitFor(() => expect(getLastQuery()?.search).toBe('감나무'));
});

test('offline, a search covers the books on the phone', async () => {
  const { user, device } = await renderComponent(<LibraryScreen />);
  await findBook(story.title);
  await act(() => device.networkMonitor.setOnline(false));

  await user.press(screen.getByRole('button', { name: 'Search' }));
  await user.paste(screen.getByLabelText('Search by title'), 'ＰＥＲＳＩＭＭＯＮ');

  await waitFor(() => expect(queryBook(story.title)).not.toBeOnTheScreen());
  expect(queryBook(essay.title)).toBeOnTheScreen();
});

test('a finished essay leads to making a life book', async () => {
  const { user } = await renderComponent(<LibraryScreen />);

  await user.press(screen.getByRole('radio', { name: 'Essays' }));
  await user.press(await screen.findByRole('button', { name: /^Make a life book/ }));

  expect(getCurrentRoute().name).toBe('EssayCollectionForm');
});

test('cancelling the dialog deletes nothing', async () => {
  const user = await openDeleteDialog();

  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(server.getRequests('delete', '/stories/{id}')).toEqual([]);
});

test('a confirmed deletion removes the book from the list', async () => {
  const user = await openDeleteDialog();
  server.on('delete', '/stories/{id}', () => server.on('get', '/library', { items: [essay], nextCursor: null }));

  await user.press(screen.getByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(queryBook(story.title)).not.toBeOnTheScreen());
});

test('a deletion that needs the guardian completes after the PIN', async () => {
  server.on('delete', '/stories/{id}', () => {
    if (server.getRequests('post', '/guardian/unlock').length === 0) throw new MockApiFailure('unlock_required', 403);
  });
  const user = await openDeleteDialog();

  await user.press(screen.getByRole('button', { name: 'Delete' }));
  await enterPin();

  expect(await screen.findByText('Deleted.')).toBeOnTheScreen();
});

test('a deletion needs the PIN even while the server’s unlock lasts', async () => {
  server.on('delete', '/stories/{id}', () => {
    if (server.getRequests('post', '/guardian/lock').length > 0) throw new MockApiFailure('unlock_required', 403);
  });
  const user = await openDeleteDialog();

  await user.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByLabelText('Guardian PIN')).toBeOnTheScreen();
});

test('nothing is deleted while the session cannot be locked', async () => {
  server.disconnect('post', '/guardian/lock');
  const user = await openDeleteDialog();

  await user.press(screen.getByRole('button', { name: 'Delete' }));

  await screen.findByText(/^Not deleted\./);
  expect(server.getRequests('delete', '/stories/{id}')).toEqual([]);
});

test('a failed deletion says so and keeps the book', async () => {
  server.fail('delete', '/stories/{id}', 'internal_error', { status: 500 });
  const user = await openDeleteDialog();

  await user.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText(/^Not deleted\./)).toBeOnTheScreen();
  expect(queryBook(story.title)).toBeOnTheScreen();
});
