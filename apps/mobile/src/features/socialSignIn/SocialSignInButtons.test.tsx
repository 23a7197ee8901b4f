import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { mockApi, TEST_API_BASE_URL, type MockApi } from '../../../test/api';
import { buildUser } from '../../../test/records/account';
import { renderComponent } from '../../../test/render';
import { selectProviders } from './queries';
import { SocialSignInButtons } from './SocialSignInButtons';

const GRANT = { code: 'one-time-code', codeVerifier: 'verifier' };

let server: MockApi;

async function openGoogle() {
  const { device, user } = await renderComponent(<SocialSignInButtons />, { signedIn: false });
  await user.press(await screen.findByRole('button', { name: 'Continue with Google' }));
  return device;
}

beforeEach(() => {
  server = mockApi();
  server.on('get', '/auth/providers', { providers: ['google', 'apple'] });
});
afterEach(() => jest.restoreAllMocks());

test('the browser opens the API’s route for the provider, in the UI language', async () => {
  const device = await openGoogle();

  expect(device.authBrowser.openedUrls).toEqual([`${TEST_API_BASE_URL}/auth/oidc/google/authorize?language=en`]);
});

test('a grant is exchanged for a session', async () => {
  server.on('post', '/auth/oidc/token', { token: 'session-token', user: buildUser() });
  const device = await openGoogle();

  await act(() => device.authBrowser.emitResult({ status: 'granted', grant: GRANT }));

  await waitFor(() => expect([...device.secureStore.items.values()]).toContain('session-token'));
  expect(server.getRequests('post', '/auth/oidc/token')).toMatchObject([{ body: GRANT }]);
});

test('a failed authorization says so', async () => {
  const device = await openGoogle();

  await act(() => device.authBrowser.emitResult({ status: 'failed' }));

  expect(await screen.findByText('We couldn’t sign you in.')).toBeOnTheScreen();
});

test.each([
  ['ios', []],
  ['android', ['google']],
] as const)('on %s, a server with Google alone offers %j', (platform, expectedProviders) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(selectProviders({ providers: ['google'] })).toEqual(expectedProviders);
});
