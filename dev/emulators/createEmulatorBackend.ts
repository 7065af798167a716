import { browserLocalPersistence, type Persistence } from 'firebase/auth';
import { createFirebaseBackend } from '../../src/platform/firebase/createFirebaseBackend';
import type { SyncBackend } from '../../src/services/SyncBackend';
import { EMULATOR_FIREBASE_OPTIONS, EMULATOR_HOST, getEmulatorPorts } from './emulatorSettings';

/** The Firebase adapter on the emulators, for a browser or Node. Each device needs its own `appName`. */
export function createEmulatorBackend(
  appName: string,
  portOffset: number,
  persistence: Persistence = browserLocalPersistence,
): SyncBackend {
  return createFirebaseBackend({
    appName,
    options: EMULATOR_FIREBASE_OPTIONS,
    persistence,
    emulators: { host: EMULATOR_HOST, ports: getEmulatorPorts(portOffset) },
  });
}
