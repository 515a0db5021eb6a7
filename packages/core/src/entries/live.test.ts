import { beforeEach, describe, expect, it } from 'vitest';

import { EXERCISE_ID, Scenario, STUDY_ID, WORK_ID } from '../../test/scenario';
import { startFocus } from '../timer';
import { moveStartBack, startLive, stopLive } from '.';

let scenario: Scenario;
beforeEach(() => {
  scenario = new Scenario();
  scenario.runActionAt('09:00', startLive({ categoryId: WORK_ID }));
});

describe('startLive', () => {
  it('stops the running entry at the same instant', () => {
    scenario.runActionAt('09:30:15', startLive({ categoryId: STUDY_ID }));
    expect(scenario.listEntries()).toEqual(['Work 09:00-09:30:15', 'Study 09:30:15-running']);
  });

  it('does nothing when the same activity is running', () => {
    scenario.runActionAt('09:30', startLive({ categoryId: WORK_ID }));
    expect(scenario.listEntries()).toEqual(['Work 09:00-running']);
  });

  it('continues a past entry with its title and deep-work flag but not its note', () => {
    const fields = { title: 'Algebra', note: 'Chapter 2', deepWork: true };
    const [entry] = scenario.addEntry(STUDY_ID, '07:00', '08:00', fields).edits.added;
    scenario.runActionAt('10:00', startLive(entry));
    expect(scenario.data.running).toMatchObject({ ...fields, categoryId: STUDY_ID, note: null });
  });
});

describe('stopLive', () => {
  it('discards an entry under 1 minute with a notice', () => {
    const { notices } = scenario.runActionAt('09:00:59', stopLive);
    expect(scenario.listEntries()).toEqual([]);
    expect(notices).toEqual(['That entry ran under 1 minute, so it was not kept.']);
  });
});

describe('a running entry', () => {
  it('ends where a later entry starts', () => {
    scenario.addEntry(EXERCISE_ID, '10:00', '11:00');
    scenario.runTickAt('10:30');
    expect(scenario.listEntries()).toEqual(['Work 09:00-10:00', 'Exercise 10:00-11:00']);
  });

  it('has zero duration while the clock is before its start', () => {
    scenario.runTickAt('08:00');
    expect(scenario.getTrackedMinutes()).toBe(0);
  });
});

describe('an entry running for more than 24 hours', () => {
  beforeEach(() => scenario.setTime('2027-01-08 11:00'));

  it.each([
    ['stopLive', stopLive],
    ['startLive', startLive({ categoryId: STUDY_ID })],
    ['startFocus', startFocus],
  ])('raises the real-end question on %s', (_, action) => {
    expect(scenario.getQuestion(action).kind).toBe('realEnd');
  });

  it('ends at the answered time', () => {
    scenario.runAction(stopLive, { realEnd: scenario.parseTime('17:00') });
    expect(scenario.listEntries()).toEqual(['Work 09:00-17:00']);
  });

  it('raises the question again when the answer exceeds 24 hours', () => {
    expect(scenario.getQuestion(stopLive, { realEnd: scenario.now }).kind).toBe('realEnd');
  });
});

describe('moveStartBack', () => {
  beforeEach(() => {
    scenario.runActionAt('09:30', startLive({ categoryId: STUDY_ID }));
  });

  it('moves the end of the previous entry too', () => {
    scenario.runAction(moveStartBack(10));
    expect(scenario.listEntries()).toEqual(['Work 09:00-09:20', 'Study 09:20-running']);
  });

  it('raises the overlap question when the previous entry would be removed', () => {
    expect(scenario.getQuestion(moveStartBack(30)).kind).toBe('overlap');
  });
});
