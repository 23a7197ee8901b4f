import { createEssay, finishEssay, startEssay } from '../../dev/client/essays.ts';
import { createChild, createStory, finishStory, startStory, waitForStory } from '../../dev/client/stories.ts';
import { failRequests, stallRequests } from '../support/apiFaults.ts';
import { expect, test } from '../support/fixtures.ts';
import { findText } from '../support/text.ts';

test('home and library with books', async ({ page, openApp, account, capture, language, t, family }) => {
  const child = await createChild(account, { name: family.childName });
  const sibling = await createChild(account, { name: family.siblingName, age: 8 });
  await startEssay(account, { language: 'ko', storytellerName: '할아버지' });
  await createStory(account, { childId: sibling.id, language, mood: 'calm' });
  await finishEssay(account, await createEssay(account, { language, storytellerName: family.grandmotherName }));
  const story = await finishStory(account, (await createStory(account, { childId: child.id, language })).id);
  const libraryTab = page.getByRole('tab', { name: t('common:tabs.library') });
  const cover = page.getByRole('button', { name: story.title }).locator('img').first();

  await openApp();
  await expect(cover).toBeVisible();
  await capture('home-books');
  await libraryTab.click();
  await expect(cover).toBeVisible();
  await capture('library-books');

  await page
    .getByRole('button', { name: t('library:menu.label', { title: story.title }) })
    .first()
    .click();
  await capture('library-menu');
  await page.getByRole('button', { name: t('common:delete') }).click();
  await expect(page.getByRole('button', { name: t('common:cancel') })).toBeVisible();
  await capture('library-delete');
  await page.getByRole('button', { name: t('common:cancel') }).click();

  await page.getByRole('radio', { name: t('library:type.essays') }).click();
  await capture('library-essays');
  await page.getByRole('button', { name: t('library:status.all') }).click();
  await capture('library-status');
  await page.getByRole('button', { name: t('common:close') }).click();

  await page.getByRole('button', { name: t('library:search.open') }).click();
  await page.getByRole('textbox', { name: t('library:search.label') }).fill(family.unmatchedSearchTerm);
  await expect(findText(page, t('library:noMatches.title'))).toBeVisible();
  await capture('library-no-matches');

  await openApp({ isOffline: true });
  await expect(cover).toBeVisible();
  await capture('home-offline');
  await libraryTab.click();
  await expect(cover).toBeVisible();
  await capture('library-offline');
});

test('library with long names and unfinished books', async ({
  page,
  openApp,
  account,
  inference,
  capture,
  language,
  t,
  family,
}) => {
  const child = await createChild(account, { name: family.longChildName });
  await createStory(account, { childId: child.id, language });
  await startEssay(account, { language, storytellerName: family.longStorytellerName });
  const clearFault = inference.injectFault('story_pages', 'refusal');
  const { id } = await startStory(account, { childId: child.id, language });
  await waitForStory(account, id, (story) => story.status === 'failed');
  clearFault();
  inference.holdReplies('story_pages');
  await startStory(account, { childId: child.id, language });

  await openApp();
  await page.getByRole('tab', { name: t('common:tabs.library') }).click();
  await expect(page.getByRole('button', { name: t('library:badge.generating') })).toBeVisible();
  await capture('library-long');
});

const stateSetups = {
  empty: { prepare: async () => {}, role: 'button', key: 'library:empty.action' },
  loading: { prepare: stallRequests, role: 'progressbar', key: 'common:loading' },
  error: { prepare: failRequests, role: 'button', key: 'common:retry' },
} as const;

for (const [state, { prepare, role, key }] of Object.entries(stateSetups)) {
  test(`home and library: ${state}`, async ({ page, openApp, capture, t }) => {
    const marker = page.getByRole(role, { name: t(key) });
    await prepare(page, '/library');
    await openApp();
    await marker.scrollIntoViewIfNeeded();
    await capture(`home-${state}`);

    await page.getByRole('tab', { name: t('common:tabs.library') }).click();
    await expect(marker).toBeVisible();
    await capture(`library-${state}`);
  });
}
