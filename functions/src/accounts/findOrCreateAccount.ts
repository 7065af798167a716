import { randomUUID } from 'node:crypto';
import { getUserPath } from '../../../src/domain/serverContract';
import type { AdminServices } from '../AdminServices';
import { createDocumentId, getIdentities } from '../serverCollections';
import { deleteAccountData } from './deleteAccountData';

/** Returns the uid of a platform identity. Concurrent calls agree, and a uid is never reused. */
export async function findOrCreateAccount(
  services: AdminServices,
  provider: string,
  subject: string,
): Promise<string> {
  const { firestore } = services;
  const identityReference = getIdentities(firestore).doc(createDocumentId(provider, subject));

  const { uid, isDeleted } = await firestore.runTransaction(async transaction => {
    const identity = (await transaction.get(identityReference)).data();
    if (identity) {
      const user = await transaction.get(firestore.doc(getUserPath(identity.uid)));
      return { uid: identity.uid, isDeleted: !user.exists };
    }
    const newUid = randomUUID();
    transaction.create(identityReference, { uid: newUid });
    transaction.create(firestore.doc(getUserPath(newUid)), { createdAt: Date.now() });
    return { uid: newUid, isDeleted: false };
  });
  if (!isDeleted) {
    return uid;
  }

  // The mapping outlived its user document, so a deletion was interrupted. Finishing it
  // removes the mapping and leaves no documents without an owner.
  await deleteAccountData(services, uid);
  return findOrCreateAccount(services, provider, subject);
}
