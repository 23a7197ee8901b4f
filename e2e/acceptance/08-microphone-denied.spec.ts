import { expect, test } from '../support/essayFixtures.ts';

test('acceptance 8: a denied microphone shows the explanation, the Settings link and typing', async ({
  page,
  openApp,
  startNewEssay,
}) => {
  await openApp({ microphonePermission: 'denied' });

  await startNewEssay();

  await expect(page.getByText(/allow Dotori to use the microphone/)).toBeVisible();
  await page.getByRole('button', { name: 'Open settings' }).click();
  expect(await page.evaluate(() => window.dotoriControls.log.settingsOpenCount)).toBe(1);

  await page.getByRole('button', { name: 'Type it instead' }).click();
  await page.getByRole('textbox', { name: 'Your memory' }).fill('We had a persimmon tree.');
  await page.getByRole('button', { name: 'Save this memory' }).click();
  await expect(page.getByRole('group', { name: 'Clip 1' })).toContainText('SavedWe had a persimmon tree.');
});
