import { joinSentences } from './joinSentences';

test('a space follows a period', () => {
  expect(joinSentences('Wrong code.', 'Try again.')).toBe('Wrong code. Try again.');
});

test('no space follows an ideographic period', () => {
  expect(joinSentences('違います。', 'もう一度どうぞ。')).toBe('違います。もう一度どうぞ。');
});
