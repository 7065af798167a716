import type { StoredAggregate } from '../../domain/aggregate';
import {
  countBackupRecords,
  createChangeCounts,
  mergeBackupAggregate,
  sumRecordCounts,
  type RestoreChangeCounts,
} from '../../domain/backupMerge';
import type { BackupAggregate } from '../../domain/backupRecords';
import type { ActionContext } from '../../domain/versioning';
import { createAggregateGetter } from '../library/librarySelectors';
import { updateAggregates } from '../library/updateAggregates';
import { forEachInSlices } from '../timeSlices';
import type { AppThunk, RootState } from '../types';
import type { Job } from './job';

const RECORDS_PER_BATCH = 400;

/** Yields whole cuttings, so that each is restored completely or not at all. */
function* generateBatches(aggregates: readonly BackupAggregate[]): Generator<BackupAggregate[]> {
  let batch: BackupAggregate[] = [];
  let recordCount = 0;
  for (const aggregate of aggregates) {
    batch.push(aggregate);
    recordCount += sumRecordCounts(countBackupRecords(aggregate));
    if (recordCount >= RECORDS_PER_BATCH) {
      yield batch;
      batch = [];
      recordCount = 0;
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}

/** Returns the aggregates that `batch` changes. */
function mergeBatch(
  batch: readonly BackupAggregate[],
  context: ActionContext,
  state: RootState,
  counts: RestoreChangeCounts,
): StoredAggregate[] {
  const getAggregate = createAggregateGetter(state);
  return batch.flatMap(backup => {
    const local = getAggregate(backup.cutting.id);
    const merged = mergeBackupAggregate(backup, local, context, counts);
    return merged === local ? [] : [merged];
  });
}

/** Runs the merge and counts its changes. A dry run stores none of them. */
export function restoreRecords(
  aggregates: readonly BackupAggregate[],
  { isDryRun }: { isDryRun: boolean },
  job: Job,
): AppThunk<Promise<RestoreChangeCounts>> {
  return async dispatch => {
    const counts = createChangeCounts();
    let mergedCount = 0;

    async function restoreBatch(batch: BackupAggregate[]): Promise<void> {
      job.onProgress(isDryRun ? 'comparing' : 'restoringRecords', mergedCount / aggregates.length);
      await dispatch(
        updateAggregates((context, state) => {
          const changedAggregates = mergeBatch(batch, context, state, counts);
          return isDryRun ? [] : changedAggregates;
        }),
      );
      mergedCount += batch.length;
    }

    await forEachInSlices(generateBatches(aggregates), restoreBatch, job.signal);
    return counts;
  };
}
