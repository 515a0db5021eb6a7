import {
  type Category,
  type Data,
  entryList,
  type FinishedEntry,
  type FocusSession,
  isDeepSession,
  isoSpan,
  lengthOf,
  MINUTE,
  SECOND,
  sessionList,
  type Span,
} from '@hourwick/core/model';

export interface Activity {
  category: Category;
  title?: string | null;
  note?: string | null;
  deepWork?: boolean;
  /** Makes it a focus session of this planned length, abandoned if the span is shorter. */
  plannedMinutes?: number;
}

/** Builds a made-up history, the same for the same seed. Add activities in order of time. */
export class HistoryBuilder {
  private readonly entries: FinishedEntry[] = [];
  private readonly sessions: FocusSession[] = [];

  constructor(private seed: number) {}

  random(): number {
    this.seed = (Math.imul(this.seed, 1664525) + 1013904223) >>> 0;
    return this.seed / 2 ** 32;
  }

  /** A whole number from `low` to `high`. */
  between(low: number, high: number): number {
    return low + Math.floor(this.random() * (high - low + 1));
  }

  oneOf<T>(items: readonly T[]): T {
    return items[this.between(0, items.length - 1)]!;
  }

  id(): string {
    return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => this.between(0, 15).toString(16));
  }

  add(span: Span, { category, title = null, note = null, deepWork = false, plannedMinutes }: Activity): void {
    const { start, end } = isoSpan(span);
    const session: FocusSession | null = plannedMinutes
      ? {
          id: this.id(),
          categoryId: category.id,
          plannedMinutes,
          actualSeconds: lengthOf(span) / SECOND,
          startedAt: start,
          endedAt: end,
          status: lengthOf(span) < plannedMinutes * MINUTE ? 'abandoned' : 'completed',
          cycleIndex: this.sessions.length % 4,
        }
      : null;
    if (session) this.sessions.push(session);
    this.entries.push({
      id: this.id(),
      categoryId: category.id,
      title,
      start,
      end,
      note,
      deepWork,
      source: session ? 'pomodoro' : 'live',
      focusSessionId: session?.id ?? null,
      createdAt: end,
      updatedAt: end,
      ...(session && isDeepSession(session) && { deepSession: true }),
    });
  }

  onto(base: Data): Data {
    return { ...base, entries: entryList(this.entries), sessions: sessionList(this.sessions) };
  }
}
