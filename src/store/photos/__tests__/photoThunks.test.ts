import { addCutting, getAggregate } from '../../../../dev/testing/cuttings';
import { launchApp, type TestApp } from '../../../../dev/testing/launchApp';
import { addTestPhoto, getPhotos } from '../../../../dev/testing/photos';
import { toInstant } from '../../../domain/calendar';
import { getCoverPhoto, getTimeline } from '../../../domain/photoTimeline';
import type { Photo } from '../../../domain/records';
import { changeStage, deletePhoto } from '../../library/cuttingThunks';
import { correctPhotoTime, setCoverPhoto, sharePhoto } from '../photoThunks';
import { selectOfferedStartDate } from '../startDateOffer';

let app: TestApp;
let cuttingId: string;
let firstPhoto: Photo;
let latestPhoto: Photo;

beforeEach(async () => {
  app = await launchApp();
  cuttingId = await addCutting(app, { startDate: '2027-03-01' });
  firstPhoto = await addTestPhoto(app, cuttingId);
  app.services.clock.advanceDays(9);
  latestPhoto = await addTestPhoto(app, cuttingId);
});

it('keeps the stage at each photo’s own time when a stage is revisited', async () => {
  for (const stage of [4, 5, 4] as const) {
    app.services.clock.advanceDays(1);
    await app.store.dispatch(changeStage(cuttingId, stage));
    await addTestPhoto(app, cuttingId);
  }
  const timeline = getTimeline(getAggregate(app, cuttingId));
  expect(timeline.map(entry => entry.stage)).toEqual([1, 1, 4, 5, 4]);
});

describe('the cover', () => {
  it('is the latest photo by default', () => {
    expect(getCoverPhoto(getAggregate(app, cuttingId))?.id).toBe(latestPhoto.id);
  });

  it('is the chosen photo', async () => {
    await app.store.dispatch(setCoverPhoto(cuttingId, firstPhoto.id));
    expect(getCoverPhoto(getAggregate(app, cuttingId))?.id).toBe(firstPhoto.id);
  });

  it('cannot be set to a deleted photo', async () => {
    await app.store.dispatch(deletePhoto(cuttingId, firstPhoto.id));
    await app.store.dispatch(setCoverPhoto(cuttingId, firstPhoto.id));
    expect(getAggregate(app, cuttingId).cutting.coverPhotoId).toBeNull();
  });

  it('falls back to the latest photo when a merge leaves it dangling', async () => {
    await app.store.dispatch(deletePhoto(cuttingId, firstPhoto.id));
    const aggregate = getAggregate(app, cuttingId);
    const cutting = { ...aggregate.cutting, coverPhotoId: firstPhoto.id };
    expect(getCoverPhoto({ ...aggregate, cutting })?.id).toBe(latestPhoto.id);
  });
});

describe('correctPhotoTime', () => {
  it('moves the photo and its event', async () => {
    const takenAt = toInstant('2027-03-04', '12:00');
    await app.store.dispatch(correctPhotoTime(latestPhoto, takenAt));
    const { photos, events } = getAggregate(app, cuttingId);
    expect([photos[1]?.takenAt, events[1]?.at]).toEqual([takenAt, takenAt]);
  });

  it('never moves a photo into the future', async () => {
    await app.store.dispatch(correctPhotoTime(firstPhoto, toInstant('2027-03-10', '23:00')));
    expect(getPhotos(app, cuttingId)[0]?.takenAt).toBe(app.services.clock.getNow());
  });

  it('offers to move the start date when the photo now precedes it', async () => {
    await app.store.dispatch(correctPhotoTime(firstPhoto, toInstant('2027-02-27')));
    expect(selectOfferedStartDate(app.store.getState(), cuttingId)).toBe('2027-02-27');
  });
});

describe('sharePhoto', () => {
  it('shares the full-size file under the date of the photo', async () => {
    await app.store.dispatch(sharePhoto(firstPhoto));
    expect(app.services.sharer.sharedFiles).toEqual([
      {
        uri: await app.services.mediaStore.getUrl(firstPhoto.id, 'full'),
        fileName: 'snipling-2027-03-01.jpg',
        mimeType: 'image/jpeg',
      },
    ]);
  });

  it('reports that a photo without a file is on another device', async () => {
    await app.services.mediaStore.remove(firstPhoto.id);
    await app.store.dispatch(sharePhoto(firstPhoto));
    expect(app.store.getState().feedback.notice?.message).toMatch(/on another device/);
  });

  it('reports a share sheet that fails', async () => {
    app.services.sharer.faults.error = new Error('No activity');
    await app.store.dispatch(sharePhoto(firstPhoto));
    expect(app.store.getState().feedback.notice?.message).toMatch(/couldn’t be shared/);
  });
});
