import { doc, Timestamp, updateDoc, type DocumentData } from 'firebase/firestore';
import { COLLECTION_NAMES } from '../../../src/domain/records';
import { getTombstoneExpiry, MAX_CLOCK_LEAD_MS } from '../../../src/domain/serverContract';
import {
  createRecord,
  DAY_MS,
  disconnectAll,
  getOutcome,
  TestAccount,
  UPDATED_AT,
} from './rulesTestSetup';

const HOUR_MS = DAY_MS / 24;
const LESSER_DEVICE_ID = '11111111-1111-4111-8111-111111111111';
const GREATER_DEVICE_ID = 'aaaaaaaa-aaaa-4aaa-8aaa-aaaaaaaaaaaa';

const account = new TestAccount();
beforeAll(() => account.createUserDocument());
afterAll(disconnectAll);

function createTombstoneFields(expiresAt = getTombstoneExpiry(Date.now())) {
  return { deletedAt: UPDATED_AT, expiresAt: Timestamp.fromMillis(expiresAt) };
}

describe.each(COLLECTION_NAMES)('sync fields of %s', collectionName => {
  function writeNewRecord(fields: DocumentData) {
    return account.writeRecord(collectionName, createRecord(collectionName, fields));
  }

  async function storeRecord(fields: DocumentData = {}) {
    const record = createRecord(collectionName, fields);
    expect(await account.writeRecord(collectionName, record)).toBe('allowed');
    return record;
  }

  async function overwriteRecord(changes: DocumentData, storedFields: DocumentData = {}) {
    return account.writeRecord(collectionName, {
      ...(await storeRecord(storedFields)),
      ...changes,
    });
  }

  describe('last writer wins', () => {
    it.each([
      [
        'a later updatedAt from a lesser device id',
        'allowed',
        { updatedAt: UPDATED_AT + 1, updatedByDeviceId: LESSER_DEVICE_ID },
      ],
      [
        'an earlier updatedAt from a greater device id',
        'denied',
        { updatedAt: UPDATED_AT - 1, updatedByDeviceId: GREATER_DEVICE_ID },
      ],
      [
        'an equal updatedAt from a greater device id',
        'allowed',
        { updatedByDeviceId: GREATER_DEVICE_ID },
      ],
      [
        'an equal updatedAt from a lesser device id',
        'denied',
        { updatedByDeviceId: LESSER_DEVICE_ID },
      ],
      ['an identical retry', 'allowed', {}],
      ['different content under the stored version', 'denied', { futureField: 1 }],
    ])('%s is %s', async (_description, expectedOutcome, changes) => {
      expect(await overwriteRecord(changes)).toBe(expectedOutcome);
    });

    it('denies an earlier edit over a tombstone', async () => {
      const edit = { updatedAt: UPDATED_AT - 1, deletedAt: null, expiresAt: null };
      expect(await overwriteRecord(edit, createTombstoneFields())).toBe('denied');
    });

    it('allows a later edit over a tombstone', async () => {
      const edit = { updatedAt: UPDATED_AT + 1, deletedAt: null, expiresAt: null };
      expect(await overwriteRecord(edit, createTombstoneFields())).toBe('allowed');
    });

    it('denies a later version that has an invalid field', async () => {
      expect(await overwriteRecord({ updatedAt: UPDATED_AT + 1, isDirty: true })).toBe('denied');
    });
  });

  describe('updatedAt', () => {
    it('may be less than a day ahead', async () => {
      expect(await writeNewRecord({ updatedAt: Date.now() + MAX_CLOCK_LEAD_MS - HOUR_MS })).toBe(
        'allowed',
      );
    });

    it('may not be more than a day ahead', async () => {
      expect(await writeNewRecord({ updatedAt: Date.now() + MAX_CLOCK_LEAD_MS + HOUR_MS })).toBe(
        'denied',
      );
    });
  });

  describe('syncedAt', () => {
    it("may not come from the client's clock", async () => {
      expect(await writeNewRecord({ syncedAt: Timestamp.fromMillis(UPDATED_AT) })).toBe('denied');
    });

    it('may not be left unchanged by an update', async () => {
      const { id } = await storeRecord();
      const reference = doc(account.firestore, account.userPath, collectionName, id);
      expect(await getOutcome(updateDoc(reference, { updatedAt: UPDATED_AT + 1 }))).toBe('denied');
    });
  });

  describe('expiresAt', () => {
    it.each([
      [-25, 'denied'],
      [-23, 'allowed'],
      [23, 'allowed'],
      [25, 'denied'],
    ])('from a server time that is wrong by %i hours is %s', async (hourCount, expectedOutcome) => {
      const expiresAt = getTombstoneExpiry(Date.now() + hourCount * HOUR_MS);
      expect(await writeNewRecord(createTombstoneFields(expiresAt))).toBe(expectedOutcome);
    });

    it('is independent of the clock that set deletedAt', async () => {
      expect(await writeNewRecord({ ...createTombstoneFields(), updatedAt: 0, deletedAt: 0 })).toBe(
        'allowed',
      );
    });

    it('may change when a tombstone is retried', async () => {
      const retry = createTombstoneFields(getTombstoneExpiry(Date.now() + HOUR_MS));
      expect(await overwriteRecord(retry, createTombstoneFields())).toBe('allowed');
    });

    it('is required on a tombstone', async () => {
      expect(await writeNewRecord({ deletedAt: UPDATED_AT })).toBe('denied');
    });

    it('must be a Timestamp, the only type that a TTL policy applies to', async () => {
      expect(
        await writeNewRecord({ deletedAt: UPDATED_AT, expiresAt: getTombstoneExpiry(Date.now()) }),
      ).toBe('denied');
    });

    it('must be null on a live record', async () => {
      expect(await writeNewRecord({ ...createTombstoneFields(), deletedAt: null })).toBe('denied');
    });
  });

  it('denies a deletedAt that is not an instant', async () => {
    expect(await writeNewRecord({ ...createTombstoneFields(), deletedAt: true })).toBe('denied');
  });
});
