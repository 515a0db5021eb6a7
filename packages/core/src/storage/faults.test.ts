import { beforeAll, describe, expect, it } from 'vitest';

import { exportBackup, importFile } from '../../test/files';
import { createHourlyHistory } from '../../test/history';
import { MemoryStore } from '../../test/memory-store';
import { Scenario, STUDY_ID } from '../../test/scenario';
import { createStoreWith, flattenData, readAllData } from '../../test/stored-data';
import { saveEntry } from '../entries';
import { DAY, MINUTE, toIso } from '../model';
import { startFocus } from '../timer';
import { Database } from '.';

const NOW = new Scenario().now;
const LONG_NOTE = '時'.repeat(500);

/** Commits the changes that `mutate` makes to a scenario that starts from the stored data. */
const commitChanges = (database, mutate) =>
  database.update(async (data) => {
    // Repeated runs of an operation must generate the same ids to be comparable.
    let idCount = 0;
    const scenario = Object.assign(new Scenario(), { data, createId: () => `id-${++idCount}` });
    await mutate(scenario);
    return scenario;
  });

function addLargeFutureEntry(scenario, index) {
  const start = NOW + DAY + index * MINUTE;
  scenario.addEntry(STUDY_ID, toIso(start), toIso(start + MINUTE), { id: `large-${index}`, note: LONG_NOTE });
}

/** Returns store values with overflow pages, a running work phase and a newest page that is one entry from full. */
async function createInitialValues() {
  const store = await createStoreWith(createHourlyHistory(NOW, 2000), NOW);
  const database = await Database.open(store, NOW);
  await commitChanges(database, (scenario) => scenario.runAction(startFocus));
  const keyCount = store.values.size;
  for (let index = 1; ; index++) {
    const values = store.snapshot();
    await commitChanges(database, (scenario) => addLargeFutureEntry(scenario, index));
    if (store.values.size > keyCount) return values;
  }
}

const OPERATIONS = {
  save: (database) => commitChanges(database, (scenario) => scenario.addEntry(STUDY_ID, '09:30', '10:00')),
  trim: (database) =>
    commitChanges(database, (scenario) => {
      const pageBoundary = Date.parse(scenario.data.entries.pages[1].from.slice(0, 24));
      const draft = scenario.createDraft(
        STUDY_ID,
        toIso(pageBoundary - 45 * MINUTE),
        toIso(pageBoundary + 15 * MINUTE),
      );
      scenario.runAction(saveEntry(draft), { trim: true });
    }),
  completion: (database) => commitChanges(database, (scenario) => scenario.runTickAt('12:25')),
  overflow: (database) => commitChanges(database, (scenario) => addLargeFutureEntry(scenario, 1000)),
  import: (database) =>
    commitChanges(database, async (scenario) => {
      const source = Object.assign(new Scenario(), { data: createHourlyHistory(NOW - 100 * DAY, 3000) });
      await importFile(scenario, await exportBackup(source));
    }),
  erase: (database) => database.erase(NOW),
};

let initialValues;
let dataBefore;
beforeAll(async () => {
  initialValues = await createInitialValues();
  dataBefore = await readAllData(new MemoryStore(initialValues), NOW);
});

/** Runs `operation` on the initial values. Each write for which `shouldFail(writeIndex)` is true throws. */
async function runWithFaults(operation, shouldFail) {
  const store = new MemoryStore(initialValues);
  const database = await Database.open(store, NOW);
  let writeCount = 0;
  store.before = (call) => {
    const isWrite = call === 'setMany' || call === 'removeMany';
    if (isWrite && shouldFail(writeCount++)) throw new Error('Injected write failure.');
  };
  const [{ status }] = await Promise.allSettled([operation(database)]);
  await database.load();
  return { store, database, writeCount, succeeded: status === 'fulfilled' };
}

describe.each(Object.entries(OPERATIONS))('%s', (_, operation) => {
  let cleanRun;
  let dataAfter;
  beforeAll(async () => {
    cleanRun = await runWithFaults(operation, () => false);
    dataAfter = await readAllData(cleanRun.store, NOW);
  });

  it('changes the data in one transaction', () => {
    expect(dataAfter).not.toEqual(dataBefore);
    expect(cleanRun.store.writes).toHaveLength(1);
  });

  it('keeps memory and storage equal to the reported outcome when any one write fails', async () => {
    for (let faultIndex = 0; faultIndex < cleanRun.writeCount; faultIndex++) {
      const { store, database, succeeded } = await runWithFaults(operation, (index) => index === faultIndex);
      const expected = succeeded ? dataAfter : dataBefore;
      expect(flattenData(database.data)).toEqual(expected);
      expect(await readAllData(store, NOW)).toEqual(expected);
    }
  });

  it('restarts with the old or the new data when killed at any write', async () => {
    for (let killIndex = 0; killIndex <= cleanRun.writeCount; killIndex++) {
      const { store } = await runWithFaults(operation, (index) => index >= killIndex);
      expect(await readAllData(store, NOW)).toEqual(killIndex === 0 ? dataBefore : dataAfter);
    }
  });
});

it('creates a key in the overflow operation', async () => {
  const { store } = await runWithFaults(OPERATIONS.overflow, () => false);
  expect(store.values.size).toBe(Object.keys(initialValues).length + 1);
});

it('writes two pages in the trim operation', async () => {
  const { store } = await runWithFaults(OPERATIONS.trim, () => false);
  expect(Object.keys(store.writes[0])).toEqual(['entries.1', 'entries.2']);
});
