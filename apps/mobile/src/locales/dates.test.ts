import { formatDate, formatDuration, toLocalDate } from './dates';

test.each([
  ['en', 'January 8, 2027'],
  ['ko', '2027년 1월 8일'],
  ['zh', '2027年1月8日'],
  ['ja', '2027年1月8日'],
] as const)('a long date in %s reads %s', (language, expected) => {
  expect(formatDate('2027-01-08', language, 'long')).toBe(expected);
});

test('an English time uses the 12-hour clock', () => {
  expect(formatDate(new Date(2027, 0, 8, 16, 5), 'en', 'shortWithTime')).toMatch(/^Jan 8, 4:05\sPM$/);
});

test('a time just after local midnight belongs to the new date', () => {
  expect(toLocalDate(new Date(2027, 0, 4, 0, 5))).toBe('2027-01-04');
});

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [222, '3:42'],
  [600, '10:00'],
])('%d seconds read %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
