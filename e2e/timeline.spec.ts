import { Scenario, STUDY_ID, WORK_ID } from '@hourwick/core/test/scenario';

import { expect, test } from './support/test';

test.beforeEach(async ({ app }) => {
  const scenario = new Scenario();
  scenario.addEntry(STUDY_ID, '2025-12-15 23:00', '2025-12-16 00:30', { note: 'In the CAFE' });
  scenario.addEntry(STUDY_ID, '2027-01-04 09:00', '2027-01-04 12:00');
  scenario.addEntry(WORK_ID, '09:00', '10:00', { title: 'Café menu' });
  await app.launch({ data: scenario.data });
});

async function swipeHorizontally(locator, distance) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 });
  await mouse.up();
}

test('a swipe deletes a row and Undo restores it', async ({ app }) => {
  await swipeHorizontally(app.getByTestId('entry-row'), -170);
  await expect(app.getByTestId('day-total')).toHaveText('0 m');
  await app.pressButton('Undo');
  await expect(app.getByTestId('entry-row')).toContainText('Café menu');
});

test('a swipe on the date strip shows the previous week', async ({ app }) => {
  await swipeHorizontally(app.page.getByRole('radiogroup', { name: 'Date' }), 150);
  await expect(app.page.getByRole('radio', { checked: true })).toHaveAccessibleName(
    'Thursday 31 December 2026',
  );
});

test('the calendar opens a past day, whose total counts only its part of an overnight entry', async ({
  app,
}) => {
  for (const name of ['Go to date', 'Previous year', 'Previous month']) await app.pressButton(name);
  await app.selectOption('Tuesday 16 December 2025');
  await expect(app.getByTestId('entry-row')).toContainText('Crosses midnight');
  await expect(app.getByTestId('day-total')).toHaveText('30 m');
});

test('a live entry keeps running across a restart', async ({ app }) => {
  await app.pressButton('Start Study');
  await expect(app.getByTestId('running-card')).toBeVisible();
  await app.restartAfterMinutes(90);
  await expect(app.getByTestId('running-time')).toHaveText(/^1:30:\d\d$/);
});

test('the editor applies a recent title and a duration chip', async ({ app }) => {
  await app.pressButton('Add activity');
  await app.selectOption('Work');
  await app.pressButton('Café menu');
  await app.selectOption('45 m');
  await app.saveForm();
  await expect(app.getButton('Café menu, Work, 10:00–10:45, 45 m')).toBeVisible();
});

test('search sums the matches and filters them by category', async ({ app }) => {
  await app.pressButton('Search');
  await app.getField('Search titles and notes').fill('cafe');
  await expect(app.getByTestId('search-total')).toHaveText('2 h 30 m');
  await app.selectOption('Study');
  await expect(app.getByTestId('search-total')).toHaveText('1 h 30 m');
});

test('a tap on a pie slice shows its time and percentage', async ({ app }) => {
  await app.openTab('Analytics');
  await app.getByTestId('pie-chart').click({ position: { x: 28, y: 28 } });
  await expect(app.getByTestId('slice-time')).toHaveText('1 h');
  await expect(app.getByTestId('slice-percent')).toHaveText('25%');
});

test('a tap on a bar leads to the Timeline of that day', async ({ app }) => {
  await app.openTab('Analytics');
  await app.getByTestId('bar-chart').click({ position: { x: 50, y: 80 } });
  await app.getByTestId('day-link').click();
  await expect(app.getByTestId('day-total')).toHaveText('3 h');
});
