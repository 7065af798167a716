import { createLazyBackend } from '../../../src/platform/createLazyBackend';
import type { SyncBackend, SyncConnection } from '../../../src/services/SyncBackend';
import type { SyncServices } from '../../../src/services/SyncServices';
import { DEV_PORT_OFFSET, parsePortOffset } from '../../emulators/emulatorSettings';
import { FakeSyncBackend } from '../../fakes/sync/FakeSyncBackend';
import { FakeSyncServer } from '../../fakes/sync/FakeSyncServer';
import { parameters } from '../parameters';
import { previewConnectivity } from './sync/previewConnectivity';
import { previewIdentity } from './sync/previewIdentity';

async function loadBackend(): Promise<SyncBackend> {
  if (parameters.sync === 'memory') {
    return new FakeSyncBackend(new FakeSyncServer(parameters.now?.getTime() ?? Date.now()));
  }
  const { createEmulatorBackend } = await import('../../emulators/createEmulatorBackend');
  const portOffset = parsePortOffset(import.meta.env.EMULATOR_PORT_OFFSET, DEV_PORT_OFFSET);
  return createEmulatorBackend(`device-${parameters.device}`, portOffset);
}

/** Cuts the connection in airplane mode, whatever the app does about it. */
function addAirplaneMode(backend: SyncBackend): SyncBackend {
  let connection: SyncConnection | undefined;

  function closeIfOffline(): void {
    if (!previewConnectivity.isOnline()) {
      connection?.close();
    }
  }

  previewConnectivity.subscribeToChanges(closeIfOffline);
  return {
    async connect() {
      connection = await backend.connect();
      closeIfOffline();
      return connection;
    },
  };
}

export async function createPreviewSyncServices() {
  return {
    connectivity: previewConnectivity,
    identity: previewIdentity,
    syncBackend: parameters.sync === 'off' ? null : addAirplaneMode(createLazyBackend(loadBackend)),
  } satisfies SyncServices;
}
