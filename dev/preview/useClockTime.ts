import { useEffect, useState } from 'react';
import type { Clock } from '../../src/services/Clock';

const REFRESH_INTERVAL_MS = 1000;

export function useClockTime(clock: Clock): number {
  const [now, setNow] = useState(() => clock.getNow());
  useEffect(() => {
    const refreshTime = () => setNow(clock.getNow());
    const interval = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const unsubscribe = clock.subscribeToChanges(refreshTime);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [clock]);
  return now;
}
