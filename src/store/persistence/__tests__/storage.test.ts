import { addCutting, addCuttings, getAggregate } from '../../../../dev/testing/cuttings';
import { addNoteEvents } from '../../../../dev/testing/events';
import { launchApp, relaunchApp, startTestApp } from '../../../../dev/testing/launchApp';
import { applyToAggregate, createEmptyAggregate } from '../../../domain/aggregate';
import { selectPreferences, updatePreferences } from '../../documents/documentThunks';
import { archiveCutting, editCutting, editEvent, logEvent } from '../../library/cuttingThunks';
import { selectStoredAggregates, selectVisibleAggregates } from '../../library/librarySelectors';
import { clearLibrary } from '../../library/loadLibrary';
import { updateAggregates } from '../../library/updateAggregates';
import { waitForLibrary } from '../../library/waitForLibrary';
import { watchSelector } from '../../watchSelector';
import { PAGE_RECORD_COUNT } from '../aggregateCodec';
import { KEY_PREFIXES } from '../storageKeys';

const MAX_VALUE_BYTES = 1_000_000;

let app;
let cuttingId;

beforeEach(async () => {
  app = await launchApp();
  cuttingId = await addCutting(app);
});

function getLargestValueSize() {
  return Math.max(
    ...[...app.services.storage.values.values()].map(value => Buffer.byteLength(value)),
  );
}

function getKeysWithPrefix(prefix) {
  return [...app.services.storage.values.keys()].filter(key => key.startsWith(prefix));
}

async function measureBytesWritten(action) {
  const multiSet = jest.spyOn(app.services.storage, 'multiSet');
  await app.store.dispatch(action);
  const byteCount = Buffer.byteLength(multiSet.mock.calls.flat(3).join(''));
  multiSet.mockRestore();
  return byteCount;
}

it('loads a cutting unchanged after a restart', async () => {
  await app.store.dispatch(logEvent(cuttingId, { type: 'first_roots' }));

  expect(getAggregate(await relaunchApp(app), cuttingId)).toEqual(getAggregate(app, cuttingId));
});

it('loads the preferences after a restart', async () => {
  await app.store.dispatch(updatePreferences({ theme: 'dark' }));

  const { store } = await relaunchApp(app);

  expect(selectPreferences(store.getState()).theme).toBe('dark');
});

it('loads 20,000 events after a restart, with no stored value above 1 MB', async () => {
  await addNoteEvents(app, cuttingId, 20_000);
  const expectedIds = getAggregate(app, cuttingId).events.map(({ id }) => id);

  const loadedEvents = getAggregate(await relaunchApp(app), cuttingId).events;

  expect(loadedEvents.map(({ id }) => id)).toEqual(expectedIds);
  expect(loadedEvents).toHaveLength(20_000);
  expect(getLargestValueSize()).toBeLessThan(MAX_VALUE_BYTES);
});

it('stores no value above 1 MB when each note has the longest encoding', async () => {
  await addNoteEvents(app, cuttingId, 2 * PAGE_RECORD_COUNT - 1, '\u0001'.repeat(500));

  expect(getLargestValueSize()).toBeLessThan(MAX_VALUE_BYTES);
});

it('writes as many bytes for an event in a larger library as in a small one', async () => {
  const smallLibraryBytes = await measureBytesWritten(logEvent(cuttingId, { type: 'new_leaf' }));
  const [otherId, longHistoryId] = await addCuttings(app, 2);
  await app.store.dispatch(editCutting(otherId, { parentPlant: 'Pothos' }));
  await addNoteEvents(app, longHistoryId, 5_000);

  expect(await measureBytesWritten(logEvent(otherId, { type: 'new_leaf' }))).toBe(
    smallLibraryBytes,
  );
});

it('replaces only the page that holds an edited event', async () => {
  await addNoteEvents(app, cuttingId, 3 * PAGE_RECORD_COUNT);
  const keysBefore = getKeysWithPrefix(KEY_PREFIXES.page);
  const { id: eventId, at } = getAggregate(app, cuttingId).events[0];

  await app.store.dispatch(editEvent(cuttingId, { eventId, at, note: 'Edited' }));

  expect(getKeysWithPrefix(KEY_PREFIXES.page).map(key => keysBefore.includes(key))).toEqual([
    true,
    true,
    false,
  ]);
});

it('keeps a field that this version does not know through an edit and a restart', async () => {
  const aggregate = getAggregate(app, cuttingId);
  await app.store.dispatch(
    updateAggregates(() => [
      applyToAggregate(aggregate, { cuttings: [{ ...aggregate.cutting, potSize: 12 }] }),
    ]),
  );
  app = await relaunchApp(app);

  await app.store.dispatch(editCutting(cuttingId, { label: 'Jar 2' }));

  expect(getAggregate(await relaunchApp(app), cuttingId).cutting.potSize).toBe(12);
});

it('opens with the active cuttings before it loads the archived ones', async () => {
  const archivedId = await addCutting(app);
  await app.store.dispatch(archiveCutting(archivedId, { outcome: 'given', failureReason: null }));
  app.stop();
  const { store } = startTestApp(app.services);
  let idsAtOpen;

  store.dispatch(
    watchSelector(
      state => state.library.isOpen,
      () => (idsAtOpen = selectVisibleAggregates(store.getState()).map(({ id }) => id)),
    ),
  );
  await store.dispatch(waitForLibrary());

  expect(idsAtOpen).toEqual([cuttingId]);
  expect(selectVisibleAggregates(store.getState())).toHaveLength(2);
});

it('removes the keys of an emptied aggregate', async () => {
  await addNoteEvents(app, cuttingId, PAGE_RECORD_COUNT);

  await app.store.dispatch(updateAggregates(() => [createEmptyAggregate(cuttingId)]));

  expect([...app.services.storage.values.keys()].filter(key => key.includes(cuttingId))).toEqual(
    [],
  );
});

describe('clearing the library', () => {
  it('leaves no records after a restart', async () => {
    await addNoteEvents(app, cuttingId, PAGE_RECORD_COUNT);

    await app.store.dispatch(clearLibrary());

    expect(getKeysWithPrefix(KEY_PREFIXES.page)).toEqual([]);
    expect(selectStoredAggregates((await relaunchApp(app)).store.getState())).toEqual([]);
  });

  it('keeps keys outside the snipling/ prefix', async () => {
    app.services.storage.values.set('firebase:authUser', 'session');

    await app.store.dispatch(clearLibrary());

    expect(app.services.storage.values.get('firebase:authUser')).toBe('session');
  });
});
