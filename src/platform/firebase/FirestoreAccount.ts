import {
  collection as getCollectionReference,
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  where,
  type DocumentSnapshot,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';
import type { PortableRecord } from '../../domain/portableRecords';
import type { CollectionName } from '../../domain/records';
import { getEntitlementPath, getTombstoneExpiry, getUserPath } from '../../domain/serverContract';
import type {
  Observer,
  RemoteAccount,
  RemoteRecord,
  RemoteSnapshot,
} from '../../services/SyncBackend';
import { hasErrorCode } from './hasErrorCode';
import type { RequestTracker } from './RequestTracker';

/** The SDK decodes a page without yielding to the UI. */
const PAGE_SIZE = 100;

/** A change from the cache to the server's state is reported only with this option. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function toRemoteRecord(snapshot: DocumentSnapshot): RemoteRecord {
  const { syncedAt, expiresAt, ...fields } = snapshot.data() ?? {};
  return {
    id: snapshot.id,
    // The emulator's timestamps have fractions of a millisecond.
    syncedAt: syncedAt instanceof Timestamp ? Math.floor(syncedAt.toMillis()) : 0,
    fields,
  };
}

export class FirestoreAccount implements RemoteAccount {
  constructor(
    private readonly firestore: Firestore,
    private readonly uid: string,
    private readonly requests: RequestTracker,
    private readonly getRecentServerTime: () => Promise<number>,
  ) {}

  async checkExistence() {
    const user = doc(this.firestore, getUserPath(this.uid));
    return (await this.requests.runRequest(() => getDocFromServer(user))).exists();
  }

  async countRecords(collection: CollectionName) {
    const records = this.getCollection(collection);
    return (await this.requests.runRequest(() => getCountFromServer(records))).data().count;
  }

  async fetchRecordPages(
    collection: CollectionName,
    since: number,
    handlePage: (records: readonly RemoteRecord[]) => Promise<void>,
  ) {
    let pageStart: QueryConstraint[] | null = [];
    while (pageStart) {
      const page = query(this.queryRecords(collection, since), ...pageStart, limit(PAGE_SIZE));
      const documents: DocumentSnapshot[] = (
        await this.requests.runRequest(() => getDocsFromServer(page))
      ).docs;
      await handlePage(documents.map(toRemoteRecord));
      pageStart = documents.length === PAGE_SIZE ? [startAfter(documents.at(-1))] : null;
    }
  }

  async fetchRecord(collection: CollectionName, id: string) {
    const reference = doc(this.getCollection(collection), id);
    const snapshot = await this.requests.runRequest(() => getDocFromServer(reference));
    return snapshot.exists() ? toRemoteRecord(snapshot) : null;
  }

  async uploadRecord(collection: CollectionName, record: PortableRecord) {
    try {
      await this.requests.runRequest(() => this.writeRecord(collection, record));
      return 'stored';
    } catch (error) {
      if (hasErrorCode(error, 'permission-denied', 'invalid-argument')) {
        return 'refused';
      }
      throw error;
    }
  }

  subscribeToRecords(
    collection: CollectionName,
    since: number,
    observer: Observer<RemoteSnapshot>,
  ) {
    return onSnapshot(this.queryRecords(collection, since), LISTEN_OPTIONS, {
      next(snapshot) {
        // A local write removes its document from the result until the server confirms it.
        const records = snapshot
          .docChanges(LISTEN_OPTIONS)
          .filter(change => change.type !== 'removed' && !change.doc.metadata.hasPendingWrites)
          .map(change => toRemoteRecord(change.doc));
        observer.next({ records, isCurrent: !snapshot.metadata.fromCache });
      },
      error: error => observer.error(error),
    });
  }

  subscribeToExistence(observer: Observer<boolean>) {
    return this.subscribeToDocument(getUserPath(this.uid), user => user.exists(), observer);
  }

  subscribeToUnlock(observer: Observer<boolean>) {
    return this.subscribeToDocument(
      getEntitlementPath(this.uid),
      entitlement => entitlement.get('unlocked') === true,
      observer,
    );
  }

  private subscribeToDocument(
    path: string,
    readValue: (snapshot: DocumentSnapshot) => boolean,
    observer: Observer<boolean>,
  ) {
    return onSnapshot(doc(this.firestore, path), LISTEN_OPTIONS, {
      next(snapshot) {
        if (!snapshot.metadata.fromCache) {
          observer.next(readValue(snapshot));
        }
      },
      error: error => observer.error(error),
    });
  }

  private async writeRecord(collection: CollectionName, record: PortableRecord): Promise<void> {
    const expiresAt =
      record.deletedAt === null
        ? null
        : Timestamp.fromMillis(getTombstoneExpiry(await this.getRecentServerTime()));
    await setDoc(
      doc(this.getCollection(collection), record.id),
      { ...record, syncedAt: serverTimestamp(), expiresAt },
      { merge: true },
    );
  }

  private getCollection(collection: CollectionName) {
    return getCollectionReference(this.firestore, getUserPath(this.uid), collection);
  }

  private queryRecords(collection: CollectionName, since: number) {
    return query(
      this.getCollection(collection),
      where('syncedAt', '>', Timestamp.fromMillis(since)),
      orderBy('syncedAt'),
    );
  }
}
