import { findLiveRecord, type CuttingAggregate } from './aggregate';
import { addCalendarDays, toCalendarDate, type CalendarDate } from './calendar';
import { createReminder } from './defaultReminders';
import { completeReminder, type Completion } from './eventActions';
import type { RecordSet, Reminder } from './records';
import { clampDueDate, isScheduled, recomputeDueDate } from './reminderSchedule';
import { isCompletedToday } from './tasks';
import { toTombstone, type ActionContext } from './versioning';

/** The fields that the reminder form edits. */
export type ReminderDetails = Pick<Reminder, 'kind' | 'title' | 'intervalDays' | 'timeOfDay'>;

function updateReminder(
  { reminders }: CuttingAggregate,
  reminderId: string,
  update: (reminder: Reminder) => Reminder,
): RecordSet {
  const reminder = findLiveRecord(reminders, reminderId);
  return reminder ? { reminders: [update(reminder)] } : {};
}

/** Creates the reminder if `reminderId` is unknown, so a repeated call creates one reminder. */
export function saveReminder(
  aggregate: CuttingAggregate,
  { reminderId, details }: { reminderId: string; details: ReminderDetails },
  context: ActionContext,
): RecordSet {
  if (!aggregate.reminders.some(({ id }) => id === reminderId)) {
    const reminder = createReminder({ ...details, cuttingId: aggregate.id }, context);
    return { reminders: [{ ...reminder, id: reminderId }] };
  }
  return updateReminder(aggregate, reminderId, reminder => {
    const editedReminder = { ...reminder, ...details };
    // An unchanged interval keeps a snoozed due date.
    return details.intervalDays === reminder.intervalDays
      ? editedReminder
      : recomputeDueDate(editedReminder, aggregate.events);
  });
}

export function pauseReminder(aggregate: CuttingAggregate, reminderId: string): RecordSet {
  return updateReminder(aggregate, reminderId, reminder => ({ ...reminder, paused: true }));
}

export function resumeReminder(
  aggregate: CuttingAggregate,
  reminderId: string,
  context: ActionContext,
): RecordSet {
  return updateReminder(aggregate, reminderId, reminder =>
    clampDueDate({ ...reminder, paused: false }, toCalendarDate(context.now)),
  );
}

export function deleteReminder(
  aggregate: CuttingAggregate,
  reminderId: string,
  context: ActionContext,
): RecordSet {
  return updateReminder(aggregate, reminderId, reminder => toTombstone(reminder, context));
}

export interface Snooze extends Pick<Completion, 'reminderId' | 'dueDate'> {
  /** Counts from today, or from the due date when that is later. */
  dayCount: number;
  /** The end of a holiday pause, which also postpones the due date. */
  resumeDate: CalendarDate | null;
}

/** Postpones the next occurrence only: the interval stays and no event is logged. */
export function snoozeReminder(
  { reminders }: CuttingAggregate,
  { reminderId, dueDate, dayCount, resumeDate }: Snooze,
  context: ActionContext,
): RecordSet {
  const reminder = findLiveRecord(reminders, reminderId);
  if (reminder?.nextDueDate !== dueDate) {
    return {};
  }
  const baseDate = clampDueDate(reminder, resumeDate ?? toCalendarDate(context.now)).nextDueDate;
  return { reminders: [{ ...reminder, nextDueDate: addCalendarDays(baseDate, dayCount) }] };
}

/**
 * Completes a reminder at most once a day. The `dueDate` guard alone misses a repeated tap on an
 * upcoming task, whose due date a completion may leave unchanged.
 */
export function completeTask(
  aggregate: CuttingAggregate,
  completion: Completion,
  context: ActionContext,
): RecordSet {
  const reminder = findLiveRecord(aggregate.reminders, completion.reminderId);
  return reminder && !isCompletedToday(reminder, aggregate.events, toCalendarDate(context.now))
    ? completeReminder(aggregate, completion, context)
    : {};
}

/** Makes each reminder that fell due during a holiday pause due on `resumeDate`, not overdue. */
export function postponeMissedReminders(
  activeAggregates: readonly CuttingAggregate[],
  resumeDate: CalendarDate,
): RecordSet {
  return {
    reminders: activeAggregates
      .flatMap(({ reminders }) => reminders)
      .filter(reminder => isScheduled(reminder) && reminder.nextDueDate < resumeDate)
      .map(reminder => clampDueDate(reminder, resumeDate)),
  };
}
