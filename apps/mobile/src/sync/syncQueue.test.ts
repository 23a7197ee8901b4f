import { waitFor } from '@testing-library/react-native';

import { TEST_USER_ID } from '../../test/api';
import { createFakeDevice } from '../../test/device';
import { startSyncQueue } from '../../test/sync';
import { ApiError } from '../api';
import { getAccountStorage } from '../session/accountStorage';
import { defineOperation } from './operation';

const ESSAY = { type: 'essay', id: 'essay' } as const;
const STORY = { type: 'story', id: 'story' } as const;

async function arrangeQueue({ isDisposable = false } = {}) {
  const device = createFakeDevice();
  const sentPayloads: string[] = [];
  const errors = new Map<string, ApiError>();
  const operation = defineOperation<string>({
    kind: 'note',
    isDisposable,
    async send(payload) {
      const error = errors.get(payload);
      if (error) throw error;
      sentPayloads.push(payload);
    },
  });
  const restartQueue = () => startSyncQueue(device, [operation]);
  return { device, sentPayloads, errors, operation, restartQueue, ...(await restartQueue()) };
}

test('items made offline survive a restart and are sent once, in order', async () => {
  const { device, queue, operation, sentPayloads, stop, restartQueue } = await arrangeQueue();
  device.networkMonitor.setOnline(false);
  await queue.enqueue(operation, ESSAY, 'first');
  await queue.enqueue(operation, ESSAY, 'second');
  stop();
  const { getItems } = await restartQueue();

  device.networkMonitor.setOnline(true);

  await waitFor(() => expect(getItems()).toEqual([]));
  expect(sentPayloads).toEqual(['first', 'second']);
});

test('a truncated item file does not keep the other items from loading', async () => {
  const { device, queue, operation, getItems, stop, restartQueue } = await arrangeQueue();
  device.networkMonitor.setOnline(false);
  await queue.enqueue(operation, ESSAY, 'first');
  await queue.enqueue(operation, ESSAY, 'second');
  stop();
  await device.fileSystem.writeText(`${getAccountStorage(TEST_USER_ID).directory}/sync/${getItems()[0]?.id}.json`, '');

  const restarted = await restartQueue();

  expect(restarted.getItems()).toMatchObject([{ payload: 'second' }]);
});

test('a sent item leaves nothing on the phone', async () => {
  const { device, queue, operation } = await arrangeQueue();
  await queue.enqueue(operation, ESSAY, 'first');

  await queue.flush(ESSAY.id);

  expect([device.fileSystem.files.size, device.preferenceStore.items.size]).toEqual([0, 0]);
});

test("a payload larger than the preference store's limit is stored", async () => {
  const { device, queue, operation } = await arrangeQueue();
  device.networkMonitor.setOnline(false);

  await expect(queue.enqueue(operation, ESSAY, '가'.repeat(1_000_000))).resolves.toBe(true);
});

test("a transient failure holds back only its record's later items", async () => {
  const { queue, operation, sentPayloads, errors } = await arrangeQueue();
  errors.set('first', new ApiError('internal_error', { status: 500 }));

  await queue.enqueue(operation, ESSAY, 'first');
  await queue.enqueue(operation, ESSAY, 'second');
  await queue.enqueue(operation, STORY, 'other');
  await Promise.allSettled([queue.flush(ESSAY.id), queue.flush(STORY.id)]);

  expect(sentPayloads).toEqual(['other']);
});

test('a transient failure is retried without a trigger', async () => {
  jest.useFakeTimers();
  const { queue, operation, sentPayloads, errors } = await arrangeQueue();
  errors.set('first', new ApiError('timeout'));
  await queue.enqueue(operation, ESSAY, 'first');
  await expect(queue.flush(ESSAY.id)).rejects.toMatchObject({ code: 'timeout' });
  errors.clear();

  await jest.runOnlyPendingTimersAsync();
  jest.useRealTimers();

  expect(sentPayloads).toEqual(['first']);
});

test('a rejected item is kept and blocks no other', async () => {
  const { queue, operation, sentPayloads, errors, getItems } = await arrangeQueue();
  errors.set('first', new ApiError('invalid_media', { status: 400 }));

  await queue.enqueue(operation, ESSAY, 'first');
  await queue.enqueue(operation, ESSAY, 'second');
  await queue.flush(ESSAY.id);

  expect(sentPayloads).toEqual(['second']);
  expect(getItems()).toMatchObject([{ payload: 'first', status: 'rejected', errorCode: 'invalid_media' }]);
});

test('an item whose record was deleted elsewhere is kept as orphaned', async () => {
  const { queue, operation, errors, getItems } = await arrangeQueue();
  errors.set('first', new ApiError('not_found', { status: 404 }));

  await queue.enqueue(operation, ESSAY, 'first');
  await queue.flush(ESSAY.id);

  expect(getItems()).toMatchObject([{ payload: 'first', status: 'orphaned' }]);
});

test('a 401 leaves the item pending', async () => {
  const { queue, operation, errors, getItems } = await arrangeQueue();
  errors.set('first', new ApiError('unauthorized', { status: 401 }));

  await queue.enqueue(operation, ESSAY, 'first');
  await queue.flush(ESSAY.id).catch(() => undefined);

  expect(getItems()).toMatchObject([{ status: 'pending' }]);
});

test('a refused disposable item is dropped', async () => {
  const { queue, operation, errors, getItems } = await arrangeQueue({ isDisposable: true });
  errors.set('first', new ApiError('not_found', { status: 404 }));

  await queue.enqueue(operation, ESSAY, 'first');
  await queue.flush(ESSAY.id);

  expect(getItems()).toEqual([]);
});

test('an item that a full disk cannot store is still sent', async () => {
  const { device, queue, operation, sentPayloads } = await arrangeQueue();
  device.fileSystem.availableBytes = 0;

  await expect(queue.enqueue(operation, ESSAY, 'first')).resolves.toBe(false);
  await queue.flush(ESSAY.id);

  expect(sentPayloads).toEqual(['first']);
});
