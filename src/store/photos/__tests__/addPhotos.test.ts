import { createFakeImage } from '../../../../dev/fakes/FakeImageResizer';
import { createPickedPhoto } from '../../../../dev/fakes/FakePhotoPicker';
import { addCutting, getAggregate } from '../../../../dev/testing/cuttings';
import { launchApp, relaunchApp, type TestApp } from '../../../../dev/testing/launchApp';
import { addTestPhoto, getPhotos } from '../../../../dev/testing/photos';
import { toInstant } from '../../../domain/calendar';
import { getTimeline } from '../../../domain/photoTimeline';
import { undoLastAction } from '../../feedback/undoThunks';
import { deleteCutting, deletePhoto } from '../../library/cuttingThunks';
import { fetchPhotoUrl } from '../photoFileThunks';
import { addPhotos, pickPhotos } from '../photoThunks';
import { selectOfferedStartDate } from '../startDateOffer';

let app: TestApp;
let cuttingId: string;

beforeEach(async () => {
  app = await launchApp();
  cuttingId = await addCutting(app, { startDate: '2027-03-01' });
  app.services.clock.setNow(toInstant('2027-03-20', '10:00'));
});

function getNotice() {
  return app.store.getState().feedback.notice;
}

describe('addPhotos', () => {
  it('scales a photo down to a long edge of 2048 px', async () => {
    const uri = createFakeImage({ width: 4000, height: 3000 });
    await app.store.dispatch(addPhotos(cuttingId, [{ uri, takenAt: null }]));
    expect(getPhotos(app, cuttingId)).toMatchObject([{ width: 2048, height: 1536 }]);
  });

  it('dates a library photo when it was taken, and sorts it there', async () => {
    await addTestPhoto(app, cuttingId);
    await addTestPhoto(app, cuttingId, toInstant('2027-03-05', '14:00'));
    const timeline = getTimeline(getAggregate(app, cuttingId));
    expect(timeline.map(entry => entry.dayNumber)).toEqual([5, 20]);
  });

  it('logs a photo event at the time of the photo', async () => {
    const photo = await addTestPhoto(app, cuttingId, toInstant('2027-03-05', '14:00'));
    expect(getAggregate(app, cuttingId).events).toMatchObject([
      { type: 'photo', photoId: photo.id, at: photo.takenAt },
    ]);
  });

  it.each([
    ['in the future', Date.parse('2031-01-01')],
    ['before 1970', -1000],
  ])('dates a photo now when its time is %s', async (_, takenAt) => {
    const photo = await addTestPhoto(app, cuttingId, takenAt);
    expect(photo.takenAt).toBe(app.services.clock.getNow());
  });

  it('finds a photo after an app update moves the documents directory', async () => {
    const photo = await addTestPhoto(app, cuttingId);
    const previousUrl = await app.store.dispatch(fetchPhotoUrl(photo.id));
    app.services.mediaStore.moveDirectory();
    app = await relaunchApp(app);

    const url = await app.store.dispatch(fetchPhotoUrl(photo.id));
    expect(url).toContain(`/photos/${photo.localUri}`);
    expect(url).not.toBe(previousUrl);
  });

  it('counts each finished photo and then clears the progress', async () => {
    const finishedCounts = new Set<number | undefined>();
    app.store.subscribe(() => {
      finishedCounts.add(app.store.getState().photos.progressByCuttingId[cuttingId]?.finishedCount);
    });
    const pickedPhotos = [createPickedPhoto(), createPickedPhoto(), createPickedPhoto()];
    await app.store.dispatch(addPhotos(cuttingId, pickedPhotos));
    expect([...finishedCounts]).toEqual([0, 1, 2, undefined]);
  });

  it('removes every photo of one selection with one Undo', async () => {
    await app.store.dispatch(addPhotos(cuttingId, [createPickedPhoto(), createPickedPhoto()]));
    expect(getNotice()?.message).toBe('2 photos added');
    await app.store.dispatch(undoLastAction());
    expect(getPhotos(app, cuttingId)).toEqual([]);
  });

  it('adds the other photos and shows the cause when one is unreadable', async () => {
    const unreadablePhoto = { uri: `file://${__filename}`, takenAt: null };
    await app.store.dispatch(addPhotos(cuttingId, [unreadablePhoto, createPickedPhoto()]));
    expect(getPhotos(app, cuttingId)).toHaveLength(1);
    expect(getNotice()?.message).toMatch(/^A photo couldn’t be read/);
  });

  it('saves no record and shows the cause when the file cannot be stored', async () => {
    app.services.mediaStore.faults.error = new Error('ENOSPC');
    await app.store.dispatch(addPhotos(cuttingId, [createPickedPhoto()]));
    expect(getPhotos(app, cuttingId)).toEqual([]);
    expect(getNotice()).toMatchObject({ tone: 'error', message: expect.stringMatching(/space/) });
  });

  it('discards the picker’s copy of the photo', async () => {
    const pickedPhoto = createPickedPhoto();
    await app.store.dispatch(addPhotos(cuttingId, [pickedPhoto]));
    expect(app.services.photoPicker.discardedPhotos).toEqual([pickedPhoto]);
  });

  it('leaves no file when the record cannot be stored', async () => {
    app.services.storage.writeFaults.error = new Error('ENOSPC');
    await app.store.dispatch(addPhotos(cuttingId, [createPickedPhoto()]));
    expect(await app.services.mediaStore.listPhotoIds()).toEqual([]);
  });

  it('leaves no file when the cutting is deleted meanwhile', async () => {
    const resumeCalls = app.services.imageResizer.faults.pauseCalls();
    const addition = app.store.dispatch(addPhotos(cuttingId, [createPickedPhoto()]));
    await app.store.dispatch(deleteCutting(cuttingId));
    resumeCalls();
    await addition;
    expect(await app.services.mediaStore.listPhotoIds()).toEqual([]);
  });
});

describe('the start date offer', () => {
  it('offers the date of the earliest photo taken before the start date', async () => {
    const pickedPhotos = ['2027-02-25', '2027-02-20'].map(date =>
      createPickedPhoto(toInstant(date)),
    );
    await app.store.dispatch(addPhotos(cuttingId, pickedPhotos));
    expect(selectOfferedStartDate(app.store.getState(), cuttingId)).toBe('2027-02-20');
  });

  it('offers nothing for a photo taken on the start date', async () => {
    await addTestPhoto(app, cuttingId, toInstant('2027-03-01'));
    expect(selectOfferedStartDate(app.store.getState(), cuttingId)).toBeNull();
  });

  it('ends when its photo is deleted', async () => {
    const photo = await addTestPhoto(app, cuttingId, toInstant('2027-02-20'));
    await app.store.dispatch(deletePhoto(cuttingId, photo.id));
    expect(selectOfferedStartDate(app.store.getState(), cuttingId)).toBeNull();
  });
});

describe('pickPhotos', () => {
  it('leaves storage unchanged while the camera is open, where Android may kill the app', async () => {
    const aggregate = getAggregate(app, cuttingId);
    app.services.photoPicker.faults.pauseCalls();
    void app.store.dispatch(pickPhotos('camera'));

    app = await relaunchApp(app);

    expect(getAggregate(app, cuttingId)).toEqual(aggregate);
    expect(await app.services.mediaStore.listPhotoIds()).toEqual([]);
  });

  it('dates an undated photo at the moment it is picked', async () => {
    const photos = await app.store.dispatch(pickPhotos('camera'));
    expect(photos).toMatchObject([{ takenAt: app.services.clock.getNow() }]);
  });

  it('shows no notice when the user cancels', async () => {
    app.services.photoPicker.result = { status: 'cancelled' };
    expect(await app.store.dispatch(pickPhotos('camera'))).toEqual([]);
    expect(getNotice()).toBeNull();
  });

  it.each([
    ['camera', 'permission_denied', /allowed to use the camera/],
    ['library', 'permission_denied', /allowed to see your photos/],
    ['camera', 'camera_unavailable', /camera isn’t available/],
  ] as const)('explains a %s pick with status %s', async (source, status, expectedMessage) => {
    app.services.photoPicker.result = { status };
    expect(await app.store.dispatch(pickPhotos(source))).toEqual([]);
    expect(getNotice()?.message).toMatch(expectedMessage);
  });

  it('reports a picker that rejects', async () => {
    app.services.photoPicker.faults.error = new Error('others');
    expect(await app.store.dispatch(pickPhotos('library'))).toEqual([]);
    expect(getNotice()?.message).toMatch(/couldn’t be opened/);
  });
});
