import type {
  ExchangeIdentityTokenRequest,
  VerifyPurchaseRequest,
} from '../../../src/domain/serverContract';

/** Resolves to the provider's stable id of the account that issued `token`. */
export type IdentityVerifier = (token: string) => Promise<string>;

export interface VerifiedPurchase {
  /** Equal for every receipt of one purchase, its refund included. */
  purchaseId: string;
  isRefunded: boolean;
  /** When the store stated `isRefunded`, in epoch milliseconds. The latest statement wins. */
  statusAt: number;
}

/** Accepts only a purchase of the unlock in this app. */
export type PurchaseVerifier = (purchaseToken: string) => Promise<VerifiedPurchase>;

/** A verifier rejects with a server error. It is null when its provider is not configured. */
export interface Verifiers {
  identity: Record<ExchangeIdentityTokenRequest['provider'], IdentityVerifier | null>;
  purchase: Record<VerifyPurchaseRequest['store'], PurchaseVerifier | null>;
}
