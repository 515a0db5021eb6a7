import { beforeEach, describe, expect, it } from 'vitest';

import { Scenario, WORK_ID } from '../../test/scenario';
import { saveAppSettings } from '../actions';
import { saveTimerSettings, sendTimer, startFocus } from '../timer';
import { plannedAlerts } from '.';

let scenario: Scenario;
beforeEach(() => {
  scenario = new Scenario();
});

const listAlerts = () =>
  plannedAlerts(scenario.createLedger()).map(
    (alert) => `${scenario.formatTime(alert.at)} ${alert.phase ?? alert.title}`,
  );

describe('phase alerts', () => {
  it('cover the work phase and its auto-started break', () => {
    scenario.runAction(startFocus);
    expect(listAlerts()).toEqual(['12:25 work', '12:30 shortBreak']);
  });

  it('end with the long break when both auto-starts are on', () => {
    scenario.runAction(saveTimerSettings({ autoStartWork: true, sessionsBeforeLong: 2 }));
    scenario.runAction(startFocus);
    expect(listAlerts()).toEqual(['12:25 work', '12:30 shortBreak', '12:55 work', '13:10 longBreak']);
  });

  it('use the id stored in TimerRuntime', () => {
    scenario.runAction(startFocus);
    expect(plannedAlerts(scenario.createLedger())[0].id).toBe(scenario.data.timerRuntime.notificationId);
  });

  it.each(['pause', 'stop'] as const)('are removed on %s', (event) => {
    scenario.runAction(startFocus);
    scenario.runActionAt('12:10', sendTimer(event));
    expect(listAlerts()).toEqual([]);
  });
});

describe('reminders', () => {
  beforeEach(() => {
    scenario.addEntry(WORK_ID, '2027-01-06 09:00', '2027-01-06 10:00', { deepWork: true });
  });

  it('are off by default', () => {
    scenario.addEntry(WORK_ID, '11:00', null);
    expect(listAlerts()).toEqual([]);
  });

  it('fire 3 hours after a live entry starts', () => {
    scenario.runAction(saveAppSettings({ remindRunning: true }));
    scenario.addEntry(WORK_ID, '11:00', null);
    expect(listAlerts()).toEqual(['14:00 Still tracking Work?']);
  });

  describe('for the streak', () => {
    beforeEach(() => {
      scenario.runAction(saveAppSettings({ remindStreak: true }));
    });

    it('fire at 20:00 while today has not qualified', () => {
      expect(listAlerts()).toEqual(['20:00 Your streak is at risk']);
    });

    it('move to tomorrow once today qualifies', () => {
      scenario.addEntry(WORK_ID, '09:00', '09:25', { deepWork: true });
      expect(listAlerts()).toEqual(['2027-01-08 20:00 Your streak is at risk']);
    });

    it('are withdrawn when a running entry will qualify before 20:00', () => {
      scenario.addEntry(WORK_ID, '11:55', null, { deepWork: true });
      expect(listAlerts()).toEqual([]);
    });

    it('do not fire after the streak has ended', () => {
      scenario.setTime('2027-01-08 12:00');
      expect(listAlerts()).toEqual([]);
    });
  });
});
