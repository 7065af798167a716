import {
  getCuttingId,
  isVisible,
  mergeRecordSets,
  toRecordSet,
  type GetAggregate,
} from './aggregate';
import {
  COLLECTION_NAMES,
  isLive,
  type CollectionName,
  type LibraryRecord,
  type RecordSet,
} from './records';
import { stampRecord, toTombstone, type ActionContext } from './versioning';

/** One record before and after an action. `before` is undefined when the action created it. */
export interface RecordChange {
  collection: CollectionName;
  before: LibraryRecord | undefined;
  after: LibraryRecord;
}

/** Returns a lookup of stored records that indexes each collection of an aggregate at most once. */
export function createRecordFinder(getAggregate: GetAggregate) {
  const indexByKey = new Map<string, Map<string, LibraryRecord>>();

  return (collection: CollectionName, record: LibraryRecord): LibraryRecord | undefined => {
    const cuttingId = getCuttingId(record);
    const key = `${collection}/${cuttingId}`;
    let recordById = indexByKey.get(key);
    if (!recordById) {
      const records: readonly LibraryRecord[] = toRecordSet(getAggregate(cuttingId))[collection];
      recordById = new Map(records.map(storedRecord => [storedRecord.id, storedRecord]));
      indexByKey.set(key, recordById);
    }
    return recordById.get(record.id);
  };
}

/** Pairs each record of `recordSet` with its stored version, and stamps it as a local write. */
export function stampChanges(
  recordSet: RecordSet,
  getAggregate: GetAggregate,
  context: ActionContext,
): RecordChange[] {
  const findStoredRecord = createRecordFinder(getAggregate);
  return COLLECTION_NAMES.flatMap(collection =>
    (recordSet[collection] ?? []).map(record => {
      const before = findStoredRecord(collection, record);
      return { collection, before, after: stampRecord(record, before, context) };
    }),
  );
}

export function collectRecords(
  changes: readonly Pick<RecordChange, 'collection' | 'after'>[],
): RecordSet {
  return mergeRecordSets(changes.map(({ collection, after }) => ({ [collection]: [after] })));
}

/** Restores each field that the change set, unless a later write has set it again. */
function revertFields(
  current: LibraryRecord,
  before: LibraryRecord,
  after: LibraryRecord,
): LibraryRecord {
  const currentValues = new Map<string, unknown>(Object.entries(current));
  const afterValues = new Map<string, unknown>(Object.entries(after));
  const revertedEntries = Object.entries(before).filter(
    ([field]) => currentValues.get(field) === afterValues.get(field),
  );
  return { ...current, ...Object.fromEntries(revertedEntries) };
}

/**
 * Returns the records that undo `changes`, which may span several consecutive actions. A cutting
 * that a later action deleted stays as it is.
 */
export function revertChanges(
  changes: readonly RecordChange[],
  getAggregate: GetAggregate,
  context: ActionContext,
): RecordSet {
  const findStoredRecord = createRecordFinder(getAggregate);
  const revertedById = new Map<string, Pick<RecordChange, 'collection' | 'after'>>();
  const deletedIds = new Set(
    changes.filter(({ after }) => !isLive(after)).map(({ after }) => after.id),
  );

  for (const { collection, before, after } of [...changes].reverse()) {
    const current = revertedById.get(after.id)?.after ?? findStoredRecord(collection, after);
    const cuttingId = getCuttingId(after);
    if (current && (isVisible(getAggregate(cuttingId)) || deletedIds.has(cuttingId))) {
      const reverted = before
        ? revertFields(current, before, after)
        : toTombstone(current, context);
      revertedById.set(after.id, { collection, after: reverted });
    }
  }
  return collectRecords([...revertedById.values()]);
}
