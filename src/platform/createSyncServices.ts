import type { SyncServices } from '../services/SyncServices';

export function createSyncServices(): SyncServices {
  return {};
}
