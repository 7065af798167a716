import { strFromU8, unzipSync } from 'fflate';
import { TEST_NOW } from '../../../../dev/fakes/createFakeServices';
import { generateLibrary } from '../../../../dev/sampleData/generateLibrary';
import { createBackupZip, createJob, storeLibrary } from '../../../../dev/testing/backups';
import { addCutting, unlockApp } from '../../../../dev/testing/cuttings';
import { addNoteEvents } from '../../../../dev/testing/events';
import { launchApp } from '../../../../dev/testing/launchApp';
import { selectPreferences } from '../../documents/documentThunks';
import { deleteCutting } from '../../library/cuttingThunks';
import { syncStatusChanged } from '../../syncStatus/syncStatusSlice';
import { createBackup, shareBackup } from '../createBackup';
import type { JobPhase } from '../job';
import { clearTemporaryFiles } from '../temporaryFiles';

async function launchAppWithPhotos(photoCount = 1) {
  const app = await launchApp();
  const size = { activeCount: 1, archivedCount: 0, eventCount: photoCount + 1, photoCount };
  const library = generateLibrary(size, 1, TEST_NOW);
  await storeLibrary(app, library);
  return { app, photoId: library[0]?.photos[0]?.id ?? '' };
}

function readAllText(zip: Uint8Array): string {
  return Object.values(unzipSync(zip))
    .map(bytes => strFromU8(bytes))
    .join('\n');
}

it('writes a manifest, the records and each photo', async () => {
  const { app, photoId } = await launchAppWithPhotos();

  const paths = Object.keys(unzipSync(await createBackupZip(app)));

  expect(paths.sort()).toEqual([
    'manifest.json',
    `photos-0001/${photoId}.jpg`,
    'records/0001.json',
  ]);
});

it('names the file after the local date', async () => {
  const app = await launchApp();
  app.services.clock.setNow(Date.parse('2027-03-02T00:30:00+01:00'));

  const { file } = await app.store.dispatch(createBackup(createJob()));

  expect(file.fileName).toBe('snipling-backup-2027-03-02.zip');
});

it('splits a long history over several record files', async () => {
  const app = await launchApp();
  await addNoteEvents(app, await addCutting(app), 450);

  const paths = Object.keys(unzipSync(await createBackupZip(app)));

  expect(paths.filter(path => path.startsWith('records/'))).toHaveLength(3);
});

it('starts a new photo directory after 200 photos', async () => {
  const { app } = await launchAppWithPhotos(201);

  const paths = Object.keys(unzipSync(await createBackupZip(app)));

  expect(paths.filter(path => path.startsWith('photos-0002/'))).toHaveLength(1);
});

it('carries neither the unlock nor device-local fields', async () => {
  const { app } = await launchAppWithPhotos();
  await unlockApp(app);

  expect(readAllText(await createBackupZip(app))).not.toMatch(
    /isDirty|acknowledgedAt|restoredAt|syncState|owned|purchase|unlock/i,
  );
});

it('omits a deleted cutting', async () => {
  const app = await launchApp();
  const cuttingId = await addCutting(app);
  await app.store.dispatch(deleteCutting(cuttingId));

  expect(readAllText(await createBackupZip(app))).not.toContain(cuttingId);
});

it('downloads a photo that is only in iCloud', async () => {
  const { app, photoId } = await launchAppWithPhotos();
  await app.services.mediaStore.mirror?.upload(photoId);
  await app.services.mediaStore.remove(photoId);
  app.store.dispatch(syncStatusChanged({ isActive: true }));

  const files = unzipSync(await createBackupZip(app));

  expect(Object.keys(files)).toContain(`photos-0001/${photoId}.jpg`);
});

it('reports a photo whose file is unavailable', async () => {
  const { app, photoId } = await launchAppWithPhotos(2);
  await app.services.mediaStore.remove(photoId);

  const { missingPhotos } = await app.store.dispatch(createBackup(createJob()));

  expect(missingPhotos.map(photo => photo.id)).toEqual([photoId]);
});

it('reports progress through each phase', async () => {
  const { app } = await launchAppWithPhotos();
  const phases = new Set<JobPhase>();

  await app.store.dispatch(createBackup(createJob({ onProgress: phase => phases.add(phase) })));

  expect([...phases]).toEqual(['collectingRecords', 'collectingPhotos', 'archiving']);
});

describe('the last backup date', () => {
  it.each([
    ['shared', TEST_NOW],
    ['cancelled', null],
  ] as const)('after a %s share is %s', async (shareResult, expectedInstant) => {
    const app = await launchApp();
    app.services.sharer.result = shareResult;

    await app.store.dispatch(shareBackup(await app.store.dispatch(createBackup(createJob()))));

    expect(selectPreferences(app.store.getState()).lastBackupAt).toBe(expectedInstant);
  });
});

describe('temporary files', () => {
  it('hold only the latest zip', async () => {
    const { app } = await launchAppWithPhotos();
    await createBackupZip(app);
    app.services.clock.advanceDays(1);

    const { file } = await app.store.dispatch(createBackup(createJob()));

    expect(app.services.fileSystem.listFiles()).toEqual([file.uri]);
  });

  it('are deleted when archiving fails', async () => {
    const { app } = await launchAppWithPhotos();
    app.services.archiver.faults.error = new Error('ENOSPC');

    await expect(createBackupZip(app)).rejects.toThrow('ENOSPC');

    expect(app.services.fileSystem.listFiles()).toEqual([]);
  });

  it('are deleted when the backup is cancelled', async () => {
    const { app } = await launchAppWithPhotos();
    const controller = new AbortController();
    const job = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(app.store.dispatch(createBackup(job))).rejects.toThrow('aborted');

    expect(app.services.fileSystem.listFiles()).toEqual([]);
  });

  it('of a cancelled backup are deleted before the next backup starts', async () => {
    const { app } = await launchAppWithPhotos();
    const cancelledJob = createJob({ signal: AbortSignal.abort() });
    const cancelledBackup = app.store.dispatch(createBackup(cancelledJob)).catch(() => {});

    const zip = await createBackupZip(app);
    await cancelledBackup;

    expect(Object.keys(unzipSync(zip))).toHaveLength(3);
  });

  it('are deleted by clearTemporaryFiles', async () => {
    const { app } = await launchAppWithPhotos();
    await createBackupZip(app);

    await app.store.dispatch(clearTemporaryFiles());

    expect(app.services.fileSystem.listFiles()).toEqual([]);
  });
});
