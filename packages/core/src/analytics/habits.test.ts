import { expect, it } from 'vitest';

import { ENTERTAINMENT_ID, Scenario, WORK_ID } from '../../test/scenario';
import { habitsOf } from '.';

it('has no peak hour or best day without productive time', () => {
  const scenario = new Scenario();
  scenario.addEntry(ENTERTAINMENT_ID, '09:00', '10:00');
  expect(habitsOf(scenario.createLedger())).toMatchObject({ peakHour: null, bestDay: null });
});

it('resolves a peak-hour tie to the earlier hour', () => {
  const scenario = new Scenario();
  scenario.addEntry(WORK_ID, '09:00', '11:00');
  expect(habitsOf(scenario.createLedger()).peakHour).toBe(9);
});

it.each([0, 1])(
  'resolves a best-day tie to the start of a week that begins on weekday %i',
  (firstWeekday) => {
    const scenario = new Scenario({ firstWeekday });
    scenario.addEntry(WORK_ID, '2027-01-03 23:00', '2027-01-04 01:00');
    expect(habitsOf(scenario.createLedger()).bestDay.weekday).toBe(firstWeekday);
  },
);

it('covers today and the 27 days before it', () => {
  const scenario = new Scenario();
  scenario.addEntry(WORK_ID, '2026-12-10 23:00', '2026-12-11 00:10');
  expect(habitsOf(scenario.createLedger()).peakHour).toBe(0);
});
