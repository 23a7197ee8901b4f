import Constants from 'expo-constants';

import type { CrashReporter } from '../system';
import { scrubError } from './scrubError';

const DISABLED_REPORTER: CrashReporter = { setUserId: () => undefined, recordError: () => undefined };

async function startCrashlytics(): Promise<CrashReporter> {
  // A static import would throw in a build that does not link Firebase.
  const { getCrashlytics, recordError, setUserId } = await import('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();

  // `getCrashlytics` has installed a handler that uploads the error's message, so this one must wrap it.
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => crashlyticsHandler(__DEV__ ? error : scrubError(error), isFatal));

  return {
    setUserId: (userId) => void setUserId(crashlytics, userId ?? ''),
    recordError: (error) => recordError(crashlytics, scrubError(error)),
  };
}

/** Reports to Firebase Crashlytics, or to nowhere in a build without the Firebase configuration files. */
export function createCrashReporter(): CrashReporter {
  if (Constants.expoConfig?.extra?.isFirebaseEnabled !== true) return DISABLED_REPORTER;
  const reporter = startCrashlytics();
  return {
    setUserId: (userId) => void reporter.then(({ setUserId }) => setUserId(userId)),
    recordError: (error) => void reporter.then(({ recordError }) => recordError(error)),
  };
}
