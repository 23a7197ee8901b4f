import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, type AppErrorCode } from './ApiError';
import { ERROR_RETRYABILITY, isAppErrorCode } from './errorRetryability';
import { toApiError } from './toApiError';

export interface ErrorDescription {
  code: AppErrorCode;
  /** What happened. */
  message: string;
  /** What to do next, or that the user's work is safe. */
  hint: string;
  retryable: boolean;
}

const SECONDS_PER_MINUTE = 60;

/** Returns a function that puts any thrown value, or a bare error code, into the user's language. */
export function useDescribeError(): (error: unknown) => ErrorDescription {
  const { t } = useTranslation('errors');

  return useCallback(
    (error) => {
      const { code, retryAfterSeconds } = isAppErrorCode(error) ? new ApiError(error) : toApiError(error);
      const description = { code, message: t(`${code}.message`), retryable: ERROR_RETRYABILITY[code] };
      if (retryAfterSeconds === undefined || !description.retryable) return { ...description, hint: t(`${code}.hint`) };
      const hint =
        retryAfterSeconds < 2 * SECONDS_PER_MINUTE
          ? t('retryAfter.seconds', { count: retryAfterSeconds })
          : t('retryAfter.minutes', { count: Math.ceil(retryAfterSeconds / SECONDS_PER_MINUTE) });
      return { ...description, hint };
    },
    [t],
  );
}
