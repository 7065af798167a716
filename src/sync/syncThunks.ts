import { i18n } from '../i18n/i18n';
import { updateDocument } from '../store/documents/documentThunks';
import { logDiagnostic } from '../store/documents/logDiagnostic';
import { EMPTY_ACCOUNT_STATE } from '../store/documents/syncMeta';
import { showNotice } from '../store/feedback/feedbackThunks';
import {
  syncRequested,
  syncStatusChanged,
  syncSuspended,
} from '../store/syncStatus/syncStatusSlice';
import type { AppThunk } from '../store/types';
import { clearLocalData } from './clearLocalData';

/** Runs `operation` with the engine stopped, then restarts it. Resolves to false on failure. */
export function runWithSyncSuspended(
  operation: AppThunk<Promise<void>>,
  failureMessageKey: 'changeFailed' | 'deleteAll.failed' = 'changeFailed',
): AppThunk<Promise<boolean>> {
  return async dispatch => {
    dispatch(syncSuspended());
    try {
      await dispatch(operation);
      dispatch(dismissSyncDecision());
      dispatch(syncNow());
      return true;
    } catch {
      dispatch(logDiagnostic('sync/change_failed'));
      dispatch(showNotice(i18n.t(failureMessageKey, { ns: 'sync' }), 'error'));
      dispatch(syncRequested({}));
      return false;
    }
  };
}

export function syncNow() {
  return syncRequested({ isUserInitiated: true });
}

export function setSyncEnabled(enabled: boolean): AppThunk<Promise<boolean>> {
  return runWithSyncSuspended(updateDocument('syncMeta', { enabled, lastError: null }));
}

/** Sync stays paused, and asks again at its next start. */
export function dismissSyncDecision() {
  return syncStatusChanged({ decision: null });
}

/** Gives this device's records to the current platform account. They are all uploaded again. */
export function keepLocalData(): AppThunk<Promise<boolean>> {
  return runWithSyncSuspended(async (dispatch, getState, { services }) => {
    const ownerAccountId =
      getState().syncStatus.decision === 'account_changed'
        ? await services.identity.getAccountId()
        : getState().documents.syncMeta.ownerAccountId;
    await dispatch(
      updateDocument('syncMeta', { ...EMPTY_ACCOUNT_STATE, ownerAccountId, lastError: null }),
    );
  });
}

/** Replaces this device's records with those of the current platform account. */
export function replaceLocalData(): AppThunk<Promise<boolean>> {
  return runWithSyncSuspended(async dispatch => {
    // The cursors go first, so an interruption cannot leave them ahead of the stored records.
    await dispatch(updateDocument('syncMeta', { ...EMPTY_ACCOUNT_STATE, lastError: null }));
    await dispatch(clearLocalData());
  });
}

/** Lets reconciliation drop the cuttings that the server no longer has. */
export function confirmMissingRecords(): AppThunk {
  return dispatch => {
    dispatch(dismissSyncDecision());
    dispatch(syncRequested({ isUserInitiated: true, isDropConfirmed: true }));
  };
}
