import {
  createBackupZip,
  getPortableRecords,
  planRestoreFromZip,
  restoreFromZip,
} from '../../../../dev/testing/backups';
import {
  addCutting,
  addCuttings,
  getAggregate,
  getReminder,
  unlockApp,
} from '../../../../dev/testing/cuttings';
import { launchApp, type TestApp } from '../../../../dev/testing/launchApp';
import { getPendingTasks } from '../../../../dev/testing/notifications';
import { createChangeCounts } from '../../../domain/backupMerge';
import { FREE_ACTIVE_LIMIT } from '../../../domain/product';
import { commitCuttingAction } from '../../library/commitAction';
import { archiveCutting, deleteCutting, deleteEvent, logEvent } from '../../library/cuttingThunks';
import { selectActiveCount, selectAggregate } from '../../library/librarySelectors';
import { selectIsUnlocked } from '../../purchase/purchaseSelectors';

async function createBackupOfOneCutting() {
  const app = await launchApp();
  const cuttingId = await addCutting(app);
  return { app, cuttingId, zip: await createBackupZip(app) };
}

async function setLabel(app: TestApp, cuttingId: string, label: string): Promise<void> {
  app.services.clock.advanceDays(1);
  await app.store.dispatch(
    commitCuttingAction(cuttingId, ({ cutting }) => ({ cuttings: [{ ...cutting, label }] })),
  );
}

it('keeps the timestamps of an added record, and marks it as never acknowledged', async () => {
  const { app, cuttingId, zip } = await createBackupOfOneCutting();
  const targetApp = await launchApp();
  targetApp.services.clock.advanceDays(5);

  await restoreFromZip(targetApp, zip);

  expect(getAggregate(targetApp, cuttingId).cutting).toEqual({
    ...getAggregate(app, cuttingId).cutting,
    isDirty: true,
    acknowledgedAt: null,
    restoredAt: targetApp.services.clock.getNow(),
  });
});

it('writes nothing when the same backup is restored twice', async () => {
  const { zip } = await createBackupOfOneCutting();
  const targetApp = await launchApp();
  await restoreFromZip(targetApp, zip);
  const storedValues = new Map(targetApp.services.storage.values);
  targetApp.services.clock.advanceDays(1);

  const { changes } = await restoreFromZip(targetApp, zip);

  expect(changes).toEqual(createChangeCounts());
  expect(targetApp.services.storage.values).toEqual(storedValues);
});

it('keeps an edit that is newer than the backup', async () => {
  const { app, cuttingId, zip } = await createBackupOfOneCutting();
  await setLabel(app, cuttingId, 'Newer');

  await restoreFromZip(app, zip);

  expect(getAggregate(app, cuttingId).cutting.label).toBe('Newer');
});

it('updates a record that is newer in the backup', async () => {
  const { app, cuttingId, zip } = await createBackupOfOneCutting();
  const targetApp = await launchApp();
  await restoreFromZip(targetApp, zip);
  await setLabel(app, cuttingId, 'Newer');

  const { changes } = await restoreFromZip(targetApp, await createBackupZip(app));

  expect(getAggregate(targetApp, cuttingId).cutting.label).toBe('Newer');
  expect(changes.updated).toEqual({ cuttings: 1, events: 0, photos: 0, reminders: 0 });
});

it('keeps a cutting that the backup does not have', async () => {
  const { app, zip } = await createBackupOfOneCutting();
  await addCutting(app, { parentPlant: 'Monstera' });
  const records = getPortableRecords(app);

  await restoreFromZip(app, zip);

  expect(getPortableRecords(app)).toEqual(records);
});

describe('a cutting that was deleted since the backup', () => {
  async function deleteAfterBackup() {
    const backup = await createBackupOfOneCutting();
    backup.app.services.clock.advanceDays(2);
    await backup.app.store.dispatch(deleteCutting(backup.cuttingId));
    return backup;
  }

  it('is announced by the plan, which changes nothing', async () => {
    const { app, cuttingId, zip } = await deleteAfterBackup();

    const { summary } = await planRestoreFromZip(app, zip);

    expect(summary.changes.undeleted).toEqual({ cuttings: 1, events: 0, photos: 0, reminders: 2 });
    expect(selectAggregate(app.store.getState(), cuttingId)).toBeUndefined();
  });

  it('outranks its tombstone, even after the clock moved backward', async () => {
    const { app, cuttingId, zip } = await deleteAfterBackup();
    const deletedAt = app.services.clock.getNow();
    app.services.clock.advanceDays(-1);

    await restoreFromZip(app, zip);

    expect(getAggregate(app, cuttingId).cutting.updatedAt).toBe(deletedAt + 1);
  });

  it('does not count again the part of its batch that was split off', async () => {
    const app = await launchApp();
    const cuttingId = await addCutting(app, { quantity: 6 });
    const zip = await createBackupZip(app);
    await app.store.dispatch(
      archiveCutting(cuttingId, { outcome: 'failed', failureReason: null, quantity: 2 }),
    );
    await app.store.dispatch(deleteCutting(cuttingId));

    await restoreFromZip(app, zip);

    expect(getAggregate(app, cuttingId).cutting.quantity).toBe(4);
  });

  it('is not changed by a second restore', async () => {
    const { app, zip } = await deleteAfterBackup();
    await restoreFromZip(app, zip);

    expect((await restoreFromZip(app, zip)).changes).toEqual(createChangeCounts());
  });
});

describe('an event that was deleted since the backup', () => {
  async function restoreDeletedEvent(type: 'first_roots' | 'water_change') {
    const app = await launchApp();
    const cuttingId = await addCutting(app);
    app.services.clock.advanceDays(2);
    await app.store.dispatch(logEvent(cuttingId, { type }));
    const zip = await createBackupZip(app);
    const eventId = getAggregate(app, cuttingId).events[0]?.id ?? '';
    const dueDate = getReminder(app, cuttingId, 'water_change').nextDueDate;
    await app.store.dispatch(deleteEvent(cuttingId, eventId));
    await restoreFromZip(app, zip);
    return { app, cuttingId, dueDate };
  }

  it('restores its stage', async () => {
    const { app, cuttingId } = await restoreDeletedEvent('first_roots');

    expect(getAggregate(app, cuttingId).cutting.stage).toBe(4);
  });

  it('completes its reminder again', async () => {
    const { app, cuttingId, dueDate } = await restoreDeletedEvent('water_change');

    expect(getReminder(app, cuttingId, 'water_change').nextDueDate).toBe(dueDate);
  });
});

describe('notifications', () => {
  beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
  afterEach(() => jest.useRealTimers());

  it('are scheduled for restored reminders', async () => {
    const { app, zip } = await createBackupOfOneCutting();
    const targetApp = await launchApp();

    await restoreFromZip(targetApp, zip);

    const pendingTasks = await getPendingTasks(targetApp);
    expect(pendingTasks).not.toEqual([]);
    expect(pendingTasks).toEqual(await getPendingTasks(app));
  });
});

it('passes the free limit without unlocking the app', async () => {
  const app = await launchApp();
  await unlockApp(app);
  await addCuttings(app, FREE_ACTIVE_LIMIT + 2);
  const targetApp = await launchApp();

  await restoreFromZip(targetApp, await createBackupZip(app));

  expect(selectActiveCount(targetApp.store.getState())).toBe(FREE_ACTIVE_LIMIT + 2);
  expect(selectIsUnlocked(targetApp.store.getState())).toBe(false);
});
