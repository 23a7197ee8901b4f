import type { ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import type { LatencyProfile } from './latency.ts';
import type { Hold, InferenceScript, RecordedRequest } from './script.ts';

export interface Exchange {
  response: ServerResponse;
  profile: LatencyProfile;
  script: InferenceScript;
  hold: Hold | undefined;
  /** Resolves `seconds` after the request got its slot, and rejects when the client disconnects. */
  sleepUntil(seconds: number): Promise<void>;
}

/** A parsed request, and how to answer it once it has a slot. */
export interface Operation {
  request: RecordedRequest;
  sendReply(exchange: Exchange): Promise<void>;
}

/** Deadlines count from one start time, so that timer delays do not add up over a long stream. */
export function startClock(signal: AbortSignal): Exchange['sleepUntil'] {
  const startTime = performance.now();
  return async (seconds) => {
    signal.throwIfAborted();
    const remainingMs = startTime + seconds * 1000 - performance.now();
    if (remainingMs > 0) await sleep(remainingMs, undefined, { signal });
  };
}

export function sendJson(response: ServerResponse, status: number, body: object): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

export function sendError(response: ServerResponse, status: number, message: string): void {
  sendJson(response, status, { error: { code: status, message } });
}
