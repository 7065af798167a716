import {
  isLive,
  type BaseRecord,
  type Cutting,
  type CuttingEvent,
  type LibraryRecord,
  type Photo,
  type RecordSet,
  type Reminder,
} from './records';

/**
 * Every record of one cutting, tombstones included, in insertion order. It is the unit of storage.
 * `cutting` is null while records have arrived from another device ahead of their cutting.
 */
export interface StoredAggregate {
  id: string;
  cutting: Cutting | null;
  events: readonly CuttingEvent[];
  photos: readonly Photo[];
  reminders: readonly Reminder[];
}

/** An aggregate whose cutting is present and not deleted. Its lists still hold tombstones. */
export interface CuttingAggregate extends StoredAggregate {
  cutting: Cutting;
}

export const CHILD_COLLECTION_NAMES = ['events', 'photos', 'reminders'] as const;
export type ChildCollectionName = (typeof CHILD_COLLECTION_NAMES)[number];

/** Returns the aggregate with `cuttingId`, or an empty one. */
export type GetAggregate = (cuttingId: string) => StoredAggregate;

export function createEmptyAggregate(id: string): StoredAggregate {
  return { id, cutting: null, events: [], photos: [], reminders: [] };
}

export function isVisible(aggregate: StoredAggregate): aggregate is CuttingAggregate {
  return aggregate.cutting !== null && isLive(aggregate.cutting);
}

export function isActive(aggregate: StoredAggregate): aggregate is CuttingAggregate {
  return isVisible(aggregate) && !aggregate.cutting.archived;
}

export function isArchived(aggregate: StoredAggregate): aggregate is CuttingAggregate {
  return isVisible(aggregate) && aggregate.cutting.archived;
}

export function isEmptyAggregate(aggregate: StoredAggregate): boolean {
  return !aggregate.cutting && CHILD_COLLECTION_NAMES.every(name => aggregate[name].length === 0);
}

export function getCuttingId(record: LibraryRecord): string {
  return 'cuttingId' in record ? record.cuttingId : record.id;
}

export function findLiveRecord<Item extends BaseRecord>(
  records: readonly Item[],
  id: string | null,
): Item | undefined {
  return records.find(record => record.id === id && isLive(record));
}

export function toRecordSet({
  cutting,
  events,
  photos,
  reminders,
}: StoredAggregate): Required<RecordSet> {
  return { cuttings: cutting ? [cutting] : [], events, photos, reminders };
}

export function mergeRecordSets(recordSets: readonly RecordSet[]): Required<RecordSet> {
  return {
    cuttings: recordSets.flatMap(recordSet => recordSet.cuttings ?? []),
    events: recordSets.flatMap(recordSet => recordSet.events ?? []),
    photos: recordSets.flatMap(recordSet => recordSet.photos ?? []),
    reminders: recordSets.flatMap(recordSet => recordSet.reminders ?? []),
  };
}

/** Existing records keep their indexes and new ones are appended, so storage pages stay stable. */
function upsertRecords<Item extends BaseRecord>(
  records: readonly Item[],
  updates: readonly Item[] = [],
): readonly Item[] {
  if (updates.length === 0) {
    return records;
  }
  const updateById = new Map(updates.map(update => [update.id, update]));
  const updatedRecords = records.map(record => {
    const update = updateById.get(record.id);
    updateById.delete(record.id);
    return update ?? record;
  });
  return updatedRecords.concat([...updateById.values()]);
}

/** Inserts or replaces records by id. Every record in `recordSet` must belong to `aggregate`. */
export function applyToAggregate(
  aggregate: StoredAggregate,
  recordSet: RecordSet,
): StoredAggregate {
  return {
    id: aggregate.id,
    cutting: recordSet.cuttings?.at(-1) ?? aggregate.cutting,
    events: upsertRecords(aggregate.events, recordSet.events),
    photos: upsertRecords(aggregate.photos, recordSet.photos),
    reminders: upsertRecords(aggregate.reminders, recordSet.reminders),
  };
}

function groupByCutting(recordSet: RecordSet): Map<string, Required<RecordSet>> {
  type Group = {
    cuttings: Cutting[];
    events: CuttingEvent[];
    photos: Photo[];
    reminders: Reminder[];
  };
  const groupById = new Map<string, Group>();

  function getGroup(cuttingId: string): Group {
    const group = groupById.get(cuttingId) ?? {
      cuttings: [],
      events: [],
      photos: [],
      reminders: [],
    };
    groupById.set(cuttingId, group);
    return group;
  }

  recordSet.cuttings?.forEach(cutting => getGroup(cutting.id).cuttings.push(cutting));
  recordSet.events?.forEach(event => getGroup(event.cuttingId).events.push(event));
  recordSet.photos?.forEach(photo => getGroup(photo.cuttingId).photos.push(photo));
  recordSet.reminders?.forEach(reminder => getGroup(reminder.cuttingId).reminders.push(reminder));
  return groupById;
}

/** Returns the next version of each aggregate that `recordSet` touches. */
export function applyRecordSet(
  recordSet: RecordSet,
  getAggregate: GetAggregate,
): StoredAggregate[] {
  return [...groupByCutting(recordSet)].map(([cuttingId, group]) =>
    applyToAggregate(getAggregate(cuttingId), group),
  );
}
