import { v4 as createUuid } from 'uuid';
import { UNLOCK_PRODUCT_ID } from '../../src/domain/product';
import type { Billing, Ownership, Purchase, PurchaseResult } from '../../src/services/Billing';
import { FaultInjector } from './FaultInjector';
import { ListenerSet } from './ListenerSet';

/** A store account. Reuse one instance across app launches to model a reinstall. */
export class FakeBilling implements Billing {
  readonly faults = new FaultInjector();
  readonly finishedPurchases: Purchase[] = [];
  price = '$9.99';
  buyResult: PurchaseResult['status'] | 'failed' = 'purchased';
  ownership: Ownership = { status: 'not_owned' };
  private readonly purchaseListeners = new ListenerSet<Ownership>();

  async getPrice() {
    await this.faults.applyFaults();
    return this.price;
  }

  async buy(): Promise<PurchaseResult> {
    await this.faults.applyFaults();
    if (this.buyResult === 'failed') {
      throw new Error('Simulated store failure: buyResult is "failed"');
    }
    if (this.buyResult === 'purchased') {
      return { status: 'purchased', purchase: this.createPurchase() };
    }
    return { status: this.buyResult };
  }

  restore() {
    return this.getOwnership();
  }

  async getOwnership() {
    await this.faults.applyFaults();
    return this.ownership;
  }

  async finishPurchase(purchase: Purchase) {
    await this.faults.applyFaults();
    this.finishedPurchases.push(purchase);
  }

  subscribeToPurchases(listener: (ownership: Ownership) => void) {
    return this.purchaseListeners.add(listener);
  }

  approvePendingPurchase(): void {
    this.createPurchase();
    this.purchaseListeners.emit(this.ownership);
  }

  refundPurchase(): void {
    if (this.ownership.status !== 'owned') {
      throw new Error(`Cannot refund: ownership.status is "${this.ownership.status}"`);
    }
    const { purchase } = this.ownership;
    // Like StoreKit, the store signs a new receipt that carries the revocation.
    const purchaseToken = `${purchase.purchaseToken}:refunded`;
    this.ownership = { status: 'refunded', purchase: { ...purchase, purchaseToken } };
    this.purchaseListeners.emit(this.ownership);
  }

  private createPurchase(): Purchase {
    const purchase: Purchase = {
      store: 'app_store',
      productId: UNLOCK_PRODUCT_ID,
      purchaseToken: `test-purchase:${createUuid()}`,
    };
    this.ownership = { status: 'owned', purchase };
    return purchase;
  }
}
