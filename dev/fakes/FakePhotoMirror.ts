import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { getPhotoFileName } from '../../src/domain/photoFiles';
import type { CloudFileState } from '../../src/services/CloudContainer';
import type { MediaStore, PhotoMirror } from '../../src/services/MediaStore';
import { FaultInjector } from './FaultInjector';
import { createTemporaryDirectory } from './temporaryDirectory';

/** One user's iCloud container. */
export class FakeCloudContainer {
  readonly contentByPhotoId = new Map<string, Buffer>();
  /** What `getState` reports for a file that the container holds. */
  fileState: Exclude<CloudFileState, 'absent'> = 'uploaded';
}

export class FakePhotoMirror implements PhotoMirror {
  readonly faults = new FaultInjector();

  constructor(
    private readonly mediaStore: Pick<MediaStore, 'put'> & { getPath(photoId: string): string },
    public container: FakeCloudContainer,
  ) {}

  async upload(photoId: string) {
    await this.faults.applyFaults();
    this.container.contentByPhotoId.set(photoId, readFileSync(this.mediaStore.getPath(photoId)));
  }

  async getState(photoId: string): Promise<CloudFileState> {
    await this.faults.applyFaults();
    return this.container.contentByPhotoId.has(photoId) ? this.container.fileState : 'absent';
  }

  async download(photoId: string) {
    await this.faults.applyFaults();
    const content = this.container.contentByPhotoId.get(photoId);
    if (!content) {
      return false;
    }
    const downloadPath = path.join(createTemporaryDirectory(), getPhotoFileName(photoId));
    writeFileSync(downloadPath, content);
    await this.mediaStore.put(photoId, downloadPath);
    return true;
  }

  async remove(photoId: string) {
    await this.faults.applyFaults();
    this.container.contentByPhotoId.delete(photoId);
  }

  async removeAll() {
    await this.faults.applyFaults();
    this.container.contentByPhotoId.clear();
  }
}
