import { skipCommonStart } from './skipCommonStart';

test('texts that differ early are shown whole', () => {
  expect(skipCommonStart('A pear tree.', 'A plum tree.')).toEqual(['A pear tree.', 'A plum tree.']);
});

test('a long common start is cut between characters', () => {
  const commonStart = '🌳'.repeat(100);

  expect(skipCommonStart(commonStart, `${commonStart}!`)).toEqual([`…${'🌳'.repeat(30)}`, `…${'🌳'.repeat(30)}!`]);
});
