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
