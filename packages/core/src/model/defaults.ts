import { type Data, entryList, sessionList } from './data';
import { SCHEMA_VERSION } from './limits';
import type { Category, TimerRuntime } from './schemas';
import { toIso } from './time';

export const CATEGORY_COLORS = {
  Blue: '#7AA2FF',
  Violet: '#B794F6',
  Green: '#4FD1A5',
  Rose: '#FF8FA3',
  Amber: '#FFB454',
  Cyan: '#5CD3F0',
  Lime: '#B5DD6A',
  Orchid: '#EE8FEA',
  Coral: '#FF9470',
  Yellow: '#F2DD6E',
  Sand: '#D2B59B',
  Slate: '#A5B1C9',
} as const;

const PALETTE: readonly string[] = Object.values(CATEGORY_COLORS);

/** A category to follow `others`, in the colour that they use least. */
export function newCategory(others: readonly Category[], id: string, name: string, now: number): Category {
  const uses = PALETTE.map((color) => others.filter((other) => other.color === color).length);
  return {
    id,
    name,
    color: PALETTE[uses.indexOf(Math.min(...uses))]!,
    icon: 'tag',
    productive: false,
    archived: false,
    sortOrder: Math.max(-1, ...others.map((other) => other.sortOrder)) + 1,
    createdAt: toIso(now),
    goal: null,
  };
}

const SEEDS = [
  { name: 'Work', color: CATEGORY_COLORS.Blue, icon: 'briefcase', productive: true },
  { name: 'Study', color: CATEGORY_COLORS.Violet, icon: 'book-open', productive: true },
  { name: 'Exercise', color: CATEGORY_COLORS.Green, icon: 'dumbbell', productive: true },
  { name: 'Entertainment', color: CATEGORY_COLORS.Rose, icon: 'clapperboard', productive: false },
];

/** Their ids are fixed, so a backup restored on a new phone does not double them. */
export const seededCategories = (now: number): Category[] =>
  SEEDS.map((seed, index) => ({
    ...newCategory([], `00000000-0000-4000-8000-00000000000${index + 1}`, seed.name, now),
    ...seed,
    sortOrder: index,
  }));

export const IDLE_TIMER: TimerRuntime = {
  phase: 'idle',
  phaseEndsAt: null,
  remainingSecondsWhenPaused: null,
  cycleIndex: 0,
  categoryId: null,
  pausedFrom: null,
  notificationId: null,
  nextPhase: 'work',
  idleSince: null,
  title: null,
  sessionId: null,
  plannedMinutes: 0,
  runningSince: null,
  stretches: [],
  unattended: false,
  away: [],
};

/** The data of a first launch. */
export function freshData(now: number): Data {
  return {
    categories: seededCategories(now),
    entries: entryList([]),
    running: null,
    sessions: sessionList([]),
    timerSettings: {
      workMin: 25,
      shortBreakMin: 5,
      longBreakMin: 15,
      sessionsBeforeLong: 4,
      autoStartBreaks: true,
      autoStartWork: false,
      haptics: true,
      sound: true,
      keepAwake: false,
    },
    timerRuntime: IDLE_TIMER,
    appSettings: {
      weekStart: 'locale',
      clock: 'locale',
      reduceMotion: false,
      schemaVersion: SCHEMA_VERSION,
      remindRunning: false,
      remindStreak: false,
      lastExportAt: null,
    },
  };
}
