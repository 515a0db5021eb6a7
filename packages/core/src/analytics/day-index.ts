import type { Calendar, Day } from '../calendar';
import type { Job } from '../jobs';
import { type Data, DAY, toInstant } from '../model';
import { qualifies, storedTotals, type Totals } from './totals';

export const BATCH_DAYS = 32;

/** What the all-time figures need of 32 days in a row. Each mask has a bit a day, the earliest lowest. */
export interface Batch {
  deep: number;
  sessions: number;
  trackedMask: number;
  qualifiedMask: number;
}

export const batchOf = (day: Day): number => Math.floor(day / BATCH_DAYS);

export function markDay(batch: Batch, day: Day, totals: Totals): void {
  const bit = 1 << (day - batchOf(day) * BATCH_DAYS);
  if (totals.tracked > 0) batch.trackedMask |= bit;
  if (qualifies(totals)) batch.qualifiedMask |= bit;
}

/** The totals of each local day, worked out once. New data costs only the days that it changes. */
export class DayIndex {
  private readonly days = new Map<Day, Totals>();
  private readonly batches = new Map<number, Batch>();
  private data?: Data;

  constructor(readonly calendar: Calendar) {}

  day(data: Data, day: Day): Totals {
    this.follow(data);
    let totals = this.days.get(day);
    if (!totals) {
      totals = storedTotals(data, this.calendar.spanOf(day));
      this.days.set(day, totals);
    }
    return totals;
  }

  batch(data: Data, number: number): Batch {
    this.follow(data);
    const known = this.batches.get(number);
    if (known) return known;

    const batch = { deep: 0, sessions: 0, trackedMask: 0, qualifiedMask: 0 };
    const first = number * BATCH_DAYS;
    // Two days of margin cover any zone and any entry that reaches in, so empty years cost no zone look-up.
    const [from, to] = [(first - 2) * DAY, (first + BATCH_DAYS + 2) * DAY];
    if (data.entries.startingIn(from, to).length + data.sessions.startingIn(from, to).length > 0) {
      for (let day = first; day < first + BATCH_DAYS; day++) {
        const totals = this.day(data, day);
        batch.deep += totals.deep;
        batch.sessions += totals.sessions;
        markDay(batch, day, totals);
      }
    }
    this.batches.set(number, batch);
    return batch;
  }

  /** The batches that cover the whole history, which must be loaded, and `now`. */
  batchNumbers(data: Data, now: number): number[] {
    const edges = [
      data.entries.firstFrom(-Infinity)?.start,
      data.entries.newest(1)[0]?.end,
      data.sessions.firstFrom(-Infinity)?.startedAt,
      data.sessions.newest(1)[0]?.startedAt,
      data.running?.start,
    ];
    const numbers = [now, ...edges.flatMap((edge) => (edge ? [toInstant(edge)] : []))].map((instant) =>
      batchOf(this.calendar.dayOf(instant)),
    );
    const first = Math.min(...numbers);
    return Array.from({ length: Math.max(...numbers) - first + 1 }, (_, index) => first + index);
  }

  missingBatches(data: Data, now: number): number[] {
    this.follow(data);
    return this.batchNumbers(data, now).filter((number) => !this.batches.has(number));
  }

  /** Works out the missing batches. `latest` gives the data, which may change meanwhile. */
  *fill(latest: () => Data, now: number): Job<void> {
    const missing = this.missingBatches(latest(), now);
    for (const [done, number] of missing.entries()) {
      this.batch(latest(), number);
      yield done / missing.length;
    }
  }

  private follow(data: Data): void {
    const previous = this.data;
    if (data === previous) return;
    this.data = data;
    const entries = previous && data.entries.differenceFrom(previous.entries);
    const sessions = previous && data.sessions.differenceFrom(previous.sessions);
    if (!entries || !sessions) {
      this.days.clear();
      this.batches.clear();
      return;
    }
    for (const { start, end } of entries) this.forget(toInstant(start), toInstant(end) - 1);
    for (const { startedAt } of sessions) this.forget(toInstant(startedAt), toInstant(startedAt));
  }

  private forget(first: number, last: number): void {
    for (let day = this.calendar.dayOf(first); day <= this.calendar.dayOf(last); day++) {
      this.days.delete(day);
      this.batches.delete(batchOf(day));
    }
  }
}
