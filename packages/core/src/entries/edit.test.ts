import { beforeEach, describe, expect, it } from 'vitest';

import { EXERCISE_ID, Scenario, STUDY_ID, WORK_ID } from '../../test/scenario';
import { deleteEntry, draftOf, fillGap, saveEntry, undoEdits } from '.';

let scenario: Scenario;
beforeEach(() => {
  scenario = new Scenario();
});

describe('saveEntry', () => {
  it('stores times in UTC and trims whitespace from the title', () => {
    scenario.addEntry(WORK_ID, '09:00', '10:30', { title: ' Review ' });
    expect(scenario.data.entries.all()).toMatchObject([
      {
        title: 'Review',
        source: 'manual',
        start: '2027-01-07T08:00:00.000Z',
        end: '2027-01-07T09:30:00.000Z',
      },
    ]);
  });

  it.each([
    ['09:00', '08:00', 'End must be after start.'],
    ['09:00', '09:00', 'End must be after start.'],
    ['09:00', '09:00:59', 'An entry must last at least 1 minute.'],
    ['09:00', '2027-01-08 09:01', 'An entry can last no more than 24 hours.'],
    ['12:01', null, 'An ongoing entry cannot start in the future.'],
  ])('rejects start %s with end %s', (start, end, expectedMessage) => {
    expect(() => scenario.addEntry(WORK_ID, start, end)).toThrow(expectedMessage);
  });

  it.each([
    ['exactly 1 minute', '09:00', '09:01'],
    ['exactly 24 hours', '09:00', '2027-01-08 09:00'],
    ['in the future', '20:00', '21:00'],
  ])('accepts an entry that is %s', (_, start, end) => {
    scenario.addEntry(WORK_ID, start, end);
    expect(scenario.listEntries()).toEqual([`Work ${start}-${end}`]);
  });

  it('counts a multi-code-point emoji as one character', () => {
    const title = '👩‍👩‍👧'.repeat(80);
    scenario.addEntry(WORK_ID, '09:00', '10:00', { title });
    expect(scenario.data.entries.all()[0].title).toBe(title);
  });

  it.each([
    ['title', 80],
    ['note', 500],
  ])('rejects a %s over %i characters', (field, limit) => {
    const fields = { [field]: 'x'.repeat(limit + 1) };
    expect(() => scenario.addEntry(WORK_ID, '09:00', '10:00', fields)).toThrow(
      `Use ${limit} characters or fewer.`,
    );
  });

  it('stores one entry when a new draft is saved twice', () => {
    const draft = scenario.createDraft(WORK_ID, '09:00', '10:00');
    scenario.runAction(saveEntry(draft));
    scenario.runAction(saveEntry(draft));
    expect(scenario.listEntries()).toEqual(['Work 09:00-10:00']);
  });

  it('changes updatedAt but not createdAt on an edit', () => {
    scenario.addEntry(WORK_ID, '09:00', '10:00');
    const [entry] = scenario.data.entries.all();
    scenario.runActionAt('13:00', saveEntry({ ...draftOf(entry), title: 'Edited' }));
    expect(scenario.data.entries.all()).toEqual([
      { ...entry, title: 'Edited', updatedAt: '2027-01-07T12:00:00.000Z' },
    ]);
  });
});

describe('fillGap', () => {
  it('logs only the part of the gap that is still free', () => {
    const gap = { start: scenario.parseTime('09:00'), end: scenario.parseTime('11:00') };
    scenario.addEntry(WORK_ID, '10:00', '11:00');
    scenario.runAction(fillGap(gap, STUDY_ID));
    expect(scenario.listEntries()).toEqual(['Study 09:00-10:00', 'Work 10:00-11:00']);
  });
});

describe('undoEdits', () => {
  let entry;
  beforeEach(() => {
    [entry] = scenario.addEntry(WORK_ID, '09:00', '11:00').edits.added;
  });

  it('restores a deleted entry', () => {
    const { edits } = scenario.runAction(deleteEntry(entry.id));
    expect(scenario.listEntries()).toEqual([]);
    scenario.runAction(undoEdits(edits));
    expect(scenario.data.entries.all()).toEqual([entry]);
  });

  it('is idempotent', () => {
    const { edits } = scenario.runAction(deleteEntry(entry.id));
    scenario.runAction(undoEdits(edits));
    scenario.runAction(undoEdits(edits));
    expect(scenario.data.entries.all()).toEqual([entry]);
  });

  it('reverses a split', () => {
    const draft = scenario.createDraft(STUDY_ID, '09:30', '10:00');
    const { edits } = scenario.runAction(saveEntry(draft), { trim: true });
    scenario.runAction(undoEdits(edits));
    expect(scenario.data.entries.all()).toEqual([entry]);
  });

  it('raises the overlap question when the time was logged again', () => {
    const { edits } = scenario.runAction(deleteEntry(entry.id));
    scenario.addEntry(EXERCISE_ID, '10:00', '10:30');
    expect(scenario.getQuestion(undoEdits(edits)).kind).toBe('overlap');
  });

  it('is rejected when an affected entry was edited afterwards', () => {
    const { edits } = scenario.addEntry(STUDY_ID, '11:00', '11:30');
    scenario.runAction(saveEntry({ ...draftOf(edits.added[0]), note: 'Keep this' }));
    expect(() => scenario.runAction(undoEdits(edits))).toThrow('cannot be undone');
  });
});
