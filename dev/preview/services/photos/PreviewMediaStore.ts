import { clear, del, get, keys, set } from 'idb-keyval';
import { PHOTO_MAX_EDGE, THUMBNAIL_MAX_EDGE } from '../../../../src/domain/photoFiles';
import type { MediaStore, PhotoMirror, PhotoSize } from '../../../../src/services/MediaStore';
import { FaultInjector } from '../../../fakes/FaultInjector';
import { openAppDatabase } from '../persistence';
import { renderJpeg } from './canvasImages';
import { createSceneUrl, getSampleScenes, saveSampleScenes } from './samplePhotos';

type PhotoBlobs = Record<PhotoSize, Blob>;

/** Keeps this device's files in IndexedDB, and hands out `blob:` URLs. */
export class PreviewMediaStore implements MediaStore {
  /** Applies to `put`. */
  readonly faults = new FaultInjector();
  mirror: PhotoMirror | null = null;
  private readonly database = openAppDatabase('photos');
  private readonly urlByKey = new Map<string, string>();

  /** `getBrowserUrl` turns the URI of any preview file into a URL that the browser can fetch. */
  constructor(private readonly getBrowserUrl: (uri: string) => string) {}

  async put(photoId: string, localUri: string) {
    await this.faults.applyFaults();
    const url = this.getBrowserUrl(localUri);
    const blobs: PhotoBlobs = {
      full: await (await fetch(url)).blob(),
      thumbnail: (await renderJpeg(url, THUMBNAIL_MAX_EDGE)).blob,
    };
    await set(photoId, blobs, this.database);
    this.forgetUrls(photoId);
  }

  async getUrl(photoId: string, size: PhotoSize = 'full') {
    const key = `${photoId}/${size}`;
    const blob = this.urlByKey.has(key) ? undefined : await this.readBlob(photoId, size);
    if (blob) {
      this.urlByKey.set(key, URL.createObjectURL(blob));
    }
    return this.urlByKey.get(key) ?? null;
  }

  async listPhotoIds() {
    return [...(await keys<string>(this.database)), ...(await getSampleScenes()).keys()];
  }

  async remove(photoId: string) {
    await del(photoId, this.database);
    const scenes = await getSampleScenes();
    if (scenes.delete(photoId)) {
      await saveSampleScenes(scenes);
    }
    this.forgetUrls(photoId);
  }

  async removeAll() {
    await clear(this.database);
    await saveSampleScenes(new Map());
    this.urlByKey.clear();
  }

  private async readBlob(photoId: string, size: PhotoSize): Promise<Blob | undefined> {
    const blobs = await get<PhotoBlobs>(photoId, this.database);
    const scene = (await getSampleScenes()).get(photoId);
    if (blobs || !scene) {
      return blobs?.[size];
    }
    const maxEdge = size === 'full' ? PHOTO_MAX_EDGE : THUMBNAIL_MAX_EDGE;
    return (await renderJpeg(createSceneUrl(scene), maxEdge)).blob;
  }

  private forgetUrls(photoId: string): void {
    this.urlByKey.delete(`${photoId}/full`);
    this.urlByKey.delete(`${photoId}/thumbnail`);
  }
}
