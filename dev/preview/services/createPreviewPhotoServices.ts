import type { PhotoServices } from '../../../src/services/PhotoServices';
import { parameters } from '../parameters';
import { canvasImageResizer } from './photos/canvasImages';
import { PreviewMediaStore } from './photos/PreviewMediaStore';
import { PreviewPhotoMirror } from './photos/PreviewPhotoMirror';
import { PreviewPhotoPicker } from './photos/PreviewPhotoPicker';
import type { PreviewFileSystem } from './PreviewFileSystem';
import { previewConnectivity } from './sync/previewConnectivity';
import { previewLoginName } from './sync/previewIdentity';

export function createPreviewPhotoServices(fileSystem: PreviewFileSystem) {
  const mediaStore = new PreviewMediaStore(uri => fileSystem.getBrowserUrl(uri));
  if (parameters.platform === 'ios') {
    mediaStore.mirror = new PreviewPhotoMirror(mediaStore, previewLoginName, previewConnectivity);
  }
  return {
    imageResizer: canvasImageResizer,
    mediaStore,
    photoPicker: new PreviewPhotoPicker(),
  } satisfies PhotoServices;
}
