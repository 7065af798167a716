import { FREE_ACTIVE_LIMIT } from '../../domain/product';
import { selectActiveCount } from '../library/librarySelectors';
import type { RootState } from '../types';

/** The store or the server can unlock. A refund that the store reports overrides both. */
export function selectIsUnlocked({ documents: { entitlement, syncMeta } }: RootState): boolean {
  return (
    entitlement.status === 'owned' ||
    (entitlement.status !== 'refunded' && syncMeta.isUnlockedByServer)
  );
}

/** How many more cuttings may become active: `Infinity` once unlocked. */
export function selectRemainingActiveSlots(state: RootState): number {
  return selectIsUnlocked(state)
    ? Infinity
    : Math.max(0, FREE_ACTIVE_LIMIT - selectActiveCount(state));
}
