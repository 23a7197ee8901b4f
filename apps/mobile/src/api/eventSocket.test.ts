import { mockApi } from '../../test/api';
import { MockWebSocket } from '../../test/api/MockWebSocket';
import { createFakeDevice } from '../../test/device';
import { connectEventSocket } from './eventSocket';
import { createQueryClient } from './queryClient';

function connectSocket() {
  const server = mockApi();
  const device = createFakeDevice();
  const queryClient = createQueryClient();
  connectEventSocket({ baseUrl: 'https://api.test', token: 'token', device, queryClient });
  return { server, device, queryClient };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the token is a subprotocol and not part of the URL', () => {
  connectSocket();

  expect([...MockWebSocket.openSockets]).toMatchObject([
    { url: 'wss://api.test/events', protocols: ['dotori', 'token'] },
  ]);
});

test('an event invalidates the record that it names', () => {
  const { server, queryClient } = connectSocket();
  queryClient.setQueryData(['essay', '1'], {});

  server.emitEvent({ kind: 'essay', id: '1' });

  expect(queryClient.getQueryState(['essay', '1'])?.isInvalidated).toBe(true);
});

test('a closed socket reconnects', () => {
  connectSocket();

  MockWebSocket.openSockets.forEach((socket) => socket.close());
  jest.runOnlyPendingTimers();

  expect(MockWebSocket.openSockets.size).toBe(1);
});

test('the socket stays closed in the background', () => {
  const { device } = connectSocket();

  device.appLifecycle.setForeground(false);
  jest.runOnlyPendingTimers();

  expect(MockWebSocket.openSockets.size).toBe(0);
});
