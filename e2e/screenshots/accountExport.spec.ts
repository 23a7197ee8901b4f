import { failRequests, stallRequests } from '../support/apiFaults.ts';
import { expect, test } from '../support/guardianFixtures.ts';
import { findText } from '../support/text.ts';

test('account export', async ({ page, t, openApp, openSetting, pressButton, enterMailedCode, capture }) => {
  await openApp();
  await openSetting('settings:account.export');
  await capture('export-default');

  await page.evaluate(() => window.dotoriControls.setOffline(true));
  await capture('export-offline');
  await page.evaluate(() => window.dotoriControls.setOffline(false));

  await stallRequests(page, '/export');
  await pressButton('accountExport:start');
  await expect(findText(page, t('guardian:code.send'))).toBeVisible();
  await capture('unlock-sheet-code');

  await enterMailedCode();
  await expect(findText(page, t('accountExport:progress.message'))).toBeVisible();
  await capture('export-progress');

  await pressButton('common:cancel');
  await failRequests(page, '/export');
  await pressButton('accountExport:start');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('export-error');

  await page.unrouteAll();
  await pressButton('common:retry');
  await expect(findText(page, t('accountExport:ready.message'))).toBeVisible();
  await capture('export-ready');
});
