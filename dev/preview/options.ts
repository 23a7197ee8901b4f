/**
 * Settings of the browser preview, read from `window.dotoriPreview`. The addresses and `fontScale` are read at start-up
 * and the other switches at each use, so a test can change them while the page is open.
 */
export interface PreviewOptions {
  /** Defaults to `EXPO_PUBLIC_API_URL`. */
  apiBaseUrl?: string;
  /** Takes a POST of `{ html, width, height, margins? }`. Defaults to `EXPO_PUBLIC_PRINT_SERVER_URL`. */
  printServerUrl?: string;
  /** Starts in airplane mode while the page itself still loads. `dotoriControls.setOffline` changes it later. */
  isOffline?: boolean;
  /** Simulates the system text size; 2 is 200%. */
  fontScale?: number;
  availableBytes?: number;
  microphonePermission?: 'granted' | 'undetermined' | 'denied';
  /** Base64 of a WAV file that becomes the recording in place of microphone input. */
  recordingSample?: string;
  cameraPermission?: 'granted' | 'denied';
  /** The face detector's result for every photo. Defaults to 1. */
  faceCount?: number;
  /** Final segments that dictation delivers. Without them, dictation is unavailable. */
  dictationSegments?: string[];
  /** Makes every dictation fail. */
  isDictationFailing?: boolean;
  /** Replaces the browser's voices with silent ones that take this long for each utterance. */
  utteranceMs?: number;
  /** Languages that have no device voice. */
  missingVoiceLanguages?: string[];
}

/** What the stand-ins were asked to do, oldest first. */
export interface PreviewLog {
  utterances: { text: string; language: string; rate: number }[];
  playbacks: { path: string; rate: number }[];
  settingsOpenCount: number;
}

export interface PreviewControls {
  log: PreviewLog;
  setOffline: (isOffline: boolean) => void;
  setForeground: (isForeground: boolean) => void;
  listFilePaths: () => string[];
}

declare global {
  interface Window {
    dotoriPreview?: PreviewOptions;
    dotoriControls: PreviewControls;
  }
}

export function getOptions(): PreviewOptions {
  return (window.dotoriPreview ??= {});
}
