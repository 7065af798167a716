import { rmSync } from 'node:fs';
import { TEST_NOW } from '../../../../dev/fakes/createFakeServices';
import { generateLibrary } from '../../../../dev/sampleData/generateLibrary';
import {
  createBackupZip,
  createJob,
  getPortableRecords,
  planRestoreFromZip,
  readPhotoFile,
  restoreFromZip,
  storeLibrary,
} from '../../../../dev/testing/backups';
import { launchApp, relaunchApp } from '../../../../dev/testing/launchApp';
import { selectVisibleAggregates } from '../../library/librarySelectors';
import { discardRestoreFiles, planRestore, restoreBackup } from '../restoreThunks';

async function createSource(eventCount = 3) {
  const app = await launchApp();
  const size = { activeCount: 2, archivedCount: 1, eventCount, photoCount: 1 };
  const library = generateLibrary(size, 1, TEST_NOW);
  await storeLibrary(app, library);
  const photoId = library[0]?.photos[0]?.id ?? '';
  return { app, photoId, zip: await createBackupZip(app) };
}

describe('photo files', () => {
  it('are filled in for records that the phone already has', async () => {
    const { app, photoId, zip } = await createSource();
    await app.services.mediaStore.remove(photoId);

    const { photoFileCount } = await restoreFromZip(app, zip);

    expect(photoFileCount).toBe(1);
    expect(await readPhotoFile(app, photoId)).toBe(photoId);
  });

  it('are filled in when a kill left only the thumbnail', async () => {
    const { app, photoId, zip } = await createSource();
    rmSync(app.services.mediaStore.getPath(photoId, 'full'));

    await restoreFromZip(app, zip);

    expect(await readPhotoFile(app, photoId)).toBe(photoId);
  });

  it('that the backup lacks are reported', async () => {
    const { app, photoId } = await createSource();
    await app.services.mediaStore.remove(photoId);

    const result = await restoreFromZip(await launchApp(), await createBackupZip(app));

    expect(result).toMatchObject({ photoFileCount: 2, unavailablePhotoCount: 1 });
  });

  it('are still restored after one of them fails', async () => {
    const { zip } = await createSource();
    const targetApp = await launchApp();
    jest.spyOn(targetApp.services.mediaStore, 'put').mockRejectedValueOnce(new Error('Not a JPEG'));

    const result = await restoreFromZip(targetApp, zip);

    expect(result).toMatchObject({ photoFileCount: 2, failedPhotoCount: 1 });
  });
});

describe('before the first change', () => {
  async function planOnEmptyDevice() {
    const app = await launchApp();
    const { backup } = await planRestoreFromZip(app, (await createSource()).zip);
    return { app, runRestore: () => app.store.dispatch(restoreBackup(backup, createJob())) };
  }

  it('refuses photos that do not fit on the phone', async () => {
    const { app, runRestore } = await planOnEmptyDevice();
    app.services.fileSystem.freeSpace = 100;

    await expect(runRestore()).rejects.toMatchObject({ reason: 'no_space' });
    expect(getPortableRecords(app)).toEqual([]);
  });

  it('refuses photos that fail their checksum', async () => {
    const { app, runRestore } = await planOnEmptyDevice();
    app.services.archiver.faults.error = new Error('ERR_CORRUPT_ARCHIVE');

    await expect(runRestore()).rejects.toMatchObject({ reason: 'damaged' });
    expect(getPortableRecords(app)).toEqual([]);
  });
});

it('reports a full disk as an interrupted restore', async () => {
  const { zip } = await createSource();
  const targetApp = await launchApp();
  targetApp.services.storage.writeFaults.error = new Error('ENOSPC');

  await expect(restoreFromZip(targetApp, zip)).rejects.toMatchObject({ reason: 'interrupted' });
});

it('resumes after a kill at any storage write, with each cutting whole or absent', async () => {
  // Three cuttings of 205 events need pages, a multi-key transaction and two batches.
  const { app, photoId, zip } = await createSource(205);
  let killCount = 0;

  for (let isKilled = true; isKilled; killCount++) {
    const killedApp = await launchApp();
    killedApp.services.storage.remainingMutationCount = killCount;
    await restoreFromZip(killedApp, zip).catch(() => {});
    isKilled = killedApp.services.storage.remainingMutationCount === 0;
    killedApp.services.storage.remainingMutationCount = Infinity;

    const targetApp = await relaunchApp(killedApp);
    for (const { events } of selectVisibleAggregates(targetApp.store.getState())) {
      expect(events).toHaveLength(205);
    }
    await restoreFromZip(targetApp, zip);
    expect(getPortableRecords(targetApp)).toEqual(getPortableRecords(app));
    expect(await readPhotoFile(targetApp, photoId)).toBe(photoId);
  }

  expect(killCount).toBeGreaterThan(10);
});

it('resumes a cancelled restore', async () => {
  const { app, zip } = await createSource(205);
  const targetApp = await launchApp();
  const { backup } = await planRestoreFromZip(targetApp, zip);
  const controller = new AbortController();
  const job = createJob({
    signal: controller.signal,
    onProgress: phase => phase === 'restoringRecords' && controller.abort(),
  });
  await expect(targetApp.store.dispatch(restoreBackup(backup, job))).rejects.toThrow('aborted');

  const { changes } = await restoreFromZip(targetApp, zip);

  expect(changes.added.cuttings).toBe(1);
  expect(getPortableRecords(targetApp)).toEqual(getPortableRecords(app));
});

it('returns no plan when the picker is cancelled', async () => {
  const app = await launchApp();

  await expect(app.store.dispatch(planRestore(createJob()))).resolves.toBeNull();
});

it('leaves no temporary file once the restore files are discarded', async () => {
  const targetApp = await launchApp();
  await planRestoreFromZip(targetApp, (await createSource()).zip);

  await targetApp.store.dispatch(discardRestoreFiles());

  expect(targetApp.services.fileSystem.listFiles()).toEqual([]);
});
