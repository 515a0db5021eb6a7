import { beforeEach, describe, expect, it } from 'vitest';

import { Scenario, STUDY_ID } from '../../test/scenario';
import { allTime, sessionStreak } from '../analytics';
import { deleteEntry, draftOf, saveEntry, startLive } from '../entries';
import { MINUTE } from '../model';
import { saveTimerSettings, sendTimer, startFocus, timerView } from '.';

let scenario: Scenario;
beforeEach(() => {
  scenario = new Scenario({ now: '2027-01-07 08:00' });
  scenario.runAction(startFocus);
});

function pauseTimerBetween(start, end) {
  scenario.runActionAt(start, sendTimer('pause'));
  scenario.runActionAt(end, sendTimer('resume'));
}
const getDeepMinutes = () => allTime(scenario.createLedger()).deep / MINUTE;

describe('a paused 25-minute session', () => {
  it('excludes an 8-hour pause from the session, its entries and deep work', () => {
    pauseTimerBetween('08:10', '16:10');
    scenario.runTickAt('16:25');
    expect(scenario.data.sessions.all()).toMatchObject([{ actualSeconds: 1500 }]);
    expect(scenario.listEntries()).toEqual(['Work 08:00-08:10', 'Work 16:10-16:25']);
    expect(getDeepMinutes()).toBe(25);
  });

  it.each([
    ['a pause under 1 minute', '08:10', '08:10:59', 'Work 08:00-08:25'],
    ['a first interval under 1 minute', '08:00:30', '09:00', 'Work 08:59:30-09:24:30'],
    ['a last interval under 1 minute', '08:24:30', '09:00', 'Work 08:00-08:25'],
  ])('writes one 25-minute entry after %s', (_, pauseStart, pauseEnd, expectedEntry) => {
    pauseTimerBetween(pauseStart, pauseEnd);
    scenario.runTickAt('10:00');
    expect(scenario.listEntries()).toEqual([expectedEntry]);
  });
});

describe('stop', () => {
  it('saves an abandoned session with an entry that is not deep work', () => {
    scenario.runActionAt('08:24', sendTimer('stop'));
    expect(scenario.data.sessions.all()).toMatchObject([{ status: 'abandoned', actualSeconds: 24 * 60 }]);
    expect(scenario.listEntries()).toEqual(['Work 08:00-08:24']);
    expect(getDeepMinutes()).toBe(0);
  });

  it('saves a session but no entry under 1 minute', () => {
    scenario.runActionAt('08:00:59', sendTimer('stop'));
    expect(scenario.data.sessions.all()).toMatchObject([{ status: 'abandoned', actualSeconds: 59 }]);
    expect(scenario.listEntries()).toEqual([]);
  });

  it('resets the session streak', () => {
    scenario.runActionAt('08:30', startFocus);
    expect(sessionStreak(scenario.data.sessions)).toBe(1);
    scenario.runActionAt('08:40', sendTimer('stop'));
    expect(sessionStreak(scenario.data.sessions)).toBe(0);
  });
});

it('does not count a completed session under 25 minutes as deep work', () => {
  scenario.runAction(saveTimerSettings({ workMin: 24 }));
  scenario.runActionAt('09:00', startFocus);
  scenario.runTickAt('10:00');
  expect(scenario.getTrackedMinutes()).toBe(49);
  expect(getDeepMinutes()).toBe(25);
});

describe('user entries during a session', () => {
  it('keep their time', () => {
    scenario.addEntry(STUDY_ID, '08:10', '08:15');
    scenario.runTickAt('08:25');
    expect(scenario.listEntries()).toEqual(['Work 08:00-08:10', 'Study 08:10-08:15', 'Work 08:15-08:25']);
  });

  it('pause the work phase when they start live', () => {
    const { notices } = scenario.runActionAt('08:10', startLive({ categoryId: STUDY_ID }));
    expect(scenario.data.timerRuntime.phase).toBe('paused');
    expect(notices).toEqual(['The focus timer is paused while you track this.']);
  });

  it('stop when the work phase resumes', () => {
    scenario.runActionAt('08:10', startLive({ categoryId: STUDY_ID }));
    scenario.runActionAt('08:20', sendTimer('resume'));
    expect(scenario.listEntries()).toEqual(['Study 08:10-08:20']);
  });

  it('prevent work from auto-starting after a break', () => {
    scenario.runAction(saveTimerSettings({ autoStartWork: true }));
    scenario.runActionAt('08:26', startLive({ categoryId: STUDY_ID }));
    scenario.runTickAt('08:31');
    expect(timerView(scenario.data)).toMatchObject({ status: 'idle', phase: 'work' });
  });
});

describe('the entry of a completed session', () => {
  let entry;
  beforeEach(() => {
    scenario.runTickAt('09:00');
    [entry] = scenario.data.entries.all();
  });

  it('can be deleted without changing either streak', () => {
    scenario.runAction(deleteEntry(entry.id));
    expect(sessionStreak(scenario.data.sessions)).toBe(1);
    expect(allTime(scenario.createLedger()).currentStreak).toBe(1);
  });

  it('counts its edited length as deep work', () => {
    scenario.runAction(saveEntry({ ...draftOf(entry), end: scenario.parseTime('08:10') }));
    expect(getDeepMinutes()).toBe(10);
  });
});
