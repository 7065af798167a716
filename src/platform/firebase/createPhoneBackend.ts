import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import type { SyncBackend } from '../../services/SyncBackend';
import { createFirebaseBackend, type FirebaseSettings } from './createFirebaseBackend';

// The package's types describe its browser build, which lacks this export.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function createPhoneBackend(
  settings: Pick<FirebaseSettings, 'options' | 'emulators'>,
): SyncBackend {
  return createFirebaseBackend({
    ...settings,
    appName: 'snipling',
    persistence: getReactNativePersistence(AsyncStorage),
    // React Native's networking buffers a streamed response.
    firestoreSettings: { experimentalForceLongPolling: true },
  });
}
