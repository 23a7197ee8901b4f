import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Device, FilePath, Unsubscribe } from '../device';
import { hasErrorCode } from './ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
  }
}

/**
 * Increment it when the data of a stored query changes shape, so that screens never read the old one. Typing drafts
 * are stored queries too and exist nowhere else, so `restoreQueries` must then migrate those.
 */
const FORMAT_VERSION = 1;

interface StoredQuery {
  /** Absent means 1. */
  formatVersion?: number;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

type PersistenceDevice = Pick<Device, 'crashReporter' | 'crypto' | 'fileSystem'>;

/** Loads every stored query. A file that is unreadable or in another format is skipped, and fetched again when needed. */
export async function restoreQueries(queryClient: QueryClient, { fileSystem }: PersistenceDevice, directory: FilePath) {
  await Promise.allSettled(
    fileSystem.listFiles(directory).map(async ({ path }) => {
      const storedQuery = JSON.parse((await fileSystem.readText(path)) ?? '') as StoredQuery;
      const { formatVersion = 1, queryKey, data, updatedAt } = storedQuery;
      if (formatVersion === FORMAT_VERSION) queryClient.setQueryData(queryKey, data, { updatedAt });
    }),
  );
}

/** Mirrors the cache as one file per query, so that polling one record never rewrites the whole library. */
export function persistQueries(queryClient: QueryClient, device: PersistenceDevice, directory: FilePath): Unsubscribe {
  const { crashReporter, crypto, fileSystem } = device;
  const queryCache = queryClient.getQueryCache();
  const storedData = new Map(queryCache.getAll().map((query) => [query.queryHash, query.state.data]));
  let previousWrite = Promise.resolve();
  let isActive = true;

  async function writeQuery({ queryHash, queryKey, state }: Query, data: unknown) {
    const path: FilePath = `${directory}/${await crypto.hashText(queryHash)}.json`;
    if (!isActive) return;
    if (data === undefined) return fileSystem.remove(path);
    const storedQuery: StoredQuery = { formatVersion: FORMAT_VERSION, queryKey, data, updatedAt: state.dataUpdatedAt };
    await fileSystem.writeText(path, JSON.stringify(storedQuery));
  }

  const unsubscribe = queryCache.subscribe((event) => {
    if (event.type !== 'updated' && event.type !== 'removed') return;
    const query: Query = event.query;
    const isKept =
      event.type === 'updated' && query.meta?.isPersisted !== false && !hasErrorCode(query.state.error, 'not_found');
    const data = isKept ? query.state.data : undefined;
    // Structural sharing keeps the identity of data that a refetch did not change.
    if (data === storedData.get(query.queryHash)) return;
    storedData.set(query.queryHash, data);
    previousWrite = previousWrite.then(() => writeQuery(query, data)).catch(crashReporter.recordError);
  });

  return () => {
    isActive = false;
    unsubscribe();
  };
}
