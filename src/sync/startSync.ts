import { combineUnsubscribes, type Unsubscribe } from '../services/Unsubscribe';
import type { SyncRequest } from '../store/syncStatus/syncStatusSlice';
import type { AppThunk, RootState } from '../store/types';
import { watchSelector } from '../store/watchSelector';
import { SyncEngine } from './SyncEngine';
import { watchTombstones } from './watchTombstones';

/** Null while sync must not run: it is suspended, or part of the library is not loaded. */
function selectRunnableRequest({ library, syncStatus }: RootState): SyncRequest | null {
  return library.loadStatus === 'loaded' ? syncStatus.request : null;
}

/** Starts sync and the tombstone purge. It loads the Firebase SDK, so call it after the first render. */
export function startSync(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { services }) => {
    const { clock, connectivity, device, identity, syncBackend } = services;
    const stopPurging = dispatch(watchTombstones());
    if (!syncBackend) {
      return stopPurging;
    }
    const engine = new SyncEngine(dispatch, getState, services, syncBackend);

    function restartEngine(): void {
      if (selectRunnableRequest(getState())) {
        engine.restart();
      }
    }

    function handleResume(): void {
      // Closing the consent sheet resumes the app, which must not cancel the sign-in.
      if (!identity.requiresConsent || getState().syncStatus.phase !== 'connecting') {
        restartEngine();
      }
    }

    return combineUnsubscribes([
      stopPurging,
      connectivity.subscribeToChanges(restartEngine),
      clock.subscribeToChanges(restartEngine),
      identity.subscribeToAccountChanges(restartEngine),
      device.subscribeToResume(handleResume),
      dispatch(
        watchSelector(selectRunnableRequest, request =>
          request ? engine.restart(request) : engine.stop(),
        ),
      ),
      () => engine.stop(),
    ]);
  };
}
