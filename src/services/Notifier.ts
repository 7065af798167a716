import type { CalendarDate } from '../domain/calendar';
import type { Unsubscribe } from './Unsubscribe';

/** Android reports `denied`, never `not_determined`, before the first request. */
export type NotificationPermission = 'granted' | 'denied' | 'not_determined';

/** The occurrence of a reminder that a notification is about. */
export interface NotificationTarget {
  cuttingId: string;
  reminderId: string;
  dueDate: CalendarDate;
}

export interface NotificationContent {
  id: string;
  /** The delivery time, in epoch milliseconds. */
  at: number;
  title: string;
  body: string;
}

export interface ReminderNotification extends NotificationContent {
  target: NotificationTarget;
}

export interface SummaryNotification extends NotificationContent {
  target: null;
}

export type LocalNotification = ReminderNotification | SummaryNotification;

export interface NotificationAction {
  /** `delivered` is reported only where the system runs the app for it. */
  type: 'open' | 'done' | 'snooze' | 'delivered';
  target: NotificationTarget | null;
}

export interface NotificationLabels {
  channelName: string;
  done: string;
  snooze: string;
}

/** Local notifications. Scheduling an `id` that is pending replaces that notification. */
export interface Notifier {
  permissionState(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Must resolve before the first notification is scheduled. */
  setLabels(labels: NotificationLabels): Promise<void>;
  /** Schedules a notification with Done and Snooze. Rejects unless `at` is in the future. */
  schedule(reminder: ReminderNotification): Promise<void>;
  /** Schedules a notification without buttons. Rejects unless `at` is in the future. */
  scheduleSummary(summary: SummaryNotification): Promise<void>;
  /** Removes the notification, whether it is pending or delivered. */
  cancel(notificationId: string): Promise<void>;
  getPendingNotifications(): Promise<LocalNotification[]>;
  /** Returns the notifications that the notification center still shows. */
  getDeliveredNotifications(): Promise<LocalNotification[]>;
  /** Returns the tap that launched the app, if `subscribeToActions` may have missed it. */
  getLaunchAction(): Promise<NotificationAction | null>;
  /** Takes one listener. A background launch lasts until the listener's promise settles. */
  subscribeToActions(listener: (action: NotificationAction) => Promise<void>): Unsubscribe;
}
