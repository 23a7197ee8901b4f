import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';

import { toLocalDate } from '../../locales';

dayjs.extend(isoWeek);

export type PeriodUnit = 'week' | 'month';

/** An ISO week (Monday to Sunday) or a calendar month. Dates are local `YYYY-MM-DD`, and both ends are included. */
export interface Period {
  unit: PeriodUnit;
  from: string;
  to: string;
}

/** Returns the period `offset` units from the one that holds `date`. */
export function getPeriod(unit: PeriodUnit, date: dayjs.ConfigType, offset = 0): Period {
  const start = dayjs(date)
    .startOf(unit === 'week' ? 'isoWeek' : 'month')
    .add(offset, unit);
  return { unit, from: toLocalDate(start), to: toLocalDate(start.add(1, unit).subtract(1, 'day')) };
}

/** Returns the period's dates in rows of Monday to Sunday. A day outside the period is null. */
export function getCalendarWeeks({ from, to }: Period): (string | null)[][] {
  const weeks = [];
  for (let monday = dayjs(from).startOf('isoWeek'); toLocalDate(monday) <= to; monday = monday.add(1, 'week')) {
    const dates = Array.from({ length: 7 }, (_, dayIndex) => toLocalDate(monday.add(dayIndex, 'day')));
    weeks.push(dates.map((date) => (date >= from && date <= to ? date : null)));
  }
  return weeks;
}
