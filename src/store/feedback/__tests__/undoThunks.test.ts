import { addCutting, getAggregate, getReminder } from '../../../../dev/testing/cuttings';
import { launchApp } from '../../../../dev/testing/launchApp';
import { getHistory } from '../../../domain/events';
import {
  archiveCutting,
  deleteCutting,
  deleteEvent,
  editCutting,
  logEvent,
  pauseRootingReminders,
} from '../../library/cuttingThunks';
import { createAggregateGetter, selectVisibleAggregates } from '../../library/librarySelectors';
import { runUndoableAction, undoLastAction } from '../undoThunks';

let app;
let cuttingId;

beforeEach(async () => {
  app = await launchApp();
  cuttingId = await addCutting(app, { quantity: 3 });
  app.services.clock.advanceDays(2);
});

function runWithUndo(action, earlierResult) {
  return app.store.dispatch(runUndoableAction(action, 'Logged', earlierResult));
}

it('reverts an event with its effects on the stage and the reminder', async () => {
  await runWithUndo(logEvent(cuttingId, { type: 'first_roots' }));

  await app.store.dispatch(undoLastAction());

  const { cutting, events } = getAggregate(app, cuttingId);
  expect(getHistory(events)).toEqual([]);
  expect(cutting.stage).toBe(1);
  expect(getReminder(app, cuttingId, 'root_check').nextDueDate).toBe('2027-03-08');
});

it('restores a deleted event', async () => {
  await app.store.dispatch(logEvent(cuttingId, { type: 'new_leaf' }));
  await runWithUndo(deleteEvent(cuttingId, getAggregate(app, cuttingId).events[0].id));

  await app.store.dispatch(undoLastAction());

  expect(getHistory(getAggregate(app, cuttingId).events)).toMatchObject([{ type: 'new_leaf' }]);
});

it('restores no event of a cutting that was deleted meanwhile', async () => {
  await app.store.dispatch(logEvent(cuttingId, { type: 'new_leaf' }));
  await runWithUndo(deleteEvent(cuttingId, getAggregate(app, cuttingId).events[0].id));
  await app.store.dispatch(deleteCutting(cuttingId));

  await app.store.dispatch(undoLastAction());

  expect(getHistory(createAggregateGetter(app.store.getState())(cuttingId).events)).toEqual([]);
});

it('keeps an edit made after the undone action', async () => {
  await runWithUndo(logEvent(cuttingId, { type: 'first_roots' }));
  await app.store.dispatch(editCutting(cuttingId, { label: 'Jar 2' }));

  await app.store.dispatch(undoLastAction());

  expect(getAggregate(app, cuttingId).cutting).toMatchObject({ stage: 1, label: 'Jar 2' });
});

it('writes the revert as a newer version, so that it wins in a sync', async () => {
  await runWithUndo(logEvent(cuttingId, { type: 'first_roots' }));
  const { updatedAt } = getAggregate(app, cuttingId).cutting;

  await app.store.dispatch(undoLastAction());

  expect(getAggregate(app, cuttingId).cutting.updatedAt).toBeGreaterThan(updatedAt);
});

it('reverts both steps of a two-step action', async () => {
  const pottedResult = await runWithUndo(logEvent(cuttingId, { type: 'potted' }));
  await runWithUndo(pauseRootingReminders(cuttingId), pottedResult);

  await app.store.dispatch(undoLastAction());

  expect(getAggregate(app, cuttingId)).toMatchObject({
    cutting: { stage: 1 },
    reminders: [{ paused: false }, { paused: false }],
  });
});

it('merges a split batch again', async () => {
  await runWithUndo(
    archiveCutting(cuttingId, { outcome: 'given', failureReason: null, quantity: 1 }),
  );

  await app.store.dispatch(undoLastAction());

  expect(selectVisibleAggregates(app.store.getState())).toMatchObject([
    { cutting: { quantity: 3 } },
  ]);
});

it('plays one haptic for a stored action', async () => {
  await runWithUndo(logEvent(cuttingId, { type: 'new_leaf' }));

  expect(app.services.device.hapticFeedbackCount).toBe(1);
});

it('shows an error and no Undo when the write fails', async () => {
  app.services.storage.writeFaults.error = new Error('No space left on device');

  await runWithUndo(logEvent(cuttingId, { type: 'new_leaf' }));

  expect(app.store.getState().feedback.notice).toMatchObject({
    tone: 'error',
    undoableChanges: null,
  });
});
