import { v4 as createUuid } from 'uuid';
import { generateLibrary, LIBRARY_SIZES } from '../../../dev/sampleData/generateLibrary';
import { addCutting, getAggregate, getReminder } from '../../../dev/testing/cuttings';
import { MemoryEnvironment } from '../../../dev/testing/sync/MemoryEnvironment';
import { launchDevice, SyncDevice } from '../../../dev/testing/sync/SyncDevice';
import { addCalendarDays } from '../../domain/calendar';
import { toPortableRecord } from '../../domain/portableRecords';
import { commitAction } from '../../store/library/commitAction';
import { deleteCutting, logEvent } from '../../store/library/cuttingThunks';
import { updateAggregates } from '../../store/library/updateAggregates';
import { RECONCILE_DELAY_MS } from '../../store/notifications/watchNotifications';
import type { SyncProgress } from '../../store/syncStatus/syncStatusSlice';
import { CURSOR_OVERLAP_MS } from '../cursors';
import { launchPair, MINUTE_MS, renameCutting, syncInOrder } from './syncFixtures';

let environment: MemoryEnvironment;

beforeEach(() => {
  environment = new MemoryEnvironment();
});

afterEach(() => jest.useRealTimers());

describe('a first upload', () => {
  const librarySize = { ...LIBRARY_SIZES.medium, activeCount: 2, archivedCount: 18 };

  async function uploadLibrary() {
    const device = await launchDevice(environment);
    const progressUpdates = new Set<SyncProgress | null>();
    device.store.subscribe(() => progressUpdates.add(device.store.getState().syncStatus.progress));
    await device.store.dispatch(
      updateAggregates(({ now }) => generateLibrary(librarySize, 1, now)),
    );
    await device.waitForSync();
    return { device, progressUpdates };
  }

  it('sends each record once', async () => {
    const { device } = await uploadLibrary();

    expect(device.backend.uploadCount).toBe(device.getRecords().length);
  });

  it('reports its progress', async () => {
    const { device, progressUpdates } = await uploadLibrary();

    expect([...progressUpdates]).toContainEqual({
      direction: 'upload',
      completedCount: 300,
      totalCount: device.getRecords().length,
    });
  });

  it('leaves nothing to download at the next launch', async () => {
    const { device } = await uploadLibrary();
    device.backend.resetCounts();

    await (await device.launch()).waitForSync();

    expect(device.backend.downloadCount).toBe(0);
  });
});

describe('a first download', () => {
  it('drops a cutting that was purged while it stayed interrupted', async () => {
    const first = await launchDevice(environment);
    await addCutting(first, { parentPlant: 'Kept' });
    const purgedId = await addCutting(first, { parentPlant: 'Purged' });
    await first.waitForSync();
    const second = new SyncDevice(environment, first.services.identity);
    await (await second.launch()).waitForCutting(purgedId);
    second.setOnline(false);
    expect(second.meta.caughtUpAt).toBeNull();
    await first.store.dispatch(deleteCutting(purgedId));
    await first.waitForSync();
    environment.server.advanceDays(32);

    await syncInOrder(second);

    expect(second.getPlantNames()).toEqual(['Kept']);
  });
});

describe('cursors', () => {
  it('downloads a write that became visible after a later one', async () => {
    const { second, cuttingId } = await launchPair(environment);
    second.setOnline(false);
    const cutting = toPortableRecord(getAggregate(second, cuttingId).cutting);
    environment.server.now = (second.meta.cursors.cuttings ?? 0) - CURSOR_OVERLAP_MS / 2;
    await environment.writeDocument(second.uid, 'cuttings', { ...cutting, id: createUuid() });

    await syncInOrder(second);

    expect(second.getPlantNames()).toEqual(['Pothos', 'Pothos']);
  });

  it('merges a snapshot from the cache without advancing the cursor', async () => {
    const { first, second, cuttingId } = await launchPair(environment);
    const { cursors } = second.meta;
    second.backend.areListenersStale = true;

    await renameCutting(first, cuttingId, 'Hoya');
    await second.waitUntil(() => second.getPlantNames().includes('Hoya'));
    await first.syncNow();

    expect(second.meta.cursors).toEqual(cursors);
  });

  it('downloads a cutting again after its stored value is quarantined', async () => {
    const { second, cuttingId } = await launchPair(environment);
    second.stop();
    second.services.storage.values.set(`snipling/cutting/${cuttingId}`, '{corrupt');

    await (await second.launch()).waitForSync();

    expect(second.getPlantNames()).toEqual(['Pothos']);
  });

  it('downloads a skipped record again after an app update', async () => {
    const { second } = await launchPair(environment);
    await environment.writeDocument(second.uid, 'events', { id: createUuid() });
    await second.waitForError('record_unreadable');
    await second.syncNow();
    Object.assign(second.services.device, { appVersion: '2.0.0' });
    second.backend.resetCounts();

    await (await second.launch()).waitForSync();

    expect(second.backend.downloadCount).toBe(4);
  });
});

describe('a merge', () => {
  it('shows an event that arrived before its cutting once the cutting arrives', async () => {
    const { first, second, cuttingId } = await launchPair(environment);
    await first.store.dispatch(logEvent(cuttingId, { type: 'new_leaf' }));
    const { cutting, events } = getAggregate(first, cuttingId);
    const newId = createUuid();
    const event = { ...events.map(toPortableRecord)[0], id: createUuid(), cuttingId: newId };

    await environment.writeDocument(first.uid, 'events', event);
    await second.syncNow();
    await environment.writeDocument(first.uid, 'cuttings', {
      ...toPortableRecord(cutting),
      id: newId,
    });
    await second.waitForCutting(newId);

    expect(getAggregate(second, newId).events).toMatchObject([event]);
  });

  it("schedules this device's notifications for the reminders that arrive", async () => {
    jest.useFakeTimers();
    const { first, second } = await launchPair(environment);

    await jest.advanceTimersByTimeAsync(RECONCILE_DELAY_MS);

    expect(second.services.notifier.listPending()).not.toEqual([]);
    expect(second.services.notifier.listPending()).toEqual(first.services.notifier.listPending());
  });

  it.each([
    ['first', false],
    ['last', true],
  ])('keeps the stage of an event against a later rename that syncs %s', async (_, isLast) => {
    const { first, second, cuttingId } = await launchPair(environment);
    [first, second].forEach(device => device.setOnline(false));
    await first.store.dispatch(logEvent(cuttingId, { type: 'first_roots' }));
    second.advanceClock(MINUTE_MS);
    await renameCutting(second, cuttingId, 'Hoya');

    await (isLast ? syncInOrder(first, second) : syncInOrder(second, first));

    expect(getAggregate(first, cuttingId).cutting).toMatchObject({ parentPlant: 'Hoya', stage: 4 });
    expect(second.getPortableRecords()).toEqual(first.getPortableRecords());
  });

  it("keeps a completion's due date against a later change of the reminder's time", async () => {
    const { first, second, cuttingId } = await launchPair(environment);
    const reminder = getReminder(second, cuttingId, 'water_change');
    environment.server.advanceDays(2);
    for (const device of [first, second]) {
      device.setOnline(false);
      device.services.clock.advanceDays(2);
    }
    await first.store.dispatch(logEvent(cuttingId, { type: 'water_change' }));
    second.advanceClock(MINUTE_MS);
    await second.store.dispatch(
      commitAction(() => ({ reminders: [{ ...reminder, timeOfDay: '18:00' }] })),
    );

    await syncInOrder(first, second);

    expect(getReminder(first, cuttingId, 'water_change')).toMatchObject({
      timeOfDay: '18:00',
      nextDueDate: addCalendarDays(reminder.nextDueDate, 2),
    });
  });
});
