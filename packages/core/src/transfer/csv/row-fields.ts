import { fromCell } from './cell-text';
import type { Columns, Role } from './columns';
import type { SheetRow } from './sheet';
import { type Moment, parseMoment, parseOffset } from './times';

export interface RowFields {
  row: SheetRow;
  category: string;
  title: string;
  note: string;
  start: Moment;
  end: Moment;
  duration: string;
  /** A start or end cell that holds something other than a time. */
  badTime?: string;
  deepWork: boolean;
  productive: boolean;
  isBreak: boolean;
}

const isYes = (text: string) => /^(?:true|yes|y|1|x|wahr|vrai|verdadero|vero|waar)$/i.test(text);

/** Goodtime quotes nothing, so a note with commas in it spills over several cells. */
function withNoteJoined(cells: string[], width: number, { note, isBreak }: Columns): string[] {
  const extra = cells.length - width;
  if (extra <= 0 || note === undefined || (note < width - 1 && isBreak === undefined)) return cells;
  const after = note + extra + 1;
  return [...cells.slice(0, note), cells.slice(note, after).join(','), ...cells.slice(after)];
}

export function fieldsOf(row: SheetRow, width: number, columns: Columns): RowFields {
  const cells = withNoteJoined(row.cells, width, columns);
  const text = (role: Role) => (columns[role] === undefined ? '' : fromCell(cells[columns[role]] ?? ''));
  let badTime: string | undefined;

  const moment = (edge: 'start' | 'end'): Moment => {
    const clockCell = text(edge);
    const clock = parseMoment(clockCell);
    const day = parseMoment(text(`${edge}Date`));
    if (clockCell && clock.time === undefined) badTime ??= clockCell;
    return {
      date: clock.date || day.date,
      time: columns[edge] === undefined ? day.time : clock.time,
      offset: clock.offset ?? day.offset ?? parseOffset(text(`${edge}Offset`)),
    };
  };
  const [start, end] = [moment('start'), moment('end')];
  return {
    row,
    category: text('category'),
    title: text('title'),
    note: text('note'),
    start,
    end,
    duration: text('duration'),
    badTime,
    deepWork: isYes(text('deepWork')),
    productive: isYes(text('productive')),
    isBreak: isYes(text('isBreak')),
  };
}
