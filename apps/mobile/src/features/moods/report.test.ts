import { buildMoodReport, type Mood } from './report';

function buildReport(...entries: [date: string, mood: Mood][]) {
  return buildMoodReport(entries.map(([date, mood]) => ({ date, mood })));
}

test('one entry is too few for a report', () => {
  expect(buildReport(['2027-01-04', 'calm'])).toBeNull();
});

test('the top mood is the one with the highest count', () => {
  const report = buildReport(['2027-01-04', 'sad'], ['2027-01-05', 'calm'], ['2027-01-05', 'calm']);

  expect(report?.topMoods).toEqual(['calm']);
});

test('tied moods are listed together', () => {
  expect(buildReport(['2027-01-04', 'sad'], ['2027-01-05', 'happy'])?.topMoods).toEqual(['happy', 'sad']);
});

test('a day without an entry ends a streak', () => {
  const report = buildReport(['2027-01-04', 'calm'], ['2027-01-06', 'sad'], ['2027-01-07', 'happy']);

  expect(report?.streakDayCount).toBe(2);
});

test('two entries on one day are a streak of one day', () => {
  expect(buildReport(['2027-01-04', 'calm'], ['2027-01-04', 'calm'])?.streakDayCount).toBe(1);
});

test('a streak continues into the new year', () => {
  expect(buildReport(['2027-01-01', 'calm'], ['2026-12-31', 'sad'])?.streakDayCount).toBe(2);
});

test('a second mood on the same day does not end the streak of the first', () => {
  const report = buildReport(['2027-01-04', 'calm'], ['2027-01-04', 'angry'], ['2027-01-05', 'calm']);

  expect(report?.moodStreak).toEqual({ mood: 'calm', dayCount: 2 });
});
