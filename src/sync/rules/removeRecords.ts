import { millisecondsInDay } from 'date-fns/constants';
import type { StoredAggregate } from '../../domain/aggregate';
import { isLive, type BaseRecord } from '../../domain/records';
import { stampRecord, toTombstone, type ActionContext } from '../../domain/versioning';
import { mapRecords } from './aggregateRecords';

/** The server keeps a tombstone at least this long after its upload. */
export const TOMBSTONE_RETENTION_MS = 30 * millisecondsInDay;

/** Removes the matching records. When the cutting is among them, its remaining records are tombstoned. */
export function removeRecords(
  aggregate: StoredAggregate,
  shouldRemove: (record: BaseRecord) => boolean,
  context: ActionContext,
): StoredAggregate {
  const isCuttingRemoved = aggregate.cutting !== null && shouldRemove(aggregate.cutting);
  return mapRecords(aggregate, record => {
    if (shouldRemove(record)) {
      return null;
    }
    return isCuttingRemoved && isLive(record)
      ? stampRecord(toTombstone(record, context), record, context)
      : record;
  });
}
