import { toInstant, toIso } from './time';

/** The page that holds the newest records, and any list that storage has not split yet. */
export const HEAD_PAGE = 0;

export interface Page<T> {
  readonly number: number;
  /** The lowest sort key that belongs here; empty for the oldest page. */
  readonly from: string;
  /** Null until read from storage. Pages are read newest first. */
  readonly records: readonly T[] | null;
}

/** Thrown in place of an answer that would miss older records. The database reads them and tries again. */
export class HistoryNotLoaded extends Error {
  constructor(readonly from: number) {
    super('Older history is still loading.');
  }
}

/** The index of the first item whose key is not below `key`. */
function lowerBound<T>(items: readonly T[], key: string, keyOf: (item: T) => string): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (keyOf(items[middle]!) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

const ISO_LENGTH = 24;
const pageStart = (page: Page<unknown>) =>
  page.from ? toInstant(page.from.slice(0, ISO_LENGTH)) : -Infinity;

function recordsOf<T>(page: Page<T>): readonly T[] {
  if (!page.records) throw new HistoryNotLoaded(pageStart(page));
  return page.records;
}

/**
 * An immutable list in time order, cut into pages that match the storage keys.
 * A change copies one page, so its cost does not depend on the length of the history.
 */
export class RecordList<T extends { id: string }> {
  constructor(
    private readonly timeOf: (record: T) => string,
    readonly pages: readonly Page<T>[],
  ) {}

  readonly sortKey = (record: T): string => this.timeOf(record) + record.id;

  withPages(pages: readonly Page<T>[]): RecordList<T> {
    return new RecordList(this.timeOf, pages);
  }

  /** The pages still to read before every record from `instant` on is known. */
  missingFrom(instant: number): Page<T>[] {
    if (this.pages[0]!.records) return [];
    const first = instant === -Infinity ? 0 : this.pageIndex(toIso(instant));
    return this.pages.slice(first).filter((page) => !page.records);
  }

  /** Records that start at or after `from`, and before `to`. */
  startingIn(from: number, to: number): T[] {
    const low = toIso(from);
    const high = toIso(to);
    let found: T[] = [];
    for (let i = this.pageIndex(low); i < this.pages.length && this.pages[i]!.from < high; i++) {
      const records = recordsOf(this.pages[i]!);
      found = found.concat(
        records.slice(lowerBound(records, low, this.timeOf), lowerBound(records, high, this.timeOf)),
      );
    }
    return found;
  }

  /** The first record that starts at or after `instant`. */
  firstFrom(instant: number): T | undefined {
    const key = instant === -Infinity ? '' : toIso(instant);
    for (let i = this.pageIndex(key); i < this.pages.length; i++) {
      const records = recordsOf(this.pages[i]!);
      const record = records[lowerBound(records, key, this.timeOf)];
      if (record) return record;
    }
    return undefined;
  }

  /** The newest record that passes `test`, among those read so far. */
  findLoaded(test: (record: T) => boolean): T | undefined {
    for (let i = this.pages.length - 1; i >= 0; i--) {
      const record = this.pages[i]!.records?.findLast(test);
      if (record) return record;
    }
    return undefined;
  }

  /** Up to `count` of the records read so far, newest first. */
  newest(count: number): T[] {
    const found: T[] = [];
    this.findLoaded((record) => found.push(record) >= count);
    return found;
  }

  all(): T[] {
    return ([] as T[]).concat(...this.pages.map(recordsOf));
  }

  /** Adds `record`, in place of one with the same start and id. */
  add(record: T): RecordList<T> {
    return this.replace(this.sortKey(record), [record]);
  }

  remove(record: T): RecordList<T> {
    return this.replace(this.sortKey(record), []);
  }

  /** Records that only one of the two lists holds, or null when too many pages differ to be worth comparing. */
  differenceFrom(other: RecordList<T>): T[] | null {
    const onlyIn = (a: RecordList<T>, b: RecordList<T>) => {
      const shared = new Set(b.pages.map((page) => page.records));
      return a.pages.flatMap((page) => (page.records && !shared.has(page.records) ? [page.records] : []));
    };
    const pages = this === other ? [] : [...onlyIn(this, other), ...onlyIn(other, this)];
    if (pages.length > 6) return null;
    const different = new Set<T>();
    for (const records of pages) {
      for (const record of records) if (!different.delete(record)) different.add(record);
    }
    return [...different];
  }

  private pageIndex(key: string): number {
    const index = lowerBound(this.pages, key, (page) => page.from);
    return this.pages[index]?.from === key ? index : index - 1;
  }

  private replace(key: string, replacement: T[]): RecordList<T> {
    const page = this.pages[this.pageIndex(key)]!;
    const records = recordsOf(page).slice();
    const at = lowerBound(records, key, this.sortKey);
    const present = at < records.length && this.sortKey(records[at]!) === key;
    records.splice(at, present ? 1 : 0, ...replacement);
    return this.withPages(this.pages.map((other) => (other === page ? { ...page, records } : other)));
  }
}
