import type { Notifier } from './Notifier';

export interface NotificationServices {
  notifier: Notifier;
}
