// The files in fixtures/version-1 are frozen: a format change adds a migration and never edits them.
import { expect, it } from 'vitest';

import { importFile, readFixture } from '../../test/files';
import { MemoryStore } from '../../test/memory-store';
import { Scenario } from '../../test/scenario';
import { flattenData, readAllData } from '../../test/stored-data';

const EXPORTED_AT = '2027-01-07T10:30:00.000Z';
const expected = JSON.parse(readFixture('version-1/expected.json'));

it('opens a version 1 store', async () => {
  const store = new MemoryStore(JSON.parse(readFixture('version-1/store.json')));
  expect(await readAllData(store, Date.parse(EXPORTED_AT))).toMatchObject(expected);
});

it('imports a version 1 backup', async () => {
  const scenario = new Scenario();
  await importFile(scenario, readFixture('version-1/backup.json'));
  const { categories, entries, running, sessions, timerSettings, appSettings } = expected;
  expect(flattenData(scenario.data)).toMatchObject({
    categories,
    entries: [...entries, { ...running, end: EXPORTED_AT }],
    sessions,
    timerSettings,
    appSettings,
  });
});
