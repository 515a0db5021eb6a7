import { beforeEach, describe, expect, it } from 'vitest';

import { Scenario } from '../../test/scenario';
import { MINUTE } from '../model';
import { saveTimerSettings, secondsLeft, sendTimer, settleAwayWork, timerView } from '.';

let scenario: Scenario;
beforeEach(() => {
  scenario = new Scenario({ now: '2027-01-07 08:00' });
});

function startTimer(settings = {}) {
  scenario.runAction(saveTimerSettings(settings));
  scenario.runAction(sendTimer('start'));
}
const getView = () => timerView(scenario.data);
const getSecondsLeft = () => secondsLeft(scenario.data.timerRuntime, scenario.now);

describe('completing a work phase', () => {
  it('saves a completed session and a linked entry', () => {
    startTimer();
    scenario.runTickAt('08:25');
    const [session] = scenario.data.sessions.all();
    expect(session).toMatchObject({ status: 'completed', plannedMinutes: 25, actualSeconds: 1500 });
    expect(scenario.data.entries.all()).toMatchObject([{ source: 'pomodoro', focusSessionId: session.id }]);
  });

  it('starts the break at the scheduled end, however late the tick is', () => {
    startTimer();
    scenario.runTickAt('08:27:13');
    expect(getView()).toMatchObject({ phase: 'shortBreak', endsAt: scenario.parseTime('08:30') });
  });

  it('waits before the break when auto-start is off', () => {
    startTimer({ autoStartBreaks: false });
    scenario.runTickAt('08:25');
    expect(getView()).toMatchObject({ status: 'idle', phase: 'shortBreak' });
  });

  it('saves once when a tick and a return to the foreground both see the end', () => {
    startTimer();
    scenario.runTickAt('08:25');
    scenario.restartAppAt('08:25');
    expect(scenario.data.sessions.all()).toHaveLength(1);
    expect(scenario.listEntries()).toEqual(['Work 08:00-08:25']);
  });

  it('celebrates in the foreground', () => {
    startTimer();
    expect(scenario.runTickAt('08:25').celebrate).toBe(true);
  });

  it('does not celebrate after a restart', () => {
    startTimer();
    expect(scenario.restartAppAt('08:26').celebrate).toBe(false);
  });
});

describe('the cycle', () => {
  it('has a long break after sessionsBeforeLong work phases', () => {
    startTimer({ sessionsBeforeLong: 2, autoStartWork: true });
    for (const time of ['08:25', '08:30', '08:55']) scenario.runTickAt(time);
    expect(getView()).toMatchObject({ phase: 'longBreak', totalSeconds: 15 * 60 });
  });

  it('restarts after the long break', () => {
    startTimer({ sessionsBeforeLong: 2, autoStartWork: true });
    for (const time of ['08:25', '08:30', '08:55', '09:10']) scenario.runTickAt(time);
    expect(getView()).toMatchObject({ phase: 'work', position: 1 });
  });

  it('restarts after Stop', () => {
    startTimer();
    scenario.runActionAt('08:26', sendTimer('stop'));
    expect(getView()).toMatchObject({ status: 'idle', phase: 'work', position: 1 });
  });

  it('restarts when the timer is idle on a later day', () => {
    startTimer();
    scenario.runTickAt('23:59');
    expect(getView().position).toBe(2);
    scenario.runTickAt('2027-01-08 00:00');
    expect(getView().position).toBe(1);
  });

  it('does not drift with late ticks', () => {
    startTimer({ workMin: 50, shortBreakMin: 10, autoStartWork: true });
    for (const time of ['08:50:07', '09:00:31', '09:50:02', '10:01:45', '10:50:59', '11:00:20'])
      scenario.runTickAt(time);
    expect(getView()).toMatchObject({ phase: 'work', position: 4 });
    expect(scenario.formatTime(scenario.data.timerRuntime.runningSince)).toBe('11:00');
  });
});

describe('the remaining time', () => {
  beforeEach(() => startTimer());

  it('is unchanged across a pause', () => {
    scenario.runActionAt('08:10', sendTimer('pause'));
    scenario.runActionAt('08:10:30', sendTimer('resume'));
    expect(getSecondsLeft()).toBe(15 * 60);
  });

  it('keeps decreasing while the app is killed', () => {
    scenario.runTickAt('08:05');
    scenario.restartAppAt('08:10');
    expect(getSecondsLeft()).toBe(15 * 60);
  });

  it('does not exceed the phase length when the clock is set back', () => {
    scenario.runTickAt('06:00');
    expect(getSecondsLeft()).toBe(25 * 60);
  });

  it('grows by 5 minutes on extend', () => {
    scenario.runActionAt('08:20', sendTimer('extend'));
    expect(getSecondsLeft()).toBe(10 * 60);
  });

  it('ignores a changed work length', () => {
    scenario.runActionAt('08:05', saveTimerSettings({ workMin: 50 }));
    expect(getSecondsLeft()).toBe(20 * 60);
  });
});

describe('skip', () => {
  it('saves no session or entry', () => {
    startTimer();
    scenario.runActionAt('08:05', sendTimer('skip'));
    expect(scenario.data.sessions.all()).toEqual([]);
    expect(scenario.listEntries()).toEqual([]);
  });

  it('raises a question after more than 5 minutes of work', () => {
    startTimer();
    scenario.setTime('08:06');
    expect(scenario.getQuestion(sendTimer('skip'))).toEqual({ kind: 'dropWork', worked: 6 * MINUTE });
  });

  it('never leads to a long break', () => {
    startTimer();
    for (let skipCount = 0; skipCount < 8; skipCount++) {
      scenario.runAction(sendTimer('skip'));
      expect(getView().phase).toBe(skipCount % 2 === 0 ? 'shortBreak' : 'work');
    }
  });
});

describe('a restart 9 hours into a cycle with both auto-starts', () => {
  beforeEach(() => {
    startTimer({ autoStartWork: true });
    scenario.restartAppAt('17:00');
  });

  it('saves one session and defers three', () => {
    expect(scenario.data.sessions.all()).toHaveLength(1);
    expect(scenario.data.timerRuntime.away).toHaveLength(3);
  });

  it('stops at the end of the cycle', () => {
    expect(getView()).toMatchObject({ status: 'idle', phase: 'work', position: 1 });
  });

  it('saves the deferred sessions on Keep', () => {
    scenario.runAction(settleAwayWork(true));
    expect(scenario.listEntries()).toEqual([
      'Work 08:00-08:25',
      'Work 08:30-08:55',
      'Work 09:00-09:25',
      'Work 09:30-09:55',
    ]);
  });

  it('drops the deferred sessions on Discard', () => {
    scenario.runAction(settleAwayWork(false));
    expect(scenario.listEntries()).toEqual(['Work 08:00-08:25']);
    expect(scenario.data.timerRuntime.away).toEqual([]);
  });
});

it.each([
  [{ workMin: 0 }, 'from 1 to 120'],
  [{ workMin: 121 }, 'from 1 to 120'],
  [{ shortBreakMin: 2.5 }, 'from 1 to 60'],
  [{ longBreakMin: 61 }, 'from 1 to 60'],
  [{ sessionsBeforeLong: 1 }, 'from 2 to 8'],
])('rejects the timer setting %j', (settings, expectedMessage) => {
  expect(() => scenario.runAction(saveTimerSettings(settings))).toThrow(expectedMessage);
});
