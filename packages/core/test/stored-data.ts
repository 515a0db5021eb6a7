import type { Data } from '../src/model';
import { Database } from '../src/storage';
import { MemoryStore } from './memory-store';

/** Replaces the paged lists of `data` with arrays, so that equality ignores page boundaries. */
export const flattenData = (data: Data) => ({
  ...data,
  entries: data.entries.all(),
  sessions: data.sessions.all(),
});

/** Returns a store that contains `data` and has an empty write log. */
export async function createStoreWith(data: Data, now: number): Promise<MemoryStore> {
  const store = new MemoryStore();
  const database = await Database.open(store, now);
  await database.update(() => ({ data }));
  return new MemoryStore(store.snapshot());
}

/** Opens a copy of `store`, as a restart does, and returns its flattened data. */
export async function readAllData(store: MemoryStore, now: number) {
  const database = await Database.open(new MemoryStore(store.snapshot()), now);
  await database.load();
  return flattenData(database.data);
}
