import { moveItem } from './moveItem';

test.each([
  [1, -1, 'bac'],
  [1, 1, 'acb'],
  [0, -1, 'abc'],
  [2, 1, 'abc'],
] as const)('moving index %i of abc by %i gives %s', (index, offset, expected) => {
  expect(moveItem(['a', 'b', 'c'], index, offset).join('')).toBe(expected);
});
