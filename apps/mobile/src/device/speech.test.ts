import { appendSegment } from './speech';

test.each([
  ['en', 'A dinosaur', 'flies', 'A dinosaur flies'],
  ['ko', '공룡이', '날아요', '공룡이 날아요'],
  ['ja', 'きょうりゅうが', 'とぶ', 'きょうりゅうがとぶ'],
  ['zh', '恐龙', '会飞', '恐龙会飞'],
  ['en', '', ' Hello', 'Hello'],
  ['en', 'First line\n', 'second', 'First line\nsecond'],
] as const)('in %s, joins %j and %j as %j', (language, text, segment, expectedText) => {
  expect(appendSegment(text, segment, language)).toBe(expectedText);
});
