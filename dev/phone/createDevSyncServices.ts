import { NativeModules, Platform } from 'react-native';
import { createLazyBackend } from '../../src/platform/createLazyBackend';
import { createPhoneConnectivity } from '../../src/platform/phoneConnectivity';
import type { SyncServices } from '../../src/services/SyncServices';
import {
  DEV_PORT_OFFSET,
  EMULATOR_FIREBASE_OPTIONS,
  EMULATOR_HOST,
  getEmulatorPorts,
} from '../emulators/emulatorSettings';
import { FakeIdentity } from '../fakes/FakeIdentity';

/** Open the preview with `?user=dev` to share this login's data. */
const LOGIN_NAME = 'dev';

/** The emulators run on Metro's computer, which an Android emulator, for one, reaches as 10.0.2.2. */
function getMetroHost(): string {
  const scriptUrl: string = NativeModules.SourceCode.getConstants().scriptURL;
  const [, host = 'localhost'] = /^https?:\/\/([^:/]+)/.exec(scriptUrl) ?? [];
  return host === 'localhost' ? EMULATOR_HOST : host;
}

async function loadBackend() {
  const { createPhoneBackend } = await import('../../src/platform/firebase/createPhoneBackend');
  return createPhoneBackend({
    options: EMULATOR_FIREBASE_OPTIONS,
    emulators: { host: getMetroHost(), ports: getEmulatorPorts(DEV_PORT_OFFSET) },
  });
}

export function createDevSyncServices(): SyncServices {
  return {
    connectivity: createPhoneConnectivity(),
    identity: new FakeIdentity(LOGIN_NAME, Platform.OS === 'android'),
    syncBackend: createLazyBackend(loadBackend),
  };
}
