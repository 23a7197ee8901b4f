import { screen, waitFor } from '@testing-library/react-native';

import { mockApi, type MockApi } from '../../../test/api';
import { enterDigits, enterPin, mockGuardian } from '../../../test/guardian';
import { UNVERIFIED_STATUS } from '../../../test/records/guardian';
import { renderComponent } from '../../../test/render';
import { Button } from '../../components';
import { useGuardianAction, type GuardianRequirement } from './useGuardianAction';

let server: MockApi;

function GuardedButton({ requirement, action }: { requirement: GuardianRequirement; action: () => void }) {
  const runGuardianAction = useGuardianAction();
  return <Button label="Run" onPress={() => runGuardianAction(requirement, action)} />;
}

async function requestAction(requirement: GuardianRequirement) {
  const action = jest.fn();
  const { user } = await renderComponent(<GuardedButton requirement={requirement} action={action} />);
  await user.press(screen.getByRole('button', { name: 'Run' }));
  return { action, user };
}

beforeEach(() => {
  server = mockApi();
  mockGuardian(server);
});

test('the action runs once, after the PIN', async () => {
  const { action } = await requestAction('unlockIfPinSet');
  await screen.findByLabelText('Guardian PIN');
  expect(action).not.toHaveBeenCalled();

  await enterPin();

  await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
});

test('closing the sheet drops the action', async () => {
  const { action, user } = await requestAction('unlock');

  await user.press(await screen.findByRole('button', { name: 'Close' }));

  await waitFor(() => expect(screen.queryByLabelText('Guardian PIN')).toBeNull());
  expect(action).not.toHaveBeenCalled();
});

test('a second action needs no second PIN', async () => {
  const { action, user } = await requestAction('unlock');
  await enterPin();
  await waitFor(() => expect(action).toHaveBeenCalled());

  await user.press(screen.getByRole('button', { name: 'Run' }));

  await waitFor(() => expect(action).toHaveBeenCalledTimes(2));
});

test('without a PIN, `unlockIfPinSet` asks for nothing', async () => {
  mockGuardian(server, UNVERIFIED_STATUS);

  const { action } = await requestAction('unlockIfPinSet');

  await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
});

test('without a PIN, `unlock` takes a mailed code', async () => {
  mockGuardian(server, UNVERIFIED_STATUS);
  const { action, user } = await requestAction('unlock');

  await user.press(await screen.findByRole('button', { name: 'Email me a code' }));
  await enterDigits('6-digit code', '123456');

  await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
  expect(server.getRequests('post', '/guardian/unlock')).toMatchObject([{ body: { code: '123456' } }]);
});
