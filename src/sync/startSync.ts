import type { Unsubscribe } from '../services/Unsubscribe';
import type { AppThunk } from '../store/types';

export function startSync(): AppThunk<Unsubscribe> {
  return () => () => {};
}
