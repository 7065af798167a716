import type { Unsubscribe } from './Unsubscribe';

export interface Clock {
  /** Returns epoch milliseconds. */
  getNow(): number;
  /** Calls `listener` after the system time or time zone changes. */
  subscribeToChanges(listener: () => void): Unsubscribe;
}
