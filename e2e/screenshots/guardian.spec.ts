import type { Page } from '@playwright/test';

import { GUARDIAN_PIN, verifyGuardian } from '../../dev/client/guardian.ts';
import { FAULT_STATES } from '../support/apiFaults.ts';
import { expect, test } from '../support/guardianFixtures.ts';
import { findText } from '../support/text.ts';

/** In a browser, expo-checkbox labels the input's wrapper. On a phone they are one element. */
async function moveCheckboxLabel(page: Page): Promise<void> {
  await page.getByRole('checkbox').evaluate((input) => {
    input.ariaLabel = input.parentElement?.ariaLabel ?? null;
    input.parentElement?.removeAttribute('aria-label');
  });
}

test('guardian verification', async ({ page, t, openApp, pressButton, answerGate, chooseNewPin, capture }) => {
  await openApp();
  await page.getByRole('tab', { name: t('common:tabs.moods') }).click();
  await expect(findText(page, t('guardian:invitation.title'))).toBeVisible();
  await capture('pin-gate-unverified');

  await pressButton('guardian:invitation.action');
  await expect(page.getByRole('textbox', { name: t('guardian:gate.birthYear') })).toBeVisible();
  await capture('verification-gate');

  await page.getByRole('textbox', { name: t('guardian:gate.birthYear') }).fill('2020');
  await page.getByRole('textbox', { name: /×/ }).fill('1');
  await pressButton('common:continue');
  await capture('verification-invalid');

  await answerGate();
  await page.getByLabel(t('guardian:newPin.label'), { exact: true }).fill('25');
  await capture('verification-pin');

  await page.getByLabel(t('guardian:newPin.label'), { exact: true }).fill('2581');
  await page.getByLabel(t('guardian:newPin.repeatLabel')).fill('2580');
  await capture('verification-pin-mismatch');

  await chooseNewPin(GUARDIAN_PIN);
  await moveCheckboxLabel(page);
  await capture('verification-consent');

  await page.getByRole('checkbox').check();
  await capture('verification-consent-ticked');

  await page.evaluate(() => window.dotoriControls.setOffline(true));
  await capture('verification-offline');
});

for (const { state, interceptRequests, findMarker } of FAULT_STATES) {
  test(`guardian verification: ${state}`, async ({ page, t, openApp, openSetting, capture }) => {
    await interceptRequests(page, '/guardian/challenge');
    await openApp();
    await openSetting('settings:guardian.verify');
    await expect(page.getByRole('img', { name: t('guardian:verification.step', { step: 1, total: 3 }) })).toBeVisible();
    await expect(findMarker(page, t)).toBeVisible();
    await capture(`verification-${state}`);
  });
}

test('PIN gate', async ({ page, t, account, openApp, enterPin, pressButton, chooseNewPin, capture }) => {
  await verifyGuardian(account);
  await openApp();
  await page.getByRole('tab', { name: t('common:tabs.moods') }).click();
  await enterPin('25');
  await capture('pin-gate-default');

  await enterPin('0000');
  await expect(findText(page, t('errors:wrong_pin.message'))).toBeVisible();
  await capture('pin-gate-wrong');

  for (let attempt = 0; attempt < 3; attempt += 1) {
    await account.client.POST('/guardian/unlock', { body: { pin: '0000' } });
  }
  await enterPin('0000');
  await expect(findText(page, t('errors:pin_locked.message'))).toBeVisible();
  await capture('pin-gate-locked');

  await pressButton('guardian:unlock.forgotten');
  await capture('pin-reset-new');

  await chooseNewPin('1379');
  await capture('pin-reset-send');

  await pressButton('guardian:code.send');
  await page.getByLabel(t('guardian:code.label'), { exact: true }).fill('000000');
  await expect(findText(page, t('errors:invalid_code.message'))).toBeVisible();
  await capture('pin-reset-wrong-code');
});

test('change PIN', async ({ page, t, account, openApp, openSetting, enterPin, capture }) => {
  await verifyGuardian(account);
  await openApp();
  await openSetting('settings:guardian.changePin');
  await capture('change-pin-current');

  await enterPin();
  await expect(findText(page, t('guardian:change.newTitle'), { exact: true })).toBeVisible();
  await capture('change-pin-new');

  await page.evaluate(() => window.dotoriControls.setOffline(true));
  await capture('change-pin-offline');
});

test('photo consent of a verified guardian', async ({
  page,
  t,
  account,
  openApp,
  openSetting,
  pressButton,
  capture,
}) => {
  await verifyGuardian(account, { photoConsent: false });
  await openApp();
  await openSetting('settings:guardian.photos');
  await expect(findText(page, t('photos:blocked.title'))).toBeVisible();
  await capture('photos-blocked');

  await pressButton('photos:blocked.action');
  await moveCheckboxLabel(page);
  await capture('photo-consent-default');

  await page.getByRole('checkbox').check();
  await pressButton('guardian:consent.agree');
  await expect(page.getByLabel(t('guardian:unlock.label'), { exact: true })).toBeVisible();
  await capture('unlock-sheet-pin');
});
