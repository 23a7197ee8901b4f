import type { ComponentType } from 'react';

import type { AudioPlayer, AudioRecorder } from './audio';
import type { AuthBrowser } from './authBrowser';
import type { PdfPrinter, PdfViewerProps, ShareSheet } from './documents';
import type { FileSystem } from './fileSystem';
import type { FaceDetector, ImageEncoder, ImagePicker } from './images';
import type { KeyValueStore } from './keyValueStore';
import type { SpeechRecognizer, SpeechSynthesizer } from './speech';
import type {
  AppLifecycle,
  CrashReporter,
  Crypto,
  Haptics,
  LocaleProvider,
  NetworkMonitor,
  SettingsLauncher,
  SplashScreen,
  WakeLock,
} from './system';

/** Every capability that the app takes from the phone. The entry point supplies the implementations. */
export interface Device {
  appLifecycle: AppLifecycle;
  appVersion: string;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  authBrowser: AuthBrowser;
  crashReporter: CrashReporter;
  crypto: Crypto;
  faceDetector: FaceDetector;
  fileSystem: FileSystem;
  haptics: Haptics;
  imageEncoder: ImageEncoder;
  imagePicker: ImagePicker;
  localeProvider: LocaleProvider;
  networkMonitor: NetworkMonitor;
  pdfPrinter: PdfPrinter;
  PdfViewer: ComponentType<PdfViewerProps>;
  /** Holds values of at most 2 MB, and 6 MB in total. */
  preferenceStore: KeyValueStore;
  /** Holds values of at most 2 KB, under keys of letters, digits, `.`, `-` and `_`. */
  secureStore: KeyValueStore;
  settingsLauncher: SettingsLauncher;
  shareSheet: ShareSheet;
  speechRecognizer: SpeechRecognizer;
  speechSynthesizer: SpeechSynthesizer;
  splashScreen: SplashScreen;
  wakeLock: WakeLock;
}
