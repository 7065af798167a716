import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LocalNotification, NotificationPermission, Notifier } from '../services/Notifier';
import {
  DEFAULT_PRESS_ACTION_ID,
  fromNotifeeNotification,
  toNotifeeData,
  toNotificationAction,
} from './notifeePayload';

const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'reminder';

interface ActionButton {
  id: 'done' | 'snooze';
  title: string;
}

async function toPermission({
  authorizationStatus,
}: NotificationSettings): Promise<NotificationPermission> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'not_determined';
  }
  const isDenied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL_ID));
  return isDenied ? 'denied' : 'granted';
}

/** Notifee renders a title and a body as HTML on Android, and they contain user text. */
function toDisplayText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function createTrigger(
  notification: LocalNotification,
  buttons: readonly ActionButton[],
): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id: notification.id,
      title: toDisplayText(notification.title),
      body: toDisplayText(notification.body),
      data: toNotifeeData(notification),
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: { id: DEFAULT_PRESS_ACTION_ID },
        actions: buttons.map(({ id, title }) => ({ title, pressAction: { id } })),
      },
      ios: { sound: 'default', ...(buttons.length > 0 && { categoryId: CATEGORY_ID }) },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: notification.at,
      // An exact alarm needs a permission that Android 14 denies by default.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

export function createNotifeeNotifier(): Notifier {
  let buttons: ActionButton[] = [];

  return {
    permissionState: async () => toPermission(await notifee.getNotificationSettings()),
    requestPermission: async () => toPermission(await notifee.requestPermission()),

    async setLabels({ channelName, done, snooze }) {
      buttons = [
        { id: 'done', title: done },
        { id: 'snooze', title: snooze },
      ];
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.DEFAULT,
        sound: 'default',
      });
      await notifee.setNotificationCategories([{ id: CATEGORY_ID, actions: buttons }]);
    },

    schedule: reminder => createTrigger(reminder, buttons),
    scheduleSummary: summary => createTrigger(summary, []),
    cancel: async notificationId => notifee.cancelNotification(notificationId),

    async getPendingNotifications() {
      const triggers = await notifee.getTriggerNotifications();
      return triggers.map(({ notification }) => fromNotifeeNotification(notification));
    },

    async getDeliveredNotifications() {
      const displayed = await notifee.getDisplayedNotifications();
      // Android also lists the group summary that the system adds, which has no data.
      return displayed
        .map(({ notification }) => fromNotifeeNotification(notification))
        .filter(({ at }) => at > 0);
    },

    async getLaunchAction() {
      // iOS reports the launching tap as an event.
      const detail = Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
      return detail?.pressAction?.id === DEFAULT_PRESS_ACTION_ID
        ? toNotificationAction({ type: EventType.PRESS, detail })
        : null;
    },

    subscribeToActions(listener) {
      let isSubscribed = true;

      async function handleEvent(event: Event): Promise<void> {
        const action = toNotificationAction(event);
        // Notifee cannot unregister a background handler.
        if (action && isSubscribed) {
          await listener(action);
        }
      }

      notifee.onBackgroundEvent(handleEvent);
      const unsubscribe = notifee.onForegroundEvent(event => void handleEvent(event));
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },
  };
}
