import { type Calendar, type Day, holdsDay, SUPPORTED_DAYS } from '../../calendar';
import { clipText, DAY, lengthOf, type Span } from '../../model';
import type { DateReader } from './date-order';
import { lacksYear } from './dates';
import type { RowFields } from './row-fields';
import { type Moment, parseDuration } from './times';

// Past this, the row is a mistyped year rather than a timer left running.
const LONGEST_ROW = 100 * DAY;

export interface RowReader {
  calendar: Calendar;
  dayOf: DateReader;
  /** Of a duration that is a bare number. */
  unit?: number;
}

const quoted = (text: string) => `“${clipText(text, 40)}”`;

function instantsOf({ time, offset }: Moment, day: Day, calendar: Calendar): number[] {
  if (time === undefined) return [];
  return offset === undefined ? calendar.instantsAt(day, time) : [day * DAY + time - offset];
}

/** The time that a row covers, or why it cannot be read. Start and end win over the duration. */
export function spanOfRow(fields: RowFields, { calendar, dayOf, unit }: RowReader): Span | string {
  const { start, end, badTime } = fields;
  if (badTime) return `${quoted(badTime)} has no time of day that can be read`;
  const [startDate, endDate] = [start.date || end.date, end.date || start.date];
  if (!startDate) return 'it has no date';
  const [startDay, endDay] = [dayOf(startDate), dayOf(endDate)];
  if (startDay === undefined || endDay === undefined) {
    const date = startDay === undefined ? startDate : endDate;
    return `${quoted(date)} ${lacksYear(date) ? 'has no year' : 'is not a date'}`;
  }

  // With one date for both, an end before the start means that the row crosses midnight.
  const crosses = (end.time ?? Infinity) < (start.time ?? 0);
  const starts = instantsOf(start, crosses && !start.date ? startDay - 1 : startDay, calendar);
  const ends = instantsOf(end, crosses && !end.date ? endDay + 1 : endDay, calendar);
  const duration = parseDuration(fields.duration, unit);
  if (starts.length + ends.length === 0) return 'it has no start or end time';
  if (starts.length === 0 || ends.length === 0) {
    if (!fields.duration) return `it has no ${starts.length === 0 ? 'start' : 'end'} time`;
    if (duration === undefined) return `${quoted(fields.duration)} is not a duration`;
    if (starts.length === 0) starts.push(ends[0]! - duration);
    else ends.push(starts[0]! + duration);
  }

  // A time in a repeated hour has two readings. The duration tells which; without one, the shorter span does.
  const misfit = (span: Span) => Math.abs(lengthOf(span) - (duration ?? 0));
  const [span] = starts
    .flatMap((from) => ends.filter((to) => to >= from).map((to) => ({ start: from, end: to })))
    .sort((a, b) => misfit(a) - misfit(b));
  if (!span) return 'it ends before it starts';
  if (lengthOf(span) > LONGEST_ROW) return 'it lasts more than 100 days';
  const isSupported = holdsDay(SUPPORTED_DAYS, span.start / DAY) && holdsDay(SUPPORTED_DAYS, span.end / DAY);
  return isSupported ? span : 'it lies outside the years 1970 to 2999';
}
