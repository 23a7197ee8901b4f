import { createChild } from '../../dev/client/stories.ts';
import { FAULT_STATES } from '../support/apiFaults.ts';
import { expect, test } from '../support/storyFixtures.ts';
import { findText } from '../support/text.ts';

test('child form', async ({ page, t, capture, openNewStory, pressButton }) => {
  await openNewStory();
  await expect(findText(page, t('children:appearance.hint'))).toBeVisible();
  await capture('child-form-empty');

  await pressButton('common:next');
  await expect(findText(page, t('children:errors.nameRequired'))).toBeVisible();
  await capture('child-form-invalid');

  await pressButton('children:appearance.change');
  await page.getByRole('radio', { name: t('children:hairStyle.pigtails') }).click();
  await capture('child-form-avatar');
  await pressButton('common:done');

  await pressButton('children:companions.add');
  await page.getByRole('radio', { name: t('children:companions.kind.pet') }).click();
  await capture('child-form-companion');
  await pressButton('common:close');

  await pressButton('common:back');
  await expect(findText(page, t('common:discard.title'))).toBeVisible();
  await capture('child-form-discard');
});

test('child list', async ({ page, t, account, child, capture, openApp, pressButton, family }) => {
  await createChild(account, {
    name: family.longChildName,
    age: 11,
    interests: ['robots', 'ocean', 'music', family.customInterest, '折り紙'],
    appearance: { skinTone: 'tan', hairColor: 'brown', hairStyle: 'curly', hasGlasses: true },
    companions: [{ kind: 'pet', ...family.pet }],
  });
  await openApp();
  await page.getByRole('tab', { name: t('common:tabs.settings') }).click();
  await page.getByRole('button', { name: t('settings:family.children') }).click();
  await expect(page.getByRole('heading', { name: child.name })).toBeVisible();
  await capture('child-list-default');

  await pressButton('children:editLabel', { name: family.longChildName });
  await expect(findText(page, t('children:appearance.hint'))).toBeVisible();
  await capture('child-form-long');
  await page.getByRole('button', { name: t('children:deletion.action') }).scrollIntoViewIfNeeded();
  await capture('child-form-end');

  await pressButton('children:deletion.action');
  await expect(findText(page, t('children:deletion.message'))).toBeVisible();
  await capture('child-form-delete');
});

test('empty child list', async ({ page, t, capture, openApp }) => {
  await openApp();
  await page.getByRole('tab', { name: t('common:tabs.settings') }).click();
  await page.getByRole('button', { name: t('settings:family.children') }).click();
  await expect(findText(page, t('children:empty.message'))).toBeVisible();
  await capture('child-list-empty');
});

for (const { state, interceptRequests, findMarker } of FAULT_STATES) {
  test(`child profiles: ${state}`, async ({ page, t, capture, openNewStory, pressButton }) => {
    const marker = findMarker(page, t);
    await interceptRequests(page, '/children');
    await openNewStory();
    await expect(marker).toBeVisible();
    await capture(`new-story-${state}`);

    await pressButton('common:back');
    await page.getByRole('tab', { name: t('common:tabs.settings') }).click();
    await page.getByRole('button', { name: t('settings:family.children') }).click();
    await expect(marker).toBeVisible();
    await capture(`child-list-${state}`);
  });
}
