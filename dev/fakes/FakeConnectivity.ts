import type { Connectivity } from '../../src/services/Connectivity';
import { ListenerSet } from './ListenerSet';

export class FakeConnectivity implements Connectivity {
  private readonly changeListeners = new ListenerSet();

  constructor(private hasNetwork = true) {}

  isOnline() {
    return this.hasNetwork;
  }

  subscribeToChanges(listener: () => void) {
    return this.changeListeners.add(listener);
  }

  setOnline(isOnline: boolean): void {
    if (isOnline !== this.hasNetwork) {
      this.hasNetwork = isOnline;
      this.changeListeners.emit();
    }
  }
}
