import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { EMULATOR_HOST, EMULATOR_PROJECT_ID, getEmulatorPorts } from './emulatorSettings';
import { getTestPortOffset } from './testPortOffset';

/** Connects the Admin SDK, which bypasses the rules, to the test emulators. */
export function connectAdminServices() {
  const ports = getEmulatorPorts(getTestPortOffset());
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${EMULATOR_HOST}:${ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${EMULATOR_HOST}:${ports.firestore}`;

  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID }, randomUUID());
  return { auth: getAuth(app), firestore: getFirestore(app), disconnect: () => deleteApp(app) };
}
