const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Exponential backoff. `failureCount` starts at 1. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
