import { expect, test } from '../support/fixtures.ts';
import { findText } from '../support/text.ts';

test('welcome and sign-in code', async ({ page, openApp, capture, t }) => {
  const emailField = page.getByRole('textbox', { name: t('auth:email.label') });
  const sendButton = page.getByRole('button', { name: t('auth:email.submit') });
  await openApp({ isSignedIn: false });
  await expect(page.getByRole('button', { name: /Google/ })).toBeVisible();
  await capture('welcome-default');

  await emailField.fill('mina@example');
  await sendButton.click();
  await capture('welcome-invalid');

  await emailField.fill(`parent-${crypto.randomUUID().slice(0, 4)}@example.test`);
  await sendButton.click();
  await page.getByLabel(t('auth:code.label'), { exact: true }).fill('481');
  await capture('sign-in-code-default');

  await page.getByLabel(t('auth:code.label'), { exact: true }).fill('481516');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-code-wrong');
});

test('welcome offline', async ({ page, openApp, capture, t }) => {
  await openApp({ isSignedIn: false, isOffline: true });
  await expect(page.getByRole('button', { name: t('auth:email.submit') })).toBeDisabled();
  await capture('welcome-offline');
});

test('welcome after the session has ended', async ({ page, openApp, account, capture, t }) => {
  await account.client.POST('/auth/sign-out');
  await openApp();
  await expect(findText(page, t('auth:sessionExpired'))).toBeVisible();
  await capture('welcome-expired');
});
