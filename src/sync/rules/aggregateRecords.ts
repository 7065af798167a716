import { toRecordSet, type StoredAggregate } from '../../domain/aggregate';
import {
  COLLECTION_NAMES,
  type BaseRecord,
  type CollectionName,
  type LibraryRecord,
} from '../../domain/records';

export interface CollectionRecord {
  collection: CollectionName;
  record: LibraryRecord;
}

/** Returns the records that satisfy `predicate`, the cutting first. */
export function findRecords(
  aggregate: StoredAggregate,
  predicate: (record: LibraryRecord) => boolean,
): CollectionRecord[] {
  const recordSet = toRecordSet(aggregate);
  return COLLECTION_NAMES.flatMap(collection => {
    const records: readonly LibraryRecord[] = recordSet[collection];
    return records.filter(predicate).map(record => ({ collection, record }));
  });
}

/** Replaces each record, or removes it for null. Returns `aggregate` itself when none changed. */
export function mapRecords(
  aggregate: StoredAggregate,
  transform: <Item extends BaseRecord>(record: Item) => Item | null,
): StoredAggregate {
  let hasChanged = false;

  function mapList<Item extends BaseRecord>(records: readonly Item[]): readonly Item[] {
    const results = records.map(record => transform(record));
    if (results.every((result, index) => result === records[index])) {
      return records;
    }
    hasChanged = true;
    return results.filter(result => result !== null);
  }

  const mapped = {
    id: aggregate.id,
    cutting: mapList(aggregate.cutting ? [aggregate.cutting] : [])[0] ?? null,
    events: mapList(aggregate.events),
    photos: mapList(aggregate.photos),
    reminders: mapList(aggregate.reminders),
  };
  return hasChanged ? mapped : aggregate;
}
