import { getEssay } from '../../dev/client/essays.ts';
import { expect, listEssays, MICROPHONE, test, transcripts } from '../support/essayFixtures.ts';

const GENERATION_TIMEOUT_MS = 90_000;

test('acceptance 7: two clips of 300 words become an essay that can be compared with the transcript', async ({
  page,
  account,
  inference,
  openApp,
  startNewEssay,
  recordClip,
}) => {
  inference.transcript = `${transcripts.en} That is all I remember.`;
  await openApp(MICROPHONE);
  await startNewEssay();
  await recordClip();
  await recordClip();
  await expect(page.getByText('Saved', { exact: true })).toHaveCount(2);
  const [item] = await listEssays(account);
  expect((await getEssay(account, String(item?.id))).transcriptWordCount).toBeGreaterThanOrEqual(300);

  await page.getByRole('button', { name: 'Write essay' }).click();

  const body = page.getByRole('textbox', { name: 'Essay text' });
  await expect(body).toHaveValue(/persimmon tree/, { timeout: GENERATION_TIMEOUT_MS });
  await expect(body).not.toHaveValue(/you know/);

  await page.getByRole('tab', { name: 'Compare' }).click();
  await expect(page.getByText(/% your own words/)).toBeVisible();
  await expect(page.getByText(/^\W*you know\W*$/).first()).toHaveCSS('text-decoration-line', 'line-through');

  await page.getByRole('tab', { name: 'Essay', exact: true }).click();
  await expect(body).toBeVisible();
});
