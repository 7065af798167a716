import type { Clock } from '../services/Clock';
import NativeClock from './specs/NativeClock';

/**
 * Call once per process. The native subscription is never removed, because `Date` must follow the
 * time zone even while no screen is mounted.
 */
export function createPhoneClock(): Clock {
  const listeners = new Set<() => void>();
  NativeClock.onTimeChanged(() => {
    NativeClock.resetTimeZoneCache();
    listeners.forEach(listener => listener());
  });
  NativeClock.startObserving();

  return {
    getNow: () => Date.now(),
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
