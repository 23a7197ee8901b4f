import { choosePageLayout } from './pageLayout';

const buildTexts = (text: string, translation: string | null = null) => ({ text, translation });
const shortPage = buildTexts('Good night, moon.');

function getPictureRatio(text: string, translation?: string) {
  const page = buildTexts(text, translation);
  return choosePageLayout(page, [page]).pictureRatio;
}

test('a short page gets a full-width picture', () => {
  expect(getPictureRatio(shortPage.text)).toBe(1);
});

test('CJK text takes more room than Latin text of the same length', () => {
  expect(getPictureRatio('月'.repeat(250))).toBeLessThan(getPictureRatio('m'.repeat(250)));
});

test('line breaks take room', () => {
  expect(getPictureRatio('a\n'.repeat(12))).toBeLessThan(getPictureRatio('a '.repeat(12)));
});

test('a translation takes room', () => {
  const text = 'moon '.repeat(50);

  expect(getPictureRatio(text, text)).toBeLessThan(getPictureRatio(text));
});

test('pages of ordinary lengths share one layout', () => {
  const longerPage = buildTexts('moon '.repeat(80));
  const book = [shortPage, longerPage];

  expect(choosePageLayout(shortPage, book)).toEqual(choosePageLayout(longerPage, book));
});

test('one very long page leaves the other pictures large', () => {
  expect(choosePageLayout(shortPage, [shortPage, buildTexts('月'.repeat(2000))]).pictureRatio).toBe(0.8);
});
