import { waitFor } from '@testing-library/react-native';

import { mockApi, storeSession, TEST_API_BASE_URL, TEST_USER_ID } from '../../test/api';
import { createFakeDevice, type FakeDevice } from '../../test/device';
import { createSessionStore } from './sessionStore';

async function launchApp(device: FakeDevice) {
  const store = createSessionStore(device, TEST_API_BASE_URL);
  store.getState().start();
  const getAccount = () => {
    const { account } = store.getState();
    if (account === null) throw new Error('The session is not restored.');
    return account;
  };
  await waitFor(getAccount);
  return { store, getAccount, ...store.getState() };
}

async function launchWithStoredStory() {
  const server = mockApi();
  const device = createFakeDevice();
  await storeSession(device);
  const app = await launchApp(device);
  app.getAccount().queryClient.setQueryData(['story', '1'], { title: 'Mina' });
  await waitFor(() => expect(device.fileSystem.files.size).toBe(1));

  async function receiveUnauthorized() {
    server.fail('get', '/me', 'unauthorized');
    await expect(app.getAccount().api.get('/me')).rejects.toMatchObject({ status: 401 });
    await waitFor(() => expect(app.getAccount().storage.userId).toBeNull());
  }
  return { ...app, server, device, receiveUnauthorized };
}

test('a session survives a restart', async () => {
  mockApi();
  const device = createFakeDevice();
  await (await launchApp(device)).signIn('token', TEST_USER_ID);

  expect((await launchApp(device)).getAccount().storage.userId).toBe(TEST_USER_ID);
});

test('a keychain token left by an earlier install is no session', async () => {
  const device = createFakeDevice();
  await storeSession(device);
  device.preferenceStore.items.clear();

  expect((await launchApp(device)).getAccount().storage.userId).toBeNull();
});

test('a 401 ends the session and removes its token', async () => {
  const { store, device, receiveUnauthorized } = await launchWithStoredStory();

  await receiveUnauthorized();

  expect(store.getState().hasExpired).toBe(true);
  expect(device.secureStore.items.size).toBe(0);
});

test('after a 401 the same account finds its data again', async () => {
  const { getAccount, signIn, receiveUnauthorized } = await launchWithStoredStory();
  await receiveUnauthorized();

  await signIn('new-token', TEST_USER_ID);

  expect(getAccount().queryClient.getQueryData(['story', '1'])).toEqual({ title: 'Mina' });
});

test('after a 401 another account sees none of the data', async () => {
  const { getAccount, signIn, receiveUnauthorized } = await launchWithStoredStory();
  await receiveUnauthorized();

  await signIn('new-token', 'another-user');

  expect(getAccount().queryClient.getQueryCache().getAll()).toEqual([]);
});

test('a late 401 of an earlier session does not end the present one', async () => {
  const { device, getAccount, signIn, receiveUnauthorized } = await launchWithStoredStory();
  const earlierApi = getAccount().api;
  await receiveUnauthorized();
  await signIn('new-token', TEST_USER_ID);

  await earlierApi.get('/me').catch(() => undefined);

  expect([...device.secureStore.items.values()]).toEqual(['new-token']);
});

test("sign-out erases the account's data and keeps device preferences", async () => {
  const { device, getAccount, signOut } = await launchWithStoredStory();
  await getAccount().preferences.account.setValue('storytellerName', '순자');
  await getAccount().preferences.device.setValue('uiLanguage', 'ko');
  await device.secureStore.setItem(getAccount().storage.pinHashKey, 'hash');

  await signOut();

  expect(device.fileSystem.files.size).toBe(0);
  expect(device.secureStore.items.size).toBe(0);
  expect([...device.preferenceStore.items.values()]).toEqual(['{"uiLanguage":"ko"}']);
});

test('sign-out erases the data of an account whose session a 401 has just ended', async () => {
  const { device, signOut, receiveUnauthorized } = await launchWithStoredStory();
  await receiveUnauthorized();

  await signOut();

  expect(device.fileSystem.files.size).toBe(0);
});
