import { applyToAggregate, toRecordSet, type StoredAggregate } from './aggregate';
import type { BackupAggregate } from './backupRecords';
import { toLocalRecord, type PortableRecord } from './portableRecords';
import {
  isLive,
  type BaseRecord,
  type CollectionName,
  type Cutting,
  type CuttingEvent,
  type RecordByCollection,
  type Reminder,
} from './records';
import { findLastCompletion, recomputeDueDate } from './reminderSchedule';
import { getStageAt } from './stages';
import { isNewerVersion, stampRecord, type ActionContext, type RecordVersion } from './versioning';

export const RESTORE_CHANGE_KINDS = ['added', 'updated', 'undeleted'] as const;
export type RestoreChangeKind = (typeof RESTORE_CHANGE_KINDS)[number];

export type RecordCounts = Record<CollectionName, number>;
export type RestoreChangeCounts = Record<RestoreChangeKind, RecordCounts>;

export function createRecordCounts(): RecordCounts {
  return { cuttings: 0, events: 0, photos: 0, reminders: 0 };
}

export function createChangeCounts(): RestoreChangeCounts {
  return {
    added: createRecordCounts(),
    updated: createRecordCounts(),
    undeleted: createRecordCounts(),
  };
}

export function sumRecordCounts({ cuttings, events, photos, reminders }: RecordCounts): number {
  return cuttings + events + photos + reminders;
}

export function countBackupRecords({ events, photos, reminders }: BackupAggregate): RecordCounts {
  return { cuttings: 1, events: events.length, photos: photos.length, reminders: reminders.length };
}

function getChangeKind(
  backupRecord: RecordVersion,
  localRecord: BaseRecord | undefined,
): RestoreChangeKind | null {
  if (!localRecord) {
    return 'added';
  }
  if (!isLive(localRecord)) {
    return 'undeleted';
  }
  return isNewerVersion(backupRecord, localRecord) ? 'updated' : null;
}

/** Returns the records that a restore writes for one collection, and adds them to `counts`. */
function mergeCollection<Name extends CollectionName>(
  collection: Name,
  backupRecords: readonly PortableRecord<Name>[],
  localRecords: readonly RecordByCollection[Name][],
  context: ActionContext,
  counts: RestoreChangeCounts,
): RecordByCollection[Name][] {
  const localById = new Map(localRecords.map(record => [record.id, record]));
  const localFields = { isDirty: true, acknowledgedAt: null, restoredAt: context.now };
  const records: RecordByCollection[Name][] = [];
  for (const backupRecord of backupRecords) {
    const localRecord = localById.get(backupRecord.id);
    const kind = getChangeKind(backupRecord, localRecord);
    if (kind) {
      counts[kind][collection] += 1;
      const record = toLocalRecord(collection, backupRecord, localFields);
      records.push(kind === 'undeleted' ? stampRecord(record, localRecord, context) : record);
    }
  }
  return records;
}

/**
 * A cutting deleted after the backup returns with its last details. Otherwise a batch that was split
 * meanwhile would count twice. Its stage, method and cover follow the events that the backup holds.
 */
function keepLastDetails(
  backupCutting: PortableRecord<'cuttings'>,
  localCutting: Cutting | null,
): PortableRecord<'cuttings'> {
  if (!localCutting || isLive(localCutting) || !isNewerVersion(localCutting, backupCutting)) {
    return backupCutting;
  }
  const { parentPlant, label, notes, location, quantity, startDate, hasRootingHormone } =
    localCutting;
  return {
    ...backupCutting,
    parentPlant,
    label,
    notes,
    location,
    quantity,
    startDate,
    hasRootingHormone,
  };
}

/** Deleting an event recomputed the stage, so restoring the event must recompute it too. */
function updateStage(
  cutting: Cutting,
  eventsBefore: readonly CuttingEvent[],
  eventsAfter: readonly CuttingEvent[],
): Cutting[] {
  const stage = getStageAt(eventsAfter, Infinity);
  const isUnchanged = stage === cutting.stage || stage === getStageAt(eventsBefore, Infinity);
  return isUnchanged ? [] : [{ ...cutting, stage }];
}

function updateDueDate(
  reminder: Reminder,
  eventsBefore: readonly CuttingEvent[],
  eventsAfter: readonly CuttingEvent[],
): Reminder[] {
  const isUnchanged =
    findLastCompletion(reminder, eventsBefore)?.at ===
    findLastCompletion(reminder, eventsAfter)?.at;
  return isUnchanged ? [] : [recomputeDueDate(reminder, eventsAfter)];
}

/**
 * Merges one cutting by record id, and adds what it changes to `counts`. It never deletes, and
 * returns `local` itself when there is nothing to write.
 */
export function mergeBackupAggregate(
  backup: BackupAggregate,
  local: StoredAggregate,
  context: ActionContext,
  counts: RestoreChangeCounts,
): StoredAggregate {
  const localCuttings = toRecordSet(local).cuttings;
  const backupCutting = keepLastDetails(backup.cutting, local.cutting);
  const writes = {
    cuttings: mergeCollection('cuttings', [backupCutting], localCuttings, context, counts),
    events: mergeCollection('events', backup.events, local.events, context, counts),
    photos: mergeCollection('photos', backup.photos, local.photos, context, counts),
    reminders: mergeCollection('reminders', backup.reminders, local.reminders, context, counts),
  };
  if (Object.values(writes).every(records => records.length === 0)) {
    return local;
  }
  const merged = applyToAggregate(local, writes);
  if (writes.events.length === 0) {
    return merged;
  }

  // A record that was edited after the backup does not reflect the restored events yet.
  function getEditedRecords<Item extends BaseRecord>(
    localRecords: readonly Item[],
    backupRecords: readonly Pick<BaseRecord, 'id' | keyof RecordVersion>[],
  ): Item[] {
    return localRecords.filter(record => {
      const backupRecord = backupRecords.find(({ id }) => id === record.id);
      return isLive(record) && backupRecord && isNewerVersion(record, backupRecord);
    });
  }
  return applyToAggregate(merged, {
    cuttings: getEditedRecords(localCuttings, [backup.cutting])
      .flatMap(cutting => updateStage(cutting, local.events, merged.events))
      .map(cutting => stampRecord(cutting, cutting, context)),
    reminders: getEditedRecords(local.reminders, backup.reminders)
      .flatMap(reminder => updateDueDate(reminder, local.events, merged.events))
      .map(reminder => stampRecord(reminder, reminder, context)),
  });
}
