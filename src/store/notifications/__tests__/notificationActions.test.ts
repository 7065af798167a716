import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { FakeStorage } from '../../../../dev/fakes/FakeStorage';
import { getReminder } from '../../../../dev/testing/cuttings';
import { launchApp, startTestApp } from '../../../../dev/testing/launchApp';
import {
  advanceClockTo,
  describeNotification,
  getDeliveredNotification,
  runReconciler,
} from '../../../../dev/testing/notifications';
import { getLiveEvents, launchWithReminder } from '../../../../dev/testing/reminders';
import { logEvent } from '../../library/cuttingThunks';
import { loadLibrary } from '../../library/loadLibrary';

jest.useFakeTimers();

async function launchWithDeliveredNotification() {
  const fixture = await launchWithReminder();
  const { app } = fixture;
  await runReconciler();
  advanceClockTo(app, '2027-03-06 09:05');
  const notification = getDeliveredNotification(app);
  return { ...fixture, notifier: app.services.notifier, notification };
}

it('stores Done and schedules the next notification before a background launch ends', async () => {
  const { app, cuttingId, notifier, notification } = await launchWithDeliveredNotification();
  app.stop();

  const backgroundApp = startTestApp(app.services);
  await notifier.emitAction('done', notification);

  expect(getLiveEvents(backgroundApp, cuttingId)).toMatchObject([{ type: 'water_change' }]);
  expect(notifier.listPending().map(describeNotification)[0]).toBe(
    '2027-03-11 09:00 Water change: Pothos',
  );
});

it('applies Done once when it arrives again, also on a later day', async () => {
  const { app, cuttingId, notifier, notification } = await launchWithDeliveredNotification();

  await Promise.all([
    notifier.emitAction('done', notification),
    notifier.emitAction('done', notification),
  ]);
  advanceClockTo(app, '2027-03-12 09:05');
  await notifier.emitAction('done', notification);

  expect(getLiveEvents(app, cuttingId)).toHaveLength(1);
});

it('logs the same event id on two devices', async () => {
  const { app, cuttingId, notifier, notification } = await launchWithDeliveredNotification();
  const storage = new FakeStorage(new Map(app.services.storage.values));
  const secondApp = await launchApp({ ...createFakeServices(), storage });

  await notifier.emitAction('done', notification);
  await secondApp.services.notifier.emitAction('done', notification);

  const [event] = getLiveEvents(app, cuttingId);
  expect(getLiveEvents(secondApp, cuttingId)).toMatchObject([{ id: event?.id }]);
});

it('ignores Done for a task that was already done in the app', async () => {
  const { app, cuttingId, notifier, notification } = await launchWithDeliveredNotification();
  await app.store.dispatch(logEvent(cuttingId, { type: 'water_change' }));

  await notifier.emitAction('done', notification);

  expect(getLiveEvents(app, cuttingId)).toHaveLength(1);
});

it('snoozes by one day, however often the action arrives', async () => {
  const { notifier, notification, getStoredReminder } = await launchWithDeliveredNotification();

  await notifier.emitAction('snooze', notification);
  await notifier.emitAction('snooze', notification);

  expect(getStoredReminder().nextDueDate).toBe('2027-03-07');
});

it('applies Done once a failed load is retried', async () => {
  const { app, cuttingId, notifier, notification } = await launchWithDeliveredNotification();
  app.stop();
  app.services.storage.readFaults.error = new Error('I/O error');
  const nextApp = startTestApp(app.services);
  const pendingAction = notifier.emitAction('done', notification);
  await runReconciler();

  app.services.storage.readFaults.error = null;
  await nextApp.store.dispatch(loadLibrary());
  await pendingAction;

  expect(getReminder(nextApp, cuttingId, 'water_change').nextDueDate).toBe('2027-03-11');
});
