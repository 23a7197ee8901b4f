export { defineOperation, type SyncContent, type SyncContext, type SyncOperation } from './operation';
export type { SyncItem, SyncRecord } from './syncItem';
export { SyncProvider } from './SyncProvider';
export {
  useFilteredSyncItems,
  useHasSyncStorageError,
  useSyncItems,
  useSyncQueue,
  useUnsentCount,
} from './SyncQueueContext';
export { defineTextEdit, keepLocalText } from './textEdit';
export { useSyncedText, type SyncedText } from './useSyncedText';
