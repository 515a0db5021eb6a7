import { DAY, MINUTE } from './time';

export const SCHEMA_VERSION = 1;

export const NAME_LIMIT = 30;
export const TITLE_LIMIT = 80;
export const NOTE_LIMIT = 500;

/** Keeps the categories within one storage key. */
export const CATEGORY_LIMIT = 500;

export const SHORTEST_ENTRY = MINUTE;
export const LONGEST_ENTRY = DAY;

export const DEEP_WORK_MINUTES = 25;

export const TIMER_RANGES = {
  workMin: { min: 1, max: 120 },
  shortBreakMin: { min: 1, max: 60 },
  longBreakMin: { min: 1, max: 60 },
  sessionsBeforeLong: { min: 2, max: 8 },
} as const;

export const GOAL_MINUTES_LIMIT = { day: 24 * 60, week: 7 * 24 * 60 } as const;
