import type { Page } from '@playwright/test';

import { createEmailAddress } from '../../dev/client/account.ts';
import { expect, test } from '../support/fixtures.ts';

async function openProvider(page: Page, providerName: string): Promise<Page> {
  const button = page.getByRole('button', { name: `Continue with ${providerName}` });
  const [popup] = await Promise.all([page.waitForEvent('popup'), button.click()]);
  return popup;
}

async function signInWithProvider(page: Page, providerName: string, email: string): Promise<void> {
  const popup = await openProvider(page, providerName);
  await popup.getByLabel('Email').fill(email);
  await popup.getByRole('button', { name: 'Sign in' }).click();
}

test.beforeEach(({ openApp }) => openApp({ isSignedIn: false }));

for (const providerName of ['Google', 'Apple']) {
  test(`social sign-in: ${providerName} creates an account`, async ({ page, t }) => {
    const email = createEmailAddress();

    await signInWithProvider(page, providerName, email);

    await page.getByRole('tab', { name: t('common:tabs.settings') }).click();
    await expect(page.getByText(email)).toBeVisible();
  });
}

test('social sign-in: a verified address opens the existing account', async ({ page, t, account }) => {
  await signInWithProvider(page, 'Google', account.email);

  await expect(page.getByRole('tab', { name: t('common:tabs.home') })).toBeVisible();
  expect(await page.evaluate(() => Object.values(localStorage) as string[])).toContain(account.id);
});

test('social sign-in: cancelling at the provider returns to Welcome without an error', async ({ page }) => {
  const popup = await openProvider(page, 'Google');

  await Promise.all([popup.waitForEvent('close'), popup.getByRole('button', { name: 'Cancel' }).click()]);

  await expect(page.getByRole('button', { name: 'Continue with Apple' })).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
});
