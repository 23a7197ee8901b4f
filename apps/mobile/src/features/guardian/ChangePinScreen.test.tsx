import { screen } from '@testing-library/react-native';

import { mockApi, type MockApi } from '../../../test/api';
import { chooseNewPin, enterPin, GUARDIAN_PIN, mockGuardian } from '../../../test/guardian';
import { buildGuardianStatus } from '../../../test/records/guardian';
import { renderScreen } from '../../../test/render';
import { ChangePinScreen } from './ChangePinScreen';

let server: MockApi;

beforeEach(() => {
  server = mockApi();
  mockGuardian(server);
  server.on('put', '/guardian/pin', buildGuardianStatus());
});

test('the new PIN is sent with the current one', async () => {
  await renderScreen('ChangePin', ChangePinScreen);

  await enterPin();
  await chooseNewPin('1379');

  expect(await screen.findByText('Your PIN has been changed.')).toBeOnTheScreen();
  expect(server.getRequests('put', '/guardian/pin')).toMatchObject([
    { body: { currentPin: GUARDIAN_PIN, newPin: '1379' } },
  ]);
});

test('a wrong current PIN does not lead to the new one', async () => {
  await renderScreen('ChangePin', ChangePinScreen);

  await enterPin('1111');

  await screen.findByText('That PIN isn’t right.');
  expect(screen.queryByLabelText('New PIN')).toBeNull();
});

test('a failed change is retried without typing again', async () => {
  server.disconnect('put', '/guardian/pin');
  const { user } = await renderScreen('ChangePin', ChangePinScreen);
  await enterPin();
  await chooseNewPin('1379');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.on('put', '/guardian/pin', buildGuardianStatus());

  await user.press(retryButton);

  expect(await screen.findByText('Your PIN has been changed.')).toBeOnTheScreen();
});
