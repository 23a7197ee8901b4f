import type { Locator, Page } from '@playwright/test';

/** Like `page.getByText`, but skips the word joiners (U+2060) that the app inserts into Japanese text. */
export function findText(page: Page, text: string): Locator {
  const escapedCharacters = Array.from(text, (character) => character.replace(/[$()*+.?[\\\]^{|}]/, '\\$&'));
  return page.getByText(new RegExp(escapedCharacters.join('\u2060?'), 'i'));
}
