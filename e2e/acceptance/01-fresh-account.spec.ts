import { createEmailAddress } from '../../dev/client/account.ts';
import { expect, test } from '../support/fixtures.ts';

test('acceptance 1: a newly signed-up user has an empty Library', async ({ page, openApp, stack }) => {
  const email = createEmailAddress();
  await openApp({ isSignedIn: false });
  await page.getByLabel('Your email').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('Sign-in code').fill(await stack.inbox.takeCode(email));

  await page.getByRole('tab', { name: 'Library' }).click();

  await expect(page.getByRole('heading', { name: 'No books yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Options for/ })).toHaveCount(0);
});
