import type { SyncBackend } from '../../src/services/SyncBackend';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeIdentity } from './FakeIdentity';

/** Sync is unavailable until a test sets `syncBackend`, for example to a `FakeSyncBackend`. */
export function createSyncFakes() {
  return {
    connectivity: new FakeConnectivity(),
    identity: new FakeIdentity(),
    syncBackend: null as SyncBackend | null,
  };
}
