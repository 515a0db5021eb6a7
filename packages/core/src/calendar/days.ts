import { DAY } from '../model';

/** A calendar date, as days since 1970-01-01. It has no zone: `Calendar` gives it its instants. */
export type Day = number;

/** Both ends are included. */
export interface DayRange {
  first: Day;
  last: Day;
}

export type RangeKind = 'day' | 'week' | 'month';

/** `month` counts from 1, and may run past either end of the year. */
export const dayFromDate = (year: number, month: number, date: number): Day =>
  Date.UTC(year, month - 1, date) / DAY;

/** The days that a stored instant can lie on, in any zone. */
export const SUPPORTED_DAYS: DayRange = { first: dayFromDate(1970, 1, 3), last: dayFromDate(2999, 12, 29) };

export function dateOf(day: Day): { year: number; month: number; date: number } {
  const utc = new Date(day * DAY);
  return { year: utc.getUTCFullYear(), month: utc.getUTCMonth() + 1, date: utc.getUTCDate() };
}

/** As 2027-01-07. */
export const dayKey = (day: Day): string => new Date(day * DAY).toISOString().slice(0, 10);

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => (((day + 4) % 7) + 7) % 7;

export const weekdaysFrom = (firstWeekday: number): number[] =>
  Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);

export const dayCount = (range: DayRange): number => range.last - range.first + 1;

export const daysIn = (range: DayRange): Day[] =>
  Array.from({ length: dayCount(range) }, (_, index) => range.first + index);

export const holdsDay = (range: DayRange, day: Day): boolean => range.first <= day && day <= range.last;

export const daysEnding = (last: Day, count: number): DayRange => ({ first: last - count + 1, last });

export function rangeAround(kind: RangeKind, day: Day, firstWeekday: number): DayRange {
  if (kind === 'day') return { first: day, last: day };
  if (kind === 'week') {
    const first = day - ((weekdayOf(day) - firstWeekday + 7) % 7);
    return { first, last: first + 6 };
  }
  const { year, month } = dateOf(day);
  return { first: dayFromDate(year, month, 1), last: dayFromDate(year, month + 1, 0) };
}

/** The whole weeks that `range` touches. */
export function weeksOver(range: DayRange, firstWeekday: number): DayRange[] {
  const weeks: DayRange[] = [];
  for (let { first } = rangeAround('week', range.first, firstWeekday); first <= range.last; first += 7) {
    weeks.push({ first, last: first + 6 });
  }
  return weeks;
}
