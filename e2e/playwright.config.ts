import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { artifactsDirectory } from '../dev/paths.ts';
import { findChromium } from '../dev/stack/prerequisites.ts';
import type { AppOptions } from './support/fixtures.ts';

export default defineConfig<AppOptions>({
  testMatch: ['acceptance/*.spec.ts', 'flows/*.spec.ts'],
  outputDir: path.join(artifactsDirectory, 'playwright'),
  globalSetup: './support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.CI ? '50%' : 1,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-gpu', '--mute-audio'],
    },
  },
});
