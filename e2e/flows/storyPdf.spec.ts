import { readData } from '../../dev/client/account.ts';
import { createStory, finishStory } from '../../dev/client/stories.ts';
import { readPdfSheets, removeWhiteSpace } from '../support/pdf.ts';
import { expect, test } from '../support/storyFixtures.ts';

test.use({ hasSampleIllustrations: true });

test('story PDF: a mixed-script title and a dedication print as typed', async ({
  page,
  story,
  openBook,
  downloadPdf,
}) => {
  const title = '目次 민준 たろう <b>&';
  await openBook(story.title);
  await page.getByRole('button', { name: 'Finish', exact: true }).click();
  await page.getByLabel('Title', { exact: true }).fill(title);
  await page.getByLabel('Dedication (optional)').fill('For Mina,\nwho is never sleepy');

  await page.getByRole('button', { name: 'Finish and make the PDF' }).click();

  const [cover, dedication] = await readPdfSheets(await downloadPdf(story.id));
  expect(cover?.text).toContain(removeWhiteSpace(title));
  expect(dedication?.text).toBe('ForMina,whoisneversleepy');
});

test('story PDF: the longest title and page each fit one sheet', async ({
  account,
  story,
  openBook,
  pressButton,
  writePage,
  downloadPdf,
}) => {
  const title = '月の恐竜'.repeat(30);
  const text = 'The moon was very far away, she thought. '.repeat(50).slice(0, 2000);
  const params = { path: { id: story.id } };
  await readData(account.client.PATCH('/stories/{id}', { params, body: { title, baseRevision: story.revision } }));
  await writePage(story.id, 1, text);
  await finishStory(account, story.id);
  await openBook(title);

  await pressButton('stories:editor.export');

  const sheets = await readPdfSheets(await downloadPdf(story.id));
  expect(sheets).toHaveLength(8);
  expect(sheets[2]?.text).toContain(removeWhiteSpace(text));
});

test.describe('under a Chinese UI', () => {
  test.use({ language: 'zh' });

  test('story PDF: a Japanese book is set in a Japanese font', async ({
    account,
    child,
    openBook,
    pressButton,
    writePage,
    downloadPdf,
  }) => {
    const story = await createStory(account, { childId: child.id, language: 'ja' });
    await writePage(story.id, 5, '直 骨 今');
    await finishStory(account, story.id);
    await openBook(story.title);

    await pressButton('stories:editor.export');

    const fontNames = (await downloadPdf(story.id)).toString('latin1').match(/(?<=\/FontName \/)\S+/g) ?? [];
    expect(fontNames).not.toEqual([]);
    expect(fontNames.filter((name) => !/CJKjp|Hira/i.test(name))).toEqual([]);
  });
});
