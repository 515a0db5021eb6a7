import { beforeEach, describe, expect, it } from 'vitest';

import { createHourlyHistory } from '../../test/history';
import { MemoryStore } from '../../test/memory-store';
import { Scenario, STUDY_ID, WORK_ID } from '../../test/scenario';
import { createStoreWith, flattenData, readAllData } from '../../test/stored-data';
import { applyAction } from '../actions';
import { NeedsAnswer } from '../change';
import { saveEntry, startLive } from '../entries';
import { freshData, HistoryNotLoaded, isLoaded, MINUTE } from '../model';
import { Database, NewerData, UnreadableData } from '.';

let scenario: Scenario;
beforeEach(() => {
  scenario = new Scenario();
});

function commitAction(database, action) {
  const context = scenario.createContext();
  return database.update((data) => applyAction(data, context, action));
}

describe('Database.open', () => {
  it('seeds an empty store in one write', async () => {
    const store = new MemoryStore();
    await Database.open(store, scenario.now);
    expect(store.writes).toHaveLength(1);
    expect(await readAllData(store, scenario.now)).toEqual(flattenData(freshData(scenario.now)));
  });

  it('does not treat a failed read as empty', async () => {
    const store = await createStoreWith(scenario.data, scenario.now);
    store.before = (call) => call === 'getItem' && Promise.reject(new Error('I/O error'));
    await expect(Database.open(store, scenario.now)).rejects.toThrow(UnreadableData);
    expect(store.writes).toEqual([]);
  });

  it('does not write to a store with a newer schemaVersion', async () => {
    const store = new MemoryStore({ appSettings: '{"schemaVersion":2}' });
    await expect(Database.open(store, scenario.now)).rejects.toThrow(NewerData);
    expect(store.writes).toEqual([]);
  });
});

it('commits each of 50 concurrent actions exactly once', async () => {
  const store = new MemoryStore();
  const database = await Database.open(store, scenario.now);
  store.before = () => new Promise((resolve) => setTimeout(resolve, store.writes.length % 3));
  const categoryIds = Array.from({ length: 50 }, (_, index) => (index % 2 ? WORK_ID : STUDY_ID));
  await Promise.all(
    categoryIds.map((categoryId) => {
      scenario.now += MINUTE;
      return commitAction(database, startLive({ categoryId }));
    }),
  );
  const { entries, running } = await readAllData(store, scenario.now);
  expect([...entries, running].map(({ categoryId }) => categoryId)).toEqual(categoryIds);
});

describe('with 5,000 entries', () => {
  let store: MemoryStore;
  let database: Database;
  beforeEach(async () => {
    scenario.data = createHourlyHistory(scenario.now, 5000, '時間'.repeat(20));
    store = await createStoreWith(scenario.data, scenario.now);
    database = await Database.open(store, scenario.now);
  });

  it('keeps every value within 256 KB of UTF-8', () => {
    const byteLengths = [...store.values.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...byteLengths)).toBeLessThanOrEqual(256 * 1024);
  });

  it('reads every entry back', async () => {
    expect(await readAllData(store, scenario.now)).toEqual(flattenData(scenario.data));
  });

  it('throws instead of returning a partial history before load()', () => {
    expect(() => database.data.entries.all()).toThrow(HistoryNotLoaded);
  });

  it('rewrites only the newest page for a new entry', async () => {
    await commitAction(database, startLive({ categoryId: WORK_ID }));
    expect(store.writes.map(Object.keys)).toEqual([['entries']]);
  });

  it('does not write for a tick with nothing due', async () => {
    await commitAction(database, undefined);
    expect(store.writes).toEqual([]);
  });

  it('loads older pages for an overlap check', async () => {
    const [{ start, end }] = scenario.data.entries.all();
    expect(isLoaded(database.data)).toBe(false);
    await expect(
      commitAction(database, saveEntry(scenario.createDraft(STUDY_ID, start, end))),
    ).rejects.toThrow(NeedsAnswer);
  });

  it('keeps a change that is committed during load()', async () => {
    await Promise.all([database.load(), commitAction(database, startLive({ categoryId: STUDY_ID }))]);
    expect(database.data.running.categoryId).toBe(STUDY_ID);
    expect(database.data.entries.all()).toHaveLength(5000);
  });

  it('leaves the same keys and values as a first launch after erase()', async () => {
    await database.erase(scenario.now);
    const freshStore = await createStoreWith(freshData(scenario.now), scenario.now);
    expect(store.snapshot()).toEqual(freshStore.snapshot());
  });
});
