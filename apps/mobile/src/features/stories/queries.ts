import type { Schemas } from '@dotori/api-types';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { type ApiClient, storeRecord, useApi } from '../../api';
import { useSyncQueue } from '../../sync';
import { isStoryBusy, type Story } from './story';

const POLL_INTERVAL_MS = 2000;

export function getStoryKey(storyId: string) {
  return ['story', storyId];
}

export function fetchStory(api: ApiClient, storyId: string, signal?: AbortSignal) {
  return api.get('/stories/{id}', { path: { id: storyId }, signal });
}

/** Polls while the server works on the story, so progress shows even without the event socket. */
export function useStory(storyId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getStoryKey(storyId),
    queryFn: ({ signal }) => fetchStory(api, storyId, signal),
    refetchInterval: ({ state }) => (state.data && isStoryBusy(state.data) ? POLL_INTERVAL_MS : false),
  });
}

/** Sends the story's queued edits first, so that the server acts on the text that the user sees. */
function useStoryMutation<Variables = void>(
  storyId: string,
  sendRequest: (api: ApiClient, path: { id: string }, variables: Variables) => Promise<Story>,
) {
  const api = useApi();
  const queue = useSyncQueue();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (variables: Variables) => {
      await queue.flush(storyId);
      return sendRequest(api, { id: storyId }, variables);
    },
    onSuccess: (story) => storeRecord(queryClient, getStoryKey(story.id), story),
    // A refusal often means that the cached story is stale.
    onError: () => void queryClient.invalidateQueries({ queryKey: getStoryKey(storyId) }),
  });
}

export function useCreateStory(storyId: string) {
  return useStoryMutation(storyId, (api, { id }, input: Omit<Schemas['NewStory'], 'id'>) =>
    api.post('/stories', { body: { ...input, id } }),
  );
}

export function useRetryStory(storyId: string) {
  return useStoryMutation(storyId, (api, path) => api.post('/stories/{id}/retry', { path }));
}

export function useReopenStory(storyId: string) {
  return useStoryMutation(storyId, (api, path) => api.post('/stories/{id}/reopen', { path }));
}

export function useFinishStory(storyId: string) {
  return useStoryMutation(storyId, (api, path) => api.post('/stories/{id}/finish', { path }));
}

export function useDuplicateStory(storyId: string) {
  return useStoryMutation(storyId, (api, path, copyId: string) =>
    api.post('/stories/{id}/duplicate', { path, body: { id: copyId } }),
  );
}

export function useRedrawPage(storyId: string, index: number) {
  return useStoryMutation(storyId, (api, { id }) =>
    api.post('/stories/{id}/pages/{index}/image', { path: { id, index } }),
  );
}

export function useSelectIllustration(storyId: string, index: number) {
  return useStoryMutation(storyId, (api, { id }, imageKey: string) =>
    api.put('/stories/{id}/pages/{index}/image', { path: { id, index }, body: { imageKey } }),
  );
}

export type ChangeRequest = Pick<NonNullable<Story['activeChange']>, 'kind' | 'pageIndex' | 'instruction'>;

export function useRequestChange(storyId: string) {
  return useStoryMutation(storyId, (api, { id }, { kind, pageIndex, instruction }: ChangeRequest) =>
    kind === 'continue'
      ? api.post('/stories/{id}/continue', { path: { id }, body: { instruction } })
      : api.post('/stories/{id}/pages/{index}/rewrite', { path: { id, index: pageIndex }, body: { instruction } }),
  );
}

/** Undoes a completed change, cancels a pending one, or dismisses a failed one. */
export function useDiscardChange(storyId: string) {
  return useStoryMutation(storyId, (api, { id }, changeId: string) =>
    api.delete('/stories/{id}/changes/{changeId}', { path: { id, changeId } }),
  );
}

export function useTranslateStory(storyId: string) {
  return useStoryMutation(storyId, (api, path, body: { language: Story['language']; replaceEdited?: boolean }) =>
    api.post('/stories/{id}/translation', { path, body }),
  );
}

export function useRemoveTranslation(storyId: string) {
  return useStoryMutation(storyId, (api, path) => api.delete('/stories/{id}/translation', { path }));
}
