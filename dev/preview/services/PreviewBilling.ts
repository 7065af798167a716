import { FakeBilling } from '../../fakes/FakeBilling';
import { readSystemSetting, writeSystemSetting } from './persistence';

/** A store account whose ownership survives reloads and reinstalls. */
export class PreviewBilling extends FakeBilling {
  constructor() {
    super();
    this.ownership = readSystemSetting('ownership', this.ownership);
    this.subscribeToPurchases(() => this.saveOwnership());
  }

  override async buy() {
    const result = await super.buy();
    this.saveOwnership();
    return result;
  }

  setUnreachable(isUnreachable: boolean): void {
    this.faults.error = isUnreachable ? new Error('Simulated unreachable store') : null;
  }

  resetOwnership(): void {
    this.ownership = { status: 'not_owned' };
    this.saveOwnership();
  }

  private saveOwnership(): void {
    writeSystemSetting('ownership', this.ownership);
  }
}
