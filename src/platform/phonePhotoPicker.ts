import { unlink } from '@dr.pogodin/react-native-fs';
import { parseISO } from 'date-fns/parseISO';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { PhotoPicker, PickedPhoto, PickResult } from '../services/PhotoPicker';
import { requestCameraAuthorization } from './cameraAuthorization';

/** The library decodes every selected image before it responds, so the selection is bounded. */
const SELECTION_LIMIT = 20;

function toPickedPhotos({ uri, timestamp }: Asset): PickedPhoto[] {
  // The offset has no colon (+0100), which `Date.parse` need not accept.
  const takenAt = timestamp ? parseISO(timestamp).getTime() : NaN;
  return uri ? [{ uri, takenAt: Number.isNaN(takenAt) ? null : takenAt }] : [];
}

function toPickResult(response: ImagePickerResponse): PickResult {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { status: 'permission_denied' };
  }
  if (response.errorCode === 'camera_unavailable') {
    return { status: 'camera_unavailable' };
  }
  const photos = response.assets?.flatMap(toPickedPhotos) ?? [];
  if (photos.length === 0) {
    throw new Error(`The image picker returned no file: ${response.errorMessage ?? 'no message'}`);
  }
  return { status: 'picked', photos };
}

export const phonePhotoPicker: PhotoPicker = {
  async pickPhotos(source) {
    if (source === 'library') {
      return toPickResult(
        await launchImageLibrary({
          mediaType: 'photo',
          selectionLimit: SELECTION_LIMIT,
          // Adds `timestamp`, and asks for the library permission on iOS.
          includeExtra: true,
        }),
      );
    }
    // On iOS the library opens a black camera instead of reporting a denied permission.
    return (await requestCameraAuthorization())
      ? toPickResult(await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' }))
      : { status: 'permission_denied' };
  },

  // `uri` is the library's own copy, which the system eventually clears if this removal fails.
  discardPhoto: ({ uri }) => unlink(uri).catch(() => {}),
};
