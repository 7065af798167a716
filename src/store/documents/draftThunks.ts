import { pickPhotos, type PhotoSource, type PickedPhoto } from '../photos/photoThunks';
import type { AppThunk, RootState } from '../types';
import { updateDocument } from './documentThunks';
import type { NewCuttingDraft } from './draft';
import { logDiagnostic } from './logDiagnostic';

export function selectDraft(state: RootState): NewCuttingDraft | null {
  return state.documents.draft.newCutting;
}

/** Never rejects: the form still holds the input, so a failed write must not block the camera. */
export function storeDraft(newCutting: NewCuttingDraft | null): AppThunk<Promise<void>> {
  return dispatch =>
    dispatch(updateDocument('draft', { newCutting })).catch(() =>
      dispatch(logDiagnostic('draft/write_failed')),
    );
}

/** Keeps `draft` in storage for as long as the camera or the photo library is open. */
export function pickPhotosWithDraft(
  source: PhotoSource,
  draft: NewCuttingDraft,
): AppThunk<Promise<PickedPhoto[]>> {
  return async dispatch => {
    await dispatch(storeDraft(draft));
    const photos = await dispatch(pickPhotos(source));
    await dispatch(storeDraft(null));
    return photos;
  };
}
