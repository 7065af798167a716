import fc from 'fast-check';
import { createRandom } from '../../../../dev/sampleData/random';
import type { StoredAggregate } from '../../../domain/aggregate';
import {
  EVENT_TYPES,
  FAILURE_REASONS,
  LIMITS,
  METHODS,
  OUTCOMES,
  REMINDER_KINDS,
  STAGES,
} from '../../../domain/records';

const id = fc.uuid({ version: 4 });
const instant = fc.integer({ min: 0, max: Date.UTC(2100, 0) });
const calendarDate = instant.map(value => new Date(value).toISOString().slice(0, 10));
const timeOfDay = instant.map(value => new Date(value).toISOString().slice(11, 16));
const method = fc.constantFrom(...METHODS);
const stage = fc.constantFrom(...STAGES);

/** Any code points; each takes up to two of the `maxLength` UTF-16 units. */
function createText(maxLength: number, minLength = 0) {
  return fc.string({ unit: 'binary', minLength, maxLength: maxLength / 2, size: 'max' });
}

const unknownFields = fc.dictionary(
  fc.stringMatching(/^future[A-Z][a-z]{0,8}$/),
  fc.oneof(
    createText(10),
    fc.integer(),
    fc.constant(null),
    fc.record({ values: fc.array(fc.boolean(), { maxLength: 3 }) }),
  ),
  { maxKeys: 4 },
);

function createRecord<Fields>(fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> }) {
  const baseFields = fc.record({
    updatedAt: instant,
    updatedByDeviceId: id,
    deletedAt: fc.oneof(
      { arbitrary: fc.constant(null), weight: 6 },
      { arbitrary: instant, weight: 1 },
    ),
    isDirty: fc.boolean(),
    acknowledgedAt: fc.option(instant),
    restoredAt: fc.option(instant),
  });
  return fc
    .tuple(unknownFields, baseFields, fc.record(fields))
    .map(([unknown, base, own]) => ({ ...unknown, ...base, ...own }));
}

const cutting = createRecord({
  parentPlant: createText(LIMITS.nameLength, 1),
  label: fc.option(createText(LIMITS.nameLength)),
  method,
  startDate: calendarDate,
  stage,
  archived: fc.boolean(),
  outcome: fc.option(fc.constantFrom(...OUTCOMES)),
  coverPhotoId: fc.option(id),
  notes: fc.option(createText(LIMITS.noteLength)),
  createdAt: instant,
  quantity: fc.integer({ min: 1, max: LIMITS.quantity }),
  location: fc.option(createText(LIMITS.nameLength)),
  hasRootingHormone: fc.boolean(),
  failureReason: fc.option(fc.constantFrom(...FAILURE_REASONS)),
  archivedAt: fc.option(instant),
  sourceCuttingId: fc.option(id),
  splitFromCuttingId: fc.option(id),
});

const event = createRecord({
  type: fc.constantFrom(...EVENT_TYPES),
  at: instant,
  note: fc.option(createText(LIMITS.noteLength)),
  stageTo: fc.option(stage),
  photoId: fc.option(id),
  reminderId: fc.option(id),
  methodFrom: fc.option(method),
  methodTo: fc.option(method),
});

const photo = createRecord({
  localUri: id.map(value => `${value}.jpg`),
  width: fc.integer({ min: 1, max: 2048 }),
  height: fc.integer({ min: 1, max: 2048 }),
  takenAt: instant,
  syncState: fc.constantFrom('local', 'synced'),
});

const reminder = createRecord({
  kind: fc.constantFrom(...REMINDER_KINDS),
  title: createText(LIMITS.reminderTitleLength),
  intervalDays: fc.integer({ min: 1, max: LIMITS.intervalDays }),
  timeOfDay,
  nextDueDate: calendarDate,
  anchorDate: calendarDate,
  paused: fc.boolean(),
});

const aggregate = fc.record({
  cutting,
  events: fc.array(event, { maxLength: 80, size: 'max' }),
  photos: fc.array(photo, { maxLength: 3 }),
  reminders: fc.array(reminder, { maxLength: 3 }),
});

/** Libraries with any valid field values, tombstones and unknown fields. */
export const libraryArbitrary = fc.array(aggregate, { maxLength: 6 }).map(aggregates => {
  const { createId } = createRandom(1);
  return aggregates.map(({ cutting, events, photos, reminders }): StoredAggregate => {
    const cuttingId = createId();
    const addIds = <Fields>(fields: Fields) => ({ ...fields, id: createId(), cuttingId });
    return {
      id: cuttingId,
      cutting: { ...cutting, id: cuttingId },
      events: events.map(addIds),
      photos: photos.map(addIds),
      reminders: reminders.map(addIds),
    };
  });
});
