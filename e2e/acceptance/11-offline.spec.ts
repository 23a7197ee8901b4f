import { createChild, createStory, finishStory } from '../../dev/client/stories.ts';
import { expect, test } from '../support/fixtures.ts';

test('acceptance 11: offline, the banner shows, Generate is disabled and a finished PDF opens', async ({
  page,
  openApp,
  account,
}) => {
  const child = await createChild(account);
  const story = await finishStory(account, (await createStory(account, { childId: child.id })).id);
  const banner = page.getByRole('status').filter({ hasText: 'Offline.' });
  const openPdf = async () => {
    await page.getByRole('button', { name: `Options for ${story.title}` }).click();
    await page.getByRole('button', { name: 'Open PDF' }).click();
    await expect(page.getByTestId('pdf-page').first()).toBeVisible();
  };
  await openApp();
  await page.getByRole('tab', { name: 'Library' }).click();
  await openPdf();

  await openApp({ isOffline: true });

  await expect(banner).toBeVisible();
  await page.getByRole('button', { name: /^Kids/ }).click();
  await page.getByRole('radio', { name: 'Happy' }).click();
  await expect(page.getByRole('button', { name: 'Generate' })).toBeDisabled();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Library' }).click();
  await expect(banner).toBeVisible();
  await openPdf();
});
