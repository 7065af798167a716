import { memoizeByReference } from '../../domain/memoizeByReference';
import type { PhotoMirror, PhotoSize } from '../../services/MediaStore';
import type { AppThunk, ThunkDependencies } from '../types';
import { fileHoldAcquired, fileHoldReleased, photoFilesArrived } from './photosSlice';

/** One map per store, so that the thumbnail and the full image of a photo share a download. */
const getPendingDownloads = memoizeByReference<ThunkDependencies, Map<string, Promise<boolean>>>(
  () => new Map(),
);

/** Returns null unless sync has confirmed that the phone's iCloud account owns this data. */
export function getActiveMirror(): AppThunk<PhotoMirror | null> {
  return (_dispatch, getState, { services }) =>
    getState().syncStatus.isActive ? services.mediaStore.mirror : null;
}

function downloadPhoto(mirror: PhotoMirror, photoId: string): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, dependencies) => {
    async function runDownload(): Promise<boolean> {
      const isDownloaded = await mirror.download(photoId).catch(() => false);
      pendingDownloads.delete(photoId);
      if (isDownloaded) {
        dispatch(photoFilesArrived());
      }
      return isDownloaded;
    }

    const pendingDownloads = getPendingDownloads(dependencies);
    const download = pendingDownloads.get(photoId) ?? runDownload();
    pendingDownloads.set(photoId, download);
    return download;
  };
}

/**
 * Returns a readable URI of a photo's file, after downloading it if only the mirror has it.
 * Resolves to null when the file is unavailable, and rejects when local storage cannot be read.
 */
export function fetchPhotoUrl(
  photoId: string,
  size: PhotoSize = 'full',
): AppThunk<Promise<string | null>> {
  return async (dispatch, _getState, { services: { mediaStore } }) => {
    const url = await mediaStore.getUrl(photoId, size);
    const mirror = dispatch(getActiveMirror());
    if (url !== null || !mirror) {
      return url;
    }
    const isDownloaded = await dispatch(downloadPhoto(mirror, photoId));
    return isDownloaded ? mediaStore.getUrl(photoId, size) : null;
  };
}

/**
 * Runs an `operation` that stores files ahead of their records, as a restore does. No file is
 * removed meanwhile, and the images on screen refresh afterwards.
 */
export function holdPhotoFiles<Result>(
  operation: () => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async dispatch => {
    dispatch(fileHoldAcquired());
    try {
      return await operation();
    } finally {
      dispatch(fileHoldReleased());
      dispatch(photoFilesArrived());
    }
  };
}

/**
 * Removes every photo file from this device and, while sync is active, from iCloud: call it before
 * turning sync off. Rejects when either removal fails.
 */
export function clearPhotoFiles(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const mirror = dispatch(getActiveMirror());
    await services.mediaStore.removeAll();
    await mirror?.removeAll();
  };
}
