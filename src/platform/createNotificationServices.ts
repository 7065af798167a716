import type { NotificationServices } from '../services/NotificationServices';
import { createNotifeeNotifier } from './notifeeNotifier';

export function createNotificationServices(): NotificationServices {
  return { notifier: createNotifeeNotifier() };
}
