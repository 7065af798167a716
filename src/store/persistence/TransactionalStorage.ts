import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { COMMIT_MARKER_KEY, getKeySuffixes, KEY_PREFIXES } from './storageKeys';

export type StorageEntry = [key: string, value: string];

function toStagedKey(key: string): string {
  return KEY_PREFIXES.staged + key;
}

/**
 * Adds atomic multi-key writes to a storage whose `multiSet` can stop halfway. Values are written
 * under staged keys, and one marker commits them all. From then on reads use the staged values,
 * until they have been copied to their own keys. Callers must not overlap calls.
 */
export class TransactionalStorage {
  private stagedKeys = new Set<string>();
  private isCommitted = false;

  constructor(private readonly storage: KeyValueStorage) {}

  /** Returns all keys, including those of a committed transaction. It writes nothing. */
  async open(): Promise<readonly string[]> {
    const keys = await this.storage.getAllKeys();
    this.stagedKeys = new Set(getKeySuffixes(keys, KEY_PREFIXES.staged));
    this.isCommitted = keys.includes(COMMIT_MARKER_KEY);
    return this.isCommitted ? [...new Set([...keys, ...this.stagedKeys])] : keys;
  }

  /** Returns the value of each of the `keys` that exists. */
  async read(keys: readonly string[]): Promise<Map<string, string>> {
    const storedKeys = keys.map(key =>
      this.isCommitted && this.stagedKeys.has(key) ? toStagedKey(key) : key,
    );
    const valueByKey = new Map<string, string>();
    for (const [storedKey, value] of keys.length > 0
      ? await this.storage.multiGet(storedKeys)
      : []) {
      if (value !== null) {
        valueByKey.set(storedKey.replace(KEY_PREFIXES.staged, ''), value);
      }
    }
    return valueByKey;
  }

  /** After a rejection or a kill, any subset of `entries` may be stored. */
  async write(entries: StorageEntry[]): Promise<void> {
    if (entries.length > 0) {
      await this.settleTransaction();
      await this.storage.multiSet(entries);
    }
  }

  /** After a rejection or a kill, either all of `entries` are stored or none is. */
  async writeAtomically(entries: StorageEntry[]): Promise<void> {
    if (entries.length <= 1) {
      return this.write(entries);
    }
    await this.settleTransaction();
    this.stagedKeys = new Set(entries.map(([key]) => key));
    await this.storage.multiSet(entries.map(([key, value]) => [toStagedKey(key), value]));
    await this.storage.multiSet([[COMMIT_MARKER_KEY, '1']]);
    this.isCommitted = true;
    // The write is durable. If the copy fails, the next write repeats it.
    await this.settleTransaction().catch(() => {});
  }

  async remove(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) {
      await this.storage.multiRemove(keys);
      // A staged value would bring its key back.
      const stagedKeys = keys.filter(key => this.stagedKeys.has(key));
      if (stagedKeys.length > 0) {
        await this.storage.multiRemove(stagedKeys.map(toStagedKey));
        stagedKeys.forEach(key => this.stagedKeys.delete(key));
      }
    }
  }

  /** Copies a committed transaction's values to their keys, and discards an uncommitted one's. */
  private async settleTransaction(): Promise<void> {
    const keys = [...this.stagedKeys];
    if (this.isCommitted) {
      const entries = [...(await this.read(keys))];
      if (entries.length > 0) {
        await this.storage.multiSet(entries);
      }
    }
    if (this.isCommitted || keys.length > 0) {
      // A marker can be stored although its write rejected, and must not commit the next transaction.
      await this.storage.multiRemove([COMMIT_MARKER_KEY]);
      this.isCommitted = false;
    }
    if (keys.length > 0) {
      await this.storage.multiRemove(keys.map(toStagedKey));
      this.stagedKeys.clear();
    }
  }
}
