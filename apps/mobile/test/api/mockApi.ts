import type { Schemas } from '@dotori/api-types';
import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ApiErrorDetails, ApiPath, ApiRequest, ApiResponse, HttpMethod } from '../../src/api';
import { MockWebSocket } from './MockWebSocket';

/** Thrown by a handler to answer with an error body. */
export class MockApiFailure extends Error {
  readonly status: number;
  readonly body: object;

  constructor(code: Schemas['ErrorCode'], status = 400, details: Omit<ApiErrorDetails, 'status'> = {}) {
    super(code);
    this.status = status;
    this.body = { code, message: code, ...details };
  }
}

/** An operation without a JSON response may answer with bytes. */
type MockBody<Method extends HttpMethod, Path extends ApiPath<Method>> =
  ApiResponse<Method, Path> extends undefined ? ArrayBuffer | undefined | void : ApiResponse<Method, Path>;

type Responder<Method extends HttpMethod, Path extends ApiPath<Method>> =
  | MockBody<Method, Path>
  | ((request: ApiRequest<Method, Path>) => MockBody<Method, Path> | Promise<MockBody<Method, Path>>);

export interface MockApi {
  /** Replaces any earlier response for the same operation. */
  on<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    url: Path,
    responder: NoInfer<Responder<Method, Path>>,
  ): void;
  fail<Method extends HttpMethod>(
    method: Method,
    url: ApiPath<Method>,
    code: Schemas['ErrorCode'],
    details?: ApiErrorDetails,
  ): void;
  /** Fails the operation as an unreachable server does. */
  disconnect<Method extends HttpMethod>(method: Method, url: ApiPath<Method>): void;
  getRequests<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    url: Path,
  ): ApiRequest<Method, Path>[];
  emitEvent(event: { kind: 'story' | 'essay'; id: string }): void;
}

const DEFAULT_STATUSES: Partial<Record<Schemas['ErrorCode'], number>> = {
  unauthorized: 401,
  not_found: 404,
  edit_conflict: 409,
  rate_limited: 429,
};

function matchRequest(method: string, template: string, config: InternalAxiosRequestConfig) {
  const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(config.url ?? '');
  if (config.method !== method || match === null) return null;
  const pathEntries = Object.entries(match.groups ?? {}).map(([name, value]) => [
    name,
    /^\d+$/.test(value) ? Number(value) : decodeURIComponent(value),
  ]);
  const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  return { path: Object.fromEntries(pathEntries) as object, query: config.params as unknown, body };
}

/** Returns `body` as XMLHttpRequest delivers it for the request's response type. */
function encodeBody(body: unknown, { responseType }: InternalAxiosRequestConfig): unknown {
  if (body === undefined || body instanceof ArrayBuffer) return body;
  const json = JSON.stringify(body);
  return responseType === 'arraybuffer' ? Uint8Array.from(Buffer.from(json)).buffer : json;
}

/** Replaces the network for clients created afterwards. An operation without a response answers 404 `not_found`. */
export function mockApi(): MockApi {
  const routes: { method: string; url: string; responder: unknown }[] = [];
  const receivedConfigs: InternalAxiosRequestConfig[] = [];

  async function getResponseBody(config: InternalAxiosRequestConfig): Promise<unknown> {
    for (const { method, url, responder } of routes) {
      const request = matchRequest(method, url, config);
      if (request) return typeof responder === 'function' ? responder(request) : responder;
    }
    throw new MockApiFailure('not_found', 404);
  }

  axios.defaults.adapter = async (config) => {
    receivedConfigs.push(config);
    const respond = (status: number, data: unknown): AxiosResponse => ({
      status,
      statusText: '',
      headers: {},
      config,
      data: encodeBody(data, config),
    });
    try {
      const body = await getResponseBody(config);
      return respond(body === undefined ? 204 : 200, body);
    } catch (error) {
      if (!(error instanceof MockApiFailure)) throw error;
      throw new AxiosError(error.message, undefined, config, null, respond(error.status, error.body));
    }
  };

  MockWebSocket.openSockets.clear();
  Object.assign(globalThis, { WebSocket: MockWebSocket });

  function addFailure(method: string, url: string, error: Error) {
    routes.unshift({ method, url, responder: () => Promise.reject(error) });
  }

  return {
    on: (method, url, responder) => void routes.unshift({ method, url, responder }),
    fail: (method, url, code, { status = DEFAULT_STATUSES[code], ...details } = {}) =>
      addFailure(method, url, new MockApiFailure(code, status, details)),
    disconnect: (method, url) => addFailure(method, url, new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
    getRequests: <Method extends HttpMethod, Path extends ApiPath<Method>>(method: Method, url: Path) =>
      receivedConfigs.flatMap<unknown>((config) => matchRequest(method, url, config) ?? []) as ApiRequest<
        Method,
        Path
      >[],
    emitEvent: (event) =>
      MockWebSocket.openSockets.forEach((socket) => socket.onmessage?.({ data: JSON.stringify(event) })),
  };
}
