import { JPEG_QUALITY } from '../../../../src/domain/photoFiles';
import type { ImageResizer } from '../../../../src/services/ImageResizer';
import { scaleToFit } from '../../../fakes/scaleToFit';

/** The browser applies the EXIF orientation when it decodes, and writes no metadata. */
export async function renderJpeg(url: string, maxEdge: number) {
  const image = new Image();
  image.src = url;
  await image.decode();
  const { width, height } = scaleToFit(image, maxEdge);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  // `toBlob` encodes only while the page is idle, which can take seconds.
  const blob = await (await fetch(canvas.toDataURL('image/jpeg', JPEG_QUALITY))).blob();
  return { blob, width, height };
}

export const canvasImageResizer: ImageResizer = {
  async resizeImage(uri, maxEdge) {
    const { blob, width, height } = await renderJpeg(uri, maxEdge);
    return { uri: URL.createObjectURL(blob), width, height };
  },

  async discardImage({ uri }) {
    URL.revokeObjectURL(uri);
  },
};
