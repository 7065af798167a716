import { countDaysBetween, type CalendarDate } from '../../domain/calendar';
import {
  getLocationKey,
  getTasksOnDate,
  groupTasks,
  listDates,
  type Task,
} from '../../domain/tasks';
import type { Formatters } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { getCuttingName, getTaskName, joinLabels } from '../../i18n/labels';

export interface CareDay {
  date: CalendarDate;
  tasks: Task[];
}

/** Returns each recurrence from `today` to the day before `resumeDate`, ignoring the pause itself. */
export function getCareDays(
  tasks: readonly Task[],
  today: CalendarDate,
  resumeDate: CalendarDate,
): CareDay[] {
  const unpausedTasks = tasks.map(task => ({ ...task, dueDate: task.reminder.nextDueDate }));
  return listDates(today, countDaysBetween(today, resumeDate))
    .map(date => ({ date, tasks: getTasksOnDate(unpausedTasks, date, today) }))
    .filter(day => day.tasks.length > 0);
}

function formatTask({ cutting, reminder }: Task): string {
  const name = joinLabels(getCuttingName(i18n.t, cutting), cutting.label);
  return `- ${i18n.t('reminders:taskWithName', { task: getTaskName(i18n.t, reminder), name })}`;
}

/** Tasks without a location come first, directly under the date. */
function formatTasksByLocation(tasks: readonly Task[]): string[] {
  return [...groupTasks(tasks, getLocationKey)]
    .sort(([firstKey], [secondKey]) => firstKey.localeCompare(secondKey))
    .flatMap(([, group]) => {
      const location = group[0]?.cutting.location;
      return [...(location ? [location] : []), ...group.map(formatTask)];
    });
}

export function formatCareList(days: readonly CareDay[], { formatDate }: Formatters): string {
  const paragraphs = days.map(({ date, tasks }) =>
    [formatDate(date, 'full'), ...formatTasksByLocation(tasks)].join('\n'),
  );
  return [i18n.t('reminders:holiday.careListTitle'), ...paragraphs].join('\n\n');
}
