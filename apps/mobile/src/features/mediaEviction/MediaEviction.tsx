import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { listDisplayedMediaKeys, useMediaCache } from '../../api';
import { useDevice } from '../../device';
import { useSyncQueue } from '../../sync';
import { listStoredCoverKeys } from '../library';

export const MAX_EVICTABLE_MEDIA_BYTES = 500 * 1024 * 1024;

/**
 * Bounds the illustrations and uploaded recordings on the phone. PDFs and the Library's covers must open offline, and
 * an unsent recording exists nowhere else, so those are neither counted nor evicted.
 */
export function MediaEviction() {
  const { appLifecycle, crashReporter } = useDevice();
  const mediaCache = useMediaCache();
  const queryClient = useQueryClient();
  const queue = useSyncQueue();

  const evictMedia = useEffectEvent(() => {
    const retainedKeys = new Set([
      ...queue.listAudioKeys(),
      ...listStoredCoverKeys(queryClient),
      ...listDisplayedMediaKeys(queryClient),
    ]);
    const isEvictable = (key: string) => !key.endsWith('.pdf') && !retainedKeys.has(key);
    mediaCache.evict(MAX_EVICTABLE_MEDIA_BYTES, isEvictable).catch(crashReporter.recordError);
  });

  useEffect(
    () =>
      appLifecycle.subscribe((isForeground) => {
        // Listing the files is synchronous, and would drop frames in the foreground.
        if (!isForeground) evictMedia();
      }),
    [appLifecycle],
  );

  return null;
}
