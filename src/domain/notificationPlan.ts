import { addCalendarDays, toInstant, type CalendarDate, type TimeOfDay } from './calendar';
import { groupTasks, listDates, type Task } from './tasks';

/** iOS keeps 64 pending notifications, and Notifee documents 50 for Android. */
export const MAX_PENDING_COUNT = 50;
/** More tasks than this at one minute become one summary. */
const MAX_SIMULTANEOUS_COUNT = 3;
const OVERDUE_SUMMARY_DAY_COUNT = 3;

export type PlannedNotification = { id: string; at: number } & (
  { type: 'task'; task: Task } | { type: 'due_summary' | 'overdue_summary'; tasks: readonly Task[] }
);

export function getTaskNotificationId({ reminder, dueDate }: Task): string {
  return `task/${reminder.id}/${dueDate}T${reminder.timeOfDay}`;
}

export function getOverdueSummaryId(date: CalendarDate): string {
  return `overdue/${date}`;
}

function planDueNotifications(tasks: readonly Task[]): PlannedNotification[] {
  const tasksByInstant = groupTasks(tasks, task =>
    toInstant(task.dueDate, task.reminder.timeOfDay),
  );
  return [...tasksByInstant].flatMap(([at, group]): PlannedNotification[] =>
    group.length > MAX_SIMULTANEOUS_COUNT
      ? [{ type: 'due_summary', id: `due/${at}`, at, tasks: group }]
      : group.map(task => ({ type: 'task', id: getTaskNotificationId(task), at, task })),
  );
}

/** Planned in advance for every task, since the app may not run again before they are due. */
function planOverdueSummaries(tasks: readonly Task[], timeOfDay: TimeOfDay): PlannedNotification[] {
  const dueDates = new Set(tasks.map(task => task.dueDate));
  const summaryDates = new Set<CalendarDate>(
    [...dueDates].flatMap(date => listDates(addCalendarDays(date, 1), OVERDUE_SUMMARY_DAY_COUNT)),
  );
  return [...summaryDates].map(date => ({
    type: 'overdue_summary',
    id: getOverdueSummaryId(date),
    at: toInstant(date, timeOfDay),
    tasks: tasks.filter(task => task.dueDate < date),
  }));
}

/** Returns the notifications that should be pending at `now`, soonest first. */
export function planNotifications(
  tasks: readonly Task[],
  now: number,
  overdueSummaryTime: TimeOfDay,
): PlannedNotification[] {
  return [...planDueNotifications(tasks), ...planOverdueSummaries(tasks, overdueSummaryTime)]
    .filter(({ at }) => at > now)
    .sort((first, second) => first.at - second.at)
    .slice(0, MAX_PENDING_COUNT);
}
