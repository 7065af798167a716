import type { StoredAggregate } from '../../domain/aggregate';
import { memoizeByReference } from '../../domain/memoizeByReference';
import { isLive, type Photo } from '../../domain/records';
import { combineUnsubscribes, type Unsubscribe } from '../../services/Unsubscribe';
import { BackgroundJob } from '../BackgroundJob';
import { logDiagnostic } from '../documents/logDiagnostic';
import { selectStoredAggregates } from '../library/librarySelectors';
import type { AppThunk, RootState } from '../types';
import { watchSelector } from '../watchSelector';
import {
  getNextRemovalDelay,
  getRemovalDelay,
  selectUndoableChanges,
  waitForPendingWrites,
} from './deletedPhotos';
import { watchPhotoRecords } from './watchPhotoRecords';

const indexPhotos = memoizeByReference((aggregates: readonly StoredAggregate[]) => {
  const photoById = new Map<string, Photo>();
  aggregates.forEach(({ photos }) => photos.forEach(photo => photoById.set(photo.id, photo)));
  return photoById;
});

function findPhoto(state: RootState, photoId: string): Photo | undefined {
  return indexPhotos(selectStoredAggregates(state)).get(photoId);
}

function hasLiveRecord(state: RootState, photoId: string): boolean {
  return findPhoto(state, photoId)?.deletedAt === null;
}

function selectCanRemoveFiles({ library, photos }: RootState): boolean {
  return library.loadStatus === 'loaded' && photos.fileHoldCount === 0;
}

function getFileRemovalDelay(state: RootState, photoId: string, now: number): number {
  const photo = findPhoto(state, photoId);
  if (photo) {
    return getRemovalDelay(state, photo, now);
  }
  // A quarantined value may hold the file's record.
  return state.library.quarantineCount > 0 ? Infinity : 0;
}

/** Removes the files that may go now, and deletes each settled id from `candidateIds`. */
function removeCandidateFiles(candidateIds: Set<string>): AppThunk<Promise<number | null>> {
  return async (dispatch, getState, { services: { clock, mediaStore } }) => {
    const photoIds = [...candidateIds];
    const delays = photoIds.map(id => getFileRemovalDelay(getState(), id, clock.getNow()));
    const removableIds = photoIds.filter((_, index) => delays[index] === 0);
    if (removableIds.length > 0) {
      await dispatch(waitForPendingWrites());
    }
    for (const photoId of removableIds) {
      if (!selectCanRemoveFiles(getState())) {
        break;
      }
      candidateIds.delete(photoId);
      if (!hasLiveRecord(getState(), photoId)) {
        await mediaStore.remove(photoId);
      }
    }
    return getNextRemovalDelay(delays);
  };
}

/** Removes this device's files of deleted photos, and after each load those without a record. */
export function watchPhotoCleanup(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { services: { clock, device, mediaStore } }) => {
    const candidateIds = new Set<string>();
    let isOrphanScanDue = false;

    async function runCleanup(): Promise<number | null> {
      if (!selectCanRemoveFiles(getState())) {
        return null;
      }
      if (!isOrphanScanDue) {
        return dispatch(removeCandidateFiles(candidateIds));
      }
      isOrphanScanDue = false;
      const storedIds = await mediaStore.listPhotoIds();
      storedIds.filter(id => !hasLiveRecord(getState(), id)).forEach(id => candidateIds.add(id));
      return 0;
    }

    const job = new BackgroundJob(() =>
      runCleanup().catch(() => {
        dispatch(logDiagnostic('photos/cleanup_failed'));
        isOrphanScanDue = true;
        return null;
      }),
    );

    function requestCleanup(): void {
      if (isOrphanScanDue || candidateIds.size > 0) {
        job.requestRun();
      }
    }

    function updateCandidates(previousPhotos: readonly Photo[], photos: readonly Photo[]): void {
      previousPhotos.filter(isLive).forEach(photo => candidateIds.add(photo.id));
      photos.filter(isLive).forEach(photo => candidateIds.delete(photo.id));
      requestCleanup();
    }

    return combineUnsubscribes([
      dispatch(
        watchSelector(
          state => state.library.loadStatus === 'loaded',
          isLoaded => {
            isOrphanScanDue = isLoaded;
            requestCleanup();
          },
        ),
      ),
      dispatch(watchPhotoRecords(updateCandidates)),
      dispatch(watchSelector(selectUndoableChanges, requestCleanup)),
      dispatch(watchSelector(selectCanRemoveFiles, requestCleanup)),
      clock.subscribeToChanges(requestCleanup),
      device.subscribeToResume(requestCleanup),
      () => job.stop(),
    ]);
  };
}
