import { getStory } from '../../dev/client/stories.ts';
import { expect, test } from '../support/storyFixtures.ts';

const EDITED_TEXT = 'The dinosaur packed three sandwiches for the moon.';

test('acceptance 3: an edit of page 2 survives a restart, and Finish makes the text read-only', async ({
  page,
  account,
  story,
  openBook,
}) => {
  await openBook(story.title);
  await page.getByRole('tab', { name: 'Page 2' }).click();
  await page.getByLabel('Text of page 2').fill(EDITED_TEXT);
  await expect.poll(async () => (await getStory(account, story.id)).pages[1]?.text).toBe(EDITED_TEXT);

  await openBook(story.title);
  await page.getByRole('tab', { name: 'Page 2' }).click();
  await expect(page.getByLabel('Text of page 2')).toHaveValue(EDITED_TEXT);

  await page.getByRole('button', { name: 'Finish', exact: true }).click();
  await page.getByRole('button', { name: 'Finish and make the PDF' }).click();
  await expect(page.getByRole('button', { name: 'Share' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText(EDITED_TEXT)).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});
