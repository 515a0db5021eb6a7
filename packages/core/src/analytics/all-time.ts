import { daysIn } from '../calendar';
import { type Data, isLoaded } from '../model';
import { BATCH_DAYS, batchOf, markDay } from './day-index';
import type { Ledger } from './ledger';
import { blockTotals } from './totals';

/** More than this is too much to work out while a screen renders. */
const MOST_BATCHES_AT_ONCE = 6;

export interface AllTime {
  deep: number;
  sessions: number;
  trackedDays: number;
  currentStreak: number;
  longestStreak: number;
}

/** Whether `DayIndex.fill` has to run before `allTime` can answer. */
export const needsIndexing = ({ data, index, now }: Ledger): boolean =>
  isLoaded(data) && index.missingBatches(data, now).length > MOST_BATCHES_AT_ONCE;

/** Null while the history is still being read or indexed. */
export function allTime(ledger: Ledger): AllTime | null {
  const { data, index, live, now, today } = ledger;
  if (!isLoaded(data) || needsIndexing(ledger)) return null;

  const { calendar } = index;
  const liveDays = live ? daysIn({ first: calendar.dayOf(live.start), last: calendar.dayOf(live.end) }) : [];
  const deep = live ? blockTotals([live], live).deep : 0;
  const all = { deep, sessions: 0, trackedDays: 0, currentStreak: 0, longestStreak: 0 };
  let streak = 0;
  for (const number of index.batchNumbers(data, now)) {
    const batch = { ...index.batch(data, number) };
    for (const day of liveDays) if (batchOf(day) === number) markDay(batch, day, ledger.day(day));
    all.deep += batch.deep;
    all.sessions += batch.sessions;
    for (let bit = 0, day = number * BATCH_DAYS; bit < BATCH_DAYS; bit++, day++) {
      all.trackedDays += (batch.trackedMask >>> bit) & 1;
      if (day > today) continue;
      if ((batch.qualifiedMask >>> bit) & 1) streak++;
      else if (day < today) streak = 0;
      if (streak > all.longestStreak) all.longestStreak = streak;
    }
  }
  return { ...all, currentStreak: streak };
}

/** Completed sessions since the last abandoned one. Null while older history could add to it. */
export function sessionStreak(sessions: Data['sessions']): number | null {
  let streak = 0;
  const abandoned = sessions.findLoaded((session) => {
    if (session.status === 'completed') streak++;
    return session.status === 'abandoned';
  });
  return abandoned || sessions.missingFrom(-Infinity).length === 0 ? streak : null;
}
