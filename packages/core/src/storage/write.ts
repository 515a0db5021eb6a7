import { type JobOptions, runJob } from '../jobs';
import type { Data } from '../model';
import type { KeyValueStore } from '../ports';
import { encode, keysOf } from './encode';
import { overflowNumber } from './keys';

export interface WriteOptions extends JobOptions {
  /** What storage holds now. With null, every key is written. */
  previous: Data | null;
  /** Keys to drop unless the new data uses them. */
  replaces: readonly string[];
  /** Further values for the same transaction. */
  alongside?: Record<string, string>;
}

export type Writer = (next: Data, options: WriteOptions) => Promise<Data>;

/** Writes data in one transaction. New pages are numbered past `existingKeys`, so none is written over. */
export function createWriter(store: KeyValueStore, existingKeys: readonly string[]): Writer {
  let lastPage = Math.max(0, ...existingKeys.map(overflowNumber));

  return async (next, { previous, replaces, alongside, ...jobOptions }) => {
    const { data, values } = await runJob(
      encode(previous, next, () => ++lastPage),
      jobOptions,
    );
    const used = new Set(keysOf(data));
    const dropped = replaces.filter((key) => !used.has(key));
    // A removal cannot join the transaction, so dropped keys are blanked in it and only tidied after.
    await store.setMany({ ...Object.fromEntries(dropped.map((key) => [key, ''])), ...alongside, ...values });
    if (dropped.length > 0) await store.removeMany(dropped).catch(() => undefined);
    return data;
  };
}
