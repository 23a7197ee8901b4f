import { isAxiosError } from 'axios';

import { DownloadError } from '../device';
import { ApiError, type AppErrorCode } from './ApiError';
import { isAppErrorCode } from './errorRetryability';

// axios reports a timeout as ECONNABORTED over XMLHttpRequest and as ETIMEDOUT over fetch.
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** For responses without a known error body: a proxy's, a download's, or a newer server's. */
function getCodeForStatus(status: number): AppErrorCode {
  if (status === 401) return 'unauthorized';
  return status >= 502 && status <= 504 ? 'unreachable' : 'unexpected';
}

/** A request for bytes gets its JSON error body as bytes too. */
function decodeErrorBody(bytes: ArrayBuffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}

function parseErrorResponse(status: number, data: unknown): ApiError {
  const body = data instanceof ArrayBuffer ? decodeErrorBody(data) : data;
  const { code, field, limit, retryAfterSeconds }: Record<string, unknown> =
    typeof body === 'object' ? { ...body } : {};
  return new ApiError(isAppErrorCode(code) ? code : getCodeForStatus(status), {
    status,
    field: typeof field === 'string' ? field : undefined,
    limit: typeof limit === 'number' ? limit : undefined,
    retryAfterSeconds: typeof retryAfterSeconds === 'number' ? retryAfterSeconds : undefined,
  });
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof DownloadError) {
    const { status } = error;
    if (status === null) return new ApiError('unreachable');
    return new ApiError(status === 404 ? 'not_found' : getCodeForStatus(status), { status });
  }
  if (!isAxiosError(error)) return new ApiError('unexpected');
  if (error.response) return parseErrorResponse(error.response.status, error.response.data);
  return new ApiError(TIMEOUT_CODES.includes(error.code ?? '') ? 'timeout' : 'unreachable');
}
