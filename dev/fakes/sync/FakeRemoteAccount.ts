import type { PortableRecord } from '../../../src/domain/portableRecords';
import type { CollectionName } from '../../../src/domain/records';
import type {
  Observer,
  RemoteAccount,
  RemoteRecord,
  RemoteSnapshot,
} from '../../../src/services/SyncBackend';
import type { Unsubscribe } from '../../../src/services/Unsubscribe';
import type { FakeSyncServer, StoredRecord } from './FakeSyncServer';

const PAGE_SIZE = 100;

export interface ServerConnection {
  getSessionUid(): string | null;
  /** Rejects when the request would not reach the server. */
  sendRequest(): Promise<void>;
  subscribeToServer(listener: (record: StoredRecord | null) => void): Unsubscribe;
}

export class FakeRemoteAccount implements RemoteAccount {
  constructor(
    private readonly server: FakeSyncServer,
    private readonly connection: ServerConnection,
    private readonly uid: string,
  ) {}

  async checkExistence() {
    await this.connection.sendRequest();
    return this.server.accounts.has(this.uid);
  }

  async countRecords(collection: CollectionName) {
    await this.connection.sendRequest();
    return this.getRecords(collection).size;
  }

  async fetchRecordPages(
    collection: CollectionName,
    since: number,
    handlePage: (records: readonly RemoteRecord[]) => Promise<void>,
  ) {
    await this.connection.sendRequest();
    const records = this.queryRecords(collection, since);
    for (let index = 0; index < records.length; index += PAGE_SIZE) {
      await this.connection.sendRequest();
      await handlePage(records.slice(index, index + PAGE_SIZE));
    }
  }

  async fetchRecord(collection: CollectionName, id: string) {
    await this.connection.sendRequest();
    return this.getRecords(collection).get(id) ?? null;
  }

  async uploadRecord(collection: CollectionName, record: PortableRecord) {
    await this.connection.sendRequest();
    const isOwner = this.connection.getSessionUid() === this.uid;
    return isOwner && this.server.writeRecord(this.uid, collection, record) ? 'stored' : 'refused';
  }

  subscribeToRecords(
    collection: CollectionName,
    since: number,
    observer: Observer<RemoteSnapshot>,
  ) {
    try {
      const records = this.getRecords(collection);
      observer.next({ records: this.queryRecords(collection, since), isCurrent: true });
      return this.connection.subscribeToServer(record => {
        if (record && records.get(record.id) === record) {
          observer.next({ records: [record], isCurrent: true });
        }
      });
    } catch (error) {
      observer.error(error);
      return () => {};
    }
  }

  subscribeToExistence(observer: Observer<boolean>) {
    return this.subscribeToValue(() => this.server.accounts.has(this.uid), observer);
  }

  subscribeToUnlock(observer: Observer<boolean>) {
    return this.subscribeToValue(() => this.server.isUnlocked(this.uid), observer);
  }

  private subscribeToValue(getValue: () => boolean, observer: Observer<boolean>) {
    observer.next(getValue());
    return this.connection.subscribeToServer(record => {
      if (!record) {
        observer.next(getValue());
      }
    });
  }

  private getRecords(collection: CollectionName): Map<string, StoredRecord> {
    const account = this.server.accounts.get(this.uid);
    if (!account || this.connection.getSessionUid() !== this.uid) {
      throw new Error(`Permission denied: the session may not read users/${this.uid}`);
    }
    return account.records[collection];
  }

  private queryRecords(collection: CollectionName, since: number): StoredRecord[] {
    return [...this.getRecords(collection).values()]
      .filter(record => record.syncedAt > since)
      .sort((first, second) => first.syncedAt - second.syncedAt);
  }
}
