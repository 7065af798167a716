import type { Unsubscribe } from './Unsubscribe';

export interface Connectivity {
  /** False only when the device is known to have no network. */
  isOnline(): boolean;
  /** Calls `listener` each time the result of `isOnline` changes. */
  subscribeToChanges(listener: () => void): Unsubscribe;
}
