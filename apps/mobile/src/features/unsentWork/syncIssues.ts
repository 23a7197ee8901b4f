import { useFilteredSyncItems, useSyncQueue, type SyncItem } from '../../sync';

/** True when the item's record can no longer take it, so that it can be kept only in a new one. */
export function isRecoverable({ status, errorCode }: SyncItem): boolean {
  return status === 'orphaned' || errorCode === 'invalid_state' || errorCode === 'too_many_clips';
}

/** Returns the items that hold a user's work and will not be sent until the user decides. */
export function useSyncIssues(): SyncItem[] {
  const queue = useSyncQueue();
  return useFilteredSyncItems((item) => item.status !== 'pending' && queue.getContent(item) !== null);
}
