import { limits } from '@dotori/api-types';

import { languages, type Language } from '../../locales';
import { fairyTales, listFollowingTales, listTales, traditionOrders } from './catalog';

/** Every letter of a page belongs to its language's script. Japanese is in kana only, for children to read. */
const FOREIGN_LETTER_PATTERNS: Record<Language, RegExp> = {
  ko: /(?!\p{Script=Hangul})\p{Letter}/u,
  en: /(?!\p{Script=Latin})\p{Letter}/u,
  zh: /(?!\p{Script=Han})\p{Letter}/u,
  ja: /(?![\p{Script=Hiragana}\p{Script=Katakana}ー])\p{Letter}/u,
};

test.each(languages)('the %s catalog lists two tales from each of four traditions', (language) => {
  const traditions = [...new Set(traditionOrders[language])];

  expect(traditions.map((tradition) => listTales(tradition).length)).toEqual([2, 2, 2, 2]);
});

test('tale ids are unique', () => {
  expect(new Set(fairyTales.map(({ id }) => id)).size).toBe(fairyTales.length);
});

describe.each(fairyTales)('$id', (tale) => {
  test('has 6 to 10 scenes', () => {
    expect(tale.scenes.length).toBeGreaterThanOrEqual(6);
    expect(tale.scenes.length).toBeLessThanOrEqual(10);
  });

  test('has a cover among its scenes', () => {
    expect(tale.scenes[tale.coverPageIndex]).toBeDefined();
  });

  test('is followed by every other tale', () => {
    expect(new Set([tale, ...listFollowingTales(tale, 'en')])).toEqual(new Set(fairyTales));
  });

  describe.each(languages)('in %s', (language) => {
    const { title, origin, pages } = tale.editions[language];
    const texts = [title, origin, ...pages];

    test('has one page for each scene', () => {
      expect(pages).toHaveLength(tale.scenes.length);
    });

    test('has no text that is blank or too long to narrate', () => {
      expect(texts.filter((text) => text.trim() === '' || text.length > limits.narrationMaxLength)).toEqual([]);
    });

    test('uses only the script of the language', () => {
      expect(texts.filter((text) => FOREIGN_LETTER_PATTERNS[language].test(text))).toEqual([]);
    });
  });
});
