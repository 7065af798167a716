import { millisecondsInDay } from 'date-fns/constants';
import { v4 as createUuid } from 'uuid';
import { PORTABLE_SCHEMAS, type PortableRecord } from '../../../src/domain/portableRecords';
import {
  cuttingSchema,
  eventSchema,
  photoSchema,
  reminderSchema,
  type CollectionName,
} from '../../../src/domain/records';
import {
  DEVICE_LOCAL_FIELDS,
  getTombstoneExpiry,
  MAX_CLOCK_LEAD_MS,
  MAX_UNKNOWN_FIELD_COUNT,
  type ServerErrorReason,
} from '../../../src/domain/serverContract';
import { isNewerVersion } from '../../../src/domain/versioning';
import { ListenerSet } from '../ListenerSet';

export interface StoredRecord {
  id: string;
  syncedAt: number;
  fields: PortableRecord;
}

export interface ServerAccount {
  loginName: string;
  records: Record<CollectionName, Map<string, StoredRecord>>;
  purchaseIds: Set<string>;
}

const KNOWN_FIELDS = {
  cuttings: cuttingSchema.shape,
  events: eventSchema.shape,
  photos: photoSchema.shape,
  reminders: reminderSchema.shape,
};

function createCallableError(reason: ServerErrorReason): Error {
  return Object.assign(new Error(`The callable refused: ${reason}`), { details: { reason } });
}

function hasValidFields(collection: CollectionName, record: PortableRecord): boolean {
  const unknownFields = Object.keys(record).filter(name => !(name in KNOWN_FIELDS[collection]));
  return (
    PORTABLE_SCHEMAS[collection].safeParse(record).success &&
    unknownFields.length <= MAX_UNKNOWN_FIELD_COUNT &&
    DEVICE_LOCAL_FIELDS.every(name => !(name in record))
  );
}

function isAllowedReplacement(record: PortableRecord, stored: PortableRecord): boolean {
  const storedValues = new Map<string, unknown>(Object.entries(stored));
  const isRetry = Object.entries(record).every(([name, value]) => storedValues.get(name) === value);
  return isRetry || isNewerVersion(record, stored);
}

/** The functions, the rules and the TTL policy in memory. Give each device a `FakeSyncBackend` on it. */
export class FakeSyncServer {
  readonly accounts = new Map<string, ServerAccount>();
  /** Emits after any change, with the record if the change was an upload. */
  readonly changes = new ListenerSet<StoredRecord | null>();
  private readonly refundedPurchaseIds = new Set<string>();

  constructor(public now: number) {}

  /** Also purges the expired tombstones. */
  advanceDays(dayCount: number): void {
    this.now += dayCount * millisecondsInDay;
    for (const uid of this.accounts.keys()) {
      this.removeRecords(
        uid,
        ({ fields, syncedAt }) =>
          fields.deletedAt !== null && getTombstoneExpiry(syncedAt) <= this.now,
      );
    }
  }

  removeRecords(uid: string, shouldRemove: (record: StoredRecord) => boolean): void {
    for (const records of Object.values(this.accounts.get(uid)?.records ?? {})) {
      [...records.values()].filter(shouldRemove).forEach(({ id }) => records.delete(id));
    }
  }

  exchangeToken(token: string): string {
    const [, loginName] = /^test-login:(.+)$/.exec(token) ?? [];
    if (loginName === undefined) {
      throw createCallableError('token_refused');
    }
    const [uid = createUuid()] =
      [...this.accounts].find(([, account]) => account.loginName === loginName) ?? [];
    if (!this.accounts.has(uid)) {
      const records = {
        cuttings: new Map(),
        events: new Map(),
        photos: new Map(),
        reminders: new Map(),
      };
      this.accounts.set(uid, { loginName, records, purchaseIds: new Set() });
    }
    return uid;
  }

  writeRecord(uid: string, collection: CollectionName, record: PortableRecord): boolean {
    const records = this.accounts.get(uid)?.records[collection];
    const stored = records?.get(record.id)?.fields;
    const fields = { ...stored, ...record };
    const isAllowed =
      hasValidFields(collection, fields) &&
      record.updatedAt <= this.now + MAX_CLOCK_LEAD_MS &&
      (!stored || isAllowedReplacement(fields, stored));
    if (!records || !isAllowed) {
      return false;
    }
    this.now += 1;
    const storedRecord = { id: record.id, syncedAt: this.now, fields };
    records.set(record.id, storedRecord);
    this.changes.emit(storedRecord);
    return true;
  }

  verifyPurchase(uid: string, purchaseToken: string): void {
    const [, purchaseId, refundSuffix] =
      /^test-purchase:([^:]+)(:refunded)?$/.exec(purchaseToken) ?? [];
    if (purchaseId === undefined) {
      throw createCallableError('token_refused');
    }
    if (refundSuffix) {
      this.refundedPurchaseIds.add(purchaseId);
    } else if (this.refundedPurchaseIds.has(purchaseId)) {
      throw createCallableError('purchase_refunded');
    }
    this.accounts.get(uid)?.purchaseIds.add(purchaseId);
    this.changes.emit(null);
  }

  isUnlocked(uid: string): boolean {
    const purchaseIds = this.accounts.get(uid)?.purchaseIds ?? [];
    return [...purchaseIds].some(id => !this.refundedPurchaseIds.has(id));
  }

  deleteAccount(uid: string): void {
    this.accounts.delete(uid);
    this.changes.emit(null);
  }
}
