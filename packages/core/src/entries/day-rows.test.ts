import { beforeEach, expect, it } from 'vitest';

import { parseDay, Scenario, WORK_ID } from '../../test/scenario';
import { startFocus } from '../timer';
import { dayRows } from '.';

let scenario: Scenario;
beforeEach(() => {
  scenario = new Scenario();
});

const listRows = (date = '2027-01-07') =>
  dayRows(scenario.data, scenario.calendar, parseDay(date), scenario.now).map(
    ({ kind, start, end }) => `${kind} ${scenario.formatTime(start)}-${scenario.formatTime(end)}`,
  );

it('returns no rows for an empty day', () => {
  expect(listRows()).toEqual([]);
});

it('includes a 5-minute gap between entries', () => {
  scenario.addEntry(WORK_ID, '09:00', '10:00');
  scenario.addEntry(WORK_ID, '10:05', '12:00');
  expect(listRows()).toEqual(['entry 09:00-10:00', 'gap 10:00-10:05', 'entry 10:05-12:00']);
});

it('omits a gap under 5 minutes', () => {
  scenario.addEntry(WORK_ID, '09:00', '10:00');
  scenario.addEntry(WORK_ID, '10:04', '12:00');
  expect(listRows()).toEqual(['entry 09:00-10:00', 'entry 10:04-12:00']);
});

it('includes the gap from the last entry to the current time', () => {
  scenario.addEntry(WORK_ID, '09:00', '10:00');
  expect(listRows()).toEqual(['entry 09:00-10:00', 'gap 10:00-12:00']);
});

it('ends the last gap where the running work phase starts', () => {
  scenario.addEntry(WORK_ID, '09:00', '10:00');
  scenario.runActionAt('11:45', startFocus);
  scenario.setTime('12:00');
  expect(listRows()).toEqual(['entry 09:00-10:00', 'gap 10:00-11:45']);
});

it.each(['2027-01-04', '2027-01-05'])(
  'includes the whole of an entry that crosses midnight on %s',
  (date) => {
    scenario.addEntry(WORK_ID, '2027-01-04 23:00', '2027-01-05 01:00');
    expect(listRows(date)).toEqual(['entry 2027-01-04 23:00-2027-01-05 01:00']);
  },
);
