import { copyFileSync, existsSync, readdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { getPhotoFileName, getThumbnailFileName, parsePhotoIds } from '../../src/domain/photoFiles';
import type { MediaStore, PhotoSize } from '../../src/services/MediaStore';
import { FakeCloudContainer, FakePhotoMirror } from './FakePhotoMirror';
import { FaultInjector } from './FaultInjector';
import { createTemporaryDirectory } from './temporaryDirectory';

/** Keeps files in a temporary directory. A thumbnail is a copy of its full-size file. */
export class FakeMediaStore implements MediaStore {
  readonly faults = new FaultInjector();
  /** Set it to null for an Android phone. */
  mirror: FakePhotoMirror | null;
  private directory = createTemporaryDirectory();

  /** Two stores with one `container` are two devices of one iCloud user. */
  constructor(container = new FakeCloudContainer()) {
    this.mirror = new FakePhotoMirror(this, container);
  }

  /** `localUri` is a `file://` URI or a path. */
  async put(photoId: string, localUri: string) {
    await this.faults.applyFaults();
    const sourcePath = localUri.startsWith('file://') ? fileURLToPath(localUri) : localUri;
    copyFileSync(sourcePath, this.getPath(photoId, 'thumbnail'));
    copyFileSync(sourcePath, this.getPath(photoId, 'full'));
  }

  async getUrl(photoId: string, size: PhotoSize = 'full') {
    await this.faults.applyFaults();
    const filePath = this.getPath(photoId, size);
    return existsSync(filePath) ? pathToFileURL(filePath).href : null;
  }

  async listPhotoIds() {
    await this.faults.applyFaults();
    return parsePhotoIds(readdirSync(this.directory));
  }

  async remove(photoId: string) {
    await this.faults.applyFaults();
    rmSync(this.getPath(photoId, 'full'), { force: true });
    rmSync(this.getPath(photoId, 'thumbnail'), { force: true });
  }

  async removeAll() {
    for (const photoId of await this.listPhotoIds()) {
      await this.remove(photoId);
    }
  }

  getPath(photoId: string, size: PhotoSize = 'full'): string {
    const fileName = size === 'full' ? getPhotoFileName(photoId) : getThumbnailFileName(photoId);
    return path.join(this.directory, fileName);
  }

  /** Moves the files to another absolute path, as an iOS app update does. */
  moveDirectory(): void {
    const newDirectory = path.join(createTemporaryDirectory(), 'photos');
    renameSync(this.directory, newDirectory);
    this.directory = newDirectory;
  }
}
