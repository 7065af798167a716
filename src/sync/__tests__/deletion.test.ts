import type { FakePhotoMirror } from '../../../dev/fakes/FakePhotoMirror';
import { addCutting, getAggregate } from '../../../dev/testing/cuttings';
import { MemoryEnvironment } from '../../../dev/testing/sync/MemoryEnvironment';
import { launchDevice, SyncDevice } from '../../../dev/testing/sync/SyncDevice';
import { isLive } from '../../domain/records';
import { createExportUri } from '../../store/backup/temporaryFiles';
import { selectPreferences, updatePreferences } from '../../store/documents/documentThunks';
import { deleteCutting, deleteEvent, logEvent } from '../../store/library/cuttingThunks';
import { updateAggregates } from '../../store/library/updateAggregates';
import { addPhotos, pickPhotos } from '../../store/photos/photoThunks';
import { selectIsDeletionPending } from '../../store/syncStatus/syncSelectors';
import { deleteAllData } from '../deleteAllData';
import { setSyncEnabled } from '../syncThunks';
import {
  createMemoryDevice,
  launchPair,
  MINUTE_MS,
  renameCutting,
  restoreAggregate,
  syncInOrder,
  type DevicePair,
} from './syncFixtures';

let environment: MemoryEnvironment;

beforeEach(() => {
  environment = new MemoryEnvironment();
});

/** Writes are serialised, so an empty one resolves after a purge that has started. */
function waitForPurge(device: SyncDevice): Promise<void> {
  return device.store.dispatch(updateAggregates(() => []));
}

function advanceDays(dayCount: number, ...devices: SyncDevice[]): void {
  environment.server.advanceDays(dayCount);
  devices.forEach(device => device.services.clock.setNow(environment.getNow()));
}

async function addPhoto({ store }: SyncDevice, cuttingId: string): Promise<void> {
  await store.dispatch(addPhotos(cuttingId, await store.dispatch(pickPhotos('camera'))));
}

describe('the local purge', () => {
  it.each([
    [29, 3],
    [30, 0],
  ])('without sync, %i days after a deletion leaves %i tombstones', async (dayCount, count) => {
    const device = new SyncDevice(environment);
    device.services.syncBackend = null;
    await device.launch();
    await device.store.dispatch(deleteCutting(await addCutting(device)));

    advanceDays(dayCount, device);
    await waitForPurge(device);

    expect(device.getRecords()).toHaveLength(count);
  });

  it.each([
    [29, 3],
    [30, 0],
  ])('with sync, %i days after the upload leaves %i tombstones', async (dayCount, count) => {
    const { first, cuttingId } = await launchPair(environment);
    await first.store.dispatch(deleteCutting(cuttingId));
    await first.waitForSync();

    advanceDays(dayCount, first);
    await first.waitForSync();
    await waitForPurge(first);

    expect(first.getRecords()).toHaveLength(count);
  });

  it('keeps a tombstone until it is uploaded', async () => {
    const { first, second, cuttingId } = await launchPair(environment);
    first.setOnline(false);
    await first.store.dispatch(deleteCutting(cuttingId));
    advanceDays(40, first, second);
    await first.launch();

    await syncInOrder(first, second);

    expect(second.getPlantNames()).toEqual([]);
  });

  it('tombstones an event that was logged on a cutting that is purged', async () => {
    const { first, second, cuttingId } = await launchPair(environment);
    second.setOnline(false);
    await second.store.dispatch(logEvent(cuttingId, { type: 'new_leaf' }));
    await first.store.dispatch(deleteCutting(cuttingId));
    await syncInOrder(first, second);
    expect(first.getRecords().filter(isLive)).toHaveLength(1);

    advanceDays(32, first, second);
    await syncInOrder(first, second);

    expect(second.getRecords()).toMatchObject([
      { type: 'new_leaf', deletedAt: expect.any(Number) },
    ]);
  });

  it('accepts a restored cutting whose tombstone only the server has purged', async () => {
    const { first, second, cuttingId } = await launchPair(environment);
    const backup = getAggregate(first, cuttingId);
    await first.store.dispatch(deleteCutting(cuttingId));
    await syncInOrder(first, second);
    second.setOnline(false);
    advanceDays(32, first, second);
    await first.waitForSync();

    await restoreAggregate(first, backup);
    await syncInOrder(first, second);

    expect(second.getPlantNames()).toEqual(['Pothos']);
  });
});

describe('a deletion that a later edit overrules', () => {
  async function deleteThenEdit({ first, second, cuttingId }: DevicePair): Promise<void> {
    second.setOnline(false);
    first.advanceClock(MINUTE_MS);
    await first.store.dispatch(deleteCutting(cuttingId));
    second.advanceClock(2 * MINUTE_MS);
    await renameCutting(second, cuttingId, 'Edited');
    await syncInOrder(first, second);
  }

  it('does not restore an event that was deleted before the cutting', async () => {
    const pair = await launchPair(environment);
    const { first, cuttingId } = pair;
    await first.store.dispatch(logEvent(cuttingId, { type: 'new_leaf' }));
    const eventId = getAggregate(first, cuttingId).events[0]?.id ?? '';
    await first.store.dispatch(deleteEvent(cuttingId, eventId));

    await deleteThenEdit(pair);

    expect(getAggregate(first, cuttingId).events.map(isLive)).toEqual([false]);
  });

  it('does not restore a photo or its event, whose files are gone', async () => {
    const pair = await launchPair(environment);
    const { first, cuttingId } = pair;
    await addPhoto(first, cuttingId);

    await deleteThenEdit(pair);

    const { photos, events } = getAggregate(first, cuttingId);
    expect([...photos, ...events].map(isLive)).toEqual([false, false]);
  });
});

describe('delete all data', () => {
  async function launchWithMirroredPhoto(): Promise<SyncDevice> {
    const device = await launchDevice(environment);
    const cuttingId = await addCutting(device);
    await addPhoto(device, cuttingId);
    await device.waitUntil(() => getAggregate(device, cuttingId).photos[0]?.syncState !== 'local');
    return device;
  }

  it('removes the photo files from the phone and from iCloud, also while sync is off', async () => {
    const device = await launchWithMirroredPhoto();
    const { mediaStore } = device.services;
    await device.store.dispatch(setSyncEnabled(false));
    expect(mediaStore.mirror?.container.contentByPhotoId.size).toBe(1);

    await device.store.dispatch(deleteAllData());
    await device.waitUntil(state => !selectIsDeletionPending(state));

    expect(await mediaStore.listPhotoIds()).toEqual([]);
    expect(mediaStore.mirror?.container.contentByPhotoId.size).toBe(0);
  });

  it('clears iCloud at a later launch when it was unavailable', async () => {
    const device = await launchWithMirroredPhoto();
    const mirror = device.services.mediaStore.mirror as FakePhotoMirror;
    mirror.faults.error = new Error('iCloud is unavailable');
    await device.store.dispatch(deleteAllData());
    await device.waitForError('identity_unavailable');

    mirror.faults.error = null;
    await (await device.launch()).waitUntil(state => !selectIsDeletionPending(state));

    expect(mirror.container.contentByPhotoId.size).toBe(0);
  });

  it('removes an exported file', async () => {
    const { store, services } = await launchDevice(environment);
    await services.fileSystem.writeText(await store.dispatch(createExportUri('a.csv')), 'Pothos');

    await store.dispatch(deleteAllData());

    expect(services.fileSystem.listFiles()).toEqual([]);
  });

  it('resets only the preferences that describe the library', async () => {
    const { store } = await launchDevice(environment);
    await store.dispatch(updatePreferences({ theme: 'dark' }));
    const expectedPreferences = selectPreferences(store.getState());
    await store.dispatch(
      updatePreferences({
        dismissedQuarantineCount: 1,
        lastBackupAt: environment.getNow(),
        remindersResumeDate: '2099-01-01',
      }),
    );

    await store.dispatch(deleteAllData());

    expect(selectPreferences(store.getState())).toEqual(expectedPreferences);
  });

  it('stops waiting for an account deletion that finished after the app was killed', async () => {
    const { backend, device } = createMemoryDevice(environment);
    await (await device.launch()).waitForSync();
    const { uid } = device;
    backend.functionFaults.error = new Error('No response');
    await device.store.dispatch(deleteAllData());
    await device.waitForError('server_unreachable');
    environment.server.deleteAccount(uid);
    backend.sessionUid = null;

    await (await device.launch()).waitUntil(() => device.meta.lastError === null);

    expect(device.meta.pendingDeletionUid).toBeNull();
  });

  it('deletes the account at the next sign-in when the session was lost before the request', async () => {
    const { backend, device } = createMemoryDevice(environment);
    await (await device.launch()).waitForSync();
    const { uid } = device;
    device.setOnline(false);
    await device.store.dispatch(deleteAllData());
    backend.sessionUid = null;

    await device.store.dispatch(setSyncEnabled(true));
    device.setOnline(true);
    await device.waitForSync();

    expect(await environment.hasAccount(uid)).toBe(false);
  });

  it('tells the user when the photo files cannot be removed', async () => {
    const device = await launchWithMirroredPhoto();
    device.services.mediaStore.faults.error = new Error('EIO');

    await device.store.dispatch(deleteAllData());

    expect(device.store.getState().feedback.notice?.message).toBe(
      'Some data couldn’t be deleted. Try again.',
    );
  });
});
