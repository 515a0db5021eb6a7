import { type Day, formatDuration, rangeAround } from '../calendar';
import { type Category, type Goal, MINUTE } from '../model';
import type { Ledger } from './ledger';

export interface GoalProgress {
  category: Category;
  goal: Goal;
  done: number;
  target: number;
  /** An "at least" goal is open or met; an "at most" goal is within or over. */
  status: 'open' | 'met' | 'within' | 'over';
}

/** Progress over the day or week that holds `day`. Null with no goal, or while those days are being read. */
export function goalProgress(ledger: Ledger, category: Category, day: Day): GoalProgress | null {
  const { goal } = category;
  if (!goal) return null;
  const range = rangeAround(goal.period, day, ledger.locale.firstWeekday);
  if (!ledger.reaches(range.first)) return null;
  const done = ledger.days(range).byCategory.get(category.id) ?? 0;
  // Judged on the minutes shown, so "1 h of 1 h" is never called short or over.
  const excess = Math.round(done / MINUTE) - goal.minutes;
  const statuses = { atLeast: excess >= 0 ? 'met' : 'open', atMost: excess > 0 ? 'over' : 'within' } as const;
  return { category, goal, done, target: goal.minutes * MINUTE, status: statuses[goal.kind] };
}

export const describeGoal = ({ kind, minutes, period }: Goal): string =>
  `${kind === 'atLeast' ? 'At least' : 'At most'} ${formatDuration(minutes * MINUTE)} a ${period}`;

export function describeProgress({ done, target, status }: GoalProgress): string {
  const difference = formatDuration(Math.abs(target - Math.round(done / MINUTE) * MINUTE));
  return {
    open: `${difference} to go`,
    met: 'Goal met',
    within: `${difference} left`,
    over: `${difference} over`,
  }[status];
}
