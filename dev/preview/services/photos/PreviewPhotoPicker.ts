import { STAGES } from '../../../../src/domain/records';
import type {
  PhotoPicker,
  PhotoSource,
  PickedPhoto,
  PickResult,
} from '../../../../src/services/PhotoPicker';
import { createSceneUrl } from './samplePhotos';

function chooseImageFiles(): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: true,
  });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** The camera returns a drawing, one stage further each time. The library is a file input. */
export class PreviewPhotoPicker implements PhotoPicker {
  isPermissionDenied = false;
  private captureCount = 0;

  async pickPhotos(source: PhotoSource): Promise<PickResult> {
    if (this.isPermissionDenied) {
      return { status: 'permission_denied' };
    }
    if (source === 'camera') {
      const stage = STAGES[this.captureCount++ % STAGES.length] ?? 1;
      const uri = createSceneUrl({ method: 'water', stage, seed: 'golden pothos' });
      return { status: 'picked', photos: [{ uri, takenAt: null }] };
    }
    const files = await chooseImageFiles();
    // A file's modification time stands in for the time when the photo was taken.
    const photos = files.map(file => ({
      uri: URL.createObjectURL(file),
      takenAt: file.lastModified,
    }));
    return photos.length > 0 ? { status: 'picked', photos } : { status: 'cancelled' };
  }

  async discardPhoto({ uri }: PickedPhoto): Promise<void> {
    URL.revokeObjectURL(uri);
  }
}
