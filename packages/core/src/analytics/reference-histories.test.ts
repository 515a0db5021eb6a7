import { beforeAll, describe, expect, it } from 'vitest';

import { importFile, readFixture } from '../../test/files';
import { Scenario } from '../../test/scenario';
import { dayKey, rangeAround, resolveLocale, weekdayName } from '../calendar';
import { MINUTE } from '../model';
import { allTime, habitsOf, Ledger, rangeReport, sessionStreak } from '.';

describe.each(['berlin-25-hour-day', 'kolkata-new-year', 'santiago-no-midnight'])('%s', (name) => {
  const { zone, now, expected, backup } = JSON.parse(readFixture(`analytics/${name}.json`));
  let ledger: Ledger;

  beforeAll(async () => {
    const scenario = new Scenario({ zone, now });
    await importFile(scenario, JSON.stringify(backup));
    const locale = resolveLocale({ zone, firstWeekday: 1, uses24Hours: true }, scenario.data.appSettings);
    ledger = new Ledger(scenario.data, locale, scenario.now);
  });

  it.each(['day', 'week', 'month'] as const)('has the expected %s report', (kind) => {
    const { totals, score, bars } = rangeReport(
      ledger,
      rangeAround(kind, ledger.today, ledger.locale.firstWeekday),
    );
    expect({
      trackedMinutes: totals.tracked / MINUTE,
      productiveMinutes: score.productive / MINUTE,
      deepMinutes: totals.deep / MINUTE,
      focusScore: score.value,
      minutesByDay: Object.fromEntries(bars.map((bar) => [dayKey(bar.day), bar.totals.tracked / MINUTE])),
      minutesByCategory: Object.fromEntries(
        ledger.data.categories.map(({ id, name }) => [name, (totals.byCategory.get(id) ?? 0) / MINUTE]),
      ),
    }).toEqual(expected[kind]);
  });

  it('has the expected peak hour', () => {
    expect(habitsOf(ledger).peakHour).toBe(expected.peakHour);
  });

  it('has the expected best day', () => {
    expect(weekdayName(habitsOf(ledger).bestDay.weekday)).toBe(expected.bestDay);
  });

  it('has the expected all-time figures', () => {
    const { deepMinutesAllTime, currentStreak, longestStreak } = expected;
    expect(allTime(ledger)).toMatchObject({
      deep: deepMinutesAllTime * MINUTE,
      currentStreak,
      longestStreak,
    });
  });

  it('has the expected session streak', () => {
    expect(sessionStreak(ledger.data.sessions)).toBe(expected.sessionStreak);
  });
});
