import { createEmailAddress } from '../../dev/client/account.ts';
import { expect, test } from '../support/fixtures.ts';

test('sign-in: the language picked on Welcome survives a restart', async ({ page, openApp }) => {
  await openApp({ isSignedIn: false });
  await page.getByRole('radio', { name: '한국어' }).click();

  await openApp({ isSignedIn: false });

  await expect(page.getByRole('button', { name: '인증번호 받기' })).toBeVisible();
});

test('sign-in: a wrong code is refused and a new code then works', async ({ page, openApp, stack, t }) => {
  const email = createEmailAddress();
  await openApp({ isSignedIn: false });
  await page.getByLabel('Your email').fill(` ${email.toUpperCase()} `);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  const firstCode = await stack.inbox.takeCode(email);

  await page.getByLabel('Sign-in code').fill(firstCode === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText(t('errors:invalid_code.message'));
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByLabel('Sign-in code')).toBeEmpty();
  await page.getByLabel('Sign-in code').fill(await stack.inbox.takeCode(email));

  await expect(page.getByRole('heading', { name: 'What shall we make?' })).toBeVisible();
});
