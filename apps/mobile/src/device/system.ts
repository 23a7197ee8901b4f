import type { Subscribe, Unsubscribe } from './subscription';

export interface NetworkMonitor {
  /** False only when the phone has no connection at all; true says nothing about the API's reachability. */
  isOnline: () => boolean;
  subscribe: Subscribe<boolean>;
}

export interface AppLifecycle {
  /** On Android it is also false under a permission dialog, a picker or the share sheet. */
  isForeground: () => boolean;
  subscribe: Subscribe<boolean>;
}

export interface LocaleProvider {
  /** Returns the user's preferred ISO 639 language codes, such as `zh`, most preferred first. */
  getLanguageCodes: () => string[];
}

export interface SettingsLauncher {
  openAppSettings: () => Promise<void>;
}

export interface Haptics {
  play: (feedback: 'selection' | 'success' | 'error') => void;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquire: () => Unsubscribe;
}

export interface SplashScreen {
  hide: () => void;
}

export interface Crypto {
  createUuid: () => string;
  /** Resolves to the SHA-256 digest of the UTF-8 `text`, in hexadecimal. */
  hashText: (text: string) => Promise<string>;
}

export interface CrashReporter {
  setUserId: (userId: string | null) => void;
  /** Reports the name and stack frames of `error`, never its message, which may quote a user's text. */
  recordError: (error: unknown) => void;
}
