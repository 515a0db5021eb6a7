import { describe, expect, it } from 'vitest';

import { Scenario, WORK_ID } from '../../test/scenario';
import { Calendar, rangeAround } from '../calendar';
import { draftOf, saveEntry } from '../entries';
import { HOUR } from '../model';

function editEnd(scenario, end) {
  const [entry] = scenario.data.entries.all();
  scenario.runAction(saveEntry({ ...draftOf(entry), end: scenario.parseTime(end) }));
}

function getWeekHours(scenario) {
  const ledger = scenario.createLedger();
  return ledger.days(rangeAround('week', ledger.today, ledger.locale.firstWeekday)).tracked / HOUR;
}

describe('daylight saving transitions', () => {
  it('keeps a start in the repeated hour when only the end is edited', () => {
    const scenario = new Scenario({ zone: 'Europe/Helsinki', now: '2022-10-30 12:00' });
    scenario.addEntry(WORK_ID, '2022-10-30T03:05+03:00', '05:00');
    editEnd(scenario, '06:00');
    expect(scenario.getTrackedMinutes()).toBe(3 * 60 + 55);
  });

  it('assigns 23:20 of a 25-hour day to that day', () => {
    const scenario = new Scenario({ now: '2025-10-26 12:00' });
    scenario.addEntry(WORK_ID, '2025-10-26T23:20+01:00', '2025-10-26T23:50+01:00');
    expect(scenario.getTrackedMinutes()).toBe(30);
  });

  it('counts 23:00 to 07:00 as 7 hours when an hour is skipped', () => {
    const scenario = new Scenario({ zone: 'Europe/Rome', now: '2022-03-27 12:00' });
    scenario.addEntry(WORK_ID, '2022-03-26 23:00', '07:00');
    expect(getWeekHours(scenario)).toBe(7);
  });

  it('splits an entry at a skipped midnight', () => {
    const scenario = new Scenario({ zone: 'America/Santiago', now: '2026-09-06 12:00' });
    scenario.addEntry(WORK_ID, '2026-09-05 23:00', '02:00');
    expect(scenario.getTrackedMinutes('2026-09-05')).toBe(60);
    expect(scenario.getTrackedMinutes('2026-09-06')).toBe(60);
  });

  it('keeps the times of a winter entry that is edited in summer', () => {
    const scenario = new Scenario({ now: '2026-04-15 12:00' });
    scenario.addEntry(WORK_ID, '2026-03-01 15:00', '2026-03-01 16:00');
    editEnd(scenario, '2026-03-01 17:00');
    expect(scenario.data.entries.all()).toMatchObject([
      { start: '2026-03-01T14:00:00.000Z', end: '2026-03-01T16:00:00.000Z' },
    ]);
  });
});

it('splits a running entry at midnight', () => {
  const scenario = new Scenario({ now: '2027-01-07 00:31' });
  scenario.addEntry(WORK_ID, '2027-01-06 23:30', null);
  expect(scenario.getTrackedMinutes('2027-01-06')).toBe(30);
  expect(scenario.getTrackedMinutes('2027-01-07')).toBe(31);
});

it('recomputes cached days after a time zone change', () => {
  const scenario = new Scenario();
  scenario.addEntry(WORK_ID, '10:00', '22:01');
  const berlinLedger = scenario.createLedger();
  berlinLedger.day(berlinLedger.today);

  scenario.calendar = new Calendar('Europe/Istanbul');
  const ledger = scenario.createLedger(berlinLedger);
  expect(ledger.day(ledger.today).tracked).toBe(12 * HOUR);
  expect(ledger.day(ledger.today + 1).tracked).toBe(60_000);
});

it('includes Sunday at the end of a Monday week', () => {
  const scenario = new Scenario({ now: '2027-01-10 12:00', firstWeekday: 1 });
  scenario.addEntry(WORK_ID, '2027-01-09 09:00', '2027-01-09 10:00');
  scenario.addEntry(WORK_ID, '09:00', '10:00');
  expect(getWeekHours(scenario)).toBe(2);
});

it('excludes the previous Sunday from a Sunday week', () => {
  const scenario = new Scenario({ now: '2027-01-10 12:00', firstWeekday: 0 });
  scenario.addEntry(WORK_ID, '2027-01-03 09:00', '2027-01-03 10:00');
  scenario.addEntry(WORK_ID, '09:00', '10:00');
  expect(getWeekHours(scenario)).toBe(1);
});

it('reuses the cached totals of days that a change does not touch', () => {
  const scenario = new Scenario();
  scenario.addEntry(WORK_ID, '2027-01-06 09:00', '2027-01-06 10:00');
  const ledger = scenario.createLedger();
  const yesterdayTotals = ledger.day(ledger.today - 1);
  scenario.addEntry(WORK_ID, '09:00', '10:00');
  expect(scenario.createLedger(ledger).day(ledger.today - 1)).toBe(yesterdayTotals);
});
