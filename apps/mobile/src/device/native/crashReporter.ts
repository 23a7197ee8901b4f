import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import type { CrashReporter } from '../system';
import { scrubError } from './scrubError';

const DISABLED_REPORTER: CrashReporter = { setUserId: () => undefined, recordError: () => undefined };

interface HermesRuntime {
  enablePromiseRejectionTracker?: (options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }) => void;
}

/** Crashlytics tracks only the `promise` polyfill, which Hermes does not use. React Native tracks in development only. */
function trackUnhandledRejections(onUnhandled: (reason: unknown) => void): void {
  (HermesInternal as HermesRuntime | null)?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, reason) => onUnhandled(reason),
  });
}

/** Reports to Firebase Crashlytics, or to nowhere in a build without the Firebase configuration files. */
export function createCrashReporter(): CrashReporter {
  if (Constants.expoConfig?.extra?.isFirebaseEnabled !== true) return DISABLED_REPORTER;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import throws in a build without Firebase.
  const sdk = require('@react-native-firebase/crashlytics') as typeof Crashlytics;
  const { getCrashlytics, recordError, setUserId } = sdk;
  const crashlytics = getCrashlytics();

  // `getCrashlytics` has installed a handler that uploads the error's message, so this one must wrap it.
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => crashlyticsHandler(__DEV__ ? error : scrubError(error), isFatal));

  const recordScrubbedError = (error: unknown) => recordError(crashlytics, scrubError(error));
  if (!__DEV__) trackUnhandledRejections(recordScrubbedError);

  return { setUserId: (userId) => void setUserId(crashlytics, userId ?? ''), recordError: recordScrubbedError };
}
