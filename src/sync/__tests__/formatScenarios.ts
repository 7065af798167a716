import { launchDevice } from '../../../dev/testing/sync/SyncDevice';
import type { SyncEnvironment } from '../../../dev/testing/sync/SyncEnvironment';
import { COLLECTION_NAMES } from '../../domain/records';
import { keepLocalData } from '../syncThunks';
// Released apps wrote documents like these, so the file must never change.
import documents from './fixtures/firestoreV1.json';

export function describeFormatScenarios(environment: SyncEnvironment): void {
  async function downloadFixture() {
    const writer = await launchDevice(environment);
    for (const collection of COLLECTION_NAMES) {
      for (const fields of documents[collection]) {
        await environment.writeDocument(writer.uid, collection, fields);
      }
    }
    writer.stop();
    return launchDevice(environment, writer);
  }

  describe('version 1 Firestore documents', () => {
    it('open whole on a new device', async () => {
      const device = await downloadFixture();

      const { reminders, cuttings, events, photos } = documents;
      expect(device.getPortableRecords()).toEqual([
        ...reminders,
        ...cuttings,
        ...events,
        ...photos,
      ]);
    });

    it('are accepted when a device uploads them again', async () => {
      const device = await downloadFixture();
      await environment.removeAllRecords(device.uid);

      await device.store.dispatch(keepLocalData());
      await device.waitForSync();

      expect(await environment.listRecordIds(device.uid, 'events')).toHaveLength(4);
    });
  });
}
