import { createEmitter, type AuthorizationResult, type Haptics } from '../../src/device';
import { createObservedFlag } from '../../src/device/observedFlag';

export function createFakeNetworkMonitor() {
  const { getValue, setValue, subscribe } = createObservedFlag(true);
  return { isOnline: getValue, setOnline: setValue, subscribe };
}

export function createFakeAppLifecycle() {
  const { getValue, setValue, subscribe } = createObservedFlag(true);
  return { isForeground: getValue, setForeground: setValue, subscribe };
}

export function createFakeLocaleProvider() {
  const provider = { languageCodes: ['en'], getLanguageCodes: (): string[] => provider.languageCodes };
  return provider;
}

export function createFakeSettingsLauncher() {
  const launcher = {
    openCount: 0,
    async openAppSettings() {
      launcher.openCount += 1;
    },
  };
  return launcher;
}

export function createFakeHaptics() {
  const played: Parameters<Haptics['play']>[0][] = [];
  return { played, play: (feedback: (typeof played)[number]) => void played.push(feedback) };
}

export function createFakeWakeLock() {
  const holders = new Set<object>();
  return {
    isHeld: () => holders.size > 0,
    acquire() {
      const holder = {};
      holders.add(holder);
      return () => void holders.delete(holder);
    },
  };
}

export function createFakeSplashScreen() {
  const splashScreen = {
    isVisible: true,
    hide() {
      splashScreen.isVisible = false;
    },
  };
  return splashScreen;
}

export function createFakeCrashReporter() {
  const reporter = {
    userId: null as string | null,
    errors: [] as unknown[],
    setUserId(userId: string | null) {
      reporter.userId = userId;
    },
    recordError(error: unknown) {
      reporter.errors.push(error);
    },
  };
  return reporter;
}

export function createFakeAuthBrowser() {
  const { subscribe, emit } = createEmitter<AuthorizationResult>();
  const openedUrls: string[] = [];
  return { openedUrls, subscribe, emitResult: emit, open: async (url: string) => void openedUrls.push(url) };
}
