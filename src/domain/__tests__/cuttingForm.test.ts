import {
  createBlankValues,
  createCuttingFormSchema,
  cuttingFormValuesSchema,
  getLatestStartDate,
  type CuttingFormValues,
} from '../cuttingForm';
import { buildCutting, createArchiveStep, TODAY } from '../../../dev/testing/sampleCuttings';

const schema = createCuttingFormSchema(TODAY, {
  nameRequired: 'nameRequired',
  nameTooLong: 'nameTooLong',
  noteTooLong: 'noteTooLong',
  startDateTooLate: 'startDateTooLate',
  quantityOutOfRange: 'quantityOutOfRange',
});
const VALID_VALUES = { ...createBlankValues('water', TODAY), parentPlant: 'Pothos' };

describe('createCuttingFormSchema', () => {
  it('trims text and turns blank optional text into null', () => {
    const result = schema.parse({
      ...VALID_VALUES,
      parentPlant: ' Pothos ',
      label: ' ',
      notes: '\n',
    });

    expect(result).toMatchObject({
      parentPlant: 'Pothos',
      label: null,
      notes: null,
      location: null,
    });
  });

  it('accepts values at the limits', () => {
    const values = { parentPlant: 'a'.repeat(60), notes: 'a'.repeat(500), quantity: 999 };

    expect(schema.parse({ ...VALID_VALUES, ...values })).toMatchObject(values);
  });

  it.each<[string, Partial<CuttingFormValues>, string]>([
    ['a blank name', { parentPlant: ' \u3000' }, 'nameRequired'],
    ['a 61-character name', { parentPlant: 'a'.repeat(61) }, 'nameTooLong'],
    ['a 61-character label', { label: 'a'.repeat(61) }, 'nameTooLong'],
    ['a 61-character location', { location: 'a'.repeat(61) }, 'nameTooLong'],
    ['a 501-character note', { notes: 'a'.repeat(501) }, 'noteTooLong'],
    ['a start date after latestStartDate', { startDate: '2027-03-02' }, 'startDateTooLate'],
    ['an empty quantity', { quantity: NaN }, 'quantityOutOfRange'],
    ['a quantity of 0', { quantity: 0 }, 'quantityOutOfRange'],
    ['a quantity of 1,000', { quantity: 1000 }, 'quantityOutOfRange'],
  ])('refuses %s', (_description, values, expectedMessage) => {
    const { error } = schema.safeParse({ ...VALID_VALUES, ...values });

    expect(error?.issues).toMatchObject([{ path: Object.keys(values), message: expectedMessage }]);
  });
});

it('restores an empty quantity from JSON', () => {
  const values = { ...VALID_VALUES, quantity: NaN };

  expect(cuttingFormValuesSchema.parse(JSON.parse(JSON.stringify(values)))).toEqual(values);
});

describe('getLatestStartDate', () => {
  it('is today for an active cutting', () => {
    expect(getLatestStartDate(buildCutting({}).cutting, TODAY)).toBe(TODAY);
  });

  it('is the end date of an archived cutting', () => {
    const { cutting } = buildCutting({}, createArchiveStep('failed'));

    expect(getLatestStartDate(cutting, TODAY)).toBe('2027-01-28');
  });

  it('is the stored start date when a time zone change has put it after today', () => {
    expect(getLatestStartDate(buildCutting({ currentDay: 1 }).cutting, '2027-02-28')).toBe(TODAY);
  });
});
