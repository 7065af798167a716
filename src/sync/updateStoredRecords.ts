import { applyRecordSet } from '../domain/aggregate';
import { collectRecords, createRecordFinder } from '../domain/changes';
import type { LibraryRecord } from '../domain/records';
import type { ActionContext } from '../domain/versioning';
import { createAggregateGetter } from '../store/library/librarySelectors';
import type { CollectionRecord } from './rules/aggregateRecords';
import { writeAggregates, type SyncRun } from './SyncRun';

/** Applies `update` in one write to the stored `records`. It skips a record that was removed meanwhile. */
export function updateStoredRecords(
  run: SyncRun,
  records: readonly CollectionRecord[],
  update: (stored: LibraryRecord, earlier: LibraryRecord, context: ActionContext) => LibraryRecord,
): Promise<void> {
  return writeAggregates(run, (context, state) => {
    const getAggregate = createAggregateGetter(state);
    const findStoredRecord = createRecordFinder(getAggregate);
    const changes = records.flatMap(({ collection, record }) => {
      const stored = findStoredRecord(collection, record);
      return stored ? [{ collection, after: update(stored, record, context) }] : [];
    });
    return applyRecordSet(collectRecords(changes), getAggregate);
  });
}
