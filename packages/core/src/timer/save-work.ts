import { formatDuration } from '../calendar';
import { type Change, patch } from '../change';
import { logFreeTime } from '../entries/records';
import {
  type FinishedWork,
  isDeepSession,
  lengthOf,
  MINUTE,
  SECOND,
  SHORTEST_ENTRY,
  type Span,
  spanOf,
} from '../model';

/**
 * The entries for a work phase, with the same total length as its stretches.
 * A pause under a minute is closed up, and a stretch under a minute joins its neighbour.
 */
function entrySpans(stretches: readonly Span[]): Span[] {
  const closedUp: Span[] = [];
  stretches.forEach((stretch, index) => {
    const last = closedUp.at(-1);
    if (last && stretch.start - stretches[index - 1]!.end < MINUTE) last.end += lengthOf(stretch);
    else closedUp.push({ ...stretch });
  });

  const spans: Span[] = [];
  for (const span of closedUp) {
    const last = spans.at(-1);
    if (last && lengthOf(span) < SHORTEST_ENTRY) last.end += lengthOf(span);
    else if (last && lengthOf(last) < SHORTEST_ENTRY) {
      spans[spans.length - 1] = { start: span.start - lengthOf(last), end: span.end };
    } else spans.push(span);
  }
  return spans;
}

/** Saves a work phase's session, and entries for whatever of its time the user's own entries leave free. */
export function saveWork(change: Change, { session, title, stretches }: FinishedWork): void {
  patch(change, { sessions: change.data.sessions.add(session) });
  const worked = session.actualSeconds * SECOND;
  let logged = 0;
  for (const span of entrySpans(stretches.map(spanOf))) {
    logged += logFreeTime(change, span, {
      categoryId: session.categoryId,
      title,
      source: 'pomodoro',
      focusSessionId: session.id,
      ...(isDeepSession(session) && { deepSession: true }),
    });
  }
  if (worked < SHORTEST_ENTRY) {
    change.notices.push('That session ran under 1 minute, so no time was logged.');
  } else if (worked - logged >= MINUTE / 2) {
    change.notices.push(`Your own entries already hold ${formatDuration(worked - logged)} of that session.`);
  }
}
