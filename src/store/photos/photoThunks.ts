import { toCalendarDate } from '../../domain/calendar';
import * as photoActions from '../../domain/photoActions';
import type { Photo } from '../../domain/records';
import { i18n } from '../../i18n/i18n';
import type { PhotoSource, PickedPhoto } from '../../services/PhotoPicker';
import { logDiagnostic } from '../documents/logDiagnostic';
import { showNotice } from '../feedback/feedbackThunks';
import { runUndoableAction } from '../feedback/undoThunks';
import { createCuttingThunk, type CommitThunk } from '../library/commitAction';
import type { AppThunk } from '../types';
import { fetchPhotoUrl } from './photoFileThunks';
import { offerEarlierStartDate } from './startDateOffer';

export type { PhotoSource, PickedPhoto };
export { addPhotos } from './addPhotos';

const changePhotoTime = createCuttingThunk(photoActions.changePhotoTime);
export const setCoverPhoto = createCuttingThunk(photoActions.setCoverPhoto);

/** Resolves to no photos when the user cancels, or after telling the user why the picker failed. */
export function pickPhotos(source: PhotoSource): AppThunk<Promise<PickedPhoto[]>> {
  return async (dispatch, _getState, { services }) => {
    const result = await services.photoPicker
      .pickPhotos(source)
      .catch(() => ({ status: 'failed' as const }));
    if (result.status === 'picked') {
      // A form can stay open long after the shutter, so an undated photo is dated here.
      const now = services.clock.getNow();
      return result.photos.map(photo => ({ ...photo, takenAt: photo.takenAt ?? now }));
    }
    if (result.status !== 'cancelled') {
      const key =
        result.status === 'permission_denied' ? (`${source}_denied` as const) : result.status;
      dispatch(logDiagnostic(`photos/pick_${key}`));
      dispatch(showNotice(i18n.t(`pickFailure.${key}`, { ns: 'photos' }), 'error'));
    }
    return [];
  };
}

/** Redates a photo with Undo, and offers to move the start date if the photo now precedes it. */
export function correctPhotoTime({ id, cuttingId }: Photo, takenAt: number): CommitThunk {
  return async dispatch => {
    const action = changePhotoTime(cuttingId, { photoId: id, takenAt });
    const result = await dispatch(
      runUndoableAction(action, i18n.t('dateChanged', { ns: 'photos' })),
    );
    if (result.changes.length > 0) {
      dispatch(offerEarlierStartDate(cuttingId, [id]));
    }
    return result;
  };
}

export function sharePhoto(photo: Photo): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const uri = await dispatch(fetchPhotoUrl(photo.id));
      if (uri === null) {
        dispatch(showNotice(i18n.t('shareUnavailable', { ns: 'photos' }), 'error'));
        return;
      }
      const fileName = `snipling-${toCalendarDate(photo.takenAt)}.jpg`;
      await services.sharer.shareFile({ uri, fileName, mimeType: 'image/jpeg' });
    } catch {
      dispatch(logDiagnostic('photos/share_failed'));
      dispatch(showNotice(i18n.t('shareFailed', { ns: 'photos' }), 'error'));
    }
  };
}
