import { writeFile } from 'node:fs/promises';

import type { Schemas } from '@dotori/api-types';

import { readData } from '../../dev/client/account.ts';
import { createChild, createStory, getStory } from '../../dev/client/stories.ts';
import { expect, test as base } from './fixtures.ts';

export { expect };

type Story = Schemas['Story'];

interface StoryFixtures {
  /** A five-year-old, named in `language`. */
  child: Schemas['Child'];
  /** A ready, illustrated story of six pages in `language`. */
  story: Story;
  /** Presses the button whose name is the translation of `key`. */
  pressButton: (key: string, values?: Record<string, unknown>) => Promise<void>;
  /** Starts the app and goes from Home to New Story. */
  openNewStory: () => Promise<void>;
  /** Starts the app and opens the book on Home whose title contains `title`. */
  openBook: (title: string) => Promise<void>;
  /** Edits a page through the API, as a second device would. */
  writePage: (storyId: string, index: number, text: string) => Promise<Story>;
  /** Waits until `readKey` has a key, and keeps that file in the test's output directory. */
  downloadUploadedPdf: (readKey: () => Promise<string | null>) => Promise<Buffer>;
  /** Waits for the app's upload of the story's PDF. */
  downloadPdf: (storyId: string) => Promise<Buffer>;
}

export const test = base.extend<StoryFixtures>({
  child: async ({ account, family }, provide) => provide(await createChild(account, { name: family.childName })),

  story: async ({ account, child, language }, provide) =>
    provide(await createStory(account, { childId: child.id, language })),

  pressButton: async ({ page, t }, provide) => {
    await provide((key, values) =>
      page
        .getByRole('button', { name: t(key, values), exact: true })
        .last()
        .click(),
    );
  },

  openNewStory: async ({ page, t, openApp }, provide) => {
    await provide(async () => {
      await openApp();
      await page.getByRole('button', { name: t('home:kids.description') }).click();
    });
  },

  openBook: async ({ page, openApp }, provide) => {
    await provide(async (title) => {
      await openApp();
      await page.getByRole('button', { name: title }).first().click();
    });
  },

  writePage: async ({ account }, provide) => {
    await provide(async (id, index, text) => {
      const baseRevision = (await getStory(account, id)).pages[index]?.revision ?? 0;
      const params = { path: { id, index } };
      return readData(account.client.PUT('/stories/{id}/pages/{index}', { params, body: { text, baseRevision } }));
    });
  },

  downloadUploadedPdf: async ({ account }, provide, testInfo) => {
    await provide(async (readKey) => {
      await expect.poll(readKey).not.toBeNull();
      const params = { path: { key: String(await readKey()) } };
      const pdf = Buffer.from(await readData(account.client.GET('/media/{key}', { params, parseAs: 'arrayBuffer' })));
      await writeFile(testInfo.outputPath('book.pdf'), pdf);
      return pdf;
    });
  },

  downloadPdf: async ({ account, downloadUploadedPdf }, provide) => {
    await provide((storyId) => downloadUploadedPdf(async () => (await getStory(account, storyId)).pdfKey));
  },
});
