import type { ExpoConfig } from 'expo/config';

import englishPermissions from './assets/permissions/en.json';
import { androidFile, iosFile, isFirebaseEnabled } from './firebaseFiles.js';
import { version } from './package.json';

const BACKGROUND_COLOR = '#FAF7EF';
const ICON_BACKGROUND_COLOR = '#2E3466';
const LOCALES = ['en', 'ko', 'zh-Hans', 'ja'];

/** The template and the libraries declare these, and the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'POST_NOTIFICATIONS',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (process.env.EAS_BUILD_PROFILE === 'production' && !apiBaseUrl.startsWith('https://')) {
  throw new Error('EXPO_PUBLIC_API_URL must be an https:// address in a production build.');
}

const firebasePlugins: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  './plugins/withFirebaseConfigure',
];

const config: ExpoConfig = {
  name: 'Dotori',
  slug: 'dotori',
  scheme: 'dotori',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  locales: Object.fromEntries(LOCALES.map((locale) => [locale, `./assets/permissions/${locale}.json`])),
  ios: {
    bundleIdentifier: 'app.dotori',
    supportsTablet: true,
    userInterfaceStyle: 'light',
    config: { usesNonExemptEncryption: false },
    infoPlist: englishPermissions.ios,
    ...(isFirebaseEnabled && { googleServicesFile: iosFile }),
  },
  android: {
    package: 'app.dotori',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    ...(isFirebaseEnabled && { googleServicesFile: androidFile }),
  },
  extra: { isFirebaseEnabled },
  plugins: [
    ['expo-audio', { enableBackgroundRecording: true, enableBackgroundPlayback: true }],
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: apiBaseUrl.startsWith('http://') },
        ios: isFirebaseEnabled ? { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } : {},
      },
    ],
    'expo-image-picker',
    ['expo-localization', { supportedLocales: LOCALES, supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-speech-recognition',
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR }],
    './plugins/withStoragePermissionLimit',
    ...(isFirebaseEnabled ? firebasePlugins : []),
  ],
};

export default config;
