import type { IncomingMessage, ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';

import pLimit from 'p-limit';

import { type HttpServer, startHttpServer } from '../stack/httpServer.ts';
import { parseChatRequest } from './chat.ts';
import { type Operation, sendError, sendJson, startClock } from './exchange.ts';
import { parseImageEdit, parseImageGeneration } from './image.ts';
import { type LatencyProfileName, latencyProfiles } from './latency.ts';
import { type Fault, InferenceScript } from './script.ts';
import { parseSpeechRequest } from './speech.ts';
import { parseTranscriptionRequest } from './transcription.ts';

export interface InferenceOptions {
  profile?: LatencyProfileName;
}

/** A fake of the OpenAI-compatible servers that an operator runs. It speaks their protocol and gives canned replies. */
export interface InferenceServer extends HttpServer {
  /** Ends in `/v1`. */
  baseUrl: string;
  script: InferenceScript;
  /** The API's variables that point every capability at this server. */
  environment: Record<string, string>;
}

const REQUEST_PARSERS: Record<string, (request: Request) => Promise<Operation>> = {
  '/v1/chat/completions': parseChatRequest,
  '/v1/images/generations': parseImageGeneration,
  '/v1/images/edits': parseImageEdit,
  '/v1/audio/transcriptions': parseTranscriptionRequest,
  '/v1/audio/speech': parseSpeechRequest,
};

const FAULT_SENDERS: Record<Fault, (response: ServerResponse) => void> = {
  error: (response) => sendError(response, 500, 'Scripted error.'),
  refusal: (response) => sendError(response, 400, 'Scripted refusal.'),
  stall: (response) => response.flushHeaders(),
  reset: (response) => response.socket?.resetAndDestroy(),
  garble: (response) => response.end('data: {"choices":[\u0001<html>\n\n'),
};

export async function startInferenceServer(options: InferenceOptions = {}): Promise<InferenceServer> {
  const profile = latencyProfiles[options.profile ?? 'instant'];
  const script = new InferenceScript();
  const slots = {
    text: pLimit(profile.text.concurrency),
    image: pLimit(profile.image.concurrency),
    transcription: pLimit(profile.transcription.concurrency),
    speech: pLimit(profile.speech.concurrency),
  };

  async function handleRequest(incoming: IncomingMessage, response: ServerResponse): Promise<void> {
    if (incoming.url === '/v1/models') return sendJson(response, 200, { data: [{ id: 'fake' }] });
    const parseRequest = REQUEST_PARSERS[incoming.url ?? ''];
    if (!parseRequest) return sendError(response, 404, `No route for ${incoming.url}.`);

    const disconnection = new AbortController();
    response.on('close', () => {
      if (!response.writableFinished) disconnection.abort();
    });
    try {
      const operation = await parseRequest(await readRequest(incoming));
      const { fault, hold } = script.takeRule(operation.request) ?? {};
      if (fault) return FAULT_SENDERS[fault](response);
      await slots[operation.request.capability](() =>
        operation.sendReply({ response, profile, script, hold, sleepUntil: startClock(disconnection.signal) }),
      );
    } catch (error) {
      if (disconnection.signal.aborted) return;
      console.error(`The fake inference server failed on ${incoming.url}:`, error);
      response.destroy();
    }
  }

  const server = await startHttpServer(handleRequest);
  const baseUrl = `${server.url}/v1`;
  return { ...server, baseUrl, script, environment: createEnvironment(baseUrl) };
}

async function readRequest(incoming: IncomingMessage): Promise<Request> {
  const headers = { 'Content-Type': incoming.headers['content-type'] ?? '' };
  return new Request('http://127.0.0.1', { method: 'POST', headers, body: await buffer(incoming) });
}

function createEnvironment(baseUrl: string): Record<string, string> {
  const environment: Record<string, string> = {};
  for (const prefix of ['TEXT', 'IMAGE', 'TRANSCRIPTION', 'SPEECH']) {
    environment[`${prefix}_BASE_URL`] = baseUrl;
    environment[`${prefix}_MODEL`] = 'fake';
  }
  for (const language of ['KO', 'EN', 'ZH', 'JA']) environment[`SPEECH_VOICES_${language}`] = 'warm,bright';
  return environment;
}
