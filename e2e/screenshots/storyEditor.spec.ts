import { finishStory, startStory, translateStory, waitForStory } from '../../dev/client/stories.ts';
import { expect, test } from '../support/storyFixtures.ts';
import { findText } from '../support/text.ts';

test('editor', async ({ page, t, story, inference, capture, openBook, pressButton }) => {
  await openBook(story.title);
  await page.getByRole('tab', { name: t('stories:page.label', { number: 2 }) }).click();
  await expect(page.getByRole('img', { name: t('stories:picture.alt', { number: 2 }) })).toBeVisible();
  await capture('story-editor-default');

  await pressButton('stories:picture.redraw', { remaining: 3 });
  await expect(
    page.getByRole('radio', { name: t('stories:picture.version', { number: 2 }) }).locator('img'),
  ).toBeVisible();
  await capture('story-editor-versions');

  await pressButton('stories:change.rewrite.action');
  const instruction = page.getByRole('textbox', { name: t('stories:change.rewrite.label') });
  await expect(instruction).toBeVisible();
  await capture('story-editor-rewrite');

  const removeFault = inference.injectFault('story_pages', 'refusal');
  await instruction.fill(t('stories:change.rewrite.placeholder'));
  await pressButton('stories:change.rewrite.submit');
  await expect(findText(page, t('stories:change.failed'))).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('story-editor-change-failed');

  removeFault();
  const releaseReply = inference.holdReplies('story_pages');
  await pressButton('common:retry');
  await expect(findText(page, t('stories:change.rewrite.pending', { number: 2 }))).toBeVisible();
  await capture('story-editor-change-pending');

  releaseReply();
  await expect(findText(page, t('stories:change.rewrite.done'))).toBeVisible();
  await expect(
    page.getByRole('radio', { name: t('stories:picture.version', { number: 3 }) }).locator('img'),
  ).toBeVisible();
  await capture('story-editor-changed');

  await pressButton('stories:editor.finish');
  await expect(findText(page, t('stories:finish.message'))).toBeVisible();
  await capture('story-finish-default');
});

test('offline and conflict', async ({ page, t, story, capture, openBook, writePage }) => {
  await openBook(story.title);
  await expect(page.getByRole('img', { name: t('stories:picture.alt', { number: 1 }) })).toBeVisible();
  await page.evaluate(() => window.dotoriControls.setOffline(true));
  await page.getByRole('textbox', { name: t('stories:page.textLabel', { number: 1 }) }).fill(story.title);
  await expect(findText(page, t('stories:page.savedOnPhone'))).toBeVisible();
  await capture('story-editor-offline');

  await writePage(story.id, 0, String(story.pages[1]?.text));
  await page.evaluate(() => window.dotoriControls.setOffline(false));
  await page.getByRole('button', { name: t('unsentWork:conflict.choose') }).scrollIntoViewIfNeeded();
  await capture('story-editor-conflict');
});

test('second language', async ({ page, t, language, account, story, capture, openBook, pressButton, writePage }) => {
  await openBook(story.title);
  await pressButton('common:more');
  await expect(findText(page, t('stories:menu.duplicate'))).toBeVisible();
  await capture('story-editor-menu');
  await pressButton('stories:translation.add');
  await expect(findText(page, t('stories:translation.message'))).toBeVisible();
  await capture('story-translation-add');
  await pressButton('common:close');

  await translateStory(account, story.id, language === 'en' ? 'ko' : 'en');
  await page.getByRole('textbox', { name: t('stories:translation.textLabel', { number: 1 }) }).scrollIntoViewIfNeeded();
  await capture('story-translation-default');

  await writePage(story.id, 0, story.title);
  await page.getByRole('button', { name: t('stories:translation.update') }).scrollIntoViewIfNeeded();
  await capture('story-translation-outdated');
});

test('failed picture', async ({ page, t, account, child, language, inference, capture, openBook }) => {
  inference.injectFault('image', 'refusal');
  const { id } = await startStory(account, { childId: child.id, language });
  await waitForStory(account, id, ({ status }) => status === 'ready');
  await openBook(child.name);
  await expect(findText(page, t('stories:picture.failed'))).toBeVisible();
  await capture('story-editor-picture-failed');
});

test('loading and error', async ({ page, t, story, capture, openBook }) => {
  const { promise: released, resolve: releaseRequest } = Promise.withResolvers<void>();
  await page.route(`**/stories/${story.id}`, (route) => released.then(() => route.abort()));
  await openBook(story.title);
  await expect(page.getByRole('progressbar', { name: t('common:loading') })).toBeVisible();
  await capture('story-loading');

  releaseRequest();
  await expect(page.getByRole('button', { name: t('common:retry') })).toBeVisible();
  await capture('story-error');
});

test('finished book and PDF', async ({ page, t, account, stack, story, capture, openBook, pressButton }) => {
  await finishStory(account, story.id);
  const { promise: released, resolve: releasePrint } = Promise.withResolvers<void>();
  await page.route(`${stack.printServerUrl}/**`, (route) => released.then(() => route.abort()), { times: 1 });
  await openBook(story.title);
  await expect(page.getByRole('img', { name: t('stories:picture.alt', { number: 1 }) })).toBeVisible();
  await capture('story-finished');

  await pressButton('stories:editor.export');
  await expect(findText(page, t('pdf:preparing'))).toBeVisible();
  await capture('story-pdf-loading');

  releasePrint();
  await expect(findText(page, t('pdf:failed'))).toBeVisible();
  await capture('story-pdf-error');

  await pressButton('common:retry');
  await expect(page.getByTestId('pdf-page').nth(1)).toHaveAttribute('aria-busy', 'false');
  await capture('story-pdf-default');

  await page.evaluate(() => window.dotoriControls.setOffline(true));
  await expect(findText(page, t('pdf:offlineReason'))).toBeVisible();
  await capture('story-pdf-offline');
});
