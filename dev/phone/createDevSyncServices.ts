import type { SyncServices } from '../../src/services/SyncServices';

export function createDevSyncServices(): SyncServices {
  return {};
}
