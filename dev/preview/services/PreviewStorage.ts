import { delMany, getMany, keys as getKeys, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '../../../src/services/KeyValueStorage';
import { FaultInjector } from '../../fakes/FaultInjector';
import { openAppDatabase, readSystemSetting, writeSystemSetting } from './persistence';

export class PreviewStorage implements KeyValueStorage {
  readonly readFaults = new FaultInjector();
  readonly writeFaults = new FaultInjector();
  private readonly database = openAppDatabase('storage');

  constructor() {
    this.setReadFailure(readSystemSetting('hasReadFailure', false));
  }

  /** Survives a reload, because the app reads its storage at launch. */
  setReadFailure(hasReadFailure: boolean): void {
    this.readFaults.error = hasReadFailure ? new Error('Simulated storage read failure') : null;
    writeSystemSetting('hasReadFailure', hasReadFailure);
  }

  setDiskFull(isDiskFull: boolean): void {
    this.writeFaults.error = isDiskFull ? new Error('Simulated ENOSPC: the disk is full') : null;
  }

  async getAllKeys() {
    await this.readFaults.applyFaults();
    return getKeys<string>(this.database);
  }

  async multiGet(keys: readonly string[]) {
    await this.readFaults.applyFaults();
    const values = await getMany<string | undefined>([...keys], this.database);
    return keys.map((key, index) => [key, values[index] ?? null] as const);
  }

  async multiSet(entries: [string, string][]) {
    await this.writeFaults.applyFaults();
    await setMany(entries, this.database);
  }

  multiRemove(keys: readonly string[]) {
    return delMany([...keys], this.database);
  }
}
