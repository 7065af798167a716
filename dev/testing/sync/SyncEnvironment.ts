import type { CollectionName } from '../../../src/domain/records';
import type { SyncBackend } from '../../../src/services/SyncBackend';

/** A server for sync tests, with the access that its administrator has. */
export interface SyncEnvironment {
  /** Returns the client of a new device. */
  createBackend(): SyncBackend;
  getNow(): number;
  hasAccount(uid: string): Promise<boolean>;
  listRecordIds(uid: string, collection: CollectionName): Promise<string[]>;
  /** Bypasses the rules. */
  writeDocument(uid: string, collection: CollectionName, fields: { id: string }): Promise<void>;
  /** Removes every tombstone, as the TTL policy does after 30 days. */
  purgeTombstones(uid: string): Promise<void>;
  /** Removes every record and keeps the account. */
  removeAllRecords(uid: string): Promise<void>;
}
