import { skipToken, useQuery, type QueryClient } from '@tanstack/react-query';

import { useDevice, type FilePath } from '../device';
import { useMediaCache } from './ApiContext';

/** Provides the local copy of a stored file. A copy that exists is available in the first render. */
export function useMediaFile(key: string | null) {
  const { fileSystem } = useDevice();
  const mediaCache = useMediaCache();
  const describeFile = (path: FilePath) => ({ path, uri: fileSystem.getUri(path) });

  return useQuery({
    queryKey: ['media', key],
    queryFn: key === null ? skipToken : async () => describeFile(await mediaCache.load(key)),
    initialData: () => (key !== null && mediaCache.has(key) ? describeFile(mediaCache.getPath(key)) : undefined),
    staleTime: Infinity,
    // A file that is not displayed can be evicted, so its path must not outlive the last observer.
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function listDisplayedMediaKeys(queryClient: QueryClient): string[] {
  const queries = queryClient.getQueryCache().findAll({ queryKey: ['media'], type: 'active' });
  return queries.map(({ queryKey: [, key] }) => String(key));
}
