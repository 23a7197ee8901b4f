import { readData } from '../../dev/client/account.ts';
import { createEssay } from '../../dev/client/essays.ts';
import { createStory, finishStory } from '../../dev/client/stories.ts';
import { readPdfSheets, removeWhiteSpace } from '../support/pdf.ts';
import { expect, test } from '../support/storyFixtures.ts';

const CREDIT = 'From a memory told by Grandma';

test('essay to story: a memory becomes a book that credits its storyteller', async ({
  page,
  account,
  child,
  openBook,
}) => {
  const essay = await createEssay(account);
  await openBook(essay.title);

  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Make this a picture book' }).click();
  await expect(page.getByRole('radio', { name: child.name })).toBeChecked();
  await page.getByRole('radio', { name: 'Calm' }).click();
  await page.getByRole('button', { name: 'Generate' }).click();

  await page.getByRole('tab', { name: 'Page 6' }).click();
  await expect(page.getByText(CREDIT)).toBeInViewport();
});

test('essay to story: the book and the essay link to each other', async ({ page, account, child, openBook }) => {
  const essay = await createEssay(account);
  const story = await createStory(account, { childId: child.id, essayId: essay.id });
  await openBook(story.title);

  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Read the original essay' }).click();
  await page.getByRole('button', { name: story.title }).click();

  await expect(page.getByRole('textbox', { name: 'Text of page 1' })).toBeVisible();
});

test('essay to story: the last sheet keeps the credit after the essay is deleted', async ({
  account,
  child,
  openBook,
  pressButton,
  downloadPdf,
}) => {
  const essay = await createEssay(account);
  const story = await createStory(account, { childId: child.id, essayId: essay.id });
  await readData(account.client.DELETE('/essays/{id}', { params: { path: { id: essay.id } } }));
  await finishStory(account, story.id);
  await openBook(story.title);

  await pressButton('stories:editor.export');

  const sheets = await readPdfSheets(await downloadPdf(story.id));
  expect(sheets.at(-1)?.text).toContain(removeWhiteSpace(CREDIT));
});
