import type { PhotoServices } from '../services/PhotoServices';

export function createPhotoServices(): PhotoServices {
  return {};
}
