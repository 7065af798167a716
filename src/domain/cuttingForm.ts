import { z } from 'zod/v3';
import { toCalendarDate, type CalendarDate } from './calendar';
import type { CuttingDetails } from './cuttingActions';
import { calendarDateSchema, LIMITS, methodSchema, type Cutting, type Method } from './records';
import { toOptionalText } from './text';

/** The form's input before validation. */
export const cuttingFormValuesSchema = z.object({
  parentPlant: z.string(),
  method: methodSchema,
  startDate: calendarDateSchema,
  /** Whether saving sets up the default reminders of `method`. */
  hasDefaultReminders: z.boolean(),
  label: z.string(),
  notes: z.string(),
  /** NaN while the input is empty, which JSON stores as null. */
  quantity: z.number().catch(NaN),
  location: z.string(),
  hasRootingHormone: z.boolean(),
});

export type CuttingFormValues = z.output<typeof cuttingFormValuesSchema>;
export type CuttingFormResult = CuttingDetails & Pick<CuttingFormValues, 'hasDefaultReminders'>;

export type CuttingFormMessages = Record<
  'nameRequired' | 'nameTooLong' | 'noteTooLong' | 'startDateTooLate' | 'quantityOutOfRange',
  string
>;

export function createCuttingFormSchema(
  latestStartDate: CalendarDate,
  messages: CuttingFormMessages,
): z.ZodType<CuttingFormResult, z.ZodTypeDef, CuttingFormValues> {
  const nameSchema = z.string().trim().max(LIMITS.nameLength, messages.nameTooLong);
  const noteSchema = z.string().trim().max(LIMITS.noteLength, messages.noteTooLong);
  return cuttingFormValuesSchema.extend({
    parentPlant: nameSchema.min(1, messages.nameRequired),
    startDate: calendarDateSchema.refine(
      startDate => startDate <= latestStartDate,
      messages.startDateTooLate,
    ),
    label: nameSchema.transform(toOptionalText),
    notes: noteSchema.transform(toOptionalText),
    quantity: z
      .number({ message: messages.quantityOutOfRange })
      .min(1, messages.quantityOutOfRange)
      .max(LIMITS.quantity, messages.quantityOutOfRange),
    location: nameSchema.transform(toOptionalText),
  });
}

/**
 * Returns today, or the end date of an archived cutting. A stored `startDate` stays valid even when
 * a time zone change has moved it past that date.
 */
export function getLatestStartDate(cutting: Cutting, today: CalendarDate): CalendarDate {
  const endDate = cutting.archivedAt === null ? today : toCalendarDate(cutting.archivedAt);
  return cutting.startDate > endDate ? cutting.startDate : endDate;
}

export function createBlankValues(method: Method, today: CalendarDate): CuttingFormValues {
  return {
    parentPlant: '',
    method,
    startDate: today,
    hasDefaultReminders: true,
    label: '',
    notes: '',
    quantity: 1,
    location: '',
    hasRootingHormone: false,
  };
}

/** Copies the plant and its setup. The label, note and quantity describe only `source`. */
export function createValuesFromSource(source: Cutting, today: CalendarDate): CuttingFormValues {
  return {
    ...createBlankValues(source.method, today),
    parentPlant: source.parentPlant,
    location: source.location ?? '',
    hasRootingHormone: source.hasRootingHormone,
  };
}

export function toFormValues(cutting: Cutting, hasDefaultReminders: boolean): CuttingFormValues {
  return {
    ...createValuesFromSource(cutting, cutting.startDate),
    hasDefaultReminders,
    label: cutting.label ?? '',
    notes: cutting.notes ?? '',
    quantity: cutting.quantity,
  };
}

/** Returns the fields of `details` that differ from `original`, the cutting as the form opened it. */
export function getChangedDetails(
  original: Cutting,
  details: CuttingDetails,
): Partial<CuttingDetails> {
  const originalValues = new Map<string, unknown>(Object.entries(original));
  return Object.fromEntries(
    Object.entries(details).filter(([field, value]) => value !== originalValues.get(field)),
  );
}
