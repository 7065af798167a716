import type { PhotoPicker, PickedPhoto, PickResult } from '../../src/services/PhotoPicker';
import { createFakeImage } from './FakeImageResizer';
import { FaultInjector } from './FaultInjector';

export function createPickedPhoto(takenAt: number | null = null): PickedPhoto {
  return { uri: createFakeImage(), takenAt };
}

export class FakePhotoPicker implements PhotoPicker {
  readonly faults = new FaultInjector();
  readonly discardedPhotos: PickedPhoto[] = [];
  /** While it is null, each call picks one new undated photo. */
  result: PickResult | null = null;

  async pickPhotos(): Promise<PickResult> {
    await this.faults.applyFaults();
    return this.result ?? { status: 'picked', photos: [createPickedPhoto()] };
  }

  async discardPhoto(photo: PickedPhoto): Promise<void> {
    this.discardedPhotos.push(photo);
  }
}
