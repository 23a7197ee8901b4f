import { expect, test } from '../support/guardianFixtures.ts';
import { findText } from '../support/text.ts';

test('crash screen', async ({ page, t, child, openApp, openSetting, capture }) => {
  // The child list throws while it renders a profile whose `interests` is not an array.
  await page.route('**/children', (route) => route.fulfill({ json: [{ ...child, interests: null }] }));
  await openApp();
  await openSetting('settings:family.children');
  await expect(findText(page, t('crashReports:title'))).toBeVisible();
  await capture('crash-default');
});
