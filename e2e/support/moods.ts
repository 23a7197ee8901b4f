import type { Page } from '@playwright/test';

import type { Account } from '../../dev/client/account.ts';
import { GUARDIAN_PIN } from '../../dev/client/guardian.ts';
import { createStory, formatLocalDate } from '../../dev/client/stories.ts';
import type { Translate } from './fixtures.ts';

type StoryFields = Parameters<typeof createStory>[1];

/** Makes a story per mood, one a day from this week's Monday. Days that have not come yet fall on today. */
export async function createWeekOfMoods(
  account: Account,
  fields: StoryFields,
  moods: NonNullable<StoryFields['mood']>[],
) {
  const daysSinceMonday = (new Date().getDay() + 6) % 7;
  for (const [index, mood] of moods.entries()) {
    const date = new Date();
    date.setDate(date.getDate() - Math.max(daysSinceMonday - index, 0));
    await createStory(account, { ...fields, mood, localDate: formatLocalDate(date) });
  }
}

export async function openMoodReport(page: Page, t: Translate): Promise<void> {
  await page.getByRole('tab', { name: t('common:tabs.moods') }).click();
  await page.getByLabel(t('guardian:unlock.label')).fill(GUARDIAN_PIN);
}
