import type { Page } from '@playwright/test';

import { type Account, readData } from '../../dev/client/account.ts';
import { createEssay, getEssay, startEssay } from '../../dev/client/essays.ts';
import { expect, listEssays, MICROPHONE, test } from '../support/essayFixtures.ts';

const UNTITLED_ESSAY = 'Grandma’s memories';

/** Lists the clips of every essay of the account: a recording as `audio`, a typed memory as its text. */
async function listClips(account: Account): Promise<string[]> {
  const essays = await Promise.all((await listEssays(account)).map(({ id }) => getEssay(account, id)));
  return essays.flatMap(({ clips }) => clips.map((clip) => (clip.audioKey === null ? clip.transcript : 'audio')));
}

/** Waits until the phone has stored `count` unsent items. */
async function waitForQueueLength(page: Page, account: Account, count: number): Promise<void> {
  const key = `preference.account.${account.id}.syncJournal`;
  const readJournal = () => page.evaluate((name) => JSON.parse(localStorage.getItem(name) ?? '[]') as unknown[], key);
  await expect.poll(readJournal).toHaveLength(count);
}

test('an essay started offline survives a restart and is sent once, in order', async ({
  page,
  account,
  openApp,
  startNewEssay,
  recordClip,
  typeMemory,
  setOffline,
  family,
}) => {
  await openApp({ ...MICROPHONE, isOffline: true });
  await startNewEssay();
  await recordClip();
  await typeMemory('Typed offline.');
  await waitForQueueLength(page, account, 3);

  await openApp({ isOffline: true });
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('button', { name: family.storytellerName }).click();
  await expect(page.getByText('Safe on this phone')).toHaveCount(2);
  await setOffline(false);

  await expect(page.getByText('Saved', { exact: true })).toHaveCount(2);
  expect(await listClips(account)).toEqual(['audio', 'Typed offline.']);
});

test('an offline edit survives a restart and is saved later', async ({
  page,
  account,
  openApp,
  openBook,
  setOffline,
}) => {
  const { id, title } = await createEssay(account);
  const body = page.getByRole('textbox', { name: 'Essay text' });
  await openBook(title);
  await expect(body).toBeVisible();
  await setOffline(true);
  await body.fill('Edited offline.');
  await waitForQueueLength(page, account, 1);

  await openApp({ isOffline: true });
  await page.getByRole('button', { name: title }).click();
  await expect(body).toHaveValue('Edited offline.');
  await setOffline(false);

  await expect.poll(async () => (await getEssay(account, id)).body).toBe('Edited offline.');
});

test('a recording that a kill interrupts is recovered', async ({
  page,
  account,
  openApp,
  startNewEssay,
  pressButton,
}) => {
  await openApp(MICROPHONE);
  await startNewEssay();
  await pressButton('essays:recorder.record');
  await expect(page.getByRole('timer')).not.toContainText(/^0:0[01]/);

  await openApp();

  await expect.poll(() => listClips(account)).toEqual(['audio']);
});

test('a refused recording blocks no other clip and can be shared', async ({
  page,
  account,
  openApp,
  startNewEssay,
  recordClip,
  typeMemory,
  setOffline,
  pressButton,
}) => {
  await openApp({ recordingSample: Buffer.from('not audio '.repeat(500)).toString('base64'), isOffline: true });
  await startNewEssay();
  await recordClip();
  await typeMemory('Typed afterwards.');

  await setOffline(false);

  await expect.poll(() => listClips(account)).toEqual(['Typed afterwards.']);
  await pressButton('common:share');
  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toContainText('.wav');
});

test('work for an essay that was deleted elsewhere is kept in a new one', async ({
  page,
  account,
  openApp,
  recordClip,
  typeMemory,
  setOffline,
  pressButton,
}) => {
  const { id } = await startEssay(account, { clipTexts: [] });
  await openApp(MICROPHONE);
  await page.getByRole('button', { name: UNTITLED_ESSAY }).click();
  await expect(page.getByRole('button', { name: 'Start recording' })).toBeVisible();
  await setOffline(true);
  await recordClip();
  await typeMemory('Typed offline.');
  await readData(account.client.DELETE('/essays/{id}', { params: { path: { id } } }));
  await setOffline(false);

  await expect(page.getByText('This essay was deleted')).toBeVisible();
  await pressButton('unsentWork:keepInNewEssay');
  await page.getByRole('textbox').fill('Grandma');
  await pressButton('essays:start.action');

  await expect.poll(() => listClips(account)).toEqual(['audio', 'Typed offline.']);
});

test('a 401 returns to Welcome, and unsent work is sent after the next sign-in', async ({
  page,
  account,
  stack,
  openApp,
  startNewEssay,
  typeMemory,
  setOffline,
  pressButton,
  family,
}) => {
  await openApp({ isOffline: true });
  await startNewEssay();
  await typeMemory('Typed before the session ended.');
  await readData(account.client.POST('/auth/sign-out'));

  await setOffline(false);
  await page.getByRole('textbox', { name: 'Your email' }).fill(account.email);
  await pressButton('auth:email.submit');
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(await stack.inbox.takeCode(account.email));

  await page.getByRole('button', { name: `${family.storytellerName}’s memories` }).click();
  await expect(page.getByRole('group', { name: 'Clip 1' })).toContainText('SavedTyped before the session ended.');
});

test('an unreachable server keeps the essay on screen and offers a retry', async ({
  page,
  account,
  stack,
  openBook,
}) => {
  const { title, body } = await createEssay(account);
  await openBook(title);
  await expect(page.getByRole('textbox', { name: 'Essay text' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.route(`${stack.api.url}/**`, (route) => route.abort());

  await page.getByRole('button', { name: title }).click();

  await expect(page.getByRole('textbox', { name: 'Essay text' })).toHaveValue(body);
  await expect(page.getByRole('button', { name: 'Reconnect' })).toBeVisible();
});
