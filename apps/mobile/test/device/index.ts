import { createHash, randomUUID } from 'node:crypto';

import type { Device } from '../../src/device';
import { createAudioFocus } from '../../src/device/audioFocus';
import { createFakeAudioPlayer } from './fakeAudioPlayer';
import { createFakeAudioRecorder } from './fakeAudioRecorder';
import { createFakePdfPrinter, createFakeShareSheet, FakePdfViewer } from './fakeDocuments';
import { createFakeFileSystem } from './fakeFileSystem';
import { createFakeFaceDetector, createFakeImageEncoder, createFakeImagePicker } from './fakeImages';
import { createFakeKeyValueStore } from './fakeKeyValueStore';
import { createFakeSpeechRecognizer, createFakeSpeechSynthesizer } from './fakeSpeech';
import {
  createFakeAppLifecycle,
  createFakeAuthBrowser,
  createFakeCrashReporter,
  createFakeHaptics,
  createFakeLocaleProvider,
  createFakeNetworkMonitor,
  createFakeSettingsLauncher,
  createFakeSplashScreen,
  createFakeWakeLock,
} from './fakeSystem';

/** Returns an in-memory `Device` that rejects what a phone rejects, with controls and call records for tests. */
export function createFakeDevice() {
  const audioFocus = createAudioFocus();
  const networkMonitor = createFakeNetworkMonitor();
  const fileSystem = createFakeFileSystem(networkMonitor.isOnline);
  const audioRecorder = createFakeAudioRecorder(audioFocus, fileSystem);
  return {
    appLifecycle: createFakeAppLifecycle(),
    appVersion: '1.0.0',
    audioPlayer: createFakeAudioPlayer(audioFocus, fileSystem),
    audioRecorder,
    authBrowser: createFakeAuthBrowser(),
    crashReporter: createFakeCrashReporter(),
    crypto: {
      createUuid: (): string => randomUUID(),
      hashText: async (text: string) => createHash('sha256').update(text).digest('hex'),
    },
    faceDetector: createFakeFaceDetector(fileSystem),
    fileSystem,
    haptics: createFakeHaptics(),
    imageEncoder: createFakeImageEncoder(fileSystem),
    imagePicker: createFakeImagePicker(fileSystem),
    localeProvider: createFakeLocaleProvider(),
    networkMonitor,
    pdfPrinter: createFakePdfPrinter(fileSystem),
    PdfViewer: FakePdfViewer,
    preferenceStore: createFakeKeyValueStore({ keyPattern: /./, maxValueBytes: 2 * 1024 * 1024 }),
    secureStore: createFakeKeyValueStore({ keyPattern: /^[\w.-]+$/, maxValueBytes: 2048 }),
    settingsLauncher: createFakeSettingsLauncher(),
    shareSheet: createFakeShareSheet(fileSystem),
    speechRecognizer: createFakeSpeechRecognizer(audioFocus, audioRecorder),
    speechSynthesizer: createFakeSpeechSynthesizer(audioFocus),
    splashScreen: createFakeSplashScreen(),
    wakeLock: createFakeWakeLock(),
  } satisfies Device;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
