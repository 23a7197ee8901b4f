import axios, { AxiosError } from 'axios';

import { mockApi, TEST_API_BASE_URL } from '../../test/api';
import { createFakeDevice } from '../../test/device';
import { DownloadError } from '../device';
import { createApiClient } from './createApiClient';

function createClient() {
  const device = createFakeDevice();
  const listeners = { onUnauthorized: jest.fn(), onReachabilityChange: jest.fn() };
  return {
    api: createApiClient({ baseUrl: TEST_API_BASE_URL, token: 'token', device, ...listeners }),
    device,
    ...listeners,
  };
}

function failEveryRequest(error: AxiosError) {
  axios.defaults.adapter = () => Promise.reject(error);
}

function createResponseError(status: number, data: unknown) {
  return Object.assign(new AxiosError(), { response: { status, data, headers: {} } });
}

test('a path parameter cannot add a path segment', async () => {
  const server = mockApi();
  server.on('delete', '/essays/{id}', undefined);

  await createClient().api.delete('/essays/{id}', { path: { id: 'a/b' } });

  expect(server.getRequests('delete', '/essays/{id}')).toMatchObject([{ path: { id: 'a/b' } }]);
});

test('an error body becomes an ApiError with its details', async () => {
  mockApi().fail('get', '/me', 'rate_limited', { retryAfterSeconds: 30 });

  await expect(createClient().api.get('/me')).rejects.toMatchObject({
    code: 'rate_limited',
    status: 429,
    retryAfterSeconds: 30,
  });
});

test('an offline request fails without being sent', async () => {
  const server = mockApi();
  const { api, device } = createClient();
  device.networkMonitor.setOnline(false);

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'offline' });
  expect(server.getRequests('get', '/me')).toEqual([]);
});

test.each([
  ['a timeout on a phone', new AxiosError('timeout', 'ECONNABORTED'), 'timeout'],
  ['a refused connection', new AxiosError('Network Error', 'ERR_NETWORK'), 'unreachable'],
  ["a proxy's 502 page", createResponseError(502, '<html>Bad Gateway</html>'), 'unreachable'],
  ["a newer server's code", createResponseError(409, { code: 'future_code' }), 'unexpected'],
])('%s maps to its client code', async (_name, error, code) => {
  failEveryRequest(error);

  await expect(createClient().api.get('/me')).rejects.toMatchObject({ code });
});

test('a failed connection reports the server as unreachable', async () => {
  mockApi().disconnect('get', '/me');
  const { api, onReachabilityChange } = createClient();

  await api.get('/me').catch(() => undefined);

  expect(onReachabilityChange).toHaveBeenLastCalledWith(false);
});

test('a 401 during a download ends the session', async () => {
  const { api, device, onUnauthorized } = createClient();
  device.fileSystem.fetchFile = () => Promise.reject(new DownloadError(401));

  await api.download('/media/a.jpg', { path: 'cache/a.jpg' }).catch(() => undefined);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('uploading a missing file fails without a request', async () => {
  const server = mockApi();

  await expect(createClient().api.uploadMedia('a.aac', 'cache/a.aac')).rejects.toMatchObject({ code: 'unexpected' });
  expect(server.getRequests('put', '/media/{key}')).toEqual([]);
});
