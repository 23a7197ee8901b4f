import { createChild } from '../../dev/client/stories.ts';
import { expect, test } from '../support/fixtures.ts';

test('home: a returning parent generates a story in three taps', async ({ page, openApp, account }) => {
  await createChild(account);
  await openApp();

  await page.getByRole('button', { name: /^Kids/ }).click();
  await page.getByRole('radio', { name: 'Happy' }).click();
  await page.getByRole('button', { name: 'Generate' }).click();

  await expect.poll(async () => (await account.client.GET('/library')).data?.items).toHaveLength(1);
});

test('home: the first book starts at the child form', async ({ page, openApp, t }) => {
  await openApp();

  await page.getByRole('button', { name: 'Create your first book' }).click();

  await expect(page.getByRole('textbox', { name: t('children:form.name'), exact: true })).toBeVisible();
});
