import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {
  getPhotoFileName,
  getThumbnailFileName,
  parsePhotoIds,
  THUMBNAIL_MAX_EDGE,
} from '../domain/photoFiles';
import type { CloudContainer } from '../services/CloudContainer';
import type { ImageResizer } from '../services/ImageResizer';
import type { MediaStore, PhotoMirror, PhotoSize } from '../services/MediaStore';

/** Android's backup rules name this directory. Its absolute path changes with iOS app updates. */
const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;

function getPath(photoId: string, size: PhotoSize): string {
  const fileName = size === 'full' ? getPhotoFileName(photoId) : getThumbnailFileName(photoId);
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

async function removeIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Copies to a staging file and then renames it, so that a kill leaves no truncated photo. */
async function copyAtomically(sourceUri: string, photoId: string, size: PhotoSize): Promise<void> {
  const stagingPath = `${CachesDirectoryPath}/${photoId}.${size}.staging`;
  // On iOS, copying and moving both fail when the destination exists.
  await removeIfPresent(stagingPath);
  try {
    await copyFile(sourceUri, stagingPath);
    await removeIfPresent(getPath(photoId, size));
    await moveFile(stagingPath, getPath(photoId, size));
  } finally {
    await removeIfPresent(stagingPath);
  }
}

function createMirror(container: CloudContainer, mediaStore: MediaStore): PhotoMirror {
  return {
    upload: photoId => container.uploadFile(getPhotoFileName(photoId), getPath(photoId, 'full')),
    getState: photoId => container.getFileState(getPhotoFileName(photoId)),
    async download(photoId) {
      const fileName = getPhotoFileName(photoId);
      const downloadPath = `${CachesDirectoryPath}/${fileName}`;
      if (!(await container.downloadFile(fileName, downloadPath))) {
        return false;
      }
      await mediaStore.put(photoId, `file://${downloadPath}`).finally(() => unlink(downloadPath));
      return true;
    },
    remove: photoId => container.removeFile(getPhotoFileName(photoId)),
    removeAll: () => container.removeAllFiles(),
  };
}

export class PhoneMediaStore implements MediaStore {
  readonly mirror: PhotoMirror | null;

  constructor(
    private readonly imageResizer: ImageResizer,
    container: CloudContainer | null,
  ) {
    this.mirror = container && createMirror(container, this);
  }

  async put(photoId: string, localUri: string) {
    await mkdir(PHOTO_DIRECTORY);
    const thumbnail = await this.imageResizer.resizeImage(localUri, THUMBNAIL_MAX_EDGE);
    try {
      // The full-size file goes last, so a photo that has it also has its thumbnail.
      await copyAtomically(thumbnail.uri, photoId, 'thumbnail');
      await copyAtomically(localUri, photoId, 'full');
    } finally {
      await this.imageResizer.discardImage(thumbnail);
    }
  }

  async getUrl(photoId: string, size: PhotoSize = 'full') {
    const path = getPath(photoId, size);
    return (await exists(path)) ? `file://${path}` : null;
  }

  async listPhotoIds() {
    return (await exists(PHOTO_DIRECTORY)) ? parsePhotoIds(await readdir(PHOTO_DIRECTORY)) : [];
  }

  async remove(photoId: string) {
    await removeIfPresent(getPath(photoId, 'full'));
    await removeIfPresent(getPath(photoId, 'thumbnail'));
  }

  removeAll() {
    return removeIfPresent(PHOTO_DIRECTORY);
  }
}
