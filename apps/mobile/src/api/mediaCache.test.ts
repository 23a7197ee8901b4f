import { createTestApiClient, TEST_TOKEN } from '../../test/api';
import { createFakeDevice } from '../../test/device';
import { createMediaCache } from './mediaCache';

function createCache() {
  const device = createFakeDevice();
  return { device, mediaCache: createMediaCache(createTestApiClient(device), device.fileSystem, 'documents/media') };
}

test('concurrent loads share one authenticated download', async () => {
  const { device, mediaCache } = createCache();

  await Promise.all([mediaCache.load('a.jpg'), mediaCache.load('a.jpg')]);

  expect(device.fileSystem.downloads).toMatchObject([{ headers: { Authorization: `Bearer ${TEST_TOKEN}` } }]);
});

test('a downloaded file loads offline', async () => {
  const { device, mediaCache } = createCache();
  await mediaCache.load('a.jpg');
  device.networkMonitor.setOnline(false);

  await expect(mediaCache.load('a.jpg')).resolves.toBe('documents/media/a.jpg');
});

test('a failed download can be repeated', async () => {
  const { device, mediaCache } = createCache();
  device.networkMonitor.setOnline(false);
  await mediaCache.load('a.jpg').catch(() => undefined);
  device.networkMonitor.setOnline(true);

  await mediaCache.load('a.jpg');

  expect(mediaCache.has('a.jpg')).toBe(true);
});
