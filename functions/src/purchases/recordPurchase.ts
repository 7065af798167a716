import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { UNLOCK_PRODUCT_ID } from '../../../src/domain/product';
import {
  getEntitlementPath,
  getUserPath,
  type Entitlement,
  type VerifyPurchaseRequest,
} from '../../../src/domain/serverContract';
import { createServerError } from '../createServerError';
import {
  createDocumentId,
  getPurchases,
  queryPurchasesOfAccount,
  type PurchaseDocument,
} from '../serverCollections';
import type { VerifiedPurchase } from '../verifiers/Verifiers';

/** Limits the sharing of one receipt, and the size of a refund's transaction. */
export const MAX_ACCOUNTS_PER_PURCHASE = 10;

type PurchaseStatus = Pick<PurchaseDocument, 'isRefunded' | 'statusAt'>;

/** Stores a verified purchase or refund, and returns the resulting entitlement of `uid`. */
export function recordPurchase(
  firestore: Firestore,
  uid: string,
  { store, purchaseToken }: VerifyPurchaseRequest,
  verified: VerifiedPurchase,
): Promise<Entitlement> {
  const purchaseReference = getPurchases(firestore).doc(
    createDocumentId(store, verified.purchaseId),
  );
  const entitlementReference = firestore.doc(getEntitlementPath(uid));

  return firestore.runTransaction(async transaction => {
    const user = await transaction.get(firestore.doc(getUserPath(uid)));
    if (!user.exists) {
      throw createServerError('account_deleted', 'The account of the caller was deleted');
    }
    const stored = (await transaction.get(purchaseReference)).data();
    const status = getLatestStatus(stored, verified);
    if (status.isRefunded && !verified.isRefunded) {
      throw createServerError('purchase_refunded', 'purchaseToken predates a recorded refund');
    }
    const uids = [...new Set([...(stored?.uids ?? []), uid])];

    if (status.isRefunded) {
      const lockedUids = await findUidsWithoutOtherPurchase(
        firestore,
        transaction,
        uids,
        purchaseReference.id,
      );
      const locked = createEntitlement(false, null);
      transaction.set(purchaseReference, { ...status, uids: [] });
      for (const lockedUid of lockedUids) {
        transaction.set(firestore.doc(getEntitlementPath(lockedUid)), locked);
      }
      return lockedUids.includes(uid) ? locked : createEntitlement(true, null);
    }

    if (uids.length > MAX_ACCOUNTS_PER_PURCHASE) {
      throw createServerError(
        'token_refused',
        `purchaseToken already unlocks ${MAX_ACCOUNTS_PER_PURCHASE} accounts`,
      );
    }
    const unlocked = createEntitlement(true, purchaseToken);
    transaction.set(purchaseReference, { ...status, uids });
    transaction.set(entitlementReference, unlocked);
    return unlocked;
  });
}

/** Orders by `statusAt`, so a reversed refund unlocks again and a replayed receipt changes nothing. */
function getLatestStatus(
  stored: PurchaseStatus | undefined,
  verified: PurchaseStatus,
): PurchaseStatus {
  const { isRefunded, statusAt } =
    stored && stored.statusAt >= verified.statusAt ? stored : verified;
  return { isRefunded, statusAt };
}

async function findUidsWithoutOtherPurchase(
  firestore: Firestore,
  transaction: Transaction,
  uids: string[],
  purchaseDocumentId: string,
): Promise<string[]> {
  const matchingUids: string[] = [];
  for (const uid of uids) {
    const purchases = await transaction.get(queryPurchasesOfAccount(firestore, uid));
    if (purchases.docs.every(({ id }) => id === purchaseDocumentId)) {
      matchingUids.push(uid);
    }
  }
  return matchingUids;
}

function createEntitlement(unlocked: boolean, purchaseToken: string | null): Entitlement {
  return { unlocked, productId: UNLOCK_PRODUCT_ID, purchaseToken, verifiedAt: Date.now() };
}
