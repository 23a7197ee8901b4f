import { expect, test, transcripts } from '../support/essayFixtures.ts';
import { findText } from '../support/text.ts';

test('dictating an idea', async ({ page, t, child, family, openApp, pressButton, capture }) => {
  await openApp({ dictationSegments: [family.storyIdea] });
  await page.getByRole('button', { name: t('home:kids.description') }).click();
  await expect(page.getByRole('radio', { name: child.name })).toBeChecked();
  await pressButton('dictation:start');
  await expect(findText(page, t('dictation:listening'))).toBeVisible();
  await capture('dictation-listening');

  await pressButton('dictation:stop');
  await page.evaluate(() => Object.assign(window.dotoriPreview ?? {}, { isDictationFailing: true }));
  await pressButton('dictation:start');
  await findText(page, t('dictation:failed')).scrollIntoViewIfNeeded();
  await capture('dictation-failed');

  await page.evaluate(() => Object.assign(window.dotoriPreview ?? {}, { microphonePermission: 'denied' }));
  await pressButton('dictation:start');
  await page.getByRole('button', { name: t('common:openSettings') }).scrollIntoViewIfNeeded();
  await capture('dictation-denied');
});

test('dictating a memory', async ({ page, t, language, openApp, startNewEssay, pressButton, capture }) => {
  await openApp({ dictationSegments: [transcripts[language].slice(0, 90)] });
  await startNewEssay();
  await pressButton('essays:typing.action');
  await pressButton('dictation:start');
  await expect(findText(page, t('dictation:listening'))).toBeVisible();
  await capture('dictation-memory');
});
