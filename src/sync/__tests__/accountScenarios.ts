import { v4 as createUuid } from 'uuid';
import { addCutting, unlockApp } from '../../../dev/testing/cuttings';
import { launchDevice, type SyncDevice } from '../../../dev/testing/sync/SyncDevice';
import type { SyncEnvironment } from '../../../dev/testing/sync/SyncEnvironment';
import { selectIsUnlocked } from '../../store/purchase/purchaseSelectors';
import { deleteAllData } from '../deleteAllData';
import {
  confirmMissingRecords,
  keepLocalData,
  replaceLocalData,
  setSyncEnabled,
} from '../syncThunks';
import { launchPair, renameCutting, syncInOrder } from './syncFixtures';

function waitForDecision(device: SyncDevice): Promise<void> {
  return device.waitUntil(state => state.syncStatus.decision);
}

function waitForDeletion(device: SyncDevice): Promise<void> {
  return device.waitUntil(() => device.meta.pendingDeletionUid === null);
}

export function describeAccountScenarios(environment: SyncEnvironment): void {
  describe('an account change while the app is closed', () => {
    let device: SyncDevice;
    let newOwner: SyncDevice;

    beforeEach(async () => {
      [device, newOwner] = await Promise.all([
        launchDevice(environment),
        launchDevice(environment),
      ]);
      await addCutting(device, { parentPlant: 'Old' });
      await addCutting(newOwner, { parentPlant: 'New' });
      await Promise.all([device.waitForSync(), newOwner.waitForSync()]);
      device.stop();
      device.services.identity.loginName = newOwner.services.identity.loginName;
      device.backend.resetCounts();
      await device.launch();
      await waitForDecision(device);
    });

    it('pauses before any transfer', () => {
      expect(device.store.getState().syncStatus).toMatchObject({
        decision: 'account_changed',
        isActive: false,
      });
      expect(device.backend).toMatchObject({ uploadCount: 0, downloadCount: 0 });
    });

    it("adds this phone's cuttings to the new account when the user keeps them", async () => {
      await device.store.dispatch(keepLocalData());
      await syncInOrder(device, newOwner);

      expect(newOwner.getPlantNames()).toEqual(['New', 'Old']);
    });

    it('uploads nothing when the user replaces them', async () => {
      await device.store.dispatch(replaceLocalData());
      await device.waitForSync();

      expect(device.getPlantNames()).toEqual(['New']);
      expect(device.backend.uploadCount).toBe(0);
    });

    it("deletes neither account's synced copy when the user deletes all data", async () => {
      await device.store.dispatch(deleteAllData());

      expect(device.meta.pendingDeletionUid).toBeNull();
    });
  });

  describe('an emptied server', () => {
    let device: SyncDevice;

    beforeEach(async () => {
      device = await launchDevice(environment);
      await addCutting(device);
      await device.waitForSync();
      device.setOnline(false);
      await environment.removeAllRecords(device.uid);
      await device.backdateLastDownload(31);
      device.setOnline(true);
      await waitForDecision(device);
    });

    it('asks before it drops any cutting', () => {
      expect(device.store.getState().syncStatus.decision).toBe('records_missing');
      expect(device.getPlantNames()).toEqual(['Pothos']);
    });

    it('is refilled when the user keeps the cuttings', async () => {
      await device.store.dispatch(keepLocalData());
      await device.waitForSync();

      const second = await launchDevice(environment, device);

      expect(second.getPlantNames()).toEqual(['Pothos']);
      expect(second.getPortableRecords()).toEqual(device.getPortableRecords());
    });

    it('empties the phone when the user confirms it', async () => {
      device.store.dispatch(confirmMissingRecords());
      await device.waitForSync();

      expect(device.getRecords()).toEqual([]);
    });
  });

  describe('sync switched off and on', () => {
    it('transfers nothing while off, and both directions afterwards', async () => {
      const { first, second, cuttingId } = await launchPair(environment);
      await first.store.dispatch(setSyncEnabled(false));
      await renameCutting(first, cuttingId, 'Edited while off');
      await addCutting(second, { parentPlant: 'Added elsewhere' });
      await second.syncNow();
      expect(first.getPlantNames()).toEqual(['Edited while off']);
      expect(second.getPlantNames()).toEqual(['Added elsewhere', 'Pothos']);

      await first.store.dispatch(setSyncEnabled(true));
      await syncInOrder(first, second);

      expect(second.getPlantNames()).toEqual(['Added elsewhere', 'Edited while off']);
      expect(first.getPlantNames()).toEqual(second.getPlantNames());
    });
  });

  describe('the unlock', () => {
    let first: SyncDevice;
    let second: SyncDevice;

    beforeEach(async () => {
      ({ first, second } = await launchPair(environment));
      await unlockApp(first);
      await second.waitUntil(selectIsUnlocked);
    });

    it('stays on the other device after an offline launch', async () => {
      second.setOnline(false);
      await second.launch();

      expect(selectIsUnlocked(second.store.getState())).toBe(true);
    });

    it('leaves the other device after a refund, and hides nothing', async () => {
      first.services.billing.refundPurchase();
      await second.waitUntil(state => !selectIsUnlocked(state));

      expect(second.getPlantNames()).toEqual(['Pothos']);
    });

    it('leaves a device whose account changes', async () => {
      second.services.identity.switchAccount(createUuid());
      await waitForDecision(second);

      await second.store.dispatch(keepLocalData());
      await second.waitForSync();

      expect(selectIsUnlocked(second.store.getState())).toBe(false);
    });
  });

  describe('delete all data', () => {
    it('clears the phone offline, and deletes the account after a later launch online', async () => {
      const { first } = await launchPair(environment);
      const { uid } = first;
      first.setOnline(false);

      await first.store.dispatch(deleteAllData());
      await first.launch();
      expect(first.getRecords()).toEqual([]);
      expect(await environment.hasAccount(uid)).toBe(true);
      first.setOnline(true);
      await waitForDeletion(first);

      expect(await environment.hasAccount(uid)).toBe(false);
      expect(await environment.listRecordIds(uid, 'cuttings')).toEqual([]);
    });

    it('downloads nothing from the old account when sync is turned on before the deletion ran', async () => {
      const { first } = await launchPair(environment);
      const { uid } = first;
      first.setOnline(false);
      await first.store.dispatch(deleteAllData());
      await first.store.dispatch(setSyncEnabled(true));

      first.setOnline(true);
      await first.waitForSync();

      expect(first.uid).not.toBe(uid);
      expect(first.getRecords()).toEqual([]);
    });

    it.each([
      ['online', true],
      ['offline', false],
    ])('leaves a device that was %s its data, with sync off and a reason', async (_, isOnline) => {
      const { first, second } = await launchPair(environment);
      second.setOnline(isOnline);

      await first.store.dispatch(deleteAllData());
      await waitForDeletion(first);
      second.setOnline(true);
      await second.waitForError('account_deleted');

      expect(second.meta.enabled).toBe(false);
      expect(second.getPlantNames()).toEqual(['Pothos']);
    });

    it('lets the other device upload its data to a new account', async () => {
      const { first, second, cuttingId } = await launchPair(environment);
      await first.store.dispatch(deleteAllData());
      await waitForDeletion(first);
      await second.waitForError('account_deleted');

      await second.store.dispatch(setSyncEnabled(true));
      await second.waitForSync();

      expect(await environment.listRecordIds(second.uid, 'cuttings')).toEqual([cuttingId]);
    });
  });
}
