import type { StoredAggregate } from '../../domain/aggregate';
import type { BaseRecord, LocalFields } from '../../domain/records';
import { mapRecords } from './aggregateRecords';

export function createAcknowledgedFields(acknowledgedAt: number): LocalFields {
  return { isDirty: false, acknowledgedAt, restoredAt: null };
}

export function isAcknowledged(record: BaseRecord): boolean {
  return record.acknowledgedAt !== null;
}

/** Queues every record, and every mirrored photo file, for an account that does not have them. */
export function resetAcknowledgements(aggregate: StoredAggregate): StoredAggregate {
  return mapRecords(aggregate, record => {
    if (record.isDirty && !isAcknowledged(record)) {
      return record;
    }
    const photoFields = 'syncState' in record ? { syncState: 'local' } : {};
    return { ...record, ...photoFields, isDirty: true, acknowledgedAt: null };
  });
}
