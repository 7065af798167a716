import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPickedPhoto } from '../../../../dev/fakes/FakePhotoPicker';
import { addCutting, addCuttings } from '../../../../dev/testing/cuttings';
import {
  fillField,
  getAggregates,
  openNewCuttingForm,
  saveForm,
} from '../../../../dev/testing/formScreen';
import {
  pickValue,
  pressButton,
  pressControl,
  pressRadio,
} from '../../../../dev/testing/interactions';
import { launchApp, relaunchApp, type TestApp } from '../../../../dev/testing/launchApp';
import { renderApp } from '../../../../dev/testing/renderApp';
import { selectDraft } from '../../../store/documents/draftThunks';
import { archiveCutting } from '../../../store/library/cuttingThunks';

let app: TestApp;

beforeEach(async () => {
  app = await launchApp();
});

it('acceptance check 2: a new Pothos in water shows Day 1, Cut and its default reminders', async () => {
  await openNewCuttingForm(app, 'Pothos');
  await pressRadio('Water');

  await saveForm();
  await pressButton('Back');

  const card = await screen.findByRole('button', { name: /^Pothos, / });
  expect(card).toHaveAccessibleName(/Day 1, .*Cut/);
  expect(screen.getByText('Water change')).toBeOnTheScreen();
  expect(getAggregates(app)[0]?.reminders).toMatchObject([
    { kind: 'water_change', intervalDays: 5, nextDueDate: '2027-03-06' },
    { kind: 'root_check', intervalDays: 7, nextDueDate: '2027-03-08' },
  ]);
});

describe('saving', () => {
  it('stores the start date and every optional detail', async () => {
    await openNewCuttingForm(app);
    await pickValue(/^Started/, '2027-02-20');
    await pressButton('More details');
    await fillField('Label', 'Blue jar');
    await fillField('Note', 'Two nodes');
    await fillField('Location', 'Kitchen');
    await fillField('How many', '6');
    await pressControl('switch', 'Rooting hormone');

    await saveForm();

    expect(getAggregates(app)[0]?.cutting).toMatchObject({
      startDate: '2027-02-20',
      label: 'Blue jar',
      notes: 'Two nodes',
      location: 'Kitchen',
      quantity: 6,
      hasRootingHormone: true,
    });
  });

  it('creates no reminders when "Remind me" is off', async () => {
    await openNewCuttingForm(app);
    await pressControl('switch', 'Remind me');

    await saveForm();

    expect(getAggregates(app)[0]?.reminders).toEqual([]);
  });

  it('creates one cutting with one photo on a double tap', async () => {
    await openNewCuttingForm(app);
    await pressButton('Take photo');
    await screen.findByRole('button', { name: 'Remove photo 1' });
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByText('Photo added');
    expect(getAggregates(app)).toMatchObject([{ photos: [{}] }]);
  });

  it('keeps the input after a failed write, and saves it on the next try', async () => {
    await openNewCuttingForm(app);
    app.services.storage.writeFaults.error = new Error('ENOSPC');
    await pressButton('Save');
    await screen.findByText(/That wasn’t saved/);
    app.services.storage.writeFaults.error = null;

    await saveForm();

    expect(getAggregates(app)).toMatchObject([{ cutting: { parentPlant: 'Pothos' } }]);
  });

  it('opens the Upgrade sheet over the input when the limit is reached meanwhile', async () => {
    await openNewCuttingForm(app);
    await addCuttings(app, 5);

    await pressButton('Save');

    await screen.findByText('Room for every cutting');
    await pressButton('Close');
    expect(await screen.findByDisplayValue('Pothos')).toBeOnTheScreen();
  });
});

describe('validation', () => {
  it.each([
    ['blank', '  ', 'Enter the plant’s name.'],
    ['overlong', 'a'.repeat(61), 'Use 60 characters or fewer.'],
  ])(
    'keeps a name that is %s and explains the error',
    async (_description, name, expectedMessage) => {
      await openNewCuttingForm(app, name);

      await pressButton('Save');

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByLabelText('Parent plant')).toHaveProp('value', name);
    },
  );

  it('refuses a start date that a clock change has put in the future', async () => {
    await openNewCuttingForm(app);
    app.services.clock.advanceDays(-1);

    await pressButton('Save');

    expect(await screen.findByText('Pick today or an earlier day.')).toBeOnTheScreen();
  });

  it('expands "More details" when one of its fields is invalid', async () => {
    await openNewCuttingForm(app);
    await pressButton('More details');
    await fillField('How many', '');
    await pressButton('More details');

    await pressButton('Save');

    expect(await screen.findByText('Enter a number from 1 to 999.')).toBeOnTheScreen();
  });
});

describe('suggestions', () => {
  it('selects the last method for the next cutting', async () => {
    await openNewCuttingForm(app);
    await pressRadio('Perlite');
    await saveForm();

    await pressButton('Back');
    await pressButton('Add cutting');

    expect(await screen.findByRole('radio', { name: 'Perlite' })).toBeChecked();
  });

  it('completes an earlier plant name', async () => {
    await addCutting(app, { parentPlant: 'Grünlilie' });
    await openNewCuttingForm(app, 'grun');

    await pressButton('Use Grünlilie');

    expect(await screen.findByDisplayValue('Grünlilie')).toBeOnTheScreen();
  });

  it('completes an earlier location', async () => {
    await addCutting(app, { location: 'Balcony' });
    await openNewCuttingForm(app);
    await pressButton('More details');

    await pressButton('Use Balcony');

    expect(await screen.findByDisplayValue('Balcony')).toBeOnTheScreen();
  });

  it('selects the method that has worked best for the plant in one tap', async () => {
    const cuttingId = await addCutting(app, { method: 'leca', quantity: 3 });
    await app.store.dispatch(archiveCutting(cuttingId, { outcome: 'potted', failureReason: null }));
    await openNewCuttingForm(app, 'pothos');

    await pressButton('Use the suggested method, LECA');

    expect(await screen.findByRole('radio', { name: 'LECA', checked: true })).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('closes an unchanged form at once', async () => {
    await openNewCuttingForm(app, '');

    await pressButton('Close');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('keeps the input on "Keep editing"', async () => {
    await openNewCuttingForm(app);

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('Pothos')).toBeOnTheScreen();
  });

  it('returns to the empty Home on "Discard"', async () => {
    await openNewCuttingForm(app);

    await pressButton('Close');
    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Add your first cutting' })).toBeOnTheScreen();
  });
});

describe('photos', () => {
  it('opens Detail before the photo is processed', async () => {
    const resumeResizing = app.services.imageResizer.faults.pauseCalls();
    await openNewCuttingForm(app);
    await pressButton('Take photo');
    await screen.findByRole('button', { name: 'Remove photo 1' });

    await saveForm();
    resumeResizing();

    await waitFor(() => expect(getAggregates(app)[0]?.photos).toHaveLength(1));
  });

  it('removes a preview', async () => {
    await openNewCuttingForm(app);
    await pressButton('Choose a photo');

    await pressButton('Remove photo 1');

    await waitFor(() => expect(screen.queryByLabelText('Remove photo 1')).toBeNull());
  });

  it('discards the file of a removed photo', async () => {
    const photos = [createPickedPhoto(1), createPickedPhoto(2)];
    app.services.photoPicker.result = { status: 'picked', photos };
    await openNewCuttingForm(app);
    await pressButton('Choose a photo');

    await pressButton('Remove photo 2');

    expect(app.services.photoPicker.discardedPhotos).toEqual([photos[1]]);
  });

  it('discards the file of every photo when the form is discarded', async () => {
    const photos = [createPickedPhoto(1), createPickedPhoto(2)];
    app.services.photoPicker.result = { status: 'picked', photos };
    await openNewCuttingForm(app);
    await pressButton('Choose a photo');
    await screen.findByRole('button', { name: 'Remove photo 2' });

    await pressButton('Close');
    await pressButton('Discard');

    expect(app.services.photoPicker.discardedPhotos).toEqual(photos);
  });

  it('explains a denied camera and saves the cutting without a photo', async () => {
    app.services.photoPicker.result = { status: 'permission_denied' };
    await openNewCuttingForm(app);

    await pressButton('Take photo');
    await screen.findByText(/isn’t allowed to use the camera/);
    await saveForm();

    expect(getAggregates(app)).toMatchObject([{ photos: [] }]);
  });

  it('reopens the form with its input when the app was killed while the camera was open', async () => {
    app.services.photoPicker.faults.pauseCalls();
    await openNewCuttingForm(app, 'Hoya');
    await pressButton('Take photo');
    await waitFor(() => expect(selectDraft(app.store.getState())).not.toBeNull());
    screen.unmount();

    app = await relaunchApp(app);
    renderApp(app);

    expect(await screen.findByDisplayValue('Hoya')).toBeOnTheScreen();
    await waitFor(() => expect(selectDraft(app.store.getState())).toBeNull());
  });

  it('leaves no draft once the camera has closed', async () => {
    await openNewCuttingForm(app);

    await pressButton('Take photo');
    await screen.findByRole('button', { name: 'Remove photo 1' });

    expect(selectDraft(app.store.getState())).toBeNull();
  });
});
