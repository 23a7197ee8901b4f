import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Schemas } from '@dotori/api-types';
import sharp from 'sharp';

import { readData, uploadMedia } from '../../dev/client/account.ts';
import { GUARDIAN_PIN } from '../../dev/client/guardian.ts';
import { repositoryDirectory } from '../../dev/paths.ts';
import { test as base } from './storyFixtures.ts';

export { expect } from './fixtures.ts';

/** A JPEG that stands in for a photo. The preview takes the face count from its `faceCount` option. */
export async function drawPortrait(subject: 'child' | 'parent' = 'child'): Promise<Buffer> {
  const sampleName = subject === 'child' ? 'meadow.svg' : 'grandmother.svg';
  const svg = await readFile(path.join(repositoryDirectory, 'dev/inference/samples', sampleName));
  return sharp(svg).resize(480, 640).jpeg().toBuffer();
}

interface GuardianFixtures {
  /** Goes from a tab to the Settings row whose label is the translation of `key`. */
  openSetting: (key: string) => Promise<void>;
  enterPin: (pin?: string) => Promise<void>;
  chooseNewPin: (pin: string) => Promise<void>;
  /** Fills in the first step of verification with the right product, and continues. */
  answerGate: () => Promise<void>;
  /** Requests the mailed code and enters it. */
  enterMailedCode: () => Promise<void>;
  /** Picks `image` from the library, in the open photo sheet. */
  pickPhoto: (image: Buffer) => Promise<void>;
  /** Stores a photo through the API: of the child `childId`, or of a parent. */
  createPhoto: (childId?: string) => Promise<Schemas['Photo']>;
}

export const test = base.extend<GuardianFixtures>({
  openSetting: async ({ page, t }, provide) => {
    await provide(async (key) => {
      await page.getByRole('tab', { name: t('common:tabs.settings') }).click();
      await page.getByRole('button', { name: t(key) }).click();
    });
  },

  enterPin: async ({ page, t }, provide) => {
    await provide((pin = GUARDIAN_PIN) =>
      page.getByLabel(t('guardian:unlock.label'), { exact: true }).last().fill(pin),
    );
  },

  chooseNewPin: async ({ page, t }, provide) => {
    await provide(async (pin) => {
      await page.getByLabel(t('guardian:newPin.label'), { exact: true }).fill(pin);
      await page.getByLabel(t('guardian:newPin.repeatLabel'), { exact: true }).fill(pin);
    });
  },

  answerGate: async ({ page, t, pressButton }, provide) => {
    await provide(async () => {
      const question = await page.getByText(/\d+ × \d+/).innerText();
      const product = (question.match(/\d+/g) ?? []).reduce((result, factor) => result * Number(factor), 1);
      await page.getByRole('textbox', { name: t('guardian:gate.birthYear') }).fill('1988');
      await page.getByRole('textbox', { name: /×/ }).fill(String(product));
      await pressButton('common:continue');
    });
  },

  enterMailedCode: async ({ page, t, pressButton, stack, account }, provide) => {
    await provide(async () => {
      await pressButton('guardian:code.send');
      await page.getByLabel(t('guardian:code.label'), { exact: true }).fill(await stack.inbox.takeCode(account.email));
    });
  },

  pickPhoto: async ({ page, pressButton }, provide) => {
    await provide(async (buffer) => {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton('photos:picker.library')]);
      await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
    });
  },

  createPhoto: async ({ account }, provide) => {
    await provide(async (childId) => {
      const subject = childId === undefined ? 'parent' : 'child';
      const storageKey = await uploadMedia(account, await drawPortrait(subject), 'jpg');
      return readData(account.client.POST('/photos', { body: { subject, childId, storageKey, faceCount: 1 } }));
    });
  },
});
