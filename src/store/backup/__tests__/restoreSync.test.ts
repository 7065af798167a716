import {
  createBackupZip,
  getPortableRecords,
  restoreFromZip,
} from '../../../../dev/testing/backups';
import { addCutting } from '../../../../dev/testing/cuttings';
import { MemoryEnvironment } from '../../../../dev/testing/sync/MemoryEnvironment';
import { launchDevice, SyncDevice } from '../../../../dev/testing/sync/SyncDevice';
import { FakeIdentity } from '../../../../dev/fakes/FakeIdentity';
import { syncInOrder } from '../../../sync/__tests__/syncFixtures';
import { deleteCutting } from '../../library/cuttingThunks';

/** One cutting with two reminders, whose deletion has reached the server. */
async function deleteAfterBackup() {
  const environment = new MemoryEnvironment();
  const device = await launchDevice(environment);
  const cuttingId = await addCutting(device);
  const zip = await createBackupZip(device);
  await device.store.dispatch(deleteCutting(cuttingId));
  await device.waitForSync();
  environment.server.advanceDays(1);
  device.services.clock.setNow(environment.getNow());
  return { environment, device, zip };
}

it('restores a deleted cutting on the other device too', async () => {
  const { environment, device, zip } = await deleteAfterBackup();
  const otherDevice = await launchDevice(environment, device);

  await restoreFromZip(device, zip);
  await syncInOrder(device, otherDevice);

  expect(getPortableRecords(otherDevice)).toHaveLength(3);
});

it('keeps a cutting that a new phone restored before it downloaded the deletion', async () => {
  const { environment, device, zip } = await deleteAfterBackup();
  const newDevice = new SyncDevice(
    environment,
    new FakeIdentity(device.services.identity.loginName),
  );
  newDevice.setOnline(false);
  await newDevice.launch();

  await restoreFromZip(newDevice, zip);
  await syncInOrder(newDevice, device);

  expect(getPortableRecords(newDevice)).toHaveLength(3);
  expect(getPortableRecords(device)).toEqual(getPortableRecords(newDevice));
});
