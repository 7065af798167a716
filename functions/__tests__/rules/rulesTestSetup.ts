import { randomUUID } from 'node:crypto';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  serverTimestamp,
  setDoc,
  setLogLevel,
  type DocumentData,
  type EmulatorMockTokenOptions,
  type Firestore,
} from 'firebase/firestore';
import {
  EMULATOR_FIREBASE_OPTIONS,
  EMULATOR_HOST,
  getEmulatorPorts,
} from '../../../dev/emulators/emulatorSettings';
import { getTestPortOffset } from '../../../dev/emulators/testPortOffset';
import type { CollectionName } from '../../../src/domain/records';
import { getUserPath } from '../../../src/domain/serverContract';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const UPDATED_AT = Date.UTC(2024, 0, 1);
export const DEVICE_ID = '55555555-5555-4555-8555-555555555555';

// Every optional field has a value, which is the most work for the rules.
const FIELDS_BY_COLLECTION: Record<CollectionName, DocumentData> = {
  cuttings: {
    parentPlant: 'Pothos',
    label: 'Top cut',
    method: 'water',
    startDate: '2024-01-01',
    stage: 1,
    archived: true,
    outcome: 'failed',
    coverPhotoId: randomUUID(),
    notes: 'Two nodes',
    createdAt: UPDATED_AT,
    quantity: 1,
    location: 'Kitchen',
    hasRootingHormone: false,
    failureReason: 'rot',
    archivedAt: UPDATED_AT,
    sourceCuttingId: randomUUID(),
    splitFromCuttingId: randomUUID(),
  },
  events: {
    cuttingId: randomUUID(),
    type: 'note',
    at: UPDATED_AT,
    note: 'Cloudy water',
    stageTo: 2,
    photoId: randomUUID(),
    reminderId: randomUUID(),
    methodFrom: 'water',
    methodTo: 'soil',
  },
  photos: {
    cuttingId: randomUUID(),
    localUri: 'a.jpg',
    width: 2048,
    height: 1536,
    takenAt: UPDATED_AT,
  },
  reminders: {
    cuttingId: randomUUID(),
    kind: 'custom',
    title: 'Mist',
    intervalDays: 5,
    timeOfDay: '09:00',
    nextDueDate: '2024-01-06',
    anchorDate: '2024-01-01',
    paused: false,
  },
};

export function createRecord(
  collectionName: CollectionName,
  fields: DocumentData = {},
): DocumentData {
  return {
    id: randomUUID(),
    updatedAt: UPDATED_AT,
    updatedByDeviceId: DEVICE_ID,
    deletedAt: null,
    syncedAt: serverTimestamp(),
    expiresAt: null,
    ...FIELDS_BY_COLLECTION[collectionName],
    ...fields,
  };
}

/** Connects with `mockUserToken`, or signed out without it. The token "owner" bypasses the rules. */
export function connectFirestore(mockUserToken?: EmulatorMockTokenOptions | 'owner'): Firestore {
  // The SDK logs every refused write.
  setLogLevel('silent');
  const firestore = getFirestore(initializeApp(EMULATOR_FIREBASE_OPTIONS, randomUUID()));
  connectFirestoreEmulator(
    firestore,
    EMULATOR_HOST,
    getEmulatorPorts(getTestPortOffset()).firestore,
    { mockUserToken },
  );
  return firestore;
}

export async function disconnectAll(): Promise<void> {
  await Promise.all(getApps().map(deleteApp));
}

/** An account with a unique uid, and its owner's connection. */
export class TestAccount {
  readonly uid = randomUUID();
  readonly userPath = getUserPath(this.uid);
  readonly firestore = connectFirestore({ sub: this.uid });

  createUserDocument(): Promise<void> {
    return setDoc(doc(connectFirestore('owner'), this.userPath), { createdAt: UPDATED_AT });
  }

  writeRecord(
    collectionName: CollectionName,
    record: DocumentData,
    documentId: string = record.id,
  ) {
    return getOutcome(
      setDoc(doc(this.firestore, this.userPath, collectionName, documentId), record, {
        merge: true,
      }),
    );
  }
}

export type Outcome = 'allowed' | 'denied';

/** Rejects for any failure other than a refusal by the rules. */
export async function getOutcome(operation: Promise<unknown>): Promise<Outcome> {
  try {
    await operation;
    return 'allowed';
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') {
      return 'denied';
    }
    throw error;
  }
}
