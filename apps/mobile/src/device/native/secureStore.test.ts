import { createFakeDevice } from '../../../test/device';
import { createSecureStore } from './secureStore';

const mockKeychain = new Map<string, string>();
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => void mockKeychain.delete(key),
}));

test('an item survives a restart', async () => {
  const { preferenceStore } = createFakeDevice();
  await createSecureStore(preferenceStore).setItem('token', 'secret');

  expect(await createSecureStore(preferenceStore).getItem('token')).toBe('secret');
});

test('an item of an earlier installation is deleted instead of read', async () => {
  await createSecureStore(createFakeDevice().preferenceStore).setItem('token', 'secret');

  expect(await createSecureStore(createFakeDevice().preferenceStore).getItem('token')).toBeNull();
  expect(mockKeychain.has('token')).toBe(false);
});
