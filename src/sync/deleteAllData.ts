import { DEFAULT_DOCUMENTS } from '../store/documents/documentsSlice';
import { updateDocument } from '../store/documents/documentThunks';
import { EMPTY_ACCOUNT_STATE } from '../store/documents/syncMeta';
import { noticeDismissed } from '../store/feedback/feedbackSlice';
import { clearLibrary } from '../store/library/loadLibrary';
import { clearPhotoFiles } from '../store/photos/photoFileThunks';
import type { AppThunk } from '../store/types';
import { runWithSyncSuspended } from './syncThunks';

/**
 * Erases the library and its photos, turns sync off, and queues the deletion of the account and the
 * mirrored photos, which the engine runs once it is online. Preferences and the store's purchase
 * are kept. A repeated call finishes a failed one.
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
    // A pending Undo would restore records.
    dispatch(noticeDismissed());
    await dispatch(clearLibrary());
    await dispatch(clearPhotoFiles());
    await dispatch(updateDocument('draft', DEFAULT_DOCUMENTS.draft));
    await dispatch(updateDocument('syncMeta', { ownerAccountId: null }));
  }, 'deleteAll.failed');
}
