import { readdirSync } from 'node:fs';

import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

const SOURCE = './apps/mobile/src';

const listDirectories = (directory) =>
  readdirSync(new URL(directory, import.meta.url), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);

const features = listDirectories(`${SOURCE}/features`);
const sharedLayers = listDirectories(SOURCE).filter((name) => name !== 'features' && name !== 'navigation');

const importZones = [
  ...features.map((feature) => ({
    target: `${SOURCE}/features/${feature}`,
    from: `${SOURCE}/features`,
    except: [`./${feature}`, ...features.map((other) => `./${other}/index.ts`)],
    message: 'Import another feature through its index.ts.',
  })),
  { target: `${SOURCE}/features`, from: `${SOURCE}/navigation`, message: 'Navigate by route name.' },
  {
    target: sharedLayers.map((layer) => `${SOURCE}/${layer}`),
    from: [`${SOURCE}/features`, `${SOURCE}/navigation`],
    message: 'A shared layer does not depend on features or navigation.',
  },
  { target: './apps', from: ['./dev', './e2e'], message: 'Shipped code does not import development tooling.' },
];

const deviceLibraries = [
  '@react-native-async-storage/*',
  '@react-native-firebase/*',
  '@react-native-ml-kit/*',
  'expo-audio',
  'expo-auth-session',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-keep-awake',
  'expo-linking',
  'expo-localization',
  'expo-network',
  'expo-print',
  'expo-secure-store',
  'expo-sharing',
  'expo-speech',
  'expo-speech-recognition',
  'expo-web-browser',
  'react-native-pdf-renderer',
];

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'artifacts/',
    'apps/api/',
    'apps/mobile/{ios,android}/',
    'packages/api-types/src/generated/',
  ]),
  expoConfig,
  {
    rules: {
      // TypeScript checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/export': 'off',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: importZones }],
      'max-lines': ['error', 400],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: ['apps/mobile/src/device/native/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: deviceLibraries, message: 'Use the Device from useDevice().' },
            { group: ['react-native-web', 'react-dom', 'node:*'], message: 'This module does not exist on a phone.' },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['e2e/**'],
    // Playwright reads a fixture's dependencies from its first parameter, which may be an empty pattern.
    rules: { 'no-empty-pattern': 'off' },
  },
]);
