import type * as ReactNative from 'react-native';
import type { ReminderNotification } from '../../services/Notifier';
import type * as NotifeeNotifier from '../notifeeNotifier';

// Only the native module is replaced, so Notifee's own validators and event routing run.
const EVENT_NAME = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';
const EVENT_TYPES = { dismissed: 0, press: 1, actionPress: 2, delivered: 3, triggerCreated: 7 };
const SET_AND_ALLOW_WHILE_IDLE = 1;

const target = {
  cuttingId: '11111111-1111-4111-8111-111111111111',
  reminderId: '22222222-2222-4222-8222-222222222222',
  dueDate: '2099-03-06',
};
const reminder: ReminderNotification = {
  id: 'task-1',
  at: Date.UTC(2099, 2, 6, 8),
  title: 'Water change: <b>Pothos</b> & co',
  body: 'Kitchen',
  target,
};

function setUpNotifier(platform: 'ios' | 'android') {
  jest.resetModules();
  const triggers: { notification: object; trigger: object }[] = [];
  const native = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
    requestPermission: jest.fn(async () => ({ authorizationStatus: 0 })),
    isChannelBlocked: jest.fn(async () => false),
    createChannel: jest.fn(async () => {}),
    setNotificationCategories: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async (notification: object, trigger: object) => {
      triggers.push({ notification, trigger });
    }),
    getTriggerNotifications: async () => triggers,
    getDisplayedNotifications: jest.fn(async (): Promise<object[]> => triggers),
    getInitialNotification: jest.fn(async (): Promise<object | null> => null),
    cancelNotification: jest.fn(async () => {}),
  };
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } =
    jest.requireActual<typeof ReactNative>('react-native');
  jest.replaceProperty(Platform, 'OS', platform);
  NativeModules.NotifeeApiModule = native;
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const notifier = jest
    .requireActual<typeof NotifeeNotifier>('../notifeeNotifier')
    .createNotifeeNotifier();

  async function scheduleReminder() {
    await notifier.setLabels({ channelName: 'Reminders', done: 'Done', snooze: 'Snooze' });
    await notifier.schedule(reminder);
    return triggers[0];
  }

  async function createEvent(type: number, pressActionId = 'default') {
    const notification = (await scheduleReminder())?.notification;
    return { type, detail: { notification, pressAction: { id: pressActionId } } };
  }

  function runHeadlessTask(event: object) {
    const taskProvider = registerHeadlessTask.mock.calls.find(([name]) => name === EVENT_NAME)?.[1];
    return taskProvider?.()(event);
  }

  const emitEvent = (name: string, event: object) => DeviceEventEmitter.emit(name, event);
  return { native, notifier, triggers, scheduleReminder, createEvent, emitEvent, runHeadlessTask };
}

describe.each(['ios', 'android'] as const)('on %s', platform => {
  it.each([
    [-1, 'not_determined'],
    [0, 'denied'],
    [1, 'granted'],
    [2, 'granted'],
  ])('maps authorization status %d to %s', async (authorizationStatus, expectedPermission) => {
    const { native, notifier } = setUpNotifier(platform);
    native.getNotificationSettings.mockResolvedValue({ authorizationStatus });

    expect(await notifier.permissionState()).toBe(expectedPermission);
  });

  it('returns the answer to the permission prompt', async () => {
    expect(await setUpNotifier(platform).notifier.requestPermission()).toBe('denied');
  });

  it('reads a scheduled notification back unchanged', async () => {
    const { notifier, scheduleReminder } = setUpNotifier(platform);
    await scheduleReminder();

    expect(await notifier.getPendingNotifications()).toEqual([reminder]);
    expect(await notifier.getDeliveredNotifications()).toEqual([reminder]);
  });

  it('rejects a time in the past', async () => {
    const { notifier } = setUpNotifier(platform);

    await expect(notifier.schedule({ ...reminder, at: 1 })).rejects.toThrow('in the future');
  });

  it.each([
    [EVENT_TYPES.press, 'default', [[{ type: 'open', target }]]],
    [EVENT_TYPES.actionPress, 'done', [[{ type: 'done', target }]]],
    [EVENT_TYPES.actionPress, 'snooze', [[{ type: 'snooze', target }]]],
    [EVENT_TYPES.delivered, 'default', [[{ type: 'delivered', target }]]],
    [EVENT_TYPES.dismissed, 'default', []],
    [EVENT_TYPES.triggerCreated, 'default', []],
  ])('maps foreground event %d with action "%s"', async (type, pressActionId, expectedCalls) => {
    const { notifier, createEvent, emitEvent } = setUpNotifier(platform);
    const listener = jest.fn(async () => {});
    notifier.subscribeToActions(listener);

    emitEvent(EVENT_NAME, await createEvent(type, pressActionId));

    expect(listener.mock.calls).toEqual(expectedCalls);
  });
});

describe('on iOS', () => {
  it('attaches the category that has Done and Snooze', async () => {
    const { native, scheduleReminder } = setUpNotifier('ios');

    expect((await scheduleReminder())?.notification).toMatchObject({
      title: reminder.title,
      ios: { categoryId: 'reminder' },
    });
    expect(native.setNotificationCategories.mock.calls).toMatchObject([
      [[{ id: 'reminder', actions: [{ id: 'done' }, { id: 'snooze' }] }]],
    ]);
  });

  it('gives a summary no category', async () => {
    const { notifier, triggers } = setUpNotifier('ios');

    await notifier.scheduleSummary({ ...reminder, target: null });

    expect(triggers[0]?.notification).toHaveProperty('ios.sound');
    expect(triggers[0]?.notification).not.toHaveProperty('ios.categoryId');
  });

  it('cancels by id', async () => {
    const { native, notifier } = setUpNotifier('ios');

    await notifier.cancel('task-1');

    expect(native.cancelNotification).toHaveBeenCalledWith('task-1');
  });

  it('handles background events only while subscribed', async () => {
    const { notifier, createEvent, emitEvent } = setUpNotifier('ios');
    const listener = jest.fn(async () => {});
    const unsubscribe = notifier.subscribeToActions(listener);
    const event = await createEvent(EVENT_TYPES.actionPress, 'done');

    emitEvent(IOS_BACKGROUND_EVENT_NAME, event);
    unsubscribe();
    emitEvent(IOS_BACKGROUND_EVENT_NAME, event);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('on Android', () => {
  it('schedules an inexact alarm on the reminders channel, with both buttons', async () => {
    expect(await setUpNotifier('android').scheduleReminder()).toMatchObject({
      trigger: { timestamp: reminder.at, alarmManager: { type: SET_AND_ALLOW_WHILE_IDLE } },
      notification: {
        android: {
          channelId: 'reminders',
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
          actions: [{ title: 'Done' }, { title: 'Snooze' }],
        },
      },
    });
  });

  it('escapes HTML in user text', async () => {
    expect((await setUpNotifier('android').scheduleReminder())?.notification).toMatchObject({
      title: 'Water change: &lt;b>Pothos&lt;/b> &amp; co',
    });
  });

  it('reports a blocked channel as denied', async () => {
    const { native, notifier } = setUpNotifier('android');
    native.isChannelBlocked.mockResolvedValue(true);

    expect(await notifier.permissionState()).toBe('denied');
  });

  it("omits the system's own group summary from the delivered notifications", async () => {
    const { native, notifier } = setUpNotifier('android');
    native.getDisplayedNotifications.mockResolvedValue([{ notification: { id: '2147483647' } }]);

    expect(await notifier.getDeliveredNotifications()).toEqual([]);
  });

  it('keeps the headless task running until the listener has finished', async () => {
    const { notifier, createEvent, runHeadlessTask } = setUpNotifier('android');
    let hasFinished = false;
    notifier.subscribeToActions(async () => {
      await new Promise(resolve => setImmediate(resolve));
      hasFinished = true;
    });

    await runHeadlessTask(await createEvent(EVENT_TYPES.actionPress, 'done'));

    expect(hasFinished).toBe(true);
  });

  it.each([
    ['default', { type: 'open', target }],
    ['done', null],
  ])('maps a launch by press action "%s"', async (pressActionId, expectedAction) => {
    const { native, notifier, createEvent } = setUpNotifier('android');
    const { detail } = await createEvent(EVENT_TYPES.press, pressActionId);
    native.getInitialNotification.mockResolvedValue(detail);

    expect(await notifier.getLaunchAction()).toEqual(expectedAction);
  });
});
