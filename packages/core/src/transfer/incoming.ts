import type { AppSettings, Category, FinishedEntry, FocusSession, TimerSettings } from '../model';

/** The message is the cause, which the user sees under "File not recognised". */
export class UnrecognisedFile extends Error {}

/** A file's records, ready to merge. Its entries may overlap, and may be of any length. */
export interface Incoming {
  kind: 'backup' | 'sheet';
  categories: Category[];
  entries: FinishedEntry[];
  sessions: FocusSession[];
  /** Seeded categories that the file's owner had deleted. */
  deletedSeedIds: string[];
  timerSettings?: TimerSettings;
  appSettings?: AppSettings;
}
