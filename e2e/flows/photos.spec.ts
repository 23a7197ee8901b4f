import sharp from 'sharp';

import { readData } from '../../dev/client/account.ts';
import { verifyGuardian } from '../../dev/client/guardian.ts';
import { createChild } from '../../dev/client/stories.ts';
import { drawPortrait, expect, test } from '../support/guardianFixtures.ts';

test.beforeEach(async ({ page, t, account, openNewStory }) => {
  await createChild(account);
  await verifyGuardian(account);
  await openNewStory();
  await page.getByRole('button', { name: t('photos:row.add') }).click();
});

test('photos: a new photo is sent with the story', async ({ page, t, account, pickPhoto, pressButton }) => {
  await pickPhoto(await drawPortrait());
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('radio', { name: t('common:mood.happy') }).click();

  const [response] = await Promise.all([page.waitForResponse(/\/stories$/), pressButton('stories:form.generate')]);

  const [photo] = await readData(account.client.GET('/photos'));
  expect(await response.json()).toMatchObject({ photoId: String(photo?.id) });
});

test('photos: a sideways photo with a location is stored upright and without metadata', async ({
  page,
  account,
  pickPhoto,
}) => {
  const sidewaysPhoto = sharp(await drawPortrait())
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 0/1' } });

  await pickPhoto(await sidewaysPhoto.toBuffer());

  await expect(page.getByRole('dialog')).toBeHidden();
  const [photo] = await readData(account.client.GET('/photos'));
  const params = { path: { key: String(photo?.storageKey) } };
  const storedBytes = await readData(account.client.GET('/media/{key}', { params, parseAs: 'arrayBuffer' }));
  const { format, width, height, exif } = await sharp(storedBytes).metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 480, height: 640, exif: undefined });
});

test('photos: no copy of an uploaded photo stays on the phone', async ({ page, pickPhoto }) => {
  await pickPhoto(await drawPortrait());

  await expect(page.getByRole('dialog')).toBeHidden();
  const paths = await page.evaluate(() => window.dotoriControls.listFilePaths());
  expect(paths.filter((path) => path.endsWith('.jpg'))).toEqual([]);
});

test('photos: a file that is no image is refused', async ({ page, t, pickPhoto }) => {
  await pickPhoto(Buffer.from('Not an image'));

  await expect(page.getByText(t('photos:unreadable.title'))).toBeVisible();
});
