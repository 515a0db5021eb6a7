import { requireActive } from '../categories';
import { type Action, type Context, NeedsAnswer, patch, refuseProblems } from '../change';
import { liveLimit } from '../entries/queries';
import { stopLive } from '../entries/stop';
import {
  type Data,
  MINUTE,
  problemWith,
  type TimerSettings,
  timerSettingsSchema,
  titleSchema,
  totalLength,
} from '../model';
import { stepTimer, type TimerEvent, type TimerWorld } from './machine';
import { currentPhase, idleBefore, workedStretches } from './phases';
import { saveWork } from './save-work';
import { nextCategory } from './view';

const MOST_WORK_DROPPED_UNASKED = 5 * MINUTE;

export const timerWorld = (data: Data, context: Omit<Context, 'answers'>): TimerWorld => ({
  now: context.now,
  calendar: context.calendar,
  newId: context.newId,
  inSightSince: context.inSightSince,
  settings: data.timerSettings,
  categoryId: nextCategory(data).id,
  liveUntil: liveLimit(data),
});

export const sendTimer =
  (event: TimerEvent): Action =>
  (change) => {
    const before = change.data.timerRuntime;
    if (event === 'skip' && !change.answers.dropWork) {
      const worked = totalLength(workedStretches(before, change.now));
      if (worked > MOST_WORK_DROPPED_UNASKED) throw new NeedsAnswer({ kind: 'dropWork', worked });
    }
    const { timer, finished, celebrate } = stepTimer(before, event, timerWorld(change.data, change));
    if (timer === before) return;
    if (timer.phase === 'work' && (event === 'start' || event === 'resume')) stopLive(change);
    patch(change, { timerRuntime: timer });
    for (const work of finished) saveWork(change, work);
    change.celebrate ||= celebrate;
  };

/** Gets a work phase running from any state: a break is skipped, a pause is resumed. */
export const startFocus: Action = (change) => {
  if (currentPhase(change.data.timerRuntime) !== 'work') sendTimer('skip')(change);
  sendTimer('start')(change);
  sendTimer('resume')(change);
};

export const setFocusSubject =
  (categoryId: string, text: string): Action =>
  (change) => {
    const { timerRuntime } = change.data;
    if (categoryId !== timerRuntime.categoryId) requireActive(change.data, categoryId);
    refuseProblems({ title: problemWith(titleSchema, text.trim()) });
    patch(change, { timerRuntime: { ...timerRuntime, categoryId, title: text.trim() || null } });
  };

/** Credits or drops the work that ran out of sight. Discard also ends a phase that followed from it. */
export const settleAwayWork =
  (keep: boolean): Action =>
  (change) => {
    const timer = change.data.timerRuntime;
    const [first] = timer.away;
    if (!first) return;
    const rewinds = !keep && (timer.unattended || (timer.phase === 'idle' && timer.cycleIndex > 0));
    const next = rewinds ? idleBefore(timer, 'work', first.session.cycleIndex, change.now) : timer;
    patch(change, { timerRuntime: { ...next, away: [] } });
    if (keep) for (const work of timer.away) saveWork(change, work);
  };

export const saveTimerSettings =
  (changes: Partial<TimerSettings>): Action =>
  (change) => {
    const timerSettings = { ...change.data.timerSettings, ...changes };
    refuseProblems({ settings: problemWith(timerSettingsSchema, timerSettings) });
    patch(change, { timerSettings });
  };
