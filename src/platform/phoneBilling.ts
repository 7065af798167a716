import { Platform } from 'react-native';
import { UNLOCK_PRODUCT_ID } from '../domain/product';
import type { Billing, Ownership, Purchase, PurchaseResult } from '../services/Billing';
import NativeBilling, { type StoreTransaction } from './specs/NativeBilling';

function createPurchase({ productId, purchaseToken }: StoreTransaction): Purchase {
  return { store: Platform.OS === 'ios' ? 'app_store' : 'play_store', productId, purchaseToken };
}

function findTransaction(transactions: StoreTransaction[], state: StoreTransaction['state']) {
  return transactions.find(
    transaction => transaction.productId === UNLOCK_PRODUCT_ID && transaction.state === state,
  );
}

function deriveOwnership(transactions: StoreTransaction[]): Ownership {
  const purchased = findTransaction(transactions, 'purchased');
  if (purchased) {
    return { status: 'owned', purchase: createPurchase(purchased) };
  }
  const revoked = findTransaction(transactions, 'revoked');
  return revoked
    ? { status: 'refunded', purchase: createPurchase(revoked) }
    : { status: 'not_owned' };
}

function derivePurchaseResult(transactions: StoreTransaction[]): PurchaseResult {
  const purchased = findTransaction(transactions, 'purchased');
  if (purchased) {
    return { status: 'purchased', purchase: createPurchase(purchased) };
  }
  if (findTransaction(transactions, 'pending')) {
    return { status: 'pending' };
  }
  throw new Error(`The store returned no verified transaction for "${UNLOCK_PRODUCT_ID}"`);
}

async function getOwnership(): Promise<Ownership> {
  const transactions = await NativeBilling.getTransactions(UNLOCK_PRODUCT_ID);
  // A wrong system date also fails verification, so this is no evidence against ownership.
  if (findTransaction(transactions, 'unverified')) {
    throw new Error(`The transaction for "${UNLOCK_PRODUCT_ID}" failed StoreKit verification`);
  }
  return deriveOwnership(transactions);
}

export const phoneBilling: Billing = {
  getPrice: () => NativeBilling.getPrice(UNLOCK_PRODUCT_ID),

  async buy() {
    const { outcome, transactions } = await NativeBilling.purchaseProduct(UNLOCK_PRODUCT_ID);
    switch (outcome) {
      case 'completed':
        return derivePurchaseResult(transactions);
      case 'already_owned':
        return derivePurchaseResult(await NativeBilling.getTransactions(UNLOCK_PRODUCT_ID));
      case 'pending':
      case 'cancelled':
        return { status: outcome };
    }
  },

  async restore() {
    await NativeBilling.syncTransactions();
    return getOwnership();
  },

  getOwnership,

  finishPurchase: ({ productId, purchaseToken }) =>
    NativeBilling.finishTransaction(productId, purchaseToken),

  subscribeToPurchases(listener) {
    const subscription = NativeBilling.onTransactionUpdated(transaction => {
      const ownership = deriveOwnership([transaction]);
      if (ownership.status !== 'not_owned') {
        listener(ownership);
      }
    });
    NativeBilling.startObserving();
    return () => subscription.remove();
  },
};
