import { createPickedPhoto } from '../../../dev/fakes/FakePhotoPicker';
import { createRandom } from '../../../dev/sampleData/random';
import { launchApp, relaunchApp } from '../../../dev/testing/launchApp';
import { USER_ACTIONS } from '../../../dev/testing/userActions';
import { findLiveRecord, isVisible } from '../../domain/aggregate';
import { MAX_PENDING_COUNT } from '../../domain/notificationPlan';
import { FREE_ACTIVE_LIMIT } from '../../domain/product';
import { isLive } from '../../domain/records';
import { getNextDue, isScheduled } from '../../domain/reminderSchedule';
import { noticeDismissed } from '../../store/feedback/feedbackSlice';
import { runUndoableAction, undoLastAction } from '../../store/feedback/undoThunks';
import {
  selectActiveAggregates,
  selectStoredAggregates,
  selectVisibleAggregates,
} from '../../store/library/librarySelectors';
import { addPhotos } from '../../store/photos/photoThunks';

const ACTION_COUNT = 1_000;
const STEP_DURATION_MS = 20 * 60_000;
const ACTION_NAMES = [
  ...Object.keys(USER_ACTIONS),
  'createCutting',
  'createCutting',
  'addPhoto',
  'addPhoto',
  'undo',
  'undo',
  'undo',
  'restart',
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Resolves `promise`, and lets the debounced notification and file jobs finish. */
async function settleJobs(promise) {
  await jest.advanceTimersByTimeAsync(1_000);
  return promise;
}

async function runRandomAction(app, random) {
  const aggregates = selectVisibleAggregates(app.store.getState());
  const actionName = aggregates.length > 0 ? random.pickItem(ACTION_NAMES) : 'createCutting';
  const aggregate = random.pickItem(aggregates);
  if (actionName === 'restart') {
    return relaunchApp(app);
  }
  if (actionName === 'undo') {
    await app.store.dispatch(undoLastAction());
  } else if (actionName === 'addPhoto') {
    await app.store.dispatch(addPhotos(aggregate.id, [createPickedPhoto()]));
  } else {
    const action = USER_ACTIONS[actionName](aggregate, random, app.services.clock.getNow());
    // Deleting a cutting is confirmed first and offers no Undo, so an earlier Undo stays on screen.
    await app.store.dispatch(
      actionName === 'deleteCutting' ? action : runUndoableAction(action, actionName),
    );
  }
  return app;
}

function expectNotificationsToMatchReminders({ store, services: { clock, notifier } }) {
  const pending = notifier.listPending();
  const lastCoveredInstant = pending.length < MAX_PENDING_COUNT ? Infinity : pending.at(-1).at - 1;
  const reminders = selectActiveAggregates(store.getState())
    .flatMap(aggregate => aggregate.reminders)
    .filter(isScheduled);

  const missingReminders = reminders.filter(reminder => {
    const dueAt = getNextDue(reminder);
    const isPending = pending.some(
      ({ at, target }) => at === dueAt && (!target || target.reminderId === reminder.id),
    );
    return dueAt > clock.getNow() && dueAt <= lastCoveredInstant && !isPending;
  });
  const staleNotifications = pending.filter(
    ({ at, target }) =>
      target &&
      !reminders.some(reminder => reminder.id === target.reminderId && getNextDue(reminder) === at),
  );
  expect({ missingReminders, staleNotifications }).toEqual({
    missingReminders: [],
    staleNotifications: [],
  });
}

function expectNoDanglingReferences({ store }) {
  for (const aggregate of selectStoredAggregates(store.getState())) {
    const { cutting, events, photos, reminders } = aggregate;
    if (!isVisible(aggregate)) {
      expect([...events, ...photos, ...reminders].filter(isLive)).toEqual([]);
      continue;
    }
    const photoIdsOfEvents = events
      .filter(event => isLive(event) && event.photoId)
      .map(event => event.photoId);
    expect(photoIdsOfEvents).toEqual(photos.filter(isLive).map(photo => photo.id));
    expect(findLiveRecord(photos, cutting.coverPhotoId)?.id ?? null).toBe(cutting.coverPhotoId);
  }
}

function getLivePhotoIds({ store }) {
  return selectVisibleAggregates(store.getState()).flatMap(({ photos }) =>
    photos.filter(isLive).map(photo => photo.id),
  );
}

it.each([1, 2])('keeps every invariant through 1,000 random actions with seed %i', async seed => {
  const random = createRandom(seed);
  let app = await settleJobs(launchApp());
  const { clock, mediaStore, notifier } = app.services;

  for (let step = 0; step < ACTION_COUNT; step++) {
    clock.setNow(clock.getNow() + STEP_DURATION_MS);
    notifier.deliverUntil(clock.getNow());
    app = await settleJobs(runRandomAction(app, random));

    expect(app.store.getState().feedback.notice?.tone).not.toBe('error');
    expect(selectActiveAggregates(app.store.getState()).length).toBeLessThanOrEqual(
      FREE_ACTIVE_LIMIT,
    );
    expect(await mediaStore.listPhotoIds()).toEqual(expect.arrayContaining(getLivePhotoIds(app)));
    expectNotificationsToMatchReminders(app);
    expectNoDanglingReferences(app);
  }

  app.store.dispatch(noticeDismissed());
  await settleJobs(clock.advanceDays(1));
  expect([...(await mediaStore.listPhotoIds())].sort()).toEqual(getLivePhotoIds(app).sort());
});
