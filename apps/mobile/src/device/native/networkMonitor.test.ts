import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { createFakeAppLifecycle } from '../../../test/device/fakeSystem';
import { createNetworkMonitor, OFFLINE_DEBOUNCE_MS } from './networkMonitor';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

async function startMonitor(state: NetworkState) {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);
  const appLifecycle = createFakeAppLifecycle();
  const monitor = createNetworkMonitor(appLifecycle);
  await jest.advanceTimersByTimeAsync(0);
  return { monitor, appLifecycle };
}

function emitState(state: NetworkState) {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0](state);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a launch in airplane mode is offline without a delay', async () => {
  expect((await startMonitor({ isConnected: false })).monitor.isOnline()).toBe(false);
});

test('a network that cannot reach Google is online', async () => {
  expect((await startMonitor({ isConnected: true, isInternetReachable: false })).monitor.isOnline()).toBe(true);
});

test('a handover is not reported', async () => {
  const listener = jest.fn();
  (await startMonitor({ isConnected: true })).monitor.subscribe(listener);

  emitState({ isConnected: false });
  emitState({ isConnected: true });
  await jest.advanceTimersByTimeAsync(OFFLINE_DEBOUNCE_MS);

  expect(listener).not.toHaveBeenCalled();
});

test('a lasting loss is reported', async () => {
  const { monitor } = await startMonitor({ isConnected: true });

  emitState({ isConnected: false });
  await jest.advanceTimersByTimeAsync(OFFLINE_DEBOUNCE_MS);

  expect(monitor.isOnline()).toBe(false);
});

test('a change in the background is noticed in the foreground', async () => {
  const { monitor, appLifecycle } = await startMonitor({ isConnected: false });

  appLifecycle.setForeground(false);
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
  appLifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(monitor.isOnline()).toBe(true);
});
