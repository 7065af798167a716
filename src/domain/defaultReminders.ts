import type { CuttingAggregate } from './aggregate';
import { addCalendarDays, toCalendarDate, type TimeOfDay } from './calendar';
import { isLive, type Method, type RecordSet, type Reminder } from './records';
import { recomputeDueDate } from './reminderSchedule';
import { createBaseRecord, toTombstone, type ActionContext } from './versioning';

export type ReminderTemplate = Pick<Reminder, 'kind' | 'title' | 'intervalDays'>;

/** Stored titles of the built-in custom tasks. They are translated for display only. */
export const PRESET_TITLES = { checkMoisture: 'Check moisture', checkMoss: 'Check moss' } as const;

const WEEKLY_ROOT_CHECK: ReminderTemplate = { kind: 'root_check', title: '', intervalDays: 7 };
const MOISTURE_CHECK: ReminderTemplate = {
  kind: 'custom',
  title: PRESET_TITLES.checkMoisture,
  intervalDays: 3,
};

export const DEFAULT_REMINDERS: Record<Method, readonly ReminderTemplate[]> = {
  water: [{ kind: 'water_change', title: '', intervalDays: 5 }, WEEKLY_ROOT_CHECK],
  soil: [MOISTURE_CHECK, WEEKLY_ROOT_CHECK],
  sphagnum: [MOISTURE_CHECK, WEEKLY_ROOT_CHECK],
  perlite: [MOISTURE_CHECK, WEEKLY_ROOT_CHECK],
  leca: [{ kind: 'water_change', title: '', intervalDays: 7 }, WEEKLY_ROOT_CHECK],
  air_layer: [
    { kind: 'custom', title: PRESET_TITLES.checkMoss, intervalDays: 7 },
    { kind: 'root_check', title: '', intervalDays: 14 },
  ],
  division: [MOISTURE_CHECK],
};

function isSameTask(first: ReminderTemplate, second: ReminderTemplate): boolean {
  return first.kind === second.kind && first.title === second.title;
}

/** True for a task that some method has by default, as opposed to one that the user named. */
function isBuiltInTask(reminder: ReminderTemplate): boolean {
  return Object.values(DEFAULT_REMINDERS)
    .flat()
    .some(template => isSameTask(template, reminder));
}

/** The first interval counts from today. */
export function createReminder(
  fields: ReminderTemplate & Pick<Reminder, 'cuttingId' | 'timeOfDay'>,
  context: ActionContext,
): Reminder {
  const anchorDate = toCalendarDate(context.now);
  return {
    ...createBaseRecord(context),
    ...fields,
    anchorDate,
    nextDueDate: addCalendarDays(anchorDate, fields.intervalDays),
    paused: false,
  };
}

/** Replaces the built-in tasks with those of the cutting's method, and keeps the user's own. */
export function applyDefaultReminders(
  { cutting, events, reminders }: CuttingAggregate,
  timeOfDay: TimeOfDay,
  context: ActionContext,
): RecordSet {
  const builtInReminders = reminders.filter(isLive).filter(isBuiltInTask);
  const nextReminders = DEFAULT_REMINDERS[cutting.method].map(template => {
    const existingReminder = builtInReminders.find(reminder => isSameTask(reminder, template));
    return existingReminder
      ? recomputeDueDate({ ...existingReminder, ...template, paused: false }, events)
      : createReminder({ ...template, cuttingId: cutting.id, timeOfDay }, context);
  });
  const obsoleteReminders = builtInReminders
    .filter(reminder => !nextReminders.some(({ id }) => id === reminder.id))
    .map(reminder => toTombstone(reminder, context));
  return { reminders: [...nextReminders, ...obsoleteReminders] };
}
