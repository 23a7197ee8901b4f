import { readData, uploadMedia } from '../../dev/client/account.ts';
import { createEssay, getEssay, startEssay, waitForEssay } from '../../dev/client/essays.ts';
import { createChimeWav } from '../../dev/inference/speech.ts';
import { FAULT_STATES } from '../support/apiFaults.ts';
import { expect, test, transcripts } from '../support/essayFixtures.ts';
import { findText } from '../support/text.ts';

test('an essay from writing to its PDF', async ({
  page,
  t,
  account,
  language,
  inference,
  openBook,
  pressButton,
  capture,
  family,
}) => {
  const storytellerName = family.storytellerName;
  const { id } = await startEssay(account, { language, storytellerName, clipTexts: [] });
  const audioKey = await uploadMedia(account, createChimeWav(8), 'wav');
  await readData(account.client.POST('/essays/{id}/clips', { params: { path: { id } }, body: { audioKey } }));
  await waitForEssay(account, id, (essay) => essay.transcriptWordCount > 0);
  await openBook(storytellerName);

  const removeFault = inference.injectFault('essay_section', 'refusal');
  await pressButton('essays:write.action');
  await expect(findText(page, t('essays:failure.title'))).toBeVisible();
  await capture('essay-failed');
  removeFault();
  const releaseSection = inference.holdReplies('essay_section');
  await pressButton('common:retry');
  await expect(findText(page, t('essays:generating.title'))).toBeVisible();
  await capture('essay-generating');
  releaseSection();

  await expect(findText(page, t('essays:editor.hint'))).toBeVisible();
  await capture('essay-editor');
  await page.getByRole('tab', { name: t('essays:editor.tabs.comparison') }).click();
  await expect(findText(page, t('essays:comparison.explanation'))).toBeVisible();
  await capture('essay-comparison');
  await page.getByRole('tab', { name: t('essays:editor.tabs.essay'), exact: true }).click();

  await pressButton('common:more');
  await capture('essay-actions');
  await page.getByRole('button', { name: t('essays:versions.title') }).click();
  await expect(findText(page, t('essays:versions.empty.title'))).toBeVisible();
  await capture('essay-versions-empty');
  await pressButton('common:close');

  await pressButton('essays:finish.action');
  await capture('essay-finishing');
  await pressButton('essays:finish.complete.confirm');
  await expect(page.getByTestId('pdf-page').first()).toBeVisible();
  await capture('essay-pdf');
  await pressButton('common:back');
  await capture('essay-finished');
});

test('editing an essay', async ({
  page,
  t,
  account,
  language,
  stack,
  openApp,
  pressButton,
  setOffline,
  capture,
  family,
}) => {
  const { id, title } = await createEssay(account, { language, storytellerName: family.storytellerName });
  const body = page.getByRole('textbox', { name: t('essays:editor.bodyField.label') });
  const essayUrl = `${stack.api.url}/essays/${id}`;
  const response = Promise.withResolvers<void>();
  await page.route(essayUrl, (route) => response.promise.then(() => route.abort()));
  await openApp();
  await page.getByRole('button', { name: title }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('essay-loading');
  response.resolve();
  await expect(page.getByRole('button', { name: t('common:retry') })).toBeVisible();
  await capture('essay-error');
  await page.unroute(essayUrl);
  await pressButton('common:retry');

  await expect(body).toBeVisible();
  await setOffline(true);
  await body.fill(transcripts[language]);
  await capture('essay-offline');
  const edit = {
    title,
    body: transcripts[language].slice(0, 80),
    baseRevision: (await getEssay(account, id)).revision,
  };
  await readData(account.client.PUT('/essays/{id}/text', { params: { path: { id } }, body: edit }));
  await setOffline(false);
  await findText(page, t('unsentWork:conflict.title')).scrollIntoViewIfNeeded();
  await capture('essay-conflict');
  await pressButton('unsentWork:conflict.choose');
  await capture('essay-conflict-choice');
  await pressButton('unsentWork:conflict.local.keep');

  await pressButton('essays:editor.refine');
  await expect(body).not.toHaveValue(transcripts[language]);
  await pressButton('common:more');
  await page.getByRole('button', { name: t('essays:versions.title') }).click();
  await expect(findText(page, t('essays:versions.explanation'))).toBeVisible();
  await capture('essay-versions');
  await pressButton('common:close');

  await pressButton('common:textSize.title');
  await page.getByRole('radio', { name: t('common:textSize.extraLarge') }).click();
  await capture('essay-text-size');
  await pressButton('common:close');
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('essay-extra-large');
});

for (const { state, interceptRequests, findMarker } of FAULT_STATES) {
  test(`essay comparison: ${state}`, async ({ page, t, account, language, openBook, capture }) => {
    const { id, title } = await createEssay(account, { language });
    await interceptRequests(page, `/essays/${id}/comparison`);
    await openBook(title);
    await page.getByRole('tab', { name: t('essays:editor.tabs.comparison') }).click();
    await expect(findMarker(page, t)).toBeVisible();
    await capture(`essay-comparison-${state}`);
  });
}
