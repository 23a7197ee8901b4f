import { moodValues, type Schemas } from '@dotori/api-types';
import dayjs from 'dayjs';

import { toLocalDate } from '../../locales';

export type Mood = Schemas['Mood'];
export type MoodEntry = Schemas['MoodEntry'];

const MIN_ENTRY_COUNT = 2;

export interface MoodReport {
  entryCount: number;
  /** Every mood, in display order. */
  counts: { mood: Mood; count: number }[];
  /** More than one in a tie. */
  topMoods: [Mood, ...Mood[]];
  /** The longest run of consecutive days with an entry. */
  streakDayCount: number;
  /** The longest run of consecutive days with one mood. */
  moodStreak: { mood: Mood; dayCount: number };
}

function getLongestStreak(entries: Pick<MoodEntry, 'date'>[]): number {
  const streaksByDate = new Map<string, number>();
  for (const date of entries.map((entry) => entry.date).sort()) {
    const previousDate = toLocalDate(dayjs(date).subtract(1, 'day'));
    streaksByDate.set(date, (streaksByDate.get(previousDate) ?? 0) + 1);
  }
  return Math.max(0, ...streaksByDate.values());
}

/** Summarizes one child's entries of one period. Returns null when there are too few to say anything. */
export function buildMoodReport(entries: Pick<MoodEntry, 'date' | 'mood'>[]): MoodReport | null {
  const summaries = moodValues.map((mood) => {
    const moodEntries = entries.filter((entry) => entry.mood === mood);
    return { mood, count: moodEntries.length, dayCount: getLongestStreak(moodEntries) };
  });
  const highestCount = Math.max(...summaries.map(({ count }) => count));
  const [topMood, ...tiedMoods] = summaries.filter(({ count }) => count === highestCount).map(({ mood }) => mood);
  if (entries.length < MIN_ENTRY_COUNT || !topMood) return null;

  const { mood, dayCount } = summaries.reduce((best, summary) => (summary.dayCount > best.dayCount ? summary : best));
  return {
    entryCount: entries.length,
    counts: summaries.map((summary) => ({ mood: summary.mood, count: summary.count })),
    topMoods: [topMood, ...tiedMoods],
    streakDayCount: getLongestStreak(entries),
    moodStreak: { mood, dayCount },
  };
}
