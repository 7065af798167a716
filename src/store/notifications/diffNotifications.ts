import { millisecondsInHour } from 'date-fns/constants';
import { toCalendarDate } from '../../domain/calendar';
import {
  getOverdueSummaryId,
  getTaskNotificationId,
  MAX_PENDING_COUNT,
} from '../../domain/notificationPlan';
import type { Task } from '../../domain/tasks';
import type { LocalNotification } from '../../services/Notifier';

/** Android may deliver an inexact alarm up to an hour late. */
const MAX_DELIVERY_DELAY_MS = millisecondsInHour;

interface NotificationSnapshot {
  now: number;
  tasks: readonly Task[];
  planned: readonly LocalNotification[];
  pending: readonly LocalNotification[];
  delivered: readonly LocalNotification[];
  /** Also schedules the planned notifications that are already pending. */
  shouldRescheduleAll: boolean;
}

function hasSameContent(first: LocalNotification, second: LocalNotification): boolean {
  return first.at === second.at && first.title === second.title && first.body === second.body;
}

/** Returns the calls that make the system's notifications match the plan. */
export function diffNotifications(snapshot: NotificationSnapshot) {
  const { now, tasks, planned, pending, delivered, shouldRescheduleAll } = snapshot;
  const taskNotificationIds = new Set(tasks.map(getTaskNotificationId));

  /** A summary is relevant while any task that was due, or overdue, on its date is still open. */
  function isRelevant({ id, at, target }: LocalNotification): boolean {
    if (target) {
      return taskNotificationIds.has(id);
    }
    const date = toCalendarDate(at);
    const isOverdueSummary = id === getOverdueSummaryId(date);
    return tasks.some(({ dueDate }) => (isOverdueSummary ? dueDate < date : dueDate <= date));
  }

  const delayed = pending.filter(
    notification =>
      notification.at <= now &&
      now - notification.at < MAX_DELIVERY_DELAY_MS &&
      isRelevant(notification),
  );
  const expected = planned.slice(0, MAX_PENDING_COUNT - delayed.length);
  const keptIds = new Set([...delayed, ...expected].map(({ id }) => id));
  const obsolete = [
    ...pending.filter(({ id }) => !keptIds.has(id)),
    ...delivered.filter(notification => !isRelevant(notification)),
  ];
  const cancelledIds = new Set(obsolete.map(({ id }) => id));
  const pendingById = new Map(pending.map(notification => [notification.id, notification]));

  function isUpToDate(notification: LocalNotification): boolean {
    const current = pendingById.get(notification.id);
    return !!current && !cancelledIds.has(current.id) && hasSameContent(current, notification);
  }

  return {
    idsToCancel: [...cancelledIds],
    notificationsToSchedule: expected.filter(
      notification => shouldRescheduleAll || !isUpToDate(notification),
    ),
  };
}
