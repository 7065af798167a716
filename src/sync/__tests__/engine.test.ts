import { addCutting, getAggregate, unlockApp } from '../../../dev/testing/cuttings';
import { MemoryEnvironment } from '../../../dev/testing/sync/MemoryEnvironment';
import { launchDevice } from '../../../dev/testing/sync/SyncDevice';
import { updateDocument } from '../../store/documents/documentThunks';
import { selectIsUnlocked } from '../../store/purchase/purchaseSelectors';
import { LISTENER_TIMEOUT_MS } from '../RecordListeners';
import { getRetryDelay } from '../retryDelay';
import { createMemoryDevice, launchPair, renameCutting } from './syncFixtures';

let environment: MemoryEnvironment;

beforeEach(() => {
  environment = new MemoryEnvironment();
});

afterEach(() => jest.useRealTimers());

describe('retries', () => {
  it('doubles the delay up to five minutes', () => {
    expect([0, 1, 2, 30].map(getRetryDelay)).toEqual([2_000, 4_000, 8_000, 300_000]);
  });

  it('uploads after the backoff once the server answers again', async () => {
    const { backend, device } = createMemoryDevice(environment);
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
    const { backend, device } = createMemoryDevice(environment);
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
    const { device } = createMemoryDevice(environment);
    device.backend.areListenersStale = true;
    await device.launch();

    await jest.advanceTimersByTimeAsync(LISTENER_TIMEOUT_MS);

    expect(device.meta).toMatchObject({ lastSyncAt: null, lastError: 'server_unreachable' });
  });

  it('uploads nothing while the listeners are stale', async () => {
    jest.useFakeTimers();
    const { device } = createMemoryDevice(environment);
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
    const { backend, device } = createMemoryDevice(environment);
    await (await device.launch()).waitForSync();
    backend.functionFaults.error = new Error('Unreachable');

    await unlockApp(device);
    const cuttingId = await addCutting(device);
    await device.waitForSync();

    expect(selectIsUnlocked(device.store.getState())).toBe(true);
    expect(await environment.listRecordIds(device.uid, 'cuttings')).toEqual([cuttingId]);
  });
});
