import { randomUUID } from 'node:crypto';
import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { COLLECTION_NAMES, type CollectionName } from '../../../src/domain/records';
import { getUserPath } from '../../../src/domain/serverContract';
import { connectAdminServices } from '../../emulators/connectAdminServices';
import { createEmulatorBackend } from '../../emulators/createEmulatorBackend';
import { getTestPortOffset } from '../../emulators/testPortOffset';
import type { SyncEnvironment } from './SyncEnvironment';

/** The Firebase adapter on the test emulators. Call `dispose` after the last test. */
export class EmulatorEnvironment implements SyncEnvironment {
  readonly admin = connectAdminServices();

  createBackend() {
    return createEmulatorBackend(randomUUID(), getTestPortOffset(), inMemoryPersistence);
  }

  getNow() {
    return Date.now();
  }

  async hasAccount(uid: string) {
    return (await this.admin.firestore.doc(getUserPath(uid)).get()).exists;
  }

  async listRecordIds(uid: string, collection: CollectionName) {
    return (await this.getCollection(uid, collection).get()).docs.map(({ id }) => id);
  }

  async writeDocument(uid: string, collection: CollectionName, fields: { id: string }) {
    await this.getCollection(uid, collection)
      .doc(fields.id)
      .set({ expiresAt: null, ...fields, syncedAt: FieldValue.serverTimestamp() });
  }

  purgeTombstones(uid: string) {
    return this.removeDocuments(uid, document => document.get('expiresAt') !== null);
  }

  removeAllRecords(uid: string) {
    return this.removeDocuments(uid, () => true);
  }

  getCollection(uid: string, collection: CollectionName) {
    return this.admin.firestore.collection(`${getUserPath(uid)}/${collection}`);
  }

  async dispose(): Promise<void> {
    await Promise.all([...getApps().map(deleteApp), this.admin.disconnect()]);
  }

  private async removeDocuments(
    uid: string,
    shouldRemove: (document: QueryDocumentSnapshot) => boolean,
  ): Promise<void> {
    for (const collection of COLLECTION_NAMES) {
      const { docs } = await this.getCollection(uid, collection).get();
      await Promise.all(docs.filter(shouldRemove).map(({ ref }) => ref.delete()));
    }
  }
}
