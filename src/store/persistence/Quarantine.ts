import { v4 as createUuid } from 'uuid';
import { getKeySuffixes, KEY_PREFIXES } from './storageKeys';
import type { TransactionalStorage } from './TransactionalStorage';

/** Moves unreadable values to keys that nothing overwrites. */
export class Quarantine {
  /** The number of incidents, in this launch and earlier ones. */
  incidentCount: number;

  constructor(
    private readonly storage: TransactionalStorage,
    storedKeys: readonly string[],
  ) {
    const incidentIds = getKeySuffixes(storedKeys, KEY_PREFIXES.quarantine).map(
      suffix => suffix.split('/')[0],
    );
    this.incidentCount = new Set(incidentIds).size;
  }

  /** Copies the values of `keys` as one incident. A missing value is recorded as an empty string. */
  async copyValues(keys: readonly string[]): Promise<void> {
    const prefix = `${KEY_PREFIXES.quarantine}${createUuid()}/`;
    const valueByKey = await this.storage.read(keys);
    await this.storage.write(keys.map(key => [prefix + key, valueByKey.get(key) ?? '']));
    this.incidentCount += 1;
  }

  async moveValues(keys: readonly string[]): Promise<void> {
    await this.copyValues(keys);
    await this.storage.remove(keys);
  }
}
