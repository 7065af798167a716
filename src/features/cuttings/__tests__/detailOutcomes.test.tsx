import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { addCutting, addCuttings, getAggregate } from '../../../../dev/testing/cuttings';
import { chooseMenuAction, openDetail } from '../../../../dev/testing/detailScreen';
import { pickValue, pressButton, pressRadio } from '../../../../dev/testing/interactions';
import { launchApp, type TestApp } from '../../../../dev/testing/launchApp';
import { archiveCutting, deleteCutting } from '../../../store/library/cuttingThunks';
import { selectAggregate, selectArchivedAggregates } from '../../../store/library/librarySelectors';
import { libraryCleared, libraryStatusChanged } from '../../../store/library/librarySlice';

let app: TestApp;
let cuttingId: string;

beforeEach(async () => {
  app = await launchApp();
});

function getCutting() {
  return getAggregate(app, cuttingId).cutting;
}

function getPausedFlags() {
  return getAggregate(app, cuttingId).reminders.map(reminder => reminder.paused);
}

async function enterQuantity(text: string) {
  await userEvent.paste(await screen.findByLabelText('How many?'), text);
}

describe('an active cutting', () => {
  beforeEach(async () => {
    cuttingId = await addCutting(app);
    await openDetail(app);
  });

  it('is archived with the chosen outcome', async () => {
    await chooseMenuAction('Archive');
    await pressRadio('Gave away');
    await pressButton('Archive');

    await screen.findByText('Archived as given away');
    expect(getCutting()).toMatchObject({ archived: true, outcome: 'given' });
  });

  it('is not archived without an outcome', async () => {
    await chooseMenuAction('Archive');
    await pressButton('Archive');

    expect(await screen.findByText('Choose how it ended.')).toBeOnTheScreen();
  });

  it('is marked failed with a reason', async () => {
    await chooseMenuAction('Mark failed');
    await pressRadio('Rot');
    await pressButton('Mark failed');

    expect(await screen.findByText('Failed · Rot')).toBeOnTheScreen();
  });

  it('is archived when the offer after Potted up is accepted', async () => {
    await pressButton('Potted up');
    await pressButton('Archive as potted');

    await screen.findByText('Archived as potted');
    expect(getCutting()).toMatchObject({ archived: true, outcome: 'potted', stage: 8 });
  });

  it('is offered archiving after a move to the Potted stage', async () => {
    await pressButton(/^Stage 1 of 8/);
    await pressRadio('Potted');

    await pressButton('Archive as potted');

    await waitFor(() => expect(getCutting()).toMatchObject({ archived: true, outcome: 'potted' }));
  });

  it('has its reminders paused when the offer after Potted up is declined', async () => {
    await pressButton('Potted up');
    await pressButton('Keep it active');

    await screen.findByText('Potted up. Water and root reminders are paused.');
    expect(getPausedFlags()).toEqual([true, true]);
  });

  it('has both the potting and the pause reverted by one Undo', async () => {
    await pressButton('Potted up');
    await pressButton('Keep it active');
    await screen.findByText(/reminders are paused\.$/);

    await pressButton('Undo');

    await waitFor(() => expect(getCutting().stage).toBe(1));
    expect(getPausedFlags()).toEqual([false, false]);
  });

  it('is deleted after a confirmation, which returns to Home', async () => {
    await chooseMenuAction('Delete');
    await screen.findByRole('heading', { name: 'Delete Pothos?' });
    await pressButton('Delete');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
    expect(selectAggregate(app.store.getState(), cuttingId)).toBeUndefined();
  });

  it('starts a prefilled form from "Take another cutting"', async () => {
    await chooseMenuAction('Take another cutting');

    expect(await screen.findByLabelText('Parent plant')).toHaveDisplayValue('Pothos');
  });

  it('is not reported as gone while the library is loading', async () => {
    app.store.dispatch(libraryStatusChanged({ loadStatus: 'loading' }));
    app.store.dispatch(libraryCleared());

    await screen.findByRole('heading', { name: 'Cutting' });
    expect(screen.queryByText('This cutting is gone')).toBeNull();
  });

  it('is reported as gone when it is deleted elsewhere', async () => {
    await app.store.dispatch(deleteCutting(cuttingId));

    expect(await screen.findByText('This cutting is gone')).toBeOnTheScreen();
  });
});

describe('an archived cutting', () => {
  beforeEach(async () => {
    cuttingId = await addCutting(app, { startDate: '2027-02-20' });
    await openDetail(app);
    await app.store.dispatch(
      archiveCutting(cuttingId, { outcome: 'failed', failureReason: 'rot' }),
    );
  });

  it('has its outcome corrected', async () => {
    await pressButton('Edit outcome');
    await pressRadio('Gave away');
    await pressButton('Save');

    await screen.findByText('Outcome updated');
    expect(getCutting()).toMatchObject({ outcome: 'given', failureReason: null });
  });

  it('shows its duration up to a corrected end date', async () => {
    await pressButton('Edit outcome');
    await pickValue(/^End date/, '2027-02-24');
    await pressButton('Save');

    expect(await screen.findByText('5 days')).toBeOnTheScreen();
  });

  it('is unarchived from the menu', async () => {
    await chooseMenuAction('Unarchive');

    await waitFor(() => expect(getCutting().archived).toBe(false));
  });

  it('stays archived at the free limit, where the Upgrade sheet opens', async () => {
    await addCuttings(app, 5);

    await chooseMenuAction('Unarchive');

    await waitFor(() => expect(app.store.getState().feedback.isUpgradeSheetOpen).toBe(true));
    expect(getCutting().archived).toBe(true);
  });
});

describe('a batch of 6', () => {
  beforeEach(async () => {
    cuttingId = await addCutting(app, { quantity: 6 });
    await openDetail(app);
  });

  it('keeps its stage and reminders when 2 are potted', async () => {
    await pressButton('Potted up');
    await enterQuantity('2');
    await pressButton('Archive as potted');

    await screen.findByText('2 of 6 moved to the Archive');
    expect(getCutting()).toMatchObject({ quantity: 4, stage: 1, archived: false });
    expect(getPausedFlags()).toEqual([false, false]);
  });

  it('is offered archiving when all 6 are potted', async () => {
    await pressButton('Potted up');
    await pressButton('Continue');
    await screen.findByRole('button', { name: 'Keep it active' });
    await pressButton('Archive as potted');

    await screen.findByText('Archived as potted');
    expect(getCutting()).toMatchObject({ quantity: 6, outcome: 'potted' });
  });

  it('links to the record that a partial failure split off', async () => {
    await chooseMenuAction('Mark failed');
    await enterQuantity('2');
    await pressButton('Mark failed');

    await pressButton('Split off: Pothos ×2');

    expect(await screen.findByRole('button', { name: 'Split from: Pothos ×4' })).toBeOnTheScreen();
  });

  it('is whole again after a split is undone', async () => {
    await chooseMenuAction('Mark failed');
    await enterQuantity('2');
    await pressButton('Mark failed');

    await pressButton('Undo');

    await screen.findByText('Batch ×6');
    expect(selectArchivedAggregates(app.store.getState())).toEqual([]);
  });

  it('shows an inline error for a count of 7', async () => {
    await chooseMenuAction('Mark failed');

    await enterQuantity('7');

    expect(await screen.findByText('Enter a number from 1 to 6.')).toBeOnTheScreen();
  });
});

describe('a cutting taken from another', () => {
  let sourceCuttingId: string;

  beforeEach(async () => {
    sourceCuttingId = await addCutting(app, { parentPlant: 'Mother plant' });
    await addCutting(app, { sourceCuttingId });
    await openDetail(app);
  });

  it('links to its source, which links back', async () => {
    await pressButton('Came from: Mother plant');

    expect(
      await screen.findByRole('button', { name: 'Taken from this one: Pothos' }),
    ).toBeOnTheScreen();
  });

  it('is one Back from Home after following the links in both directions', async () => {
    await pressButton('Came from: Mother plant');
    await pressButton('Taken from this one: Pothos');

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('opens its source once on a double tap', async () => {
    const link = screen.getByRole('button', { name: 'Came from: Mother plant' });
    fireEvent.press(link);
    fireEvent.press(link);
    await screen.findByRole('heading', { name: 'Mother plant' });

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Pothos' })).toBeOnTheScreen();
  });

  it('loses the link when its source is deleted', async () => {
    const link = screen.getByRole('button', { name: 'Came from: Mother plant' });

    await app.store.dispatch(deleteCutting(sourceCuttingId));

    await waitFor(() => expect(link).not.toBeOnTheScreen());
  });
});
