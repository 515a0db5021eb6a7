import { exportBackup, exportCsv, readFixture } from '@hourwick/core/test/files';
import { createHourlyHistory } from '@hourwick/core/test/history';
import { Scenario } from '@hourwick/core/test/scenario';

import { threeMonths } from '../dev/sample/three-months';
import { NOW } from './support/app';
import { expect, test } from './support/test';

const LARGE_FILE_TIMEOUT = { timeout: 90_000 };

function createLargeScenario() {
  const scenario = new Scenario();
  scenario.data = createHourlyHistory(NOW, 50_000);
  return scenario;
}

async function confirmImport(app) {
  await app.getButton('Import').click(LARGE_FILE_TIMEOUT);
  await expect(app.getButton('Add activity')).toBeVisible(LARGE_FILE_TIMEOUT);
}

test('export, erase and import restore the same data', async ({ app }) => {
  await app.launch({ data: threeMonths(new Scenario().calendar, NOW), path: '/settings' });
  const backupText = await app.downloadExport('Export backup');
  await app.eraseAllData();
  await app.pressButton('Settings');
  await app.pickImportFile('backup.json', backupText);
  await confirmImport(app);
  await app.pressButton('Settings');
  expect(JSON.parse(await app.downloadExport('Export backup'))).toEqual({
    ...JSON.parse(backupText),
    exportedAt: expect.any(String),
  });
});

test('a CSV import applies the productive flags set in the preview', async ({ app }) => {
  await app.launch({ now: Date.parse('2026-11-16T22:00+01:00'), path: '/settings' });
  await app.pickImportFile('export.csv', readFixture('csv/atimelogger.csv'));
  await expect(app.getByTestId('import-add')).toContainText('2 entries');
  await app.toggleSwitch('Reading');
  await confirmImport(app);
  await expect(app.getByTestId('day-total')).toHaveText('1 h 45 m');
  await app.openTab('Analytics');
  await expect(app.getByTestId('focus-score')).toHaveText('60');
});

test('an ambiguous date order is resolved in the preview', async ({ app }) => {
  await app.launch({ now: Date.parse('2026-11-03T22:00+01:00'), path: '/settings' });
  await app.pickImportFile('export.csv', readFixture('csv/clockify-ambiguous.csv'));
  await expect(app.getByText('3 November or 11 March?')).toBeVisible();
  await app.pressButton('3 November 2026');
  await confirmImport(app);
  await expect(app.getByTestId('day-total')).toHaveText('45 m');
});

test('unknown headers are mapped with the column picker', async ({ app }) => {
  await app.launch({ path: '/settings' });
  await app.pickImportFile('zeiten.csv', 'Projekt;Von;Bis\nArbeit;2027-01-07 09:00;2027-01-07 10:00');
  for (const name of ['Start', 'Von', 'End', 'Bis', 'Category', 'Projekt', 'Use these columns'])
    await app.pressButton(name);
  await confirmImport(app);
  await expect(app.getButton('Arbeit, 09:00–10:00, 1 h')).toBeVisible();
});

test('50,000 entries import, survive a restart and export unchanged', async ({ app }) => {
  const backupText = await exportBackup(createLargeScenario());
  await app.launch({ path: '/settings' });
  await app.pickImportFile('backup.json', backupText);
  await confirmImport(app);
  await app.restartAfterMinutes(1, '/settings');
  const { entries } = JSON.parse(await app.downloadExport('Export backup'));
  expect(entries).toEqual(JSON.parse(backupText).entries);
});

test('50,000 CSV rows import with progress', async ({ app }) => {
  const csvText = await exportCsv(createLargeScenario());
  await app.launch({ path: '/settings' });
  await app.pickImportFile('export.csv', csvText);
  await expect(app.page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);
  await confirmImport(app);
  await app.openTab('Analytics');
  await expect(app.getByTestId('deep-work-all-time')).toHaveText('25000 h', LARGE_FILE_TIMEOUT);
});
