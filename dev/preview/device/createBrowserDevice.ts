import { version } from '@dotori/mobile/package.json';
import type { Device, KeyValueStore } from '@dotori/mobile/src/device';
import { createAudioFocus } from '@dotori/mobile/src/device/audioFocus';
import { createObservedFlag } from '@dotori/mobile/src/device/observedFlag';

import { getOptions, type PreviewLog } from '../options';
import { createAudioPlayer } from './audioPlayer';
import { createAudioRecorder } from './audioRecorder';
import { createAuthBrowser } from './authBrowser';
import { hashText } from './digest';
import { openFileSystem } from './fileSystem';
import { createImageEncoder, createImagePicker } from './images';
import { createNetworkMonitor } from './networkMonitor';
import { createPdfPrinter } from './pdfPrinter';
import { PdfViewer } from './PdfViewer';
import { createShareSheet } from './shareSheet';
import { createSpeechRecognizer, createSpeechSynthesizer } from './speech';

function createLocalStore(prefix: string): KeyValueStore {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
  };
}

/** Creates the browser stand-ins for the phone, and publishes their controls as `window.dotoriControls`. */
export async function createBrowserDevice(addresses: { apiBaseUrl: string; printServerUrl: string }): Promise<Device> {
  const log: PreviewLog = { utterances: [], playbacks: [], settingsOpenCount: 0 };
  const audioFocus = createAudioFocus();
  const fileSystem = await openFileSystem();
  const networkMonitor = createNetworkMonitor(addresses.apiBaseUrl);
  const audioRecorder = createAudioRecorder(audioFocus, fileSystem);
  const foreground = createObservedFlag(true);
  document.addEventListener('visibilitychange', () => foreground.setValue(!document.hidden));

  window.dotoriControls = {
    log,
    setOffline: networkMonitor.setOffline,
    setForeground: foreground.setValue,
    listFilePaths: fileSystem.listAllPaths,
  };

  return {
    appLifecycle: { isForeground: foreground.getValue, subscribe: foreground.subscribe },
    appVersion: version,
    audioPlayer: createAudioPlayer(audioFocus, fileSystem, log),
    audioRecorder,
    authBrowser: createAuthBrowser(),
    crashReporter: { setUserId: () => undefined, recordError: console.error },
    crypto: { createUuid: () => crypto.randomUUID(), hashText: async (text) => (await hashText(text)).toHex() },
    faceDetector: { countFaces: async () => getOptions().faceCount ?? 1 },
    fileSystem,
    haptics: { play: () => undefined },
    imageEncoder: createImageEncoder(fileSystem),
    imagePicker: createImagePicker(fileSystem),
    localeProvider: { getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language) },
    networkMonitor,
    pdfPrinter: createPdfPrinter(addresses.printServerUrl, fileSystem),
    PdfViewer,
    preferenceStore: createLocalStore('preference.'),
    secureStore: createLocalStore('secure.'),
    settingsLauncher: {
      async openAppSettings() {
        log.settingsOpenCount += 1;
      },
    },
    shareSheet: createShareSheet(fileSystem),
    speechRecognizer: createSpeechRecognizer(audioFocus, audioRecorder),
    speechSynthesizer: createSpeechSynthesizer(audioFocus, log),
    splashScreen: { hide: () => undefined },
    wakeLock: { acquire: () => () => undefined },
  };
}
