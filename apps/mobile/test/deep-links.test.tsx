import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, fillField, launchApp, openTab, pressButton } from './support/app';

async function openLink(url) {
  act(() => router.navigate(url));
  await advanceTime(0);
}

const getSelectedTab = () => screen.getByRole('tab', { selected: true });

it('selects the tab that the launch URL names', async () => {
  await launchApp({ url: '/insights' });
  expect(getSelectedTab()).toHaveAccessibleName('Insights');
});

describe.each([
  ['/start?category=Study', 'Timeline', 'running-card'],
  ['/start-focus', 'Focus', 'breathing-ring'],
])('%s', (url, expectedTab, expectedTestId) => {
  function expectResultOnScreen() {
    expect(getSelectedTab()).toHaveAccessibleName(expectedTab);
    expect(screen.getByTestId(expectedTestId)).toBeVisible();
  }

  it('shows its result when it launches the app', async () => {
    await launchApp({ url });
    expectResultOnScreen();
  });

  it('shows its result when another tab is open', async () => {
    await launchApp();
    await openTab('Insights');
    await openLink(url);
    expectResultOnScreen();
  });

  it('shows its result when Settings is open', async () => {
    await launchApp();
    await openTab('Insights');
    await pressButton('Settings');
    await openLink(url);
    expectResultOnScreen();
  });

  it('does not discard an edited form', async () => {
    await launchApp();
    await pressButton('Add activity');
    fillField('Title', 'Draft');
    await openLink(url);
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Draft');
  });
});
