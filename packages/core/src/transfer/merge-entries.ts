import { untrackedIn } from '../entries';
import { entrySized } from '../entries/records';
import { eachOf, type Job, sortedBy, stage } from '../jobs';
import {
  type Data,
  entryList,
  type FinishedEntry,
  isoSpan,
  lengthOf,
  SHORTEST_ENTRY,
  type Span,
  spanOf,
  totalLength,
} from '../model';
import type { Incoming } from './incoming';

export interface MergeContext {
  now: number;
  newId: () => string;
}

export interface EntryCounts {
  added: number;
  updated: number;
  /** Here already, in the same or a later version. */
  known: number;
  /** Skipped, as other entries hold all of their time. */
  covered: number;
  /** Imported without the time that other entries hold. */
  trimmed: number;
  /** The time taken from covered and trimmed entries. */
  timeHeld: number;
  tooShort: number;
  /** Cut into entries of at most 24 hours. */
  split: number;
}

/** The finished entries after the merge, in order. Those from the file still have the file's category ids. */
export function* mergeEntries(
  data: Data,
  incoming: Incoming,
  { now, newId }: MergeContext,
): Job<{ entries: FinishedEntry[]; counts: EntryCounts }> {
  const counts = {
    added: 0,
    updated: 0,
    known: 0,
    covered: 0,
    trimmed: 0,
    timeHeld: 0,
    tooShort: 0,
    split: 0,
  };
  const local = data.entries.all();
  const byId = new Map<string, FinishedEntry>();
  yield* stage(
    eachOf(local, (entry) => byId.set(entry.id, entry)),
    0,
    0.05,
  );

  const arrivals: FinishedEntry[] = [];
  const replaced = new Set<string>();
  const sift = eachOf(incoming.entries, (entry) => {
    const mine = byId.get(entry.id);
    const isKnown = mine && (incoming.kind === 'sheet' || mine.updatedAt >= entry.updatedAt);
    if (isKnown || entry.id === data.running?.id) counts.known++;
    else if (lengthOf(spanOf(entry)) < SHORTEST_ENTRY) counts.tooShort++;
    else {
      arrivals.push(entry);
      if (mine) replaced.add(entry.id);
    }
  });
  yield* stage(sift, 0.05, 0.15);

  const staying = (): Data => ({ ...data, entries: entryList(local.filter(({ id }) => !replaced.has(id))) });
  const room = (base: Data, span: Span) =>
    untrackedIn(base, span, now).filter((part) => lengthOf(part) >= SHORTEST_ENTRY);

  // A newer version with no room at all must not cost the user the version that they have.
  let base = staying();
  const withdraw = eachOf(arrivals, (entry) => {
    if (replaced.has(entry.id) && room(base, spanOf(entry)).length === 0) replaced.delete(entry.id);
  });
  yield* stage(withdraw, 0.15, 0.2);
  base = staying();

  const merged = base.entries.all();
  let filledUntil = -Infinity;
  const place = (entry: FinishedEntry) => {
    const span = spanOf(entry);
    const free = room(base, { start: Math.max(span.start, filledUntil), end: span.end });
    const pieces = free.flatMap(entrySized);
    const lost = lengthOf(span) - totalLength(pieces);
    counts.timeHeld += lost;
    counts[pieces.length === 0 ? 'covered' : replaced.has(entry.id) ? 'updated' : 'added']++;
    if (pieces.length > 0 && lost > 0) counts.trimmed++;
    if (pieces.length > free.length) counts.split++;
    pieces.forEach((piece, index) => {
      const isWhole = lengthOf(piece) === lengthOf(span);
      merged.push(isWhole ? entry : { ...entry, ...isoSpan(piece), id: index === 0 ? entry.id : newId() });
      filledUntil = piece.end;
    });
  };
  const { sortKey } = data.entries;
  yield* stage(eachOf(yield* stage(sortedBy(arrivals, sortKey), 0.2, 0.3), place), 0.3, 0.9);
  const entries = yield* stage(sortedBy(merged, sortKey), 0.9, 1);
  return { entries, counts };
}
