import type { Calendar, Day } from '../calendar';
import { type Data, freeParts, lengthOf, MINUTE, type Span } from '../model';
import { timeHeldBy } from '../timer/phases';
import { type Block, blocksIn } from './queries';

const SHORTEST_GAP = 5 * MINUTE;

export type DayRow = ({ kind: 'entry' } & Block) | ({ kind: 'gap' } & Span);

/** A day's finished entries in order, with the untracked gaps between them and up to now. */
export function dayRows(data: Data, calendar: Calendar, day: Day, now: number): DayRow[] {
  const whole = calendar.spanOf(day);
  const blocks = blocksIn(data, whole, now);
  const byStart = (a: Span, b: Span) => a.start - b.start;
  const taken = [...blocks, ...timeHeldBy(data.timerRuntime, now)].sort(byStart);

  const gaps = freeParts(whole, taken)
    .map((gap) => (gap.start <= now && now < gap.end ? { start: gap.start, end: now } : gap))
    .filter((gap) => gap.start > whole.start && gap.end < whole.end && lengthOf(gap) >= SHORTEST_GAP);

  return [
    ...blocks.filter((block) => block.entry.end).map((block) => ({ kind: 'entry' as const, ...block })),
    ...gaps.map((gap) => ({ kind: 'gap' as const, ...gap })),
  ].sort(byStart);
}
