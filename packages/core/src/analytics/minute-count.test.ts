import fc from 'fast-check';
import { expect, it } from 'vitest';

import { ENTERTAINMENT_ID, parseDay, Scenario, STUDY_ID, WORK_ID } from '../../test/scenario';
import { MINUTE, toIso } from '../model';
import { habitsOf } from '.';

/** Each zone with an instant about two days before one of its offset changes, if it has any. */
const HISTORY_STARTS = [
  ['Europe/Berlin', '2026-03-27T00:00Z'],
  ['Europe/Berlin', '2026-10-23T00:00Z'],
  ['America/Santiago', '2026-04-03T00:00Z'],
  ['America/Santiago', '2026-09-04T00:00Z'],
  ['America/Havana', '2026-10-30T00:00Z'],
  ['Australia/Lord_Howe', '2026-04-02T12:00Z'],
  ['Pacific/Chatham', '2026-09-24T12:00Z'],
  ['Asia/Kolkata', '2026-12-30T00:00Z'],
  ['Asia/Kathmandu', '2026-12-30T00:00Z'],
];

const activityArbitrary = fc.record({
  gapMinutes: fc.nat(300),
  minutes: fc.integer({ min: 1, max: 900 }),
  categoryId: fc.constantFrom(WORK_ID, STUDY_ID, ENTERTAINMENT_ID),
  deepWork: fc.boolean(),
});

/** The reference implementation: asks Intl for the local date and hour of every tracked minute. */
function countMinutes(entries, timeZone) {
  const formatter = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const totalsByDate = {};
  const productiveByWeekdayAndHour = Array.from({ length: 7 }, () => new Array(24).fill(0));
  for (const { start, end, categoryId, deepWork } of entries) {
    for (let instant = Date.parse(start); instant < Date.parse(end); instant += MINUTE) {
      const [date, time] = formatter.format(instant).split(' ');
      const totals = (totalsByDate[date] ??= { tracked: 0, deep: 0, byCategory: new Map(), sessions: 0 });
      totals.tracked += MINUTE;
      totals.byCategory.set(categoryId, (totals.byCategory.get(categoryId) ?? 0) + MINUTE);
      if (deepWork) totals.deep += MINUTE;
      if (categoryId !== ENTERTAINMENT_ID)
        productiveByWeekdayAndHour[new Date(date).getUTCDay()][parseInt(time, 10)] += MINUTE;
    }
  }
  return { totalsByDate, productiveByWeekdayAndHour };
}

it.each(HISTORY_STARTS)('matches a minute-by-minute count in %s from %s', (zone, now) => {
  const property = fc.property(fc.array(activityArbitrary, { minLength: 8, maxLength: 14 }), (activities) => {
    const scenario = new Scenario({ zone, now });
    let ledger = scenario.createLedger();
    for (const { gapMinutes, minutes, categoryId, deepWork } of activities) {
      // Fills the cache before each change, so that missed invalidation fails the test.
      ledger.days({ first: ledger.today, last: ledger.today + 1 });
      const start = scenario.now + gapMinutes * MINUTE;
      scenario.now = start + minutes * MINUTE;
      scenario.addEntry(categoryId, toIso(start), toIso(scenario.now), { deepWork });
      ledger = scenario.createLedger(ledger);
    }

    const expected = countMinutes(scenario.data.entries.all(), zone);
    for (const [date, totals] of Object.entries(expected.totalsByDate))
      expect(ledger.day(parseDay(date))).toEqual(totals);
    for (const { weekday, hours } of habitsOf(ledger).rows)
      expect(hours).toEqual(expected.productiveByWeekdayAndHour[weekday]);
  });
  fc.assert(property, { seed: 1, numRuns: 25 });
});
