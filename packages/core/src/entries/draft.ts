import { type Calendar, type Day, holdsDay, SUPPORTED_DAYS } from '../calendar';
import {
  categoryOf,
  type Data,
  DAY,
  floorToMinute,
  HOUR,
  lengthOf,
  LONGEST_ENTRY,
  noteSchema,
  problemWith,
  SHORTEST_ENTRY,
  type Span,
  type TimeEntry,
  titleSchema,
  toInstant,
} from '../model';
import { finishedBlocksIn, untrackedIn } from './queries';

/** What the editor holds. A new draft has its id already, so saving it twice saves one entry. */
export interface EntryDraft {
  id: string;
  isNew: boolean;
  categoryId: string;
  title: string;
  start: number;
  /** Null for an ongoing entry. */
  end: number | null;
  note: string;
  deepWork: boolean;
}

export const draftOf = (entry: TimeEntry): EntryDraft => ({
  id: entry.id,
  isNew: false,
  categoryId: entry.categoryId,
  title: entry.title ?? '',
  start: toInstant(entry.start),
  end: entry.end === null ? null : toInstant(entry.end),
  note: entry.note ?? '',
  deepWork: entry.deepWork,
});

/** The free time that a new entry on `day` most likely describes. */
function likelySpan(data: Data, calendar: Calendar, day: Day, now: number): Span {
  const whole = calendar.spanOf(day);
  const free = untrackedIn(data, whole, Infinity).findLast((part) => lengthOf(part) >= SHORTEST_ENTRY);
  const minute = floorToMinute(now);
  const isToday = calendar.dayOf(now) === day;

  if (!free || (!isToday && lengthOf(free) === lengthOf(whole))) {
    const start = calendar.instantAt(day, 9 * HOUR);
    return { start, end: start + HOUR };
  }
  const followsEntry = free.start > whole.start;
  const hourUpTo = (end: number) => ({ start: Math.max(free.start, end - HOUR), end });
  if (minute - free.start >= SHORTEST_ENTRY && minute < free.end) {
    const fits = followsEntry && minute - free.start <= LONGEST_ENTRY;
    return fits ? { start: free.start, end: minute } : hourUpTo(minute);
  }
  if (!followsEntry && free.end < whole.end) return hourUpTo(free.end);
  return { start: free.start, end: Math.min(free.start + HOUR, free.end) };
}

const RECENT_ENTRIES = 400;

export function newDraft(data: Data, calendar: Calendar, day: Day, now: number, id: string): EntryDraft {
  const shown = finishedBlocksIn(data, calendar.spanOf(day)).map((block) => block.entry);
  let lastUsed: TimeEntry | undefined;
  for (const entry of [data.running, ...data.entries.newest(RECENT_ENTRIES), ...shown]) {
    if (!entry || entry.createdAt <= (lastUsed?.createdAt ?? '')) continue;
    if (!categoryOf(data.categories, entry.categoryId).archived) lastUsed = entry;
  }
  return {
    id,
    isNew: true,
    categoryId: categoryOf(data.categories, lastUsed?.categoryId ?? null).id,
    title: '',
    note: '',
    deepWork: false,
    ...likelySpan(data, calendar, day, now),
  };
}

/** The category's recent titles, newest first. */
export function recentTitles(data: Data, categoryId: string): string[] {
  const titles = new Set<string>();
  for (const entry of data.entries.newest(RECENT_ENTRIES)) {
    if (entry.title && entry.categoryId === categoryId) titles.add(entry.title);
  }
  return [...titles];
}

export function lengthProblem(span: Span): string | undefined {
  if (lengthOf(span) <= 0) return 'End must be after start.';
  if (lengthOf(span) < SHORTEST_ENTRY) return 'An entry must last at least 1 minute.';
  if (lengthOf(span) > LONGEST_ENTRY) return 'An entry can last no more than 24 hours.';
  return undefined;
}

function startProblem({ id, start, end }: EntryDraft, running: TimeEntry | null, now: number) {
  if (!holdsDay(SUPPORTED_DAYS, start / DAY)) return 'Pick a date from 1970 to 2999.';
  const alreadyRuns = running?.id === id && toInstant(running.start) === start;
  if (end !== null || alreadyRuns) return undefined;
  if (start > now) return 'An ongoing entry cannot start in the future.';
  return now - start > LONGEST_ENTRY ? lengthProblem({ start, end: now }) : undefined;
}

export const draftProblems = (draft: EntryDraft, running: TimeEntry | null, now: number) => ({
  title: problemWith(titleSchema, draft.title.trim()),
  start: startProblem(draft, running, now),
  end: draft.end === null ? undefined : lengthProblem({ start: draft.start, end: draft.end }),
  note: problemWith(noteSchema, draft.note.trim()),
});
