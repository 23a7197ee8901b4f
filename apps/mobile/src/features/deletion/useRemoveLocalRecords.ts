import type { Schemas } from '@dotori/api-types';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';

import { invalidateLibrary, useMediaCache } from '../../api';
import { useSyncQueue, type SyncItem, type SyncRecord } from '../../sync';
import { useDeleteNarration } from '../narration';

type CachedRecord = Schemas['Story'] | Schemas['Essay'] | Schemas['EssayCollection'];

function listMediaKeys(record: CachedRecord | undefined): string[] {
  if (record === undefined) return [];
  const illustrations = 'pages' in record ? record.pages.flatMap((page) => page.illustrations) : [];
  const imageKeys = illustrations.flatMap(({ imageKey, thumbnailKey }) => [imageKey, thumbnailKey]);
  const audioKeys = 'clips' in record ? record.clips.map((clip) => clip.audioKey) : [];
  return [record.pdfKey, ...imageKeys, ...audioKeys].filter((key) => key !== null);
}

function listCachedStoryMediaKeys(queryClient: QueryClient): string[] {
  const stories = queryClient.getQueriesData<Schemas['Story']>({ queryKey: ['story'] });
  return stories.flatMap(([, story]) => listMediaKeys(story));
}

/** Returns a function that removes deleted records from the phone: their queries, unsent items, media and narration. */
export function useRemoveLocalRecords(): (records: SyncRecord[]) => Promise<void> {
  const queue = useSyncQueue();
  const mediaCache = useMediaCache();
  const queryClient = useQueryClient();
  const deleteNarration = useDeleteNarration();

  return async (records) => {
    const recordIds = records.map(({ id }) => id);
    const isObsolete = ({ record }: SyncItem) => recordIds.includes(record.id);
    const mediaKeys = [
      ...records.flatMap(({ type, id }) => listMediaKeys(queryClient.getQueryData<CachedRecord>([type, id]))),
      ...queue.listAudioKeys(isObsolete),
    ];
    // Both in one tick: a draft that outlived the discard would be queued again as unsent work.
    const discard = queue.discard(isObsolete);
    records.forEach(({ type, id }) => queryClient.removeQueries({ queryKey: [type, id] }));
    await discard;

    // A duplicate shares illustration keys with its original, so a file stays while another story names it.
    const usedKeys = new Set(listCachedStoryMediaKeys(queryClient));
    await Promise.allSettled(mediaKeys.filter((key) => !usedKeys.has(key)).map(mediaCache.remove));
    await deleteNarration(recordIds);
    invalidateLibrary(queryClient);
  };
}
