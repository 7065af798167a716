import type { RecordChange } from '../../domain/changes';
import { memoizeByReference } from '../../domain/memoizeByReference';
import type { Photo } from '../../domain/records';
import type { AppThunk, RootState } from '../types';

/** How long a deletion from another device waits, since that device may still offer Undo. */
export const REMOTE_DELETION_DELAY_MS = 2 * 60_000;

const getChangedIds = memoizeByReference(
  (changes: readonly RecordChange[]) => new Set(changes.map(change => change.after.id)),
);

export function selectUndoableChanges(state: RootState): readonly RecordChange[] | null {
  return state.feedback.notice?.undoableChanges ?? null;
}

/**
 * Returns the milliseconds until the files of `photo` may be removed: 0 when they may go now, and
 * Infinity while the photo is live or this device offers Undo for it.
 */
export function getRemovalDelay(state: RootState, photo: Photo, now: number): number {
  const undoableChanges = selectUndoableChanges(state);
  if (
    photo.deletedAt === null ||
    (undoableChanges && getChangedIds(undoableChanges).has(photo.id))
  ) {
    return Infinity;
  }
  if (photo.updatedByDeviceId === state.library.deviceId) {
    return 0;
  }
  return Math.max(0, photo.deletedAt + REMOTE_DELETION_DELAY_MS - now);
}

/** Returns the delay until the soonest of `delays` that is pending on time alone, or null. */
export function getNextRemovalDelay(delays: readonly number[]): number | null {
  const timedDelays = delays.filter(delay => delay > 0 && delay < Infinity);
  // The initial value bounds the timer when the other device's clock is far ahead.
  return timedDelays.length > 0
    ? timedDelays.reduce((first, second) => Math.min(first, second), REMOTE_DELETION_DELAY_MS)
    : null;
}

/** An Undo can still be on its way to storage when its notice times out. */
export function waitForPendingWrites(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { connection }) => connection.runExclusive(async () => {});
}
