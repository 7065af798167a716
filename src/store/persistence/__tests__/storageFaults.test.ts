import { addCuttings, getAggregate } from '../../../../dev/testing/cuttings';
import { addNoteEvents } from '../../../../dev/testing/events';
import { launchApp, relaunchApp, startTestApp } from '../../../../dev/testing/launchApp';
import { updateDocument } from '../../documents/documentThunks';
import { archiveCutting, logEvent } from '../../library/cuttingThunks';
import { selectVisibleAggregates } from '../../library/librarySelectors';
import { loadLibrary } from '../../library/loadLibrary';
import { waitForLibrary } from '../../library/waitForLibrary';
import { PAGE_RECORD_COUNT } from '../aggregateCodec';
import { FORMAT_VERSION_KEY, KEY_PREFIXES } from '../storageKeys';

let app;
let storage;
let firstId;
let secondId;

beforeEach(async () => {
  app = await launchApp();
  storage = app.services.storage;
  [firstId, secondId] = await addCuttings(app, 2);
});

function getVisibleIds({ store }) {
  return selectVisibleAggregates(store.getState()).map(({ id }) => id);
}

function getQuarantinedValues() {
  return [...storage.values]
    .filter(([key]) => key.startsWith(KEY_PREFIXES.quarantine))
    .map(([, value]) => value);
}

async function relaunchAndFail() {
  app.stop();
  const failedApp = startTestApp(app.services);
  await expect(failedApp.store.dispatch(waitForLibrary())).rejects.toThrow('loadStatus');
  return failedApp;
}

describe('on a full disk', () => {
  beforeEach(() => {
    storage.writeFaults.error = new Error('No space left on device');
  });

  it('does not show an event that was not stored', async () => {
    const { status } = await app.store.dispatch(logEvent(firstId, { type: 'new_leaf' }));

    expect(status).toBe('failed');
    expect(getAggregate(app, firstId).events).toEqual([]);
  });

  it('still launches with every cutting', async () => {
    expect(getVisibleIds(await relaunchApp(app))).toEqual([firstId, secondId]);
  });

  it('stores the next action once there is space', async () => {
    await app.store.dispatch(logEvent(firstId, { type: 'new_leaf' }));
    storage.writeFaults.error = null;

    await app.store.dispatch(logEvent(firstId, { type: 'root_check' }));

    expect(getAggregate(await relaunchApp(app), firstId).events).toMatchObject([
      { type: 'root_check' },
    ]);
  });
});

describe('after a failed read', () => {
  it('refuses to overwrite a document with defaults', async () => {
    storage.readFaults.error = new Error('I/O error');
    const { store } = await relaunchAndFail();
    storage.readFaults.error = null;

    await expect(store.dispatch(updateDocument('preferences', { theme: 'dark' }))).rejects.toThrow(
      'before the stored documents are loaded',
    );
  });

  it('keeps the active cuttings, and loads the archive on a retry', async () => {
    await app.store.dispatch(archiveCutting(secondId, { outcome: 'given', failureReason: null }));
    const readValues = storage.multiGet.bind(storage);
    const multiGet = jest
      .spyOn(storage, 'multiGet')
      .mockImplementation(keys =>
        keys.includes(KEY_PREFIXES.head + secondId)
          ? Promise.reject(new Error('I/O error'))
          : readValues(keys),
      );
    const failedApp = await relaunchAndFail();
    expect(getVisibleIds(failedApp)).toEqual([firstId]);

    multiGet.mockRestore();
    await failedApp.store.dispatch(loadLibrary());

    expect(getVisibleIds(failedApp)).toEqual([firstId, secondId]);
  });
});

describe.each([
  ['truncated JSON', '{"cutting":{"id":'],
  ['JSON of another shape', '{"cutting":7}'],
])('with %s in a stored value', (_description, corruptValue) => {
  it('loads the other cuttings', async () => {
    storage.values.set(KEY_PREFIXES.head + firstId, corruptValue);

    expect(getVisibleIds(await relaunchApp(app))).toEqual([secondId]);
  });

  it('keeps the value in quarantine, counted once over two launches', async () => {
    storage.values.set(KEY_PREFIXES.head + firstId, corruptValue);

    const { store } = await relaunchApp(await relaunchApp(app));

    expect(getQuarantinedValues()).toEqual([corruptValue]);
    expect(store.getState().library.quarantineCount).toBe(1);
  });

  it('quarantines the pages of an unreadable head with it', async () => {
    await addNoteEvents(app, firstId, PAGE_RECORD_COUNT, 'Paged note');
    storage.values.set(KEY_PREFIXES.head + firstId, corruptValue);

    await relaunchApp(app);

    expect(getQuarantinedValues()).toEqual([corruptValue, expect.stringContaining('Paged note')]);
  });

  it('loads the rest of a history that has one unreadable page', async () => {
    await addNoteEvents(app, firstId, 2 * PAGE_RECORD_COUNT + 5);
    storage.values.set(
      [...storage.values.keys()].find(key => key.startsWith(KEY_PREFIXES.page)),
      corruptValue,
    );

    const relaunchedApp = await relaunchApp(await relaunchApp(app));

    expect(getAggregate(relaunchedApp, firstId).events).toHaveLength(PAGE_RECORD_COUNT + 5);
    expect(getQuarantinedValues()).toEqual([corruptValue]);
  });
});

it('quarantines an unreadable document and loads the cuttings', async () => {
  storage.values.set(`${KEY_PREFIXES.document}preferences`, '{"theme":');

  expect(getVisibleIds(await relaunchApp(app))).toEqual([firstId, secondId]);
  expect(getQuarantinedValues()).toEqual(['{"theme":']);
});

it('leaves the data of a newer format version untouched', async () => {
  app.stop();
  storage.values.set(FORMAT_VERSION_KEY, '2');
  storage.values.set(KEY_PREFIXES.head + firstId, '["version 2 layout"]');
  const valuesBefore = new Map(storage.values);

  const { store } = await relaunchAndFail();

  expect(store.getState().library.loadStatus).toBe('unsupported_format');
  expect(storage.values).toEqual(valuesBefore);
});
