/** Long work, written as a generator that yields its progress (0 to 1) wherever it may be interrupted. */
export type Job<T> = Generator<number, T, void>;

const SLICE_MS = 12;

export interface JobOptions {
  onProgress?: (fraction: number) => void;
  signal?: { readonly aborted: boolean };
}

export class JobCancelled extends Error {}

/** Runs a job in slices, so that taps and frames get their turn in between. */
export async function runJob<T>(job: Job<T>, { onProgress, signal }: JobOptions = {}): Promise<T> {
  let sliceStart = performance.now();
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
    if (performance.now() - sliceStart < SLICE_MS) continue;
    onProgress?.(step.value);
    await new Promise((resume) => setTimeout(resume, 0));
    if (signal?.aborted) throw new JobCancelled();
    sliceStart = performance.now();
  }
}

/** Runs `job` as the part of a larger one that goes from `from` to `to`. */
export function* stage<T>(job: Job<T>, from: number, to: number): Job<T> {
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
    yield from + step.value * (to - from);
  }
}

export function* eachOf<T>(items: readonly T[], visit: (item: T, index: number) => void): Job<void> {
  for (let index = 0; index < items.length; index++) {
    visit(items[index]!, index);
    if (index % 64 === 63) yield index / items.length;
  }
}

const BATCH = 200;

/** What `convert` makes of each batch of `items`. */
export function* inBatches<T, R>(items: readonly T[], convert: (batch: T[], from: number) => R): Job<R[]> {
  const results: R[] = [];
  for (let from = 0; from < items.length; from += BATCH) {
    results.push(convert(items.slice(from, from + BATCH), from));
    yield from / items.length;
  }
  return results;
}

const SORT_RUN = 512;

/** A stable merge sort that can be interrupted. */
export function* sortedBy<T>(items: readonly T[], keyOf: (item: T) => string | number): Job<T[]> {
  type Run = { key: string | number; item: T }[];
  function* sortRun(from: number, to: number): Job<Run> {
    if (to - from <= SORT_RUN) {
      yield from / Math.max(1, items.length);
      const run = items.slice(from, to).map((item) => ({ key: keyOf(item), item }));
      return run.sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0));
    }
    const middle = (from + to) >>> 1;
    const left = yield* sortRun(from, middle);
    const right = yield* sortRun(middle, to);
    if (left.at(-1)!.key <= right[0]!.key) return left.concat(right);
    const merged: Run = [];
    let [l, r] = [0, 0];
    while (l < left.length && r < right.length) {
      const count = merged.push(right[r]!.key < left[l]!.key ? right[r++]! : left[l++]!);
      if (count % SORT_RUN === 0) yield to / items.length;
    }
    return merged.concat(left.slice(l), right.slice(r));
  }
  return (yield* sortRun(0, items.length)).map(({ item }) => item);
}
