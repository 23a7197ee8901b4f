import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config.ts';
import type { AppOptions } from './support/fixtures.ts';

/** Each project's pictures go to `artifacts/screenshots/<project name>/`. */
export default defineConfig<AppOptions>({
  ...baseConfig,
  testMatch: 'screenshots/*.spec.ts',
  use: { ...baseConfig.use, hasSampleIllustrations: true, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'en', use: { language: 'en', isAccessibilityChecked: true } },
    { name: 'ko', use: { language: 'ko' } },
    { name: 'zh', use: { language: 'zh' } },
    { name: 'ja', use: { language: 'ja' } },
    { name: 'small', use: { viewport: { width: 320, height: 568 } } },
    { name: 'tablet', use: { viewport: { width: 820, height: 1180 } } },
    { name: 'large-text', use: { previewOptions: { fontScale: 2 } } },
  ],
});
