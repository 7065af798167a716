import type { CuttingAggregate } from './aggregate';
import { addCalendarDays, countDaysBetween, toCalendarDate, type CalendarDate } from './calendar';
import { getLocationKey as getCuttingLocationKey } from './cuttingSearch';
import type { Cutting, CuttingEvent, Reminder } from './records';
import { clampDueDate, findLastCompletion, isDue, isScheduled } from './reminderSchedule';

/** The next occurrence of a scheduled reminder. */
export interface Task {
  cutting: Cutting;
  reminder: Reminder;
  /** `reminder.nextDueDate`, or the end of a holiday pause when that is later. */
  dueDate: CalendarDate;
}

export function getEffectiveDueDate(
  reminder: Reminder,
  resumeDate: CalendarDate | null,
): CalendarDate {
  return (resumeDate ? clampDueDate(reminder, resumeDate) : reminder).nextDueDate;
}

/** Orders by due time. The remaining fields make the order independent of the load order. */
export function sortTasks(tasks: readonly Task[]): Task[] {
  return tasks
    .map(task => {
      const { cutting, reminder, dueDate } = task;
      return { task, key: dueDate + reminder.timeOfDay + cutting.parentPlant + reminder.id };
    })
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ task }) => task);
}

export function getTasks(
  activeAggregates: readonly CuttingAggregate[],
  resumeDate: CalendarDate | null,
): Task[] {
  return sortTasks(
    activeAggregates.flatMap(({ cutting, reminders }) =>
      reminders.filter(isScheduled).map(reminder => ({
        cutting,
        reminder,
        dueDate: getEffectiveDueDate(reminder, resumeDate),
      })),
    ),
  );
}

/** True when `reminder` was completed on `today` and has not become due again since. */
export function isCompletedToday(
  reminder: Reminder,
  events: readonly CuttingEvent[],
  today: CalendarDate,
): boolean {
  if (isDue(reminder, today)) {
    return false;
  }
  const lastCompletion = findLastCompletion(reminder, events);
  return lastCompletion !== undefined && toCalendarDate(lastCompletion.at) === today;
}

/** Groups `tasks` by key, in order of first appearance. Hermes lacks `Map.groupBy`. */
export function groupTasks<Key>(
  tasks: readonly Task[],
  getKey: (task: Task) => Key,
): Map<Key, Task[]> {
  const tasksByKey = new Map<Key, Task[]>();
  for (const task of tasks) {
    const key = getKey(task);
    const group = tasksByKey.get(key) ?? [];
    group.push(task);
    tasksByKey.set(key, group);
  }
  return tasksByKey;
}

export function getLocationKey({ cutting }: Task): string {
  return getCuttingLocationKey(cutting);
}

/**
 * Returns the tasks that occur on `date`, assuming that each is completed on time and an overdue one
 * on `today`.
 */
export function getTasksOnDate(
  tasks: readonly Task[],
  date: CalendarDate,
  today: CalendarDate,
): Task[] {
  const dayCountByFirstDate = new Map<CalendarDate, number>();
  return tasks.filter(({ dueDate, reminder }) => {
    const firstDate = dueDate < today ? today : dueDate;
    const dayCount = dayCountByFirstDate.get(firstDate) ?? countDaysBetween(firstDate, date);
    dayCountByFirstDate.set(firstDate, dayCount);
    return dayCount >= 0 && dayCount % reminder.intervalDays === 0;
  });
}

/** Returns `dayCount` consecutive dates, starting with `startDate`. */
export function listDates(startDate: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(startDate, index));
}
