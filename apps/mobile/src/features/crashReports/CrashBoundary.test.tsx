import { screen } from '@testing-library/react-native';

import { mockApi, TEST_USER_ID } from '../../../test/api';
import { renderComponent } from '../../../test/render';
import { Text } from '../../components';
import { CrashBoundary } from './CrashBoundary';

const renderError = new Error('Render failure');
const renderContent = jest.fn<string, []>();

function Content() {
  return <Text>{renderContent()}</Text>;
}

const renderBoundary = () =>
  renderComponent(
    <CrashBoundary>
      <Content />
    </CrashBoundary>,
  );

beforeEach(() => {
  mockApi();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  renderContent.mockImplementation(() => {
    throw renderError;
  });
});
afterEach(() => jest.restoreAllMocks());

test('a render error is reported with the user id', async () => {
  const { device } = await renderBoundary();

  expect(device.crashReporter).toMatchObject({ userId: TEST_USER_ID, errors: [renderError] });
});

test('a crash during start-up is not left behind the splash screen', async () => {
  const { device } = await renderBoundary();

  expect(device.splashScreen.isVisible).toBe(false);
});

test('the user can start again', async () => {
  const { user } = await renderBoundary();
  renderContent.mockReturnValue('Home');

  await user.press(screen.getByRole('button', { name: 'Start again' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
