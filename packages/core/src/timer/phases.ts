import {
  clamp,
  IDLE_TIMER,
  isoSpan,
  lengthOf,
  MINUTE,
  type Phase,
  SECOND,
  type Span,
  spanOf,
  type TimerRuntime,
  type TimerSettings,
  toInstant,
  toIso,
} from '../model';
import { phaseAlertId } from '../ports';

/** The phase that is running, paused or, while idle, next. */
export function currentPhase(timer: TimerRuntime): Phase {
  if (timer.phase === 'idle') return timer.nextPhase;
  return timer.phase === 'paused' ? (timer.pausedFrom ?? 'work') : timer.phase;
}

export const phaseMinutes = (phase: Phase, settings: TimerSettings): number => settings[`${phase}Min`];

/** From the last start or resume to the phase's end. Null unless the countdown is moving. */
export const currentRun = ({ runningSince, phaseEndsAt }: TimerRuntime): Span | null =>
  runningSince && phaseEndsAt ? { start: toInstant(runningSince), end: toInstant(phaseEndsAt) } : null;

/** Whole seconds left in a running or paused phase. */
export function secondsLeft(timer: TimerRuntime, now: number): number {
  const run = currentRun(timer);
  if (!run) return timer.remainingSecondsWhenPaused ?? 0;
  return Math.ceil(clamp(run.end - now, 0, lengthOf(run)) / SECOND);
}

/** The work done in this phase. Stretches last whole seconds, so they add up to what the countdown used. */
export function workedStretches(timer: TimerRuntime, now: number): Span[] {
  const closed = timer.stretches.map(spanOf);
  const run = timer.phase === 'work' ? currentRun(timer) : null;
  return run ? [...closed, { start: run.start, end: run.end - secondsLeft(timer, now) * SECOND }] : closed;
}

/** Time that the timer has worked and not yet written as entries. */
export const timeHeldBy = (timer: TimerRuntime, now: number): Span[] => [
  ...timer.away.flatMap((work) => work.stretches.map(spanOf)),
  ...workedStretches(timer, now),
];

export function runningOver(timer: TimerRuntime, phase: Phase, run: Span): TimerRuntime {
  const phaseEndsAt = toIso(run.end);
  return {
    ...timer,
    phase,
    phaseEndsAt,
    runningSince: toIso(run.start),
    notificationId: phaseAlertId(phaseEndsAt, phase),
    pausedFrom: null,
    remainingSecondsWhenPaused: null,
  };
}

export function paused(timer: TimerRuntime, now: number): TimerRuntime {
  return {
    ...timer,
    phase: 'paused',
    pausedFrom: currentPhase(timer),
    remainingSecondsWhenPaused: secondsLeft(timer, now),
    stretches: workedStretches(timer, now).map(isoSpan),
    phaseEndsAt: null,
    runningSince: null,
    notificationId: null,
  };
}

export const resumed = (timer: TimerRuntime, now: number): TimerRuntime =>
  runningOver(timer, currentPhase(timer), { start: now, end: now + secondsLeft(timer, now) * SECOND });

export function extended(timer: TimerRuntime, minutes: number): TimerRuntime {
  const longer = { ...timer, plannedMinutes: timer.plannedMinutes + minutes };
  const run = currentRun(timer);
  return run
    ? runningOver(longer, currentPhase(timer), { start: run.start, end: run.end + minutes * MINUTE })
    : { ...longer, remainingSecondsWhenPaused: (timer.remainingSecondsWhenPaused ?? 0) + minutes * 60 };
}

export function idleBefore(timer: TimerRuntime, nextPhase: Phase, cycleIndex: number, at: number) {
  const { categoryId, title, away } = timer;
  return { ...IDLE_TIMER, categoryId, title, away, nextPhase, cycleIndex, idleSince: toIso(at) };
}
