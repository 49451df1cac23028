import type { KeyValueStorage } from '@/services/KeyValueStorage';

/** An in-memory AsyncStorage that can be made to throw. */
export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  failsReads = false;
  failsWrites = false;
  readCount = 0;
  writeCount = 0;

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    this.readCount += 1;
    if (this.failsReads) throw new Error('multiGet failed: failsReads is true.');
    return keys.map((key) => [key, this.values.get(key) ?? null]);
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    if (this.failsWrites) throw new Error('multiSet failed: failsWrites is true.');
    this.writeCount += 1;
    for (const [key, value] of entries) this.values.set(key, value);
  }
}
