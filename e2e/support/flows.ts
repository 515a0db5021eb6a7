// User flows that open every screen, sheet and dialog, for the accessibility test and the screenshots.
import { Calendar } from '@hourwick/core/calendar';
import { freshData, HOUR, MINUTE, newCategory } from '@hourwick/core/model';
import { readFixture } from '@hourwick/core/test/files';

import { HistoryBuilder } from '../../dev/sample/history';
import { threeMonths } from '../../dev/sample/three-months';
import { type App, NOW } from './app';
import { expect } from './test';

type Flow = (app: App, inspectScreen: (name: string) => Promise<void>) => Promise<void>;

const createSampleData = (now = NOW) => threeMonths(new Calendar('Europe/Berlin'), now);

/** Returns 20 categories and entries whose names, titles and notes have the maximum length. */
function createLongTextData() {
  const categories = [...freshData(NOW).categories];
  while (categories.length < 20) {
    const name = `Volunteering and community ${categories.length}`.padEnd(30, '!');
    const goal = categories.length < 6 ? { kind: 'atMost', minutes: 95, period: 'week' } : null;
    categories.push({ ...newCategory(categories, `c${categories.length}`, name, NOW), goal });
  }
  const history = new HistoryBuilder(1);
  const title = 'Preparing the international stakeholder alignment workshop, and its follow-up 🎉🎉';
  for (let hoursAgo = 250; hoursAgo > 0; hoursAgo--) {
    const start = NOW - hoursAgo * HOUR - 30 * MINUTE;
    const activity = {
      category: categories[(hoursAgo + 3) % 20],
      title,
      note: 'A long note. '.repeat(38),
      deepWork: true,
    };
    history.add({ start, end: start + history.between(40, 58) * MINUTE }, activity);
  }
  return history.onto({
    ...freshData(NOW),
    categories,
    appSettings: { ...freshData(NOW).appSettings, clock: 'h12' },
  });
}

const runFirstLaunchFlow: Flow = async (app, inspectScreen) => {
  await app.context.clearPermissions();
  await app.context.grantPermissions([]);
  await app.launch();
  for (const tab of ['Insights', 'Analytics', 'Focus', 'Timeline']) {
    await app.openTab(tab);
    await inspectScreen(tab.toLowerCase());
  }
  await app.fillEntryForm('Work', '09:00', '08:00');
  await app.getField('End time').scrollIntoViewIfNeeded();
  await inspectScreen('editor-error');
  await app.pressButton('Close');
  await inspectScreen('leave-dialog');
  await app.pressButton('Discard');
  await app.addEntry('Work', '09:00', '10:30');
  await app.openTab('Analytics');
  await inspectScreen('analytics-one-entry');
  await app.openTab('Insights');
  await inspectScreen('insights-one-entry');
  await app.openTab('Timeline');
  await app.fillEntryForm('Study', '09:30', '10:00');
  await app.pressButton('Save');
  await inspectScreen('overlap-dialog');
  await app.pressButton('Trim other');
  await inspectScreen('undo');
  await app.pressButton('Start Work');
  await expect(app.getByTestId('running-time')).toBeVisible();
  await app.advanceMinutes(26 * 60);
  await app.pressButton('Stop');
  await inspectScreen('real-end-dialog');
};

const runSampleFlow: Flow = async (app, inspectScreen) => {
  const now = NOW + 2 * HOUR;
  await app.launch({ now, data: createSampleData(now), path: '/start?category=Work&title=Quarterly%20plan' });
  await expect(app.getByTestId('running-time')).toBeVisible();
  await app.advanceMinutes(24.3);
  await inspectScreen('timeline');
  for (const [name, opener] of [
    ['earlier-sheet', app.getButton('Switched earlier')],
    ['gap-sheet', app.getByTestId('gap-row').first()],
    ['month-sheet', app.getButton('Go to date')],
    ['running-editor', app.getByTestId('running-time')],
    ['editor', app.getByTestId('entry-row').nth(1)],
  ] as const) {
    await opener.click();
    await inspectScreen(name);
    await app.pressButton('Close');
  }
  await app.pressButton('Search');
  await inspectScreen('search-empty');
  await app.getField('Search titles and notes').fill('cafe');
  await inspectScreen('search');
  await app.pressButton('Back');
  await app.openTab('Analytics');
  await inspectScreen('analytics');
  await app.getByTestId('focus-score').click();
  await inspectScreen('score-sheet');
  await app.pressButton('Close');
  await app.selectOption('Month');
  await app.pressButton('Earlier');
  await app.getByTestId('peak-hour').scrollIntoViewIfNeeded();
  await inspectScreen('analytics-month');
  await app.getByTestId('hour-map').scrollIntoViewIfNeeded();
  await inspectScreen('analytics-maps');
  await app.openTab('Insights');
  await inspectScreen('insights');
};

const runFocusFlow: Flow = async (app, inspectScreen) => {
  const now = NOW + 5 * HOUR;
  await app.launch({ now, data: createSampleData(now), path: '/focus' });
  await app.pressButton(/^Category and title/);
  await app.selectOption('Study');
  await app.pressButton('Linear algebra');
  await inspectScreen('subject');
  await app.saveForm();
  await app.pressButton('Timer settings');
  await app.getField('Short break').fill('0');
  await inspectScreen('timer-settings');
  await app.getField('Short break').fill('5');
  await app.toggleSwitch('Auto-start work');
  await app.saveForm();
  await app.startTimer();
  await app.advanceMinutes(25);
  await inspectScreen('break');
  await app.advanceMinutes(5);
  await expect(app.getByTestId('phase')).toHaveText('Work');
  await app.advanceMinutes(7.3);
  await inspectScreen('work');
  await app.pressButton('Pause');
  await app.pressButton('Skip phase');
  await inspectScreen('skip-dialog');
  await app.pressButton('Cancel');
  await app.openTab('Timeline');
  await inspectScreen('paused-on-timeline');
  await app.pressButton('Resume');
  await expect(app.getButton('Pause')).toBeVisible();
  await app.restartAfterMinutes(27 * 60, '/insights');
  await expect(app.getButton('Keep')).toBeVisible();
  await inspectScreen('away-dialog');
  await app.pressButton('Keep');
  await inspectScreen('streak-at-risk');
};

const runLongTextFlow: Flow = async (app, inspectScreen) => {
  await app.launch({ data: createLongTextData() });
  await app.getByTestId('entry-row').first().click();
  await inspectScreen('editor');
  await app.pressButton('Continue');
  await expect(app.getByTestId('running-time')).toBeVisible();
  await app.advanceMinutes(75);
  await inspectScreen('timeline');
  await app.openTab('Insights');
  await inspectScreen('insights');
  await app.openTab('Analytics');
  await app.selectOption('Month');
  await inspectScreen('analytics');
  await app.getByTestId('peak-hour').scrollIntoViewIfNeeded();
  await inspectScreen('analytics-tiles');
  await app.pressButton('Settings');
  await app.pressButton('Categories');
  await inspectScreen('categories');
  await app.pressButton(/^Edit Volunteering and community 4/);
  await inspectScreen('category');
};

const runDataFlow: Flow = async (app, inspectScreen) => {
  await app.launch({ path: '/settings' });
  await inspectScreen('settings');
  await app.pressButton('Erase all data');
  await inspectScreen('erase-dialog');
  await app.pressButton('Cancel');
  await inspectScreen('settings-end');
  for (const [name, content] of [
    [
      'simple-time-tracker.csv',
      `${readFixture('csv/simple-time-tracker.csv')}Work,2026-11-18 09:00:00,soon\n`,
    ],
    ['clockify.csv', readFixture('csv/clockify-ambiguous.csv')],
    ['broken.json', '{"app": "hourwick",'],
    ['zeiten.csv', 'Projekt;Von;Bis\nArbeit;16.11.2026 09:00;16.11.2026 10:00'],
  ] as const) {
    await app.pickImportFile(name, content);
    await inspectScreen(`import-${name.split('.')[0]}`);
    if (name !== 'zeiten.csv') await app.pressButton(/^(Close|Back)$/);
  }
  await app.pressButton('Start');
  await inspectScreen('column-sheet');
  await app.page.goto('/nowhere');
  await expect(app.getButton('Go to Timeline')).toBeVisible();
  await inspectScreen('unknown-link');
  await app.writeStorage({ entries: '[{"id":' });
  await app.page.goto('/');
  await expect(app.getButton('Retry')).toBeVisible();
  await inspectScreen('recovery');
};

export const FLOWS = {
  first: runFirstLaunchFlow,
  sample: runSampleFlow,
  focus: runFocusFlow,
  long: runLongTextFlow,
  data: runDataFlow,
};
