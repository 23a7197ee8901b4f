import { setTimeout as sleep } from 'node:timers/promises';

interface WaitOptions {
  timeoutMs?: number;
  intervalMs?: number;
}

/** Polls `read` until it returns a truthy value, and returns that value. `description` names it in the timeout error. */
export async function waitUntil<Value>(
  description: string,
  read: () => Value | false | null | undefined | Promise<Value | false | null | undefined>,
  { timeoutMs = 120_000, intervalMs = 100 }: WaitOptions = {},
): Promise<Value> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await read();
    if (value) return value;
    await sleep(intervalMs);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}.`);
}
