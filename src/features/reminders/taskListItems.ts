import type { CalendarDate } from '../../domain/calendar';
import type { Reminder } from '../../domain/records';
import { getDueStatus } from '../../domain/reminderSchedule';
import { getTasksOnDate, groupTasks, sortTasks, type Task } from '../../domain/tasks';

export const TASK_VIEWS = ['all', 'overdue', 'today', 'upcoming'] as const;
export type TaskView = (typeof TASK_VIEWS)[number];

/** The date under which a task was listed when it was completed, by reminder id. */
export type PinnedDates = ReadonlyMap<string, CalendarDate>;

export interface HeaderItem {
  type: 'header';
  key: string;
  /** Today for the section that also holds the overdue tasks. */
  date: CalendarDate;
  /** The tasks of the section that are due and not yet completed. */
  dueTasks: Task[];
}

export interface TaskItem {
  type: 'task';
  key: string;
  task: Task;
  /** `recurrence` is a later occurrence in the calendar, which cannot be completed yet. */
  status: 'open' | 'completed' | 'recurrence';
}

export type TaskListItem = HeaderItem | TaskItem;

/** Returns `tasks` with each completed one back on its pinned date, so that no row moves. */
export function applyPinnedDates(
  tasks: readonly Task[],
  pinnedDates: PinnedDates,
  isCompleted: (reminder: Reminder) => boolean,
): { tasks: Task[]; completedIds: ReadonlySet<string> } {
  const completedIds = new Set<string>();
  const pinnedTasks = tasks.map(task => {
    const pinnedDate = pinnedDates.get(task.reminder.id);
    if (!pinnedDate || !isCompleted(task.reminder)) {
      return task;
    }
    completedIds.add(task.reminder.id);
    return { ...task, dueDate: pinnedDate };
  });
  return { tasks: completedIds.size > 0 ? sortTasks(pinnedTasks) : pinnedTasks, completedIds };
}

function getSectionDate({ dueDate }: Task, today: CalendarDate): CalendarDate {
  return dueDate < today ? today : dueDate;
}

function buildSection(
  date: CalendarDate,
  tasks: readonly Task[],
  completedIds: ReadonlySet<string>,
  today: CalendarDate,
): TaskListItem[] {
  function getStatus(task: Task): TaskItem['status'] {
    if (getSectionDate(task, today) !== date) {
      return 'recurrence';
    }
    return completedIds.has(task.reminder.id) ? 'completed' : 'open';
  }

  const dueTasks = date === today ? tasks.filter(task => getStatus(task) === 'open') : [];
  const taskItems = tasks.map((task): TaskItem => ({
    type: 'task',
    key: task.reminder.id,
    task,
    status: getStatus(task),
  }));
  return tasks.length > 0 ? [{ type: 'header', key: date, date, dueTasks }, ...taskItems] : [];
}

/** Groups the next occurrence of each task in `view` by day. `tasks` must be sorted. */
export function buildViewItems(
  tasks: readonly Task[],
  completedIds: ReadonlySet<string>,
  view: TaskView,
  today: CalendarDate,
): TaskListItem[] {
  const visibleTasks = tasks.filter(
    task =>
      view === 'all' ||
      getDueStatus({ ...task.reminder, nextDueDate: task.dueDate }, today) === view,
  );
  return [...groupTasks(visibleTasks, task => getSectionDate(task, today))].flatMap(
    ([date, group]) => buildSection(date, group, completedIds, today),
  );
}

/** Lists every task that occurs or recurs on `date`. */
export function buildDayItems(
  tasks: readonly Task[],
  completedIds: ReadonlySet<string>,
  date: CalendarDate,
  today: CalendarDate,
): TaskListItem[] {
  return buildSection(date, getTasksOnDate(tasks, date, today), completedIds, today);
}
