import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type StoreTransaction = {
  productId: string;
  /** StoreKit's signed transaction (JWS) or Play's purchase token. */
  purchaseToken: string;
  /** Only StoreKit reports `revoked` and `unverified`; only Play reports `pending`. */
  state: 'purchased' | 'pending' | 'revoked' | 'unverified';
};

export type PurchaseResponse = {
  outcome: 'completed' | 'pending' | 'cancelled' | 'already_owned';
  transactions: StoreTransaction[];
};

/** StoreKit 2 on iOS and Play Billing on Android. */
export interface Spec extends TurboModule {
  getPrice(productId: string): Promise<string>;
  purchaseProduct(productId: string): Promise<PurchaseResponse>;
  getTransactions(productId: string): Promise<StoreTransaction[]>;
  /** Prompts for the App Store password on iOS. Has no effect on Android. */
  syncTransactions(): Promise<void>;
  finishTransaction(productId: string, purchaseToken: string): Promise<void>;
  /** Enables `onTransactionUpdated`. Idempotent. */
  startObserving(): void;
  readonly onTransactionUpdated: CodegenTypes.EventEmitter<StoreTransaction>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SniplingBilling');
