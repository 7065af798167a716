import type { z } from 'zod/v3';
import {
  cuttingSchema,
  eventSchema,
  photoSchema,
  reminderSchema,
  type CollectionName,
  type LibraryRecord,
  type LocalFields,
  type PhotoSyncState,
  type RecordByCollection,
} from './records';

type DeviceFieldName = keyof LocalFields | 'syncState';

/** A record as it travels to Firestore or a backup: without the fields that belong to one device. */
export type PortableRecord<Name extends CollectionName = CollectionName> = {
  [Key in Name]: Omit<RecordByCollection[Key], DeviceFieldName>;
}[Name];

/** These schemas keep unknown fields, so that a newer version's data survives a round trip. */
export const PORTABLE_SCHEMAS: {
  [Name in CollectionName]: z.ZodType<PortableRecord<Name>, z.ZodTypeDef, unknown>;
} = {
  cuttings: cuttingSchema.passthrough(),
  events: eventSchema.passthrough(),
  photos: photoSchema.passthrough(),
  reminders: reminderSchema.passthrough(),
};

export function toPortableRecord<Item extends LibraryRecord>(
  record: Item,
): Omit<Item, DeviceFieldName> {
  const fields: Item & { syncState?: unknown } = record;
  const { isDirty, acknowledgedAt, restoredAt, syncState, ...portableFields } = fields;
  return portableFields as Omit<Item, DeviceFieldName>;
}

/** Adds this device's fields to a record from outside, replacing any that it arrived with. */
export function toLocalRecord<Name extends CollectionName>(
  collection: Name,
  record: PortableRecord<Name>,
  localFields: LocalFields,
  syncState: PhotoSyncState = 'local',
): RecordByCollection[Name] {
  const photoFields = collection === 'photos' ? { syncState } : {};
  return { ...record, ...localFields, ...photoFields } as RecordByCollection[Name];
}
