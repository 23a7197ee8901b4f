import { readData } from '../../dev/client/account.ts';
import { createEssay, getEssay, startEssay } from '../../dev/client/essays.ts';
import { expect, finishEssayAs, MICROPHONE, test, transcripts } from '../support/essayFixtures.ts';
import { readPdfSheets, removeWhiteSpace } from '../support/pdf.ts';

const UNTITLED_ESSAY = 'Grandma’s memories';

test('a failed transcription keeps the recording, and Retry transcribes it', async ({
  page,
  inference,
  openApp,
  startNewEssay,
  recordClip,
}) => {
  const removeFault = inference.injectFault('transcription', 'error');
  await openApp(MICROPHONE);
  await startNewEssay();
  await recordClip();
  await expect(page.getByText('The recording is kept.')).toBeVisible();
  removeFault();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('group', { name: 'Clip 1' })).toContainText('persimmon tree');
});

test('clips can be edited, reordered and deleted', async ({ page, account, openBook, pressButton }) => {
  const { id } = await startEssay(account, { clipTexts: ['First.', 'Second.', 'Third.'] });
  const editClip = (name: string) => page.getByRole('group', { name }).getByRole('button').click();
  await openBook(UNTITLED_ESSAY);

  await editClip('Clip 3');
  await page.getByRole('textbox', { name: 'Your words' }).fill('Third, edited.');
  await pressButton('essays:clip.moveUp');
  await editClip('Clip 1');
  await pressButton('essays:clip.delete.action');
  await pressButton('common:delete');

  await expect
    .poll(async () => (await getEssay(account, id)).clips.map((clip) => clip.transcript))
    .toEqual(['Third, edited.', 'Second.']);
});

test('a failed essay is written by Retry', async ({ page, account, inference, openBook, pressButton }) => {
  await startEssay(account);
  const removeFault = inference.injectFault('essay_section', 'refusal');
  await openBook(UNTITLED_ESSAY);
  await pressButton('essays:write.action');
  await expect(page.getByText('The essay isn’t written yet')).toBeVisible();
  removeFault();

  await pressButton('common:retry');

  await expect(page.getByRole('textbox', { name: 'Essay text' })).toHaveValue(/persimmon tree/);
});

test('an edited text can be restored after Refine again', async ({ page, account, openBook, pressButton }) => {
  const essay = await createEssay(account);
  const body = page.getByRole('textbox', { name: 'Essay text' });
  await openBook(essay.title);
  await body.fill('My own version.');
  await pressButton('essays:editor.refine');
  await expect(body).toHaveValue(essay.body);

  await pressButton('common:more');
  await page.getByRole('button', { name: 'Earlier versions' }).click();
  await pressButton('essays:versions.restore');

  await expect(body).toHaveValue('My own version.');
});

test('a written essay can be reopened for another clip', async ({
  page,
  account,
  t,
  openBook,
  pressButton,
  typeMemory,
}) => {
  const essay = await createEssay(account);
  await openBook(essay.title);
  await pressButton('common:more');
  await page.getByRole('button', { name: t('essays:editor.recordMore.action') }).click();

  await typeMemory('One more thing.');

  await expect.poll(async () => (await getEssay(account, essay.id)).clips.at(-1)?.transcript).toBe('One more thing.');
});

test('changing the language transcribes a recording again', async ({
  page,
  openApp,
  startNewEssay,
  recordClip,
  pressButton,
}) => {
  const clip = page.getByRole('group', { name: 'Clip 1' });
  await openApp(MICROPHONE);
  await startNewEssay();
  await recordClip();
  await expect(clip).toContainText('persimmon tree');
  await page.getByRole('button', { name: /English/ }).click();
  await page.getByRole('radio', { name: '한국어' }).click();

  await pressButton('common:save');

  await expect(clip).toContainText('감나무');
});

test('the copy of a finished essay is editable', async ({ page, account, t, openBook, pressButton }) => {
  const essay = await finishEssayAs(account, await createEssay(account), 'The Persimmon Tree');
  await openBook(essay.title);
  await pressButton('common:more');

  await page.getByRole('button', { name: t('essays:finished.duplicate.action') }).click();

  await expect(page.getByRole('textbox', { name: 'Essay text' })).toHaveValue(essay.body);
});

test('a half-typed memory of an essay that was deleted elsewhere is kept in a new one', async ({
  page,
  account,
  t,
  openBook,
  pressButton,
}) => {
  const { id } = await startEssay(account, { clipTexts: [] });
  await openBook(UNTITLED_ESSAY);
  await pressButton('essays:typing.action');
  await page.getByRole('textbox', { name: t('essays:typing.label') }).fill('We had a');
  await readData(account.client.DELETE('/essays/{id}', { params: { path: { id } } }));

  await pressButton('unsentWork:keepInNewEssay');
  await page.getByRole('textbox').fill('Grandma');
  await pressButton('essays:start.action');

  await expect(page.getByRole('group', { name: 'Clip 1' })).toContainText('We had a');
});

test("keeping this phone's text resolves a conflict", async ({ page, account, openBook, pressButton, setOffline }) => {
  const { id, title, revision } = await createEssay(account);
  await openBook(title);
  const body = page.getByRole('textbox', { name: 'Essay text' });
  await expect(body).toBeVisible();
  await setOffline(true);
  await body.fill('From this phone.');
  const otherEdit = { title, body: 'From the tablet.', baseRevision: revision };
  await readData(account.client.PUT('/essays/{id}/text', { params: { path: { id } }, body: otherEdit }));
  await setOffline(false);

  await pressButton('unsentWork:conflict.choose');
  await pressButton('unsentWork:conflict.local.keep');

  await expect.poll(async () => (await getEssay(account, id)).body).toBe('From this phone.');
});

test('Finish prints the essay and stores its PDF', async ({
  page,
  account,
  openBook,
  pressButton,
  downloadUploadedPdf,
}) => {
  const { id, title } = await createEssay(account);
  await openBook(title);
  await page.getByRole('textbox', { name: 'Title' }).fill('目次 민준 たろう <b>&');

  await pressButton('essays:finish.action');
  await pressButton('essays:finish.complete.confirm');

  await expect(page.getByTestId('pdf-page')).toHaveCount(2);
  const [cover] = await readPdfSheets(await downloadUploadedPdf(async () => (await getEssay(account, id)).pdfKey));
  expect(cover?.text).toBe(removeWhiteSpace('Childhood 目次 민준 たろう <b>& Grandma'));
});

for (const [language, repetitionCount] of [
  ['en', 38],
  ['ko', 48],
] as const) {
  test(`an essay of 5,000 words in ${language} prints every word and no blank sheet`, async ({
    account,
    openBook,
    pressButton,
    downloadUploadedPdf,
  }) => {
    const essay = await createEssay(account, { language, clipTexts: [transcripts[language]] });
    const body = Array.from({ length: repetitionCount }, () => essay.body).join('\n\n');
    expect(body.split(/\s+/).length).toBeGreaterThanOrEqual(5_000);
    await finishEssayAs(account, essay, essay.title, body);
    await openBook(essay.title);

    await pressButton('essays:finished.openPdf');

    const sheets = await readPdfSheets(
      await downloadUploadedPdf(async () => (await getEssay(account, essay.id)).pdfKey),
    );
    const textsWithoutPageNumber = sheets.map(({ text }, index) => text.replace(new RegExp(`^${index + 1}`), ''));
    expect(textsWithoutPageNumber.join('')).toContain(removeWhiteSpace(body));
    expect(textsWithoutPageNumber).not.toContain('');
  });
}
