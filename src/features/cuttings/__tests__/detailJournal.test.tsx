import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { addCutting, getAggregate, getReminder } from '../../../../dev/testing/cuttings';
import { openDetail } from '../../../../dev/testing/detailScreen';
import { addNoteEvents } from '../../../../dev/testing/events';
import { pickValue, pressButton, pressRadio } from '../../../../dev/testing/interactions';
import { launchApp, type TestApp } from '../../../../dev/testing/launchApp';
import { getHistory } from '../../../domain/events';
import { updatePreferences } from '../../../store/documents/documentThunks';
import {
  changeStage,
  deleteEvent,
  editCutting,
  logEvent,
} from '../../../store/library/cuttingThunks';

let app: TestApp;
let cuttingId: string;

beforeEach(async () => {
  app = await launchApp();
  cuttingId = await addCutting(app, { startDate: '2027-02-20' });
});

function getEvents() {
  return getHistory(getAggregate(app, cuttingId).events);
}

async function openEventSheet() {
  await app.store.dispatch(logEvent(cuttingId, { type: 'water_change' }));
  await openDetail(app);
  await pressButton(/^Water change, Day 10/);
}

async function enterNote(text: string) {
  await userEvent.paste(await screen.findByPlaceholderText('What did you notice?'), text);
}

describe('the summary', () => {
  it('acceptance check 5: shows "Day 10" for a cutting started 9 days ago', async () => {
    await openDetail(app);

    expect(screen.getByText('Day 10')).toBeOnTheScreen();
  });

  it('shows both default reminders of a new cutting', async () => {
    await openDetail(app);

    expect(screen.getByText(/Every 5 days/)).toBeOnTheScreen();
    expect(screen.getByText('Also: Root check · In 7 days')).toBeOnTheScreen();
  });

  it('shows a Done button for every due reminder', async () => {
    app.services.clock.advanceDays(7);

    await openDetail(app);

    expect(screen.getAllByRole('button', { name: /^Done/ })).toHaveLength(2);
  });

  it('shows the resume date for reminders during a holiday pause', async () => {
    await app.store.dispatch(updatePreferences({ remindersResumeDate: '2027-03-11' }));

    await openDetail(app);

    expect(screen.getByText(/^Also: .* · In 10 days$/)).toBeOnTheScreen();
  });

  it('keeps a completed reminder on screen', async () => {
    app.services.clock.advanceDays(7);
    await openDetail(app);

    await pressButton('Root check');

    await screen.findByText('Root check logged');
    expect(screen.getByText(/Every 7 days/)).toBeOnTheScreen();
  });
});

describe('quick logging', () => {
  it('acceptance check 6: logs First roots and moves a stage 2 cutting to stage 4', async () => {
    await app.store.dispatch(changeStage(cuttingId, 2));
    await openDetail(app);

    await pressButton('First roots');

    expect(await screen.findByRole('button', { name: /^First roots, Day 10/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Stage 4 of 8, Root nubs' })).toBeOnTheScreen();
  });

  it('reverts the event and the stage on Undo', async () => {
    await openDetail(app);
    await pressButton('First roots');

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: 'Stage 1 of 8, Cut' })).toBeOnTheScreen();
    expect(getEvents()).toEqual([]);
  });

  it('moves to an earlier stage from the stepper', async () => {
    await app.store.dispatch(changeStage(cuttingId, 5));
    await openDetail(app);

    await pressButton(/^Stage 5 of 8/);
    await pressRadio('Waiting');

    expect(await screen.findByRole('button', { name: 'Stage 3 of 8, Waiting' })).toBeOnTheScreen();
  });
});

describe('the note sheet', () => {
  beforeEach(async () => {
    await openDetail(app);
    await pressButton('Note');
  });

  it('adds the note to History', async () => {
    await enterNote('Moved to the window');
    await pressButton('Save');

    expect(await screen.findByText('Moved to the window')).toBeOnTheScreen();
  });

  it('shows an inline error for 501 characters', async () => {
    await enterNote('a'.repeat(501));
    await pressButton('Save');

    expect(await screen.findByText('Keep the note to 500 characters.')).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await enterNote('Draft');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('Draft')).toBeOnTheScreen();
  });

  it('stays open with its text when the save fails', async () => {
    await enterNote('Draft');
    app.services.storage.writeFaults.error = new Error('ENOSPC');

    await pressButton('Save');

    await screen.findByText(/^That wasn’t saved/);
    expect(screen.getByDisplayValue('Draft')).toBeOnTheScreen();
  });
});

describe('History', () => {
  it('starts with a "Cutting taken" row', async () => {
    await openDetail(app);

    expect(screen.getByText('Cutting taken')).toBeOnTheScreen();
    expect(screen.getByText('Day 1 · Feb 20')).toBeOnTheScreen();
  });

  it('lists the newest event first', async () => {
    await app.store.dispatch(logEvent(cuttingId, { type: 'new_leaf' }));
    app.services.clock.advanceDays(1);
    await app.store.dispatch(editCutting(cuttingId, { method: 'soil' }));

    await openDetail(app);

    const rows = await screen.findAllByHintText('Edits the date, time and note');
    expect(rows[0]).toHaveAccessibleName(/^Switched from Water to Soil, Day 11 · Today/);
    expect(rows[1]).toHaveAccessibleName(/^New leaf, Day 10 · Yesterday/);
  });

  it('renders fewer than 50 rows of 2,000 events', async () => {
    await addNoteEvents(app, cuttingId, 2000);

    await openDetail(app);

    const rows = await screen.findAllByHintText('Edits the date, time and note');
    expect(rows.length).toBeLessThan(50);
  });

  it('deletes an event through its accessibility action', async () => {
    await app.store.dispatch(logEvent(cuttingId, { type: 'new_leaf' }));
    await openDetail(app);

    fireEvent(
      await screen.findByRole('button', { name: /^New leaf, Day 10/ }),
      'accessibilityAction',
      { nativeEvent: { actionName: 'delete' } },
    );

    await screen.findByText('New leaf deleted');
    expect(getEvents()).toEqual([]);
  });
});

describe('the event sheet', () => {
  beforeEach(openEventSheet);

  it('moves the due date when a water change is backdated', async () => {
    await pickValue(/^Date/, '2027-02-27');
    await pressButton('Save');

    await waitFor(() =>
      expect(getReminder(app, cuttingId, 'water_change').nextDueDate).toBe('2027-03-04'),
    );
  });

  it('shows an inline error for a time in the future', async () => {
    await pickValue(/^Time/, '18:00');
    await pressButton('Save');

    expect(await screen.findByText(/^That time hasn’t come yet/)).toBeOnTheScreen();
  });

  it('deletes the event', async () => {
    await pressButton('Delete');

    await screen.findByText('Water change deleted');
    expect(getEvents()).toEqual([]);
  });

  it('keeps its text when the event was deleted meanwhile', async () => {
    await enterNote('Draft');
    await app.store.dispatch(deleteEvent(cuttingId, getEvents()[0]?.id ?? ''));

    await pressButton('Save');

    await screen.findByText(/^This entry was deleted on another device/);
    expect(screen.getByDisplayValue('Draft')).toBeOnTheScreen();
  });
});
