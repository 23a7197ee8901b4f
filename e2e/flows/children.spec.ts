import { readData } from '../../dev/client/account.ts';
import { expect, test } from '../support/storyFixtures.ts';

test('children: a new parent gets from Home to a first book through the profile form', async ({
  page,
  openNewStory,
}) => {
  await openNewStory();

  await page.getByLabel('Name', { exact: true }).fill('민준');
  await page.getByLabel('Age', { exact: true }).fill('４');
  await page.getByRole('checkbox', { name: 'Space' }).click();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('radio', { name: 'Calm' }).click();
  await page.getByRole('button', { name: 'Generate' }).click();

  await expect(page.getByLabel('Text of page 1')).toHaveValue(/민준/);
});

test('children: a profile added from New Story becomes its hero', async ({ page, child, openNewStory }) => {
  await openNewStory();
  await expect(page.getByText(`How does ${child.name} feel today?`)).toBeVisible();

  await page.getByRole('button', { name: 'Add a child' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Leo');
  await page.getByLabel('Age', { exact: true }).fill('8');
  await page.getByLabel('Something else').fill('kites');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('How does Leo feel today?')).toBeVisible();
});

test('children: deleting a profile deletes its stories', async ({ page, account, story, openApp }) => {
  await openApp();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Children' }).click();
  await page.getByRole('button', { name: `Edit ${story.childName}` }).click();

  await page.getByRole('button', { name: 'Delete profile' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Who is the hero?')).toBeVisible();
  expect((await readData(account.client.GET('/library'))).items).toEqual([]);
});

test('children: Leave discards an unsaved profile', async ({ page, openNewStory }) => {
  await openNewStory();
  await page.getByLabel('Name', { exact: true }).fill('Leo');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Leave', exact: true }).click();

  await expect(page.getByText('What shall we make?')).toBeVisible();
});
