import { parse } from 'date-fns/parse';

import { type Day, dayFromDate, holdsDay, SUPPORTED_DAYS } from '../../calendar';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day that a date's text means under each order that can read it. */
export type Readings = Partial<Record<DateOrder, Day>>;

// Two-digit years are read as the ones nearest to this.
const REFERENCE = new Date(2020, 0, 1);
const WEEKDAY = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/gi;

/** A date's parts, with one space between them and months cut to three letters. */
const partsOf = (text: string) =>
  text
    .replace(WEEKDAY, '')
    .replace(/(\d)(?:st|nd|rd|th)\b/gi, '$1')
    .replace(/([a-z]{3})[a-z]+/gi, '$1')
    .replace(/(?:[\s.,/年月日-]|\b(?:at|of)\b)+/g, ' ')
    .trim();

function dayBy(parts: string, ...patterns: string[]): Day | undefined {
  for (const pattern of patterns) {
    const date = parse(parts, pattern, REFERENCE);
    const day = dayFromDate(date.getFullYear(), date.getMonth() + 1, date.getDate());
    if (date.getFullYear() > 100 && holdsDay(SUPPORTED_DAYS, day)) return day;
  }
  return undefined;
}

export function readingsOf(text: string): Readings {
  const parts = partsOf(text);
  const inAnyOrder = (day?: Day) => ({ dayFirst: day, monthFirst: day, yearFirst: day });
  if (/^\d{4}(?: |\d{4}$)/.test(parts)) return inAnyOrder(dayBy(parts, 'yyyy M d', 'yyyyMMdd', 'yyyy MMM d'));
  const year = /\d{4}$/.test(parts) ? 'yyyy' : 'yy';
  if (/[a-z]/i.test(parts)) return inAnyOrder(dayBy(parts, `d MMM ${year}`, `MMM d ${year}`));
  return {
    dayFirst: dayBy(parts, `d M ${year}`),
    monthFirst: dayBy(parts, `M d ${year}`),
    yearFirst: /^\d\d-\d\d-\d\d$/.test(text) ? dayBy(parts, 'yy M d') : undefined,
  };
}

export const isReadable = (readings: Readings): boolean =>
  DATE_ORDERS.some((order) => readings[order] !== undefined);

export const lacksYear = (text: string): boolean =>
  dayBy(partsOf(text), 'd M', 'M d', 'd MMM', 'MMM d') !== undefined;
