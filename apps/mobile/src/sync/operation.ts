import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient, MediaCache } from '../api';

export interface SyncContext {
  api: ApiClient;
  queryClient: QueryClient;
  mediaCache: MediaCache;
}

/** The user's own work inside an item, for showing, sharing or moving it when it cannot be sent. */
export type SyncContent = { type: 'text'; text: string } | { type: 'audio'; mediaKey: string; durationSeconds: number };

// Method syntax lets a list hold operations with different payload types.
export interface SyncOperation<Payload = unknown> {
  /** Stored with each item, so it must stay the same across app versions. */
  kind: string;
  /** Must be idempotent: an item whose response was lost is sent again. */
  send(payload: Payload, context: SyncContext): Promise<void>;
  /** True for work that can be made again, such as a PDF. It is dropped when refused, and no warning counts it. */
  isDisposable?: boolean;
  /** Waits this long after the latest item before sending. */
  debounceMs?: number;
  /** Unsent items of one record with equal keys are combined into one. */
  getMergeKey?(payload: Payload): string;
  /** Defaults to keeping `next`. */
  merge?(previous: Payload, next: Payload): Payload;
  getContent?(payload: Payload): SyncContent;
}

export function defineOperation<Payload>(operation: SyncOperation<Payload>): SyncOperation<Payload> {
  return operation;
}
