import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { v4 as createUuid } from 'uuid';
import type { ImageResizer, ResizedImage } from '../../src/services/ImageResizer';
import { FaultInjector } from './FaultInjector';
import { scaleToFit, type ImageSize } from './scaleToFit';
import { createTemporaryDirectory } from './temporaryDirectory';

/** Writes a stand-in for an image, with unique content, and returns its `file://` URI. */
export function createFakeImage(size: ImageSize = { width: 3000, height: 4000 }): string {
  const filePath = path.join(createTemporaryDirectory(), 'image.jpg');
  writeFileSync(filePath, JSON.stringify({ ...size, id: createUuid() }));
  return pathToFileURL(filePath).href;
}

/** Reads only the files of `createFakeImage`; any other file is an unreadable image. */
export class FakeImageResizer implements ImageResizer {
  readonly faults = new FaultInjector();

  async resizeImage(uri: string, maxEdge: number) {
    await this.faults.applyFaults();
    const originalSize = JSON.parse(readFileSync(fileURLToPath(uri), 'utf8')) as ImageSize;
    const size = scaleToFit(originalSize, maxEdge);
    return { uri: createFakeImage(size), ...size };
  }

  async discardImage({ uri }: ResizedImage) {
    rmSync(fileURLToPath(uri), { force: true });
  }
}
