import type { JobOptions } from '../jobs';
import {
  type Data,
  DAY,
  freshData,
  HistoryNotLoaded,
  LONGEST_ENTRY,
  type Page,
  type RecordList,
  sessionSchema,
  toInstant,
} from '../model';
import type { KeyValueStore } from '../ports';
import { keysOf } from './encode';
import { pageKey } from './keys';
import { readNewest, readOlderEntries, readRecords } from './read';
import { createWriter, type Writer } from './write';

/** Enough for the Timeline's week. */
const READ_AT_LAUNCH = 8 * DAY;

/** The stored data and its one write queue. `data` changes only after a write has succeeded. */
export class Database {
  private queue: Promise<unknown> = Promise.resolve();
  private readonly reads = new WeakMap<Page<unknown>, Promise<readonly unknown[]>>();

  private constructor(
    private readonly store: KeyValueStore,
    private readonly write: Writer,
    private current: Data,
  ) {}

  /** Reads the recent data, or seeds a store that has no keys at all. */
  static async open(store: KeyValueStore, now: number): Promise<Database> {
    const keys = await store.getAllKeys();
    const write = createWriter(store, keys);
    const data =
      keys.length === 0
        ? await write(freshData(now), { previous: null, replaces: [] })
        : await readNewest(store);
    const database = new Database(store, write, data);
    await database.load(Math.min(now - READ_AT_LAUNCH, data.running ? toInstant(data.running.start) : now));
    return database;
  }

  get data(): Data {
    return this.current;
  }

  /** Reads the history back to `instant`; by default, all of it. */
  async load(instant = -Infinity): Promise<void> {
    const from = instant - LONGEST_ENTRY;
    // Reading ahead of the queue keeps taps from waiting. A failure shows again in the queued read.
    await this.withHistory(from).catch(() => undefined);
    await this.enqueue(async () => {
      this.current = await this.withHistory(from);
    });
  }

  /**
   * Commits what `work` makes of the data, in one atomic write.
   * `work` must be repeatable: it runs again if it reaches history that is not read yet.
   */
  update<T extends { data: Data }>(work: (data: Data) => T | Promise<T>, options?: JobOptions): Promise<T> {
    return this.enqueue(async () => {
      const result = await this.attempt(work);
      const previous = this.current;
      if (result.data !== previous) {
        this.current = await this.write(result.data, { previous, replaces: keysOf(previous), ...options });
      }
      return result;
    });
  }

  /** Leaves the store as on first launch. */
  erase(now: number): Promise<void> {
    return this.enqueue(async () => {
      const replaces = await this.store.getAllKeys();
      this.current = await this.write(freshData(now), { previous: null, replaces });
    });
  }

  private enqueue<T>(task: () => Promise<T>): Promise<T> {
    const done = this.queue.then(task);
    this.queue = done.catch(() => undefined);
    return done;
  }

  private async attempt<T>(work: (data: Data) => T | Promise<T>): Promise<T> {
    for (;;) {
      try {
        return await work(this.current);
      } catch (error) {
        if (!(error instanceof HistoryNotLoaded)) throw error;
        const fuller = await this.withHistory(error.from);
        if (fuller === this.current) throw error;
        this.current = fuller;
      }
    }
  }

  private async withHistory(from: number): Promise<Data> {
    const { store, current: data } = this;
    const entries = await this.fill(data.entries, from, (page) =>
      readOlderEntries(store, pageKey('entries', page)),
    );
    const sessions = await this.fill(data.sessions, from, (page) =>
      readRecords(store, pageKey('sessions', page), sessionSchema),
    );
    return entries === data.entries && sessions === data.sessions ? data : { ...data, entries, sessions };
  }

  private async fill<T extends { id: string }>(
    list: RecordList<T>,
    from: number,
    read: (page: number) => Promise<T[]>,
  ): Promise<RecordList<T>> {
    const filled = new Map<Page<T>, Page<T>>();
    for (const page of list.missingFrom(from).reverse()) {
      const reading = (this.reads.get(page) as Promise<T[]> | undefined) ?? read(page.number);
      this.reads.set(page, reading);
      reading.catch(() => this.reads.delete(page));
      filled.set(page, { ...page, records: await reading });
    }
    return filled.size === 0 ? list : list.withPages(list.pages.map((page) => filled.get(page) ?? page));
  }
}
