import type { Calendar } from '../../calendar';
import { eachOf, type Job, stage } from '../../jobs';
import { type Category, lengthOf, SHORTEST_ENTRY } from '../../model';
import { type Incoming, UnrecognisedFile } from '../incoming';
import type { MergeContext } from '../merge-entries';
import { type Columns, DURATION_UNITS, type DurationUnit, givesTimes, statedUnit } from './columns';
import { type DateOrderQuestion, settleDates } from './date-order';
import type { DateOrder } from './dates';
import { type Adjustments, recordsOf, type TimedRow } from './records';
import { fieldsOf, type RowFields } from './row-fields';
import { spanOfRow } from './row-span';
import { holdsDate, holdsTime, type Sheet } from './sheet';
import { isBareNumber } from './times';

/** The user's answers, where the file cannot speak for itself. */
export interface SheetChoices {
  columns?: Columns;
  order?: DateOrder;
  unit?: DurationUnit;
}

export type SheetQuestion = { kind: 'columns' } | DateOrderQuestion | { kind: 'unit'; sample: string };

export interface SheetReport extends Adjustments {
  unreadable: { line: number; reason: string }[];
  /** Lines below the data that are no rows, such as totals. */
  summaryLines: number[];
  tooShort: number;
  breaks: number;
}

export interface SheetContext extends MergeContext {
  calendar: Calendar;
}

/** Whether the headers leave it open which columns hold the times of day. */
function needsColumns({ rows, columns }: Sheet): boolean {
  const opening = rows.slice(0, 20);
  const timed = (test: (column: number) => boolean) =>
    opening.some(({ cells }) => cells.some((cell, column) => test(column) && holdsTime(cell)));
  const knowsClock =
    (columns.start ?? columns.end) !== undefined ||
    timed((column) => column === columns.startDate || column === columns.endDate);
  if (knowsClock) return !givesTimes(columns);
  if (timed((column) => column !== columns.duration)) return true;
  throw new UnrecognisedFile(
    'It has no start or end times, so its rows cannot be placed in a day. Export it again with both included.',
  );
}

export function* interpretSheet(
  sheet: Sheet,
  choices: SheetChoices,
  categories: readonly Category[],
  context: SheetContext,
): Job<{ question: SheetQuestion } | { incoming: Incoming; report: SheetReport }> {
  const columns = choices.columns ?? sheet.columns;
  if (choices.columns ? !givesTimes(columns) : needsColumns(sheet)) return { question: { kind: 'columns' } };

  const rows: RowFields[] = [];
  const split = eachOf(sheet.rows, (row) => rows.push(fieldsOf(row, sheet.header.length, columns)));
  yield* stage(split, 0, 0.3);

  const dayOf = yield* stage(settleDates(rows, choices.order), 0.3, 0.4);
  if (typeof dayOf !== 'function') return { question: dayOf };

  const unit = choices.unit ?? statedUnit(sheet.header, columns);
  const restsOnBareNumber = ({ start, end, duration, badTime }: RowFields) =>
    (start.time === undefined) !== (end.time === undefined) &&
    !badTime &&
    isBareNumber(duration) &&
    dayOf(start.date || end.date) !== undefined;
  const unitless = unit ? undefined : rows.find(restsOnBareNumber);
  if (unitless) return { question: { kind: 'unit', sample: unitless.duration } };

  const reader = { calendar: context.calendar, dayOf, unit: unit && DURATION_UNITS[unit] };
  const timed: TimedRow[] = [];
  const unreadable: SheetReport['unreadable'] = [];
  const skipped = { tooShort: 0, breaks: 0 };
  const read = eachOf(rows, (fields) => {
    const span = spanOfRow(fields, reader);
    if (typeof span === 'string') unreadable.push({ line: fields.row.line, reason: span });
    else if (fields.isBreak) skipped.breaks++;
    else if (lengthOf(span) < SHORTEST_ENTRY) skipped.tooShort++;
    else timed.push({ start: span.start, end: span.end, fields });
  });
  yield* stage(read, 0.4, 0.6);
  if (unreadable.length === rows.length) {
    const { line, reason } = unreadable[0]!;
    throw new UnrecognisedFile(`None of its rows can be read. Line ${line}: ${reason}.`);
  }

  const summaryLines: number[] = [];
  for (const { line, cells } of sheet.rows.slice().reverse()) {
    if (line !== unreadable.at(-1)?.line || cells.some(holdsDate)) break;
    summaryLines.push(unreadable.pop()!.line);
    yield 0.6;
  }

  const { incoming, adjustments } = yield* stage(recordsOf(timed, categories, context), 0.6, 1);
  return {
    incoming,
    report: { ...adjustments, ...skipped, unreadable, summaryLines: summaryLines.reverse() },
  };
}
