import { allTime, habitDays, habitsOf, type Ledger } from '../analytics';
import { daysIn } from '../calendar';
import { type Insight, RULES } from './rules';

export type { Insight };

export const DAYS_BEFORE_INSIGHTS = 7;

export type InsightList =
  { status: 'loading' } | { status: 'early'; trackedDays: number } | { status: 'ready'; insights: Insight[] };

export function insightsOf(ledger: Ledger): InsightList {
  const habits = habitsOf(ledger);
  if (!habits) return { status: 'loading' };
  const evidence = { ledger, habits, allTime: allTime(ledger) };
  const trackedDays =
    evidence.allTime?.trackedDays ??
    daysIn(habitDays(ledger)).filter((day) => ledger.day(day).tracked > 0).length;
  if (trackedDays < DAYS_BEFORE_INSIGHTS) {
    return evidence.allTime ? { status: 'early', trackedDays } : { status: 'loading' };
  }
  return { status: 'ready', insights: RULES.flatMap((rule) => rule(evidence) ?? []) };
}
