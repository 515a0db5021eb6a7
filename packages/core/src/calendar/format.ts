import { format } from 'date-fns/format';

import { type AppSettings, HOUR, MINUTE, type Span } from '../model';
import type { DeviceLocale } from '../ports';
import { Calendar } from './calendar';
import { dateOf, type Day, type DayRange, type RangeKind } from './days';

/** How this user reads time: the device's habits, with their settings on top. */
export interface Locale {
  calendar: Calendar;
  /** 0 is Sunday. */
  firstWeekday: number;
  uses24Hours: boolean;
}

/** Gives `current` back when nothing differs, and keeps its calendar while the zone is the same. */
export function resolveLocale(device: DeviceLocale, settings: AppSettings, current?: Locale): Locale {
  const calendar = current?.calendar.zone === device.zone ? current.calendar : new Calendar(device.zone);
  const firstWeekday = { locale: device.firstWeekday, mon: 1, sun: 0 }[settings.weekStart];
  const uses24Hours = { locale: device.uses24Hours, h12: false, h24: true }[settings.clock];
  const same =
    current?.calendar === calendar &&
    current.firstWeekday === firstWeekday &&
    current.uses24Hours === uses24Hours;
  return same ? current : { calendar, firstWeekday, uses24Hours };
}

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** As "1 h 30 m", "2 h", "45 m" or "0 m". */
export function formatDuration(length: number): string {
  const total = Math.round(length / MINUTE);
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return `${minutes} m`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} m`;
}

/** As "24:18" or "90:00". */
export const formatCountdown = (seconds: number): string =>
  `${twoDigits(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`;

/** As "24:18" or "1:30:00". */
export const formatStopwatch = (seconds: number): string =>
  (seconds < 3600 ? '' : `${Math.floor(seconds / 3600)}:`) + formatCountdown(seconds % 3600);

const halfOfDay = (hour: number) => (hour % 24 < 12 ? 'AM' : 'PM');

/** `time` is milliseconds past 00:00. */
export function formatWallTime(time: number, uses24Hours: boolean): string {
  const hour = Math.floor(time / HOUR) % 24;
  const minute = twoDigits(Math.floor(time / MINUTE) % 60);
  return uses24Hours ? `${twoDigits(hour)}:${minute}` : `${hour % 12 || 12}:${minute} ${halfOfDay(hour)}`;
}

/** As "09:00" or "9 AM". */
export const formatHour = (hour: number, { uses24Hours }: Locale): string =>
  uses24Hours ? formatWallTime(hour * HOUR, true) : `${hour % 12 || 12} ${halfOfDay(hour)}`;

export const formatHourWindow = (hour: number, locale: Locale): string =>
  `${formatHour(hour, locale)}–${formatHour(hour + 1, locale)}`;

export const formatTime = (instant: number, locale: Locale): string =>
  formatWallTime(locale.calendar.timeOf(instant), locale.uses24Hours);

export const formatSpan = (span: Span, locale: Locale): string =>
  `${formatTime(span.start, locale)}–${formatTime(span.end, locale)}`;

/** `pattern` is a date-fns pattern with no time in it. */
export function formatDay(day: Day, pattern: string): string {
  const { year, month, date } = dateOf(day);
  // Noon, because the engine's own zone may skip midnight.
  return format(new Date(year, month - 1, date, 12), pattern);
}

/** As `formatDay`, with the year added when it is not this year. */
export const formatDate = (day: Day, today: Day, pattern = 'EEE d MMM'): string =>
  formatDay(day, dateOf(day).year === dateOf(today).year ? pattern : `${pattern} yyyy`);

const A_SUNDAY: Day = 3;
export const weekdayName = (weekday: number, pattern = 'EEEE'): string =>
  formatDay(A_SUNDAY + weekday, pattern);

export function formatRange(kind: RangeKind, { first, last }: DayRange, today: Day): string {
  if (kind === 'month') return formatDay(first, 'MMMM yyyy');
  if (kind === 'day') return formatDate(first, today, 'EEEE d MMMM');
  return dateOf(first).month === dateOf(last).month
    ? `${dateOf(first).date} – ${formatDate(last, today, 'd MMMM')}`
    : `${formatDay(first, 'd MMM')} – ${formatDate(last, today, 'd MMM')}`;
}
