import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

import {
  toCalendarDate,
  toInstant,
  toTimeOfDay,
  type CalendarDate,
} from '../../../../domain/calendar';
import {
  FAILURE_REASONS,
  LIMITS,
  OUTCOMES,
  type Cutting,
  type CuttingEvent,
} from '../../../../domain/records';
import { toOptionalText } from '../../../../domain/text';
import type { Clock } from '../../../../services/Clock';

type Translate = TFunction<'cuttingDetail'>;

export function createNoteSchema(t: Translate, isRequired: boolean) {
  return z
    .string()
    .trim()
    .min(isRequired ? 1 : 0, t('errors.noteRequired'))
    .max(LIMITS.noteLength, t('errors.noteTooLong', { limit: LIMITS.noteLength }))
    .transform(toOptionalText);
}

export function createQuantitySchema(t: Translate, batchQuantity: number) {
  const message = t('errors.quantityRange', { limit: batchQuantity });
  return z.number({ message }).min(1, message).max(batchQuantity, message);
}

/** `storedDate` always passes, so that other fields stay editable after the start date moves. */
function createDateSchema(t: Translate, cutting: Cutting, storedDate: CalendarDate, clock: Clock) {
  return z
    .string()
    .refine(date => date === storedDate || date >= cutting.startDate, t('errors.beforeStart'))
    .refine(
      date => date === storedDate || date <= toCalendarDate(clock.getNow()),
      t('errors.futureDate'),
    );
}

export function createEventSchema(
  t: Translate,
  cutting: Cutting,
  event: CuttingEvent,
  clock: Clock,
) {
  const storedDate = toCalendarDate(event.at);
  return z
    .object({
      date: createDateSchema(t, cutting, storedDate, clock),
      time: z.string(),
      note: createNoteSchema(t, event.type === 'note'),
    })
    .transform(({ date, time, note }) => {
      // An unchanged time keeps its seconds, and with them the order of events within a minute.
      const isUnchanged = date === storedDate && time === toTimeOfDay(event.at);
      return { at: isUnchanged ? event.at : toInstant(date, time), note };
    })
    .refine(({ at }) => at === event.at || at <= clock.getNow(), {
      message: t('errors.futureTime'),
      path: ['time'],
    });
}

function createOutcomeSchema(t: Translate) {
  return z.object({
    outcome: z.enum(OUTCOMES, { message: t('errors.outcomeRequired') }),
    failureReason: z.enum(FAILURE_REASONS).nullable(),
  });
}

export function createArchiveSchema(t: Translate, cutting: Cutting) {
  return createOutcomeSchema(t).extend({ quantity: createQuantitySchema(t, cutting.quantity) });
}

export function createOutcomeCorrectionSchema(t: Translate, cutting: Cutting, clock: Clock) {
  const archivedAt = cutting.archivedAt ?? clock.getNow();
  const storedDate = toCalendarDate(archivedAt);
  return createOutcomeSchema(t)
    .extend({ endDate: createDateSchema(t, cutting, storedDate, clock) })
    .transform(({ endDate, ...details }) => ({
      ...details,
      // The end of the day sorts the outcome after that day's events.
      archivedAt:
        endDate === storedDate ? archivedAt : Math.min(toInstant(endDate, '23:59'), clock.getNow()),
    }));
}
