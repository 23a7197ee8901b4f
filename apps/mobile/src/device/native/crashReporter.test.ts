import { recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './crashReporter';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { isFirebaseEnabled: true } } }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
}));

type RejectionListener = (id: number, reason: unknown) => void;

const enablePromiseRejectionTracker = jest.fn<void, [{ onUnhandled: RejectionListener }]>();
const crashlyticsHandler = jest.fn();
const SCRUBBED_ERROR = expect.objectContaining({ message: 'TypeError' }) as Error;

beforeEach(() => {
  Object.assign(globalThis, { __DEV__: false, HermesInternal: { enablePromiseRejectionTracker } });
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  createCrashReporter();
});

test('an uncaught error reaches Crashlytics without its message', () => {
  ErrorUtils.getGlobalHandler()(new TypeError('Mina is sad'), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(SCRUBBED_ERROR, true);
});

test('an unhandled rejection is reported without its message', () => {
  enablePromiseRejectionTracker.mock.lastCall?.[0].onUnhandled(1, new TypeError('Mina is sad'));

  expect(recordError).toHaveBeenCalledWith('crashlytics', SCRUBBED_ERROR);
});
