import { isConnectionError, toApiError, type ApiError } from '../api';
import type { SyncItem } from './syncItem';

export class TextConflictError extends Error {
  readonly remoteText: string;

  constructor(remoteText: string) {
    super('The server holds a text that differs from baseText.');
    this.name = 'TextConflictError';
    this.remoteText = remoteText;
  }
}

export type PermanentFailure = Pick<SyncItem, 'status' | 'errorCode' | 'remoteText'>;

const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** True when the same request can succeed later without a change by the user. */
export function isTransientFailure(error: unknown): error is ApiError {
  if (isConnectionError(error)) return true;
  const { status = 0 } = toApiError(error);
  return status >= 500 || TRANSIENT_CLIENT_STATUSES.includes(status);
}

export function describePermanentFailure(error: unknown): PermanentFailure {
  if (error instanceof TextConflictError) {
    return { status: 'conflict', errorCode: 'edit_conflict', remoteText: error.remoteText };
  }
  const { code } = toApiError(error);
  return { status: code === 'not_found' ? 'orphaned' : 'rejected', errorCode: code, remoteText: null };
}
