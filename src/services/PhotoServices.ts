import type { ImageResizer } from './ImageResizer';
import type { MediaStore } from './MediaStore';
import type { PhotoPicker } from './PhotoPicker';

export interface PhotoServices {
  imageResizer: ImageResizer;
  mediaStore: MediaStore;
  photoPicker: PhotoPicker;
}
