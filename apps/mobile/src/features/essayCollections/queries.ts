import { limits } from '@dotori/api-types';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { hasErrorCode, invalidateLibrary, storeRecord, useApi, useMediaCache } from '../../api';
import { useDevice } from '../../device';
import type { CollectionFields, EssayCollection, FinishedEssay } from './collection';

function getCollectionKey(collectionId: string | undefined) {
  return ['essayCollection', collectionId] as const;
}

export function useEssayCollection(id: string | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: getCollectionKey(id),
    queryFn:
      id === undefined ? skipToken : ({ signal }) => api.get('/essay-collections/{id}', { path: { id }, signal }),
  });
}

/** Every finished essay, newest first. It is never served stale, because a new book's chapters start from it. */
export function useFinishedEssays() {
  const api = useApi();
  return useQuery({
    queryKey: ['library', 'finishedEssays'],
    queryFn: async ({ signal }) => {
      const essays: FinishedEssay[] = [];
      let cursor: string | undefined;
      do {
        const query = { type: 'essay', status: 'finished', limit: limits.libraryPageMaxSize, cursor };
        const page = await api.get('/library', { query, signal });
        essays.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor !== undefined);
      return essays;
    },
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/** Creates a collection, or updates `collection`. */
export function useSaveEssayCollection(collection: EssayCollection | undefined) {
  const api = useApi();
  const { crypto } = useDevice();
  const mediaCache = useMediaCache();
  const queryClient = useQueryClient();
  // Fixed across retries, so that a lost response does not make a second book.
  const [id] = useState(() => collection?.id ?? crypto.createUuid());
  // The revision that the form shows. Once the user has been told of a conflict, saving again replaces the other edit.
  const [shownRevision, setShownRevision] = useState(collection?.revision);

  return useMutation({
    mutationFn: (fields: CollectionFields) =>
      collection
        ? api.put('/essay-collections/{id}', {
            path: { id },
            body: { ...fields, baseRevision: shownRevision ?? collection.revision },
          })
        : api.post('/essay-collections', { body: { ...fields, id } }),
    onSuccess: async (saved) => {
      if (collection?.pdfKey && collection.pdfKey !== saved.pdfKey) await mediaCache.remove(collection.pdfKey);
      await storeRecord(queryClient, getCollectionKey(id), saved);
    },
    onError: async (error) => {
      if (hasErrorCode(error, 'not_found')) invalidateLibrary(queryClient);
      if (!hasErrorCode(error, 'edit_conflict')) return;
      setShownRevision(undefined);
      await queryClient.invalidateQueries({ queryKey: getCollectionKey(id) });
    },
  });
}
