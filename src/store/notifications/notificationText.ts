import type { PlannedNotification } from '../../domain/notificationPlan';
import { REMINDER_KINDS } from '../../domain/records';
import type { Task } from '../../domain/tasks';
import { i18n } from '../../i18n/i18n';
import { getCuttingName, getCuttingQualifier, getTaskName, joinLabels } from '../../i18n/labels';
import type { LocalNotification, NotificationLabels } from '../../services/Notifier';

export function getNotificationLabels(): NotificationLabels {
  return {
    channelName: i18n.t('reminders:notification.channelName'),
    done: i18n.t('reminders:notification.done'),
    snooze: i18n.t('reminders:notification.snooze'),
  };
}

/** "9 water changes, 4 root checks". */
export function describeTaskCounts(tasks: readonly Task[]): string {
  return REMINDER_KINDS.flatMap(kind => {
    const count = tasks.filter(task => task.reminder.kind === kind).length;
    return count > 0 ? [i18n.t(`reminders:kindCount.${kind}`, { count })] : [];
  }).join(i18n.t('reminders:listSeparator'));
}

export function toLocalNotification(planned: PlannedNotification): LocalNotification {
  const { id, at } = planned;
  if (planned.type !== 'task') {
    const title = i18n.t(`reminders:notification.${planned.type}`, { count: planned.tasks.length });
    return { id, at, title, body: describeTaskCounts(planned.tasks), target: null };
  }
  const { cutting, reminder, dueDate } = planned.task;
  return {
    id,
    at,
    title: i18n.t('reminders:taskWithName', {
      task: getTaskName(i18n.t, reminder),
      name: getCuttingName(i18n.t, cutting),
    }),
    body: joinLabels(
      getCuttingQualifier(cutting),
      i18n.t('interval', { count: reminder.intervalDays }),
    ),
    target: { cuttingId: cutting.id, reminderId: reminder.id, dueDate },
  };
}
