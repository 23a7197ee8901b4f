import { countCharacters, normalizeDigits } from './normalization';

test('an emoji counts as one character', () => {
  expect(countCharacters('Mina🦕')).toBe(5);
});

test('decomposed Hangul counts by syllable', () => {
  expect(countCharacters('민준'.normalize('NFD'))).toBe(2);
});

test('surrounding spaces are not counted', () => {
  expect(countCharacters('\u3000たろう ')).toBe(3);
});

test('full-width digits and separators give plain digits', () => {
  expect(normalizeDigits('１２３ 45-6')).toBe('123456');
});
