import type { Schemas } from '@dotori/api-types';
import { act, screen, waitFor } from '@testing-library/react-native';

import { StoryScreen } from '../src/features/stories';
import { mockApi } from './api';
import { renderScreen } from './render';

/** Renders the Story route for `story`, once it has loaded. */
export async function renderStory(story: Schemas['Story'], params: { retryAfterSeconds?: number } = {}) {
  const server = mockApi();
  server.on('get', '/stories/{id}', story);
  const view = await renderScreen('Story', StoryScreen, { params: { storyId: story.id, ...params } });
  await waitFor(() => expect(screen.queryByRole('progressbar', { name: 'Loading' })).not.toBeOnTheScreen());

  /** Changes the story on the server and announces that over the event socket. */
  async function publishStory(nextStory: Schemas['Story']) {
    server.on('get', '/stories/{id}', nextStory);
    await act(async () => server.emitEvent({ kind: 'story', id: story.id }));
  }

  return { ...view, server, publishStory };
}
