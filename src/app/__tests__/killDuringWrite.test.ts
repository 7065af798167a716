import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createPickedPhoto } from '../../../dev/fakes/FakePhotoPicker';
import { FakeStorage } from '../../../dev/fakes/FakeStorage';
import { createRandom } from '../../../dev/sampleData/random';
import { addCutting, getAggregate } from '../../../dev/testing/cuttings';
import { addNoteEvents } from '../../../dev/testing/events';
import { launchApp } from '../../../dev/testing/launchApp';
import { addTestPhoto } from '../../../dev/testing/photos';
import { USER_ACTIONS } from '../../../dev/testing/userActions';
import { runUndoableAction, undoLastAction } from '../../store/feedback/undoThunks';
import { editCuttingWithReminders } from '../../store/library/cuttingFormThunks';
import { correctOutcome, pauseRootingReminders } from '../../store/library/cuttingThunks';
import { selectStoredAggregates } from '../../store/library/librarySelectors';
import { PAGE_RECORD_COUNT } from '../../store/persistence/aggregateCodec';
import { addPhotos, correctPhotoTime } from '../../store/photos/photoThunks';

const UUID_PATTERN = /[0-9a-f]{8}-[0-9a-f-]{27}/g;

const ACTIONS = {
  ...USER_ACTIONS,
  addPhoto: ({ id }) => addPhotos(id, [createPickedPhoto()]),
  correctPhotoTime: ({ photos: [photo] }) => correctPhotoTime(photo, photo.takenAt - 1),
  correctOutcome: ({ id }, _random, now) =>
    correctOutcome(id, { outcome: 'failed', failureReason: 'rot', archivedAt: now }),
  editCuttingWithReminders: ({ id }) => editCuttingWithReminders(id, { method: 'soil' }),
  pauseRootingReminders: ({ id }) => pauseRootingReminders(id),
  undoSplitBatch: () => undoLastAction(),
};
const ARCHIVED_CUTTING_ACTION_NAMES = ['unarchiveCutting', 'correctOutcome'];

let services;
let initialValues;
let initialIds;
let activeId;
let archivedId;

// The history is one event short of a second page, so that a new event writes a page and a head.
beforeAll(async () => {
  const app = await launchApp();
  activeId = await addCutting(app, { quantity: 3 });
  archivedId = await addCutting(app);
  await addCutting(app);
  await app.store.dispatch(USER_ACTIONS.archiveCutting(getAggregate(app, archivedId)));
  await addTestPhoto(app, activeId);
  await addNoteEvents(app, activeId, 2 * PAGE_RECORD_COUNT - 2);
  app.stop();
  app.services.clock.advanceDays(1);
  services = app.services;
  initialValues = services.storage.values;
  initialIds = new Set([...initialValues.values()].join().match(UUID_PATTERN));
});

function sortKeys(_key, value) {
  return value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(
        Object.entries(value).sort(([first], [second]) => first.localeCompare(second)),
      )
    : value;
}

/** Returns the library as text, dirty flags included, with the random ids of new records masked. */
function serializeLibrary({ store }) {
  return selectStoredAggregates(store.getState())
    .map(aggregate =>
      JSON.stringify(aggregate, sortKeys).replace(UUID_PATTERN, id =>
        initialIds.has(id) ? id : 'new',
      ),
    )
    .sort()
    .join('\n');
}

function launchWithStoredValues(values) {
  return launchApp({
    ...createFakeServices(),
    clock: services.clock,
    device: services.device,
    storage: new FakeStorage(new Map(values)),
  });
}

/** Runs the action with storage that stops after `mutationCount` entries, then launches again. */
async function runUntilKilled(actionName, mutationCount) {
  const cuttingId = ARCHIVED_CUTTING_ACTION_NAMES.includes(actionName) ? archivedId : activeId;
  const app = await launchWithStoredValues(initialValues);
  const { storage, clock } = app.services;
  if (actionName === 'undoSplitBatch') {
    const splitAction = USER_ACTIONS.splitBatch(getAggregate(app, cuttingId));
    await app.store.dispatch(runUndoableAction(splitAction, 'Archived'));
  }
  storage.remainingMutationCount = mutationCount;
  await app.store.dispatch(
    ACTIONS[actionName](getAggregate(app, cuttingId), createRandom(1), clock.getNow()),
  );
  app.stop();
  const relaunchedApp = await launchWithStoredValues(storage.values);
  return {
    usedMutationCount: mutationCount - storage.remainingMutationCount,
    quarantineCount: relaunchedApp.store.getState().library.quarantineCount,
    shownLibrary: serializeLibrary(app),
    storedLibrary: serializeLibrary(relaunchedApp),
  };
}

it.each(Object.keys(ACTIONS))(
  'stores %s whole or not at all when killed at any write',
  async actionName => {
    const { storedLibrary: libraryBefore } = await runUntilKilled(actionName, 0);
    const { storedLibrary: libraryAfter, usedMutationCount } = await runUntilKilled(
      actionName,
      1_000,
    );
    expect(libraryAfter).not.toBe(libraryBefore);

    for (let mutationCount = 0; mutationCount <= usedMutationCount; mutationCount++) {
      const result = await runUntilKilled(actionName, mutationCount);

      expect([libraryBefore, libraryAfter]).toContain(result.storedLibrary);
      expect(result.storedLibrary).toBe(result.shownLibrary);
      expect(result.quarantineCount).toBe(0);
    }
  },
);

it('keeps an action made after a launch that found a committed transaction', async () => {
  const app = await launchWithStoredValues(initialValues);
  // Two staged heads and the commit marker are written; the copies to the heads' keys are not.
  app.services.storage.remainingMutationCount = 3;
  await app.store.dispatch(USER_ACTIONS.splitBatch(getAggregate(app, activeId)));
  const secondApp = await launchWithStoredValues(app.services.storage.values);

  await secondApp.store.dispatch(USER_ACTIONS.splitBatch(getAggregate(secondApp, activeId)));

  const thirdApp = await launchWithStoredValues(secondApp.services.storage.values);
  expect(getAggregate(thirdApp, activeId).cutting.quantity).toBe(1);
});
