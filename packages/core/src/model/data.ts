import { DEEP_WORK_MINUTES, LONGEST_ENTRY } from './limits';
import { HEAD_PAGE, RecordList } from './record-list';
import type {
  AppSettings,
  Category,
  FinishedEntry,
  FocusSession,
  TimeEntry,
  TimerRuntime,
  TimerSettings,
} from './schemas';

/** Everything the app stores. Never changed in place: storage and caches compare its parts by identity. */
export interface Data {
  /** In `sortOrder`, with at least one that is not archived. */
  readonly categories: readonly Category[];
  /** None overlaps another, and each lasts from 1 minute to 24 hours. */
  readonly entries: RecordList<FinishedEntry>;
  readonly running: TimeEntry | null;
  readonly sessions: RecordList<FocusSession>;
  readonly timerSettings: TimerSettings;
  readonly timerRuntime: TimerRuntime;
  readonly appSettings: AppSettings;
}

/** `records` must be in order of start, then id. */
export const entryList = (records: readonly FinishedEntry[]) =>
  new RecordList<FinishedEntry>((entry) => entry.start, [{ number: HEAD_PAGE, from: '', records }]);

/** `records` must be in order of start, then id. */
export const sessionList = (records: readonly FocusSession[]) =>
  new RecordList<FocusSession>((session) => session.startedAt, [{ number: HEAD_PAGE, from: '', records }]);

/** Whether every record that reaches `instant` or later has been read. By default, the whole history. */
export const isLoaded = (data: Data, instant = -Infinity): boolean =>
  data.entries.missingFrom(instant - LONGEST_ENTRY).length === 0 &&
  data.sessions.missingFrom(instant).length === 0;

export const isFinished = (entry: TimeEntry): entry is FinishedEntry => entry.end !== null;

export const isDeepSession = (session: FocusSession): boolean =>
  session.status === 'completed' && session.plannedMinutes >= DEEP_WORK_MINUTES;

export const isDeepWork = (entry: TimeEntry): boolean => entry.deepWork || entry.deepSession === true;

export const activeCategories = (categories: readonly Category[]): Category[] =>
  categories.filter((category) => !category.archived);

/** The category with this id. With no id, or one that has just been deleted, the first active one. */
export const categoryOf = (categories: readonly Category[], id: string | null): Category =>
  categories.find((category) => category.id === id) ?? activeCategories(categories)[0]!;
