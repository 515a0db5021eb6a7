import { DAY, HOUR, MINUTE } from '@hourwick/core/model';
import { createHourlyHistory } from '@hourwick/core/test/history';
import { Scenario } from '@hourwick/core/test/scenario';
import { createStoreWith, readAllData } from '@hourwick/core/test/stored-data';
import { startFocus } from '@hourwick/core/timer';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  advanceMinutes,
  createServices,
  fillField,
  launchApp,
  NOW,
  pressButton,
  setAppState,
  toggleSwitch,
} from './support/app';

const PERMISSION_BANNER = 'Allow notifications to hear when a phase ends';

/** Launches the app and starts a 1-minute work phase, with the timer switches in `switchNames` toggled. */
async function startWorkPhase({ switchNames = [], services = createServices() } = {}) {
  await launchApp({ url: '/focus', services });
  await pressButton('Timer settings');
  fillField('Work length', '1');
  for (const name of switchNames) await toggleSwitch(name);
  await pressButton('Save');
  await pressButton('Start');
  return services;
}

describe('completing a work phase', () => {
  it('starts the short break and increments the session streak', async () => {
    await startWorkPhase();
    await advanceMinutes(1);
    expect(screen.getByTestId('phase')).toHaveTextContent('Short break');
    expect(screen.getByTestId('session-streak')).toHaveTextContent('1');
  });

  it('plays confetti and one haptic pulse', async () => {
    const { haptics } = await startWorkPhase();
    await advanceMinutes(1);
    expect(screen.getByTestId('confetti')).toBeVisible();
    expect(haptics.celebrate).toHaveBeenCalledTimes(1);
  });

  it('plays no pulse when haptics are off', async () => {
    const { haptics } = await startWorkPhase({ switchNames: ['Haptics'] });
    await advanceMinutes(1);
    expect(haptics.celebrate).not.toHaveBeenCalled();
  });

  it('plays no confetti when it ended in the background', async () => {
    await startWorkPhase();
    await setAppState('background');
    await advanceMinutes(2);
    await setAppState('active');
    expect(screen.getByTestId('phase')).toHaveTextContent('Short break');
    expect(screen.queryByTestId('confetti')).toBeNull();
  });

  it('announces the phase change and not the countdown', async () => {
    await startWorkPhase();
    await advanceMinutes(1.5);
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Work is running'],
      ['Short break is running'],
    ]);
  });
});

describe('after the process is killed', () => {
  it('delivers the notification and completes the phase on the next launch', async () => {
    const services = await startWorkPhase();
    screen.unmount();
    const now = NOW + 3 * MINUTE;
    expect(services.notifier.fire(now)).toMatchObject([{ phase: 'work' }]);
    await launchApp({ url: '/focus', services, now });
    expect(screen.getByTestId('countdown')).toHaveTextContent('03:00');
  });

  it('completes a phase whose overlap check needs a page that launch does not read', async () => {
    const scenario = new Scenario();
    scenario.data = createHourlyHistory(NOW + 60 * DAY, 1400);
    scenario.runAction(startFocus);
    const storage = await createStoreWith(scenario.data, NOW);
    await launchApp({ url: '/focus', services: createServices({ storage }), now: NOW + 90 * DAY });
    expect(screen.getByTestId('session-streak')).toHaveTextContent('1');
  });

  it.each([
    ['Keep', 4],
    ['Discard', 1],
  ])('answering %s to auto-started sessions stores %i', async (buttonName, expectedSessionCount) => {
    const services = await startWorkPhase({ switchNames: ['Auto-start work'] });
    screen.unmount();
    await launchApp({ services, now: NOW + 9 * HOUR });
    expect(screen.getByText('3 more focus sessions ran while you were away')).toBeVisible();
    await pressButton(buttonName);
    expect((await readAllData(services.storage, NOW)).sessions).toHaveLength(expectedSessionCount);
  });
});

describe('a running work phase', () => {
  it('writes nothing', async () => {
    const { storage } = await startWorkPhase();
    storage.writes = [];
    await advanceMinutes(0.9);
    expect(storage.writes).toEqual([]);
  });

  it('sends no notification after Pause', async () => {
    const { notifier } = await startWorkPhase();
    await pressButton('Pause');
    expect(notifier.fire(NOW + HOUR)).toEqual([]);
  });

  it('shows the breathing ring only in the foreground', async () => {
    await startWorkPhase();
    expect(screen.getByTestId('breathing-ring')).toBeVisible();
    await setAppState('background');
    expect(screen.queryByTestId('breathing-ring')).toBeNull();
  });

  it('shows no breathing ring when the system reduces motion', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
    await startWorkPhase();
    expect(screen.queryByTestId('breathing-ring')).toBeNull();
  });

  it('keeps the screen awake until the break when that setting is on', async () => {
    const releaseWakeLock = jest.fn();
    await startWorkPhase({
      switchNames: ['Keep screen awake'],
      services: createServices({ keepAwake: () => releaseWakeLock }),
    });
    expect(releaseWakeLock).not.toHaveBeenCalled();
    await advanceMinutes(1);
    expect(releaseWakeLock).toHaveBeenCalledTimes(1);
  });
});

describe('when the user denies notifications', () => {
  let services;
  beforeEach(async () => {
    services = createServices();
    Object.assign(services.notifier, { state: 'unasked', answer: 'denied' });
    await startWorkPhase({ services });
  });

  it('prompts once, at the first Start', () => {
    expect(services.notifier.calls).toEqual([['ask']]);
  });

  it('opens the system settings from the banner', async () => {
    await pressButton(PERMISSION_BANNER);
    expect(services.notifier.calls).toContainEqual(['openSettings']);
  });

  it('schedules the alerts once permission is granted in the settings', async () => {
    await setAppState('background');
    services.notifier.state = 'granted';
    await setAppState('active');
    expect(screen.queryByText(PERMISSION_BANNER)).toBeNull();
    expect(services.notifier.fire(NOW + HOUR)).toHaveLength(2);
  });
});

describe('timer settings', () => {
  beforeEach(() => launchApp({ url: '/timer-settings' }));

  it('show an inline error for a value out of range', async () => {
    fillField('Work length', '121');
    await pressButton('Save');
    expect(screen.getByText('Enter a whole number from 1 to 120.')).toBeVisible();
  });

  it('copy the slider value to the number field', () => {
    fireEvent(screen.getByLabelText('Adjust work length'), 'valueChange', 40);
    expect(screen.getByLabelText('Work length')).toHaveDisplayValue('40');
  });
});
