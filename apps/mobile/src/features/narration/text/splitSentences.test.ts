import { splitSentences } from './splitSentences';

test.each([
  ['English', 'Owl woke. Was it night? Yes!', ['Owl woke. ', 'Was it night? ', 'Yes!']],
  ['Korean', '“어흥!” 호랑이가 왔어요. 쿵.', ['“어흥!” ', '호랑이가 왔어요. ', '쿵.']],
  ['Chinese', '他说：“你好！”月亮笑了。', ['他说：“你好！”', '月亮笑了。']],
  ['Japanese', '「おやすみ。」つきが でました。', ['「おやすみ。」', 'つきが でました。']],
])('splits %s text after the closing quotation mark', (_language, text, expected) => {
  expect(splitSentences(text)).toEqual(expected);
});

test.each(['“Hats!” called the old man.', 'Mr. Fox walked 3.5 miles.'])('keeps %s as one sentence', (text) => {
  expect(splitSentences(text)).toEqual([text]);
});

test('ends a sentence at a line break', () => {
  expect(splitSentences('good night\nsleep tight')).toEqual(['good night\n', 'sleep tight']);
});

test('finds no sentence in blank text', () => {
  expect(splitSentences(' \n ')).toEqual([]);
});
