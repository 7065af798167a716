import { millisecondsInDay } from 'date-fns/constants';
import { isLive, type BaseRecord } from '../domain/records';
import type { Unsubscribe } from '../services/Unsubscribe';
import { selectToday } from '../store/clock/clockSlice';
import type { SyncMeta } from '../store/documents/syncMeta';
import { selectSyncMeta } from '../store/syncStatus/syncSelectors';
import type { AppThunk, RootState } from '../store/types';
import { watchSelector } from '../store/watchSelector';
import { Cancellation } from './Cancellation';
import { removeRecords, TOMBSTONE_RETENTION_MS } from './rules/removeRecords';
import { getMeta, rewriteLibrary } from './SyncRun';

/**
 * With an account, age counts from the upload to the last complete download, in server time. The
 * device has then seen any edit that revived the record, and its own clock does not matter.
 */
function isExpiredTombstone(record: BaseRecord, meta: SyncMeta, now: number): boolean {
  if (isLive(record)) {
    return false;
  }
  if (meta.ownerAccountId === null) {
    return now - (record.deletedAt ?? now) >= TOMBSTONE_RETENTION_MS;
  }
  const ageMs = (meta.caughtUpAt ?? 0) - (record.acknowledgedAt ?? Infinity);
  return !record.isDirty && ageMs >= TOMBSTONE_RETENTION_MS;
}

/** Changes once a day. Null while the library is not fully loaded. */
function selectPurgeDay(state: RootState): string | number | null {
  if (state.library.loadStatus !== 'loaded') {
    return null;
  }
  const { ownerAccountId, caughtUpAt } = selectSyncMeta(state);
  return ownerAccountId === null
    ? selectToday(state)
    : Math.floor((caughtUpAt ?? 0) / millisecondsInDay);
}

/** Purges expired tombstones at launch and once a day. */
export function watchTombstones(): AppThunk<Unsubscribe> {
  return (dispatch, getState) => {
    const job = { dispatch, getState, cancellation: new Cancellation() };

    function purgeTombstones(): Promise<void> {
      return rewriteLibrary(job, (aggregate, context) => {
        const meta = getMeta(job);
        const isExpired = (record: BaseRecord) => isExpiredTombstone(record, meta, context.now);
        return removeRecords(aggregate, isExpired, context);
      });
    }

    job.cancellation.addCleanup(
      dispatch(
        watchSelector(selectPurgeDay, purgeDay => {
          if (purgeDay !== null) {
            // Tombstones are invisible, and the next purge removes what this one could not.
            purgeTombstones().catch(() => {});
          }
        }),
      ),
    );
    return () => job.cancellation.cancel();
  };
}
