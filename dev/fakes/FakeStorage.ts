import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import { FaultInjector } from './FaultInjector';

/** In-memory storage that, like AsyncStorage on iOS, applies a `multiSet` one entry at a time. */
export class FakeStorage implements KeyValueStorage {
  readonly readFaults = new FaultInjector();
  /** Applies to `multiSet` only: removing a key still succeeds on a full disk. */
  readonly writeFaults = new FaultInjector();
  /** Entries that may still be set or removed before all mutations reject, as after a kill. */
  remainingMutationCount = Infinity;

  constructor(readonly values = new Map<string, string>()) {}

  async getAllKeys() {
    await this.readFaults.applyFaults();
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    await this.readFaults.applyFaults();
    return keys.map(key => [key, this.values.get(key) ?? null] as const);
  }

  async multiSet(entries: [string, string][]) {
    await this.writeFaults.applyFaults();
    for (const [key, value] of entries) {
      this.consumeMutation(key);
      this.values.set(key, value);
    }
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      this.consumeMutation(key);
      this.values.delete(key);
    }
  }

  private consumeMutation(key: string): void {
    if (this.remainingMutationCount <= 0) {
      throw new Error(`Simulated process kill before the mutation of key ${key}`);
    }
    this.remainingMutationCount -= 1;
  }
}
