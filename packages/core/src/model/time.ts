export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A stretch of time in epoch milliseconds. It holds its start but not its end. */
export interface Span {
  start: number;
  end: number;
}

/** Stored instants all have this one spelling, so they sort as text. */
export const toIso = (instant: number): string => new Date(instant).toISOString();

export const toInstant = (iso: string): number => Date.parse(iso);

export const spanOf = (record: { start: string; end: string }): Span => ({
  start: toInstant(record.start),
  end: toInstant(record.end),
});

export const isoSpan = (span: Span) => ({ start: toIso(span.start), end: toIso(span.end) });

export const lengthOf = (span: Span): number => span.end - span.start;

export const totalLength = (spans: readonly Span[]): number =>
  spans.reduce((sum, span) => sum + lengthOf(span), 0);

export const sharedLength = (a: Span, b: Span): number =>
  Math.max(0, Math.min(a.end, b.end) - Math.max(a.start, b.start));

export const floorToMinute = (instant: number): number => Math.floor(instant / MINUTE) * MINUTE;

export const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

/** The parts of `span` that none of `taken` covers. `taken` is in order of start. */
export function freeParts(span: Span, taken: readonly Span[]): Span[] {
  const parts: Span[] = [];
  let start = span.start;
  for (const other of taken) {
    if (other.start >= span.end) break;
    if (other.start > start) parts.push({ start, end: other.start });
    start = Math.max(start, other.end);
  }
  if (start < span.end) parts.push({ start, end: span.end });
  return parts;
}
