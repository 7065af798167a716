import { updateDocument } from '../store/documents/documentThunks';
import { EMPTY_ACCOUNT_STATE } from '../store/documents/syncMeta';
import type { AppThunk } from '../store/types';
import { clearLocalData } from './clearLocalData';
import { runWithSyncSuspended } from './syncThunks';

/**
 * Erases the library and its photos, turns sync off, and queues the deletion of the account and the
 * mirrored photos, which the engine runs once it is online. The user's settings and the store's
 * purchase are kept. A repeated call finishes a failed one.
 */
export function deleteAllData(): AppThunk<Promise<boolean>> {
  return runWithSyncSuspended(async (dispatch, getState, { services }) => {
    const { ownerAccountId, uid } = getState().documents.syncMeta;
    const accountId = await services.identity.getAccountId().catch(() => null);
    // Someone signed in with another platform account must not delete the owner's synced copy.
    const canDeleteAccount = uid !== null && (accountId === null || accountId === ownerAccountId);
    const pendingDeletions = canDeleteAccount
      ? {
          pendingDeletionUid: uid,
          hasRequestedDeletion: false,
          pendingMirrorAccountId: services.mediaStore.mirror && ownerAccountId,
        }
      : {};
    await dispatch(
      updateDocument('syncMeta', {
        ...EMPTY_ACCOUNT_STATE,
        ...pendingDeletions,
        enabled: false,
        lastError: null,
      }),
    );
    await dispatch(clearLocalData());
    await dispatch(updateDocument('syncMeta', { ownerAccountId: null }));
  }, 'deleteAll.failed');
}
