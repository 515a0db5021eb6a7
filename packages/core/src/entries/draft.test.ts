import { beforeEach, describe, expect, it } from 'vitest';

import { parseDay, Scenario, STUDY_ID, WORK_ID } from '../../test/scenario';
import { setArchived } from '../categories';
import { newDraft, recentTitles } from '.';

let scenario: Scenario;
beforeEach(() => {
  scenario = new Scenario({ now: '2027-01-07 12:00:41' });
});

const createDefaultDraft = (date = '2027-01-07') =>
  newDraft(scenario.data, scenario.calendar, parseDay(date), scenario.now, 'draft');
const formatDraftSpan = ({ start, end }) => `${scenario.formatTime(start)}-${scenario.formatTime(end)}`;

describe('newDraft', () => {
  it('spans the last hour on an empty day', () => {
    expect(formatDraftSpan(createDefaultDraft())).toBe('11:00-12:00');
  });

  it('spans from the last entry to the current minute', () => {
    scenario.addEntry(WORK_ID, '08:00', '09:15');
    expect(formatDraftSpan(createDefaultDraft())).toBe('09:15-12:00');
  });

  it('spans one hour after the last entry of a past day', () => {
    scenario.addEntry(WORK_ID, '2027-01-05 08:00', '2027-01-05 14:00');
    expect(formatDraftSpan(createDefaultDraft('2027-01-05'))).toBe('2027-01-05 14:00-2027-01-05 15:00');
  });

  it('does not overlap the running entry', () => {
    scenario.addEntry(WORK_ID, '10:00', null);
    expect(formatDraftSpan(createDefaultDraft())).toBe('09:00-10:00');
  });

  it('selects the last used category', () => {
    scenario.addEntry(STUDY_ID, '08:00', '09:00');
    expect(createDefaultDraft().categoryId).toBe(STUDY_ID);
  });

  it('does not select an archived category', () => {
    scenario.addEntry(STUDY_ID, '08:00', '09:00');
    scenario.runAction(setArchived(STUDY_ID, true));
    expect(createDefaultDraft().categoryId).toBe(WORK_ID);
  });
});

describe('recentTitles', () => {
  it('lists the distinct titles of one category, newest first', () => {
    scenario.addEntry(WORK_ID, '06:00', '07:00', { title: 'Email' });
    scenario.addEntry(WORK_ID, '07:00', '08:00', { title: 'Review' });
    scenario.addEntry(STUDY_ID, '08:00', '09:00', { title: 'Algebra' });
    scenario.addEntry(WORK_ID, '09:00', '10:00', { title: 'Email' });
    expect(recentTitles(scenario.data, WORK_ID)).toEqual(['Email', 'Review']);
  });
});
