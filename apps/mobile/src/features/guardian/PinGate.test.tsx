import { useQuery } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { mockApi, type MockApi } from '../../../test/api';
import { chooseNewPin, enterDigits, enterPin, mockGuardian } from '../../../test/guardian';
import { buildGuardianStatus, UNVERIFIED_STATUS } from '../../../test/records/guardian';
import { getCurrentRoute, renderComponent } from '../../../test/render';
import { useApi } from '../../api';
import { Text } from '../../components';
import { PinGate } from './PinGate';

let server: MockApi;

function Report() {
  const api = useApi();
  useQuery({
    queryKey: ['moods'],
    queryFn: () => api.get('/moods', { query: { from: '2027-01-04', to: '2027-01-10' } }),
  });
  return <Text>Report</Text>;
}

const renderGate = () =>
  renderComponent(
    <PinGate>
      <Report />
    </PinGate>,
  );

async function renderUnlockedGate() {
  const result = await renderGate();
  await enterPin();
  await screen.findByText('Report');
  return result;
}

beforeEach(() => {
  server = mockApi();
  mockGuardian(server);
  server.on('get', '/moods', []);
});

test('an unverified account is led to verification', async () => {
  server.on('get', '/guardian', UNVERIFIED_STATUS);
  const { user } = await renderGate();

  await user.press(await screen.findByRole('button', { name: 'Verify as guardian' }));

  expect(getCurrentRoute().name).toBe('GuardianVerification');
});

test('a launch is locked even while the server’s unlock lasts', async () => {
  server.on('get', '/guardian', buildGuardianStatus({ unlockedUntil: '2999-01-01T00:00:00Z' }));

  await renderGate();

  expect(await screen.findByLabelText('Guardian PIN')).toBeOnTheScreen();
});

test('a PIN in full-width digits unlocks', async () => {
  await renderGate();

  await enterPin('２５８０');

  expect(await screen.findByText('Report')).toBeOnTheScreen();
});

test('a wrong PIN says so and keeps the content hidden', async () => {
  await renderGate();

  await enterPin('1111');

  expect(await screen.findByText('That PIN isn’t right.')).toBeOnTheScreen();
  expect(screen.queryByText('Report')).toBeNull();
});

test('a lock-out replaces the field with a countdown', async () => {
  server.fail('post', '/guardian/unlock', 'wrong_pin', { status: 403, retryAfterSeconds: 30 });
  await renderGate();

  await enterPin('1111');

  expect(await screen.findByText(/^You can try again in 0:\d\d\.$/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Guardian PIN')).toBeNull();
});

test('after too many failures only a new PIN is offered', async () => {
  server.fail('post', '/guardian/unlock', 'pin_reset_required', { status: 403 });
  await renderGate();

  await enterPin('1111');

  expect(await screen.findByRole('button', { name: 'Set a new PIN' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Guardian PIN')).toBeNull();
});

test('a forgotten PIN is replaced with a mailed code', async () => {
  server.on('put', '/guardian/pin', buildGuardianStatus());
  const { user } = await renderGate();

  await user.press(await screen.findByRole('button', { name: 'Forgot your PIN?' }));
  await chooseNewPin('1379');
  await user.press(screen.getByRole('button', { name: 'Email me a code' }));
  await enterDigits('6-digit code', '123 456');

  expect(await screen.findByText('Report')).toBeOnTheScreen();
  expect(server.getRequests('put', '/guardian/pin')).toMatchObject([{ body: { newPin: '1379', code: '123456' } }]);
});

test('going to the background locks the app and the session', async () => {
  const { device } = await renderUnlockedGate();

  await act(() => device.appLifecycle.setForeground(false));

  expect(screen.queryByText('Report')).toBeNull();
  await waitFor(() => expect(server.getRequests('post', '/guardian/lock')).toHaveLength(1));
});

test('offline, the PIN last accepted on this phone unlocks', async () => {
  const { device } = await renderUnlockedGate();
  await act(() => device.appLifecycle.setForeground(false));
  await act(() => device.networkMonitor.setOnline(false));

  await enterPin();

  expect(await screen.findByText('Report')).toBeOnTheScreen();
});

test('offline, a phone that has never accepted the PIN asks for a connection', async () => {
  const { device } = await renderGate();
  await screen.findByLabelText('Guardian PIN');
  await act(() => device.networkMonitor.setOnline(false));

  await enterPin();

  expect(await screen.findByText('You are offline.')).toBeOnTheScreen();
});

test('a request refused for lack of an unlock brings the gate back', async () => {
  const { device } = await renderUnlockedGate();
  server.fail('get', '/moods', 'unlock_required', { status: 403 });

  await act(() => device.networkMonitor.setOnline(false));
  await act(() => device.networkMonitor.setOnline(true));

  expect(await screen.findByLabelText('Guardian PIN')).toBeOnTheScreen();
});
