import { type Block, finishedBlocksIn } from '../entries';
import {
  type Category,
  type Data,
  DEEP_WORK_MINUTES,
  HOUR,
  isDeepWork,
  MINUTE,
  sharedLength,
  type Span,
} from '../model';

/** Exact sums, in milliseconds. */
export interface Totals {
  tracked: number;
  deep: number;
  byCategory: Map<string, number>;
  /** Completed sessions, by when they started. */
  sessions: number;
}

function addTime(totals: Totals, categoryId: string, length: number): void {
  totals.tracked += length;
  totals.byCategory.set(categoryId, (totals.byCategory.get(categoryId) ?? 0) + length);
}

export function sumTotals(parts: readonly Totals[]): Totals {
  const sum: Totals = { tracked: 0, deep: 0, byCategory: new Map(), sessions: 0 };
  for (const part of parts) {
    part.byCategory.forEach((length, categoryId) => addTime(sum, categoryId, length));
    sum.deep += part.deep;
    sum.sessions += part.sessions;
  }
  return sum;
}

/** Counts the part of each block that lies in `span`. */
export function blockTotals(blocks: readonly Block[], span: Span): Totals {
  const totals = sumTotals([]);
  for (const block of blocks) {
    const length = sharedLength(block, span);
    if (length > 0) addTime(totals, block.entry.categoryId, length);
    if (isDeepWork(block.entry)) totals.deep += length;
  }
  return totals;
}

/** Everything in `span` but the live entry. */
export function storedTotals(data: Data, span: Span): Totals {
  const totals = blockTotals(finishedBlocksIn(data, span), span);
  for (const session of data.sessions.startingIn(span.start, span.end)) {
    if (session.status === 'completed') totals.sessions++;
  }
  return totals;
}

const sumProductiveTime = (totals: Totals, categories: readonly Category[]): number =>
  categories.reduce(
    (sum, { id, productive }) => sum + (productive ? (totals.byCategory.get(id) ?? 0) : 0),
    0,
  );

/** Whether a day with these totals counts toward the daily streak. */
export const qualifies = (totals: Totals): boolean =>
  totals.sessions > 0 || totals.deep >= DEEP_WORK_MINUTES * MINUTE;

export const SCORE_WEIGHTS = { productive: 60, deep: 40 } as const;

export interface FocusScore {
  value: number;
  /** Whole points, which add up to `value`. */
  productivePoints: number;
  deepPoints: number;
  productive: number;
  deepTarget: number;
}

// Floating point can land a hair under an exact half.
const roundHalfUp = (value: number) => Math.round(value + 1e-9);

export function focusScore(totals: Totals, categories: readonly Category[], days: number): FocusScore {
  const productive = sumProductiveTime(totals, categories);
  const deepTarget = days * HOUR;
  const share = totals.tracked > 0 ? (SCORE_WEIGHTS.productive * productive) / totals.tracked : 0;
  const value = roundHalfUp(share + SCORE_WEIGHTS.deep * Math.min(1, totals.deep / deepTarget));
  const productivePoints = roundHalfUp(share);
  return { value, productivePoints, deepPoints: value - productivePoints, productive, deepTarget };
}
