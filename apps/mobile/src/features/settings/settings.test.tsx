import { act, screen, waitFor } from '@testing-library/react-native';

import { mockApi, type MockApi } from '../../../test/api';
import { createFakeDevice } from '../../../test/device';
import { enterPin, mockGuardian } from '../../../test/guardian';
import { buildUser } from '../../../test/records/account';
import { getCurrentRoute, pressButton, renderApp, renderComponent, renderScreen } from '../../../test/render';
import { startSyncQueue } from '../../../test/sync';
import { defineOperation } from '../../sync';
import { LicensesScreen } from './LicensesScreen';
import { SettingsScreen } from './SettingsScreen';

let server: MockApi;

beforeEach(() => {
  server = mockApi();
  server.on('get', '/me', buildUser());
  server.on('patch', '/me', ({ body }) => buildUser({ language: body.language ?? 'en' }));
  mockGuardian(server);
});

async function openSettings() {
  const { user, device } = await renderApp();
  await user.press(screen.getByRole('button', { name: 'Settings' }));
  await screen.findByText('parent@example.com');
  return { user, device };
}

async function confirmAccountDeletion() {
  await openSettings();
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await pressButton('Delete everything');
  await screen.findByLabelText('Guardian PIN');
}

test('photo consent is not shown as off while its state is unknown', async () => {
  server.fail('get', '/guardian', 'internal_error');

  await openSettings();

  expect(screen.queryByText('Off')).toBeNull();
});

test.each([
  [/^Children/, 'ChildList'],
  [/^Narration voice/, 'VoiceSettings'],
  [/^Change PIN/, 'ChangePin'],
  [/^Photos and consent/, 'Photos'],
  [/^Export everything/, 'AccountExport'],
  [/^Privacy/, 'Privacy'],
])('the row %s leads to %s', async (name, routeName) => {
  const { user } = await renderComponent(<SettingsScreen />);

  await user.press(await screen.findByRole('button', { name }));

  expect(getCurrentRoute().name).toBe(routeName);
});

test('picking a language translates the app at once', async () => {
  const { user } = await openSettings();

  await pressButton(/^Language/);
  await user.press(screen.getByRole('radio', { name: '日本語' }));

  expect(screen.getByRole('button', { name: '設定' })).toBeSelected();
});

test('a language picked offline reaches the account when the connection returns', async () => {
  const { user, device } = await openSettings();
  await act(() => device.networkMonitor.setOnline(false));
  await pressButton(/^Language/);
  await user.press(screen.getByRole('radio', { name: '中文' }));

  await act(() => device.networkMonitor.setOnline(true));

  await waitFor(() => expect(server.getRequests('patch', '/me').at(-1)?.body).toEqual({ language: 'zh' }));
});

test('signing out ends the session on the server and returns to Welcome', async () => {
  const { user } = await openSettings();
  await pressButton('Sign out');

  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);

  expect(await screen.findByLabelText('Your email')).toBeOnTheScreen();
  expect(server.getRequests('post', '/auth/sign-out')).toHaveLength(1);
});

test('signing out with unsent work warns that it will be erased', async () => {
  const device = createFakeDevice();
  device.networkMonitor.setOnline(false);
  const unsentEdit = defineOperation<object>({ kind: 'test.edit', send: jest.fn() });
  const { queue, stop } = await startSyncQueue(device, [unsentEdit]);
  await queue.enqueue(unsentEdit, { type: 'story', id: 'story-1' }, {});
  stop();
  const { user } = await renderComponent(<SettingsScreen />, { device });

  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(screen.getByText(/^1 recording or edit is only on this phone/)).toBeOnTheScreen();
});

test('the account is not deleted before the PIN', async () => {
  await confirmAccountDeletion();

  expect(server.getRequests('delete', '/me')).toEqual([]);
});

test('deleting the account returns to Welcome', async () => {
  server.on('delete', '/me', undefined);
  await confirmAccountDeletion();

  await enterPin();

  expect(await screen.findByLabelText('Your email')).toBeOnTheScreen();
});

test('a failed account deletion says so and stays signed in', async () => {
  server.fail('delete', '/me', 'internal_error', { status: 500 });
  await confirmAccountDeletion();

  await enterPin();

  expect(await screen.findByRole('alert')).toHaveTextContent(/went wrong/);
  expect(getCurrentRoute().name).toBe('DeleteAccount');
});

test('a font’s license can be read in full', async () => {
  const { user } = await renderScreen('Licenses', LicensesScreen);

  await user.press(screen.getByText('@expo-google-fonts/nunito'));

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
