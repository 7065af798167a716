import type { NotificationServices } from '../services/NotificationServices';

export function createNotificationServices(): NotificationServices {
  return {};
}
