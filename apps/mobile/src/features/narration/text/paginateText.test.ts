import { MAX_PAGE_LENGTHS, paginateText } from './paginateText';

test('starts a page at each paragraph and drops blank ones', () => {
  expect(paginateText('We had a tree.\n\n \n\nIt was tall.', 'en')).toEqual(['We had a tree.', 'It was tall.']);
});

test('breaks a long paragraph between sentences', () => {
  const sentence = `The ${'very '.repeat(30)}old tree.`;

  expect(paginateText(`${sentence} ${sentence}`, 'en')).toEqual([sentence, sentence]);
});

test('breaks an overlong sentence between words', () => {
  const text = 'persimmon '.repeat(100).trim();

  const pages = paginateText(text, 'en');

  expect(pages).toHaveLength(4);
  expect(pages.join(' ')).toBe(text);
});

test('breaks text without spaces or punctuation between code points', () => {
  const text = `我${'🦀'.repeat(300)}`;

  const pages = paginateText(text, 'zh');

  expect(pages.join('')).toBe(text);
  expect(pages.filter((page) => page.length > MAX_PAGE_LENGTHS.zh || !page.isWellFormed())).toEqual([]);
});
