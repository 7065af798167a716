import type { Unsubscribe } from '../../services/Unsubscribe';
import type { AppThunk } from '../../store/types';

export function watchPurchases(): AppThunk<Unsubscribe> {
  return () => () => {};
}
