import { verifyGuardian } from '../../dev/client/guardian.ts';
import { createChild } from '../../dev/client/stories.ts';
import { FAULT_STATES } from '../support/apiFaults.ts';
import { drawPortrait, expect, test } from '../support/guardianFixtures.ts';
import { findText } from '../support/text.ts';

test.beforeEach(({ account }) => verifyGuardian(account));

test('photo picker', async ({ page, t, child, createPhoto, openNewStory, pressButton, pickPhoto, capture }) => {
  await createPhoto();
  await createPhoto(child.id);
  await openNewStory();
  await page.getByRole('button', { name: t('photos:row.add') }).click();
  const savedPhoto = page.getByRole('radio', { name: t('photos:photoOf', { name: child.name }) });
  await expect(savedPhoto.locator('img')).toBeAttached();
  await capture('photo-picker-default');

  await page.evaluate(() => Object.assign(window.dotoriPreview ?? {}, { cameraPermission: 'denied', faceCount: 3 }));
  await pressButton('photos:picker.camera');
  await expect(findText(page, t('photos:denied.title'))).toBeVisible();
  await capture('photo-picker-denied');

  await pickPhoto(await drawPortrait());
  await expect(findText(page, t('errors:face_count_invalid.message'))).toBeVisible();
  await capture('photo-picker-group');

  await savedPhoto.click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await findText(page, t('photos:row.chosen'), { exact: true }).scrollIntoViewIfNeeded();
  await capture('new-story-photo');
});

test('photos', async ({ page, t, account, child, createPhoto, openApp, openSetting, pressButton, capture, family }) => {
  const longNamedChild = await createChild(account, { name: family.longChildName });
  for (const childId of [longNamedChild.id, undefined, child.id]) await createPhoto(childId);
  await openApp();
  await openSetting('settings:guardian.photos');
  await expect(
    page.getByRole('img', { name: t('photos:photoOf', { name: child.name }) }).locator('img'),
  ).toBeAttached();
  await capture('photos-default');

  await pressButton('photos:deleteOne.label', { name: child.name });
  await capture('photos-delete');
  await pressButton('common:cancel');

  await pressButton('photos:revoke.label');
  await capture('photos-revoke');
  await pressButton('common:cancel');

  await page.evaluate(() => window.dotoriControls.setOffline(true));
  await capture('photos-offline');
});

test('photos: empty', async ({ page, t, openApp, openSetting, capture }) => {
  await openApp();
  await openSetting('settings:guardian.photos');
  await expect(findText(page, t('photos:empty.title'))).toBeVisible();
  await capture('photos-empty');
});

for (const { state, interceptRequests, findMarker } of FAULT_STATES) {
  test(`photos: ${state}`, async ({ page, t, openApp, openSetting, capture }) => {
    await interceptRequests(page, '/photos');
    await openApp();
    await openSetting('settings:guardian.photos');
    await expect(findMarker(page, t)).toBeVisible();
    await capture(`photos-${state}`);
  });
}
