import { SECOND } from '@hourwick/core/model';
import {
  type AlertStyle,
  type NotificationCenter,
  PHASE_ALERT_TEXT,
  phaseAlertId,
  type PhaseNotifier,
  type Reminder,
} from '@hourwick/core/ports';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const VIBRATION = [0, 250, 150, 250];

interface Channel extends AlertStyle {
  id: string;
  name: string;
  isUrgent: boolean;
}

const REMINDERS: Channel = {
  id: 'reminders',
  name: 'Reminders',
  sound: true,
  vibrate: true,
  isUrgent: false,
};

/** An Android channel's sound and vibration cannot change once it exists, so each combination has its own. */
function phaseChannel({ sound, vibrate }: AlertStyle): Channel {
  const signals = [sound && 'sound', vibrate && 'vibration'].filter(Boolean);
  const id = ['phase', ...signals].join('-');
  return { id, name: `Phase ends (${signals.join(' and ') || 'silent'})`, sound, vibrate, isUrgent: true };
}

async function ensureChannel({ id, name, sound, vibrate, isUrgent }: Channel) {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(id, {
    name,
    importance: isUrgent ? Notifications.AndroidImportance.HIGH : Notifications.AndroidImportance.DEFAULT,
    // Leaving `sound` out gives the system's; any string is taken as a file name.
    ...(!sound && { sound: null }),
    enableVibrate: vibrate,
    ...(vibrate && { vibrationPattern: VIBRATION }),
    showBadge: false,
  });
}

async function schedule({ id, at, title, body }: Reminder, channel: Channel): Promise<string> {
  await ensureChannel(channel);
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: channel.sound,
      interruptionLevel: channel.isUrgent ? 'timeSensitive' : 'active',
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      // iOS drops the milliseconds, which would ring before the phase has ended.
      date: Math.ceil(at / SECOND) * SECOND,
      channelId: channel.id,
    },
  });
}

export function createNotifications(): { notifier: PhaseNotifier; notifications: NotificationCenter } {
  // Without a handler, nothing shows or sounds while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  const notifier: PhaseNotifier = {
    async schedule(phaseEndsAt, phase, style) {
      if ((await notifier.permission()) === 'denied') return undefined;
      const alert = {
        id: phaseAlertId(phaseEndsAt, phase),
        at: Date.parse(phaseEndsAt),
        ...PHASE_ALERT_TEXT[phase],
      };
      return schedule(alert, phaseChannel(style));
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    permission: async () => ((await Notifications.getPermissionsAsync()).granted ? 'granted' : 'denied'),
  };

  const notifications: NotificationCenter = {
    async canAsk() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      return !granted && canAskAgain;
    },
    async ask() {
      // Android shows its prompt only to an app that has a channel.
      await ensureChannel(REMINDERS);
      await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
        android: {},
      });
    },
    openSettings: () => Linking.openSettings(),
    pending: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map((each) => each.identifier),
    async remind(reminder) {
      await schedule(reminder, REMINDERS);
    },
  };
  return { notifier, notifications };
}
