export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  /** A temporary file of any size and image format. */
  uri: string;
  /** Epoch milliseconds, or null when the file does not say. */
  takenAt: number | null;
}

export type PickResult =
  | { status: 'picked'; photos: PickedPhoto[] }
  | { status: 'cancelled' | 'permission_denied' | 'camera_unavailable' };

export interface PhotoPicker {
  /** Opens the system camera or photo library. Rejects on a failure that has no `status`. */
  pickPhotos(source: PhotoSource): Promise<PickResult>;
  /** Removes the temporary file of `photo`. Never rejects. */
  discardPhoto(photo: PickedPhoto): Promise<void>;
}
