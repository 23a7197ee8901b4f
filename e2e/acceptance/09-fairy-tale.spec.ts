import { preventKanaWordBreaks } from '../../apps/mobile/src/text/japaneseLineBreaks.ts';
import { expect, test } from '../support/narrationFixtures.ts';

test.use({ language: 'ja' });

test('acceptance 9: a tale is shown and narrated in Japanese, and the highlight advances', async ({
  page,
  inference,
  tale,
  highlight,
  openCatalog,
  openTale,
  pressButton,
}) => {
  const [firstPage = '', secondPage = ''] = tale.pages;
  await openCatalog();
  // The first page's audio outlasts the assertions on it, and then plays to its end by itself.
  inference.speechSeconds = 10;

  await openTale();

  await expect(highlight).toHaveText(preventKanaWordBreaks(firstPage));
  await expect(highlight).toContainText(preventKanaWordBreaks('むかし むかし'));
  await expect(highlight).toHaveText(preventKanaWordBreaks(secondPage));
  await pressButton('narration:player.pause');
  await expect(page.getByRole('progressbar', { name: '2 / 7ページ' })).toBeVisible();
  const spokenTexts = inference.requests.filter(({ capability }) => capability === 'speech').map(({ input }) => input);
  expect(spokenTexts).toEqual(expect.arrayContaining([firstPage, secondPage]));
  expect(await page.evaluate(() => window.dotoriControls.log.playbacks)).toHaveLength(2);
});
