import { preventKanaWordBreaks, preventPhraseBreaks } from './japaneseLineBreaks';

test('joins the letters of each word of spaced kana', () => {
  expect(preventKanaWordBreaks('つきの うさぎ')).toBe('つ\u2060き\u2060の う\u2060さ\u2060ぎ');
});

test('leaves a break opportunity after punctuation', () => {
  expect(preventKanaWordBreaks('あ い。う')).toBe('あ い。う');
});

test.each([
  '月のうさぎは餅をつきました。',
  'The Rabbit in the Moon',
  '月亮 上的兔子',
  'はい　そうです。私は昭和二十年に北海道の函館で生まれて十八歳まで住んでいました。',
])('leaves %p unchanged', (text) => {
  expect(preventKanaWordBreaks(text)).toBe(text);
});

test.each([
  ['思い出を', 'お話しください'],
  ['新しい', 'エッセイを', '書き直す'],
  ['インターネットに', 'つながります'],
  ['端末には', 'ありません'],
  ['門のそばの', '柿の木'],
  ['子どもの', 'お名前'],
  ['以前の', '版は', 'まだありません'],
  ['このおはなしは', '3冊の', '絵本です'],
])('Japanese can break only between phrases: %s, %s', (...phrases) => {
  const joinedPhrases = phrases.map((phrase) => Array.from(phrase).join('\u2060'));

  expect(preventPhraseBreaks(phrases.join(''))).toBe(joinedPhrases.join(''));
});

test('a particle stays with the quoted title before it', () => {
  expect(preventPhraseBreaks('「月」を')).toBe('「月」\u2060を');
});
