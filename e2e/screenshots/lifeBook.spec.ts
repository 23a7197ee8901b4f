import type { Page } from '@playwright/test';

import { readData } from '../../dev/client/account.ts';
import { createEssay, finishEssay } from '../../dev/client/essays.ts';
import { failRequests, stallRequests } from '../support/apiFaults.ts';
import { expect, finishEssayAs, test } from '../support/essayFixtures.ts';
import { findText } from '../support/text.ts';

test('the life book', async ({ page, t, account, language, openBook, pressButton, setOffline, capture, family }) => {
  const titles = family.essayTitles;
  const lastTitle = String(titles.at(-1));
  for (const title of titles) {
    await finishEssayAs(
      account,
      await createEssay(account, { language, storytellerName: family.storytellerName }),
      title,
    );
  }
  await openBook(lastTitle);
  await pressButton('common:more');
  await capture('essay-finished-actions');
  await page.getByRole('button', { name: t('essays:finished.lifeBook.action') }).click();
  await expect(findText(page, t('essayCollections:description'))).toBeVisible();
  await capture('life-book-form');

  await pressButton('essayCollections:chapters.remove', { title: titles[1] });
  await findText(page, t('essayCollections:chapters.title'), { exact: true }).evaluate((element) =>
    element.scrollIntoView(),
  );
  await capture('life-book-chapters');

  const titleField = page.getByRole('textbox', { name: t('essayCollections:fields.title') });
  await titleField.fill('');
  await pressButton('essayCollections:create');
  await capture('life-book-invalid');
  await titleField.fill(t('essayCollections:defaultTitle'));
  await setOffline(true);
  await capture('life-book-offline');
  await setOffline(false);

  await pressButton('essayCollections:create');
  await expect(page.getByTestId('pdf-page').first()).toBeVisible();
  await capture('life-book-pdf');
});

async function answerWithNoItems(page: Page, pathname: string): Promise<void> {
  await page.route(`**${pathname}?*`, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
}

const stateSetups = {
  empty: { prepare: answerWithNoItems, role: 'button', key: 'essayCollections:empty.action' },
  loading: { prepare: stallRequests, role: 'progressbar', key: 'common:loading' },
  error: { prepare: failRequests, role: 'button', key: 'common:retry' },
} as const;

for (const [state, { prepare, role, key }] of Object.entries(stateSetups)) {
  test(`life book form: ${state}`, async ({ page, t, account, language, openBook, pressButton, capture }) => {
    const { title } = await finishEssay(account, await createEssay(account, { language }));
    await openBook(title);
    await pressButton('common:more');
    await prepare(page, '/library');
    await page.getByRole('button', { name: t('essays:finished.lifeBook.action') }).click();
    await expect(page.getByRole(role, { name: t(key) })).toBeVisible();
    await capture(`life-book-${state}`);
  });
}

test('life book PDF: loading', async ({ page, t, account, language, openBook, capture }) => {
  const essay = await finishEssay(account, await createEssay(account, { language }));
  const title = t('essayCollections:defaultTitle');
  const body = { title, dedication: '', storytellerName: essay.storytellerName, language, essayIds: [essay.id] };
  const { id } = await readData(account.client.POST('/essay-collections', { body }));
  await stallRequests(page, `/essay-collections/${id}`);
  await openBook(title);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('life-book-pdf-loading');
});
