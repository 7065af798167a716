import type { CloudFileState } from './CloudContainer';

export type PhotoSize = 'thumbnail' | 'full';

/** Copies full-size files to and from the user's iCloud. Methods reject when it is unavailable. */
export interface PhotoMirror {
  /** Resolves when the upload has started; `getState` tells when it has finished. */
  upload(photoId: string): Promise<void>;
  getState(photoId: string): Promise<CloudFileState>;
  /** Stores the mirrored file on this device. Resolves to false when the mirror does not have it. */
  download(photoId: string): Promise<boolean>;
  remove(photoId: string): Promise<void>;
  removeAll(): Promise<void>;
}

/** The photo files on this device: a full-size JPEG and a thumbnail for each photo id. */
export interface MediaStore {
  /** Null where photos stay on the phone (Android). Use it only while sync is active. */
  readonly mirror: PhotoMirror | null;
  /** Copies the already resized JPEG at `localUri` and creates its thumbnail. Replaces both. */
  put(photoId: string, localUri: string): Promise<void>;
  /**
   * Returns a readable URI of the file (`size` defaults to `full`), or null when it is not on this
   * device. The `fetchPhotoUrl` thunk also downloads a file that is only in the mirror.
   */
  getUrl(photoId: string, size?: PhotoSize): Promise<string | null>;
  listPhotoIds(): Promise<string[]>;
  /** Resolves without effect when the photo has no files. Leaves the mirror unchanged. */
  remove(photoId: string): Promise<void>;
  /** Leaves the mirror unchanged. */
  removeAll(): Promise<void>;
}
