import { uploadMedia } from '../../dev/client/account.ts';
import { verifyGuardian } from '../../dev/client/guardian.ts';
import { drawPortrait, expect, test } from '../support/guardianFixtures.ts';

test('acceptance 12: revoking consent removes the photos and blocks uploads', async ({
  page,
  t,
  account,
  child,
  createPhoto,
  openApp,
  openNewStory,
  openSetting,
  pressButton,
  enterPin,
}) => {
  await verifyGuardian(account);
  const { storageKey } = await createPhoto(child.id);
  await createPhoto();
  await openApp();
  await openSetting('settings:guardian.photos');
  const photos = page.getByRole('img', { name: /^Photo of/ });
  await expect(photos).toHaveCount(2);

  await pressButton('photos:revoke.label');
  await pressButton('photos:revoke.confirm');
  await enterPin();

  await expect(page.getByText(t('photos:blocked.title'))).toBeVisible();
  await expect(photos).toHaveCount(0);
  const { response } = await account.client.GET('/media/{key}', { params: { path: { key: storageKey } } });
  expect(response.status).toBe(404);
  await expect(uploadMedia(account, await drawPortrait(), 'jpg')).rejects.toThrow('consent_required');

  await openNewStory();
  await page.getByRole('button', { name: t('photos:row.add') }).click();
  await expect(page.getByRole('heading', { name: t('guardian:consent.screenTitle') })).toBeVisible();
});
