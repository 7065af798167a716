import { clearTemporaryFiles } from '../store/backup/temporaryFiles';
import { DEFAULT_DOCUMENTS } from '../store/documents/documentsSlice';
import { updateDocument } from '../store/documents/documentThunks';
import { noticeDismissed } from '../store/feedback/feedbackSlice';
import { clearLibrary } from '../store/library/loadLibrary';
import { clearPhotoFiles } from '../store/photos/photoFileThunks';
import type { AppThunk } from '../store/types';

/** Removes the library from this device, with every file and value that describes it. Idempotent. */
export function clearLocalData(): AppThunk<Promise<void>> {
  return async dispatch => {
    const { dismissedQuarantineCount, lastBackupAt, remindersResumeDate } =
      DEFAULT_DOCUMENTS.preferences;
    // A pending Undo would restore records.
    dispatch(noticeDismissed());
    await dispatch(clearLibrary());
    await dispatch(clearPhotoFiles());
    await dispatch(clearTemporaryFiles());
    await dispatch(updateDocument('draft', DEFAULT_DOCUMENTS.draft));
    await dispatch(
      updateDocument('preferences', {
        dismissedQuarantineCount,
        lastBackupAt,
        remindersResumeDate,
      }),
    );
  };
}
