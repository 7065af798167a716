import type { BaseRecord } from '../domain/records';
import { selectVisibleAggregates } from '../store/library/librarySelectors';
import { isAcknowledged } from './rules/acknowledgements';
import { removeRecords } from './rules/removeRecords';
import { SyncError } from './SyncError';
import { rewriteLibrary, type SyncRun } from './SyncRun';

/**
 * Drops the records that the server once acknowledged and that are not in `remoteIds`: their
 * tombstones were purged. Dropping most of the cuttings needs the user's confirmation.
 */
export async function dropMissingRecords(
  run: SyncRun,
  remoteIds: ReadonlySet<string>,
): Promise<void> {
  function isMissing(record: BaseRecord): boolean {
    return isAcknowledged(record) && !remoteIds.has(record.id);
  }

  const aggregates = selectVisibleAggregates(run.getState());
  const missingCount = aggregates.filter(({ cutting }) => isMissing(cutting)).length;
  if (missingCount > aggregates.length / 2 && !run.request.isDropConfirmed) {
    throw new SyncError('records_missing');
  }
  await rewriteLibrary(run, (aggregate, context) => removeRecords(aggregate, isMissing, context));
}
