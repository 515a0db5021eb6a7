import { Scenario, STUDY_ID, WORK_ID } from '@hourwick/core/test/scenario';

import { expect, test } from './support/test';

const getTapCount = (app) => app.page.evaluate(() => window.tapCount);

async function launchWithTapCounter(app, { isTracking = false } = {}) {
  const scenario = new Scenario();
  scenario.addEntry(STUDY_ID, '08:00', '09:00', { title: 'Algebra' });
  scenario.addEntry(STUDY_ID, '10:00', '11:00');
  if (isTracking) scenario.addEntry(WORK_ID, '11:00', null);
  await app.launch({ data: scenario.data });
  await app.page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => window.tapCount++, { capture: true });
  });
}

test('starting takes 1 tap', async ({ app }) => {
  await launchWithTapCounter(app);
  await app.pressButton('Start Work');
  await expect(app.getByTestId('running-card')).toContainText('Work');
  expect(await getTapCount(app)).toBe(1);
});

test('switching takes 1 tap', async ({ app }) => {
  await launchWithTapCounter(app, { isTracking: true });
  await app.pressButton('Start Study');
  await expect(app.getByTestId('running-card')).toContainText('Study');
  await expect(app.getButton(/^Work, 11:00–11:0/)).toBeVisible();
  expect(await getTapCount(app)).toBe(1);
});

test('filling a gap takes 2 taps', async ({ app }) => {
  await launchWithTapCounter(app);
  await app.pressButton('1 h untracked');
  await app.pressButton('Exercise');
  await expect(app.getButton('Exercise, 09:00–10:00, 1 h')).toBeVisible();
  expect(await getTapCount(app)).toBe(2);
});

test('continuing an entry takes 2 taps', async ({ app }) => {
  await launchWithTapCounter(app);
  await app.pressButton(/^Algebra/);
  await app.pressButton('Continue');
  await expect(app.getByTestId('running-card')).toContainText('Algebra');
  expect(await getTapCount(app)).toBe(2);
});

test('moving a switch back takes 2 taps', async ({ app }) => {
  await launchWithTapCounter(app, { isTracking: true });
  await app.pressButton('Switched earlier');
  await app.pressButton('10 minutes earlier, at 10:50');
  await expect(app.getButton('Study, 10:00–10:50, 50 m')).toBeVisible();
  expect(await getTapCount(app)).toBe(2);
});

test('starting focus takes 2 taps', async ({ app }) => {
  await launchWithTapCounter(app);
  await app.openTab('Focus');
  await app.pressButton('Start');
  await expect(app.getByTestId('breathing-ring')).toBeVisible();
  expect(await getTapCount(app)).toBe(2);
});
