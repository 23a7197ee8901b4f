import { verifyGuardian } from '../../dev/client/guardian.ts';
import { createChild } from '../../dev/client/stories.ts';
import { expect, test } from '../support/fixtures.ts';
import { createWeekOfMoods, openMoodReport } from '../support/moods.ts';

test('acceptance 10: the weekly report counts 3 calm and 2 sad, with calm on top', async ({
  page,
  openApp,
  account,
  t,
}) => {
  const child = await createChild(account);
  await createWeekOfMoods(account, { childId: child.id }, ['calm', 'sad', 'calm', 'sad', 'calm']);
  await verifyGuardian(account);
  await account.client.POST('/guardian/lock');
  await openApp();

  await openMoodReport(page, t);

  await expect(page.getByRole('tab', { name: 'Week' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('img', { name: 'Calm: 3' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Sad: 2' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Mostly calm' })).toBeVisible();
});
