import { beforeEach, describe, expect, it } from 'vitest';

import { ENTERTAINMENT_ID, Scenario, STUDY_ID, WORK_ID } from '../../test/scenario';
import { dayKey } from '../calendar';
import { insightsOf } from '.';

let scenario: Scenario;
beforeEach(() => {
  scenario = new Scenario();
});

function addPastEntry(daysAgo, categoryId, start, end, fields = {}) {
  const date = dayKey(scenario.calendar.dayOf(scenario.now) - daysAgo);
  scenario.addEntry(categoryId, `${date} ${start}`, `${date} ${end}`, fields);
}

/** Adds one hour of deep work on each of the `dayCount` days before today. */
function addDailyDeepWork(dayCount) {
  for (let daysAgo = 1; daysAgo <= dayCount; daysAgo++)
    addPastEntry(daysAgo, WORK_ID, '09:00', '10:00', { deepWork: true });
}

const getInsightList = () => insightsOf(scenario.createLedger());
const findInsight = (kind) => getInsightList().insights.find((insight) => insight.kind === kind);

it('returns only the day count with fewer than 7 tracked days', () => {
  addDailyDeepWork(6);
  expect(getInsightList()).toEqual({ status: 'early', trackedDays: 6 });
});

describe('after 14 days of deep work', () => {
  beforeEach(() => addDailyDeepWork(14));

  it('returns the six kinds in a fixed order', () => {
    addPastEntry(1, ENTERTAINMENT_ID, '20:00', '22:00');
    scenario.setTime('18:00');
    expect(getInsightList().insights.map(({ kind }) => kind)).toEqual([
      'streakRisk',
      'peakHour',
      'bestDay',
      'categoryShift',
      'lowFocusDay',
      'deepWorkTrend',
    ]);
  });

  it('omits streakRisk before 18:00', () => {
    scenario.setTime('17:59');
    expect(findInsight('streakRisk')).toBeUndefined();
  });

  it('omits streakRisk once today qualifies', () => {
    addPastEntry(0, WORK_ID, '09:00', '09:25', { deepWork: true });
    scenario.setTime('19:00');
    expect(findInsight('streakRisk')).toBeUndefined();
  });

  it.each([
    ['13:59', undefined],
    ['14:00', '+20%'],
    ['13:20', '−20%'],
  ])('compares 12:00 to %s with 100 minutes a week earlier as a shift of %s', (end, expectedFigure) => {
    addPastEntry(7, STUDY_ID, '12:00', '13:40');
    addPastEntry(6, STUDY_ID, '12:00', end);
    expect(findInsight('categoryShift')?.figure).toBe(expectedFigure);
  });

  it('describes a category shift from zero as new, without a percentage', () => {
    addPastEntry(1, STUDY_ID, '12:00', '12:45');
    expect(findInsight('categoryShift')).toMatchObject({ title: 'Study is new', figure: '45 m' });
  });

  it('reports the weekday with the lowest average score', () => {
    addPastEntry(1, ENTERTAINMENT_ID, '20:00', '22:00');
    expect(findInsight('lowFocusDay')).toMatchObject({ title: 'Improve Wednesdays', value: 80 });
  });

  it('compares deep work in the last two 7-day spans', () => {
    expect(findInsight('deepWorkTrend')).toMatchObject({
      title: 'Deep work is down',
      value: -60,
      figure: '−14%',
    });
  });
});
