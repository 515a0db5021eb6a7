import { ENTERTAINMENT_ID, Scenario, WORK_ID } from '@hourwick/core/test/scenario';
import { createHourlyHistory } from '@hourwick/core/test/history';
import { createStoreWith } from '@hourwick/core/test/stored-data';
import { screen } from '@testing-library/react-native';

import {
  advanceMinutes,
  advanceTime,
  createServices,
  launchApp,
  NOW,
  openTab,
  pressButton,
  pressElement,
  selectOption,
} from './support/app';

it.each([
  ['/analytics', 'Track at least one activity to see analytics.'],
  ['/insights', 'Insights appear after a week of tracking.'],
])('shows the empty state of %s', async (url, expectedText) => {
  await launchApp({ url });
  expect(screen.getByText(expectedText)).toBeVisible();
});

describe('the Day range with 2 hours of deep work and 1 of entertainment', () => {
  beforeEach(async () => {
    const scenario = new Scenario();
    scenario.addEntry(WORK_ID, '08:00', '10:00', { deepWork: true });
    scenario.addEntry(ENTERTAINMENT_ID, '10:00', '11:00');
    await launchApp({
      url: '/analytics',
      services: createServices({ storage: await createStoreWith(scenario.data, NOW) }),
    });
    await selectOption('Day');
  });

  it('has a focus score of 80', () => {
    expect(screen.getByTestId('focus-score')).toHaveTextContent('80');
  });

  it('explains the score with the tracked times', async () => {
    await pressElement(screen.getByTestId('focus-score'));
    expect(screen.getByText('2 h of your 3 h was in productive categories.')).toBeOnTheScreen();
  });

  it('shows the time and percentage of a selected category', async () => {
    await pressButton(/^Work, /);
    expect(screen.getByTestId('slice-time')).toHaveTextContent('2 h');
    expect(screen.getByTestId('slice-percent')).toHaveTextContent('67%');
  });
});

describe('with a 7-day streak that ends yesterday', () => {
  beforeEach(async () => {
    const data = createHourlyHistory(Date.parse('2027-01-07T00:00+01:00'), 7 * 24);
    const services = createServices({ storage: await createStoreWith(data, NOW) });
    await launchApp({ services, now: Date.parse('2027-01-07T17:59+01:00') });
  });

  it('shows the streak', async () => {
    await openTab('Analytics');
    expect(screen.getByTestId('streak-current')).toHaveTextContent('7');
  });

  it('adds the streak insight at 18:00 without a restart', async () => {
    await openTab('Insights');
    expect(screen.queryByText('Streak at risk')).toBeNull();
    await advanceMinutes(1);
    expect(screen.getByText('Streak at risk')).toBeVisible();
  });
});

it('shows all-time figures as loading until the older pages are read', async () => {
  const storage = await createStoreWith(createHourlyHistory(NOW, 4000), NOW);
  let finishRead;
  storage.before = (_call, [key]) => key === 'entries.1' && new Promise((resolve) => (finishRead = resolve));
  await launchApp({ url: '/analytics', services: createServices({ storage }) });
  expect(screen.getByText('Loading all time…')).toBeVisible();

  finishRead();
  await advanceTime(0);
  expect(screen.getByTestId('deep-work-all-time')).toHaveTextContent('2000 h');
});
