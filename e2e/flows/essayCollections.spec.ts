import { type Account, readData } from '../../dev/client/account.ts';
import { createEssay } from '../../dev/client/essays.ts';
import { expect, finishEssayAs, test } from '../support/essayFixtures.ts';
import { readPdfSheets, removeWhiteSpace } from '../support/pdf.ts';

async function createFinishedEssays(account: Account, titles: string[]): Promise<void> {
  for (const title of titles) await finishEssayAs(account, await createEssay(account), title);
}

async function findCollectionPdfKey({ client }: Account): Promise<string | null> {
  const { items } = await readData(client.GET('/library', { params: { query: { type: 'essay_collection' } } }));
  return items[0]?.pdfKey ?? null;
}

test('essay collection: three ordered essays become one PDF with a cover, a dedication and contents', async ({
  page,
  account,
  openBook,
  pressButton,
  downloadUploadedPdf,
}) => {
  await createFinishedEssays(account, ['My First Pay', 'The Persimmon Tree', 'The Night Train']);
  await openBook('The Night Train');
  await pressButton('common:more');
  await page.getByRole('button', { name: 'Make a life book' }).click();
  await page.getByRole('textbox', { name: 'Book title' }).fill('Three for the Magpies');
  await page.getByRole('textbox', { name: 'Dedication' }).fill('For Mina and Leo');
  await pressButton('essayCollections:chapters.moveUp', { title: 'The Persimmon Tree' });

  await pressButton('essayCollections:create');

  await expect(page.getByTestId('pdf-page')).toHaveCount(6);
  const sheets = await readPdfSheets(await downloadUploadedPdf(() => findCollectionPdfKey(account)));
  expect(sheets.map((sheet) => sheet.text)).toEqual(
    [
      'A life in stories Three for the Magpies Grandma',
      'For Mina and Leo',
      'Contents 1 The Persimmon Tree 2 My First Pay 3 The Night Train',
      'Chapter 1 The Persimmon Tree We had',
      'Chapter 2 My First Pay We had',
      'Chapter 3 The Night Train We had',
    ].map((text) => expect.stringContaining(removeWhiteSpace(text))),
  );
});

test('essay collection: the sheets after the cover and the dedication have page numbers', async ({
  page,
  account,
  openBook,
  pressButton,
  downloadUploadedPdf,
}) => {
  await createFinishedEssays(account, ['My First Pay', 'The Night Train']);
  await openBook('The Night Train');
  await pressButton('common:more');
  await page.getByRole('button', { name: 'Make a life book' }).click();
  await page.getByRole('textbox', { name: 'Dedication' }).fill('For Mina and Leo');

  await pressButton('essayCollections:create');

  const sheets = await readPdfSheets(await downloadUploadedPdf(() => findCollectionPdfKey(account)));
  expect(sheets.map(({ text }) => /^\d+/.exec(text)?.[0])).toEqual([undefined, undefined, '3', '4', '5']);
});

test('essay collection: an edited book is printed again', async ({ page, account, openBook, pressButton }) => {
  await createFinishedEssays(account, ['My First Pay', 'The Night Train']);
  await openBook('The Night Train');
  await pressButton('common:more');
  await page.getByRole('button', { name: 'Make a life book' }).click();
  await pressButton('essayCollections:create');
  await expect(page.getByTestId('pdf-page')).toHaveCount(4);

  await pressButton('common:edit');
  await pressButton('essayCollections:chapters.remove', { title: 'My First Pay' });
  await pressButton('essayCollections:update');

  await expect(page.getByTestId('pdf-page')).toHaveCount(3);
});

test('essay collection: thirty essays make one book', async ({
  page,
  account,
  openBook,
  pressButton,
  downloadUploadedPdf,
}) => {
  const titles = Array.from({ length: 30 }, (_, index) => `Memory ${index + 1}.`);
  await createFinishedEssays(account, titles);
  await openBook('Memory 30.');
  await pressButton('common:more');
  await page.getByRole('button', { name: 'Make a life book' }).click();

  await pressButton('essayCollections:create');

  const sheets = await readPdfSheets(await downloadUploadedPdf(() => findCollectionPdfKey(account)));
  expect(sheets.slice(-30).map((sheet) => sheet.text)).toEqual(
    titles.map((title, index) => expect.stringContaining(removeWhiteSpace(`Chapter ${index + 1} ${title}`))),
  );
});
