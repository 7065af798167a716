import type { PortableRecord } from '../../../src/domain/portableRecords';
import type { CollectionName } from '../../../src/domain/records';
import { TEST_NOW } from '../../fakes/createFakeServices';
import { FakeSyncBackend } from '../../fakes/sync/FakeSyncBackend';
import { FakeSyncServer, type StoredRecord } from '../../fakes/sync/FakeSyncServer';
import type { SyncEnvironment } from './SyncEnvironment';

export class MemoryEnvironment implements SyncEnvironment {
  readonly server = new FakeSyncServer(TEST_NOW);

  createBackend() {
    return new FakeSyncBackend(this.server);
  }

  getNow() {
    return this.server.now;
  }

  async hasAccount(uid: string) {
    return this.server.accounts.has(uid);
  }

  async listRecordIds(uid: string, collection: CollectionName) {
    return [...this.getRecords(uid, collection).keys()];
  }

  async writeDocument(uid: string, collection: CollectionName, fields: { id: string }) {
    const record = { id: fields.id, syncedAt: this.server.now, fields: fields as PortableRecord };
    this.getRecords(uid, collection).set(record.id, record);
    this.server.changes.emit(record);
  }

  async purgeTombstones(uid: string) {
    this.server.removeRecords(uid, record => record.fields.deletedAt !== null);
  }

  async removeAllRecords(uid: string) {
    this.server.removeRecords(uid, () => true);
  }

  private getRecords(uid: string, collection: CollectionName): Map<string, StoredRecord> {
    return this.server.accounts.get(uid)?.records[collection] ?? new Map();
  }
}
