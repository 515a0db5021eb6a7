import { eachOf, runJob } from '../jobs';
import {
  type Data,
  entryList,
  entrySchema,
  type FinishedEntry,
  HEAD_PAGE,
  isFinished,
  type Page,
  type Schema,
  SCHEMA_VERSION,
  sessionList,
  sessionSchema,
} from '../model';
import type { KeyValueStore } from '../ports';
import { NewerData, UnreadableData } from './errors';
import { DOCUMENTS, OVERFLOW_KEY, type OverflowPages, overflowSchema } from './keys';

/** Every key is written at first launch, so a missing one is damage too. */
async function readKey<T>(store: KeyValueStore, key: string, parse: (json: unknown) => T | Promise<T>) {
  try {
    return await parse(JSON.parse((await store.getItem(key)) ?? ''));
  } catch (cause) {
    throw cause instanceof NewerData ? cause : new UnreadableData(key, cause);
  }
}

export const readDocument = <T>(store: KeyValueStore, key: string, schema: Schema<T>): Promise<T> =>
  readKey(store, key, (json) => {
    if (Number((json as { schemaVersion?: unknown }).schemaVersion) > SCHEMA_VERSION) throw new NewerData();
    return schema.parse(json);
  });

export const readRecords = <T>(store: KeyValueStore, key: string, schema: Schema<T>): Promise<T[]> =>
  readKey(store, key, async (json) => {
    if (!Array.isArray(json)) throw new TypeError('Expected a list.');
    const records: T[] = [];
    await runJob(eachOf(json, (record) => records.push(schema.parse(record))));
    return records;
  });

export async function readOlderEntries(store: KeyValueStore, key: string): Promise<FinishedEntry[]> {
  const entries = await readRecords(store, key, entrySchema);
  if (!entries.every(isFinished)) throw new UnreadableData(key);
  return entries;
}

const pagesOf = <T>(overflow: OverflowPages, head: T[]): Page<T>[] =>
  [...overflow.map(({ page }) => page), HEAD_PAGE].map((number, index) => ({
    number,
    from: overflow[index - 1]?.until ?? '',
    records: number === HEAD_PAGE ? head : null,
  }));

/** Reads everything but the overflow pages. */
export async function readNewest(store: KeyValueStore): Promise<Data> {
  // First and alone: a newer version's other keys must not be mistaken for damage.
  const appSettings = await readDocument(store, 'appSettings', DOCUMENTS.appSettings);
  const [categories, timerSettings, timerRuntime, overflow, entries, sessions] = await Promise.all([
    readDocument(store, 'categories', DOCUMENTS.categories),
    readDocument(store, 'timerSettings', DOCUMENTS.timerSettings),
    readDocument(store, 'timerRuntime', DOCUMENTS.timerRuntime),
    readDocument(store, OVERFLOW_KEY, overflowSchema),
    readRecords(store, 'entries', entrySchema),
    readRecords(store, 'sessions', sessionSchema),
  ]);
  const [running = null, secondRunning] = entries.filter((entry) => !isFinished(entry));
  if (secondRunning) throw new UnreadableData('entries');
  const known = new Set(categories.map((category) => category.id));
  if (![...entries, ...sessions].every((record) => known.has(record.categoryId))) {
    throw new UnreadableData('categories');
  }
  return {
    categories,
    entries: entryList([]).withPages(pagesOf(overflow.entries, entries.filter(isFinished))),
    running,
    sessions: sessionList([]).withPages(pagesOf(overflow.sessions, sessions)),
    timerSettings,
    timerRuntime,
    appSettings,
  };
}
