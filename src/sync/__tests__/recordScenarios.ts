import { millisecondsInDay } from 'date-fns/constants';
import { addCutting, addCuttings, getAggregate, getReminder } from '../../../dev/testing/cuttings';
import { launchDevice } from '../../../dev/testing/sync/SyncDevice';
import type { SyncEnvironment } from '../../../dev/testing/sync/SyncEnvironment';
import { applyRecordSet, toRecordSet } from '../../domain/aggregate';
import { isLive } from '../../domain/records';
import { deleteCutting, logEvent } from '../../store/library/cuttingThunks';
import { completeTask } from '../../store/reminders/reminderThunks';
import { createAggregateGetter, selectAggregate } from '../../store/library/librarySelectors';
import { updateAggregates } from '../../store/library/updateAggregates';
import { selectPendingCount } from '../pendingRecords';
import {
  launchPair,
  MINUTE_MS,
  renameCutting,
  restoreAggregate,
  syncInOrder,
} from './syncFixtures';

export function describeRecordScenarios(environment: SyncEnvironment): void {
  describe('records on two devices', () => {
    it('gives an empty new device the five cuttings of the first, which keeps them', async () => {
      const first = await launchDevice(environment);
      await addCuttings(first, 5);
      await first.waitForSync();

      const second = await launchDevice(environment, first);
      await first.syncNow();

      expect(second.getPlantNames()).toHaveLength(5);
      expect(second.getPortableRecords()).toEqual(first.getPortableRecords());
    });

    it('delivers an edit to an online device, which uploads nothing in return', async () => {
      const { first, second, cuttingId } = await launchPair(environment);

      await renameCutting(first, cuttingId, 'Hoya');
      await second.waitUntil(() => second.getPlantNames().includes('Hoya'));
      await second.waitForSync();

      expect(second.backend.uploadCount).toBe(0);
    });

    it('writes two documents for one Done', async () => {
      const { first, cuttingId } = await launchPair(environment);
      const { id, nextDueDate } = getReminder(first, cuttingId, 'water_change');
      first.backend.resetCounts();

      await first.store.dispatch(completeTask(cuttingId, { reminderId: id, dueDate: nextDueDate }));
      await first.waitForSync();

      expect(first.backend.uploadCount).toBe(2);
    });

    it('keeps the newer edit when an older offline edit arrives late', async () => {
      const { first, second, cuttingId } = await launchPair(environment);
      first.setOnline(false);
      first.advanceClock(MINUTE_MS);
      await renameCutting(first, cuttingId, 'Older');
      second.advanceClock(2 * MINUTE_MS);
      await renameCutting(second, cuttingId, 'Newer');

      await syncInOrder(second, first);

      expect([first.getPlantNames(), second.getPlantNames()]).toEqual([['Newer'], ['Newer']]);
    });

    it('removes an edited cutting that another device deleted later', async () => {
      const { first, second, cuttingId } = await launchPair(environment);
      [first, second].forEach(device => device.setOnline(false));
      second.advanceClock(MINUTE_MS);
      await renameCutting(second, cuttingId, 'Edited');
      first.advanceClock(2 * MINUTE_MS);
      await first.store.dispatch(deleteCutting(cuttingId));

      await syncInOrder(first, second);

      expect(first.getPlantNames()).toEqual([]);
      expect(second.getPortableRecords()).toEqual(first.getPortableRecords());
    });

    it.each(['deletion', 'edit'])(
      'keeps a deleted cutting and its history after a later edit, when the %s is uploaded first',
      async firstUpload => {
        const { first, second, cuttingId } = await launchPair(environment);
        await first.store.dispatch(logEvent(cuttingId, { type: 'new_leaf' }));
        await syncInOrder(first, second);
        [first, second].forEach(device => device.setOnline(false));
        first.advanceClock(MINUTE_MS);
        await first.store.dispatch(deleteCutting(cuttingId));
        second.advanceClock(2 * MINUTE_MS);
        await renameCutting(second, cuttingId, 'Edited');

        await (firstUpload === 'deletion'
          ? syncInOrder(first, second)
          : syncInOrder(second, first));
        await second.syncNow();

        expect(second.getPlantNames()).toEqual(['Edited']);
        expect(second.getRecords().map(isLive)).toEqual([true, true, true, true]);
        expect(second.getPortableRecords()).toEqual(first.getPortableRecords());
      },
    );

    it('finishes an upload after a kill between the write and its acknowledgement', async () => {
      const { first, second, cuttingId } = await launchPair(environment);
      const kill = new Promise<void>(resolve => {
        first.backend.afterUpload = () => {
          first.stop();
          resolve();
        };
      });
      await renameCutting(first, cuttingId, 'Hoya');
      await kill;
      first.backend.afterUpload = () => {};

      await first.launch();
      await syncInOrder(first, second);

      expect(second.getPlantNames()).toEqual(['Hoya']);
      expect(second.getPortableRecords()).toEqual(first.getPortableRecords());
    });

    it('keeps a refused record local, reports it, and uploads the others', async () => {
      const { first, second, cuttingId } = await launchPair(environment);
      const { cutting } = getAggregate(first, cuttingId);
      const invalid = { ...cutting, quantity: 0, updatedAt: cutting.updatedAt + 1, isDirty: true };
      await first.store.dispatch(
        updateAggregates((_context, state) =>
          applyRecordSet({ cuttings: [invalid] }, createAggregateGetter(state)),
        ),
      );
      await first.waitForError('record_refused');

      await second.waitForCutting(await addCutting(first, { parentPlant: 'Hoya' }));
      await first.waitUntil(state => selectPendingCount(state) === 1);

      expect(getAggregate(first, cuttingId).cutting).toEqual(invalid);
      expect(getAggregate(second, cuttingId).cutting.quantity).toBe(1);
    });

    it('asks to check a clock that is days ahead, and uploads once it is right', async () => {
      const { first, second, cuttingId } = await launchPair(environment);
      first.advanceClock(3 * millisecondsInDay);
      await renameCutting(first, cuttingId, 'Hoya');
      await first.waitForError('clock_ahead');

      first.advanceClock(-3 * millisecondsInDay);
      await syncInOrder(first, second);

      expect(second.getPlantNames()).toEqual(['Hoya']);
      expect(first.meta.lastError).toBeNull();
    });

    it('uploads a deletion from a clock that is a year behind', async () => {
      const { first, second, cuttingId } = await launchPair(environment);
      first.advanceClock(-365 * millisecondsInDay);

      await first.store.dispatch(deleteCutting(cuttingId));
      await syncInOrder(first, second);

      expect(second.getPlantNames()).toEqual([]);
    });

    it('after 31 days offline, uploads a pending edit and revives no purged cutting', async () => {
      const { first, second, cuttingId } = await launchPair(environment);
      const purgedId = await addCutting(first, { parentPlant: 'Purged' });
      await syncInOrder(first, second);
      second.setOnline(false);
      await renameCutting(second, cuttingId, 'Edited offline');
      await renameCutting(second, purgedId, 'Purged and edited');
      await first.store.dispatch(deleteCutting(purgedId));
      await first.waitForSync();
      await environment.purgeTombstones(first.uid);
      await second.backdateLastDownload(31);

      await syncInOrder(second, first);

      expect(second.getPlantNames()).toEqual(['Edited offline']);
      expect(first.getPlantNames()).toEqual(['Edited offline']);
      expect(await environment.listRecordIds(first.uid, 'cuttings')).toEqual([cuttingId]);
    });

    it('keeps a restored cutting that the server deleted before the restore', async () => {
      const { first, second, cuttingId } = await launchPair(environment);
      await second.store.dispatch(logEvent(cuttingId, { type: 'new_leaf' }));
      await syncInOrder(second, first);
      const backup = getAggregate(second, cuttingId);
      second.setOnline(false);
      await first.store.dispatch(deleteCutting(cuttingId));
      await first.waitForSync();
      second.advanceClock(MINUTE_MS);
      await restoreAggregate(second, backup);

      await syncInOrder(second, first);

      const records = Object.values(toRecordSet(getAggregate(first, cuttingId))).flat();
      expect(records.map(record => record.deletedAt)).toEqual([null, null, null, null]);
    });

    it('shows every cutting after a merge past the free limit', async () => {
      const { first, second } = await launchPair(environment);
      [first, second].forEach(device => device.setOnline(false));
      await addCuttings(first, 4);
      await addCuttings(second, 4);

      await syncInOrder(first, second);

      expect(first.getPlantNames()).toHaveLength(9);
    });

    it('skips an invalid remote record, reports it, and merges the others', async () => {
      const { first, second, cuttingId } = await launchPair(environment);
      const invalid = { ...getAggregate(first, cuttingId).reminders[0], id: cuttingId, kind: 'x' };
      await environment.writeDocument(first.uid, 'reminders', invalid);
      await second.waitForError('record_unreadable');

      const newId = await addCutting(first);
      await second.waitForCutting(newId);

      expect(selectAggregate(second.store.getState(), cuttingId)?.reminders).toHaveLength(2);
    });
  });
}
