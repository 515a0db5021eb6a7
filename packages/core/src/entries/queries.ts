import {
  clamp,
  type Data,
  freeParts,
  LONGEST_ENTRY,
  type Span,
  spanOf,
  type TimeEntry,
  toInstant,
  toIso,
} from '../model';

/** An entry with the time that it holds right now. */
export interface Block extends Span {
  entry: TimeEntry;
}

/** Where the live entry must end: the start of the next entry. -Infinity when nothing is running. */
export function liveLimit(data: Data): number {
  if (!data.running) return -Infinity;
  const next = data.entries.firstFrom(toInstant(data.running.start));
  return next ? toInstant(next.start) : Infinity;
}

export function liveBlock(data: Data, now: number): Block | null {
  if (!data.running) return null;
  const start = toInstant(data.running.start);
  return { entry: data.running, start, end: clamp(now, start, liveLimit(data)) };
}

/** Finished entries that hold some of `span`, whole and in order. */
export function finishedBlocksIn(data: Data, span: Span): Block[] {
  const from = toIso(span.start);
  return data.entries
    .startingIn(span.start - LONGEST_ENTRY, span.end)
    .filter((entry) => entry.end > from)
    .map((entry) => ({ entry, ...spanOf(entry) }));
}

/** As `finishedBlocksIn`, with the live entry too. */
export function blocksIn(data: Data, span: Span, now: number): Block[] {
  const blocks = finishedBlocksIn(data, span);
  const live = liveBlock(data, now);
  const inside = live && live.start < span.end && (live.end > span.start || live.start >= span.start);
  return inside ? [...blocks, live].sort((a, b) => a.start - b.start) : blocks;
}

export const untrackedIn = (data: Data, span: Span, now: number): Span[] =>
  freeParts(span, blocksIn(data, span, now));

export const findEntry = (data: Data, id: string): TimeEntry | undefined =>
  data.running?.id === id ? data.running : data.entries.findLoaded((entry) => entry.id === id);

export const hasEntries = (data: Data): boolean =>
  data.running !== null || data.entries.pages.some((page) => page.records?.length !== 0);
