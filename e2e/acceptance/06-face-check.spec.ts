import { readData } from '../../dev/client/account.ts';
import { verifyGuardian } from '../../dev/client/guardian.ts';
import { createChild } from '../../dev/client/stories.ts';
import { drawPortrait, expect, test } from '../support/guardianFixtures.ts';

test.use({ previewOptions: { faceCount: 3 } });

test('acceptance 6: a group photo is rejected and nothing is uploaded', async ({
  page,
  t,
  account,
  openNewStory,
  pickPhoto,
}) => {
  await createChild(account);
  await verifyGuardian(account);
  await openNewStory();
  await page.getByRole('button', { name: t('photos:row.add') }).click();

  await pickPhoto(await drawPortrait());

  await expect(page.getByText('Use a photo showing one face')).toBeVisible();
  expect((await page.requests()).filter((request) => request.method() === 'PUT')).toEqual([]);
  expect(await readData(account.client.GET('/photos'))).toEqual([]);
});
