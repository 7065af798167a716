import type { StoredAggregate } from '../../domain/aggregate';
import { isLive, type BaseRecord, type RecordSet } from '../../domain/records';
import { stampRecord, type ActionContext } from '../../domain/versioning';

/**
 * Returns the records to restore when `mergedCutting`, a later edit from another device, overrules
 * this device's deletion of `aggregate`. Only the deleting device is sure to hold every tombstone.
 * Photos and their events stay deleted, because their files are gone.
 */
export function restoreChildRecords(
  aggregate: StoredAggregate,
  mergedCutting: BaseRecord,
  context: ActionContext,
): RecordSet {
  const { cutting, events, reminders } = aggregate;
  if (
    cutting?.updatedByDeviceId !== context.deviceId ||
    isLive(cutting) ||
    !isLive(mergedCutting)
  ) {
    return {};
  }
  const { deletedAt } = cutting;

  function restoreRecords<Item extends BaseRecord>(records: readonly Item[]): Item[] {
    return records
      .filter(record => record.deletedAt === deletedAt)
      .map(record =>
        // The smallest step in time keeps the result from outranking a later edit.
        stampRecord({ ...record, deletedAt: null }, record, { ...context, now: record.updatedAt }),
      );
  }

  return {
    events: restoreRecords(events.filter(event => event.photoId === null)),
    reminders: restoreRecords(reminders),
  };
}
