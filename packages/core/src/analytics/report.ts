import {
  type Day,
  dayCount,
  type DayRange,
  daysIn,
  holdsDay,
  rangeAround,
  type RangeKind,
} from '../calendar';
import type { Category } from '../model';
import type { Ledger } from './ledger';
import { focusScore, type FocusScore, sumTotals, type Totals } from './totals';

export interface Share {
  category: Category;
  length: number;
  percent: number;
}

/** Time by category, largest first. The percentages add up to 100, by largest remainder. */
export function sharesOf(totals: Totals, categories: readonly Category[]): Share[] {
  const exact = (length: number) => (100 * length) / totals.tracked;
  const shares = categories
    .map((category) => ({ category, length: totals.byCategory.get(category.id) ?? 0 }))
    .filter((share) => share.length > 0)
    .sort((a, b) => b.length - a.length)
    .map((share) => ({ ...share, percent: Math.floor(exact(share.length)) }));
  const spare = 100 - shares.reduce((sum, share) => sum + share.percent, 0);
  const byRemainder = [...shares].sort((a, b) => (exact(b.length) % 1) - (exact(a.length) % 1));
  for (const share of byRemainder.slice(0, spare)) share.percent++;
  return shares;
}

export interface DayBar {
  day: Day;
  totals: Totals;
}

export interface RangeReport {
  totals: Totals;
  bars: DayBar[];
  shares: Share[];
  score: FocusScore;
}

export function rangeReport(ledger: Ledger, range: DayRange): RangeReport {
  const { categories } = ledger.data;
  const bars = daysIn(range).map((day) => ({ day, totals: ledger.day(day) }));
  const totals = sumTotals(bars.map((bar) => bar.totals));
  return {
    totals,
    bars,
    shares: sharesOf(totals, categories),
    score: focusScore(totals, categories, dayCount(range)),
  };
}

export interface RangeChange {
  tracked: number;
  deep: number;
  sessions: number;
  score: number;
  /** The range is still under way, so only its part so far is compared. */
  partial: boolean;
}

export const rangeBefore = (ledger: Ledger, kind: RangeKind, range: DayRange): DayRange =>
  rangeAround(kind, range.first - 1, ledger.locale.firstWeekday);

/** A range less the one before it, like for like. Null when that one holds nothing to compare with. */
export function rangeChange(ledger: Ledger, kind: RangeKind, range: DayRange): RangeChange | null {
  const earlier = rangeBefore(ledger, kind, range);
  const partial = holdsDay(range, ledger.today);
  const daysGone = ledger.today - range.first;
  const side = (whole: DayRange) => {
    const { first } = whole;
    let totals: Totals;
    if (!partial) totals = ledger.days(whole);
    else if (daysGone < dayCount(earlier)) totals = ledger.daysSoFar({ first, last: first + daysGone });
    // Late in a month that is longer than the last, both are cut to the days that they share.
    else totals = ledger.days({ first, last: first + dayCount(earlier) - 1 });
    const score = focusScore(totals, ledger.data.categories, dayCount(partial ? range : whole)).value;
    return { ...totals, score };
  };
  const [now, then] = [side(range), side(earlier)];
  if (then.tracked === 0) return null;
  return {
    tracked: now.tracked - then.tracked,
    deep: now.deep - then.deep,
    sessions: now.sessions - then.sessions,
    score: now.score - then.score,
    partial,
  };
}
