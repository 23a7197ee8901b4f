import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Device, FilePath, Unsubscribe } from '../device';
import { hasErrorCode } from './ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
  }
}

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

type PersistenceDevice = Pick<Device, 'crashReporter' | 'crypto' | 'fileSystem'>;

/** Loads every stored query. An unreadable file is skipped, since the server still has its content. */
export async function restoreQueries(queryClient: QueryClient, { fileSystem }: PersistenceDevice, directory: FilePath) {
  await Promise.allSettled(
    fileSystem.listFiles(directory).map(async ({ path }) => {
      const { queryKey, data, updatedAt } = JSON.parse((await fileSystem.readText(path)) ?? '') as StoredQuery;
      queryClient.setQueryData(queryKey, data, { updatedAt });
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
    const storedQuery: StoredQuery = { queryKey, data, updatedAt: state.dataUpdatedAt };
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
