import { act, screen, waitFor } from '@testing-library/react-native';

import { mockApi } from '../../../test/api';
import { buildPage, buildStory, buildUnpaintedPage } from '../../../test/records/stories';
import { getCurrentRoute, renderScreen } from '../../../test/render';
import { renderStory } from '../../../test/renderStory';
import { StoryScreen } from './StoryScreen';

const unwrittenStory = buildStory({ status: 'generating', title: '', pageCount: 6, pages: [] });
const startedStory = buildStory({ status: 'generating', pageCount: 6, pages: [buildUnpaintedPage(0, 'pending')] });

describe('progress', () => {
  test('Start reading turns on with the first page', async () => {
    const { publishStory } = await renderStory(unwrittenStory);
    expect(screen.getByRole('button', { name: 'Start reading' })).toBeDisabled();

    await publishStory(startedStory);

    await waitFor(() => expect(screen.getByRole('button', { name: 'Start reading' })).toBeEnabled());
  });

  test('the first page can be read, but not edited, while the rest is written', async () => {
    const { user } = await renderStory(startedStory);

    await user.press(screen.getByRole('button', { name: 'Start reading' }));

    expect(screen.getByText('Words of page 1.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Text of page 1')).not.toBeOnTheScreen();
  });

  test('the editor opens once every page is painted', async () => {
    const { publishStory } = await renderStory(startedStory);

    await publishStory(buildStory());

    expect(await screen.findByLabelText('Text of page 1')).toBeOnTheScreen();
  });
});

describe('failure', () => {
  const failedStory = buildStory({ status: 'failed', failureReason: 'timeout', pageCount: 6, pages: [buildPage(0)] });

  test('gives the reason', async () => {
    await renderStory(failedStory);

    expect(screen.getByText(/The writing took too long/)).toBeOnTheScreen();
  });

  test('Retry returns to the progress', async () => {
    const { user, server } = await renderStory(failedStory);
    server.on('post', '/stories/{id}/retry', startedStory);

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByRole('progressbar', { name: 'Writing page 2 of 6' })).toBeOnTheScreen();
  });

  test('the published pages stay readable', async () => {
    const { user } = await renderStory(failedStory);

    await user.press(screen.getByRole('button', { name: 'Read the pages so far' }));

    expect(screen.getByText('Words of page 1.')).toBeOnTheScreen();
  });
});

describe('busy server', () => {
  const waitingDraft = buildStory({ status: 'draft', title: '', pageCount: 6, pages: [] });

  afterEach(() => jest.useRealTimers());

  test('offers a tale', async () => {
    const { user } = await renderStory(waitingDraft);

    await user.press(screen.getByRole('button', { name: 'Listen to a tale while you wait' }));

    expect(getCurrentRoute().name).toBe('FairyTales');
  });

  test('starts the story when the countdown ends', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    const { server } = await renderStory(waitingDraft, { retryAfterSeconds: 2 });
    server.on('post', '/stories/{id}/retry', unwrittenStory);

    await act(() => jest.advanceTimersByTimeAsync(1000));
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(await screen.findByRole('progressbar', { name: 'Writing page 1 of 6' })).toBeOnTheScreen();
  });
});

test('a duplicate becomes editable when it is opened', async () => {
  const server = mockApi();
  server.on('get', '/stories/{id}', buildStory({ status: 'draft' }));
  server.on('post', '/stories/{id}/reopen', buildStory());

  await renderScreen('Story', StoryScreen, { params: { storyId: 'story-1' } });

  expect(await screen.findByLabelText('Text of page 1')).toBeOnTheScreen();
});
