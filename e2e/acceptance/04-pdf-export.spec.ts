import { finishStory } from '../../dev/client/stories.ts';
import { readPdfSheets, removeWhiteSpace } from '../support/pdf.ts';
import { expect, test } from '../support/storyFixtures.ts';

test.use({ hasSampleIllustrations: true });

test('acceptance 4: Export previews every illustrated page, and the Share sheet opens', async ({
  page,
  account,
  story,
  openBook,
  downloadPdf,
}) => {
  await finishStory(account, story.id);
  await openBook(story.title);

  await page.getByRole('button', { name: 'Export PDF' }).click();

  await expect(page.getByTestId('pdf-page')).toHaveCount(8);
  const pageSheets = (await readPdfSheets(await downloadPdf(story.id))).slice(1, -1);
  expect(pageSheets).toEqual(
    story.pages.map(({ text, index }) => ({ text: removeWhiteSpace(`${text}${index + 1}`), imageCount: 1 })),
  );

  await page.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toContainText(`${story.title}.pdf`);
});
