import Papa from 'papaparse';

import { type Calendar, dayKey, formatCountdown, formatWallTime } from '../../calendar';
import { liveBlock } from '../../entries';
import { inBatches, type Job } from '../../jobs';
import {
  categoryOf,
  type Data,
  type FinishedEntry,
  isDeepWork,
  lengthOf,
  SECOND,
  SHORTEST_ENTRY,
  spanOf,
  toIso,
} from '../../model';
import type { OutgoingFile } from '../../ports';
import { toCell } from './cell-text';

// Without it, Excel reads the file in a legacy code page and garbles accents.
const BYTE_ORDER_MARK = '\uFEFF';
const HEADER = 'Category,Title,Start,End,Duration,Deep work,Productive,Note,Start offset,End offset';

/** Needs the whole history. Times are local, in the form that spreadsheets read as dates. */
export function* writeCsv(data: Data, calendar: Calendar, now: number): Job<OutgoingFile> {
  const local = (instant: number) =>
    toIso(instant + calendar.offsetAt(instant))
      .slice(0, 19)
      .replace('T', ' ');
  const offset = (instant: number) => {
    const ahead = calendar.offsetAt(instant);
    return `UTC${ahead < 0 ? '-' : '+'}${formatWallTime(Math.abs(ahead), true)}`;
  };
  const toRow = (entry: FinishedEntry) => {
    const { start, end } = spanOf(entry);
    const category = categoryOf(data.categories, entry.categoryId);
    const seconds = Math.floor(end / SECOND) - Math.floor(start / SECOND);
    return [
      toCell(category.name),
      toCell(entry.title ?? ''),
      local(start),
      local(end),
      `${Math.floor(seconds / 3600)}:${formatCountdown(seconds % 3600)}`,
      isDeepWork(entry) ? 'Yes' : 'No',
      category.productive ? 'Yes' : 'No',
      toCell(entry.note ?? ''),
      offset(start),
      offset(end),
    ];
  };

  const entries = data.entries.all();
  const live = liveBlock(data, now);
  if (live && lengthOf(live) >= SHORTEST_ENTRY) entries.push({ ...live.entry, end: toIso(live.end) });
  // Some spreadsheets split on semicolons and tabs as well as commas.
  const quotes = (cell: string) => /[;\t]/.test(cell);
  const lines = yield* inBatches(entries, (batch) => `${Papa.unparse(batch.map(toRow), { quotes })}\r\n`);
  return {
    name: `hourwick-${dayKey(calendar.dayOf(now))}.csv`,
    type: 'text/csv',
    parts: [`${BYTE_ORDER_MARK}${HEADER}\r\n`, ...lines],
  };
}
