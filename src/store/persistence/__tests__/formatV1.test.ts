// The fixtures are what version 1 stored: a page, tombstones, a photo, documents, and a committed
// transaction that a kill left unfinished. Every later version must open them unchanged.
import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { FakeStorage } from '../../../../dev/fakes/FakeStorage';
import { launchApp } from '../../../../dev/testing/launchApp';
import { selectStoredAggregates } from '../../library/librarySelectors';
import expectedAggregates from './fixtures/storage-v1.aggregates.json';
import storedValues from './fixtures/storage-v1.json';

let state;

beforeEach(async () => {
  const services = {
    ...createFakeServices(),
    storage: new FakeStorage(new Map(Object.entries(storedValues))),
  };
  services.billing.faults.error = new Error('The store is unreachable');
  state = (await launchApp(services)).store.getState();
});

it('opens every version 1 record', () => {
  const aggregates = [...selectStoredAggregates(state)].sort((first, second) =>
    first.id.localeCompare(second.id),
  );

  expect(aggregates).toMatchObject(expectedAggregates);
});

it('opens the version 1 documents', () => {
  expect(state.documents).toMatchObject({
    entitlement: { status: 'owned' },
    preferences: { theme: 'dark', defaultReminderTime: '18:30' },
    syncMeta: { enabled: true, uid: 'fixture-uid', cursors: { events: 1803891600000 } },
  });
});

it('quarantines no version 1 value', () => {
  expect(state.library.quarantineCount).toBe(0);
});
