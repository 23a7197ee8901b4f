import { preventKanaWordBreaks } from './spacedKana';

test('joins the letters of each word of spaced kana', () => {
  expect(preventKanaWordBreaks('つきの うさぎ')).toBe('つ\u2060き\u2060の う\u2060さ\u2060ぎ');
});

test('leaves a break opportunity after punctuation', () => {
  expect(preventKanaWordBreaks('あ い。う')).toBe('あ い。う');
});

test.each(['月のうさぎは餅をつきました。', 'The Rabbit in the Moon', '月亮 上的兔子'])(
  'leaves %p unchanged',
  (text) => {
    expect(preventKanaWordBreaks(text)).toBe(text);
  },
);
