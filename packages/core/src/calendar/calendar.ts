import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

import { DAY, floorToMinute, HOUR, MINUTE, type Span } from '../model';
import type { Day } from './days';

// No zone changes its clocks twice in four days, so equal offsets at both ends mean no change between.
const CELL = 4 * DAY;

interface Cell {
  before: number;
  /** When `after` takes over; the cell's end if the clocks do not change. */
  changeAt: number;
  after: number;
}

/**
 * Local days and wall-clock times in one zone.
 *
 * date-fns-tz is asked only for the offset at an instant, and the answers are kept: its other
 * conversions are wrong near some clock changes, and each call to it is slow.
 */
export class Calendar {
  private readonly cells = new Map<number, Cell>();

  constructor(readonly zone: string) {}

  /** Milliseconds ahead of UTC. */
  offsetAt(instant: number): number {
    const cell = this.cellAt(instant);
    return instant < cell.changeAt ? cell.before : cell.after;
  }

  dayOf(instant: number): Day {
    return Math.floor((instant + this.offsetAt(instant)) / DAY);
  }

  /** What the wall clock shows, as milliseconds past 00:00. */
  timeOf(instant: number): number {
    return instant + this.offsetAt(instant) - this.dayOf(instant) * DAY;
  }

  /**
   * When the wall clock shows `time` on `day`, earliest first: twice in a repeated hour.
   * A time that the clocks skip is read as if they had not changed yet.
   */
  instantsAt(day: Day, time: number): [number] | [number, number] {
    const wall = day * DAY + time;
    const early = wall - this.offsetAt(wall - DAY);
    const late = wall - this.offsetAt(wall + DAY);
    if (early === late || late + this.offsetAt(late) !== wall) return [early];
    return early + this.offsetAt(early) === wall ? [early, late] : [late];
  }

  /** As `instantsAt`, choosing the reading closer to `near`, or else the first. */
  instantAt(day: Day, time: number, near = -Infinity): number {
    const [first, second = first] = this.instantsAt(day, time);
    return near > (first + second) / 2 ? second : first;
  }

  startOf(day: Day): number {
    return this.instantAt(day, 0);
  }

  spanOf(day: Day): Span {
    return { start: this.startOf(day), end: this.startOf(day + 1) };
  }

  /** Calls `visit` for each piece of `span` that lies within one wall-clock hour. */
  eachHour(span: Span, visit: (hour: number, length: number) => void): void {
    for (let at = span.start; at < span.end;) {
      const time = this.timeOf(at);
      const { changeAt } = this.cellAt(at);
      const steadyUntil = at < changeAt ? changeAt : (Math.floor(at / CELL) + 1) * CELL;
      const end = Math.min(span.end, at + HOUR - (time % HOUR), steadyUntil);
      visit(Math.floor(time / HOUR), end - at);
      at = end;
    }
  }

  private cellAt(instant: number): Cell {
    const index = Math.floor(instant / CELL);
    const known = this.cells.get(index);
    if (known) return known;

    let low = index * CELL;
    let changeAt = low + CELL;
    const before = this.cells.get(index - 1)?.after ?? this.lookUp(low);
    const after = this.cells.get(index + 1)?.before ?? this.lookUp(changeAt);
    while (before !== after && changeAt - low > MINUTE) {
      const middle = floorToMinute((low + changeAt) / 2);
      if (this.lookUp(middle) === before) low = middle;
      else changeAt = middle;
    }
    const cell = { before, changeAt, after };
    this.cells.set(index, cell);
    return cell;
  }

  private lookUp(instant: number): number {
    return 0 - Date.parse(`1970-01-01T00:00:00${formatInTimeZone(new Date(instant), this.zone, 'xxx')}`);
  }
}
