import { getRetryDelayMs, type ApiError } from '../api';

export interface RecordScheduler {
  /** Joins the record's run, or starts one. Resolves to the transient error that ended it, if any. */
  runNow: (recordId: string) => Promise<ApiError | null>;
  runLater: (recordId: string, delayMs: number) => void;
  cancelTimers: () => void;
}

/** Runs at most one `sendItems` per record at a time, and repeats it with backoff after a transient error. */
export function createRecordScheduler(sendItems: (recordId: string) => Promise<ApiError | null>): RecordScheduler {
  const runs = new Map<string, Promise<ApiError | null>>();
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const failureCounts = new Map<string, number>();

  function runLater(recordId: string, delayMs: number) {
    clearTimeout(timers.get(recordId));
    timers.set(
      recordId,
      setTimeout(() => void runNow(recordId), delayMs),
    );
  }

  function scheduleRetry(recordId: string, error: ApiError | null) {
    // Without a connection, its return is the trigger.
    if (error === null || error.code === 'offline') return void failureCounts.delete(recordId);
    const failureCount = (failureCounts.get(recordId) ?? 0) + 1;
    failureCounts.set(recordId, failureCount);
    runLater(recordId, Math.max(getRetryDelayMs(failureCount), (error.retryAfterSeconds ?? 0) * 1000));
  }

  function runNow(recordId: string): Promise<ApiError | null> {
    clearTimeout(timers.get(recordId));
    const activeRun = runs.get(recordId);
    // An active run may have passed its last look at the queue, so a successful one is followed by another.
    if (activeRun) return activeRun.then((error) => error ?? runNow(recordId));
    const run = sendItems(recordId).then((error) => {
      runs.delete(recordId);
      scheduleRetry(recordId, error);
      return error;
    });
    runs.set(recordId, run);
    return run;
  }

  return { runNow, runLater, cancelTimers: () => timers.forEach((timer) => clearTimeout(timer)) };
}
