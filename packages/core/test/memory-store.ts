import type { KeyValueStore } from '../src/ports';

const ONE_MEGABYTE = 1024 * 1024;

/** The key-value store in memory. Like the strictest Android phones, it refuses a value past 1 MB. */
export class MemoryStore implements KeyValueStore {
  values: Map<string, string>;
  /** Each successful `setMany`. */
  writes: Record<string, string>[] = [];
  /** Runs before every call. A test throws from it to fail the call, or waits in it to hold the call. */
  before: (call: keyof KeyValueStore, keys: string[]) => unknown = () => undefined;

  constructor(values: Record<string, string> = {}) {
    this.values = new Map(Object.entries(values));
  }

  snapshot() {
    return Object.fromEntries(this.values);
  }

  async getItem(key: string) {
    await this.before('getItem', [key]);
    return this.values.get(key) ?? null;
  }

  async getAllKeys() {
    await this.before('getAllKeys', []);
    return [...this.values.keys()];
  }

  async setMany(values: Record<string, string>) {
    await this.before('setMany', Object.keys(values));
    for (const [key, value] of Object.entries(values)) {
      if (Buffer.byteLength(value) > ONE_MEGABYTE) throw new Error(`The value of ${key} is too large.`);
    }
    for (const [key, value] of Object.entries(values)) this.values.set(key, value);
    this.writes.push(values);
  }

  async removeMany(keys: string[]) {
    await this.before('removeMany', keys);
    for (const key of keys) this.values.delete(key);
  }
}
