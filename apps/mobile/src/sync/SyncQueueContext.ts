import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { SyncOperation } from './operation';
import type { SyncItem } from './syncItem';
import type { SyncQueue } from './syncQueue';

export const SyncQueueContext = createContext<SyncQueue | null>(null);

export function useSyncQueue(): SyncQueue {
  const queue = use(SyncQueueContext);
  if (queue === null) throw new Error('useSyncQueue requires a SyncProvider.');
  return queue;
}

/** Returns the matching items, oldest first. The array keeps its identity while they do. */
export function useFilteredSyncItems(isIncluded: (item: SyncItem) => boolean): SyncItem[] {
  return useStore(
    useSyncQueue().state,
    useShallow(({ items }) => items.filter(isIncluded)),
  );
}

/** Returns the unsent items of `operation`, for one record or for all. */
export function useSyncItems<Payload>(operation: SyncOperation<Payload>, recordId?: string): SyncItem<Payload>[] {
  return useFilteredSyncItems(
    ({ kind, record }) => kind === operation.kind && (recordId === undefined || record.id === recordId),
  ) as SyncItem<Payload>[];
}

/** Counts the items whose loss would lose a user's work. */
export function useUnsentCount(): number {
  const queue = useSyncQueue();
  return useStore(queue.state, ({ items }) => items.filter((item) => !queue.isDisposable(item)).length);
}

export function useHasSyncStorageError(): boolean {
  return useStore(useSyncQueue().state, (state) => state.hasStorageError);
}
