import { getSortedPhotos } from '../../src/domain/photoTimeline';
import type { Photo } from '../../src/domain/records';
import { noticeDismissed } from '../../src/store/feedback/feedbackSlice';
import { addPhotos } from '../../src/store/photos/photoThunks';
import { createPickedPhoto } from '../fakes/FakePhotoPicker';
import { getAggregate } from './cuttings';
import type { TestApp } from './launchApp';

/** Adds a photo with its files, taken now unless `takenAt` differs, and dismisses the notice. */
export async function addTestPhoto(
  app: TestApp,
  cuttingId: string,
  takenAt: number | null = null,
): Promise<Photo> {
  const photoCount = getAggregate(app, cuttingId).photos.length;
  await app.store.dispatch(addPhotos(cuttingId, [createPickedPhoto(takenAt)]));
  app.store.dispatch(noticeDismissed());
  const photo = getAggregate(app, cuttingId).photos[photoCount];
  if (!photo) {
    throw new Error(`addPhotos stored no photo for cutting ${cuttingId}`);
  }
  return photo;
}

/** Returns the cutting's live photos, oldest first. */
export function getPhotos(app: TestApp, cuttingId: string): readonly Photo[] {
  return getSortedPhotos(getAggregate(app, cuttingId).photos);
}
