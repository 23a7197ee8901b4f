import { finishStory, getStory, startStory } from '../../dev/client/stories.ts';
import { expect, test } from '../support/storyFixtures.ts';

test('stories: page 1 can be read while the rest is still being written', async ({
  page,
  account,
  child,
  inference,
  openBook,
}) => {
  const releaseReply = inference.holdReplies('story_pages', { streamedRatio: 0.4 });
  await startStory(account, { childId: child.id });
  await openBook(child.name);

  await page.getByRole('button', { name: 'Start reading' }).click();
  await expect(page.getByRole('status').filter({ hasText: /Writing page \d of 6/ })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Illustration for page 1' })).toBeVisible();
  releaseReply();

  await expect(page.getByLabel('Text of page 1')).toBeEditable();
});

test('stories: Retry completes a story that the model refused', async ({
  page,
  account,
  child,
  inference,
  openBook,
}) => {
  const removeFault = inference.injectFault('story_pages', 'refusal');
  await startStory(account, { childId: child.id });
  await openBook(child.name);
  await expect(page.getByText('The story stopped short')).toBeVisible();
  removeFault();

  await page.getByRole('button', { name: 'Retry', exact: true }).click();

  await expect(page.getByLabel('Text of page 1')).toBeEditable();
});

test('stories: a swipe turns the page', async ({ page, story, openBook }) => {
  await openBook(story.title);
  await expect(page.getByLabel('Text of page 1')).toBeVisible();

  await page.mouse.move(320, 300);
  await page.mouse.down();
  await page.mouse.move(60, 300, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('tab', { name: 'Page 2' })).toHaveAttribute('aria-selected', 'true');
});

test('stories: the first picture can be selected again after a redraw', async ({ page, account, story, openBook }) => {
  await openBook(story.title);
  await page.getByRole('button', { name: 'Redraw · 3 left' }).click();
  await expect(page.getByRole('button', { name: 'Redraw · 2 left' })).toBeVisible();

  await page.getByRole('radio', { name: 'Version 1' }).click();

  await expect(page.getByRole('radio', { name: 'Version 1' })).toBeChecked();
  expect((await getStory(account, story.id)).pages[0]?.imageKey).toBe(story.pages[0]?.imageKey);
});

test('stories: pages added by Continue can be undone', async ({ page, story, openBook }) => {
  await openBook(story.title);
  await page.getByRole('button', { name: 'Continue with an idea' }).click();
  await page.getByRole('textbox', { name: 'What happens next?' }).fill('They meet a sleepy star');
  await page.getByRole('button', { name: 'Continue the story' }).click();
  await expect(page.getByLabel('Text of page 7')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('tablist', { name: 'Pages' }).getByRole('tab')).toHaveCount(6);
});

test('stories: undoing "Change this page" restores what the user typed', async ({ page, story, openBook }) => {
  await openBook(story.title);
  await page.getByLabel('Text of page 1').fill('Our own first page.');
  await page.getByRole('button', { name: 'Change this page' }).click();
  await page.getByRole('textbox', { name: 'What should be different?' }).fill('Make it funnier');
  await page.getByRole('button', { name: 'Rewrite the page' }).click();
  await expect(page.getByLabel('Text of page 1')).not.toHaveValue('Our own first page.');

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByLabel('Text of page 1')).toHaveValue('Our own first page.');
});

test('stories: the user picks a version when two devices edit one page', async ({
  page,
  account,
  story,
  openBook,
  writePage,
}) => {
  await openBook(story.title);
  await expect(page.getByLabel('Text of page 1')).toBeVisible();
  await page.evaluate(() => window.dotoriControls.setOffline(true));
  await page.getByLabel('Text of page 1').fill('Typed on this phone.');
  await writePage(story.id, 0, 'Typed on the tablet.');
  await page.evaluate(() => window.dotoriControls.setOffline(false));

  await page.getByRole('button', { name: 'Choose a version' }).click();
  await page.getByRole('button', { name: 'Keep this version' }).click();

  await expect.poll(async () => (await getStory(account, story.id)).pages[0]?.text).toBe('Typed on this phone.');
});

test('stories: editing a copy leaves the finished book as it was', async ({ page, account, story, openBook }) => {
  await finishStory(account, story.id);
  await openBook(story.title);

  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Make a copy to edit' }).click();
  const saved = page.waitForResponse(
    (response) => response.url().endsWith('/pages/0') && response.request().method() === 'PUT',
  );
  await page.getByLabel('Text of page 1').fill('A new beginning.');

  expect((await saved).status()).toBe(200);
  expect(await getStory(account, story.id)).toMatchObject({ status: 'finished', pages: story.pages });
});

test('stories: a title can be erased and typed again before finishing', async ({ page, account, story, openBook }) => {
  await openBook(story.title);
  await page.getByRole('button', { name: 'Finish', exact: true }).click();
  const refusal = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.getByLabel('Title', { exact: true }).clear();
  await refusal;
  await expect(page.getByText('Give the book a title.')).toBeVisible();

  await page.getByLabel('Title', { exact: true }).fill('Our Moon');
  await page.getByRole('button', { name: 'Finish and make the PDF' }).click();

  await expect.poll(() => getStory(account, story.id)).toMatchObject({ status: 'finished', title: 'Our Moon' });
});
