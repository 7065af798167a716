import firebaseConfig from '../../firebase.config.json';
import identityConfig from '../../identity.config.json';
import type { SyncServices } from '../services/SyncServices';
import { createLazyBackend } from './createLazyBackend';
import { createPhoneConnectivity } from './phoneConnectivity';
import { createPhoneIdentity } from './phoneIdentity';

async function loadBackend() {
  const { createPhoneBackend } = await import('./firebase/createPhoneBackend');
  return createPhoneBackend({ options: firebaseConfig });
}

export function createSyncServices(): SyncServices {
  const isConfigured = firebaseConfig.apiKey !== '' && firebaseConfig.projectId !== '';
  return {
    connectivity: createPhoneConnectivity(),
    identity: createPhoneIdentity(identityConfig),
    syncBackend: isConfigured ? createLazyBackend(loadBackend) : null,
  };
}
