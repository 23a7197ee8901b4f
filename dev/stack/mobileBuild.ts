import { execa } from 'execa';

import { mobileDirectory } from '../paths.ts';
import { expoEnvironment } from './previewBuild.ts';

const runInMobileDirectory = execa({
  cwd: mobileDirectory,
  preferLocal: true,
  stdio: 'inherit',
  env: {
    ...expoEnvironment,
    CI: '1',
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://api.example.com',
  },
});

/** Writes the Hermes bytecode and assets of both platforms to `apps/mobile/dist`. */
export async function exportBundles(): Promise<void> {
  await runInMobileDirectory`expo export --platform ios --platform android`;
}

export async function generateNativeProjects(): Promise<void> {
  await runInMobileDirectory`expo prebuild --no-install --clean`;
}
