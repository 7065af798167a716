import type { Unsubscribe } from './Unsubscribe';

export interface Purchase {
  store: 'app_store' | 'play_store';
  productId: string;
  /** StoreKit's signed transaction (JWS) or Play's purchase token. */
  purchaseToken: string;
}

export type PurchaseResult =
  { status: 'purchased'; purchase: Purchase } | { status: 'pending' } | { status: 'cancelled' };

export type Ownership =
  | { status: 'owned'; purchase: Purchase }
  | { status: 'refunded'; purchase: Purchase }
  | { status: 'not_owned' };

/** The one-time unlock. Every method rejects when the store fails or is unreachable. */
export interface Billing {
  /** Returns the price as the store formats it. */
  getPrice(): Promise<string>;
  buy(): Promise<PurchaseResult>;
  /** Re-reads ownership from the store; it may prompt for the store account's password. */
  restore(): Promise<Ownership>;
  /** Reads ownership without a prompt. */
  getOwnership(): Promise<Ownership>;
  /** Finishes (StoreKit) or acknowledges (Play) `purchase`. Idempotent; call it after the unlock is stored. */
  finishPurchase(purchase: Purchase): Promise<void>;
  /** Reports changes made outside `buy`: an approved pending purchase or a refund. */
  subscribeToPurchases(listener: (ownership: Ownership) => void): Unsubscribe;
}
