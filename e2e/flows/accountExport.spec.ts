import { pathToFileURL } from 'node:url';

import { execa } from 'execa';

import { createEssay } from '../../dev/client/essays.ts';
import { verifyGuardian } from '../../dev/client/guardian.ts';
import { expect, test } from '../support/guardianFixtures.ts';

test.use({ language: 'ko', hasSampleIllustrations: true });

test('account export: the archive opens in a browser with no server', async ({
  page,
  browser,
  account,
  story,
  openApp,
  openSetting,
  pressButton,
  enterPin,
}, testInfo) => {
  const essay = await createEssay(account, { language: 'ja', storytellerName: 'はなこ <b>&' });
  await verifyGuardian(account);
  await openApp();
  await openSetting('settings:account.export');

  await pressButton('accountExport:start');
  await enterPin();
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton('common:saveToDevice')]);

  await execa('unzip', ['-q', await download.path(), '-d', testInfo.outputPath('export')]);
  const archivePage = await browser.newPage({ offline: true });
  await archivePage.goto(pathToFileURL(testInfo.outputPath('export/index.html')).href);
  const body = archivePage.locator('body');
  for (const text of [story.title, essay.title, 'はなこ <b>&']) await expect(body).toContainText(text);

  await archivePage.getByRole('link', { name: story.title }).click();
  for (const { text } of story.pages) await expect(body).toContainText(text);
  const illustrations = archivePage.locator('img');
  await expect(illustrations).toHaveCount(story.pages.length);
  for (const illustration of await illustrations.all()) {
    await illustration.scrollIntoViewIfNeeded();
    await expect(illustration).not.toHaveJSProperty('naturalWidth', 0);
  }
  await archivePage.close();
});

test('account export: an account without a PIN confirms with a mailed code', async ({
  page,
  openApp,
  openSetting,
  pressButton,
  enterMailedCode,
}) => {
  await openApp();
  await openSetting('settings:account.export');

  await pressButton('accountExport:start');
  await enterMailedCode();
  await pressButton('common:share');

  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toContainText(/Dotori \d{4}-\d\d-\d\d\.zip/);
});
