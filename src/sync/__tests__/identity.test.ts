import { FakeIdentity } from '../../../dev/fakes/FakeIdentity';
import { addCutting } from '../../../dev/testing/cuttings';
import { MemoryEnvironment } from '../../../dev/testing/sync/MemoryEnvironment';
import { launchDevice } from '../../../dev/testing/sync/SyncDevice';
import { updateDocument } from '../../store/documents/documentThunks';
import { setSyncEnabled } from '../syncThunks';
import documents from './fixtures/firestoreV1.json';
import { createMemoryDevice, launchPair } from './syncFixtures';

let environment: MemoryEnvironment;

beforeEach(() => {
  environment = new MemoryEnvironment();
});

describe('identity', () => {
  it('keeps working locally when the function refuses, and uploads nothing anonymously', async () => {
    const { backend, device } = createMemoryDevice(environment);
    backend.functionFaults.error = new Error('Refused');
    await device.launch();
    await addCutting(device);

    await device.waitForError('identity_unavailable');

    expect(backend.hasSignedInAnonymously).toBe(true);
    expect(device.backend.uploadCount).toBe(0);
    expect(device.store.getState().syncStatus.isActive).toBe(false);
  });

  it('starts when the user signs in to iCloud', async () => {
    const { device } = createMemoryDevice(environment, new FakeIdentity(null));
    await device.launch();
    await device.waitForError('identity_unavailable');

    device.services.identity.switchAccount('grower');
    await device.waitForSync();

    expect(device.meta.lastError).toBeNull();
  });

  it('reuses the stored session at the next launch', async () => {
    const device = await launchDevice(environment);

    await (await device.launch()).waitForSync();

    expect(device.services.identity.tokenRequestCount).toBe(1);
  });

  it('checks the account on resume, before photos are mirrored', async () => {
    const { first } = await launchPair(environment);
    first.services.identity.loginName = 'someone else';

    first.services.device.emitResume();

    expect(first.store.getState().syncStatus.isActive).toBe(false);
    await first.waitForError('account_changed');
  });

  it('withdraws the question when the owner signs in again', async () => {
    const { first } = await launchPair(environment);
    const { identity } = first.services;
    const ownerLoginName = identity.loginName;
    identity.switchAccount('someone else');
    await first.waitUntil(state => state.syncStatus.decision);

    identity.switchAccount(ownerLoginName);
    await first.waitForSync();

    expect(first.store.getState().syncStatus.decision).toBeNull();
  });

  it('asks before uploading synced records whose owner is no longer stored', async () => {
    const { first } = await launchPair(environment);
    first.stop();
    first.services.storage.values.set('snipling/document/syncMeta', '{corrupt');
    first.services.identity.loginName = 'someone else';

    await (await first.launch()).waitForError('account_changed');

    expect(environment.server.accounts.size).toBe(1);
  });

  it('asks before uploading unsent records whose owner is no longer stored', async () => {
    const device = await launchDevice(environment);
    device.setOnline(false);
    await addCutting(device);
    device.stop();
    device.services.storage.values.set('snipling/document/syncMeta', '{corrupt');
    device.services.identity.loginName = 'someone else';
    device.setOnline(true);

    await (await device.launch()).waitForError('account_changed');

    expect(device.backend.uploadCount).toBe(0);
  });

  it("asks before uploading another account's records that arrived without their cutting", async () => {
    const device = await launchDevice(environment);
    await environment.writeDocument(device.uid, 'events', documents.events[0] as { id: string });
    await device.waitUntil(() => device.getRecords().length > 0);

    device.services.identity.switchAccount('someone else');
    await device.waitForError('account_changed');

    expect(device.backend.uploadCount).toBe(0);
  });

  it('requests no token where that needs consent, until the user turns sync on', async () => {
    const { device } = createMemoryDevice(environment, new FakeIdentity('grower', true));
    await device.launch();
    await device.waitUntil(() => device.meta.hasSignedInAnonymously);
    expect(device.services.identity.tokenRequestCount).toBe(0);

    await device.store.dispatch(setSyncEnabled(true));
    await device.waitForSync();

    expect(device.services.identity.tokenRequestCount).toBe(1);
  });

  it('shows no consent sheet at launch after the user dismissed it', async () => {
    const { device } = createMemoryDevice(environment, new FakeIdentity(null, true));
    await device.launch();
    await device.store.dispatch(setSyncEnabled(true));
    await device.waitForError('sign_in_required');
    await device.store.dispatch(updateDocument('syncMeta', { lastError: null }));

    await (await device.launch()).waitForError('sign_in_required');

    expect(device.services.identity.tokenRequestCount).toBe(1);
  });

  it('does not connect at launch while sync is off', async () => {
    const device = await launchDevice(environment);
    await device.store.dispatch(setSyncEnabled(false));
    const { connectionCount } = device.backend;

    await device.launch();

    expect(device.backend.connectionCount).toBe(connectionCount);
  });
});
