import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeImage } from '../../../../dev/fakes/FakeImageResizer';
import { createPickedPhoto } from '../../../../dev/fakes/FakePhotoPicker';
import { addCutting, getAggregate } from '../../../../dev/testing/cuttings';
import { pickValue, pressButton, pressRadio, pressTab } from '../../../../dev/testing/interactions';
import { launchApp, type TestApp } from '../../../../dev/testing/launchApp';
import { addTestPhoto, getPhotos } from '../../../../dev/testing/photos';
import { renderApp } from '../../../../dev/testing/renderApp';
import { toInstant } from '../../../domain/calendar';
import { deletePhoto, logEvent } from '../../../store/library/cuttingThunks';
import { holdPhotoFiles } from '../../../store/photos/photoFileThunks';

let app: TestApp;
let cuttingId: string;

beforeEach(async () => {
  app = await launchApp();
  cuttingId = await addCutting(app, { startDate: '2027-03-01', reminderTime: null });
});

async function openPhotos(): Promise<void> {
  renderApp(app);
  await pressButton(/^Pothos/);
  await pressTab('Photos');
}

/** Adds photos on days 1, 5 and 12, and logs first roots before the last. */
async function addThreePhotos(): Promise<void> {
  await addTestPhoto(app, cuttingId);
  app.services.clock.advanceDays(4);
  await addTestPhoto(app, cuttingId);
  app.services.clock.advanceDays(7);
  await app.store.dispatch(logEvent(cuttingId, { type: 'first_roots' }));
  await addTestPhoto(app, cuttingId);
}

function getCaptions(): unknown[] {
  return screen.getAllByText(/^Day \d+ · /).map(caption => caption.props.children);
}

describe('adding photos', () => {
  it('acceptance check 9: shows photos of three days oldest first with their Day N', async () => {
    await openPhotos();
    for (const date of ['2027-03-01', '2027-03-05', '2027-03-12']) {
      app.services.clock.setNow(toInstant(date, '12:00'));
      await pressButton('Add photo');
      await pressButton('Take photo');
      await screen.findByText(new RegExp(`Mar ${Number(date.slice(-2))} ·`));
    }
    expect(getCaptions()).toEqual([
      'Day 1 · Mar 1 · Cut',
      'Day 5 · Mar 5 · Cut',
      'Day 12 · Mar 12 · Cut',
    ]);
  });

  it('shows the progress of several photos', async () => {
    const photos = [createPickedPhoto(), createPickedPhoto()];
    app.services.photoPicker.result = { status: 'picked', photos };
    const resumeCalls = app.services.imageResizer.faults.pauseCalls();
    await openPhotos();
    await pressButton('Add photo');
    await pressButton(/^Choose from library/);
    expect(await screen.findByRole('progressbar', { name: 'Adding photo 1 of 2…' })).toBeVisible();

    resumeCalls();
    expect(await screen.findByText('2 photos added')).toBeVisible();
  });

  it.each([
    ['Start on Feb 20', '2027-02-20'],
    ['Keep Mar 1', '2027-03-01'],
  ])('answers an earlier photo with "%s"', async (buttonName, expectedStartDate) => {
    await addTestPhoto(app, cuttingId, toInstant('2027-02-20', '12:00'));
    renderApp(app);
    await pressButton(/^Pothos/);
    await pressButton(buttonName);

    await screen.findByRole('tab', { name: 'Photos' });
    expect(getAggregate(app, cuttingId).cutting.startDate).toBe(expectedStartDate);
  });
});

describe('a photo without a file', () => {
  let photoId: string;

  beforeEach(async () => {
    photoId = (await addTestPhoto(app, cuttingId)).id;
    await app.services.mediaStore.remove(photoId);
    await openPhotos();
  });

  it('shows its caption and says that it is on another device', async () => {
    expect(await screen.findByText('This photo is on another device')).toBeVisible();
    expect(getCaptions()).toEqual(['Day 1 · Mar 1 · Cut']);
  });

  it('appears when a restore brings the file', async () => {
    await screen.findByText('This photo is on another device');
    await app.store.dispatch(
      holdPhotoFiles(() => app.services.mediaStore.put(photoId, createFakeImage())),
    );
    expect(await screen.findByTestId('photo-image')).toBeVisible();
  });
});

describe('with three photos', () => {
  beforeEach(addThreePhotos);

  it('loads only the cover’s thumbnail on Home', async () => {
    renderApp(app);
    const image = await screen.findByTestId('photo-image', { includeHiddenElements: true });
    expect(image.props.source.uri).toContain(`${getPhotos(app, cuttingId)[2]?.id}.thumbnail.jpg`);
  });

  it('marks the photo that is set as the cover', async () => {
    await openPhotos();
    await pressButton(/^Photo options: Day 5/);
    await pressButton('Set as cover');
    await screen.findByText('Cover');
    expect(getAggregate(app, cuttingId).cutting.coverPhotoId).toBe(
      getPhotos(app, cuttingId)[1]?.id,
    );
  });

  it('deletes a photo, and Undo brings it back', async () => {
    await openPhotos();
    await pressButton(/^Photo options: Day 5/);
    await pressButton('Delete photo');
    await waitFor(() => expect(getCaptions()).toHaveLength(2));

    await pressButton('Undo');
    await waitFor(() => expect(getCaptions()).toHaveLength(3));
  });

  it('sorts and captions a photo by its corrected date', async () => {
    await openPhotos();
    await pressButton(/^Photo options: Day 12/);
    await pressButton('Change date');
    await pickValue(/^Date/, '2027-03-03');
    await pressButton('Save');

    await screen.findByText('Photo date changed');
    await waitFor(() => expect(getCaptions()[1]).toBe('Day 3 · Mar 3 · Cut'));
  });

  it('opens the viewer at the tapped photo, and pages to the next', async () => {
    await openPhotos();
    await pressButton(/^Open photo: Day 5/);
    await screen.findByText('2 of 3');
    await pressButton('Next photo');

    await screen.findByText('3 of 3');
    expect(getCaptions()).toEqual(['Day 12 · Mar 12 · Root nubs']);
  });

  it('shows the next photo when the one in the viewer is deleted', async () => {
    await openPhotos();
    await pressButton(/^Open photo: Day 5/);
    await screen.findByText('2 of 3');
    await pressButton(/^Photo options/);
    await pressButton('Delete photo');
    expect(await screen.findByText('2 of 2')).toBeVisible();
  });

  it('closes the viewer when its last photo is deleted', async () => {
    await openPhotos();
    await pressButton(/^Open photo: Day 5/);
    await screen.findByText('2 of 3');
    for (const photo of getPhotos(app, cuttingId)) {
      await app.store.dispatch(deletePhoto(cuttingId, photo.id));
    }
    expect(await screen.findByText('No photos yet')).toBeVisible();
  });

  it('compares the first and the latest photo by default', async () => {
    await openPhotos();
    await pressButton('Compare');
    expect(await screen.findByRole('tab', { name: /^Before · Day 1 / })).toBeVisible();
    expect(screen.getByRole('tab', { name: /^After · Day 12 / })).toBeVisible();
  });

  it('compares another photo on the chosen side', async () => {
    await openPhotos();
    await pressButton('Compare');
    await pressTab(/^After/);
    await pressRadio(/Day 5/);
    expect(await screen.findByText('4 days apart')).toBeVisible();
  });

  it('moves the divider by an accessibility action', async () => {
    await openPhotos();
    await pressButton('Compare');
    const nativeEvent = { actionName: 'increment' };
    fireEvent(await screen.findByRole('slider'), 'accessibilityAction', { nativeEvent });
    expect(await screen.findByRole('slider', { value: { now: 60 } })).toBeVisible();
  });

  it('says that comparing takes two photos when the others are deleted', async () => {
    await openPhotos();
    await pressButton('Compare');
    for (const photo of getPhotos(app, cuttingId).slice(1)) {
      await app.store.dispatch(deletePhoto(cuttingId, photo.id));
    }
    expect(await screen.findByText('This takes two photos')).toBeVisible();
  });

  it('pauses the time-lapse when the scrubber is grabbed', async () => {
    await openPhotos();
    await pressButton('Time-lapse');
    const scrubber = await screen.findByLabelText('Position in the time-lapse');
    fireEvent(scrubber, 'RNCSliderSlidingStart', { nativeEvent: { value: 0 } });

    await screen.findByRole('button', { name: 'Play' });
    expect(getCaptions()).toEqual(['Day 1 · Mar 1 · Cut']);
  });

  it('pauses the time-lapse at the scrubbed photo', async () => {
    await openPhotos();
    await pressButton('Time-lapse');
    const scrubber = await screen.findByLabelText('Position in the time-lapse');
    fireEvent(scrubber, 'change', { nativeEvent: { value: 1 } });

    await screen.findByRole('button', { name: 'Play' });
    expect(getCaptions()).toEqual(['Day 5 · Mar 5 · Cut']);
  });
});
