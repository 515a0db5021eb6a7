import Papa from 'papaparse';

import type { Job } from '../../jobs';
import { UnrecognisedFile } from '../incoming';
import { type Columns, knownColumns } from './columns';
import { isReadable, readingsOf } from './dates';
import { parseMoment } from './times';

export interface SheetRow {
  /** Where the row starts in the file, counted from 1. */
  line: number;
  /** Without the empty cells at its end. */
  cells: string[];
}

export interface Sheet {
  header: string[];
  /** The rows below the header that are not empty. */
  rows: SheetRow[];
  columns: Columns;
}

const SEPARATORS = [',', ';', '\t', '|'];
const WINDOW = 32 * 1024;
const ROWS_SEARCHED_FOR_HEADER = 20;

function parseWindow(text: string, delimiter: string) {
  const rows: { cells: string[]; end: number; hasLooseQuote: boolean }[] = [];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }) => {
      const cells = data.slice(0, data.findLastIndex((cell) => cell.trim() !== '') + 1);
      rows.push({ cells, end: meta.cursor, hasLooseQuote: errors.length > 0 });
    },
  });
  return rows;
}

/** Parses a window at a time. A window's last row may be cut short, so the next window starts with it. */
function* parseRows(text: string, delimiter: string): Job<SheetRow[]> {
  const rows: SheetRow[] = [];
  let line = 1;
  for (let from = 0, size = WINDOW; from < text.length;) {
    const window = text.slice(from, from + size);
    const isLast = from + size >= text.length;
    let start = 0;
    for (const { cells, end, hasLooseQuote } of parseWindow(window, delimiter).slice(
      0,
      isLast ? undefined : -1,
    )) {
      if (hasLooseQuote)
        throw new UnrecognisedFile(`Line ${line} has a quotation mark that is not closed properly.`);
      if (cells.length > 0) rows.push({ line, cells });
      line += window.slice(start, end).split('\n').length - 1;
      start = end;
    }
    if (isLast) break;
    size = start === 0 ? size * 2 : WINDOW;
    from += start;
    yield from / text.length;
  }
  return rows;
}

export const holdsTime = (cell: string): boolean => parseMoment(cell.trim()).time !== undefined;
export const holdsDate = (cell: string): boolean => isReadable(readingsOf(parseMoment(cell.trim()).date));

/** Finds the header among the first rows, by its names or else as the row above the first with a time in it. */
function findHeader(all: readonly { cells: string[] }[]) {
  const rows = all.slice(0, ROWS_SEARCHED_FOR_HEADER).map((row) => row.cells);
  const roles = rows.map((cells) => (cells.some(holdsTime) ? 0 : Object.keys(knownColumns(cells)).length));
  const most = Math.max(0, ...roles);
  if (most >= 2) return { firstRow: roles.indexOf(most) + 1, confidence: 1000 * most };

  const withFigures = (holds: typeof holdsTime) => (cells: string[]) =>
    cells.filter((cell) => /\d/.test(cell)).length >= 2 && cells.some(holds);
  const first = rows.find(withFigures(holdsTime)) ?? rows.find(withFigures(holdsDate));
  return { firstRow: first ? rows.indexOf(first) : 0, confidence: first?.length ?? 0 };
}

export function* readSheet(source: string): Job<Sheet> {
  const text = source.replace(/\r+\n?/g, (breaks) =>
    breaks.endsWith('\n') ? '\n' : '\n'.repeat(breaks.length),
  );
  const confidences: number[] = [];
  for (const separator of SEPARATORS) {
    yield 0;
    const opening = parseWindow(text.slice(0, WINDOW), separator).filter((row) => row.cells.length > 0);
    confidences.push(findHeader(opening).confidence);
  }
  const best = Math.max(...confidences);
  if (best === 0)
    throw new UnrecognisedFile('It is neither a Hourwick backup nor a table with dates and times.');

  const all = yield* parseRows(text, SEPARATORS[confidences.indexOf(best)]!);
  const { firstRow } = findHeader(all);
  const rows = all.slice(firstRow);
  if (!rows[0]) throw new UnrecognisedFile('It has a header but no rows.');
  const above = all[firstRow - 1]?.cells ?? [];
  const names = above.length >= 2 ? above : rows[0].cells.map(() => '');
  return {
    header: names.map((name, index) => name.trim() || `Column ${index + 1}`),
    rows,
    columns: knownColumns(names),
  };
}
