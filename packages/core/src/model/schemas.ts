import * as z from 'zod/mini';

import {
  GOAL_MINUTES_LIMIT,
  NAME_LIMIT,
  NOTE_LIMIT,
  SCHEMA_VERSION,
  TIMER_RANGES,
  TITLE_LIMIT,
} from './limits';
import { fitsText } from './text';
import { toInstant, toIso } from './time';

const id = z.string().check(z.minLength(1), z.maxLength(128));
const count = z.int().check(z.gte(0));
const offByDefault = z._default(z.boolean(), false);
const orNull = <T extends z.ZodMiniType>(schema: T) => z._default(z.nullable(schema), null);

const text = (limit: number) =>
  z.string().check(z.refine((value) => fitsText(value, limit), `Use ${limit} characters or fewer.`));

function wholeNumber({ min, max }: { min: number; max: number }) {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).check(z.gte(min, message), z.lte(max, message));
}

export const instantSchema = z.iso.datetime({ offset: true, abort: true }).check(
  z.overwrite((value) => (value.length === 24 && value[23] === 'Z' ? value : toIso(toInstant(value)))),
  z.refine((value) => value >= '1970' && value < '3000', 'Use a year from 1970 to 2999.'),
);

export const titleSchema = text(TITLE_LIMIT);
export const noteSchema = text(NOTE_LIMIT);
export const nameSchema = z.pipe(
  z.string().check(z.trim(), z.minLength(1, 'Enter a name.')),
  text(NAME_LIMIT),
);

export const goalSchema = z
  .object({
    kind: z.enum(['atLeast', 'atMost']),
    minutes: z.int('Enter whole hours and minutes.').check(z.gte(1, 'A goal needs at least 1 minute.')),
    period: z.enum(['day', 'week']),
  })
  .check(
    z.refine(
      (goal) => goal.minutes <= GOAL_MINUTES_LIMIT[goal.period],
      'A goal can be at most 24 hours a day, or 168 a week.',
    ),
  );

export const categorySchema = z.object({
  id,
  name: nameSchema,
  color: z.string().check(z.regex(/^#[0-9a-f]{6}$/i)),
  icon: z.string().check(z.maxLength(40)),
  productive: z.boolean(),
  archived: z.boolean(),
  sortOrder: z.int(),
  createdAt: instantSchema,
  goal: orNull(goalSchema),
});

export const entrySchema = z.object({
  id,
  categoryId: id,
  title: orNull(titleSchema),
  start: instantSchema,
  end: orNull(instantSchema),
  note: orNull(noteSchema),
  deepWork: z.boolean(),
  source: z.enum(['manual', 'live', 'pomodoro']),
  focusSessionId: orNull(id),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  // Repeats `isDeepSession` of the linked session, so a day's figures need that day's entries alone.
  deepSession: z.optional(z.literal(true)),
});

export const sessionSchema = z.object({
  id,
  categoryId: id,
  plannedMinutes: z.int().check(z.gte(1)),
  actualSeconds: count,
  startedAt: instantSchema,
  endedAt: instantSchema,
  status: z.enum(['completed', 'abandoned']),
  cycleIndex: count,
});

export const timerSettingsSchema = z.object({
  workMin: wholeNumber(TIMER_RANGES.workMin),
  shortBreakMin: wholeNumber(TIMER_RANGES.shortBreakMin),
  longBreakMin: wholeNumber(TIMER_RANGES.longBreakMin),
  sessionsBeforeLong: wholeNumber(TIMER_RANGES.sessionsBeforeLong),
  autoStartBreaks: z.boolean(),
  autoStartWork: z.boolean(),
  haptics: z.boolean(),
  sound: z.boolean(),
  keepAwake: offByDefault,
});

export const appSettingsSchema = z.object({
  weekStart: z.enum(['locale', 'mon', 'sun']),
  clock: z.enum(['locale', 'h12', 'h24']),
  reduceMotion: z.boolean(),
  schemaVersion: z.literal(SCHEMA_VERSION),
  remindRunning: offByDefault,
  remindStreak: offByDefault,
  lastExportAt: orNull(instantSchema),
});

const phase = z.enum(['work', 'shortBreak', 'longBreak']);
const stretches = z.array(z.object({ start: instantSchema, end: instantSchema }));
const finishedWork = z.object({ session: sessionSchema, title: orNull(titleSchema), stretches });

export const timerRuntimeSchema = z.object({
  phase: z.enum(['idle', 'work', 'shortBreak', 'longBreak', 'paused']),
  phaseEndsAt: orNull(instantSchema),
  remainingSecondsWhenPaused: orNull(count),
  /** Work phases completed in this cycle. */
  cycleIndex: count,
  categoryId: orNull(id),
  pausedFrom: orNull(phase),
  notificationId: orNull(z.string()),
  /** What Start begins while the timer is idle. */
  nextPhase: phase,
  idleSince: orNull(instantSchema),
  title: orNull(titleSchema),
  sessionId: orNull(id),
  plannedMinutes: count,
  /** When the phase last started or resumed. */
  runningSince: orNull(instantSchema),
  /** The parts of this work phase that a pause has closed. */
  stretches,
  /** The phase began by itself while the app was out of sight. */
  unattended: z.boolean(),
  /** Work that ran wholly out of sight, and awaits Keep or Discard. */
  away: z.array(finishedWork),
});

export type Goal = z.output<typeof goalSchema>;
export type Category = z.output<typeof categorySchema>;
export type TimeEntry = z.output<typeof entrySchema>;
export type FinishedEntry = TimeEntry & { end: string };
export type FocusSession = z.output<typeof sessionSchema>;
export type TimerSettings = z.output<typeof timerSettingsSchema>;
export type AppSettings = z.output<typeof appSettingsSchema>;
export type TimerRuntime = z.output<typeof timerRuntimeSchema>;
export type FinishedWork = z.output<typeof finishedWork>;
export type Phase = z.output<typeof phase>;
export type Schema<T> = z.ZodMiniType<T>;

/** The first thing wrong with `value`, worded for a form. */
export const problemWith = (schema: Schema<unknown>, value: unknown): string | undefined =>
  schema.safeParse(value).error?.issues[0]?.message;
