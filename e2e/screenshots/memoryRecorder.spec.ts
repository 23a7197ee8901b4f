import type { Page } from '@playwright/test';

import { readData } from '../../dev/client/account.ts';
import { startEssay } from '../../dev/client/essays.ts';
import { expect, MICROPHONE, test, transcripts } from '../support/essayFixtures.ts';
import { findText } from '../support/text.ts';

function scrollToLastClip(page: Page): Promise<void> {
  return page
    .getByRole('group')
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('a new essay and its first recording', async ({
  page,
  t,
  language,
  inference,
  openApp,
  pressButton,
  capture,
  family,
}) => {
  await openApp({ ...MICROPHONE, dictationSegments: [transcripts[language]] });
  await page.getByRole('button', { name: t('home:senior.description') }).click();
  await expect(findText(page, t('essays:start.heading'))).toBeVisible();
  await capture('new-essay-empty');
  await pressButton('essays:start.action');
  await capture('new-essay-invalid');
  await page.getByRole('textbox').fill(family.storytellerName);
  await page.getByRole('radio', { name: t('common:topic.childhood') }).click();
  await capture('new-essay-filled');

  await pressButton('essays:start.action');
  await expect(findText(page, t('essays:recorder.invitation'))).toBeVisible();
  await capture('recorder-empty');
  await pressButton('essays:question.own');
  await capture('recorder-own-question');
  await pressButton('common:close');

  await pressButton('essays:recorder.record');
  await expect(page.getByRole('timer')).not.toContainText(/^0:0[01]/);
  await capture('recorder-recording');
  await pressButton('essays:recorder.pause');
  await capture('recorder-paused');
  await pressButton('common:back');
  await capture('recorder-leaving');
  await pressButton('essays:recorder.leave.cancelLabel');

  const releaseTranscript = inference.holdReplies('transcription');
  await pressButton('essays:recorder.stop');
  await expect(findText(page, t('essays:clip.state.transcribing'))).toBeVisible();
  await scrollToLastClip(page);
  await capture('recorder-transcribing');
  await pressButton('essays:write.action');
  await capture('recorder-waiting');
  await pressButton('essays:unreadyClips.inProgress.action');
  releaseTranscript();
  await expect(findText(page, t('essays:question.followUp'))).toBeVisible();
  await scrollToLastClip(page);
  await capture('recorder-clips');

  await pressButton('essays:clip.edit');
  await capture('recorder-editing-clip');
  await pressButton('essays:clip.delete.action');
  await expect(findText(page, t('essays:clip.delete.recordedMessage'))).toBeVisible();
  await capture('recorder-deleting-clip');
});

test('a denied microphone and typing', async ({
  page,
  t,
  language,
  openApp,
  startNewEssay,
  pressButton,
  capture,
  family,
}) => {
  await openApp({ microphonePermission: 'denied', dictationSegments: [] });
  await startNewEssay();
  await expect(findText(page, t('essays:microphoneDenied.title'))).toBeVisible();
  await capture('recorder-microphone-denied');

  await pressButton('essays:microphoneDenied.type');
  await page.getByRole('textbox').fill(transcripts[language].slice(0, 90));
  await capture('recorder-typing');
  await pressButton('essays:typing.save');
  await expect(findText(page, t('essays:clip.state.ready'), { exact: true })).toBeVisible();
  await scrollToLastClip(page);
  await capture('recorder-too-short');

  await page.getByRole('button', { name: family.storytellerName }).click();
  await capture('recorder-details');
  await pressButton('common:close');
  await pressButton('common:back');
  await page.getByRole('button', { name: t('home:senior.description') }).click();
  await expect(findText(page, t('essays:start.resume'))).toBeVisible();
  await capture('new-essay-returning');
});

test('recording problems', async ({
  page,
  t,
  inference,
  openApp,
  startNewEssay,
  recordClip,
  pressButton,
  setOffline,
  capture,
}) => {
  inference.injectFault('transcription', 'refusal');
  await openApp(MICROPHONE);
  await startNewEssay();
  await recordClip();
  await expect(findText(page, t('essays:clip.failureHint'))).toBeVisible();
  await scrollToLastClip(page);
  await capture('recorder-transcription-failed');

  await setOffline(true);
  await page.evaluate(() => Object.assign(window.dotoriPreview ?? {}, { recordingSample: btoa('noise '.repeat(500)) }));
  await recordClip();
  await scrollToLastClip(page);
  await capture('recorder-offline');
  await setOffline(false);
  await expect(findText(page, t('essays:clip.state.refused'), { exact: true })).toBeVisible();
  await scrollToLastClip(page);
  await capture('recorder-refused');

  await page.evaluate(() => Object.assign(window.dotoriPreview ?? {}, { availableBytes: 10_000_000 }));
  await pressButton('essays:recorder.record');
  await findText(page, t('essays:recorder.outcome.diskFull.message')).scrollIntoViewIfNeeded();
  await capture('recorder-disk-full');

  await pressButton('common:back');
  await expect(findText(page, t('unsentWork:banner.message'))).toBeVisible();
  await capture('home-unsent-work');
  await pressButton('unsentWork:banner.action');
  await capture('unsent-work-list');
  await pressButton('unsentWork:discard.action');
  await capture('unsent-work-discarding');
  await pressButton('unsentWork:discard.action');
  await expect(findText(page, t('unsentWork:empty.title'))).toBeVisible();
  await capture('unsent-work-empty');
});

test('a full essay that is deleted elsewhere', async ({
  page,
  t,
  account,
  language,
  openBook,
  typeMemory,
  setOffline,
  capture,
  family,
}) => {
  const storytellerName = family.storytellerName;
  const clipTexts = Array.from({ length: 29 }, () => transcripts[language]);
  const { id } = await startEssay(account, { language, storytellerName, clipTexts });
  await openBook(storytellerName);
  await expect(findText(page, t('essays:capacity.nearlyFull'))).toBeVisible();
  await capture('recorder-nearly-full');

  await setOffline(true);
  await typeMemory(transcripts[language]);
  await capture('recorder-full');
  await readData(account.client.DELETE('/essays/{id}', { params: { path: { id } } }));
  await setOffline(false);
  await expect(findText(page, t('essays:deleted.title'))).toBeVisible();
  await capture('essay-deleted');
});
