import type { FakeIdentity } from '../../../dev/fakes/FakeIdentity';
import { addCutting } from '../../../dev/testing/cuttings';
import type { MemoryEnvironment } from '../../../dev/testing/sync/MemoryEnvironment';
import { launchDevice, SyncDevice } from '../../../dev/testing/sync/SyncDevice';
import type { SyncEnvironment } from '../../../dev/testing/sync/SyncEnvironment';
import type { StoredAggregate } from '../../domain/aggregate';
import { editCutting } from '../../store/library/cuttingThunks';
import { updateAggregates } from '../../store/library/updateAggregates';
import { mapRecords } from '../rules/aggregateRecords';

export const MINUTE_MS = 60_000;

export interface DevicePair {
  first: SyncDevice;
  second: SyncDevice;
  cuttingId: string;
}

/** Returns a device that is not launched yet, and its backend for injecting faults. */
export function createMemoryDevice(environment: MemoryEnvironment, identity?: FakeIdentity) {
  const backend = environment.createBackend();
  return { backend, device: new SyncDevice(environment, identity, backend) };
}

/** Two online devices of one user, both holding a cutting named "Pothos" with two reminders. */
export async function launchPair(environment: SyncEnvironment): Promise<DevicePair> {
  const first = await launchDevice(environment);
  const cuttingId = await addCutting(first);
  await first.waitForSync();
  const second = await launchDevice(environment, first);
  second.services.clock.setNow(first.services.clock.getNow());
  await second.waitForSync();
  return { first, second, cuttingId };
}

export async function renameCutting(device: SyncDevice, cuttingId: string, parentPlant: string) {
  await device.store.dispatch(editCutting(cuttingId, { parentPlant }));
}

/**
 * Reconnects and syncs each device in order, then lets the earlier ones download the rest. Devices
 * never start together, because the emulator can lose a write that commits while a listener starts.
 */
export async function syncInOrder(...devices: SyncDevice[]): Promise<void> {
  for (const device of [...devices, ...devices.slice(0, -1)]) {
    device.setOnline(true);
    await device.syncNow();
  }
}

/** Stores `backup` as a restore does: with its own timestamps, and never acknowledged. */
export function restoreAggregate(device: SyncDevice, backup: StoredAggregate): Promise<void> {
  return device.store.dispatch(
    updateAggregates(({ now }) => [
      mapRecords(backup, record => ({
        ...record,
        isDirty: true,
        acknowledgedAt: null,
        restoredAt: now,
      })),
    ]),
  );
}
