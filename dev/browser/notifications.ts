import {
  type NotificationCenter,
  PHASE_ALERT_TEXT,
  phaseAlertId,
  type PhaseNotifier,
  type Reminder,
} from '@hourwick/core/ports';

/** Like a phone's list of alarms, this outlives the page. A closed page cannot ring, though. */
const KEY = 'hourwick-alerts';

const readAll = () => JSON.parse(localStorage.getItem(KEY) ?? '[]') as Reminder[];
const timeouts = new Map<string, ReturnType<typeof setTimeout>>();
const access = () => ('Notification' in window ? Notification.permission : 'denied');

function forget(id: string) {
  clearTimeout(timeouts.get(id));
  localStorage.setItem(KEY, JSON.stringify(readAll().filter((alert) => alert.id !== id)));
}

function arm(alert: Reminder, silent = false) {
  forget(alert.id);
  localStorage.setItem(KEY, JSON.stringify([...readAll(), alert]));
  const ring = () => {
    forget(alert.id);
    new Notification(alert.title, { body: alert.body, silent });
  };
  timeouts.set(alert.id, setTimeout(ring, alert.at - Date.now()));
}

export const notifier: PhaseNotifier = {
  async schedule(phaseEndsAt, phase, { sound }) {
    if (access() !== 'granted') return undefined;
    const id = phaseAlertId(phaseEndsAt, phase);
    arm({ id, at: Date.parse(phaseEndsAt), ...PHASE_ALERT_TEXT[phase] }, !sound);
    return id;
  },
  cancel: async (id) => forget(id),
  permission: async () => (access() === 'granted' ? 'granted' : 'denied'),
};

export const notifications: NotificationCenter = {
  canAsk: async () => access() === 'default',
  ask: async () => void (await Notification.requestPermission()),
  openSettings: () => Promise.reject(new Error('A page cannot open the browser’s settings.')),
  pending: async () => readAll().map((alert) => alert.id),
  remind: async (reminder) => arm(reminder),
};
