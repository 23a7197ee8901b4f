import { createMediaCache, createQueryClient } from '../src/api';
import { getAccountStorage } from '../src/session/accountStorage';
import type { SyncOperation } from '../src/sync';
import { openSyncQueue } from '../src/sync/syncQueue';
import { createSyncStorage } from '../src/sync/syncStorage';
import { createTestApiClient, TEST_USER_ID } from './api';
import type { FakeDevice } from './device';

const stopFunctions: (() => void)[] = [];

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

/** Starts the test account's queue outside React. Calling it again with the same device simulates a restart. */
export async function startSyncQueue(device: FakeDevice, operations: SyncOperation[]) {
  const accountStorage = getAccountStorage(TEST_USER_ID);
  const api = createTestApiClient(device);
  const mediaCache = createMediaCache(api, device.fileSystem, `${accountStorage.directory}/media`);
  const context = { api, mediaCache, queryClient: createQueryClient() };
  const queue = await openSyncQueue({
    device,
    operations,
    context,
    storage: createSyncStorage(device, accountStorage),
  });
  const stop = queue.start();
  stopFunctions.push(stop);
  return { queue, stop, getItems: () => queue.state.getState().items, ...context };
}
