import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from './notifications';

// The package cannot be imported under the Android preset, so only its enums are real.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const PHASE_END = '2027-01-07T11:25:00.400Z';
const DEFAULT_STYLE = { sound: true, vibrate: true };

let notifier;
let notifications;
beforeEach(() => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
  ({ notifier, notifications } = createNotifications());
});

const getLastRequest = () => Notifications.scheduleNotificationAsync.mock.lastCall[0];

it('schedules a time-sensitive date trigger, rounded up to a whole second', async () => {
  await notifier.schedule(PHASE_END, 'work', DEFAULT_STYLE);
  expect(getLastRequest()).toMatchObject({
    identifier: `work-${Date.parse(PHASE_END)}`,
    content: { title: 'Focus session complete', sound: true, interruptionLevel: 'timeSensitive' },
    trigger: { type: 'date', date: Date.parse('2027-01-07T11:25:01Z') },
  });
});

it('schedules a reminder at the normal interruption level', async () => {
  await notifications.remind({ id: 'streak', at: 5000, title: 'Title', body: 'Body' });
  expect(getLastRequest()).toMatchObject({ identifier: 'streak', content: { interruptionLevel: 'active' } });
});

it('uses a separate channel for each combination of sound and vibration', async () => {
  const channelIds = new Set();
  for (const sound of [true, false]) {
    for (const vibrate of [true, false]) {
      await notifier.schedule(PHASE_END, 'work', { sound, vibrate });
      channelIds.add(getLastRequest().trigger.channelId);
    }
  }
  expect(channelIds.size).toBe(4);
});

it('creates a silent channel with a null sound, on Android only', async () => {
  await notifier.schedule(PHASE_END, 'work', { sound: false, vibrate: false });
  const expectedCall = [
    getLastRequest().trigger.channelId,
    expect.objectContaining({ sound: null, enableVibrate: false }),
  ];
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ android: [expectedCall], ios: [] }),
  );
});

it('schedules nothing without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await notifier.schedule(PHASE_END, 'work', DEFAULT_STYLE)).toBeUndefined();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('can ask when Android reports "denied" before its first prompt', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });
  expect(await notifications.canAsk()).toBe(true);
});

it('cancels by id', async () => {
  await notifier.cancel('work-1');
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('work-1');
});

it('lists the ids of pending requests', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'work-1' }]);
  expect(await notifications.pending()).toEqual(['work-1']);
});

it('presents notifications in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});
