import type { Schemas } from '@dotori/api-types';

/** Failures that the app detects without an error body from the server. */
type ClientErrorCode = 'offline' | 'unreachable' | 'timeout' | 'device_storage_full' | 'unexpected';

export type AppErrorCode = Schemas['ErrorCode'] | ClientErrorCode;

export interface ApiErrorDetails {
  status?: number;
  field?: string;
  limit?: number;
  retryAfterSeconds?: number;
}

/** The message holds only the code and status, because crash reports and logs must never quote a user's text. */
export class ApiError extends Error {
  readonly code: AppErrorCode;
  readonly status?: number;
  readonly field?: string;
  readonly limit?: number;
  readonly retryAfterSeconds?: number;

  constructor(code: AppErrorCode, details: ApiErrorDetails = {}) {
    super(`Request failed with code ${code} and status ${details.status ?? 'none'}.`);
    this.name = 'ApiError';
    this.code = code;
    this.status = details.status;
    this.field = details.field;
    this.limit = details.limit;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, ...codes: AppErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when the request got no response from the Dotori server. */
export function isConnectionError(error: unknown): error is ApiError {
  return hasErrorCode(error, 'offline', 'unreachable', 'timeout');
}
