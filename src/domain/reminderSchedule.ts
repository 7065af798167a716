import { addCalendarDays, toCalendarDate, toInstant, type CalendarDate } from './calendar';
import { getHistory } from './events';
import { isLive, type CuttingEvent, type Reminder } from './records';

export type DueStatus = 'overdue' | 'today' | 'upcoming';

/** Returns the due instant in the current time zone, so the hour survives travel and daylight saving. */
export function getNextDue(reminder: Reminder): number {
  return toInstant(reminder.nextDueDate, reminder.timeOfDay);
}

export function getDueStatus(reminder: Reminder, today: CalendarDate): DueStatus {
  if (reminder.nextDueDate === today) {
    return 'today';
  }
  return reminder.nextDueDate < today ? 'overdue' : 'upcoming';
}

export function isDue(reminder: Reminder, today: CalendarDate): boolean {
  return reminder.nextDueDate <= today;
}

export function isScheduled(reminder: Reminder): boolean {
  return isLive(reminder) && !reminder.paused;
}

/** A string whose lexicographic order is the order of due times. */
function getDueSortKey(reminder: Reminder): string {
  return reminder.nextDueDate + reminder.timeOfDay;
}

export function compareByDueTime(first: Reminder, second: Reminder): number {
  const [firstKey, secondKey] = [getDueSortKey(first), getDueSortKey(second)];
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}

/** Returns the live, unpaused reminder that is due first. */
export function findNextReminder(reminders: readonly Reminder[]): Reminder | undefined {
  return reminders.filter(isScheduled).sort(compareByDueTime)[0];
}

export function findLastCompletion(
  reminder: Reminder,
  events: readonly CuttingEvent[],
): CuttingEvent | undefined {
  return getHistory(events.filter(event => event.reminderId === reminder.id)).at(-1);
}

/** Sets the due date one interval after the last completion in `events`, or after `anchorDate`. */
export function recomputeDueDate(reminder: Reminder, events: readonly CuttingEvent[]): Reminder {
  const lastCompletion = findLastCompletion(reminder, events);
  const baseDate = lastCompletion ? toCalendarDate(lastCompletion.at) : reminder.anchorDate;
  return { ...reminder, nextDueDate: addCalendarDays(baseDate, reminder.intervalDays) };
}

/** Moves a past due date to `today`, so that time spent paused or archived is not overdue. */
export function clampDueDate(reminder: Reminder, today: CalendarDate): Reminder {
  return reminder.nextDueDate < today ? { ...reminder, nextDueDate: today } : reminder;
}
