import type { PhotoServices } from '../../../src/services/PhotoServices';
import { canvasImageResizer } from './photos/canvasImages';
import { PreviewMediaStore } from './photos/PreviewMediaStore';
import { PreviewPhotoPicker } from './photos/PreviewPhotoPicker';

export async function createPreviewPhotoServices() {
  return {
    imageResizer: canvasImageResizer,
    mediaStore: new PreviewMediaStore(),
    photoPicker: new PreviewPhotoPicker(),
  } satisfies PhotoServices;
}
