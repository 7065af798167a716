import type { PhotoServices } from '../../../src/services/PhotoServices';
import { parameters } from '../parameters';
import { canvasImageResizer } from './photos/canvasImages';
import { PreviewMediaStore } from './photos/PreviewMediaStore';
import { PreviewPhotoMirror } from './photos/PreviewPhotoMirror';
import { PreviewPhotoPicker } from './photos/PreviewPhotoPicker';
import { previewConnectivity } from './sync/previewConnectivity';
import { previewLoginName } from './sync/previewIdentity';

export async function createPreviewPhotoServices() {
  const mediaStore = new PreviewMediaStore();
  if (parameters.platform === 'ios') {
    mediaStore.mirror = new PreviewPhotoMirror(mediaStore, previewLoginName, previewConnectivity);
  }
  return {
    imageResizer: canvasImageResizer,
    mediaStore,
    photoPicker: new PreviewPhotoPicker(),
  } satisfies PhotoServices;
}
