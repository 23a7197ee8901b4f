import type { AppErrorCode } from '../api';

export interface SyncRecord {
  type: 'story' | 'essay' | 'essayCollection';
  id: string;
}

/**
 * - `pending`: will be sent.
 * - `conflict`: another device changed the same text, and the user must pick a version.
 * - `rejected`: the server refused it.
 * - `orphaned`: its record no longer exists on the server.
 */
export type SyncStatus = 'pending' | 'conflict' | 'rejected' | 'orphaned';

export interface SyncItem<Payload = unknown> {
  /** Names the item's file. New content gets a new id, so a file is never overwritten. */
  id: string;
  kind: string;
  record: SyncRecord;
  payload: Payload;
  status: SyncStatus;
  /** True once a request has left, even if no response came back: the server may have applied it. */
  isAttempted: boolean;
  errorCode: AppErrorCode | null;
  /** The server's text, in a `conflict`. */
  remoteText: string | null;
}
