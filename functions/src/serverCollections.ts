import { createHash } from 'node:crypto';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

/** Maps a platform identity to its uid. */
export interface IdentityDocument {
  uid: string;
}

/** The latest known status of a store purchase. It outlives the accounts that held the purchase. */
export interface PurchaseDocument {
  isRefunded: boolean;
  statusAt: number;
  /** The accounts that the purchase unlocks; empty while it is refunded. */
  uids: string[];
}

export function getIdentities(firestore: Firestore) {
  return firestore.collection('identities') as CollectionReference<IdentityDocument>;
}

export function getPurchases(firestore: Firestore) {
  return firestore.collection('purchases') as CollectionReference<PurchaseDocument>;
}

export function queryPurchasesOfAccount(firestore: Firestore, uid: string) {
  return getPurchases(firestore).where('uids', 'array-contains', uid);
}

/** Hashes an issuer's id into a valid document id that does not reveal it. */
export function createDocumentId(issuer: string, externalId: string): string {
  return createHash('sha256').update(`${issuer}:${externalId}`).digest('hex');
}
