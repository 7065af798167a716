import { v4 as createUuid } from 'uuid';
import { createFakeImage } from '../../../../dev/fakes/FakeImageResizer';
import { getAggregate } from '../../../../dev/testing/cuttings';
import { relaunchApp, startTestApp, type TestApp } from '../../../../dev/testing/launchApp';
import type { Photo } from '../../../domain/records';
import { noticeDismissed } from '../../feedback/feedbackSlice';
import { undoLastAction } from '../../feedback/undoThunks';
import { deleteCutting, deleteEvent } from '../../library/cuttingThunks';
import { clearLibrary } from '../../library/loadLibrary';
import { KEY_PREFIXES } from '../../persistence/storageKeys';
import { REMOTE_DELETION_DELAY_MS } from '../deletedPhotos';
import { holdPhotoFiles } from '../photoFileThunks';
import {
  deletePhotoWithUndo,
  launchAppWithPhoto,
  mergeRemotePhoto,
  runDueJobs,
} from './photoFileTestSetup';

let app: TestApp;
let photo: Photo;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ app, photo } = await launchAppWithPhoto());
});

afterEach(() => jest.useRealTimers());

async function listFilesAfterCleanup(): Promise<string[]> {
  await runDueJobs();
  return app.services.mediaStore.listPhotoIds();
}

describe('a deletion on this device', () => {
  it('keeps the files while Undo is offered', async () => {
    await deletePhotoWithUndo(app, photo);
    expect(await listFilesAfterCleanup()).toEqual([photo.id]);
  });

  it('removes the files once Undo is no longer offered', async () => {
    await deletePhotoWithUndo(app, photo);
    app.store.dispatch(noticeDismissed());
    expect(await listFilesAfterCleanup()).toEqual([]);
  });

  it('keeps the files after Undo', async () => {
    await deletePhotoWithUndo(app, photo);
    await app.store.dispatch(undoLastAction());
    expect(await listFilesAfterCleanup()).toEqual([photo.id]);
  });

  it('keeps the files when the notice times out while Undo is being stored', async () => {
    await deletePhotoWithUndo(app, photo);
    const resumeWrites = app.services.storage.writeFaults.pauseCalls();
    void app.store.dispatch(undoLastAction());
    app.store.dispatch(noticeDismissed());
    await runDueJobs();
    resumeWrites();
    expect(await listFilesAfterCleanup()).toEqual([photo.id]);
  });

  it('removes the files of a deleted photo event', async () => {
    const eventId = getAggregate(app, photo.cuttingId).events[0]?.id ?? '';
    await app.store.dispatch(deleteEvent(photo.cuttingId, eventId));
    expect(await listFilesAfterCleanup()).toEqual([]);
  });

  it('removes the files of a deleted cutting', async () => {
    await app.store.dispatch(deleteCutting(photo.cuttingId));
    expect(await listFilesAfterCleanup()).toEqual([]);
  });

  it('removes the files at the next launch when the app is killed during Undo', async () => {
    await deletePhotoWithUndo(app, photo);
    app = await relaunchApp(app);
    expect(await listFilesAfterCleanup()).toEqual([]);
  });

  it('retries a failed removal on resume', async () => {
    app.services.mediaStore.faults.error = new Error('EIO');
    await app.store.dispatch(deleteCutting(photo.cuttingId));
    await runDueJobs();
    app.services.mediaStore.faults.error = null;
    app.services.device.emitResume();
    expect(await listFilesAfterCleanup()).toEqual([]);
  });
});

describe('a deletion from another device', () => {
  beforeEach(() => mergeRemotePhoto(app, photo, { deletedAt: app.services.clock.getNow() }));

  it('keeps the files while that device may still undo it', async () => {
    expect(await listFilesAfterCleanup()).toEqual([photo.id]);
  });

  it('removes the files after the delay', async () => {
    app.services.clock.setNow(app.services.clock.getNow() + REMOTE_DELETION_DELAY_MS);
    expect(await listFilesAfterCleanup()).toEqual([]);
  });

  it('keeps the files when that device undoes it', async () => {
    await mergeRemotePhoto(app, photo, { deletedAt: null });
    app.services.clock.advanceDays(1);
    expect(await listFilesAfterCleanup()).toEqual([photo.id]);
  });
});

describe('the scan for orphan files', () => {
  it('removes only the files without a record at launch', async () => {
    await app.services.mediaStore.put(createUuid(), createFakeImage());
    app = await relaunchApp(app);
    expect(await listFilesAfterCleanup()).toEqual([photo.id]);
  });

  it('removes the files after the library is cleared', async () => {
    await app.store.dispatch(clearLibrary());
    expect(await listFilesAfterCleanup()).toEqual([]);
  });

  it('removes nothing while a value is quarantined', async () => {
    app.services.storage.values.set(KEY_PREFIXES.head + photo.cuttingId, '{truncated');
    app = await relaunchApp(app);
    expect(await listFilesAfterCleanup()).toEqual([photo.id]);
  });

  it('removes nothing when the library fails to load', async () => {
    app.stop();
    app.services.storage.readFaults.error = new Error('EIO');
    app = startTestApp(app.services);
    expect(await listFilesAfterCleanup()).toEqual([photo.id]);
  });

  it('keeps a file that an operation stores ahead of its record', async () => {
    const restoredId = createUuid();
    app = await relaunchApp(app);
    await app.store.dispatch(
      holdPhotoFiles(async () => {
        await app.services.mediaStore.put(restoredId, createFakeImage());
        await runDueJobs();
        await mergeRemotePhoto(app, photo, { id: restoredId });
      }),
    );
    expect(await listFilesAfterCleanup()).toContain(restoredId);
  });

  it('does not list the files when a record changes', async () => {
    const listPhotoIds = jest.spyOn(app.services.mediaStore, 'listPhotoIds');
    await app.store.dispatch(deleteCutting(photo.cuttingId));
    await runDueJobs();
    expect(listPhotoIds).not.toHaveBeenCalled();
  });
});
