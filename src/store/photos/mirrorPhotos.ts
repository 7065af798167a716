import { applyRecordSet } from '../../domain/aggregate';
import { memoizeByReference } from '../../domain/memoizeByReference';
import { isLive, type Photo, type PhotoSyncState } from '../../domain/records';
import type { PhotoMirror } from '../../services/MediaStore';
import { createAggregateGetter, selectStoredAggregates } from '../library/librarySelectors';
import { updateAggregates } from '../library/updateAggregates';
import type { AppThunk, RootState } from '../types';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { getRemovalDelay, waitForPendingWrites } from './deletedPhotos';
import { getActiveMirror } from './photoFileThunks';

/** Photos whose `syncState` is stored in one write. */
const BATCH_SIZE = 20;

/** On a deleted photo, `local` records that the mirror no longer holds its file. */
const getUnsettledPhotos = memoizeByReference((photos: readonly Photo[]) =>
  photos.filter(photo => photo.syncState !== (isLive(photo) ? 'synced' : 'local')),
);

function findStoredPhoto(state: RootState, photo: Photo): Photo | undefined {
  return createAggregateGetter(state)(photo.cuttingId).photos.find(({ id }) => id === photo.id);
}

/** Resolves to the photo's true state, and rejects when the mirror is unavailable. */
function mirrorPhoto(mirror: PhotoMirror, photo: Photo): AppThunk<Promise<PhotoSyncState>> {
  return async (_dispatch, getState, { services: { mediaStore } }) => {
    if (!isLive(photo) && findStoredPhoto(getState(), photo)?.deletedAt !== null) {
      await mirror.remove(photo.id);
      return 'local';
    }
    const fileState = await mirror.getState(photo.id);
    if (fileState !== 'absent') {
      // iCloud retries a failed upload by itself, so the file is not copied again.
      return fileState === 'uploaded' ? 'synced' : fileState;
    }
    if ((await mediaStore.getUrl(photo.id)) === null) {
      return 'local';
    }
    return mirror.upload(photo.id).then(
      () => 'uploading',
      () => 'failed',
    );
  };
}

/** Copies `syncState` from each of `results` to the latest version of its record. */
function saveSyncStates(results: readonly Photo[]): AppThunk<Promise<void>> {
  return updateAggregates((_context, state) => {
    const photos = results.flatMap(result => {
      const photo = findStoredPhoto(state, result);
      return photo && photo.syncState !== result.syncState
        ? [{ ...photo, syncState: result.syncState }]
        : [];
    });
    return applyRecordSet({ photos }, createAggregateGetter(state));
  });
}

/**
 * Uploads the photos that the mirror lacks and removes the deleted ones from it. Resolves to true
 * when nothing is left to wait for, and rejects when the mirror or storage is unavailable.
 */
export function mirrorPhotos(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services: { clock } }) => {
    const state = getState();
    const unsettledPhotos = selectStoredAggregates(state).flatMap(({ photos }) =>
      getUnsettledPhotos(photos),
    );
    const duePhotos = unsettledPhotos.filter(
      photo => isLive(photo) || getRemovalDelay(state, photo, clock.getNow()) === 0,
    );
    let isSettled = duePhotos.length === unsettledPhotos.length;
    await dispatch(waitForPendingWrites());

    for (let startIndex = 0; startIndex < duePhotos.length; startIndex += BATCH_SIZE) {
      const results: Photo[] = [];
      try {
        for (const photo of duePhotos.slice(startIndex, startIndex + BATCH_SIZE)) {
          const mirror = dispatch(getActiveMirror());
          if (!mirror) {
            return false;
          }
          const syncState = await dispatch(mirrorPhoto(mirror, photo));
          results.push({ ...photo, syncState });
          isSettled &&= syncState === 'synced' || syncState === 'local';
        }
      } finally {
        await dispatch(saveSyncStates(results));
      }
      await yieldToEventLoop();
    }
    return isSettled;
  };
}
