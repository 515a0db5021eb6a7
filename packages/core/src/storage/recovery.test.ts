import { describe, expect, it } from 'vitest';

import { createHourlyHistory } from '../../test/history';
import { MemoryStore } from '../../test/memory-store';
import { Scenario } from '../../test/scenario';
import { createStoreWith, flattenData, readAllData } from '../../test/stored-data';
import { saveAppSettings } from '../actions';
import { saveTimerSettings, startFocus } from '../timer';
import { exportRaw, NewerData, salvage, UnreadableData } from '.';

const scenario = new Scenario();
scenario.data = createHourlyHistory(scenario.now, 2000);
scenario.runAction(saveAppSettings({ clock: 'h12' }));
scenario.runAction(saveTimerSettings({ shortBreakMin: 10 }));
scenario.runAction(startFocus);
scenario.runTickAt('12:26');

const { now } = scenario;
const intactData = flattenData(scenario.data);
const intactValues = (await createStoreWith(scenario.data, now)).snapshot();

const createDamagedStore = (damagedKey) =>
  new MemoryStore({ ...intactValues, [damagedKey]: intactValues[damagedKey].slice(0, -5) });

async function createRecoveredStore(damagedKey) {
  const store = createDamagedStore(damagedKey);
  const result = await salvage(store, now);
  await result.commit(result.data);
  return store;
}

describe.each(Object.keys(intactValues))('when the value of %s is truncated', (damagedKey) => {
  it('reading throws UnreadableData', async () => {
    await expect(readAllData(createDamagedStore(damagedKey), now)).rejects.toThrow(UnreadableData);
  });

  it('recovery keeps the data of every other key', async () => {
    const recovered = await readAllData(await createRecoveredStore(damagedKey), now);
    const isInOtherKey = ({ id }) => !intactValues[damagedKey].includes(`"id":"${id}"`);
    expect(recovered.entries).toEqual(intactData.entries.filter(isInOtherKey));
    expect(recovered.sessions).toEqual(intactData.sessions.filter(isInOtherKey));
    for (const key of ['categories', 'appSettings', 'timerSettings', 'timerRuntime']) {
      if (key !== damagedKey) expect(recovered[key]).toEqual(intactData[key]);
    }
  });
});

it('keeps a copy of the damaged value after recovery', async () => {
  const store = await createRecoveredStore('entries.1');
  expect(store.values.get(`damaged.${now}.entries.1`)).toBe(intactValues['entries.1'].slice(0, -5));
});

it('exports every raw value unchanged', async () => {
  const values = { ...intactValues, entries: '[{"id":' };
  const { parts } = await exportRaw(new MemoryStore(values), now);
  expect(JSON.parse(parts.join('')).keys).toEqual(values);
});

it('does not recover a store with a newer schemaVersion', async () => {
  const store = new MemoryStore({ ...intactValues, appSettings: '{"schemaVersion":2}' });
  await expect(salvage(store, now)).rejects.toThrow(NewerData);
});
