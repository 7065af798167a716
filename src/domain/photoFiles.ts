/** Maximum long edge of a stored photo, in pixels. */
export const PHOTO_MAX_EDGE = 2048;
/** Maximum long edge of a thumbnail, in pixels: enough for a Home card on a 3× screen. */
export const THUMBNAIL_MAX_EDGE = 640;
export const JPEG_QUALITY = 0.8;

export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

export function getThumbnailFileName(photoId: string): string {
  return `${photoId}.thumbnail.jpg`;
}

/** Returns each photo id that `fileNames` holds a full-size file or a thumbnail of. */
export function parsePhotoIds(fileNames: readonly string[]): string[] {
  const photoIds = fileNames.flatMap(name => /^([\w-]+)(\.thumbnail)?\.jpg$/.exec(name)?.[1] ?? []);
  return [...new Set(photoIds)];
}
