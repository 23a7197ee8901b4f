import { act, screen, waitFor } from '@testing-library/react-native';

import { type MockApi, mockApi } from '../../../../test/api';
import { createFakeDevice } from '../../../../test/device';
import { buildChild, buildStory } from '../../../../test/records/stories';
import { getCurrentRoute, renderScreen } from '../../../../test/render';
import { resources, toLocalDate } from '../../../locales';
import { NewStoryScreen } from './NewStoryScreen';

const mina = buildChild({ companions: [{ kind: 'pet', name: 'Bori', description: '' }] });
const leo = buildChild({ id: 'child-leo', name: 'Leo', age: 8 });
let server: MockApi;

beforeEach(() => {
  server = mockApi();
  server.on('get', '/children', [mina, leo]);
  server.on('post', '/stories', ({ body }) => buildStory({ id: body.id ?? '', status: 'generating', pages: [] }));
});

async function openFormWithMood(options: Parameters<typeof renderScreen<'NewStory'>>[2] = {}) {
  const view = await renderScreen('NewStory', NewStoryScreen, options);
  await view.user.press(await screen.findByRole('radio', { name: 'Happy' }));
  return view;
}

const getGenerateButton = () => screen.getByRole('button', { name: 'Generate' });

async function waitForStoryRequest() {
  await waitFor(() => expect(getCurrentRoute().name).toBe('Story'));
  return server.getRequests('post', '/stories').at(-1)?.body;
}

test('sends the child, mood, idea and local date', async () => {
  const { user } = await openFormWithMood();
  await user.paste(screen.getByLabelText('Today’s idea'), ' A moon picnic ');

  await user.press(getGenerateButton());

  expect(await waitForStoryRequest()).toMatchObject({
    childId: mina.id,
    mood: 'happy',
    idea: 'A moon picnic',
    localDate: toLocalDate(),
  });
});

test('sends the companions and siblings who join', async () => {
  const { user } = await openFormWithMood();
  await user.press(screen.getByRole('checkbox', { name: 'Bori' }));
  await user.press(screen.getByRole('checkbox', { name: 'Leo' }));

  await user.press(getGenerateButton());

  expect(await waitForStoryRequest()).toMatchObject({ companionNames: ['Bori'], otherChildIds: [leo.id] });
});

test('a sibling who becomes the hero is no longer a guest', async () => {
  const { user } = await openFormWithMood();
  await user.press(screen.getByRole('checkbox', { name: 'Leo' }));
  await user.press(screen.getByRole('radio', { name: /Leo/ }));

  await user.press(getGenerateButton());

  expect(await waitForStoryRequest()).toMatchObject({ childId: leo.id, otherChildIds: [] });
});

test('sends the chosen style and language', async () => {
  const { user } = await openFormWithMood();
  await user.press(screen.getByRole('button', { name: /Style/ }));
  await user.press(screen.getByRole('radio', { name: 'Crayon' }));
  await user.press(screen.getByRole('radio', { name: '日本語' }));
  await user.press(screen.getByRole('button', { name: 'Done' }));

  await user.press(getGenerateButton());

  expect(await waitForStoryRequest()).toMatchObject({ artStyle: 'crayon', language: 'ja' });
});

test('picking a mood gives haptic feedback', async () => {
  const { device } = await openFormWithMood();

  expect(device.haptics.played).toEqual(['selection']);
});

test('asks for a mood before it generates', async () => {
  const { user } = await renderScreen('NewStory', NewStoryScreen);

  await user.press(await screen.findByRole('button', { name: 'Generate' }));

  expect(screen.getByText('Pick a mood first.')).toBeOnTheScreen();
  expect(server.getRequests('post', '/stories')).toEqual([]);
});

test('does not send an idea of 301 characters', async () => {
  const { user } = await openFormWithMood();
  await user.paste(screen.getByLabelText('Today’s idea'), 'a'.repeat(301));

  await user.press(getGenerateButton());

  expect(screen.getByText('Use 300 characters or fewer.')).toBeOnTheScreen();
  expect(server.getRequests('post', '/stories')).toEqual([]);
});

test('keeps two dictated segments in the idea', async () => {
  const device = createFakeDevice();
  device.speechRecognizer.isInstalled = true;
  const { user } = await openFormWithMood({ device });
  await user.press(await screen.findByRole('button', { name: resources.en.dictation.start }));

  await act(async () => device.speechRecognizer.emitSegment('A dinosaur'));
  await act(async () => device.speechRecognizer.emitSegment('on the moon'));

  expect(screen.getByLabelText('Today’s idea')).toHaveDisplayValue('A dinosaur on the moon');
});

test('keeps an unsent idea through a restart', async () => {
  const { user, device, unmount } = await openFormWithMood();
  await user.paste(screen.getByLabelText('Today’s idea'), 'A moon picnic');
  await unmount();

  await renderScreen('NewStory', NewStoryScreen, { device });

  expect(await screen.findByLabelText('Today’s idea')).toHaveDisplayValue('A moon picnic');
});

test('repeats a failed request under the same id', async () => {
  server.disconnect('post', '/stories');
  const { user } = await openFormWithMood();
  await user.press(getGenerateButton());
  await screen.findByRole('alert');

  await user.press(getGenerateButton());

  await waitFor(() => expect(server.getRequests('post', '/stories')).toHaveLength(2));
  const [first, second] = server.getRequests('post', '/stories');
  expect(second?.body.id).toBe(first?.body.id);
});

test('a busy server leads to the wait of the kept draft', async () => {
  server.fail('post', '/stories', 'generation_busy', { status: 503, retryAfterSeconds: 45 });
  const { user } = await openFormWithMood();

  await user.press(getGenerateButton());

  const request = await waitForStoryRequest();
  expect(getCurrentRoute().params).toEqual({ storyId: request?.id, retryAfterSeconds: 45 });
});

test('Generate is disabled offline', async () => {
  const { device } = await openFormWithMood();

  await act(async () => device.networkMonitor.setOnline(false));

  expect(getGenerateButton()).toBeDisabled();
});

test('with no child, the profile form comes first and the story form follows', async () => {
  server.on('get', '/children', []);
  server.on('post', '/children', () => {
    server.on('get', '/children', [mina]);
    return mina;
  });
  const { user } = await renderScreen('NewStory', NewStoryScreen);

  await user.paste(await screen.findByLabelText('Name'), 'Mina');
  await user.paste(screen.getByLabelText('Age'), '5');
  await user.press(screen.getByRole('checkbox', { name: 'Space' }));
  await user.press(screen.getByRole('button', { name: 'Next' }));

  expect(await screen.findByText('How does Mina feel today?')).toBeOnTheScreen();
});
