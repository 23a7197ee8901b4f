import { readData } from '../../dev/client/account.ts';
import { verifyGuardian } from '../../dev/client/guardian.ts';
import { formatLocalDate, getStory } from '../../dev/client/stories.ts';
import { expect, test } from '../support/storyFixtures.ts';

test('acceptance 2: a happy idea for Mina becomes a ready six-page story and one mood entry', async ({
  page,
  account,
  child,
  openNewStory,
}) => {
  await openNewStory();

  await page.getByRole('radio', { name: 'Happy' }).click();
  await page.getByLabel('Today’s idea').fill('A dinosaur who wants to visit the moon');
  await page.getByRole('button', { name: 'Generate' }).click();

  await expect(page.getByLabel('Text of page 1')).toHaveValue(/Mina/);
  await expect(page.getByRole('tablist', { name: 'Pages' }).getByRole('tab')).toHaveCount(6);

  await verifyGuardian(account);
  const today = formatLocalDate();
  const entries = await readData(account.client.GET('/moods', { params: { query: { from: today, to: today } } }));
  expect(entries).toMatchObject([{ childId: child.id, mood: 'happy', date: today }]);

  const story = await getStory(account, String(entries[0]?.story?.id));
  expect(story).toMatchObject({ status: 'ready', idea: 'A dinosaur who wants to visit the moon' });
  expect(Math.max(...story.pages.map(({ wordCount }) => wordCount))).toBeLessThanOrEqual(60);
});
