/** The columns of the cutting export, in order. */
export const FIELD_COLUMN_NAMES = {
  id: 'cutting_id',
  parentPlant: 'parent_plant',
  label: 'label',
  method: 'method',
  startDate: 'start_date',
  stage: 'stage',
  archived: 'archived',
  outcome: 'outcome',
  failureReason: 'failure_reason',
  firstRootsDate: 'first_roots_date',
  endDate: 'end_date',
  quantity: 'quantity',
  location: 'location',
  hasRootingHormone: 'rooting_hormone',
  notes: 'notes',
  sourceCuttingId: 'source_cutting_id',
  splitFromCuttingId: 'split_from_cutting_id',
  createdAt: 'created_at',
} as const;

export type Field = keyof typeof FIELD_COLUMN_NAMES;
export const FIELDS = Object.keys(FIELD_COLUMN_NAMES) as Field[];

/** Columns that only the event export has. */
export const EVENT_COLUMN_NAMES = ['event_type', 'event_at'] as const;

/** The fields that the user can match to a column. The rest match only by their column name. */
export const MATCHABLE_FIELDS = [
  'parentPlant',
  'startDate',
  'method',
  'label',
  'stage',
  'outcome',
  'firstRootsDate',
  'endDate',
  'archived',
  'failureReason',
  'quantity',
  'location',
  'hasRootingHormone',
  'notes',
] as const satisfies readonly Field[];

export type MatchableField = (typeof MATCHABLE_FIELDS)[number];

export const REQUIRED_FIELDS: readonly MatchableField[] = ['parentPlant', 'startDate'];
export const DATE_FIELDS = ['startDate', 'firstRootsDate', 'endDate'] as const;
export type DateField = (typeof DATE_FIELDS)[number];

/** The zero-based column index of each matched field. */
export type ColumnMapping = Partial<Record<Field, number>>;

export function hasRequiredFields(mapping: ColumnMapping): boolean {
  return REQUIRED_FIELDS.every(field => mapping[field] !== undefined);
}

/** Gives `columnIndex` to `field` alone. A null `columnIndex` unmatches the field. */
export function assignColumn(
  mapping: ColumnMapping,
  field: Field,
  columnIndex: number | null,
): ColumnMapping {
  const otherEntries = Object.entries(mapping).filter(
    ([otherField, otherIndex]) => otherField !== field && otherIndex !== columnIndex,
  );
  const otherFields = Object.fromEntries(otherEntries);
  return columnIndex === null ? otherFields : { ...otherFields, [field]: columnIndex };
}
