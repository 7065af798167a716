import { z } from 'zod/v3';
import type { CuttingAggregate } from './aggregate';
import { BackupError } from './backupError';
import { assertWithinLimit, BACKUP_LIMITS, parseJson } from './backupFormat';
import { PORTABLE_SCHEMAS, toPortableRecord, type PortableRecord } from './portableRecords';
import {
  COLLECTION_NAMES,
  cuttingSchema,
  eventSchema,
  isLive,
  photoSchema,
  reminderSchema,
  type CollectionName,
} from './records';
import { DEVICE_LOCAL_FIELDS, MAX_UNKNOWN_FIELD_COUNT } from './serverContract';

/** The content of one record file. */
export type RecordFile = { [Name in CollectionName]: PortableRecord<Name>[] };

/** One cutting of a backup with its records. */
export interface BackupAggregate extends Omit<RecordFile, 'cuttings'> {
  cutting: PortableRecord<'cuttings'>;
}

const KNOWN_FIELDS = {
  cuttings: cuttingSchema.shape,
  events: eventSchema.shape,
  photos: photoSchema.shape,
  reminders: reminderSchema.shape,
};

const EXCLUDED_FIELDS = new Set<string>([...DEVICE_LOCAL_FIELDS, 'syncedAt', 'expiresAt']);

const recordListSchema = z.array(z.unknown());
const recordFileSchema = z.object({
  cuttings: recordListSchema,
  events: recordListSchema,
  photos: recordListSchema,
  reminders: recordListSchema,
});

function createRecordFile(): RecordFile {
  return { cuttings: [], events: [], photos: [], reminders: [] };
}

function countRecords(file: Record<CollectionName, readonly unknown[]>): number {
  return COLLECTION_NAMES.reduce((count, name) => count + file[name].length, 0);
}

/** Yields the live records in order, each cutting no later than its records. */
export function* generateRecordFiles(
  aggregates: readonly CuttingAggregate[],
): Generator<RecordFile> {
  let file = createRecordFile();
  let recordCount = 0;
  for (const aggregate of aggregates) {
    for (const name of COLLECTION_NAMES) {
      for (const record of name === 'cuttings' ? [aggregate.cutting] : aggregate[name]) {
        if (!isLive(record)) {
          continue;
        }
        (file[name] as object[]).push(toPortableRecord(record));
        recordCount += 1;
        if (recordCount === BACKUP_LIMITS.recordsPerFile) {
          yield file;
          file = createRecordFile();
          recordCount = 0;
        }
      }
    }
  }
  if (recordCount > 0) {
    yield file;
  }
}

/** Keeps unknown fields within what storage and the server accept, and drops another device's. */
function parseRecord<Name extends CollectionName>(
  collection: Name,
  value: unknown,
): PortableRecord<Name> {
  const result = PORTABLE_SCHEMAS[collection].safeParse(value);
  if (!result.success) {
    throw new BackupError('damaged', `Invalid record in ${collection}: ${result.error.message}`);
  }
  const record = result.data;
  if (record.deletedAt !== null) {
    throw new BackupError('damaged', `Record ${record.id} in ${collection} is a tombstone`);
  }
  const unknownNames = Object.keys(record).filter(
    name => !Object.hasOwn(KNOWN_FIELDS[collection], name),
  );
  if (unknownNames.length === 0) {
    return record;
  }

  const fields = Object.entries(record).filter(([name]) => !EXCLUDED_FIELDS.has(name));
  const unknownFields = fields.filter(([name]) => unknownNames.includes(name));
  if (unknownFields.length > MAX_UNKNOWN_FIELD_COUNT) {
    throw new BackupError('too_large', `Record ${record.id} has too many unknown fields`);
  }
  assertWithinLimit('unknownFieldsLength', JSON.stringify(unknownFields).length);
  return Object.fromEntries(fields) as PortableRecord<Name>;
}

export function parseRecordFile(text: string): RecordFile {
  const result = recordFileSchema.safeParse(parseJson(text));
  if (!result.success) {
    throw new BackupError('damaged', `Invalid record file: ${result.error.message}`);
  }
  const { cuttings, events, photos, reminders } = result.data;
  assertWithinLimit('recordsPerFile', countRecords(result.data));
  return {
    cuttings: cuttings.map(value => parseRecord('cuttings', value)),
    events: events.map(value => parseRecord('events', value)),
    photos: photos.map(value => parseRecord('photos', value)),
    reminders: reminders.map(value => parseRecord('reminders', value)),
  };
}

/** Groups the records of consecutive files by cutting, and rejects duplicates and orphans. */
export class BackupAggregateCollector {
  private readonly aggregateById = new Map<string, BackupAggregate>();
  private readonly recordIds = new Set<string>();

  addFile({ cuttings, events, photos, reminders }: RecordFile): void {
    for (const { id } of [...cuttings, ...events, ...photos, ...reminders]) {
      if (this.recordIds.has(id)) {
        throw new BackupError('damaged', `Record id ${id} occurs twice`);
      }
      this.recordIds.add(id);
    }
    for (const cutting of cuttings) {
      this.aggregateById.set(cutting.id, { cutting, events: [], photos: [], reminders: [] });
    }
    events.forEach(event => this.getAggregate(event.cuttingId).events.push(event));
    photos.forEach(photo => this.getAggregate(photo.cuttingId).photos.push(photo));
    reminders.forEach(reminder => this.getAggregate(reminder.cuttingId).reminders.push(reminder));
  }

  getAggregates(): BackupAggregate[] {
    return [...this.aggregateById.values()];
  }

  private getAggregate(cuttingId: string): BackupAggregate {
    const aggregate = this.aggregateById.get(cuttingId);
    if (!aggregate) {
      throw new BackupError('damaged', `A record refers to missing cutting ${cuttingId}`);
    }
    return aggregate;
  }
}
