import { waitFor } from '@testing-library/react-native';

import { createFakeDevice, type FakeDevice } from '../../test/device';
import { ApiError } from './ApiError';
import { createQueryClient } from './queryClient';
import { persistQueries, restoreQueries } from './queryPersistence';

const DIRECTORY = 'documents/queries';

async function createClientWithStory(device: FakeDevice) {
  const queryClient = createQueryClient();
  persistQueries(queryClient, device, DIRECTORY);
  queryClient.setQueryData(['story', '1'], { title: '달 토끼' });
  await waitForFileCount(device, 1);
  return queryClient;
}

function waitForFileCount(device: FakeDevice, count: number) {
  return waitFor(() => expect(device.fileSystem.listFiles(DIRECTORY)).toHaveLength(count));
}

async function restoreClient(device: FakeDevice) {
  const queryClient = createQueryClient();
  await restoreQueries(queryClient, device, DIRECTORY);
  return queryClient;
}

test('a query survives a restart', async () => {
  const device = createFakeDevice();
  await createClientWithStory(device);

  expect((await restoreClient(device)).getQueryData(['story', '1'])).toEqual({ title: '달 토끼' });
});

test('a corrupt file does not affect other queries', async () => {
  const device = createFakeDevice();
  await createClientWithStory(device);
  await device.fileSystem.writeText(`${DIRECTORY}/corrupt.json`, '{"queryKey":');

  expect((await restoreClient(device)).getQueryCache().getAll()).toHaveLength(1);
});

test('a file without a format version is restored', async () => {
  const device = createFakeDevice();
  await device.fileSystem.writeText(`${DIRECTORY}/a.json`, '{"queryKey":["me"],"data":{"id":"1"},"updatedAt":1}');

  expect((await restoreClient(device)).getQueryData(['me'])).toEqual({ id: '1' });
});

test('a file in another format version is skipped', async () => {
  const device = createFakeDevice();
  const storedQuery = { formatVersion: 999, queryKey: ['me'], data: { id: '1' }, updatedAt: 1 };
  await device.fileSystem.writeText(`${DIRECTORY}/a.json`, JSON.stringify(storedQuery));

  expect((await restoreClient(device)).getQueryData(['me'])).toBeUndefined();
});

test('a query that opts out is not stored', async () => {
  const device = createFakeDevice();
  const queryClient = await createClientWithStory(device);

  await queryClient.fetchQuery({ queryKey: ['search'], queryFn: () => [], meta: { isPersisted: false } });
  queryClient.setQueryData(['story', '2'], {});
  await waitForFileCount(device, 2);

  expect((await restoreClient(device)).getQueryData(['search'])).toBeUndefined();
});

test('a record that the server no longer has leaves the phone', async () => {
  const device = createFakeDevice();
  const queryClient = await createClientWithStory(device);

  await queryClient.prefetchQuery({
    queryKey: ['story', '1'],
    queryFn: () => Promise.reject(new ApiError('not_found')),
  });

  await waitForFileCount(device, 0);
});
