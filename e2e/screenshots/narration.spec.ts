import kasaJizo from '../../apps/mobile/src/features/fairyTales/tales/kasa-jizo.json' with { type: 'json' };
import { preventKanaWordBreaks } from '../../apps/mobile/src/text/japaneseLineBreaks.ts';
import { readData } from '../../dev/client/account.ts';
import { createEssay } from '../../dev/client/essays.ts';
import { translateStory } from '../../dev/client/stories.ts';
import { expect, LONG_SPEECH_SECONDS, test } from '../support/narrationFixtures.ts';
import { findText } from '../support/text.ts';

test.beforeEach(({ inference }) => {
  inference.speechSeconds = LONG_SPEECH_SECONDS;
});

test('catalog and tale player', async ({
  page,
  t,
  language,
  tale,
  highlight,
  capture,
  openCatalog,
  openTale,
  pressButton,
}) => {
  await openCatalog();
  await expect(findText(page, t('fairyTales:tonight'))).toBeVisible();
  await capture('fairy-tales-default');

  await openTale();
  await expect(highlight).toBeVisible();
  await capture('tale-player-playing');

  await pressButton('narration:speed.button', { rate: '1.0×' });
  await expect(page.getByRole('radio', { name: '0.75×' })).toBeVisible();
  await capture('tale-player-speed');
  await page.getByRole('radio', { name: '0.75×' }).click();

  await pressButton('narration:sleepTimer.title');
  const duration = page.getByRole('radio', { name: t('narration:sleepTimer.duration', { minutes: 15 }) });
  await expect(duration).toBeVisible();
  await capture('tale-player-sleep-timer');
  await duration.click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await pressButton('narration:player.nextPage');
  await expect(highlight).toHaveText(preventKanaWordBreaks(String(tale.pages[1])));
  await pressButton('narration:player.pause');
  await capture('tale-player-paused');

  await pressButton('common:back');
  await findText(page, t('fairyTales:continueListening')).scrollIntoViewIfNeeded();
  await capture('fairy-tales-continue');

  await openTale(kasaJizo[language].title);
  await pressButton('narration:player.readByMyself');
  for (let count = 0; count < 3; count += 1) await pressButton('narration:player.nextPage');
  await capture('tale-player-silent');

  for (let count = 0; count < 4; count += 1) await pressButton('narration:player.nextPage');
  await expect(page.getByRole('heading', { name: t('narration:end.title') })).toBeVisible();
  await capture('tale-player-finished');
});

test('downloads', async ({ page, t, tale, inference, capture, openCatalog, pressButton }) => {
  const { title } = tale;
  inference.speechSeconds = 2;
  await openCatalog();
  await page.route('**/tts', (route) => route.abort());
  await pressButton('fairyTales:download.start', { title });
  await expect(findText(page, t('fairyTales:download.failed'))).toBeVisible();
  await capture('fairy-tales-download-failed');

  await page.unroute('**/tts');
  await pressButton('common:retry');
  await pressButton('fairyTales:download.remove', { title });
  await expect(findText(page, t('fairyTales:download.removeTitle'))).toBeVisible();
  await capture('fairy-tales-remove-download');

  await openCatalog({ isOffline: true });
  await page.getByRole('button', { name: t('fairyTales:download.remove', { title }) }).scrollIntoViewIfNeeded();
  await capture('fairy-tales-offline');
});

test('tale player without server audio', async ({
  page,
  t,
  language,
  highlight,
  capture,
  openCatalog,
  openTale,
  pressButton,
}) => {
  await openCatalog({ missingVoiceLanguages: [language] });
  const { promise: released, resolve: releaseRequest } = Promise.withResolvers<void>();
  await page.route('**/tts', (route) => released.then(() => route.abort()));
  await openTale();
  await expect(findText(page, t('narration:player.preparingVoice'))).toBeVisible();
  await capture('tale-player-loading');

  releaseRequest();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('tale-player-missing-voice');

  await page.evaluate(() => Object.assign(window.dotoriPreview ?? {}, { missingVoiceLanguages: [] }));
  await pressButton('common:retry');
  await expect(highlight).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('tale-player-device-voice');
});

test('voice settings', async ({ page, t, language, capture, openCatalog, pressButton }) => {
  await openCatalog();
  await pressButton('narration:voices.title');
  await page.getByRole('radio', { name: t('narration:voices.storyteller', { number: 2 }) }).click();
  await expect(findText(page, t('narration:voices.playingSample'))).toBeVisible();
  await capture('voice-settings-default');

  await openCatalog({ isOffline: true, missingVoiceLanguages: [language] });
  await pressButton('narration:voices.title');
  await page.getByRole('radio', { name: t('narration:voices.storyteller', { number: 1 }) }).click();
  await expect(findText(page, t('narration:voices.sampleFailed'))).toBeVisible();
  await capture('voice-settings-offline');
});

test('story player', async ({ account, language, story, highlight, capture, openBook, pressButton, writePage }) => {
  await writePage(story.id, 1, Array(5).fill(story.pages[1]?.text).join(' '));
  await translateStory(account, story.id, language === 'en' ? 'ko' : 'en');
  await openBook(story.title);
  await pressButton('stories:editor.readAloud');
  await expect(highlight).toBeVisible();
  await capture('story-player-bilingual');

  await pressButton('narration:player.nextPage');
  await expect(highlight).toContainText(preventKanaWordBreaks(String(story.pages[1]?.text)));
  await capture('story-player-long-page');
});

test('essay player', async ({ account, language, highlight, capture, openBook, pressButton, family }) => {
  const essay = await createEssay(account, { language, storytellerName: family.storytellerName });
  await openBook(essay.title);
  await pressButton('essays:editor.readAloud');
  await expect(highlight).toBeVisible();
  await capture('essay-player-playing');
});

test('player with nothing to read', async ({ page, t, account, language, capture, openBook, pressButton }) => {
  const essay = await createEssay(account, { language });
  await page.route(`**/essays/${essay.id}`, (route) => route.fulfill({ json: { ...essay, body: '' } }));
  await openBook(essay.title);
  await pressButton('essays:editor.readAloud');
  await expect(findText(page, t('narration:empty.message'))).toBeVisible();
  await capture('essay-player-empty');
});

test('player of a deleted story', async ({ page, t, account, story, highlight, capture, openBook, pressButton }) => {
  await openBook(story.title);
  await pressButton('stories:editor.readAloud');
  await expect(highlight).toBeVisible();
  await readData(account.client.DELETE('/stories/{id}', { params: { path: { id: story.id } } }));
  await expect(findText(page, t('errors:not_found.hint')).last()).toBeVisible();
  await capture('story-player-deleted');
});
