import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { createDemoLibrary } from '../../../../dev/sampleData/createDemoLibrary';
import { addCutting } from '../../../../dev/testing/cuttings';
import { launchApp, relaunchApp } from '../../../../dev/testing/launchApp';
import { getPendingTasks, runReconciler } from '../../../../dev/testing/notifications';
import { launchWithReminder } from '../../../../dev/testing/reminders';
import type { NotificationPermission } from '../../../services/Notifier';
import { updateAggregates } from '../../library/updateAggregates';
import { completeTasksWithUndo } from '../../reminders/reminderThunks';
import { selectTasks } from '../../reminders/reminderSelectors';
import { selectNotificationPermission } from '../notificationPermission';

jest.useFakeTimers();

async function launchWithPermission(permission: NotificationPermission) {
  const services = createFakeServices();
  services.notifier.permission = permission;
  const app = await launchApp(services);
  await runReconciler();
  return { app, notifier: services.notifier };
}

it('asks when the first reminder is created, and then schedules it', async () => {
  const { app, notifier } = await launchWithPermission('not_determined');

  await addCutting(app);

  expect(await getPendingTasks(app)).toHaveLength(2);
  expect(notifier.permissionRequestCount).toBe(1);
});

it('does not ask for a cutting without reminders', async () => {
  const { app, notifier } = await launchWithPermission('not_determined');

  await addCutting(app, { reminderTime: null });
  await runReconciler();

  expect(notifier.permissionRequestCount).toBe(0);
});

it('does not ask at launch', async () => {
  const { app } = await launchWithReminder();
  await runReconciler();
  const { notifier } = app.services;
  notifier.permission = 'not_determined';
  notifier.permissionRequestCount = 0;

  await relaunchApp(app);
  await runReconciler();

  expect(notifier.permissionRequestCount).toBe(0);
});

it('does not ask again after a refusal', async () => {
  const { app, notifier } = await launchWithPermission('not_determined');
  notifier.promptResult = 'denied';
  await addCutting(app);
  await runReconciler();

  await addCutting(await relaunchApp(app));
  await runReconciler();

  expect(notifier.permissionRequestCount).toBe(1);
});

it('does not ask for reminders from another device, even when they are completed here', async () => {
  const { app, notifier } = await launchWithPermission('not_determined');
  await app.store.dispatch(updateAggregates(({ now }) => createDemoLibrary(now)));

  const reminders = selectTasks(app.store.getState()).map(task => task.reminder);
  await app.store.dispatch(completeTasksWithUndo(reminders));
  await runReconciler();

  expect(notifier.permissionRequestCount).toBe(0);
});

it("treats Android's denial before the first request as not determined", async () => {
  const { app } = await launchWithPermission('denied');

  expect(selectNotificationPermission(app.store.getState())).toBe('not_determined');
});

it('schedules on return from the system settings', async () => {
  const { app, notifier } = await launchWithPermission('denied');
  await addCutting(app);
  expect(await getPendingTasks(app)).toEqual([]);

  notifier.permission = 'granted';
  app.services.device.emitResume();

  expect(await getPendingTasks(app)).toHaveLength(2);
});
