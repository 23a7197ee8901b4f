import { getCalendarWeeks, getPeriod } from './period';

test('2026-12-28 and 2027-01-03 share a week', () => {
  const expected = { unit: 'week', from: '2026-12-28', to: '2027-01-03' };

  expect([getPeriod('week', '2026-12-28'), getPeriod('week', '2027-01-03')]).toEqual([expected, expected]);
});

test('Monday at 02:00 local time is in the new week', () => {
  expect(getPeriod('week', new Date(2027, 0, 4, 2)).from).toBe('2027-01-04');
});

test('the month before March 31 is the whole of February', () => {
  expect(getPeriod('month', '2028-03-31', -1)).toEqual({ unit: 'month', from: '2028-02-01', to: '2028-02-29' });
});

test('a calendar starts on Monday and leaves days of other months blank', () => {
  const [firstWeek] = getCalendarWeeks(getPeriod('month', '2027-01-10'));

  expect(firstWeek).toEqual([null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']);
});

test('a calendar holds every day of the month', () => {
  expect(getCalendarWeeks(getPeriod('month', '2027-05-10')).flat().filter(Boolean)).toHaveLength(31);
});
