import { FieldValue } from 'firebase-admin/firestore';
import { getUserPath } from '../../../src/domain/serverContract';
import type { AdminServices } from '../AdminServices';
import { getIdentities, queryPurchasesOfAccount } from '../serverCollections';
import { deleteAuthUser } from './deleteAuthUser';

/** Deletes everything stored for `uid`. Each step is idempotent, so a repeated call resumes. */
export async function deleteAccountData({ auth, firestore }: AdminServices, uid: string) {
  const userReference = firestore.doc(getUserPath(uid));

  // First, because the rules refuse other devices' uploads once this document is missing.
  await userReference.delete();

  // Before the documents, so a refund reported meanwhile cannot recreate the entitlement.
  const purchases = await queryPurchasesOfAccount(firestore, uid).get();
  await Promise.all(
    purchases.docs.map(({ ref }) => ref.update({ uids: FieldValue.arrayRemove(uid) })),
  );

  await firestore.recursiveDelete(userReference);

  // A transaction, so a mapping that a concurrent sign-in gave a new uid is kept.
  await firestore.runTransaction(async transaction => {
    const identities = await transaction.get(getIdentities(firestore).where('uid', '==', uid));
    identities.forEach(({ ref }) => transaction.delete(ref));
  });

  // Last, because a client needs its session to retry.
  await deleteAuthUser(auth, uid);
}
