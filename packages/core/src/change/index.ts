import type { Calendar } from '../calendar';
import type { Data, Span, TimeEntry } from '../model';

/** What making room for an entry does to another. */
export interface Trim {
  entry: TimeEntry;
  span: Span;
  /** What is left before the new entry. */
  head: Span | null;
  /** What is left after it. A running entry's tail keeps running. */
  tail: Span | null;
}

export type Question =
  | { kind: 'overlap'; trims: Trim[] }
  /** A live entry has run past 24 hours. */
  | { kind: 'realEnd'; entry: TimeEntry }
  | { kind: 'dropWork'; worked: number };

export interface Answers {
  trim?: boolean;
  realEnd?: number;
  dropWork?: boolean;
}

/** Stops an action that needs the user's word. Run it again with the answer. */
export class NeedsAnswer extends Error {
  constructor(readonly question: Question) {
    super(`The action needs an answer: ${question.kind}`);
  }
}

/** Stops an action that breaks a rule. The message is for the user. */
export class Refusal extends Error {}

export interface Context {
  readonly now: number;
  readonly calendar: Calendar;
  readonly newId: () => string;
  /** When the app last came into sight; Infinity while it is in the background. */
  readonly inSightSince: number;
  readonly answers: Answers;
}

export interface EntryEdits {
  removed: TimeEntry[];
  added: TimeEntry[];
}

/** One user action in the making. Nothing in it is real until storage commits `data`. */
export interface Change extends Context {
  data: Data;
  /** What the user must be told. */
  notices: string[];
  /** What Undo would reverse. */
  edits: EntryEdits;
  /** A work phase was completed in sight of the user. */
  celebrate: boolean;
}

export type Action = (change: Change) => void;

export function patch(change: Change, parts: Partial<Data>): void {
  change.data = { ...change.data, ...parts };
}

/** Refuses with the first of a form's problems, if it has any. */
export function refuseProblems(problems: Record<string, string | undefined>): void {
  const problem = Object.values(problems).find(Boolean);
  if (problem) throw new Refusal(problem);
}
