import { createEssay } from '../../dev/client/essays.ts';
import { createChild, startStory } from '../../dev/client/stories.ts';
import { expect, test } from '../support/storyFixtures.ts';
import { findText } from '../support/text.ts';

test.use({
  previewOptions: ({ previewOptions }, provide) => provide({ ...previewOptions, dictationSegments: ['moon'] }),
});

test('new story', async ({ page, t, account, child, capture, openNewStory, pressButton, family }) => {
  const appearance = { skinTone: 'medium', hairColor: 'brown', hairStyle: 'short', hasGlasses: false } as const;
  await createChild(account, { name: family.siblingName, age: 8, gender: 'boy', appearance });
  await openNewStory();
  await expect(page.getByRole('radio', { name: child.name })).toBeChecked();
  await capture('new-story-empty');

  const idea = page.getByRole('textbox', { name: t('stories:form.idea') });
  await idea.fill(family.storyIdea);
  await page.getByRole('radio', { name: t('common:mood.happy') }).click();
  await capture('new-story-filled');

  await page.getByRole('button', { name: t('stories:form.style') }).click();
  await expect(findText(page, t('stories:form.language'))).toBeVisible();
  await capture('new-story-style');
  await pressButton('common:done');
  await expect(page.getByRole('dialog')).toBeHidden();

  await idea.fill(`${family.storyIdea} `.repeat(40).slice(0, 310));
  await page.getByRole('checkbox', { name: family.siblingName }).click();
  await capture('new-story-long');

  await idea.fill(family.storyIdea);
  await page.evaluate(() => window.dotoriControls.setOffline(true));
  await expect(findText(page, t('common:offline.reason')).last()).toBeVisible();
  await capture('new-story-offline');
});

test('progress', async ({ page, t, language, account, child, inference, capture, openBook, pressButton }) => {
  const releaseStart = inference.holdReplies('safety_verdict');
  const releaseText = inference.holdReplies('story_pages', { streamedRatio: 0.75 });
  inference.holdReplies('image', { skipCount: 4 });
  await startStory(account, { childId: child.id, language });
  await openBook(child.name);
  await expect(findText(page, t('stories:progress.canLeave'))).toBeVisible();
  await capture('story-progress-starting');

  releaseStart();
  await expect(page.getByRole('button', { name: t('stories:page.label', { number: 3 }) }).locator('img')).toBeVisible();
  await capture('story-progress-pages');

  await pressButton('stories:progress.startReading');
  await expect(page.getByRole('img', { name: t('stories:picture.alt', { number: 1 }) })).toBeVisible();
  await capture('story-reading-early');
  await page.getByRole('tab', { name: t('stories:page.label', { number: 6 }) }).click();
  await capture('story-reading-unwritten');

  releaseText();
  await expect(page.getByRole('textbox', { name: t('stories:page.textLabel', { number: 6 }) })).toBeVisible();
  await capture('story-editor-painting');
  await pressButton('stories:editor.finish');
  await expect(page.getByRole('button', { name: t('stories:finish.confirmAnyway') })).toBeVisible();
  await capture('story-finish-warning');
});

test('failure', async ({ page, t, language, account, child, inference, capture, openBook, family }) => {
  inference.injectFault('story_pages', 'refusal');
  await startStory(account, { childId: child.id, language, idea: family.storyIdea });
  await openBook(child.name);
  await expect(findText(page, t('stories:failure.title'))).toBeVisible();
  await capture('story-failed');
});

test('busy server', async ({ page, t, language, account, child, inference, capture, openBook, family }) => {
  inference.holdReplies('story_pages');
  const story = await startStory(account, { childId: child.id, language, idea: family.storyIdea });
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(`**/stories/${story.id}`, (route) =>
    route.fulfill({ headers, json: { ...story, status: 'draft' } }),
  );
  await openBook(child.name);
  await expect(findText(page, t('stories:waiting.title'))).toBeVisible();
  await capture('story-waiting');

  await page.route(`**/stories/${story.id}/retry`, (route) =>
    route.fulfill({
      status: 503,
      headers,
      json: { code: 'generation_busy', message: 'Injected by the test.', retryAfterSeconds: 45 },
    }),
  );
  await page.getByRole('button', { name: t('stories:waiting.tryNow') }).click();
  await expect(page.getByText(/0:4\d/)).toBeVisible();
  await capture('story-waiting-countdown');
});

test('from an essay', async ({ page, t, language, account, child, capture, openBook, pressButton, family }) => {
  const essay = await createEssay(account, { language, storytellerName: family.storytellerName });
  await openBook(essay.title);
  await pressButton('common:more');
  await page.getByRole('button', { name: t('essays:pictureBook.action') }).click();
  await page.getByRole('radio', { name: t('common:mood.calm') }).click();
  await page.getByRole('radio', { name: child.name }).click();
  await capture('story-from-essay-default');
});
