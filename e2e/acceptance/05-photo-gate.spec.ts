import { GUARDIAN_PIN } from '../../dev/client/guardian.ts';
import { createChild } from '../../dev/client/stories.ts';
import { expect, test } from '../support/guardianFixtures.ts';

test('acceptance 5: Add photo opens guardian verification, and then the photo picker', async ({
  page,
  t,
  account,
  openNewStory,
  answerGate,
  chooseNewPin,
  pressButton,
}) => {
  await createChild(account);
  await openNewStory();

  await page.getByRole('button', { name: t('photos:row.add') }).click();
  await expect(page.getByRole('heading', { name: t('guardian:verification.title') })).toBeVisible();

  await answerGate();
  await chooseNewPin(GUARDIAN_PIN);
  await page.getByRole('checkbox').check();
  await pressButton('guardian:consent.agree');

  const picker = page.getByRole('dialog', { name: t('photos:picker.title') });
  await expect(picker.getByRole('button', { name: t('photos:picker.camera') })).toBeVisible();
  await expect(picker.getByRole('button', { name: t('photos:picker.library') })).toBeVisible();
});
