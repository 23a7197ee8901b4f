import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { hasErrorCode, storeRecord, useApi } from '../../api';
import { useDevice } from '../../device';
import { useSyncItems, useSyncQueue } from '../../sync';
import { buildLocalEssay, getEssayKey, type Essay } from './essay';
import { essayCreation, essayDetailsUpdate } from './operations';

const POLL_INTERVAL_MS = 2_000;
const RESUMABLE_ESSAY_COUNT = 3;

function isEssayBusy(essay: Essay | undefined): boolean {
  return essay?.status === 'generating' || !!essay?.clips.some((clip) => clip.transcriptStatus === 'pending');
}

/** Provides an essay, also one that was started offline, with any unsent change to its details. */
export function useEssay(essayId: string) {
  const api = useApi();
  const creation = useSyncItems(essayCreation, essayId).at(-1)?.payload;
  const unsentDetails = useSyncItems(essayDetailsUpdate, essayId).at(-1)?.payload.details;
  const localEssay = useMemo(
    () => creation && buildLocalEssay(creation.essayId, creation.details, creation.createdAt),
    [creation],
  );

  return useQuery({
    queryKey: getEssayKey(essayId),
    queryFn: ({ signal }) => api.get('/essays/{id}', { path: { id: essayId }, signal }),
    enabled: localEssay === undefined,
    placeholderData: localEssay,
    select: (essay): Essay => (unsentDetails ? { ...essay, ...unsentDetails } : essay),
    refetchInterval: ({ state }) =>
      isEssayBusy(state.data) && !hasErrorCode(state.error, 'not_found') ? POLL_INTERVAL_MS : false,
  });
}

/** The most recent essays that are still being told. */
export function useResumableEssays() {
  const api = useApi();
  const query = { type: 'essay', status: 'recording', limit: RESUMABLE_ESSAY_COUNT };
  return useQuery({
    queryKey: ['library', 'resumableEssays'],
    queryFn: ({ signal }) => api.get('/library', { query, signal }),
  });
}

export function useEssayComparison(essayId: string) {
  const api = useApi();
  const queue = useSyncQueue();
  return useQuery({
    queryKey: [...getEssayKey(essayId), 'comparison'],
    queryFn: async ({ signal }) => {
      // The editor reports an edit that cannot be sent; the comparison then shows the last saved text.
      await queue.flush(essayId).catch(() => undefined);
      return api.get('/essays/{id}/comparison', { path: { id: essayId }, signal });
    },
  });
}

export function useEssayVersions(essayId: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...getEssayKey(essayId), 'versions'],
    queryFn: ({ signal }) => api.get('/essays/{id}/versions', { path: { id: essayId }, signal }),
    meta: { isPersisted: false },
  });
}

/** The picture books that were made from an essay. Their changes invalidate the `library` prefix. */
export function useEssayStories(essayId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['library', 'essayStories', essayId],
    queryFn: ({ signal }) => api.get('/essays/{id}/stories', { path: { id: essayId }, signal }),
  });
}

/** A request that must see every edit and clip on this phone, and that returns an essay. */
function useEssayCommand<Variables = void>(essayId: string, sendRequest: (variables: Variables) => Promise<Essay>) {
  const queue = useSyncQueue();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (variables: Variables) => {
      await queue.flush(essayId);
      const essay = await sendRequest(variables);
      await storeRecord(queryClient, getEssayKey(essay.id), essay);
      return essay;
    },
    onError: (error) => {
      if (!hasErrorCode(error, 'edit_conflict', 'invalid_state', 'not_found', 'transcription_pending')) return;
      void queryClient.invalidateQueries({ queryKey: getEssayKey(essayId), exact: true });
    },
  });
}

export function useGenerateEssay(essayId: string) {
  const api = useApi();
  return useEssayCommand(essayId, (body: { excludePendingClips: boolean }) =>
    api.post('/essays/{id}/generate', { path: { id: essayId }, body }),
  );
}

export function useFinishEssay(essay: Essay) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useEssayCommand(essay.id, () => {
    // Sending the last edits has raised the revision since this render.
    const { revision } = queryClient.getQueryData<Essay>(getEssayKey(essay.id)) ?? essay;
    return api.post('/essays/{id}/finish', { path: { id: essay.id }, body: { baseRevision: revision } });
  });
}

export function useRestoreVersion(essayId: string) {
  const api = useApi();
  return useEssayCommand(essayId, (versionId: string) =>
    api.post('/essays/{id}/versions/{versionId}/restore', { path: { id: essayId, versionId } }),
  );
}

export function useDuplicateEssay(essayId: string) {
  const api = useApi();
  const { crypto } = useDevice();
  // Fixed across retries, so that a lost response does not make a second copy.
  const copyId = useMemo(() => crypto.createUuid(), [crypto]);
  return useEssayCommand(essayId, () =>
    api.post('/essays/{id}/duplicate', { path: { id: essayId }, body: { id: copyId } }),
  );
}

export function useRetryTranscription(essayId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (clipId: string) => api.post('/clips/{id}/transcribe', { path: { id: clipId } }),
    onSuccess: (essay) => storeRecord(queryClient, getEssayKey(essayId), essay),
  });
}
