import { beforeEach, describe, expect, it } from 'vitest';

import { createHourlyHistory } from '../../test/history';
import { Scenario, WORK_ID } from '../../test/scenario';
import { runJob } from '../jobs';
import { HOUR } from '../model';
import { saveTimerSettings, startFocus } from '../timer';
import { allTime } from '.';

let scenario: Scenario;
beforeEach(() => {
  scenario = new Scenario();
});

const addDeepWork = (date, minutes = 25) =>
  scenario.addEntry(WORK_ID, `${date} 09:00`, `${date} 09:${minutes}`, { deepWork: true });

describe('the daily streak', () => {
  it.each([
    ['ends yesterday while today has not qualified', ['05', '06'], 2, 2],
    ['includes today once it qualifies', ['05', '06', '07'], 3, 3],
    ['is 0 after a missed day', ['04', '05'], 0, 2],
    ['excludes future days', ['07', '08', '09'], 1, 1],
  ])('%s', (_, daysOfMonth, currentStreak, longestStreak) => {
    for (const dayOfMonth of daysOfMonth) addDeepWork(`2027-01-${dayOfMonth}`);
    expect(allTime(scenario.createLedger())).toMatchObject({ currentStreak, longestStreak });
  });

  it('does not count 24 minutes of deep work', () => {
    addDeepWork('2027-01-07', 24);
    expect(allTime(scenario.createLedger()).currentStreak).toBe(0);
  });

  it('counts a running deep-work entry', () => {
    scenario.addEntry(WORK_ID, '11:35', null, { deepWork: true });
    expect(allTime(scenario.createLedger()).currentStreak).toBe(1);
  });

  it('assigns a session to the day on which it started', () => {
    addDeepWork('2027-01-07');
    scenario.runAction(saveTimerSettings({ workMin: 10 }));
    scenario.runActionAt('2027-01-06 23:55', startFocus);
    scenario.runTickAt('12:00');
    expect(allTime(scenario.createLedger()).currentStreak).toBe(2);
  });
});

it('returns null for a long history until the index is filled', async () => {
  scenario.data = createHourlyHistory(scenario.now, 10_000);
  const ledger = scenario.createLedger();
  expect(allTime(ledger)).toBeNull();
  await runJob(ledger.index.fill(() => ledger.data, ledger.now));
  expect(allTime(ledger).deep).toBe(5000 * HOUR);
});
