import { EventType, type Event, type Notification } from '@notifee/react-native';
import { z } from 'zod/v3';
import { calendarDateSchema, idSchema } from '../domain/records';
import type { LocalNotification, NotificationAction } from '../services/Notifier';

/** Android opens the app on a tap only for this press action id. */
export const DEFAULT_PRESS_ACTION_ID = 'default';

const targetSchema = z.object({
  cuttingId: idSchema,
  reminderId: idSchema,
  dueDate: calendarDateSchema,
});
const textSchema = z.string().catch('');
const contentSchema = z.object({
  at: z.coerce.number().catch(0),
  title: textSchema,
  body: textSchema,
});

/** Flat strings, which both platforms return unchanged. The text is kept here without escaping. */
export function toNotifeeData({ at, title, body, target }: LocalNotification) {
  return { at: String(at), title, body, ...target };
}

/** Unreadable data yields a summary at time 0, which the reconciler treats as stale. */
export function fromNotifeeNotification({ id = '', data = {} }: Notification): LocalNotification {
  const content = { id, ...contentSchema.parse(data) };
  const target = targetSchema.safeParse(data).data;
  return target ? { ...content, target } : { ...content, target: null };
}

function getActionType({ type, detail }: Event): NotificationAction['type'] | null {
  const pressActionId = detail.pressAction?.id;
  switch (type) {
    case EventType.PRESS:
      return 'open';
    case EventType.DELIVERED:
      return 'delivered';
    case EventType.ACTION_PRESS:
      return pressActionId === 'done' || pressActionId === 'snooze' ? pressActionId : null;
    default:
      return null;
  }
}

/** Returns null for an event that needs no handling, such as a dismissal. */
export function toNotificationAction(event: Event): NotificationAction | null {
  const type = getActionType(event);
  const { notification } = event.detail;
  return type && notification
    ? { type, target: fromNotifeeNotification(notification).target }
    : null;
}
