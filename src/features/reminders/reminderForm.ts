import type { TFunction } from 'i18next';
import { z } from 'zod/v3';
import { LIMITS, reminderSchema } from '../../domain/records';
import type { ReminderDetails } from '../../domain/reminderActions';

/** Applies the record's own rules with user-facing messages, and drops an unused title. */
export function createReminderFormSchema(t: TFunction<'reminders'>) {
  const { kind, title, intervalDays, timeOfDay } = reminderSchema.shape;
  return z
    .object({
      kind,
      title: z.string().trim(),
      intervalDays: z.custom<number>(value => intervalDays.safeParse(value).success, {
        message: t('form.intervalOutOfRange', { max: LIMITS.intervalDays }),
        fatal: false,
      }),
      timeOfDay,
    })
    .refine(values => values.kind !== 'custom' || values.title !== '', {
      path: ['title'],
      message: t('form.titleRequired'),
    })
    .refine(values => values.kind !== 'custom' || title.safeParse(values.title).success, {
      path: ['title'],
      message: t('form.titleTooLong', { max: LIMITS.reminderTitleLength }),
    })
    .transform((values): ReminderDetails => ({
      ...values,
      title: values.kind === 'custom' ? values.title : '',
    }));
}
