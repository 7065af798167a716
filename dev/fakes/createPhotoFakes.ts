import type { PhotoServices } from '../../src/services/PhotoServices';
import { FakeImageResizer } from './FakeImageResizer';
import { FakeMediaStore } from './FakeMediaStore';
import { FakePhotoPicker } from './FakePhotoPicker';

export function createPhotoFakes() {
  return {
    imageResizer: new FakeImageResizer(),
    mediaStore: new FakeMediaStore(),
    photoPicker: new FakePhotoPicker(),
  } satisfies PhotoServices;
}
