import { screen } from '@testing-library/react-native';
import { addCutting, getAggregate } from '../../../../dev/testing/cuttings';
import { chooseMenuAction, openDetail } from '../../../../dev/testing/detailScreen';
import { fillField, getAggregates, saveForm } from '../../../../dev/testing/formScreen';
import { pressButton, pressControl, pressRadio } from '../../../../dev/testing/interactions';
import { launchApp, type TestApp } from '../../../../dev/testing/launchApp';
import { isLive } from '../../../domain/records';
import { deleteCutting, editCutting } from '../../../store/library/cuttingThunks';

let app: TestApp;
let cuttingId: string;

function getReminderKinds(): string[] {
  return getAggregate(app, cuttingId)
    .reminders.filter(isLive)
    .map(({ kind }) => kind);
}

beforeEach(async () => {
  app = await launchApp();
  cuttingId = await addCutting(app, {
    label: 'Blue jar',
    location: 'Kitchen',
    startDate: '2027-02-01',
  });
  await openDetail(app);
});

describe('Edit', () => {
  beforeEach(() => chooseMenuAction('Edit'));

  it('expands "More details" when it holds values', async () => {
    expect(await screen.findByLabelText('Label')).toHaveDisplayValue('Blue jar');
  });

  it('keeps a field that changed elsewhere while the form was open', async () => {
    await fillField('Parent plant', 'Neon pothos');
    await app.store.dispatch(editCutting(cuttingId, { location: 'Balcony' }));

    await saveForm();

    expect(getAggregate(app, cuttingId).cutting).toMatchObject({
      parentPlant: 'Neon pothos',
      location: 'Balcony',
    });
  });

  it('writes nothing when no field changed', async () => {
    const aggregate = getAggregate(app, cuttingId);

    await saveForm();

    expect(getAggregate(app, cuttingId).cutting).toBe(aggregate.cutting);
  });

  it('logs a method change', async () => {
    await pressRadio('Soil');

    await saveForm();

    expect(getAggregate(app, cuttingId).events).toMatchObject([
      { type: 'method_change', methodFrom: 'water', methodTo: 'soil' },
    ]);
  });

  it('switches to the reminders of the new method', async () => {
    await pressRadio('Soil');

    await saveForm();

    expect(getReminderKinds()).toEqual(['root_check', 'custom']);
  });

  it('keeps the reminders when the offer is declined', async () => {
    await pressRadio('Soil');
    await pressControl('switch', 'Switch reminders to match');

    await saveForm();

    expect(getReminderKinds()).toEqual(['water_change', 'root_check']);
  });

  it('asks before discarding a change', async () => {
    await fillField('Label', 'Green jar');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('says so when the cutting is deleted while the form is open', async () => {
    await app.store.dispatch(deleteCutting(cuttingId));

    expect(await screen.findByText('This cutting is gone')).toBeOnTheScreen();
  });
});

it('prefills "Take another cutting" from its source and links to it', async () => {
  await chooseMenuAction('Take another cutting');

  await saveForm();

  expect(getAggregates(app)[1]?.cutting).toMatchObject({
    parentPlant: 'Pothos',
    location: 'Kitchen',
    label: null,
    startDate: '2027-03-01',
    sourceCuttingId: cuttingId,
  });
});
