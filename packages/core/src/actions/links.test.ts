import { beforeEach, describe, expect, it } from 'vitest';

import { Scenario, STUDY_ID, WORK_ID } from '../../test/scenario';
import { focusLink, startLink, stopLink } from '.';

let scenario: Scenario;
beforeEach(() => {
  scenario = new Scenario();
});

describe('startLink', () => {
  it('matches the category name case-insensitively', () => {
    scenario.runAction(startLink({ category: ' sTUDY', title: 'Algebra' }));
    expect(scenario.data.running).toMatchObject({ categoryId: STUDY_ID, title: 'Algebra' });
  });

  it.each([
    [{ category: 'Knitting' }, 'There is no category called “Knitting”.'],
    [{}, 'That link names no category.'],
    [{ category: 'Work', title: 'x'.repeat(81) }, 'Use 80 characters or fewer.'],
  ])('rejects %j', (params, expectedMessage) => {
    expect(() => scenario.runAction(startLink(params))).toThrow(expectedMessage);
  });
});

describe('stopLink', () => {
  it('stops the running entry', () => {
    scenario.addEntry(WORK_ID, '11:00', null);
    scenario.runAction(stopLink());
    expect(scenario.listEntries()).toEqual(['Work 11:00-12:00']);
  });

  it('stops the timer when no entry is running', () => {
    scenario.runAction(focusLink({}));
    scenario.runActionAt('12:10', stopLink());
    expect(scenario.data.sessions.all()).toMatchObject([{ status: 'abandoned', actualSeconds: 600 }]);
  });

  it('reports that nothing is running', () => {
    expect(scenario.runAction(stopLink()).notices).toEqual(['Nothing is running.']);
  });
});

describe('focusLink', () => {
  it('starts a work phase with the given category and title', () => {
    scenario.runAction(focusLink({ category: 'Study', title: 'Algebra' }));
    expect(scenario.data.timerRuntime).toMatchObject({
      phase: 'work',
      categoryId: STUDY_ID,
      title: 'Algebra',
    });
  });

  it('skips a running break', () => {
    scenario.runAction(focusLink({}));
    scenario.runActionAt('12:26', focusLink({}));
    expect(scenario.formatTime(scenario.data.timerRuntime.phaseEndsAt)).toBe('12:51');
  });

  it('does not relabel a running work phase', () => {
    scenario.runAction(focusLink({ category: 'Work' }));
    scenario.runActionAt('12:10', focusLink({ category: 'Study' }));
    expect(scenario.data.timerRuntime.categoryId).toBe(WORK_ID);
  });
});
