import { beforeEach, expect, it } from 'vitest';

import { exportBackup, importFile } from '../../test/files';
import { Scenario, STUDY_ID, WORK_ID } from '../../test/scenario';
import { flattenData } from '../../test/stored-data';
import { saveCategory } from '../categories';
import { draftOf, saveEntry } from '../entries';
import { newCategory } from '../model';
import { saveTimerSettings, startFocus } from '../timer';
import { describePreview } from '.';

let source: Scenario;
let target: Scenario;
beforeEach(() => {
  source = new Scenario();
  target = new Scenario();
});

const importSourceBackup = async () => describePreview(await importFile(target, await exportBackup(source)));

function editFirstTitleAt(scenario, time, title) {
  scenario.runActionAt(time, saveEntry({ ...draftOf(scenario.data.entries.all()[0]), title }));
}

function addCategory(scenario, id, name) {
  scenario.runAction(saveCategory(newCategory(scenario.data.categories, id, name, scenario.now)));
}

it('changes nothing when the same backup is imported again', async () => {
  source.runActionAt('09:00', startFocus);
  source.runTickAt('12:00');
  target.addEntry(STUDY_ID, '09:10', '09:15');
  await importSourceBackup();
  const expected = flattenData(target.data);

  expect(await importSourceBackup()).toMatchObject({ add: [], update: [] });
  expect(flattenData(target.data)).toEqual(expected);
});

it.each([
  ['14:00', 'From the file'],
  ['12:30', 'Local'],
])('resolves a local edit at 13:00 and a file edit at %s to "%s"', async (fileEditTime, expectedTitle) => {
  source.addEntry(WORK_ID, '09:00', '10:00');
  await importSourceBackup();
  editFirstTitleAt(target, '13:00', 'Local');
  editFirstTitleAt(source, fileEditTime, 'From the file');
  await importSourceBackup();
  expect(target.data.entries.all()).toMatchObject([{ title: expectedTitle }]);
});

it('trims an imported entry that overlaps a local entry and reports the time', async () => {
  source.addEntry(WORK_ID, '09:00', '11:00');
  target.addEntry(STUDY_ID, '10:30', '11:30');
  const { adjust } = await importSourceBackup();
  expect(target.listEntries()).toEqual(['Work 09:00-10:30', 'Study 10:30-11:30']);
  expect(adjust).toEqual(['1 entry trimmed where other entries hold the time (30 m in all)']);
});

it('merges a category with a new id into the local category of the same name', async () => {
  addCategory(source, 'file-id', 'GUITAR');
  source.addEntry('file-id', '09:00', '10:00');
  addCategory(target, 'local-id', 'Guitar');
  await importSourceBackup();
  expect(target.listEntries()).toEqual(['Guitar 09:00-10:00']);
  expect(target.data.categories).toHaveLength(5);
});

it('takes a category with the same id from the file, including its goal', async () => {
  const category = {
    ...source.data.categories[0],
    name: 'Job',
    goal: { kind: 'atMost', minutes: 480, period: 'day' },
  };
  source.runAction(saveCategory(category));
  await importSourceBackup();
  expect(target.data.categories[0]).toEqual(category);
});

it('takes settings from the file', async () => {
  source.runAction(saveTimerSettings({ workMin: 50 }));
  await importSourceBackup();
  expect(target.data.timerSettings.workMin).toBe(50);
});

it('ends an exported running entry at exportedAt', async () => {
  source.addEntry(WORK_ID, '11:00', null);
  target.setTime('18:00');
  await importSourceBackup();
  expect(target.listEntries()).toEqual(['Work 11:00-12:00']);
});

it('keeps an exported running entry running on the same device', async () => {
  source.addEntry(WORK_ID, '11:00', null);
  await importFile(source, await exportBackup(source));
  expect(source.listEntries()).toEqual(['Work 11:00-running']);
});
