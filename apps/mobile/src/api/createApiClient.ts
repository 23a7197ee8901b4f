import { create as createAxios, isCancel, type AxiosRequestConfig } from 'axios';

import type { Device, DownloadRequest, FilePath } from '../device';
import { ApiError, hasErrorCode } from './ApiError';
import type { ApiMethod, ApiPath, HttpMethod, RequestArguments, RequestOptions } from './apiTypes';
import { toApiError } from './toApiError';

const DEFAULT_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

export interface ApiClient {
  baseUrl: string;
  /** For components that fetch by themselves, such as an image that must not be stored. */
  authorizationHeaders: Record<string, string>;
  get: ApiMethod<'get'>;
  post: ApiMethod<'post'>;
  put: ApiMethod<'put'>;
  patch: ApiMethod<'patch'>;
  delete: ApiMethod<'delete'>;
  postForBytes: <Path extends ApiPath<'post'>>(
    url: Path,
    ...request: RequestArguments<'post', Path>
  ) => Promise<Uint8Array>;
  uploadMedia: (key: string, path: FilePath) => Promise<void>;
  /** Streams a GET response into a file. `url` is relative to `baseUrl`. */
  download: (url: string, request: Omit<DownloadRequest, 'url' | 'headers'>) => Promise<void>;
}

interface ApiClientOptions {
  baseUrl: string;
  token: string | null;
  device: Pick<Device, 'fileSystem' | 'networkMonitor'>;
  onUnauthorized: () => void;
  onReachabilityChange: (isReachable: boolean) => void;
}

interface UntypedRequest extends RequestOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

function expandUrl(template: string, parameters: UntypedRequest['path'] = {}): string {
  return template.replace(/\{(\w+)\}/g, (_match, name: string) => encodeURIComponent(String(parameters[name])));
}

/** Creates a client for one session. Every method rejects only with an `ApiError`. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const { token, device, onUnauthorized, onReachabilityChange } = options;
  const baseUrl = options.baseUrl.replace(/\/+$/, '');
  const authorizationHeaders: Record<string, string> = token === null ? {} : { Authorization: `Bearer ${token}` };
  const http = createAxios({ baseURL: baseUrl, headers: authorizationHeaders });

  async function runRequest<Result>(sendRequest: () => Promise<Result>, signal?: AbortSignal): Promise<Result> {
    if (!device.networkMonitor.isOnline()) throw new ApiError('offline');
    try {
      const result = await sendRequest();
      onReachabilityChange(true);
      return result;
    } catch (cause) {
      const error = toApiError(cause);
      if (isCancel(cause) || signal?.aborted) throw error;
      if (error.status === undefined && !device.networkMonitor.isOnline()) throw new ApiError('offline');
      onReachabilityChange(!hasErrorCode(error, 'unreachable', 'timeout'));
      if (error.status === 401 && token !== null) onUnauthorized();
      throw error;
    }
  }

  async function sendRequest(
    method: HttpMethod,
    url: string,
    request: UntypedRequest = {},
    extra?: AxiosRequestConfig,
  ) {
    const config: AxiosRequestConfig = {
      method,
      url: expandUrl(url, request.path),
      params: request.query,
      data: request.body,
      signal: request.signal,
      timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      ...extra,
    };
    const response = await runRequest(() => http.request<unknown>(config), request.signal);
    return response.status === 204 ? undefined : response.data;
  }

  // The generated types describe the server's responses; they are not validated again at run time.
  function createMethod<Method extends HttpMethod>(method: Method) {
    return ((url: string, request?: UntypedRequest) => sendRequest(method, url, request)) as ApiMethod<Method>;
  }

  return {
    baseUrl,
    authorizationHeaders,
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
    async postForBytes(url, ...[request]) {
      const bytes = await sendRequest('post', url, request as UntypedRequest, { responseType: 'arraybuffer' });
      return new Uint8Array(bytes as ArrayBuffer);
    },
    async uploadMedia(key, path) {
      // React Native reports a missing file as a network error, which would be retried forever.
      if (device.fileSystem.getInfo(path) === null) throw new ApiError('unexpected');
      const body = device.fileSystem.createUploadBody(path);
      await sendRequest('put', '/media/{key}', { path: { key }, body, timeoutMs: UPLOAD_TIMEOUT_MS });
    },
    download: (url, request) =>
      runRequest(
        () => device.fileSystem.download({ ...request, url: baseUrl + url, headers: authorizationHeaders }),
        request.signal,
      ),
  };
}
