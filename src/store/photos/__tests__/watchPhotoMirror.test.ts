import { v4 as createUuid } from 'uuid';
import type { FakePhotoMirror } from '../../../../dev/fakes/FakePhotoMirror';
import { getAggregate } from '../../../../dev/testing/cuttings';
import { relaunchApp, type TestApp } from '../../../../dev/testing/launchApp';
import { addTestPhoto } from '../../../../dev/testing/photos';
import type { Photo } from '../../../domain/records';
import { noticeDismissed } from '../../feedback/feedbackSlice';
import { clearLibrary } from '../../library/loadLibrary';
import { syncStatusChanged } from '../../syncStatus/syncStatusSlice';
import { clearPhotoFiles, fetchPhotoUrl } from '../photoFileThunks';
import { INITIAL_RETRY_DELAY_MS } from '../watchPhotoMirror';
import {
  deletePhotoWithUndo,
  launchAppWithPhoto,
  mergeRemotePhoto,
  runDueJobs,
} from './photoFileTestSetup';

let app: TestApp;
let photo: Photo;
let mirror: FakePhotoMirror;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ app, photo } = await launchAppWithPhoto());
  mirror = app.services.mediaStore.mirror as FakePhotoMirror;
});

afterEach(() => jest.useRealTimers());

async function setSyncActive(isActive: boolean): Promise<void> {
  app.store.dispatch(syncStatusChanged({ isActive }));
  await runDueJobs();
}

async function runRetries(): Promise<void> {
  await jest.advanceTimersByTimeAsync(8 * INITIAL_RETRY_DELAY_MS);
}

function getStoredPhoto(): Photo | undefined {
  return getAggregate(app, photo.cuttingId).photos[0];
}

function listMirroredIds(): string[] {
  return [...mirror.container.contentByPhotoId.keys()];
}

describe('uploading', () => {
  it('mirrors nothing while sync is inactive', async () => {
    await runRetries();
    expect(listMirroredIds()).toEqual([]);
  });

  it('leaves a photo local on a phone without a mirror', async () => {
    app.services.mediaStore.mirror = null;
    await setSyncActive(true);
    expect(getStoredPhoto()?.syncState).toBe('local');
  });

  it('reports uploading until iCloud confirms the file, and then synced', async () => {
    mirror.container.fileState = 'uploading';
    await setSyncActive(true);
    expect(getStoredPhoto()?.syncState).toBe('uploading');

    mirror.container.fileState = 'uploaded';
    await runRetries();
    expect(getStoredPhoto()?.syncState).toBe('synced');
  });

  it('changes no field but syncState, so that it causes no record upload', async () => {
    await setSyncActive(true);
    expect(getStoredPhoto()).toEqual({ ...photo, syncState: 'synced' });
  });

  it('mirrors every photo of a library that exceeds one batch', async () => {
    for (let index = 0; index < 24; index += 1) {
      await addTestPhoto(app, photo.cuttingId);
    }
    await setSyncActive(true);
    expect(listMirroredIds()).toHaveLength(25);
  });

  it('reports failed while iCloud refuses the file', async () => {
    mirror.container.fileState = 'failed';
    await setSyncActive(true);
    expect(getStoredPhoto()?.syncState).toBe('failed');
  });

  it('retries a failed copy with backoff', async () => {
    const upload = jest.spyOn(mirror, 'upload').mockRejectedValue(new Error('ENOSPC'));
    await setSyncActive(true);
    expect(getStoredPhoto()?.syncState).toBe('failed');

    upload.mockRestore();
    await runRetries();
    expect(getStoredPhoto()?.syncState).toBe('synced');
  });

  it('uploads once iCloud becomes available', async () => {
    mirror.faults.error = new Error('The container is unavailable');
    await setSyncActive(true);
    expect(getStoredPhoto()?.syncState).toBe('local');

    mirror.faults.error = null;
    await runRetries();
    expect(getStoredPhoto()?.syncState).toBe('synced');
  });

  it('uploads at once on reconnecting', async () => {
    app.services.connectivity.setOnline(false);
    mirror.faults.error = new Error('Offline');
    await setSyncActive(true);

    mirror.faults.error = null;
    app.services.connectivity.setOnline(true);
    await runDueJobs();
    expect(getStoredPhoto()?.syncState).toBe('synced');
  });

  it('does not claim an upload for a photo without a file', async () => {
    await app.services.mediaStore.remove(photo.id);
    await setSyncActive(true);
    expect(getStoredPhoto()?.syncState).toBe('local');
  });
});

describe('a mirrored photo', () => {
  beforeEach(() => setSyncActive(true));

  it('stays in the mirror while Undo is offered', async () => {
    await deletePhotoWithUndo(app, photo);
    await runRetries();
    expect(listMirroredIds()).toEqual([photo.id]);
  });

  it('leaves the mirror once Undo is no longer offered', async () => {
    await deletePhotoWithUndo(app, photo);
    app.store.dispatch(noticeDismissed());
    await runDueJobs();
    expect(listMirroredIds()).toEqual([]);
  });

  it('leaves the mirror in a later session when it was deleted with sync inactive', async () => {
    await setSyncActive(false);
    await deletePhotoWithUndo(app, photo);
    app = await relaunchApp(app);
    await setSyncActive(true);
    expect(listMirroredIds()).toEqual([]);
  });

  it('stays in the mirror while the device that deleted it may still undo that', async () => {
    const deletedAt = app.services.clock.getNow();
    await mergeRemotePhoto(app, photo, { deletedAt, syncState: 'synced' });
    expect(listMirroredIds()).toEqual([photo.id]);
  });

  it('stays in the mirror when this device lacks its record', async () => {
    await app.store.dispatch(clearLibrary());
    await runRetries();
    expect(listMirroredIds()).toEqual([photo.id]);
  });

  it('is downloaded once for its thumbnail and its full image', async () => {
    await app.services.mediaStore.remove(photo.id);
    const download = jest.spyOn(mirror, 'download');
    const urls = await Promise.all([
      app.store.dispatch(fetchPhotoUrl(photo.id, 'thumbnail')),
      app.store.dispatch(fetchPhotoUrl(photo.id, 'full')),
    ]);
    expect(urls).not.toContain(null);
    expect(download).toHaveBeenCalledTimes(1);
  });

  it('is not downloaded while sync is inactive', async () => {
    await app.services.mediaStore.remove(photo.id);
    await setSyncActive(false);
    expect(await app.store.dispatch(fetchPhotoUrl(photo.id))).toBeNull();
  });

  it('is downloaded by the request after a failed download', async () => {
    await app.services.mediaStore.remove(photo.id);
    mirror.faults.error = new Error('The download timed out');
    expect(await app.store.dispatch(fetchPhotoUrl(photo.id))).toBeNull();

    mirror.faults.error = null;
    expect(await app.store.dispatch(fetchPhotoUrl(photo.id))).not.toBeNull();
  });

  it('is unavailable when the mirror lacks its file too', async () => {
    expect(await app.store.dispatch(fetchPhotoUrl(createUuid()))).toBeNull();
  });
});

describe('clearPhotoFiles', () => {
  beforeEach(() => setSyncActive(true));

  it('empties this device and the mirror', async () => {
    await app.store.dispatch(clearPhotoFiles());
    expect([await app.services.mediaStore.listPhotoIds(), listMirroredIds()]).toEqual([[], []]);
  });

  it('rejects when the mirror cannot be emptied', async () => {
    mirror.faults.error = new Error('The container is unavailable');
    await expect(app.store.dispatch(clearPhotoFiles())).rejects.toThrow('unavailable');
  });
});
