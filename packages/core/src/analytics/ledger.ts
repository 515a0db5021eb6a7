import { type Day, type DayRange, daysIn, type Locale } from '../calendar';
import { type Block, liveBlock } from '../entries';
import { type Data, isLoaded, sharedLength, type Span } from '../model';
import { DayIndex } from './day-index';
import { blockTotals, storedTotals, sumTotals, type Totals } from './totals';

/** The data as local days at one instant. Every figure on every screen is read from a ledger. */
export class Ledger {
  readonly index: DayIndex;
  readonly today: Day;
  readonly live: Block | null;

  /** `previous` passes its index on, unless the zone has changed. */
  constructor(
    readonly data: Data,
    readonly locale: Locale,
    readonly now: number,
    previous?: Ledger,
  ) {
    const { calendar } = locale;
    this.index = previous?.index.calendar === calendar ? previous.index : new DayIndex(calendar);
    this.today = calendar.dayOf(now);
    this.live = liveBlock(data, now);
  }

  /** Whether the history from `day` on has been read. Asking about an earlier day throws. */
  reaches(day: Day): boolean {
    return isLoaded(this.data, this.locale.calendar.startOf(day));
  }

  day(day: Day): Totals {
    const stored = this.index.day(this.data, day);
    return this.live ? this.withLive(stored, this.locale.calendar.spanOf(day)) : stored;
  }

  days(range: DayRange): Totals {
    return sumTotals(daysIn(range).map((day) => this.day(day)));
  }

  /** As `days`, with the last day counted only up to the present time of day. */
  daysSoFar({ first, last }: DayRange): Totals {
    const { calendar } = this.locale;
    const end = calendar.instantAt(last, calendar.timeOf(this.now), this.now);
    const part = { start: calendar.startOf(last), end };
    return sumTotals([
      this.days({ first, last: last - 1 }),
      this.withLive(storedTotals(this.data, part), part),
    ]);
  }

  private withLive(stored: Totals, span: Span): Totals {
    const { live } = this;
    return live && sharedLength(live, span) > 0 ? sumTotals([stored, blockTotals([live], span)]) : stored;
  }
}
