import { v4 as createUuid } from 'uuid';
import type { RecordChange } from '../../domain/changes';
import { addPhoto } from '../../domain/photoActions';
import { PHOTO_MAX_EDGE } from '../../domain/photoFiles';
import { i18n } from '../../i18n/i18n';
import type { PickedPhoto } from '../../services/PhotoPicker';
import { logDiagnostic } from '../documents/logDiagnostic';
import { showNotice } from '../feedback/feedbackThunks';
import { runUndoableAction } from '../feedback/undoThunks';
import { createCuttingThunk, type CommitResult } from '../library/commitAction';
import type { AppThunk } from '../types';
import { holdPhotoFiles } from './photoFileThunks';
import { photoAdded, photoProcessed, photosQueued } from './photosSlice';
import { offerEarlierStartDate } from './startDateOffer';

type AddFailure = 'unreadable' | 'not_stored';
type AddResult = readonly RecordChange[] | AddFailure;

const commitPhoto = createCuttingThunk(addPhoto);

/** Stores the files before the record, so that a record never lacks them. Never rejects. */
function addPickedPhoto(cuttingId: string, pickedPhoto: PickedPhoto): AppThunk<Promise<AddResult>> {
  return async (dispatch, _getState, { services: { imageResizer, mediaStore } }) => {
    const image = await imageResizer.resizeImage(pickedPhoto.uri, PHOTO_MAX_EDGE).catch(() => null);
    if (!image) {
      return 'unreadable';
    }
    const id = createUuid();
    const { width, height } = image;
    const { status, changes } = await mediaStore.put(id, image.uri).then(
      () => dispatch(commitPhoto(cuttingId, { id, width, height, takenAt: pickedPhoto.takenAt })),
      (): CommitResult => ({ status: 'failed', changes: [] }),
    );
    await imageResizer.discardImage(image);
    if (changes.length > 0) {
      dispatch(photoAdded(id));
    } else {
      // The scan for orphan files at the next launch retries a failed removal.
      await mediaStore.remove(id).catch(() => {});
    }
    return status === 'saved' ? changes : 'not_stored';
  };
}

function reportResults(cuttingId: string, results: readonly AddResult[]): AppThunk<Promise<void>> {
  return async dispatch => {
    const failures = results.filter(result => typeof result === 'string');
    const changes = results.filter(result => typeof result !== 'string').flat();
    const photoIds = changes
      .filter(change => change.collection === 'photos')
      .map(change => change.after.id);

    if (failures.length > 0) {
      const failure = failures.includes('not_stored') ? 'not_stored' : 'unreadable';
      dispatch(logDiagnostic(`photos/${failure}`));
      const message = i18n.t(`addFailure.${failure}`, { ns: 'photos', count: failures.length });
      dispatch(showNotice(message, 'error'));
    } else {
      const message = i18n.t('added', { ns: 'photos', count: photoIds.length });
      await dispatch(runUndoableAction(async () => ({ status: 'saved', changes }), message));
    }
    dispatch(offerEarlierStartDate(cuttingId, photoIds));
  };
}

/** Resizes and stores each photo in turn, with progress in the store. Never rejects. */
export function addPhotos(
  cuttingId: string,
  pickedPhotos: readonly PickedPhoto[],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { photoPicker } }) => {
    if (pickedPhotos.length === 0) {
      return;
    }
    dispatch(photosQueued({ cuttingId, photoCount: pickedPhotos.length }));
    const results: AddResult[] = [];
    for (const pickedPhoto of pickedPhotos) {
      results.push(
        await dispatch(holdPhotoFiles(() => dispatch(addPickedPhoto(cuttingId, pickedPhoto)))),
      );
      // The picker's copy is full-size and still has its GPS position.
      await photoPicker.discardPhoto(pickedPhoto);
      dispatch(photoProcessed(cuttingId));
    }
    await dispatch(reportResults(cuttingId, results));
  };
}
