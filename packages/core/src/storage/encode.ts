import { Refusal } from '../change';
import { eachOf, type Job, stage } from '../jobs';
import { type Data, HEAD_PAGE, type Page, type RecordList } from '../model';
import {
  type Collection,
  COLLECTIONS,
  DOCUMENTS,
  OVERFLOW_KEY,
  type OverflowPages,
  pageKey,
  VALUE_LIMIT,
} from './keys';

/** Split pages are left a quarter empty, so that editing an old entry seldom splits again. */
const PAGE_FILL = VALUE_LIMIT * 0.75;
const SMALLEST_RECORD = 150;

const encoder = new TextEncoder();
const byteLength = (text: string) => encoder.encode(text).length;

const overflowOf = ({ pages }: { pages: readonly Page<unknown>[] }): OverflowPages =>
  pages.slice(1).map((next, index) => ({ page: pages[index]!.number, until: next.from }));

export const keysOf = (data: Data): string[] => [
  ...Object.keys(DOCUMENTS),
  OVERFLOW_KEY,
  ...COLLECTIONS.flatMap((name) => data[name].pages.map((page) => pageKey(name, page.number))),
];

function* split<T>(records: readonly T[], reserved: number): Job<T[][]> {
  const chunks: T[][] = [[]];
  let size = 0;
  yield* eachOf(records, (record) => {
    const bytes = byteLength(JSON.stringify(record)) + 1;
    if (size > 0 && size + bytes + reserved > PAGE_FILL) {
      chunks.push([]);
      size = 0;
    }
    chunks.at(-1)!.push(record);
    size += bytes;
  });
  return chunks;
}

export interface Encoded {
  /** `next`, with any page that outgrew its key split. */
  data: Data;
  values: Record<string, string>;
}

/** The values to write so that storage, which holds `previous`, holds `next`. */
export function* encode(previous: Data | null, next: Data, newPageNumber: () => number): Job<Encoded> {
  const values: Record<string, string> = {};

  function* encodeList<T extends { id: string }>(name: Collection, list: RecordList<T>): Job<RecordList<T>> {
    const stored = new Set<unknown>(previous?.[name].pages);
    const pages: Page<T>[] = [];
    for (const page of list.pages) {
      // The live entry stays in the newest key however old it is, so a launch always finds it.
      const holdsLive = name === 'entries' && page.number === HEAD_PAGE;
      const live = holdsLive && next.running ? [next.running] : [];
      if (!page.records || (stored.has(page) && !(holdsLive && next.running !== previous?.running))) {
        pages.push(page);
        continue;
      }
      const mayFit = page.records.length * SMALLEST_RECORD < VALUE_LIMIT;
      const whole = mayFit ? JSON.stringify([...page.records, ...live]) : null;
      if (whole !== null && byteLength(whole) <= VALUE_LIMIT) {
        values[pageKey(name, page.number)] = whole;
        pages.push(page);
        continue;
      }
      const chunks = yield* stage(split(page.records, byteLength(JSON.stringify(live))), 0, 0.7);
      for (const [index, records] of chunks.entries()) {
        const isNewest = index === chunks.length - 1;
        const number = isNewest ? page.number : newPageNumber();
        values[pageKey(name, number)] = JSON.stringify(isNewest ? [...records, ...live] : records);
        pages.push({ number, from: index === 0 ? page.from : list.sortKey(records[0]!), records });
        yield 0.7 + (0.3 * index) / chunks.length;
      }
    }
    return pages.length === list.pages.length ? list : list.withPages(pages);
  }

  const entries = yield* stage(encodeList('entries', next.entries), 0, 0.8);
  const sessions = yield* stage(encodeList('sessions', next.sessions), 0.8, 1);
  const data = { ...next, entries, sessions };

  if (!previous || keysOf(previous).join() !== keysOf(data).join()) {
    values[OVERFLOW_KEY] = JSON.stringify({ entries: overflowOf(entries), sessions: overflowOf(sessions) });
  }
  for (const key of Object.keys(DOCUMENTS) as (keyof typeof DOCUMENTS)[]) {
    if (previous?.[key] === next[key]) continue;
    values[key] = JSON.stringify(next[key]);
    if (byteLength(values[key]) > VALUE_LIMIT) throw new Refusal(`The ${key} have grown too large to store.`);
  }
  return { data, values };
}
