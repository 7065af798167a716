import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase/firestore';
import { z } from 'zod/v3';
import {
  COLLECTION_NAMES,
  cuttingSchema,
  eventSchema,
  photoSchema,
  reminderSchema,
  STAGES,
  type CollectionName,
} from '../../../src/domain/records';
import {
  DEVICE_LOCAL_FIELDS,
  getTombstoneExpiry,
  MAX_UNKNOWN_FIELD_COUNT,
} from '../../../src/domain/serverContract';
import {
  createRecord,
  disconnectAll,
  TestAccount,
  UPDATED_AT,
  type Outcome,
} from './rulesTestSetup';

const SHAPE_BY_COLLECTION: Record<CollectionName, z.ZodRawShape> = {
  cuttings: cuttingSchema.shape,
  events: eventSchema.shape,
  photos: photoSchema.shape,
  reminders: reminderSchema.shape,
};

// Other suites cover these, since their validity depends on more than their schema.
const CONTEXT_DEPENDENT_FIELDS = ['id', 'updatedAt', 'deletedAt'];

/** `undefined` stands for an omitted field. */
const VALUES_OF_EACH_TYPE = [undefined, null, true, 1.5, '', '?', [], {}];
const FORMATTED_STRINGS = {
  uuid: [randomUUID().toUpperCase(), `${randomUUID()}0`],
  date: ['2024-02-29', '2023-02-29', '2024-04-31', '2024-13-01', '2024-1-1', '2024-01-01T00:00'],
  regex: [
    '00:00',
    '23:59',
    '24:00',
    '09:60',
    '9:00',
    'a_B-1.jpg',
    '../a.jpg',
    'a.png',
    `${'a'.repeat(64)}.jpg`,
    `${'a'.repeat(65)}.jpg`,
  ],
};

/** Derives values on both sides of each limit of `schema`, so the cases follow records.ts. */
function listBoundaryValues(schema: z.ZodTypeAny): unknown[] {
  if (schema instanceof z.ZodNullable) {
    return listBoundaryValues(schema.unwrap());
  }
  if (schema instanceof z.ZodEnum) {
    return schema.options;
  }
  if (schema instanceof z.ZodNumber) {
    return [schema.minValue, schema.maxValue].flatMap(limit =>
      limit === null ? [] : [limit - 1, limit, limit + 1],
    );
  }
  if (schema instanceof z.ZodString) {
    const { maxLength } = schema;
    if (maxLength === null) {
      return FORMATTED_STRINGS[schema.isUUID ? 'uuid' : schema.isDate ? 'date' : 'regex'];
    }
    return [
      'a'.repeat(maxLength),
      'a'.repeat(maxLength + 1),
      'é'.repeat(maxLength),
      `${'🌱'.repeat(maxLength / 2)}a`,
    ];
  }
  return [0, ...STAGES, STAGES.length + 1];
}

function createUnknownFields(fieldCount: number) {
  return Object.fromEntries(
    Array.from({ length: fieldCount }, (_, index) => [`future${index}`, index]),
  );
}

const account = new TestAccount();
beforeAll(() => account.createUserDocument());
afterAll(disconnectAll);

describe.each(COLLECTION_NAMES)('fields of %s', collectionName => {
  const fieldSchemas = Object.entries(SHAPE_BY_COLLECTION[collectionName]).filter(
    ([field]) => !CONTEXT_DEPENDENT_FIELDS.includes(field),
  );

  function writeWithValue(field: string, value: unknown): Promise<Outcome> {
    const record = createRecord(collectionName, { [field]: value });
    if (value === undefined) {
      delete record[field];
    }
    return account.writeRecord(collectionName, record);
  }

  it.each(fieldSchemas)(
    'allows the values of %s that its zod schema accepts, and no others',
    async (field, schema) => {
      const values = [...VALUES_OF_EACH_TYPE, ...listBoundaryValues(schema)];
      const outcomes = await Promise.all(
        values.map(async value => [value, await writeWithValue(field, value)]),
      );
      expect(outcomes).toEqual(
        values.map(value => [value, schema.safeParse(value).success ? 'allowed' : 'denied']),
      );
    },
  );

  it.each(DEVICE_LOCAL_FIELDS)('denies the device-local field %s', async field => {
    expect(await writeWithValue(field, null)).toBe('denied');
  });

  it.each([
    [MAX_UNKNOWN_FIELD_COUNT, 'allowed'],
    [MAX_UNKNOWN_FIELD_COUNT + 1, 'denied'],
  ])('with %i unknown fields are %s', async (fieldCount, expectedOutcome) => {
    const record = createRecord(collectionName, createUnknownFields(fieldCount));
    expect(await account.writeRecord(collectionName, record)).toBe(expectedOutcome);
  });

  it("are validated within the rules' expression limit for the retry of a full tombstone", async () => {
    const expiresAt = Timestamp.fromMillis(getTombstoneExpiry(Date.now()));
    const record = createRecord(collectionName, { deletedAt: UPDATED_AT, expiresAt });
    await account.writeRecord(collectionName, record);
    expect(await account.writeRecord(collectionName, record)).toBe('allowed');
  });

  it('denies an id that differs from the document id', async () => {
    expect(
      await account.writeRecord(collectionName, createRecord(collectionName), randomUUID()),
    ).toBe('denied');
  });

  it('denies an id that is not a UUID', async () => {
    expect(await writeWithValue('id', 'record-1')).toBe('denied');
  });

  it.each([undefined, null, -1, 1.5, '1'])('denies the updatedAt %p', async value => {
    expect(await writeWithValue('updatedAt', value)).toBe('denied');
  });
});
