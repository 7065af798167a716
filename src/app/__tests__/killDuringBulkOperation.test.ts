import { FakeStorage } from '../../../dev/fakes/FakeStorage';
import { addCuttings, getReminder } from '../../../dev/testing/cuttings';
import { addNoteEvents } from '../../../dev/testing/events';
import { launchApp } from '../../../dev/testing/launchApp';
import { MemoryEnvironment } from '../../../dev/testing/sync/MemoryEnvironment';
import { launchDevice, SyncDevice } from '../../../dev/testing/sync/SyncDevice';
import { selectStoredAggregates } from '../../store/library/librarySelectors';
import { PAGE_RECORD_COUNT } from '../../store/persistence/aggregateCodec';
import { KEY_PREFIXES } from '../../store/persistence/storageKeys';
import { pauseAllReminders, resumeAllReminders } from '../../store/reminders/holidayThunks';
import { deleteAllData } from '../../sync/deleteAllData';

/**
 * Calls `runCase` with a `mutationCount` of 0, 1, 2 and so on, while it resolves to true, which
 * means that the operation was killed.
 */
async function repeatForEachWrite(runCase: (mutationCount: number) => Promise<boolean>) {
  let mutationCount = 0;
  while (await runCase(mutationCount)) {
    mutationCount += 1;
  }
  expect(mutationCount).toBeGreaterThan(2);
}

/** Dispatches `thunk` with storage that stops after `mutationCount` entries, then launches again. */
async function runUntilKilled(app, thunk, mutationCount) {
  const { storage } = app.services;
  storage.remainingMutationCount = mutationCount;
  await app.store.dispatch(thunk);
  const wasKilled = storage.remainingMutationCount === 0;
  app.stop();
  // A copy, so that a write which the stopped app still has queued cannot reach the next launch.
  const nextApp = await launchApp({
    ...app.services,
    storage: new FakeStorage(new Map(storage.values)),
  });
  return { wasKilled, nextApp };
}

describe('deleting all data, killed at any storage write', () => {
  async function killDeletion(mutationCount) {
    const app = await launchApp();
    const [cuttingId] = await addCuttings(app, 2);
    await addNoteEvents(app, cuttingId, PAGE_RECORD_COUNT);
    const aggregatesBefore = selectStoredAggregates(app.store.getState());
    return { aggregatesBefore, ...(await runUntilKilled(app, deleteAllData(), mutationCount)) };
  }

  it('leaves each cutting whole or absent', () =>
    repeatForEachWrite(async mutationCount => {
      const { aggregatesBefore, nextApp, wasKilled } = await killDeletion(mutationCount);

      expect(aggregatesBefore).toEqual(
        expect.arrayContaining([...selectStoredAggregates(nextApp.store.getState())]),
      );
      return wasKilled;
    }));

  it('finishes when it is repeated', () =>
    repeatForEachWrite(async mutationCount => {
      const { nextApp, wasKilled } = await killDeletion(mutationCount);

      await nextApp.store.dispatch(deleteAllData());

      const recordKeys = [...nextApp.services.storage.values.keys()].filter(
        key => key.startsWith(KEY_PREFIXES.head) || key.startsWith(KEY_PREFIXES.page),
      );
      expect(recordKeys).toEqual([]);
      return wasKilled;
    }));
});

it('finishes resuming all reminders when it is repeated after a kill at any storage write', () =>
  repeatForEachWrite(async mutationCount => {
    const app = await launchApp();
    const cuttingIds = await addCuttings(app, 2);
    await app.store.dispatch(pauseAllReminders('2027-03-20'));
    app.services.clock.advanceDays(9);
    const { nextApp, wasKilled } = await runUntilKilled(app, resumeAllReminders(), mutationCount);

    await nextApp.store.dispatch(resumeAllReminders());

    const dueDates = cuttingIds.map(id => getReminder(nextApp, id, 'water_change').nextDueDate);
    expect(dueDates).toEqual(['2027-03-10', '2027-03-10']);
    return wasKilled;
  }));

it('resumes a first download after a kill at any storage write', async () => {
  const environment = new MemoryEnvironment();
  const sourceDevice = await launchDevice(environment);
  const [cuttingId] = await addCuttings(sourceDevice, 2);
  await addNoteEvents(sourceDevice, cuttingId, PAGE_RECORD_COUNT);
  await sourceDevice.waitForSync();

  await repeatForEachWrite(async mutationCount => {
    const device = new SyncDevice(environment, sourceDevice.services.identity);
    const { storage } = device.services;
    storage.remainingMutationCount = mutationCount;
    await device.launch();
    await device.waitUntil(
      ({ syncStatus }) => storage.remainingMutationCount === 0 || syncStatus.phase === 'idle',
    );
    const wasKilled = storage.remainingMutationCount === 0;
    device.stop();
    storage.remainingMutationCount = Infinity;

    await (await device.launch()).waitForSync();

    expect(device.getPortableRecords()).toEqual(sourceDevice.getPortableRecords());
    device.stop();
    return wasKilled;
  });
});
