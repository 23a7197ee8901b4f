/** Bundles the phone app and generates its native projects, which is as far as a build goes without the platform SDKs. */
import { execa } from 'execa';

import { mobileDirectory } from '../paths.ts';
import { expoEnvironment } from '../stack/previewBuild.ts';

const run = execa({
  cwd: mobileDirectory,
  preferLocal: true,
  stdio: 'inherit',
  env: {
    ...expoEnvironment,
    CI: '1',
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://api.example.com',
  },
});

await run`expo export --platform ios --platform android`;
await run`expo prebuild --no-install --clean`;
