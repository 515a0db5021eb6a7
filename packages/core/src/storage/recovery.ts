import {
  type Category,
  type Data,
  entryList,
  entrySchema,
  type FinishedEntry,
  freeName,
  freshData,
  isFinished,
  newCategory,
  type RecordList,
  type Schema,
  sessionList,
  sessionSchema,
  toIso,
} from '../model';
import type { KeyValueStore, OutgoingFile } from '../ports';
import { UnreadableData } from './errors';
import { type Collection, DOCUMENTS, overflowNumber, pageKey } from './keys';
import { readDocument, readRecords } from './read';
import { createWriter } from './write';

const rawValue = (store: KeyValueStore, key: string) => store.getItem(key).catch(() => null);

/** Every stored value as the text it is; null where the system cannot read it. */
export async function exportRaw(store: KeyValueStore, now: number): Promise<OutgoingFile> {
  const keys: Record<string, string | null> = {};
  for (const key of await store.getAllKeys()) keys[key] = await rawValue(store, key);
  const text = JSON.stringify({ app: 'hourwick-raw', exportedAt: toIso(now), keys });
  return { name: 'hourwick-raw-data.json', type: 'application/json', parts: [text] };
}

export interface Salvage {
  /** Everything that can still be read. */
  data: Data;
  damagedKeys: string[];
  /** Stores `data` in place of what was salvaged, and sets each damaged value aside under a key of its own. */
  commit(data: Data): Promise<void>;
}

function inOrder<T extends { id: string }>(records: T[], { sortKey }: RecordList<T>): T[] {
  const unique = new Map(records.map((record) => [record.id, record]));
  return [...unique.values()].sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
}

/** `categories`, with a stand-in for each id that only the records still know. */
function withLostCategories(categories: readonly Category[], ids: (string | null)[], now: number) {
  const all = [...categories];
  for (const id of new Set(ids)) {
    if (!id || all.some((category) => category.id === id)) continue;
    all.push(newCategory(all, id, freeName('Recovered', all), now));
  }
  return all;
}

/** Reads each key by itself, so that a damaged one costs no other key's data. Writes nothing. */
export async function salvage(store: KeyValueStore, now: number): Promise<Salvage> {
  const keys = await store.getAllKeys();
  const fresh = freshData(now);
  const damagedKeys: string[] = [];
  const readPages: string[] = [];

  const orElse = <T>(reading: Promise<T>, fallback: T) =>
    reading.catch((error: unknown) => {
      if (!(error instanceof UnreadableData)) throw error;
      damagedKeys.push(error.key);
      return fallback;
    });

  const document = <K extends keyof typeof DOCUMENTS>(key: K) =>
    orElse(readDocument(store, key, DOCUMENTS[key] as Schema<unknown>), fresh[key]) as Promise<Data[K]>;

  async function collection<T>(name: Collection, schema: Schema<T>): Promise<T[]> {
    const overflow = keys.filter((key) => key !== name && key === pageKey(name, overflowNumber(key)));
    let records: T[] = [];
    // Later pages were written later, so their copy of a record wins.
    for (const key of [...overflow.sort((a, b) => overflowNumber(a) - overflowNumber(b)), name]) {
      const raw = await rawValue(store, key);
      if (raw !== null) readPages.push(key);
      const wasDropped = raw === '' && key !== name;
      if (!wasDropped) records = records.concat(await orElse(readRecords(store, key, schema), []));
    }
    return records;
  }

  const appSettings = await document('appSettings');
  const timerSettings = await document('timerSettings');
  const timerRuntime = await document('timerRuntime');
  const entries = await collection('entries', entrySchema);
  const sessions = await collection('sessions', sessionSchema);
  const users = [...entries, ...sessions, timerRuntime, ...timerRuntime.away.map((work) => work.session)];
  const categoryIds = users.map((user) => user.categoryId);

  // A page that an earlier recovery could not read may hold time that has been logged again since.
  const finished: FinishedEntry[] = [];
  for (const entry of inOrder(entries.filter(isFinished), fresh.entries)) {
    if (entry.start >= (finished.at(-1)?.end ?? '')) finished.push(entry);
  }

  return {
    data: {
      categories: withLostCategories(await document('categories'), categoryIds, now),
      entries: entryList(finished),
      running: entries.findLast((entry) => !isFinished(entry)) ?? null,
      sessions: sessionList(inOrder(sessions, fresh.sessions)),
      timerSettings,
      timerRuntime,
      appSettings,
    },
    damagedKeys,
    async commit(data) {
      const alongside: Record<string, string> = {};
      for (const key of damagedKeys) {
        const raw = await rawValue(store, key);
        if (raw) alongside[`damaged.${now}.${key}`] = raw;
      }
      await createWriter(store, keys)(data, { previous: null, replaces: readPages, alongside });
    },
  };
}
