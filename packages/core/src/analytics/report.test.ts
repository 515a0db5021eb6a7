import { beforeEach, describe, expect, it } from 'vitest';

import { ENTERTAINMENT_ID, Scenario, STUDY_ID, WORK_ID } from '../../test/scenario';
import { rangeAround } from '../calendar';
import { HOUR } from '../model';
import { rangeChange, rangeReport } from '.';

let scenario: Scenario;
beforeEach(() => {
  scenario = new Scenario();
});

const getCurrentRange = (kind) => rangeAround(kind, scenario.calendar.dayOf(scenario.now), 1);
const getReport = (kind) => rangeReport(scenario.createLedger(), getCurrentRange(kind));
const getChange = (kind) => rangeChange(scenario.createLedger(), kind, getCurrentRange(kind));

describe('the focus score', () => {
  it('is 0 when nothing is tracked', () => {
    expect(getReport('day').score.value).toBe(0);
  });

  it.each([
    ['day', 80],
    ['week', 51],
    ['month', 43],
  ])('of 2 deep productive hours in 3 is, for the %s, %i', (kind, expectedScore) => {
    scenario.addEntry(WORK_ID, '08:00', '10:00', { deepWork: true });
    scenario.addEntry(ENTERTAINMENT_ID, '10:00', '11:00');
    expect(getReport(kind).score.value).toBe(expectedScore);
  });

  it('rounds half up', () => {
    scenario.addEntry(WORK_ID, '08:00', '08:05');
    scenario.addEntry(ENTERTAINMENT_ID, '08:05', '10:00');
    expect(getReport('day').score.value).toBe(3);
  });
});

it('rounds category percentages to a sum of 100', () => {
  scenario.addEntry(WORK_ID, '08:00', '09:00');
  scenario.addEntry(STUDY_ID, '09:00', '10:00');
  scenario.addEntry(ENTERTAINMENT_ID, '10:00', '11:00');
  expect(getReport('day').shares.map(({ percent }) => percent)).toEqual([34, 33, 33]);
});

describe('rangeChange', () => {
  it('is null when the previous range is empty', () => {
    scenario.addEntry(WORK_ID, '08:00', '09:00');
    expect(getChange('week')).toBeNull();
  });

  it('compares a partial week with the same part of the previous week', () => {
    scenario.addEntry(WORK_ID, '2026-12-31 11:00', '2026-12-31 18:00');
    scenario.addEntry(WORK_ID, '08:00', '11:00');
    expect(getChange('week')).toMatchObject({ tracked: 2 * HOUR, partial: true });
  });

  it('compares only the shared days when the previous month is shorter', () => {
    scenario.setTime('2027-03-30 12:00');
    for (const date of ['2027-02-28', '2027-03-28', '2027-03-29'])
      scenario.addEntry(WORK_ID, `${date} 20:00`, `${date} 21:00`);
    expect(getChange('month').tracked).toBe(0);
  });
});
