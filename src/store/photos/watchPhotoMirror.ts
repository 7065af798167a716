import { combineUnsubscribes, type Unsubscribe } from '../../services/Unsubscribe';
import { BackgroundJob } from '../BackgroundJob';
import { logDiagnostic } from '../documents/logDiagnostic';
import type { AppThunk, RootState } from '../types';
import { watchSelector } from '../watchSelector';
import { selectUndoableChanges } from './deletedPhotos';
import { mirrorPhotos } from './mirrorPhotos';
import { getActiveMirror } from './photoFileThunks';
import { watchPhotoRecords } from './watchPhotoRecords';

export const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

function selectCanMirror({ library, syncStatus }: RootState): boolean {
  return syncStatus.isActive && library.loadStatus === 'loaded';
}

/** Keeps the mirror and each photo's `syncState` current while sync is active, with backoff. */
export function watchPhotoMirror(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { services: { clock, connectivity, device } }) => {
    let retryCount = 0;

    function canMirror(): boolean {
      return selectCanMirror(getState()) && dispatch(getActiveMirror()) !== null;
    }

    function logFailure(): false {
      if (retryCount === 1) {
        dispatch(logDiagnostic('photos/mirror_unavailable'));
      }
      return false;
    }

    const job = new BackgroundJob(async () => {
      if (!canMirror() || (await dispatch(mirrorPhotos()).catch(logFailure))) {
        return null;
      }
      return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** retryCount++, MAX_RETRY_DELAY_MS);
    });

    function requestMirroring(): void {
      if (canMirror()) {
        retryCount = 0;
        job.requestRun();
      }
    }

    return combineUnsubscribes([
      dispatch(watchSelector(selectCanMirror, requestMirroring)),
      dispatch(watchSelector(selectUndoableChanges, requestMirroring)),
      dispatch(watchSelector(state => state.photos.fileHoldCount === 0, requestMirroring)),
      dispatch(watchPhotoRecords(requestMirroring)),
      clock.subscribeToChanges(requestMirroring),
      connectivity.subscribeToChanges(requestMirroring),
      device.subscribeToResume(requestMirroring),
      () => job.stop(),
    ]);
  };
}
