import { expect, it } from 'vitest';

import { Scenario, WORK_ID } from '../../test/scenario';
import { describeProgress, goalProgress } from '.';

it.each([
  ['atLeast', 90, 'day', '30 m to go'],
  ['atLeast', 60, 'day', 'Goal met'],
  ['atMost', 60, 'day', '0 m left'],
  ['atMost', 150, 'week', '30 m over'],
])(
  'describes %s %i minutes a %s, with 1 h running today and 2 h on Monday, as "%s"',
  (kind, minutes, period, expected) => {
    const scenario = new Scenario();
    scenario.addEntry(WORK_ID, '2027-01-03 22:00', '2027-01-04 02:00');
    scenario.addEntry(WORK_ID, '11:00', null);
    const ledger = scenario.createLedger();
    const category = { ...scenario.data.categories[0], goal: { kind, minutes, period } };
    expect(describeProgress(goalProgress(ledger, category, ledger.today))).toBe(expected);
  },
);
