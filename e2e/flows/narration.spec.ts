import type { Page } from '@playwright/test';

import { createEssay } from '../../dev/client/essays.ts';
import { translateStory } from '../../dev/client/stories.ts';
import { expect, LONG_SPEECH_SECONDS, test } from '../support/narrationFixtures.ts';

test.beforeEach(({ inference }) => {
  inference.speechSeconds = LONG_SPEECH_SECONDS;
});

function getLog(page: Page) {
  return page.evaluate(() => window.dotoriControls.log);
}

/** Returns a list that collects the text of every later narration request. */
function recordRequestedTexts(page: Page): string[] {
  const texts: string[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/tts'))
      texts.push((request.postDataJSON() as { text: string }).text);
  });
  return texts;
}

test('the second play of a page makes no request, also after a restart', async ({
  page,
  tale,
  highlight,
  openCatalog,
  openTale,
}) => {
  const requestedTexts = recordRequestedTexts(page);
  await openCatalog();
  await openTale();
  await expect(highlight).toBeVisible();

  await openCatalog();
  await openTale();

  await expect(highlight).toHaveText(String(tale.pages[0]));
  expect(requestedTexts.filter((text) => text === tale.pages[0])).toHaveLength(1);
});

test('a speech server that fails mid-story hands over to the device voice on the same page', async ({
  page,
  story,
  inference,
  highlight,
  openBook,
  pressButton,
}) => {
  await openBook(story.title);
  await page.evaluate(
    (milliseconds) => Object.assign(window.dotoriPreview ?? {}, { utteranceMs: milliseconds }),
    LONG_SPEECH_SECONDS * 1000,
  );
  inference.injectFault('speech', 'error', { skipCount: 1 });
  await pressButton('stories:editor.readAloud');
  await expect(highlight).toHaveText(String(story.pages[0]?.text));

  await pressButton('narration:player.nextPage');

  await expect(page.getByText('Phone’s voice')).toBeVisible();
  const [utterance] = (await getLog(page)).utterances;
  expect(story.pages[1]?.text).toContain(utterance?.text);
});

test('a downloaded tale plays in the server voice after a cold start offline', async ({
  page,
  t,
  tale,
  highlight,
  inference,
  openCatalog,
  openTale,
  pressButton,
}) => {
  inference.speechSeconds = 10;
  await openCatalog();
  await pressButton('fairyTales:download.start', { title: tale.title });
  await expect(
    page.getByRole('button', { name: t('fairyTales:download.remove', { title: tale.title }) }),
  ).toBeVisible();

  await openCatalog({ isOffline: true });
  await openTale();

  await expect(highlight).toBeVisible();
  expect(await getLog(page)).toMatchObject({
    utterances: [],
    playbacks: [{ path: expect.stringContaining('/downloads/') }],
  });
});

test('the device voice reads offline when nothing is cached', async ({ page, highlight, openCatalog, openTale }) => {
  await openCatalog({ isOffline: true });

  await openTale();

  await expect(highlight).toHaveText('Long ago, deep in the mountains, there lived a gentle rabbit.');
  expect((await getLog(page)).utterances).toMatchObject([{ language: 'en' }]);
});

test('a swipe turns the page, and the catalog continues from there', async ({
  page,
  tale,
  highlight,
  openCatalog,
  openTale,
}) => {
  await openCatalog();
  await openTale();
  await expect(highlight).toBeVisible();

  await page.mouse.move(320, 250);
  await page.mouse.down();
  await page.mouse.move(60, 250, { steps: 8 });
  await page.mouse.up();
  await expect(highlight).toHaveText(String(tale.pages[1]));
  await openCatalog();
  await page.getByRole('button', { name: 'Continue listening' }).click();

  await expect(highlight).toHaveText(String(tale.pages[1]));
});

test('editing a page changes its narration', async ({ page, story, highlight, openBook, pressButton }) => {
  const requestedTexts = recordRequestedTexts(page);
  await openBook(story.title);
  await pressButton('stories:editor.readAloud');
  await expect(highlight).toBeVisible();
  await pressButton('common:back');

  await page.getByLabel('Text of page 1').fill('Mina waved to the moon.');
  await pressButton('stories:editor.readAloud');

  await expect(highlight).toHaveText('Mina waved to the moon.');
  expect(requestedTexts).toContain('Mina waved to the moon.');
});

test('story translation: the player reads either language', async ({
  page,
  account,
  story,
  highlight,
  openBook,
  pressButton,
}) => {
  const { pages } = await translateStory(account, story.id, 'ko');
  await openBook(story.title);
  await pressButton('stories:editor.readAloud');
  await expect(highlight).toHaveText(String(pages[0]?.text));

  await page.getByRole('radio', { name: '한국어' }).click();

  await expect(highlight).toHaveText(String(pages[0]?.translation?.text));
});

test('an essay is read aloud from its first words', async ({ account, highlight, openBook, pressButton }) => {
  const essay = await createEssay(account);
  await openBook(essay.title);

  await pressButton('essays:editor.readAloud');

  await expect(highlight).toContainText(essay.body.slice(0, 30));
});
