import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  setLogLevel,
  type FirestoreSettings,
} from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../domain/serverContract';
import type { SyncBackend } from '../../services/SyncBackend';
import { FirebaseConnection } from './FirebaseConnection';

export interface FirebaseSettings {
  /** Part of the key under which `persistence` stores the session. */
  appName: string;
  options: FirebaseOptions;
  persistence: Persistence;
  firestoreSettings?: FirestoreSettings;
  emulators?: { host: string; ports: Record<'auth' | 'firestore' | 'functions', number> };
}

export function createFirebaseBackend(settings: FirebaseSettings): SyncBackend {
  const { appName, options, persistence, firestoreSettings = {}, emulators } = settings;
  // The engine reports failures. The SDK would log each as an error, with document paths.
  setLogLevel('silent');

  const app = initializeApp(options, { name: appName, automaticDataCollectionEnabled: false });
  const auth = initializeAuth(app, { persistence });
  // The SDK takes any string that `new URL` accepts for an origin, and React Native's accepts a region.
  const functionsOrigin = `https://${FUNCTIONS_REGION}-${options.projectId}.cloudfunctions.net`;
  const functions = getFunctions(app, emulators ? FUNCTIONS_REGION : functionsOrigin);
  if (emulators) {
    const { host, ports } = emulators;
    connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
    connectFunctionsEmulator(functions, host, ports.functions);
  }

  let connection: FirebaseConnection | undefined;
  return {
    async connect() {
      await auth.authStateReady();
      connection?.close();
      // An instance per connection, because only termination discards queued writes.
      const firestore = initializeFirestore(app, {
        ...firestoreSettings,
        // The default cache would keep a second copy of the library, and scan it for each query.
        localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
      });
      if (emulators) {
        connectFirestoreEmulator(firestore, emulators.host, emulators.ports.firestore);
      }
      connection = new FirebaseConnection(auth, firestore, functions);
      return connection;
    },
  };
}
