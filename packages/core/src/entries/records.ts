import { type Change, NeedsAnswer, patch } from '../change';
import {
  isFinished,
  isoSpan,
  lengthOf,
  LONGEST_ENTRY,
  SHORTEST_ENTRY,
  type Span,
  type TimeEntry,
  toIso,
  totalLength,
} from '../model';
import { lengthProblem } from './draft';
import { untrackedIn } from './queries';

type EntryFields = Pick<TimeEntry, 'categoryId' | 'source'> & Partial<TimeEntry>;

export function newEntry(change: Change, fields: EntryFields): TimeEntry {
  const now = toIso(change.now);
  return {
    id: fields.id ?? change.newId(),
    title: null,
    start: now,
    end: null,
    note: null,
    deepWork: false,
    focusSessionId: null,
    createdAt: now,
    updatedAt: now,
    ...fields,
  };
}

/** Stores an entry whose time is known to be free. */
export function addEntry(change: Change, entry: TimeEntry): void {
  patch(change, isFinished(entry) ? { entries: change.data.entries.add(entry) } : { running: entry });
  change.edits.added.push(entry);
}

export function removeEntry(change: Change, entry: TimeEntry): void {
  patch(change, isFinished(entry) ? { entries: change.data.entries.remove(entry) } : { running: null });
  const { added, removed } = change.edits;
  if (added.includes(entry)) added.splice(added.indexOf(entry), 1);
  else removed.push(entry);
}

/** `span` as lengths that an entry may have: nothing under a minute, and a cut every 24 hours. */
export function entrySized(span: Span): Span[] {
  const pieces: Span[] = [];
  for (let { start } = span; span.end - start >= SHORTEST_ENTRY;) {
    const fits = span.end - start <= LONGEST_ENTRY;
    const end = fits ? span.end : Math.min(start + LONGEST_ENTRY, span.end - SHORTEST_ENTRY);
    pieces.push({ start, end });
    start = end;
  }
  return pieces;
}

/** Logs the parts of `span` that no entry holds, and gives their length. */
export function logFreeTime(change: Change, span: Span, fields: EntryFields): number {
  const pieces = untrackedIn(change.data, span, Infinity).flatMap(entrySized);
  for (const piece of pieces) addEntry(change, newEntry(change, { ...fields, ...isoSpan(piece) }));
  return totalLength(pieces);
}

/** `entry` finished over `span`. Only a live entry can pass 24 hours, and then the user gives its end. */
export function finishedOver(change: Change, entry: TimeEntry, span: Span): TimeEntry {
  let { end } = span;
  if (lengthOf(span) > LONGEST_ENTRY) {
    end = change.answers.realEnd ?? end;
    if (lengthProblem({ start: span.start, end })) throw new NeedsAnswer({ kind: 'realEnd', entry });
  }
  return { ...entry, ...isoSpan({ start: span.start, end }), updatedAt: toIso(change.now) };
}
