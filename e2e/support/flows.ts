// Walks through every screen, sheet and dialog. The accessibility test and the screenshots both follow these.
import { Calendar } from '@hourwick/core/calendar';
import { freshData, HOUR, MINUTE, newCategory } from '@hourwick/core/model';

import { HistoryBuilder } from '../../dev/sample/history';
import { threeMonths } from '../../dev/sample/three-months';
import { type App, expect, fixture, NOW } from './app';

type Tour = (app: App, stop: (name: string) => Promise<void>) => Promise<void>;

export const sample = (now = NOW) => threeMonths(new Calendar('Europe/Berlin'), now);

/** Twenty categories, with names, titles and notes as long as they may be. */
function crowded() {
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
    const activity = { category: categories[(hoursAgo + 3) % 20], title, note: 'A long note. '.repeat(38), deepWork: true };
    history.add({ start, end: start + history.between(40, 58) * MINUTE }, activity);
  }
  return history.onto({ ...freshData(NOW), categories, appSettings: { ...freshData(NOW).appSettings, clock: 'h12' } });
}

const firstLaunch: Tour = async (app, stop) => {
  await app.context.clearPermissions();
  await app.context.grantPermissions([]);
  await app.open();
  for (const tab of ['Insights', 'Analytics', 'Focus', 'Timeline']) {
    await app.tab(tab);
    await stop(tab.toLowerCase());
  }
  await app.draft('Work', '09:00', '08:00');
  await app.field('End time').scrollIntoViewIfNeeded();
  await stop('editor-error');
  await app.press('Close');
  await stop('leave-dialog');
  await app.press('Discard');
  await app.log('Work', '09:00', '10:30');
  await app.tab('Analytics');
  await stop('analytics-one-entry');
  await app.tab('Insights');
  await stop('insights-one-entry');
  await app.tab('Timeline');
  await app.draft('Study', '09:30', '10:00');
  await app.press('Save');
  await stop('overlap-dialog');
  await app.press('Trim other');
  await stop('undo');
  await app.press('Start Work');
  await expect(app.id('running-time')).toBeVisible();
  await app.pass(26 * 60);
  await app.press('Stop');
  await stop('real-end-dialog');
};

const everyDay: Tour = async (app, stop) => {
  const now = NOW + 2 * HOUR;
  await app.open({ now, data: sample(now), path: '/start?category=Work&title=Quarterly%20plan' });
  await expect(app.id('running-time')).toBeVisible();
  await app.pass(24.3);
  await stop('timeline');
  for (const [name, opener] of [
    ['earlier-sheet', app.button('Switched earlier')],
    ['gap-sheet', app.id('gap-row').first()],
    ['month-sheet', app.button('Go to date')],
    ['editor', app.id('entry-row').nth(1)],
  ] as const) {
    await opener.click();
    await stop(name);
    await app.press('Close');
  }
  await app.press('Search');
  await stop('search-empty');
  await app.field('Search titles and notes').fill('cafe');
  await stop('search');
  await app.press('Back');
  await app.tab('Analytics');
  await stop('analytics');
  await app.id('focus-score').click();
  await stop('score-sheet');
  await app.press('Close');
  await app.choose('Month');
  await app.press('Earlier');
  await app.id('peak-hour').scrollIntoViewIfNeeded();
  await stop('analytics-month');
  await app.id('hour-map').scrollIntoViewIfNeeded();
  await stop('analytics-maps');
  await app.tab('Insights');
  await stop('insights');
};

const focusing: Tour = async (app, stop) => {
  const now = NOW + 5 * HOUR;
  await app.open({ now, data: sample(now), path: '/focus' });
  await app.press(/^Category and title/);
  await app.choose('Study');
  await app.press('Linear algebra');
  await stop('subject');
  await app.save();
  await app.press('Timer settings');
  await app.field('Short break').fill('0');
  await stop('timer-settings');
  await app.field('Short break').fill('5');
  await app.toggle('Auto-start work');
  await app.save();
  await app.startTimer();
  await app.pass(25);
  await stop('break');
  await app.pass(5);
  await expect(app.id('phase')).toHaveText('Work');
  await app.pass(7.3);
  await stop('work');
  await app.press('Pause');
  await app.press('Skip phase');
  await stop('skip-dialog');
  await app.press('Cancel');
  await app.tab('Timeline');
  await stop('paused-on-timeline');
  await app.press('Resume');
  await expect(app.button('Pause')).toBeVisible();
  await app.killFor(27 * 60, '/insights');
  await expect(app.button('Keep')).toBeVisible();
  await stop('away-dialog');
  await app.press('Keep');
  await stop('streak-at-risk');
};

const longest: Tour = async (app, stop) => {
  await app.open({ data: crowded() });
  await app.id('entry-row').first().click();
  await stop('editor');
  await app.press('Continue');
  await expect(app.id('running-time')).toBeVisible();
  await app.pass(75);
  await stop('timeline');
  await app.tab('Insights');
  await stop('insights');
  await app.tab('Analytics');
  await app.choose('Month');
  await stop('analytics');
  await app.id('peak-hour').scrollIntoViewIfNeeded();
  await stop('analytics-tiles');
  await app.press('Settings');
  await app.press('Categories');
  await stop('categories');
  await app.press(/^Edit Volunteering and community 4/);
  await stop('category');
};

const yourData: Tour = async (app, stop) => {
  await app.open({ path: '/settings' });
  await stop('settings');
  await app.press('Erase all data');
  await stop('erase-dialog');
  await app.press('Cancel');
  await stop('settings-end');
  for (const [name, content] of [
    ['simple-time-tracker.csv', `${await fixture('csv/simple-time-tracker.csv')}Work,2026-11-18 09:00:00,soon\n`],
    ['clockify.csv', await fixture('csv/clockify-ambiguous.csv')],
    ['broken.json', '{"app": "hourwick",'],
    ['zeiten.csv', 'Projekt;Von;Bis\nArbeit;16.11.2026 09:00;16.11.2026 10:00'],
  ] as const) {
    await app.pick(name, content);
    await stop(`import-${name.split('.')[0]}`);
    if (name !== 'zeiten.csv') await app.press(/^(Close|Back)$/);
  }
  await app.press('Start');
  await stop('column-sheet');
  await app.page.goto('/nowhere');
  await expect(app.button('Go to Timeline')).toBeVisible();
  await stop('unknown-link');
  await app.putInStorage({ entries: '[{"id":' });
  await app.page.goto('/');
  await expect(app.button('Retry')).toBeVisible();
  await stop('recovery');
};

export const TOURS = { first: firstLaunch, sample: everyDay, focus: focusing, longest, data: yourData };
