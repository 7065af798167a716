import type { FakePhotoMirror } from '../../../dev/fakes/FakePhotoMirror';
import { addCutting, getAggregate } from '../../../dev/testing/cuttings';
import { MemoryEnvironment } from '../../../dev/testing/sync/MemoryEnvironment';
import { launchDevice, SyncDevice } from '../../../dev/testing/sync/SyncDevice';
import { isLive } from '../../domain/records';
import { deleteCutting, logEvent } from '../../store/library/cuttingThunks';
import { updateAggregates } from '../../store/library/updateAggregates';
import { addPhotos, pickPhotos } from '../../store/photos/photoThunks';
import { selectIsDeletionPending } from '../../store/syncStatus/syncSelectors';
import { deleteAllData } from '../deleteAllData';
import { setSyncEnabled } from '../syncThunks';
import { launchPair, restoreAggregate, syncInOrder } from './syncFixtures';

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

describe('delete all data', () => {
  async function launchWithMirroredPhoto(): Promise<SyncDevice> {
    const device = await launchDevice(environment);
    const cuttingId = await addCutting(device);
    await device.store.dispatch(
      addPhotos(cuttingId, await device.store.dispatch(pickPhotos('camera'))),
    );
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

  it('tells the user when the photo files cannot be removed', async () => {
    const device = await launchWithMirroredPhoto();
    device.services.mediaStore.faults.error = new Error('EIO');

    await device.store.dispatch(deleteAllData());

    expect(device.store.getState().feedback.notice?.message).toBe(
      'Some data couldn’t be deleted. Try again.',
    );
  });
});
