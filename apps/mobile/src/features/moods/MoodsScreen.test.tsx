import { screen } from '@testing-library/react-native';

import { mockApi, type MockApi } from '../../../test/api';
import { enterPin, mockGuardian } from '../../../test/guardian';
import { buildChild } from '../../../test/records/stories';
import { getCurrentRoute, renderComponent } from '../../../test/render';
import { MoodsScreen } from './MoodsScreen';
import { getPeriod } from './period';
import type { Mood, MoodEntry } from './report';

const mina = buildChild();

let server: MockApi;

beforeEach(() => {
  server = mockApi();
  mockGuardian(server);
  server.on('get', '/children', [mina, { ...mina, id: 'leo', name: 'Leo' }]);
  server.on('get', '/moods', []);
});

function buildEntries(...moods: Mood[]): MoodEntry[] {
  const date = getPeriod('week', new Date()).from;
  return moods.map((mood, index) => ({ id: `entry-${index}`, childId: mina.id, mood, date, story: null }));
}

async function openReport() {
  const { user } = await renderComponent(<MoodsScreen />);
  await enterPin();
  return user;
}

const getLastQuery = () => server.getRequests('get', '/moods').at(-1)?.query;

test('no mood is requested before the PIN', async () => {
  await renderComponent(<MoodsScreen />);

  await screen.findByLabelText('Guardian PIN');

  expect(server.getRequests('get', '/moods')).toEqual([]);
});

test('the report reads out the count of each mood', async () => {
  server.on('get', '/moods', buildEntries('calm', 'sad', 'calm', 'sad', 'calm'));

  await openReport();

  expect(await screen.findByRole('img', { name: 'Calm: 3' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Sad: 2' })).toBeOnTheScreen();
});

test('a tie names every top mood', async () => {
  server.on('get', '/moods', buildEntries('sad', 'happy'));

  await openReport();

  expect(await screen.findByText('Equal parts happy & sad')).toBeOnTheScreen();
});

test('a single entry shows "Not enough moods yet"', async () => {
  server.on('get', '/moods', buildEntries('happy'));

  await openReport();

  expect(await screen.findByText('Not enough moods yet')).toBeOnTheScreen();
});

test('the previous month is requested by its first and last day', async () => {
  const { from, to } = getPeriod('month', new Date(), -1);
  const user = await openReport();

  await user.press(await screen.findByRole('button', { name: 'Month' }));
  await user.press(screen.getByRole('button', { name: 'Previous month' }));

  expect(getLastQuery()).toEqual({ childId: mina.id, from, to });
});

test('the report does not step into the future', async () => {
  await openReport();

  expect(await screen.findByRole('button', { name: 'Next week' })).toBeDisabled();
});

test('picking another child requests that child’s moods', async () => {
  const user = await openReport();

  await user.press(await screen.findByRole('button', { name: 'Child: Mina' }));
  await user.press(screen.getByRole('radio', { name: /^Leo/ }));

  expect(getLastQuery()?.childId).toBe('leo');
});

test('a story of the period opens from the report', async () => {
  const story = { id: 'story-1', title: 'The Quiet Rocket', language: 'en', coverKey: null } as const;
  const entries = buildEntries('calm').map((entry) => ({ ...entry, story }));
  server.on('get', '/moods', entries);
  const user = await openReport();

  await user.press(await screen.findByRole('button', { name: /^The Quiet Rocket/ }));

  expect(getCurrentRoute()).toEqual({ name: 'Story', params: { storyId: story.id } });
});
