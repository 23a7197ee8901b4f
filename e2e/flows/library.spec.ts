import type { Page } from '@playwright/test';

import { createEssay, startEssay } from '../../dev/client/essays.ts';
import { GUARDIAN_PIN, verifyGuardian } from '../../dev/client/guardian.ts';
import { createChild, createStory, finishStory } from '../../dev/client/stories.ts';
import { expect, test } from '../support/fixtures.ts';

const getMenuButtons = (page: Page) => page.getByRole('button', { name: /^Options for/ });
const openLibrary = (page: Page) => page.getByRole('tab', { name: 'Library' }).click();

test.describe('library: with a finished story and a draft essay', () => {
  let storyTitle: string;
  let essayTitle: string;

  test.beforeEach(async ({ page, openApp, account }) => {
    const child = await createChild(account);
    storyTitle = (await finishStory(account, (await createStory(account, { childId: child.id })).id)).title;
    essayTitle = (await createEssay(account)).title;
    await openApp();
    await openLibrary(page);
    await expect(getMenuButtons(page)).toHaveCount(2);
  });

  test('the type filter keeps the essay', async ({ page }) => {
    await page.getByRole('radio', { name: 'Essays' }).click();

    await expect(getMenuButtons(page)).toHaveAccessibleName(`Options for ${essayTitle}`);
  });

  test('the status filter keeps the story', async ({ page }) => {
    await page.getByRole('button', { name: /^Status/ }).click();
    await page.getByRole('radio', { name: 'Finished' }).click();

    await expect(getMenuButtons(page)).toHaveCount(1);
    await expect(getMenuButtons(page)).toHaveAccessibleName(`Options for ${storyTitle}`);
  });

  test('a search ignores case and surrounding spaces', async ({ page }) => {
    await page.getByRole('button', { name: 'Search' }).click();
    await page.getByLabel('Search by title').fill(` ${storyTitle.toUpperCase()} `);

    await expect(getMenuButtons(page)).toHaveCount(1);
    await expect(getMenuButtons(page)).toHaveAccessibleName(`Options for ${storyTitle}`);
  });

  test('deleting the story needs the PIN, even while the server’s unlock lasts', async ({ page, openApp, account }) => {
    await verifyGuardian(account);
    await openApp();
    await openLibrary(page);

    await page.getByRole('button', { name: `Options for ${storyTitle}` }).click();
    await page.getByRole('button', { name: 'Delete' }).click();
    await page
      .getByRole('dialog', { name: /^Delete/ })
      .getByRole('button', { name: 'Delete' })
      .click();
    await page.getByLabel('Guardian PIN').fill(GUARDIAN_PIN);

    await expect(getMenuButtons(page)).toHaveCount(1);
    expect((await account.client.GET('/library')).data?.items.map((item) => item.title)).toEqual([essayTitle]);
  });
});

test('library: scrolling reaches books beyond the first page', async ({ page, openApp, account }) => {
  await startEssay(account, { storytellerName: 'Oldest', clipTexts: [] });
  await Promise.all(Array.from({ length: 40 }, () => startEssay(account, { clipTexts: [] })));
  await openApp();
  await openLibrary(page);
  await getMenuButtons(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await page.getByRole('button', { name: /^Options for Oldest/ }).count()).toBe(1);
  }).toPass();
});

test('library: covers show offline without the Library having been opened', async ({ page, openApp, account }) => {
  const child = await createChild(account);
  for (let count = 0; count < 4; count += 1) await createStory(account, { childId: child.id });
  await openApp();
  const countCachedCovers = () =>
    page.evaluate(() => window.dotoriControls.listFilePaths().filter((path) => path.includes('/media/')).length);
  await expect(page.getByRole('button', { name: /^Mina and/ }).first()).toBeVisible();
  await expect.poll(countCachedCovers).toBe(4);

  await openApp({ isOffline: true });
  await openLibrary(page);

  await expect(page.getByRole('button', { name: /Mina · Today/ }).locator('img')).toHaveCount(4);
});
