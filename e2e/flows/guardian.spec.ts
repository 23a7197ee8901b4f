import { GUARDIAN_PIN, verifyGuardian } from '../../dev/client/guardian.ts';
import { expect, test } from '../support/guardianFixtures.ts';

const NEW_PIN = '1379';

test.beforeEach(async ({ page, t, account, openApp }) => {
  await verifyGuardian(account);
  await openApp();
  await page.getByRole('tab', { name: t('common:tabs.moods') }).click();
});

test('guardian: the fifth wrong PIN starts a lock-out', async ({ page, t, enterPin, account }) => {
  for (let attempt = 0; attempt < 4; attempt += 1) {
    await account.client.POST('/guardian/unlock', { body: { pin: '0000' } });
  }

  await enterPin('0000');

  await expect(page.getByText(t('errors:pin_locked.message'))).toBeVisible();
  await expect(page.getByLabel(t('guardian:unlock.label'))).toBeHidden();
});

test('guardian: a forgotten PIN is replaced with a mailed code', async ({
  page,
  t,
  pressButton,
  chooseNewPin,
  enterMailedCode,
  account,
}) => {
  await pressButton('guardian:unlock.forgotten');
  await chooseNewPin(NEW_PIN);
  await enterMailedCode();

  await expect(page.getByText(t('moods:notEnough.title'))).toBeVisible();
  const { response } = await account.client.POST('/guardian/unlock', { body: { pin: NEW_PIN } });
  expect(response.status).toBe(200);
});

test('guardian: a changed PIN replaces the old one', async ({
  page,
  t,
  openSetting,
  enterPin,
  chooseNewPin,
  account,
}) => {
  await openSetting('settings:guardian.changePin');
  await enterPin();
  await chooseNewPin(NEW_PIN);

  await expect(page.getByText(t('guardian:change.done'))).toBeVisible();
  const { error } = await account.client.POST('/guardian/unlock', { body: { pin: GUARDIAN_PIN } });
  expect(error?.code).toBe('wrong_pin');
});

test('guardian: going to the background locks the app and the session', async ({ page, t, enterPin, account }) => {
  await enterPin();
  await expect(page.getByText(t('moods:notEnough.title'))).toBeVisible();

  await page.evaluate(() => window.dotoriControls.setForeground(false));

  await expect(page.getByLabel(t('guardian:unlock.label'))).toBeVisible();
  await expect.poll(async () => (await account.client.GET('/guardian')).data?.unlockedUntil).toBeNull();
});

test('guardian: the PIN opens the report after a cold start offline', async ({ page, t, enterPin, openApp }) => {
  await enterPin();
  await expect(page.getByText(t('moods:notEnough.title'))).toBeVisible();
  await openApp({ isOffline: true });
  await page.getByRole('tab', { name: t('common:tabs.moods') }).click();

  await enterPin();

  await expect(page.getByText(t('moods:notEnough.title'))).toBeVisible();
});
