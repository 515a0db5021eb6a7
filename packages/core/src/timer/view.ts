import { type Category, categoryOf, type Data, type Phase, type TimerSettings } from '../model';
import { LONGEST_PHASE_MINUTES } from './machine';
import { currentPhase, currentRun, phaseMinutes } from './phases';

export const PHASE_NAMES: Record<Phase, string> = {
  work: 'Work',
  shortBreak: 'Short break',
  longBreak: 'Long break',
};

export const TIMER_PRESETS: Pick<TimerSettings, 'workMin' | 'shortBreakMin'>[] = [
  { workMin: 25, shortBreakMin: 5 },
  { workMin: 50, shortBreakMin: 10 },
  { workMin: 90, shortBreakMin: 20 },
];

type TimerData = Pick<Data, 'categories' | 'timerRuntime' | 'timerSettings'>;

/** Work under way keeps its category; the next phase never takes an archived one. */
export function nextCategory({ categories, timerRuntime }: TimerData): Category {
  const linked = categoryOf(categories, timerRuntime.categoryId);
  return linked.archived ? categoryOf(categories, null) : linked;
}

export interface TimerView {
  status: 'idle' | 'running' | 'paused';
  phase: Phase;
  category: Category;
  title: string | null;
  totalSeconds: number;
  endsAt: number | null;
  /** The "2" of "2 of 4". A break shows the work phase before it. */
  position: number;
  cycleLength: number;
  completed: number;
  canStop: boolean;
  canExtend: boolean;
}

export function timerView(data: TimerData): TimerView {
  const { timerRuntime: timer, timerSettings: settings } = data;
  const phase = currentPhase(timer);
  const isIdle = timer.phase === 'idle';
  const cycleLength = settings.sessionsBeforeLong;
  const completed = phase === 'longBreak' ? cycleLength : timer.cycleIndex % cycleLength;
  return {
    status: timer.phase === 'idle' || timer.phase === 'paused' ? timer.phase : 'running',
    phase,
    category: timer.sessionId ? categoryOf(data.categories, timer.categoryId) : nextCategory(data),
    title: timer.title,
    totalSeconds: 60 * (isIdle ? phaseMinutes(phase, settings) : timer.plannedMinutes),
    endsAt: currentRun(timer)?.end ?? null,
    position: phase === 'work' ? completed + 1 : Math.max(1, completed),
    cycleLength,
    completed,
    canStop: !isIdle || timer.cycleIndex > 0 || phase !== 'work',
    canExtend: !isIdle && timer.plannedMinutes < LONGEST_PHASE_MINUTES,
  };
}
