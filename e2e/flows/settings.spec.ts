import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures.ts';

const listFilePaths = (page: Page) => page.evaluate(() => window.dotoriControls.listFilePaths());
const getStoredPaths = async (page: Page, userId: string) =>
  (await listFilePaths(page)).filter((path) => path.includes(userId));

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('tab', { name: 'Settings' }).click();
});

test('settings: the language changes for the app and the account', async ({ page, account }) => {
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: '日本語' }).click();

  await expect(page.getByRole('heading', { name: '設定' })).toBeVisible();
  await expect.poll(async () => (await account.client.GET('/me')).data?.language).toBe('ja');
});

test('settings: signing out ends the session and clears the phone', async ({ page, account }) => {
  await expect.poll(() => getStoredPaths(page, account.id)).not.toEqual([]);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByLabel('Your email')).toBeVisible();
  await expect.poll(async () => (await account.client.GET('/me')).response.status).toBe(401);
  await expect.poll(() => getStoredPaths(page, account.id)).toEqual([]);
});

test('settings: without a PIN, deleting the account takes a mailed code', async ({ page, account, stack, t }) => {
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await page.getByRole('button', { name: t('guardian:code.send') }).click();
  await page
    .getByRole('dialog')
    .getByRole('textbox')
    .fill(await stack.inbox.takeCode(account.email));

  await expect(page.getByLabel('Your email')).toBeVisible();
  expect((await account.client.GET('/me')).response.status).toBe(401);
  await expect.poll(() => getStoredPaths(page, account.id)).toEqual([]);
});
