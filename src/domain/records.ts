import { z } from 'zod/v3';

export const METHODS = [
  'water',
  'soil',
  'sphagnum',
  'perlite',
  'leca',
  'air_layer',
  'division',
] as const;
export const STAGES = [1, 2, 3, 4, 5, 6, 7, 8] as const;
export const OUTCOMES = ['none', 'potted', 'failed', 'given'] as const;
export const FAILURE_REASONS = ['rot', 'dried_out', 'no_roots', 'mold', 'pests', 'other'] as const;
export const REMINDER_KINDS = ['water_change', 'root_check', 'custom'] as const;
export const EVENT_TYPES = [
  'water_change',
  'root_check',
  'first_roots',
  'new_leaf',
  'ready_to_pot',
  'potted',
  'stage_change',
  'method_change',
  'photo',
  'note',
  'custom',
] as const;

export type Method = (typeof METHODS)[number];
export type Stage = (typeof STAGES)[number];
export type Outcome = (typeof OUTCOMES)[number];
export type FailureReason = (typeof FAILURE_REASONS)[number];
export type ReminderKind = (typeof REMINDER_KINDS)[number];
export type EventType = (typeof EVENT_TYPES)[number];
export type PhotoSyncState = 'local' | 'uploading' | 'synced' | 'failed';

/** Lengths count UTF-16 code units, as `String.length` and the Firestore rules do. */
export const LIMITS = {
  nameLength: 60,
  noteLength: 500,
  reminderTitleLength: 40,
  quantity: 999,
  intervalDays: 60,
} as const;

const MAX_INSTANT = Date.UTC(9999, 11, 31);

export const idSchema = z.string().uuid();
/** Epoch milliseconds. */
export const instantSchema = z.number().int().min(0).max(MAX_INSTANT);
/** `YYYY-MM-DD`, with no time zone. */
export const calendarDateSchema = z.string().date();
/** `HH:mm`, on the 24-hour clock. */
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const methodSchema = z.enum(METHODS);
const stageSchema = z.custom<Stage>(
  value => STAGES.some(stage => stage === value),
  'Expected an integer stage from 1 to 8',
);

const nameSchema = z.string().max(LIMITS.nameLength);
const noteSchema = z.string().max(LIMITS.noteLength);

const baseRecordSchema = z.object({
  id: idSchema,
  updatedAt: instantSchema,
  updatedByDeviceId: idSchema,
  deletedAt: instantSchema.nullable(),
});

export const cuttingSchema = baseRecordSchema.extend({
  parentPlant: nameSchema.min(1),
  label: nameSchema.nullable(),
  method: methodSchema,
  startDate: calendarDateSchema,
  stage: stageSchema,
  archived: z.boolean(),
  outcome: z.enum(OUTCOMES).nullable(),
  coverPhotoId: idSchema.nullable(),
  notes: noteSchema.nullable(),
  createdAt: instantSchema,
  quantity: z.number().int().min(1).max(LIMITS.quantity),
  location: nameSchema.nullable(),
  hasRootingHormone: z.boolean(),
  failureReason: z.enum(FAILURE_REASONS).nullable(),
  archivedAt: instantSchema.nullable(),
  sourceCuttingId: idSchema.nullable(),
  splitFromCuttingId: idSchema.nullable(),
});

export const eventSchema = baseRecordSchema.extend({
  cuttingId: idSchema,
  type: z.enum(EVENT_TYPES),
  at: instantSchema,
  note: noteSchema.nullable(),
  stageTo: stageSchema.nullable(),
  photoId: idSchema.nullable(),
  reminderId: idSchema.nullable(),
  methodFrom: methodSchema.nullable(),
  methodTo: methodSchema.nullable(),
});

export const photoSchema = baseRecordSchema.extend({
  cuttingId: idSchema,
  /** File name relative to the photo directory, whose absolute path changes on iOS updates. */
  localUri: z.string().regex(/^[\w-]{1,64}\.jpg$/),
  width: z.number().int().positive(),
  height: z.number().int().positive(),
  takenAt: instantSchema,
});

export const reminderSchema = baseRecordSchema.extend({
  cuttingId: idSchema,
  kind: z.enum(REMINDER_KINDS),
  /** Empty unless `kind` is `custom`. */
  title: z.string().max(LIMITS.reminderTitleLength),
  intervalDays: z.number().int().min(1).max(LIMITS.intervalDays),
  timeOfDay: timeOfDaySchema,
  nextDueDate: calendarDateSchema,
  /** The date from which `intervalDays` counts while the reminder has no completion. */
  anchorDate: calendarDateSchema,
  paused: z.boolean(),
});

/** Upload bookkeeping that is stored with each record and never leaves the device. */
export interface LocalFields {
  /** True until the server holds this version or a newer one. */
  isDirty: boolean;
  /** When the server last confirmed a version of the record; null if it never has. */
  acknowledgedAt: number | null;
  /** When a backup restored the record; null once the server has confirmed it. */
  restoredAt: number | null;
}

export type BaseRecord = z.infer<typeof baseRecordSchema> & LocalFields;
export type Cutting = z.infer<typeof cuttingSchema> & LocalFields;
export type CuttingEvent = z.infer<typeof eventSchema> & LocalFields;
export type Photo = z.infer<typeof photoSchema> & LocalFields & { syncState: PhotoSyncState };
export type Reminder = z.infer<typeof reminderSchema> & LocalFields;

export interface RecordByCollection {
  cuttings: Cutting;
  events: CuttingEvent;
  photos: Photo;
  reminders: Reminder;
}

export const COLLECTION_NAMES = ['cuttings', 'events', 'photos', 'reminders'] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];
export type LibraryRecord = RecordByCollection[CollectionName];

/** Records grouped by collection: the result of a domain action and the unit of a write. */
export type RecordSet = { [Name in CollectionName]?: readonly RecordByCollection[Name][] };

export function isLive(record: BaseRecord): boolean {
  return record.deletedAt === null;
}
