import { foldText } from '../../entries';
import { HOUR, MINUTE, SECOND } from '../../model';

/** Header names for each role, best first. They are matched on their letters alone. */
const HEADERS = {
  category: ['category', 'project', 'activity name', 'activity type', 'activity', 'label', 'type'],
  title: ['title', 'description', 'task'],
  note: ['note', 'notes', 'comment', 'comments'],
  startDate: ['start date', 'date', 'day'],
  start: ['start time', 'time started', 'start', 'started', 'started at', 'from', 'begin'],
  endDate: ['end date', 'stop date'],
  end: ['end time', 'stop time', 'time ended', 'end', 'ended', 'ended at', 'stop', 'to', 'finish'],
  duration: [
    ...['duration', 'duration h', 'duration hours', 'duration decimal', 'time hours', 'hours'],
    ...['duration minutes', 'duration min', 'minutes', 'duration seconds', 'seconds', 'length'],
  ],
  startOffset: ['start offset'],
  endOffset: ['end offset'],
  deepWork: ['deep work'],
  productive: ['productive'],
  isBreak: ['is break'],
};

export type Role = keyof typeof HEADERS;

/** Which column, counted from 0, plays each role. */
export type Columns = Partial<Record<Role, number>>;

const letters = (name: string) => foldText(name).replace(/[^a-z]/g, '');

export function knownColumns(header: readonly string[]): Columns {
  const names = header.map(letters);
  const columns: Columns = {};
  for (const role of Object.keys(HEADERS) as Role[]) {
    const column = HEADERS[role].map((name) => names.indexOf(letters(name))).find((index) => index >= 0);
    if (column !== undefined) columns[role] = column;
  }
  return columns;
}

/** Any two of start, end and duration place a row in time. */
export const givesTimes = (columns: Columns): boolean =>
  [columns.start ?? columns.startDate, columns.end ?? columns.endDate, columns.duration].filter(
    (column) => column !== undefined,
  ).length >= 2;

export const DURATION_UNITS = { hours: HOUR, minutes: MINUTE, seconds: SECOND };
export type DurationUnit = keyof typeof DURATION_UNITS;

/** The unit of a duration that is a bare number, where the headers tell it. */
export function statedUnit(header: readonly string[], columns: Columns): DurationUnit | undefined {
  const name = foldText(header[columns.duration ?? -1] ?? '').replace(/_/g, ' ');
  if (/hour|decimal|\bh\b/.test(name)) return 'hours';
  // Sheets that mark breaks come from Pomodoro timers, which count in minutes.
  if (name.includes('min') || columns.isBreak !== undefined) return 'minutes';
  return /se[ck]/.test(name) ? 'seconds' : undefined;
}
