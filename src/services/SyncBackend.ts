import type { PortableRecord } from '../domain/portableRecords';
import type { CollectionName } from '../domain/records';
import type { ExchangeIdentityTokenRequest, VerifyPurchaseRequest } from '../domain/serverContract';
import type { Unsubscribe } from './Unsubscribe';

export interface RemoteRecord {
  id: string;
  /** The server time of the record's last upload. */
  syncedAt: number;
  /** Not validated. Excludes `syncedAt` and `expiresAt`. */
  fields: Record<string, unknown>;
}

export interface RemoteSnapshot {
  records: readonly RemoteRecord[];
  /** False when the snapshot comes from the SDK's cache and may lack records. */
  isCurrent: boolean;
}

export interface Observer<Value> {
  next(value: Value): void;
  /** Ends the subscription. */
  error(error: unknown): void;
}

/** The server data of one uid. A method rejects when the session may not read it. */
export interface RemoteAccount {
  /** Resolves to false once the account is deleted. */
  checkExistence(): Promise<boolean>;
  countRecords(collection: CollectionName): Promise<number>;
  /** Passes the records with a `syncedAt` after `since` to `handlePage`, in `syncedAt` order. */
  fetchRecordPages(
    collection: CollectionName,
    since: number,
    handlePage: (records: readonly RemoteRecord[]) => Promise<void>,
  ): Promise<void>;
  fetchRecord(collection: CollectionName, id: string): Promise<RemoteRecord | null>;
  /** The rules refuse a stale record and an invalid one alike. */
  uploadRecord(collection: CollectionName, record: PortableRecord): Promise<'stored' | 'refused'>;
  /** Reports the records with a `syncedAt` after `since`, then each later upload. */
  subscribeToRecords(
    collection: CollectionName,
    since: number,
    observer: Observer<RemoteSnapshot>,
  ): Unsubscribe;
  /** Reports only what the server has confirmed, as does `subscribeToUnlock`. */
  subscribeToExistence(observer: Observer<boolean>): Unsubscribe;
  subscribeToUnlock(observer: Observer<boolean>): Unsubscribe;
}

/** Every request has a timeout. `getServerErrorReason` reads why a callable rejected. */
export interface SyncConnection {
  /** The session outlives connections and launches. Null while signed out or anonymous. */
  getSessionUid(): string | null;
  /** Does nothing when a session exists. */
  signInAnonymously(): Promise<void>;
  /** Replaces the session, and returns its uid. */
  signIn(identity: ExchangeIdentityTokenRequest): Promise<string>;
  /** Returns a time that is not later than the server's, or null when the session's user is deleted. */
  fetchServerTime(): Promise<number | null>;
  verifyPurchase(purchase: VerifyPurchaseRequest): Promise<void>;
  /** Deletes the session's account and signs out. Resolves when it is already deleted. */
  deleteAccount(uid: string): Promise<void>;
  getAccount(uid: string): RemoteAccount;
  /** Ends the subscriptions and discards the writes that were not sent. Idempotent. */
  close(): void;
}

export interface SyncBackend {
  /** Closes the previous connection, and opens one with the stored session. */
  connect(): Promise<SyncConnection>;
}
