import { createEmailAddress } from '../../dev/client/account.ts';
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

test('home: a new parent gets from sign-in to a first book with no detour', async ({ page, openApp, stack, t }) => {
  const email = createEmailAddress();
  await openApp({ isSignedIn: false });
  await page.getByLabel('Your email').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('Sign-in code').fill(await stack.inbox.takeCode(email));

  await page.getByRole('button', { name: 'Create your first book' }).click();
  await page.getByRole('textbox', { name: t('children:form.name'), exact: true }).fill('Mina');
  await page.getByRole('textbox', { name: t('children:form.age'), exact: true }).fill('5');
  await page.getByRole('checkbox', { name: 'Space' }).click();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('radio', { name: 'Happy' }).click();
  await page.getByRole('button', { name: 'Generate' }).click();

  await expect(page.getByLabel('Text of page 1')).toHaveValue(/Mina/);
});
