import { verifyGuardian } from '../../dev/client/guardian.ts';
import { createChild } from '../../dev/client/stories.ts';
import { failRequests, stallRequests } from '../support/apiFaults.ts';
import { expect, test } from '../support/fixtures.ts';
import { createWeekOfMoods, openMoodReport } from '../support/moods.ts';
import { findText } from '../support/text.ts';

test.beforeEach(({ account }) => verifyGuardian(account));

test('mood report', async ({ page, openApp, account, capture, language, t, family }) => {
  const child = await createChild(account, { name: family.childName });
  const sibling = await createChild(account, { name: family.longChildName, appearance: null });
  await createWeekOfMoods(account, { childId: child.id, language }, ['sad', 'calm', 'calm', 'sad', 'calm']);
  await createWeekOfMoods(account, { childId: sibling.id, language }, ['happy', 'scared']);
  const summary = page.getByRole('heading', { name: t('moods:summary.top.calm') });

  await openApp();
  await openMoodReport(page, t);
  await expect(summary).toBeVisible();
  await capture('moods-week');

  await page.getByRole('tab', { name: t('moods:period.month.name'), exact: true }).click();
  await findText(page, t('moods:question.title')).scrollIntoViewIfNeeded();
  await capture('moods-month');
  await page.mouse.wheel(0, 2000);
  await expect(summary).not.toBeInViewport();
  await capture('moods-stories');

  await page.getByRole('tab', { name: t('moods:period.week.name'), exact: true }).click();
  await page.getByRole('button', { name: t('moods:child.current', { name: child.name }) }).click();
  await capture('moods-children');
  await page.getByRole('radio', { name: sibling.name }).click();
  await expect(findText(page, t('moods:question.happy'))).toBeVisible();
  await capture('moods-tie');

  await openApp({ isOffline: true });
  await openMoodReport(page, t);
  await expect(summary).toBeVisible();
  await capture('moods-offline');
});

const stateSetups = {
  empty: { prepare: async () => {}, role: 'heading', key: 'moods:notEnough.title' },
  loading: { prepare: stallRequests, role: 'progressbar', key: 'common:loading' },
  error: { prepare: failRequests, role: 'button', key: 'common:retry' },
} as const;

for (const [state, { prepare, role, key }] of Object.entries(stateSetups)) {
  test(`mood report: ${state}`, async ({ page, openApp, account, capture, t, family }) => {
    await createChild(account, { name: family.childName });
    await prepare(page, '/moods');
    await openApp();
    await openMoodReport(page, t);
    await expect(page.getByRole('tablist', { name: t('moods:period.label') })).toBeVisible();
    await expect(page.getByRole(role, { name: t(key) })).toBeVisible();
    await capture(`moods-${state}`);
  });
}

test('mood report with no child', async ({ page, openApp, capture, t }) => {
  await openApp();
  await openMoodReport(page, t);
  await expect(findText(page, t('moods:notEnough.noChild'))).toBeVisible();
  await capture('moods-no-child');
});
