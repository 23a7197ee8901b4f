import { test as base } from '@playwright/test';

import { createI18n } from '../../apps/mobile/src/locales/createI18n.ts';
import type { Language } from '../../apps/mobile/src/locales/languages.ts';
import { type Account, signIn } from '../../dev/client/account.ts';
import type { InferenceScript } from '../../dev/inference/script.ts';
import type { PreviewOptions } from '../../dev/preview/options.ts';
import { createSessionStorageItems } from '../../dev/stack/previewSession.ts';
import { expectNoSeriousAccessibilityViolation, saveScreenshot } from './capture.ts';
import { FAMILIES, type Family } from './families.ts';
import { startWorkerStack, type WorkerStack } from './workerStack.ts';

export { expect } from '@playwright/test';

/** Set per project, or with `test.use`. */
export interface AppOptions {
  /** The phone's language, and so the UI's and the account's. */
  language: Language;
  previewOptions: PreviewOptions;
  hasSampleIllustrations: boolean;
  /** Whether `capture` also runs axe. */
  isAccessibilityChecked: boolean;
}

interface OpenOptions extends PreviewOptions {
  /** Defaults to true. */
  isSignedIn?: boolean;
}

export type Translate = (key: string, values?: Record<string, unknown>) => string;

interface AppFixtures {
  /** A new account. `account.client` calls the real API as that user. */
  account: Account;
  /** Names and typed text in `language`. */
  family: Family;
  /** Controls the fake inference server; reset after each test. */
  inference: InferenceScript;
  /** The app's text in `language`, by `namespace:key`. */
  t: Translate;
  /** Cold-starts the app. A second call is a restart: stored data stays, and the new options apply. */
  openApp: (options?: OpenOptions) => Promise<void>;
  /** Saves the screen as `<screen>-<state>.png`. */
  capture: (name: string) => Promise<void>;
}

export const test = base.extend<AppOptions & AppFixtures, { stack: WorkerStack }>({
  language: ['en', { option: true }],
  previewOptions: [{}, { option: true }],
  hasSampleIllustrations: [false, { option: true }],
  isAccessibilityChecked: [false, { option: true }],

  locale: ({ language }, provide) => provide(language),

  stack: [
    async ({ browser }, provide) => {
      const stack = await startWorkerStack(browser);
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  inference: [
    async ({ stack, hasSampleIllustrations }, provide) => {
      const { script } = stack.inference;
      script.hasSampleIllustrations = hasSampleIllustrations;
      await provide(script);
      script.reset();
    },
    { auto: true },
  ],

  account: async ({ stack, language }, provide) => provide(await signIn(stack, { language })),

  family: ({ language }, provide) => provide(FAMILIES[language]),

  t: async ({ language }, provide) => {
    const i18n = createI18n(language).cloneInstance({
      parseMissingKeyHandler: (key) => {
        throw new Error(`Translation key "${key}" does not exist.`);
      },
    });
    await provide(i18n.t as unknown as Translate);
  },

  openApp: async ({ page, stack, account, previewOptions }, provide) => {
    let isFirstStart = true;
    await page.route(`${stack.previewUrl}/blank`, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await page.addInitScript(() => {
      window.dotoriPreview = JSON.parse(localStorage.getItem('previewOptions') ?? '{}') as PreviewOptions;
    });
    await provide(async ({ isSignedIn = true, ...options } = {}) => {
      const addresses = { apiBaseUrl: stack.api.url, printServerUrl: stack.printServerUrl };
      const storageItems = {
        previewOptions: JSON.stringify({ ...addresses, ...previewOptions, ...options }),
        ...(isSignedIn && isFirstStart && createSessionStorageItems(account)),
      };
      isFirstStart = false;
      await page.goto(`${stack.previewUrl}/blank`);
      await page.evaluate((items) => void Object.assign(localStorage, items), storageItems);
      await page.goto(stack.previewUrl);
    });
  },

  capture: async ({ page, isAccessibilityChecked }, provide, testInfo) => {
    await provide(async (name) => {
      await saveScreenshot(page, testInfo.project.name, name);
      if (isAccessibilityChecked) await expectNoSeriousAccessibilityViolation(page, name);
    });
  },
});
