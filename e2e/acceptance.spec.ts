import { MINUTE } from '@hourwick/core/model';

import { NOW } from './support/app';
import { expect, test } from './support/test';

const EMPTY_TIMELINE_TEXT = 'Nothing logged yet — tap + to add an activity.';

async function exportBackup(app) {
  await app.pressButton('Settings');
  return JSON.parse(await app.downloadExport('Export backup'));
}

async function completeWorkPhase(app, minutes) {
  await app.startTimer();
  await app.advanceMinutes(minutes);
  await expect(app.getByTestId('phase')).toHaveText('Short break');
}

test('1: a fresh install shows the empty states', async ({ app }) => {
  await app.launch();
  await expect(app.getByText(EMPTY_TIMELINE_TEXT)).toBeVisible();
  await app.openTab('Insights');
  await expect(app.getByText('Insights appear after a week of tracking.')).toBeVisible();
});

test('2: a manual entry shows its duration and the day total', async ({ app }) => {
  await app.launch({ now: Date.parse('2027-01-07T08:00+01:00') });
  await app.addEntry('Work', '09:00', '10:30');
  await expect(app.getByTestId('entry-row')).toContainText('1 h 30 m');
  await expect(app.getByTestId('day-total')).toHaveText('1 h 30 m');
});

test('3: an end before the start shows an inline error and saves nothing', async ({ app }) => {
  await app.launch();
  await app.fillEntryForm('Work', '09:00', '08:00');
  await app.pressButton('Save');
  await expect(app.getByText('End must be after start.')).toBeVisible();
  await app.restartAfterMinutes(0);
  await expect(app.getByText(EMPTY_TIMELINE_TEXT)).toBeVisible();
});

test('4: "Trim other" shortens the overlapped entry', async ({ app }) => {
  await app.launch();
  await app.addEntry('Work', '09:00', '10:30');
  await app.fillEntryForm('Study', '10:00', '11:00');
  await app.pressButton('Save');
  await expect(app.getByText('Work (09:00–10:30) will end at 10:00.')).toBeVisible();
  await app.pressButton('Trim other');
  await expect(app.getButton('Work, 09:00–10:00, 1 h')).toBeVisible();
  await expect(app.getButton('Study, 10:00–11:00, 1 h')).toBeVisible();
});

test('5: a completed Pomodoro plays confetti, is saved and starts the break', async ({ app }) => {
  await app.launch();
  await app.configureTimer({ 'Work length': 1 });
  await app.startTimer();
  await app.advanceMinutes(1);
  await expect(app.getByTestId('confetti')).toBeVisible();
  await expect(app.getByTestId('phase')).toHaveText('Short break');
  await expect(app.getButton('Pause')).toBeVisible();
  await expect(app.getByTestId('session-streak')).toHaveText('1');
  await app.openTab('Timeline');
  await expect(app.getByTestId('entry-row')).toContainText('1 m');
  expect(await exportBackup(app)).toMatchObject({
    sessions: [{ status: 'completed' }],
    entries: [{ source: 'pomodoro' }],
  });
});

test('6: the second break is long when sessionsBeforeLong is 2', async ({ app }) => {
  await app.launch();
  await app.configureTimer({ 'Sessions before a long break': 2 }, ['Auto-start work']);
  await completeWorkPhase(app, 25);
  await app.advanceMinutes(5);
  await expect(app.getByTestId('cycle-position')).toHaveText('2 of 2');
  await app.advanceMinutes(25);
  await expect(app.getByTestId('phase')).toHaveText('Long break');
});

// A closed page cannot show a notification, so this checks the schedule. The screen tests check delivery.
test('7: a work phase that ends while the app is killed is completed on launch', async ({ app }) => {
  await app.launch();
  await app.configureTimer({ 'Work length': 2 });
  await app.startTimer();
  await expect.poll(() => app.listScheduledAlerts()).toHaveLength(2);
  const [workAlert] = await app.listScheduledAlerts();

  await app.restartAfterMinutes(3, '/focus');
  await expect(app.getByTestId('phase')).toHaveText('Short break');
  const { sessions } = await exportBackup(app);
  expect(sessions).toMatchObject([
    { status: 'completed', actualSeconds: 120, endedAt: new Date(workAlert.at).toISOString() },
  ]);
});

test('8: the remaining time is unchanged across a pause', async ({ app }) => {
  await app.launch({ path: '/focus' });
  await app.context.clock.pauseAt(NOW + 5 * MINUTE);
  await app.startTimer();
  await app.advanceMinutes(10);
  await app.pressButton('Pause');
  await app.advanceMinutes(0.5);
  await app.pressButton('Resume');
  await expect(app.getButton('Pause')).toBeVisible();
  await expect(app.getByTestId('countdown')).toHaveText('15:00');
});

test('9: 120 deep minutes of Work and 60 of Entertainment score 80', async ({ app }) => {
  await app.launch();
  await app.fillEntryForm('Work', '08:00', '10:00');
  await app.toggleSwitch('Deep work');
  await app.saveForm();
  await app.addEntry('Entertainment', '10:00', '11:00');
  await app.openTab('Analytics');
  await app.selectOption('Day');
  await expect(app.getByTestId('focus-score')).toHaveText('80');
});

test('10: a session today extends a 2-day streak to 3', async ({ app }) => {
  await app.launch();
  await app.configureTimer({ 'Work length': 1 });
  for (let dayIndex = 0; dayIndex < 2; dayIndex++) {
    await completeWorkPhase(app, 1);
    await app.restartAfterMinutes(24 * 60, '/focus');
  }
  await app.openTab('Analytics');
  await expect(app.getByTestId('streak-current')).toHaveText('2');
  await app.openTab('Focus');
  await completeWorkPhase(app, 1);
  await app.openTab('Analytics');
  await expect(app.getByTestId('streak-current')).toHaveText('3');
});

test('11: Erase all empties the Timeline and restores the seeded categories', async ({ app }) => {
  await app.launch();
  await app.addEntry('Work', '09:00', '10:30');
  for (const name of ['Settings', 'Categories', 'Edit Work']) await app.pressButton(name);
  await app.getField('Name').fill('Job');
  await app.saveForm();
  await app.pressButton('Back');
  await app.eraseAllData();
  await expect(app.getByText(EMPTY_TIMELINE_TEXT)).toBeVisible();
  await expect(app.getButton(/^Start /)).toHaveText(['Work', 'Study', 'Exercise', 'Entertainment']);
});

test('12: reduce motion removes the breathing ring and confetti but saves the session', async ({ app }) => {
  await app.launch({ path: '/settings' });
  await app.toggleSwitch('Reduce motion');
  await app.pressButton('Back');
  await app.openTab('Focus');
  await app.startTimer();
  expect(await app.getByTestId('breathing-ring').count()).toBe(0);
  await app.advanceMinutes(25);
  await expect(app.getByTestId('session-streak')).toHaveText('1');
  // Not a retrying assertion, which would pass once the confetti had finished.
  expect(await app.getByTestId('confetti').count()).toBe(0);
});
