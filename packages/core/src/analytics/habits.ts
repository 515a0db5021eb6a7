import { type DayRange, daysEnding, daysIn, weekdayOf, weekdaysFrom } from '../calendar';
import { blocksIn } from '../entries';
import type { Ledger } from './ledger';

const WEEKS = 4;

/** Today and the 27 days before it. */
export const habitDays = (ledger: Ledger): DayRange => daysEnding(ledger.today, WEEKS * 7);

export interface Habits {
  /** Productive time by wall-clock hour, for each weekday in the order of the user's week. */
  rows: { weekday: number; hours: number[] }[];
  peakHour: number | null;
  bestDay: { weekday: number; average: number } | null;
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** The index of the first largest value; null when all are zero. */
function firstLargest(values: number[]): number | null {
  const largest = Math.max(...values);
  return largest > 0 ? values.indexOf(largest) : null;
}

/** Null while the last 28 days are still being read. */
export function habitsOf(ledger: Ledger): Habits | null {
  const { data, locale, now } = ledger;
  const range = habitDays(ledger);
  if (!ledger.reaches(range.first)) return null;

  const productive = new Set(data.categories.filter((category) => category.productive).map(({ id }) => id));
  const rows = weekdaysFrom(locale.firstWeekday).map((weekday) => {
    const hours = new Array<number>(24).fill(0);
    for (const day of daysIn(range).filter((day) => weekdayOf(day) === weekday)) {
      const whole = locale.calendar.spanOf(day);
      for (const { entry, start, end } of blocksIn(data, whole, now)) {
        if (!productive.has(entry.categoryId)) continue;
        const part = { start: Math.max(start, whole.start), end: Math.min(end, whole.end) };
        locale.calendar.eachHour(part, (hour, length) => (hours[hour]! += length));
      }
    }
    return { weekday, hours };
  });

  const byHour = Array.from({ length: 24 }, (_, hour) => sum(rows.map((row) => row.hours[hour]!)));
  const best = rows[firstLargest(rows.map((row) => sum(row.hours))) ?? -1];
  return {
    rows,
    peakHour: firstLargest(byHour),
    bestDay: best ? { weekday: best.weekday, average: sum(best.hours) / WEEKS } : null,
  };
}
