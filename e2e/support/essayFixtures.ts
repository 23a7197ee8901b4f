import type { Schemas } from '@dotori/api-types';
import { expect } from '@playwright/test';

import { type Account, readData } from '../../dev/client/account.ts';
import transcripts from '../../dev/inference/samples/transcripts.json' with { type: 'json' };
import { createChimeWav } from '../../dev/inference/speech.ts';
import type { PreviewOptions } from '../../dev/preview/options.ts';
import { test as base } from './storyFixtures.ts';
import { findText } from './text.ts';

export { expect, transcripts };

/** Makes the preview's microphone deliver eight seconds of sound. */
export const MICROPHONE: PreviewOptions = { recordingSample: Buffer.from(createChimeWav(8)).toString('base64') };

interface EssayFixtures {
  /** Goes from Home to the recorder of a new essay about childhood. */
  startNewEssay: () => Promise<void>;
  recordClip: () => Promise<void>;
  typeMemory: (text: string) => Promise<void>;
  setOffline: (isOffline: boolean) => Promise<void>;
}

export async function listEssays({ client }: Account): Promise<Schemas['LibraryItem'][]> {
  return (await readData(client.GET('/library', { params: { query: { type: 'essay' } } }))).items;
}

/** Finishes an essay under `title`, as a second device would. */
export async function finishEssayAs({ client }: Account, essay: Schemas['Essay'], title: string, body = essay.body) {
  const params = { path: { id: essay.id } };
  const edit = { title, body, baseRevision: essay.revision };
  const { revision } = await readData(client.PUT('/essays/{id}/text', { params, body: edit }));
  return readData(client.POST('/essays/{id}/finish', { params, body: { baseRevision: revision } }));
}

export const test = base.extend<EssayFixtures>({
  startNewEssay: async ({ page, t, family, pressButton }, provide) => {
    await provide(async () => {
      await page.getByRole('button', { name: t('home:senior.description') }).click();
      await page.getByRole('textbox', { name: t('essays:details.name.label') }).fill(family.storytellerName);
      await page.getByRole('radio', { name: t('common:topic.childhood') }).click();
      await pressButton('essays:start.action');
    });
  },

  recordClip: async ({ page, t, pressButton }, provide) => {
    await provide(async () => {
      await pressButton('essays:recorder.record');
      await pressButton('essays:recorder.stop');
      await expect(findText(page, t('essays:recorder.saved'))).toBeVisible();
    });
  },

  typeMemory: async ({ page, t, pressButton }, provide) => {
    await provide(async (text) => {
      await pressButton('essays:typing.action');
      await page.getByRole('textbox', { name: t('essays:typing.label') }).fill(text);
      await pressButton('essays:typing.save');
      await expect(page.getByRole('dialog')).toBeHidden();
    });
  },

  setOffline: async ({ page }, provide) => {
    await provide((isOffline) => page.evaluate((value) => window.dotoriControls.setOffline(value), isOffline));
  },
});
