import type { Phase } from '../src/model';
import {
  type AlertStyle,
  type NotificationCenter,
  phaseAlertId,
  type PhaseNotifier,
  type Reminder,
} from '../src/ports';

interface Scheduled {
  id: string;
  at: number;
  phase?: Phase;
  style?: AlertStyle;
}

/** Both notification ports in memory. It records calls, and lets a test fire what is due. */
export class RecordingNotifier implements PhaseNotifier, NotificationCenter {
  state: 'granted' | 'denied' | 'unasked' = 'granted';
  /** What the user says to the permission prompt. */
  answer: 'granted' | 'denied' = 'granted';
  failing = false;
  calls: [name: string, id?: string][] = [];
  scheduled = new Map<string, Scheduled>();

  /** Delivers, and gives back, everything that is due by `now`. */
  fire(now: number) {
    const due = [...this.scheduled.values()].filter((alert) => alert.at <= now);
    for (const alert of due) this.scheduled.delete(alert.id);
    return due;
  }

  async schedule(phaseEndsAt: string, phase: Phase, style: AlertStyle) {
    const id = phaseAlertId(phaseEndsAt, phase);
    this.calls.push(['schedule', id]);
    if (this.failing) throw new Error('The system refused the alert.');
    if (this.state !== 'granted') return undefined;
    this.scheduled.set(id, { id, at: Date.parse(phaseEndsAt), phase, style });
    return id;
  }

  async cancel(id: string) {
    this.calls.push(['cancel', id]);
    this.scheduled.delete(id);
  }

  async permission() {
    return this.state === 'granted' ? ('granted' as const) : ('denied' as const);
  }

  async canAsk() {
    return this.state === 'unasked';
  }

  async ask() {
    this.calls.push(['ask']);
    this.state = this.answer;
  }

  async openSettings() {
    this.calls.push(['openSettings']);
  }

  async pending() {
    return [...this.scheduled.keys()];
  }

  async remind(reminder: Reminder) {
    this.calls.push(['remind', reminder.id]);
    this.scheduled.set(reminder.id, reminder);
  }
}
