import type { Locator } from '@playwright/test';

import moonRabbit from '../../apps/mobile/src/features/fairyTales/tales/moon-rabbit.json' with { type: 'json' };
import type { PreviewOptions } from '../../dev/preview/options.ts';
import { test as base } from './storyFixtures.ts';

export { expect } from './storyFixtures.ts';

/** Audio or an utterance of this length keeps the player on its page for the whole test. */
export const LONG_SPEECH_SECONDS = 120;

interface NarrationFixtures {
  /** "The Rabbit in the Moon" in `language`. */
  tale: typeof moonRabbit.en;
  /** The text that the player is reading. */
  highlight: Locator;
  /** Starts the app and goes from Home to the catalog. */
  openCatalog: (options?: PreviewOptions) => Promise<void>;
  /** Opens a tale from the catalog, by default `tale`. */
  openTale: (title?: string) => Promise<void>;
}

export const test = base.extend<NarrationFixtures>({
  tale: ({ language }, provide) => provide(moonRabbit[language]),

  highlight: ({ page }, provide) => provide(page.getByTestId('highlighted-text')),

  openCatalog: async ({ page, t, openApp }, provide) => {
    await provide(async (options) => {
      await openApp({ utteranceMs: LONG_SPEECH_SECONDS * 1000, ...options });
      await page.getByRole('button', { name: t('home:fairyTales.description') }).click();
    });
  },

  openTale: async ({ page, tale }, provide) => {
    await provide((title = tale.title) => page.getByRole('button', { name: new RegExp(`^${title}, `) }).click());
  },
});
