import type { Phase } from '../model';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<string[]>;
  /** Writes every value or none. */
  setMany(values: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface AlertStyle {
  sound: boolean;
  vibrate: boolean;
}

export interface PhaseNotifier {
  /**
   * Schedules the alert for the end of `phase` under `phaseAlertId`, in place of any with that id.
   * Gives the id, or nothing when permission is denied.
   */
  schedule(phaseEndsAt: string, phase: Phase, style: AlertStyle): Promise<string | undefined>;
  /** Cancels a pending phase alert or reminder. */
  cancel(id: string): Promise<void>;
  /** Never prompts. */
  permission(): Promise<'granted' | 'denied'>;
}

/** Known before the alert is scheduled, so it is saved in the same write that starts the phase. */
export const phaseAlertId = (phaseEndsAt: string, phase: Phase): string =>
  `${phase}-${Date.parse(phaseEndsAt)}`;

export const PHASE_ALERT_TEXT: Record<Phase, { title: string; body: string }> = {
  work: { title: 'Focus session complete', body: 'Well done. Time for a break.' },
  shortBreak: { title: 'Break is over', body: 'Time for the next session.' },
  longBreak: { title: 'Long break is over', body: 'That was a full cycle.' },
};

export interface Reminder {
  id: string;
  at: number;
  title: string;
  body: string;
}

/** What the app needs of the system's notifications beyond phase alerts. */
export interface NotificationCenter {
  /** Whether the system would still show its permission prompt. */
  canAsk(): Promise<boolean>;
  ask(): Promise<void>;
  openSettings(): Promise<void>;
  /** Ids of the alerts and reminders that have not fired yet. */
  pending(): Promise<string[]>;
  /** Schedules a reminder, in place of any with its id. */
  remind(reminder: Reminder): Promise<void>;
}

export interface OutgoingFile {
  name: string;
  type: 'application/json' | 'text/csv';
  /** The text, in pieces of whole characters that can be written one at a time. */
  parts: readonly string[];
}

export interface PickedFile {
  name: string;
  /** In bytes; known without reading the file. */
  size: number;
  bytes(): Promise<Uint8Array>;
  /** Removes the app's own copy, never the user's file. */
  release(): void;
}

export interface Files {
  /** Resolves when the share sheet closes, whether or not the user saved the file. */
  share(file: OutgoingFile): Promise<void>;
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Removes cached exports and imports. */
  clearCache(): Promise<void>;
}

/** Neither call throws. */
export interface Haptics {
  tap(): void;
  celebrate(): void;
}

export interface DeviceLocale {
  /** An IANA name. */
  zone: string;
  /** 0 is Sunday. */
  firstWeekday: number;
  uses24Hours: boolean;
}

export interface Ports {
  storage: KeyValueStore;
  notifier: PhaseNotifier;
  notifications: NotificationCenter;
  files: Files;
  haptics: Haptics;
  /** Reads the current values: they can change while the app runs. */
  readLocale(): DeviceLocale;
  /** Keeps the screen on until the returned function is called. Never throws. */
  keepAwake(): () => void;
  newId(): string;
}
