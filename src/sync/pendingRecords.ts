import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { StoredAggregate } from '../domain/aggregate';
import { memoizeByReference } from '../domain/memoizeByReference';
import { selectStoredAggregates } from '../store/library/librarySelectors';
import { findRecords, type CollectionRecord } from './rules/aggregateRecords';
import type { SyncSession } from './SyncRun';

/** Memoized, so that a change scans the records of the changed aggregate only. */
const getDirtyRecords = memoizeByReference((aggregate: StoredAggregate) =>
  findRecords(aggregate, record => record.isDirty),
);

export const selectPendingCount = createSelector(
  [selectStoredAggregates],
  aggregates => aggregates.reduce((sum, aggregate) => sum + getDirtyRecords(aggregate).length, 0),
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

/** Returns up to `maxCount` dirty records that the server has not refused in this session. */
export function findUploadableRecords(session: SyncSession, maxCount: number): CollectionRecord[] {
  const uploadableRecords: CollectionRecord[] = [];
  for (const aggregate of selectStoredAggregates(session.getState())) {
    for (const dirtyRecord of getDirtyRecords(aggregate)) {
      if (uploadableRecords.length === maxCount) {
        return uploadableRecords;
      }
      if (!session.refusals.has(dirtyRecord.record)) {
        uploadableRecords.push(dirtyRecord);
      }
    }
  }
  return uploadableRecords;
}
