import { skipCommonStart } from './skipCommonStart';

test('texts that differ early are shown whole', () => {
  expect(skipCommonStart('A pear tree.', 'A plum tree.')).toEqual(['A pear tree.', 'A plum tree.']);
});

test('a long common start is cut between characters', () => {
  const commonStart = '🌳'.repeat(100);

  expect(skipCommonStart(commonStart, `${commonStart}!`)).toEqual([`…${'🌳'.repeat(30)}`, `…${'🌳'.repeat(30)}!`]);
});

test('a long common start is cut between words', () => {
  const commonStart = 'We had a persimmon tree right by the gate, and ';

  expect(skipCommonStart(`${commonStart}a well.`, `${commonStart}two dogs.`)).toEqual([
    '…tree right by the gate, and a well.',
    '…tree right by the gate, and two dogs.',
  ]);
});

test('Japanese is cut after punctuation', () => {
  const commonStart = '門のそばに柿の木がありました。母は、てっぺんの三つをいつも残して、';

  expect(skipCommonStart(`${commonStart}待った`, `${commonStart}笑った`)[0]).toBe(
    '…母は、てっぺんの三つをいつも残して、待った',
  );
});
