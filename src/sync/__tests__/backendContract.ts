import { v4 as createUuid } from 'uuid';
import type { SyncEnvironment } from '../../../dev/testing/sync/SyncEnvironment';
import type { PortableRecord } from '../../domain/portableRecords';
import { UNLOCK_PRODUCT_ID } from '../../domain/product';
import { getServerErrorReason, MAX_CLOCK_LEAD_MS } from '../../domain/serverContract';
import type {
  Observer,
  RemoteAccount,
  RemoteSnapshot,
  SyncConnection,
} from '../../services/SyncBackend';

const DEVICE_ID = '55555555-5555-4555-8555-555555555555';

/**
 * Calls `write` once the listener has reported its initial value, and resolves to the first value
 * that satisfies `predicate`. The emulator can lose a write that commits while a listener starts.
 */
async function observeWrite<Value>(
  subscribe: (observer: Observer<Value>) => unknown,
  write: () => Promise<unknown>,
  predicate: (value: Value) => boolean,
): Promise<Value> {
  let pendingWrite: Promise<unknown> | undefined;
  const matchingValue = await new Promise<Value>((resolve, reject) => {
    subscribe({
      next(value) {
        pendingWrite ??= write().catch(reject);
        if (predicate(value)) {
          resolve(value);
        }
      },
      error: reject,
    });
  });
  await pendingWrite;
  return matchingValue;
}

function createPurchase(purchaseToken: string) {
  return { store: 'app_store' as const, productId: UNLOCK_PRODUCT_ID, purchaseToken };
}

export function describeBackendContract(environment: SyncEnvironment): void {
  const connections: SyncConnection[] = [];
  let loginName: string;
  let connection: SyncConnection;
  let uid: string;
  let account: RemoteAccount;

  async function connect(backend = environment.createBackend()): Promise<SyncConnection> {
    const newConnection = await backend.connect();
    connections.push(newConnection);
    return newConnection;
  }

  function signIn(target: SyncConnection, name = loginName): Promise<string> {
    return target.signIn({ provider: 'icloud', token: `test-login:${name}` });
  }

  function createPhoto(fields: object = {}): PortableRecord<'photos'> {
    return {
      id: createUuid(),
      updatedAt: environment.getNow(),
      updatedByDeviceId: DEVICE_ID,
      deletedAt: null,
      cuttingId: createUuid(),
      localUri: 'photo.jpg',
      width: 4,
      height: 3,
      takenAt: 0,
      ...fields,
    };
  }

  async function fetchIds(since: number): Promise<string[]> {
    const ids: string[] = [];
    await account.fetchRecordPages('photos', since, async records => {
      ids.push(...records.map(({ id }) => id));
    });
    return ids;
  }

  describe('backend contract', () => {
    beforeEach(async () => {
      loginName = createUuid();
      connection = await connect();
      uid = await signIn(connection);
      account = connection.getAccount(uid);
    });

    afterEach(() => connections.splice(0).forEach(opened => opened.close()));

    it('gives one identity the same uid on two devices', async () => {
      expect(await signIn(await connect())).toBe(uid);
    });

    it('reports no session uid for an anonymous user', async () => {
      const anonymous = await connect();
      await anonymous.signInAnonymously();

      expect(anonymous.getSessionUid()).toBeNull();
    });

    it('keeps the session for the next connection', async () => {
      const backend = environment.createBackend();
      await signIn(await connect(backend));

      const next = await connect(backend);

      expect(await next.getAccount(uid).countRecords('photos')).toBe(0);
    });

    it('refuses an invalid identity token with a reason', async () => {
      const reason = await connection
        .signIn({ provider: 'icloud', token: 'invalid' })
        .catch(getServerErrorReason);

      expect(reason).toBe('token_refused');
    });

    it('returns a server time that is not ahead of the server', async () => {
      const serverTime = (await connection.fetchServerTime()) ?? 0;
      const lagMs = environment.getNow() - serverTime;

      expect(lagMs).toBeGreaterThanOrEqual(0);
      expect(lagMs).toBeLessThan(60_000);
    });

    it('returns an uploaded record with its unknown fields and without the sync fields', async () => {
      const photo = createPhoto({ laterField: 'kept' });
      await account.uploadRecord('photos', photo);

      expect((await account.fetchRecord('photos', photo.id))?.fields).toEqual(photo);
    });

    it('returns null for a missing record', async () => {
      expect(await account.fetchRecord('photos', createUuid())).toBeNull();
    });

    it.each([
      ['an identical retry', 0, {}, 'stored'],
      ['a newer version', 1, { width: 8 }, 'stored'],
      ['a tombstone', 1, { deletedAt: 5 }, 'stored'],
      [
        'a tie with a greater device id',
        0,
        { updatedByDeviceId: `6${DEVICE_ID.slice(1)}` },
        'stored',
      ],
      [
        'a tie with a lesser device id',
        0,
        { updatedByDeviceId: `4${DEVICE_ID.slice(1)}` },
        'refused',
      ],
      ['an older version', -1, {}, 'refused'],
      ['other content under the same version', 0, { width: 8 }, 'refused'],
      ['an invalid field', 1, { width: -1 }, 'refused'],
      ['a device-local field', 1, { isDirty: true }, 'refused'],
      ['a time two days ahead', 2 * MAX_CLOCK_LEAD_MS, {}, 'refused'],
    ])('answers %s', async (_description, offsetMs, fields, expectedResult) => {
      const photo = createPhoto();
      await account.uploadRecord('photos', photo);

      const update = { ...photo, updatedAt: photo.updatedAt + offsetMs, ...fields };

      expect(await account.uploadRecord('photos', update)).toBe(expectedResult);
    });

    it('refuses a write to another account', async () => {
      const stranger = await connect();
      await signIn(stranger, createUuid());

      expect(await stranger.getAccount(uid).uploadRecord('photos', createPhoto())).toBe('refused');
    });

    it('pages through every record once', async () => {
      const photos = Array.from({ length: 110 }, () => createPhoto());
      await Promise.all(photos.map(photo => environment.writeDocument(uid, 'photos', photo)));

      expect((await fetchIds(0)).sort()).toEqual(photos.map(({ id }) => id).sort());
    });

    it('omits the records that were uploaded before `since`', async () => {
      const photo = createPhoto();
      await account.uploadRecord('photos', photo);
      const syncedAt = (await account.fetchRecord('photos', photo.id))?.syncedAt ?? 0;

      expect([await fetchIds(syncedAt - 1), await fetchIds(syncedAt + 1)]).toEqual([
        [photo.id],
        [],
      ]);
    });

    it("reports another device's upload to a listener", async () => {
      const other = await connect();
      await signIn(other);
      const photo = createPhoto();

      const snapshot = await observeWrite<RemoteSnapshot>(
        observer => account.subscribeToRecords('photos', 0, observer),
        () => other.getAccount(uid).uploadRecord('photos', photo),
        ({ records }) => records.length > 0,
      );

      expect(snapshot.records.map(({ fields }) => fields)).toEqual([photo]);
    });

    it('reports the unlock after a purchase is verified', async () => {
      const isUnlocked = await observeWrite<boolean>(
        observer => account.subscribeToUnlock(observer),
        () => connection.verifyPurchase(createPurchase(`test-purchase:${createUuid()}`)),
        Boolean,
      );

      expect(isUnlocked).toBe(true);
    });

    it('refuses the earlier receipt of a refunded purchase', async () => {
      const token = `test-purchase:${createUuid()}`;
      await connection.verifyPurchase(createPurchase(`${token}:refunded`));

      const reason = await connection
        .verifyPurchase(createPurchase(token))
        .catch(getServerErrorReason);

      expect(reason).toBe('purchase_refunded');
    });

    it('signs out after deleting the account', async () => {
      await connection.deleteAccount(uid);

      expect(connection.getSessionUid()).toBeNull();
    });

    it('tells another device that the account is deleted', async () => {
      const other = await connect();
      await signIn(other);

      await other.deleteAccount(uid);

      expect(await account.checkExistence()).toBe(false);
      expect(await connection.fetchServerTime()).toBeNull();
    });

    it('resolves the deletion of an account that is already deleted', async () => {
      const other = await connect();
      await signIn(other);
      await other.deleteAccount(uid);

      await expect(connection.deleteAccount(uid)).resolves.toBeUndefined();
    });

    it('rejects an upload that is pending when the connection closes', async () => {
      const upload = account.uploadRecord('photos', createPhoto());

      connection.close();

      await expect(upload).rejects.toThrow('closed');
    });
  });
}
