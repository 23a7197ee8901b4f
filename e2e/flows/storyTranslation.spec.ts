import { readData } from '../../dev/client/account.ts';
import { createChild, createStory, finishStory, getStory, translateStory } from '../../dev/client/stories.ts';
import { readPdfSheets, removeWhiteSpace } from '../support/pdf.ts';
import { expect, test as base } from '../support/storyFixtures.ts';

const test = base.extend({
  story: async ({ account }, provide) => {
    const child = await createChild(account, { name: '미나' });
    await provide(await createStory(account, { childId: child.id, language: 'ko' }));
  },
});

test.use({ hasSampleIllustrations: true });

test('story translation: a Korean book shows its English text on the page', async ({ page, story, openBook }) => {
  await openBook(story.title);

  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Add a second language' }).click();
  await page.getByRole('button', { name: 'Translate the book' }).click();

  await expect(page.getByLabel('Translation of page 1')).toHaveValue(/[a-z]{3}/);
  await expect(page.getByLabel('Text of page 1')).toHaveValue(String(story.pages[0]?.text));
});

test('story translation: a failure leaves the story untouched and offers Retry', async ({
  page,
  account,
  story,
  inference,
  openBook,
}) => {
  const removeFault = inference.injectFault('story_translation', 'refusal');
  await readData(
    account.client.POST('/stories/{id}/translation', { params: { path: { id: story.id } }, body: { language: 'en' } }),
  );
  await openBook(story.title);
  await expect(page.getByText('The translation isn’t done')).toBeVisible();
  expect((await getStory(account, story.id)).pages).toEqual(story.pages);
  removeFault();

  await page.getByRole('button', { name: 'Retry', exact: true }).click();

  await expect(page.getByLabel('Translation of page 1')).toBeVisible();
});

test.describe('once translated', () => {
  test.beforeEach(async ({ account, story }) => {
    await translateStory(account, story.id, 'en');
  });

  test('story translation: editing the source marks it out of date until it is updated', async ({
    page,
    story,
    openBook,
  }) => {
    await openBook(story.title);

    await page.getByLabel('Text of page 1').fill('미나는 달을 보았어요.');
    await expect(page.getByText('Out of date')).toBeVisible();
    await page.getByRole('button', { name: 'Update translation' }).click();

    await expect(page.getByText(/Out of date|Translating…/)).toBeHidden();
  });

  test('story translation: the translated text is editable', async ({ page, account, story, openBook }) => {
    await openBook(story.title);

    await page.getByLabel('Translation of page 1').fill('In Grandma’s words.');

    await expect
      .poll(async () => (await getStory(account, story.id)).pages[0]?.translation?.text)
      .toBe('In Grandma’s words.');
  });

  test('story translation: each sheet of the PDF has both texts', async ({
    account,
    story,
    openBook,
    pressButton,
    downloadPdf,
  }) => {
    const { pages } = await finishStory(account, story.id);
    await openBook(story.title);

    await pressButton('stories:editor.export');

    const sheets = await readPdfSheets(await downloadPdf(story.id));
    expect(sheets.slice(1, -1).map(({ text }) => text)).toEqual(
      pages.map(({ text, translation, index }) => removeWhiteSpace(`${text}${translation?.text}${index + 1}`)),
    );
  });
});
