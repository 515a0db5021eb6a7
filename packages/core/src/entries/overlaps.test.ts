import { beforeEach, describe, expect, it } from 'vitest';

import { EXERCISE_ID, Scenario, STUDY_ID, WORK_ID } from '../../test/scenario';
import { describeTrim, saveEntry } from '.';

let scenario: Scenario;
beforeEach(() => {
  scenario = new Scenario();
});

const createSaveStudyAction = (start, end) => saveEntry(scenario.createDraft(STUDY_ID, start, end));

describe.each([
  {
    overlap: 'its end',
    start: '10:00',
    end: '11:00',
    expectedWarning: 'will end at 10:00.',
    expectedEntries: ['Work 09:00-10:00', 'Study 10:00-11:00'],
  },
  {
    overlap: 'its start',
    start: '08:00',
    end: '09:15',
    expectedWarning: 'will start at 09:15.',
    expectedEntries: ['Study 08:00-09:15', 'Work 09:15-10:30'],
  },
  {
    overlap: 'its middle',
    start: '09:30',
    end: '10:00',
    expectedWarning: 'will be split: up to 09:30, and from 10:00.',
    expectedEntries: ['Work 09:00-09:30', 'Study 09:30-10:00', 'Work 10:00-10:30'],
  },
  {
    overlap: 'all of it',
    start: '08:00',
    end: '11:00',
    expectedWarning: 'will be removed.',
    expectedEntries: ['Study 08:00-11:00'],
  },
  {
    overlap: 'all but 30 seconds of it',
    start: '09:00:30',
    end: '11:00',
    expectedWarning: 'will be removed.',
    expectedEntries: ['Study 09:00:30-11:00'],
  },
])(
  'an existing entry, when a new entry overlaps $overlap',
  ({ start, end, expectedWarning, expectedEntries }) => {
    beforeEach(() => {
      scenario.addEntry(WORK_ID, '09:00', '10:30');
    });

    it('is described in the warning', () => {
      const { trims } = scenario.getQuestion(createSaveStudyAction(start, end));
      const { data, locale } = scenario.createLedger();
      expect(trims.map((trim) => describeTrim(trim, data.categories, locale))).toEqual([
        `Work (09:00–10:30) ${expectedWarning}`,
      ]);
    });

    it('is trimmed after confirmation', () => {
      scenario.runAction(createSaveStudyAction(start, end), { trim: true });
      expect(scenario.listEntries()).toEqual(expectedEntries);
    });
  },
);

it('does not treat adjacent entries as overlapping', () => {
  scenario.addEntry(WORK_ID, '09:00', '10:00');
  scenario.addEntry(STUDY_ID, '10:00', '11:00');
  expect(scenario.listEntries()).toEqual(['Work 09:00-10:00', 'Study 10:00-11:00']);
});

it('snaps to neighbours that overlap only within the displayed minute', () => {
  scenario.addEntry(WORK_ID, '09:00', '10:00:40');
  scenario.addEntry(STUDY_ID, '10:00', '11:00');
  expect(scenario.listEntries()).toEqual(['Work 09:00-10:00:40', 'Study 10:00:40-11:00']);
});

it('trims several entries in one action', () => {
  scenario.addEntry(WORK_ID, '08:00', '09:00');
  scenario.addEntry(EXERCISE_ID, '09:00', '10:00');
  scenario.addEntry(WORK_ID, '10:00', '11:00');
  scenario.runAction(createSaveStudyAction('08:30', '10:30'), { trim: true });
  expect(scenario.listEntries()).toEqual(['Work 08:00-08:30', 'Study 08:30-10:30', 'Work 10:30-11:00']);
});

it('splits the running entry and keeps its second part running', () => {
  scenario.addEntry(WORK_ID, '09:00', null);
  scenario.runAction(createSaveStudyAction('10:00', '11:00'), { trim: true });
  expect(scenario.listEntries()).toEqual(['Work 09:00-10:00', 'Study 10:00-11:00', 'Work 11:00-running']);
});

it('stops the running entry when the new entry extends past the current time', () => {
  scenario.addEntry(WORK_ID, '09:00', null);
  scenario.runAction(createSaveStudyAction('11:00', '13:00'), { trim: true });
  expect(scenario.listEntries()).toEqual(['Work 09:00-11:00', 'Study 11:00-13:00']);
});
