import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { unlink } from '@dr.pogodin/react-native-fs';
import { JPEG_QUALITY } from '../domain/photoFiles';
import type { ImageResizer } from '../services/ImageResizer';

/** The library applies the EXIF orientation by itself. */
const EXTRA_ROTATION_DEGREES = 0;
/** Null selects the cache directory. */
const OUTPUT_DIRECTORY = null;
/** The metadata includes the GPS position. */
const IS_METADATA_KEPT = false;

export const phoneImageResizer: ImageResizer = {
  async resizeImage(sourceUri, maxEdge) {
    const { uri, width, height } = await NativeImageResizer.createResizedImage(
      sourceUri,
      maxEdge,
      maxEdge,
      'JPEG',
      JPEG_QUALITY * 100,
      EXTRA_ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      IS_METADATA_KEPT,
      { mode: 'contain', onlyScaleDown: true },
    );
    // iOS reports the size as floating-point numbers.
    return { uri, width: Math.round(width), height: Math.round(height) };
  },

  // The system eventually clears a cache file that cannot be removed now.
  discardImage: image => unlink(image.uri).catch(() => {}),
};
