import type { Locator, Page } from '@playwright/test';

/** Like `page.getByText`, but skips the word joiners (U+2060) that the app inserts into Japanese text. */
export function findText(page: Page, text: string, { exact = false } = {}): Locator {
  const pattern = Array.from(text, (character) => character.replace(/[$()*+.?[\\\]^{|}]/, '\\$&')).join('\u2060?');
  return page.getByText(exact ? new RegExp(`^${pattern}$`) : new RegExp(pattern, 'i'));
}
