import { getPartOfDay } from './partOfDay';

test.each([
  [1, 'evening'],
  [5, 'morning'],
  [12, 'afternoon'],
  [18, 'evening'],
])('hour %d is greeted as %s', (hour, expected) => {
  expect(getPartOfDay(new Date(2027, 0, 4, hour))).toBe(expected);
});
