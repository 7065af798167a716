import { FakeIdentity } from '../../../dev/fakes/FakeIdentity';
import { addCutting, getAggregate, unlockApp } from '../../../dev/testing/cuttings';
import { MemoryEnvironment } from '../../../dev/testing/sync/MemoryEnvironment';
import { launchDevice, SyncDevice } from '../../../dev/testing/sync/SyncDevice';
import { updateDocument } from '../../store/documents/documentThunks';
import { selectIsUnlocked } from '../../store/purchase/purchaseSelectors';
import { LISTENER_TIMEOUT_MS } from '../RecordListeners';
import { getRetryDelay } from '../retryDelay';
import { setSyncEnabled } from '../syncThunks';
import { launchPair, renameCutting } from './syncFixtures';

let environment: MemoryEnvironment;

beforeEach(() => {
  environment = new MemoryEnvironment();
});

afterEach(() => jest.useRealTimers());

function createDevice(identity = new FakeIdentity()) {
  const backend = environment.createBackend();
  return { backend, device: new SyncDevice(environment, identity, backend) };
}

describe('identity', () => {
  it('keeps working locally when the function refuses, and uploads nothing anonymously', async () => {
    const { backend, device } = createDevice();
    backend.functionFaults.error = new Error('Refused');
    await device.launch();
    await addCutting(device);

    await device.waitForError('identity_unavailable');

    expect(backend.hasSignedInAnonymously).toBe(true);
    expect(device.backend.uploadCount).toBe(0);
    expect(device.store.getState().syncStatus.isActive).toBe(false);
  });

  it('starts when the user signs in to iCloud', async () => {
    const { device } = createDevice(new FakeIdentity(null));
    await device.launch();
    await device.waitForError('identity_unavailable');

    device.services.identity.switchAccount('grower');
    await device.waitForSync();

    expect(device.meta.lastError).toBeNull();
  });

  it('reuses the stored session at the next launch', async () => {
    const device = await launchDevice(environment);

    await (await device.launch()).waitForSync();

    expect(device.services.identity.tokenRequestCount).toBe(1);
  });

  it('checks the account on resume, before photos are mirrored', async () => {
    const { first } = await launchPair(environment);
    first.services.identity.loginName = 'someone else';

    first.services.device.emitResume();

    expect(first.store.getState().syncStatus.isActive).toBe(false);
    await first.waitForError('account_changed');
  });

  it('withdraws the question when the owner signs in again', async () => {
    const { first } = await launchPair(environment);
    const { identity } = first.services;
    const ownerLoginName = identity.loginName;
    identity.switchAccount('someone else');
    await first.waitUntil(state => state.syncStatus.decision);

    identity.switchAccount(ownerLoginName);
    await first.waitForSync();

    expect(first.store.getState().syncStatus.decision).toBeNull();
  });

  it('asks before uploading synced records whose owner is no longer stored', async () => {
    const { first } = await launchPair(environment);
    first.stop();
    first.services.storage.values.set('snipling/document/syncMeta', '{corrupt');
    first.services.identity.loginName = 'someone else';

    await (await first.launch()).waitForError('account_changed');

    expect(environment.server.accounts.size).toBe(1);
  });

  it('requests no token where that needs consent, until the user turns sync on', async () => {
    const { device } = createDevice(new FakeIdentity('grower', true));
    await device.launch();
    await device.waitUntil(() => device.meta.hasSignedInAnonymously);
    expect(device.services.identity.tokenRequestCount).toBe(0);

    await device.store.dispatch(setSyncEnabled(true));
    await device.waitForSync();

    expect(device.services.identity.tokenRequestCount).toBe(1);
  });

  it('shows no consent sheet at launch after the user dismissed it', async () => {
    const { device } = createDevice(new FakeIdentity(null, true));
    await device.launch();
    await device.store.dispatch(setSyncEnabled(true));
    await device.waitForError('sign_in_required');
    await device.store.dispatch(updateDocument('syncMeta', { lastError: null }));

    await (await device.launch()).waitForError('sign_in_required');

    expect(device.services.identity.tokenRequestCount).toBe(1);
  });

  it('does not connect at launch while sync is off', async () => {
    const device = await launchDevice(environment);
    await device.store.dispatch(setSyncEnabled(false));
    const { connectionCount } = device.backend;

    await device.launch();

    expect(device.backend.connectionCount).toBe(connectionCount);
  });
});

describe('retries', () => {
  it('doubles the delay up to five minutes', () => {
    expect([0, 1, 2, 30].map(getRetryDelay)).toEqual([2_000, 4_000, 8_000, 300_000]);
  });

  it('uploads after the backoff once the server answers again', async () => {
    const { backend, device } = createDevice();
    await (await device.launch()).waitForSync();
    jest.useFakeTimers();
    backend.faults.error = new Error('Unreachable');
    const cuttingId = await addCutting(device);
    await device.waitForError('server_unreachable');

    backend.faults.error = null;
    await jest.advanceTimersByTimeAsync(getRetryDelay(0));
    await device.waitForSync();

    expect(await environment.listRecordIds(device.uid, 'cuttings')).toEqual([cuttingId]);
  });

  it('returns to the shortest delay after a completed transfer', async () => {
    const { backend, device } = createDevice();
    await (await device.launch()).waitForSync();
    jest.useFakeTimers();

    for (const expectedCount of [1, 2]) {
      backend.faults.error = new Error('Unreachable');
      device.advanceClock(1);
      await addCutting(device);
      await device.waitForError('server_unreachable');
      backend.faults.error = null;
      await jest.advanceTimersByTimeAsync(getRetryDelay(0));

      expect(await environment.listRecordIds(device.uid, 'cuttings')).toHaveLength(expectedCount);
    }
  });

  it('reports no completed sync, and then an error, while the listeners stay stale', async () => {
    jest.useFakeTimers();
    const { device } = createDevice();
    device.backend.areListenersStale = true;
    await device.launch();

    await jest.advanceTimersByTimeAsync(LISTENER_TIMEOUT_MS);

    expect(device.meta).toMatchObject({ lastSyncAt: null, lastError: 'server_unreachable' });
  });

  it('uploads nothing while the listeners are stale', async () => {
    jest.useFakeTimers();
    const { device } = createDevice();
    device.backend.areListenersStale = true;
    await addCutting(await device.launch());

    await jest.advanceTimersByTimeAsync(LISTENER_TIMEOUT_MS);

    expect(device.backend.uploadCount).toBe(0);
  });

  it('reports a full disk, and downloads the record once there is space', async () => {
    const { first, second, cuttingId } = await launchPair(environment);
    second.services.storage.writeFaults.error = new Error('ENOSPC');
    await renameCutting(first, cuttingId, 'Hoya');
    await second.waitForError('storage_failed');

    second.services.storage.writeFaults.error = null;
    await second.syncNow();

    expect(second.getPlantNames()).toEqual(['Hoya']);
  });

  it('uploads an edit that was made during the upload of the same record', async () => {
    const { first, second, cuttingId } = await launchPair(environment);
    first.backend.afterUpload = () => {
      first.backend.afterUpload = () => {};
      return renameCutting(first, cuttingId, 'Second edit');
    };

    await renameCutting(first, cuttingId, 'First edit');
    await first.waitForSync();
    await second.syncNow();

    expect(second.getPlantNames()).toEqual(['Second edit']);
  });

  it('adopts a newer version that it learns of from a refusal', async () => {
    const { first, cuttingId } = await launchPair(environment);
    const records = environment.server.accounts.get(first.uid)?.records.cuttings;
    const stored = records?.get(cuttingId);
    // A change that no listener reports.
    Object.assign(stored?.fields ?? {}, { parentPlant: 'Newer', updatedAt: environment.getNow() });

    await renameCutting(first, cuttingId, 'Older');
    await first.waitForSync();

    expect(getAggregate(first, cuttingId).cutting.parentPlant).toBe('Newer');
    expect(first.meta.lastError).toBeNull();
  });
});

describe('purchase reports', () => {
  it('sends a receipt once across launches', async () => {
    const device = await launchDevice(environment);
    await unlockApp(device);
    await device.waitUntil(() => device.meta.reportedPurchaseKey);

    await (await device.launch()).waitForSync();

    expect(device.backend.purchaseReportCount).toBe(1);
  });

  it('sends a receipt again when the store no longer lists it', async () => {
    const device = await launchDevice(environment);
    await unlockApp(device);
    await device.waitUntil(() => device.meta.reportedPurchaseKey);

    await device.store.dispatch(updateDocument('entitlement', { status: 'not_owned' }));
    await device.waitUntil(() => device.meta.reportedPurchaseKey?.startsWith('not_owned'));

    expect(device.backend.purchaseReportCount).toBe(2);
  });

  it('keeps the unlock and syncs records while verification is unreachable', async () => {
    const { backend, device } = createDevice();
    await (await device.launch()).waitForSync();
    backend.functionFaults.error = new Error('Unreachable');

    await unlockApp(device);
    const cuttingId = await addCutting(device);
    await device.waitForSync();

    expect(selectIsUnlocked(device.store.getState())).toBe(true);
    expect(await environment.listRecordIds(device.uid, 'cuttings')).toEqual([cuttingId]);
  });
});
