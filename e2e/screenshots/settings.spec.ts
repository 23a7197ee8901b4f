import { verifyGuardian } from '../../dev/client/guardian.ts';
import { createChild } from '../../dev/client/stories.ts';
import { expect, test } from '../support/fixtures.ts';
import { findText } from '../support/text.ts';

test('settings', async ({ page, openApp, account, capture, t, family }) => {
  await createChild(account, { name: family.childName });
  await verifyGuardian(account);
  const pressButton = (key: string) => page.getByRole('button', { name: t(key) }).click();
  const pressBack = () => page.getByRole('button', { name: t('common:back'), exact: true }).click();
  await openApp();
  await page.getByRole('tab', { name: t('common:tabs.settings') }).click();
  await expect(findText(page, t('settings:guardian.changePin'))).toBeVisible();
  await capture('settings-default');

  await pressButton('common:language');
  await capture('settings-language');
  await pressButton('common:close');

  await pressButton('settings:signOut.action');
  await capture('settings-sign-out');
  await pressButton('common:cancel');

  await pressButton('settings:privacy.title');
  await capture('privacy-default');
  await pressBack();

  await pressButton('settings:licenses.title');
  await capture('licenses-default');
  await page.getByText('axios', { exact: true }).click();
  await capture('licenses-text');
  await pressButton('common:close');
  await pressBack();

  await pressButton('settings:deleteAccount.title');
  await capture('delete-account-default');
  await pressButton('settings:deleteAccount.action');
  await capture('delete-account-confirm');
});

test('settings offline and unverified', async ({ page, openApp, capture, t }) => {
  await openApp({ isOffline: true });
  await page.getByRole('tab', { name: t('common:tabs.settings') }).click();
  await capture('settings-offline');

  await page.getByRole('button', { name: t('settings:deleteAccount.title') }).click();
  await capture('delete-account-offline');
});
