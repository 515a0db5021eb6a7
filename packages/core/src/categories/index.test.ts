import { beforeEach, describe, expect, it } from 'vitest';

import { ENTERTAINMENT_ID, EXERCISE_ID, Scenario, STUDY_ID, WORK_ID } from '../../test/scenario';
import { startLive } from '../entries';
import { newCategory } from '../model';
import { sendTimer, startFocus } from '../timer';
import { deleteCategory, moveCategory, saveCategory, setArchived } from '.';

let scenario: Scenario;
beforeEach(() => {
  scenario = new Scenario();
});

const listNames = () => scenario.data.categories.map(({ name }) => name);
const addCategory = (name) =>
  scenario.runAction(
    saveCategory(newCategory(scenario.data.categories, scenario.createId(), name, scenario.now)),
  );

it('seeds four categories with fixed ids', () => {
  expect(scenario.data.categories).toMatchObject([
    { id: '00000000-0000-4000-8000-000000000001', name: 'Work', productive: true },
    { id: '00000000-0000-4000-8000-000000000002', name: 'Study', productive: true },
    { id: '00000000-0000-4000-8000-000000000003', name: 'Exercise', productive: true },
    { id: '00000000-0000-4000-8000-000000000004', name: 'Entertainment', productive: false },
  ]);
});

describe('saveCategory', () => {
  it('appends a new category with its name trimmed', () => {
    addCategory('  Guitar ');
    expect(listNames().at(-1)).toBe('Guitar');
  });

  it.each([
    ['   ', 'Enter a name.'],
    ['x'.repeat(31), 'Use 30 characters or fewer.'],
    [' wORK ', 'Another category already has this name.'],
  ])('rejects the name "%s"', (name, expectedMessage) => {
    expect(() => addCategory(name)).toThrow(expectedMessage);
  });
});

describe('setArchived', () => {
  it('keeps the totals of an archived category', () => {
    scenario.addEntry(WORK_ID, '09:00', '10:00');
    scenario.runAction(setArchived(WORK_ID, true));
    expect(scenario.getTrackedMinutes()).toBe(60);
  });

  it('prevents new live entries in the category', () => {
    scenario.runAction(setArchived(WORK_ID, true));
    expect(() => scenario.runAction(startLive({ categoryId: WORK_ID }))).toThrow('Work is archived.');
  });
});

describe('deleteCategory', () => {
  it('removes an unused category', () => {
    scenario.runAction(deleteCategory(STUDY_ID));
    expect(listNames()).toEqual(['Work', 'Exercise', 'Entertainment']);
  });

  it('rejects a category that an entry uses', () => {
    scenario.addEntry(WORK_ID, '09:00', '10:00');
    expect(() => scenario.runAction(deleteCategory(WORK_ID))).toThrow('can only be archived');
  });

  it('rejects a category that the running timer uses', () => {
    scenario.runAction(startFocus);
    expect(() => scenario.runAction(deleteCategory(WORK_ID))).toThrow('can only be archived');
  });

  it('rejects a category that only a session uses', () => {
    scenario.runAction(startFocus);
    scenario.runActionAt('12:00:30', sendTimer('stop'));
    expect(() => scenario.runAction(deleteCategory(WORK_ID))).toThrow('can only be archived');
  });
});

it.each([
  ['archived', setArchived(WORK_ID, true)],
  ['deleted', deleteCategory(WORK_ID)],
])('does not let the last active category be %s', (_, action) => {
  for (const id of [STUDY_ID, EXERCISE_ID, ENTERTAINMENT_ID]) scenario.runAction(setArchived(id, true));
  expect(() => scenario.runAction(action)).toThrow('Keep at least one active category.');
});

it('moves a category past archived neighbours', () => {
  scenario.runAction(setArchived(STUDY_ID, true));
  scenario.runAction(moveCategory(EXERCISE_ID, -1));
  expect(listNames()).toEqual(['Exercise', 'Study', 'Work', 'Entertainment']);
});
