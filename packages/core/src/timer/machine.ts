import type { Calendar } from '../calendar';
import {
  type FinishedWork,
  type FocusSession,
  isoSpan,
  MINUTE,
  SECOND,
  type TimerRuntime,
  type TimerSettings,
  toInstant,
  toIso,
  totalLength,
} from '../model';
import {
  currentPhase,
  currentRun,
  extended,
  idleBefore,
  paused,
  phaseMinutes,
  resumed,
  runningOver,
  workedStretches,
} from './phases';

export const EXTENSION_MINUTES = 5;
export const LONGEST_PHASE_MINUTES = 240;

// A phase end noticed later than this was slept through, even if the app never left the foreground.
const LATEST_TICK = 10 * MINUTE;

export type TimerEvent = 'tick' | 'start' | 'pause' | 'resume' | 'skip' | 'stop' | 'extend';

export interface TimerWorld {
  now: number;
  calendar: Calendar;
  settings: TimerSettings;
  /** The category that a new phase is linked to. */
  categoryId: string;
  /** A live entry runs until this instant, and work does not start by itself before it. */
  liveUntil: number;
  inSightSince: number;
  newId: () => string;
}

export interface TimerStep {
  timer: TimerRuntime;
  /** Work to save as sessions and entries. */
  finished: FinishedWork[];
  celebrate: boolean;
}

function begin(idle: TimerRuntime, at: number, world: TimerWorld): TimerRuntime {
  const phase = idle.nextPhase;
  const plannedMinutes = phaseMinutes(phase, world.settings);
  const sessionId = phase === 'work' ? world.newId() : null;
  return runningOver({ ...idle, plannedMinutes, sessionId, categoryId: world.categoryId }, phase, {
    start: at,
    end: at + plannedMinutes * MINUTE,
  });
}

interface Ending {
  at: number;
  completed: boolean;
  inSight: boolean;
}

/** The timer after its current phase ends. */
export function advance(timer: TimerRuntime, ending: Ending, world: TimerWorld): TimerRuntime {
  const { at, completed, inSight } = ending;
  const { settings } = world;
  const phase = currentPhase(timer);
  let idle: TimerRuntime;
  let startsItself: boolean;
  if (phase === 'work') {
    const done = timer.cycleIndex + (completed ? 1 : 0);
    const isLong = completed && done % settings.sessionsBeforeLong === 0;
    idle = idleBefore(timer, isLong ? 'longBreak' : 'shortBreak', done, at);
    startsItself = settings.autoStartBreaks;
  } else {
    idle = idleBefore(timer, 'work', phase === 'longBreak' ? 0 : timer.cycleIndex, at);
    startsItself = settings.autoStartWork && at >= world.liveUntil && (inSight || phase === 'shortBreak');
  }
  return startsItself ? { ...begin(idle, at, world), unattended: !inSight } : idle;
}

/** The record of the work phase that ends at `at`; none for a break or an idle timer. */
function closeWork(timer: TimerRuntime, at: number, status: FocusSession['status']): FinishedWork[] {
  const stretches = workedStretches(timer, at);
  const [first] = stretches;
  if (!first || !timer.sessionId || !timer.categoryId) return [];
  const worked = totalLength(stretches);
  const session = {
    id: timer.sessionId,
    categoryId: timer.categoryId,
    plannedMinutes: timer.plannedMinutes,
    actualSeconds: worked / SECOND,
    startedAt: toIso(first.start),
    endedAt: toIso(Math.max(at, first.start + worked)),
    status,
    cycleIndex: timer.cycleIndex,
  };
  return [{ session, title: timer.title, stretches: stretches.map(isoSpan) }];
}

/** Brings the timer up to the clock. Each phase ends at its own instant, however late this runs. */
function tick(start: TimerRuntime, world: TimerWorld): TimerStep {
  const { now, calendar } = world;
  const finished: FinishedWork[] = [];
  let timer = start;
  let celebrate = false;
  let run = currentRun(timer);

  const clockWentBack = run !== null && now < run.start;
  if (clockWentBack) return { timer: resumed(timer, now), finished, celebrate };

  for (; run && run.end <= now; run = currentRun(timer)) {
    const inSight = run.end >= world.inSightSince && now - run.end <= LATEST_TICK;
    const work = closeWork(timer, run.end, 'completed');
    if (timer !== start && timer.unattended) {
      timer = { ...timer, away: [...timer.away, ...work] };
    } else {
      finished.push(...work);
      celebrate ||= inSight && work.length > 0;
    }
    timer = advance(timer, { at: run.end, completed: true, inSight }, world);
  }

  const isMidCycle = timer.phase === 'idle' && (timer.cycleIndex > 0 || timer.nextPhase !== 'work');
  if (isMidCycle && timer.idleSince && calendar.dayOf(toInstant(timer.idleSince)) < calendar.dayOf(now)) {
    timer = idleBefore(timer, 'work', 0, now);
  }
  return { timer, finished, celebrate };
}

/** The timer's state machine. An event that does not apply gives the same timer back. */
export function stepTimer(timer: TimerRuntime, event: TimerEvent, world: TimerWorld): TimerStep {
  const { now } = world;
  const to = (next: TimerRuntime, finished: FinishedWork[] = []) => ({
    timer: next,
    finished,
    celebrate: false,
  });
  switch (event) {
    case 'tick':
      return tick(timer, world);
    case 'start':
      return to(timer.phase === 'idle' ? begin(timer, now, world) : timer);
    case 'pause':
      return to(currentRun(timer) ? paused(timer, now) : timer);
    case 'resume':
      return to(timer.phase === 'paused' ? resumed(timer, now) : timer);
    case 'skip':
      return to(advance(timer, { at: now, completed: false, inSight: true }, world));
    case 'stop':
      return to(idleBefore(timer, 'work', 0, now), closeWork(timer, now, 'abandoned'));
    case 'extend': {
      const canGrow = timer.phase !== 'idle' && timer.plannedMinutes < LONGEST_PHASE_MINUTES;
      return to(canGrow ? extended(timer, EXTENSION_MINUTES) : timer);
    }
  }
}
