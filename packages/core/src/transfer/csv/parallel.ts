import { eachOf, type Job, sortedBy, stage } from '../../jobs';
import { SHORTEST_ENTRY, type Span } from '../../model';

/**
 * Gives each moment to the row that started last, or with equal starts to the shorter one.
 * Maps each row to the pieces, of a minute or more, that it keeps.
 */
export function* resolveParallel<T extends Span>(rows: readonly T[]): Job<Map<T, Span[]>> {
  const longestFirst = yield* stage(
    sortedBy(rows, (row) => row.start - row.end),
    0,
    0.4,
  );
  const ordered = yield* stage(
    sortedBy(longestFirst, (row) => row.start),
    0.4,
    0.8,
  );
  const kept = new Map<T, Span[]>();
  const open: T[] = [];
  let at = -Infinity;

  function runUntil(limit: number) {
    for (let top = open.at(-1); top && at < limit; top = open.at(-1)) {
      const end = Math.min(top.end, limit);
      if (end - at >= SHORTEST_ENTRY) kept.get(top)!.push({ start: at, end });
      at = Math.max(at, end);
      if (top.end <= at) open.pop();
    }
    at = limit;
  }

  const sweep = eachOf(ordered, (row) => {
    runUntil(row.start);
    kept.set(row, []);
    open.push(row);
  });
  yield* stage(sweep, 0.8, 1);
  runUntil(Infinity);
  return kept;
}
