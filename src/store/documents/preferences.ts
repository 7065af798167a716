import { z } from 'zod/v3';
import {
  calendarDateSchema,
  instantSchema,
  methodSchema,
  timeOfDaySchema,
} from '../../domain/records';
import { LANGUAGES } from '../../i18n/languages';

/** Settings of this device. They do not sync. */
export const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  /** Null follows the phone's language. */
  language: z.enum(LANGUAGES).nullable().default(null),
  homeLayout: z.enum(['grid', 'list']).default('grid'),
  lastMethod: methodSchema.default('water'),
  defaultReminderTime: timeOfDaySchema.default('09:00'),
  areNotificationsEnabled: z.boolean().default(true),
  hasRequestedNotificationPermission: z.boolean().default(false),
  /** The date on which a holiday pause ends. */
  remindersResumeDate: calendarDateSchema.nullable().default(null),
  lastBackupAt: instantSchema.nullable().default(null),
  /** The quarantine incident count at which the user dismissed the warning. */
  dismissedQuarantineCount: z.number().default(0),
});

export type Preferences = z.infer<typeof preferencesSchema>;
