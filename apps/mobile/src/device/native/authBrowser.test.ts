import * as Linking from 'expo-linking';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { createFakeDevice } from '../../../test/device';
import { flushPromises } from '../../../test/timers';
import type { KeyValueStore } from '../keyValueStore';
import { createAuthBrowser, REDIRECT_URI } from './authBrowser';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getInitialURL: jest.fn() }));
jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
  WebBrowserResultType: { DISMISS: 'dismiss' },
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  CryptoEncoding: {},
  digestStringAsync: async () => 'challenge',
  getRandomValues: (bytes: Uint8Array) => bytes.map(() => Math.random() * 256),
}));

const AUTHORIZATION_URL = 'https://api.test/auth/oidc/google/authorize?language=ko';
const GRANTED = { status: 'granted', grant: { code: 'abc', codeVerifier: expect.any(String) as string } };

const getOpenedParameters = () => new URL(jest.mocked(openAuthSessionAsync).mock.lastCall?.[0] ?? '').searchParams;
const getRedirectUrl = (query: string) => `${REDIRECT_URI}?state=${getOpenedParameters().get('state')}&${query}`;
const emitLink = (url: string) => jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url });

function launchApp(secureStore: KeyValueStore = createFakeDevice().secureStore) {
  const authBrowser = createAuthBrowser(secureStore);
  const listener = jest.fn();
  authBrowser.subscribe(listener);
  return { authBrowser, listener, secureStore };
}

beforeEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.DISMISS });
});

test('the request keeps the caller’s parameters and adds a code challenge', async () => {
  await launchApp().authBrowser.open(AUTHORIZATION_URL);

  expect(Object.fromEntries(getOpenedParameters())).toMatchObject({
    language: 'ko',
    redirect_uri: REDIRECT_URI,
    code_challenge: 'challenge',
    code_challenge_method: 'S256',
  });
});

test('a result that arrives from both the browser and a link is delivered once', async () => {
  const { authBrowser, listener } = launchApp();
  jest.mocked(openAuthSessionAsync).mockImplementation(async () => {
    emitLink(getRedirectUrl('code=abc'));
    return { type: 'success', url: getRedirectUrl('code=abc') };
  });

  await authBrowser.open(AUTHORIZATION_URL);

  expect(listener.mock.calls).toEqual([[GRANTED]]);
});

test('a link after a dismissal completes the sign-in', async () => {
  const { authBrowser, listener } = launchApp();
  await authBrowser.open(AUTHORIZATION_URL);

  emitLink(getRedirectUrl('code=abc'));
  await flushPromises();

  expect(listener).toHaveBeenCalledWith(GRANTED);
});

test('the launch URL completes a sign-in that an ended process started', async () => {
  const { authBrowser, secureStore } = launchApp();
  await authBrowser.open(AUTHORIZATION_URL);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(getRedirectUrl('code=abc'));

  const { listener } = launchApp(secureStore);
  await flushPromises();

  expect(listener).toHaveBeenCalledWith(GRANTED);
});

test('a link with another state is ignored', async () => {
  const { authBrowser, listener } = launchApp();
  await authBrowser.open(AUTHORIZATION_URL);

  emitLink(`${REDIRECT_URI}?state=other&code=abc`);
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});
