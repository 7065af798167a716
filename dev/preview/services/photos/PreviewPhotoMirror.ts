import type { Connectivity } from '../../../../src/services/Connectivity';
import type { MediaStore, PhotoMirror } from '../../../../src/services/MediaStore';

/** Stands in for iCloud with the directory that dev/preview/mediaDirectoryPlugin.mts serves. */
export class PreviewPhotoMirror implements PhotoMirror {
  constructor(
    private readonly mediaStore: MediaStore,
    private readonly userName: string,
    private readonly connectivity: Connectivity,
  ) {}

  async upload(photoId: string) {
    const url = await this.mediaStore.getUrl(photoId);
    if (url === null) {
      throw new Error(`Photo ${photoId} has no file to upload`);
    }
    await this.sendRequest('PUT', photoId, await (await fetch(url)).blob());
  }

  async getState(photoId: string) {
    const response = await this.sendRequest('HEAD', photoId);
    return response.status === 200 ? 'uploaded' : 'absent';
  }

  async download(photoId: string) {
    const response = await this.sendRequest('GET', photoId);
    if (response.status !== 200) {
      return false;
    }
    const url = URL.createObjectURL(await response.blob());
    await this.mediaStore.put(photoId, url).finally(() => URL.revokeObjectURL(url));
    return true;
  }

  async remove(photoId: string) {
    await this.sendRequest('DELETE', photoId);
  }

  async removeAll() {
    await this.sendRequest('DELETE', '');
  }

  private async sendRequest(method: string, photoId: string, body?: Blob): Promise<Response> {
    if (!this.connectivity.isOnline()) {
      throw new Error('The preview is offline');
    }
    const url = `/media/${encodeURIComponent(this.userName)}/${photoId}`;
    const response = await fetch(url, { method, body, cache: 'no-store' });
    if (!response.ok) {
      throw new Error(`${method} ${url} returned status ${response.status}`);
    }
    return response;
  }
}
