import dayjs from 'dayjs';

import { languageTags, type Language } from './languages';

const dateFormats = {
  short: { month: 'short', day: 'numeric' },
  shortWithYear: { year: 'numeric', month: 'short', day: 'numeric' },
  shortWithTime: { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  long: { year: 'numeric', month: 'long', day: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayInitial: { weekday: 'narrow' },
  month: { year: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Formats in the device time zone. A `YYYY-MM-DD` string is a local date, which `new Date()` would read as UTC. */
export function formatDate(date: string | Date, language: Language, format: keyof typeof dateFormats): string {
  return dayjs(date).toDate().toLocaleString(languageTags[language], dateFormats[format]);
}

/** Formats a duration as `m:ss`. */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.floor(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** Returns the calendar date in the device time zone, as `YYYY-MM-DD`. */
export function toLocalDate(date: dayjs.ConfigType = new Date()): string {
  return dayjs(date).format('YYYY-MM-DD');
}
