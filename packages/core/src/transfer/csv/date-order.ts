import type { Day } from '../../calendar';
import type { Job } from '../../jobs';
import { UnrecognisedFile } from '../incoming';
import { DATE_ORDERS, type DateOrder, isReadable, type Readings, readingsOf } from './dates';
import type { RowFields } from './row-fields';

export interface DateOrderQuestion {
  kind: 'dateOrder';
  sample: string;
  options: { order: DateOrder; day: Day }[];
}

export type DateReader = (date: string) => Day | undefined;

/** Settles the order of day and month once for the whole file, or asks where the file cannot. */
export function* settleDates(
  rows: readonly RowFields[],
  chosen?: DateOrder,
): Job<DateReader | DateOrderQuestion> {
  const dates = new Map<string, Readings>();
  let orders: readonly DateOrder[] = DATE_ORDERS;
  let settledBy = '';

  for (const [index, { row, start, end }] of rows.entries()) {
    for (const { date } of [start, end]) {
      if (dates.has(date)) continue;
      const readings = readingsOf(date);
      dates.set(date, readings);
      yield index / rows.length;
      if (!isReadable(readings)) continue;
      const possible = orders.filter((order) => readings[order] !== undefined);
      const witness = `“${date}” on line ${row.line}`;
      if (possible.length === 0) {
        throw new UnrecognisedFile(
          `Its dates put the day and month in different orders: ${settledBy}, and ${witness}.`,
        );
      }
      if (possible.length < orders.length) settledBy = witness;
      orders = possible;
    }
  }

  if (chosen && orders.includes(chosen)) orders = [chosen];
  const first = orders[0]!;
  for (const [sample, readings] of dates) {
    if (orders.every((order) => readings[order] === readings[first])) continue;
    return { kind: 'dateOrder', sample, options: orders.map((order) => ({ order, day: readings[order]! })) };
  }
  return (date) => dates.get(date)?.[first];
}
