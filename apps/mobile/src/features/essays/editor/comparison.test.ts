import { findStartingClipIds, getOwnWordsPercentage } from './comparison';

test('a clip is offered once, in the paragraph where it begins', () => {
  const paragraphs = [['a', 'a'], ['a', null, 'b'], ['b']].map((clipIds) => ({
    sentences: clipIds.map((clipId) => ({ clipId, segments: [] })),
  }));

  expect(findStartingClipIds(paragraphs)).toEqual([['a'], ['b'], []]);
});

test.each([
  [0.999, 99],
  [0.57, 57],
  [1, 100],
])('a ratio of %f shows as %i percent', (ratio, expected) => {
  expect(getOwnWordsPercentage(ratio)).toBe(expected);
});
