import { addCutting, addCuttings, unlockApp } from '../../../../dev/testing/cuttings';
import { launchApp, startTestApp } from '../../../../dev/testing/launchApp';
import {
  advanceClockTo,
  describeNotification,
  getPendingTasks,
  runReconciler,
} from '../../../../dev/testing/notifications';
import {
  addReminder,
  DEFAULT_REMINDER_DETAILS,
  launchWithReminder,
} from '../../../../dev/testing/reminders';
import { setTimeZone } from '../../../../dev/testing/setTimeZone';
import { toInstant } from '../../../domain/calendar';
import { i18n } from '../../../i18n/i18n';
import { updatePreferences } from '../../documents/documentThunks';
import type { CommitThunk } from '../../library/commitAction';
import {
  archiveCutting,
  deleteCutting,
  editCutting,
  logEvent,
  unarchiveCutting,
} from '../../library/cuttingThunks';
import { deleteReminder, pauseReminder, saveReminder } from '../../reminders/reminderThunks';

jest.useFakeTimers();

const FIRST_NOTIFICATION = '2027-03-06 09:00 Water change: Pothos';
const archiveAsGiven = (cuttingId: string) =>
  archiveCutting(cuttingId, { outcome: 'given', failureReason: null });

async function launchAndReconcile(...parameters: Parameters<typeof launchWithReminder>) {
  const fixture = await launchWithReminder(...parameters);
  await runReconciler();
  return { ...fixture, notifier: fixture.app.services.notifier };
}

describe('the plan', () => {
  it('has the task, then one overdue summary on each of the next three days', async () => {
    const { notifier } = await launchAndReconcile();

    expect(notifier.listPending().map(describeNotification)).toEqual([
      FIRST_NOTIFICATION,
      '2027-03-07 09:00 1 task is overdue',
      '2027-03-08 09:00 1 task is overdue',
      '2027-03-09 09:00 1 task is overdue',
    ]);
  });

  it('shows the label and the location', async () => {
    const { app, cuttingId, notifier } = await launchAndReconcile();

    await app.store.dispatch(editCutting(cuttingId, { label: 'Jar 2', location: 'Kitchen' }));
    await runReconciler();

    expect(notifier.listPending()[0]?.body).toBe('Jar 2 · Kitchen · Every 5 days');
  });

  it('keeps three tasks at one minute separate', async () => {
    const app = await launchApp();
    await addCuttings(app, 3);

    expect(await getPendingTasks(app)).toHaveLength(6);
  });

  it('merges four tasks at one minute into a summary', async () => {
    const { app, cuttingId, notifier } = await launchAndReconcile();
    await addCuttings(app, 2);
    await addReminder(app, cuttingId, { kind: 'root_check' });

    await runReconciler();

    expect(notifier.listPending()[0]).toMatchObject({
      title: '4 tasks are due',
      body: '3 water changes, 1 root check',
      target: null,
    });
  });

  it('keeps the soonest 50 of 80 tasks, and refills later', async () => {
    const app = await launchApp();
    await unlockApp(app);
    for (let minute = 10; minute < 50; minute += 1) {
      const cuttingId = await addCutting(app, { reminderTime: null });
      await addReminder(app, cuttingId, { timeOfDay: `12:${minute}` });
      await addReminder(app, cuttingId, { timeOfDay: `11:${minute}` });
    }

    const initialTasks = await getPendingTasks(app);
    expect(app.services.notifier.pendingById.size).toBe(50);
    expect(initialTasks.at(-1)).toContain('03-06 12:19');

    advanceClockTo(app, '2027-03-06 12:00');
    expect((await getPendingTasks(app)).at(-1)).toContain('03-06 12:49');
  });

  it.each([
    ['missing', '2027-03-27', '2027-03-28T03:30:00+02:00'],
    ['repeated', '2027-10-30', '2027-10-31T02:30:00+02:00'],
  ])('notifies once, without a loop, at a %s 02:30', async (_description, date, expectedTime) => {
    const app = await launchApp();
    const { notifier, device } = app.services;
    advanceClockTo(app, `${date} 12:00`);
    const cuttingId = await addCutting(app, { reminderTime: null });
    await addReminder(app, cuttingId, { intervalDays: 1, timeOfDay: '02:30' });
    await runReconciler();
    const callCount = notifier.calls.length;

    device.emitResume();
    await runReconciler();
    notifier.deliverUntil(Date.parse(expectedTime));
    app.services.clock.setNow(Date.parse(expectedTime) + 45 * 60_000);

    expect(await getPendingTasks(app)).toEqual([]);
    expect([...notifier.deliveredById.values()]).toMatchObject([{ at: Date.parse(expectedTime) }]);
    expect(notifier.calls).toHaveLength(callCount);
  });
});

describe('after a change', () => {
  it('has one notification at 17:50 and none at 16:00 when the time moves', async () => {
    const { app, cuttingId, reminderId } = await launchAndReconcile({ timeOfDay: '16:00' });
    const details = { ...DEFAULT_REMINDER_DETAILS, timeOfDay: '17:50' };

    await app.store.dispatch(saveReminder(cuttingId, { reminderId, details }));

    expect(await getPendingTasks(app)).toEqual(['2027-03-06 17:50 Water change: Pothos']);
  });

  it.each<[string, (cuttingId: string, reminderId: string) => CommitThunk]>([
    ['archiving the cutting', archiveAsGiven],
    ['deleting the cutting', deleteCutting],
    ['pausing the reminder', pauseReminder],
    ['deleting the reminder', deleteReminder],
  ])('cancels everything on %s', async (_description, createThunk) => {
    const { app, cuttingId, reminderId, notifier } = await launchAndReconcile();

    await app.store.dispatch(createThunk(cuttingId, reminderId));
    await runReconciler();

    expect(notifier.listPending()).toEqual([]);
  });

  it('reschedules on unarchiving', async () => {
    const { app, cuttingId } = await launchAndReconcile();
    await app.store.dispatch(archiveAsGiven(cuttingId));
    await runReconciler();

    await app.store.dispatch(unarchiveCutting(cuttingId));

    expect(await getPendingTasks(app)).toEqual([FIRST_NOTIFICATION]);
  });

  it('cancels everything when reminders are turned off for this device', async () => {
    const { app, notifier } = await launchAndReconcile();

    await app.store.dispatch(updatePreferences({ areNotificationsEnabled: false }));
    await runReconciler();

    expect(notifier.listPending()).toEqual([]);
  });

  it('makes no call for an unrelated event', async () => {
    const { app, cuttingId, notifier } = await launchAndReconcile();
    const callCount = notifier.calls.length;

    await app.store.dispatch(logEvent(cuttingId, { type: 'new_leaf' }));
    await runReconciler();

    expect(notifier.calls).toHaveLength(callCount);
  });

  it('keeps the local hour in a new time zone', async () => {
    const { app, notifier } = await launchAndReconcile();

    setTimeZone('Asia/Tokyo');
    app.services.clock.advanceDays(0);
    await runReconciler();

    expect(notifier.listPending()[0]?.at).toBe(Date.parse('2027-03-06T09:00:00+09:00'));
  });

  it('translates the text and the buttons into a new language', async () => {
    const { app, notifier } = await launchAndReconcile();
    // A private-use tag, so that the test does not depend on a shipped translation.
    const bundle = { taskWithName: '{{name}} – {{task}}', notification: { done: 'Erledigt' } };
    i18n.addResourceBundle('qaa', 'reminders', bundle);

    await i18n.changeLanguage('qaa');

    expect(await getPendingTasks(app)).toEqual(['2027-03-06 09:00 Pothos – Water change']);
    expect(notifier.labels?.done).toBe('Erledigt');
  });
});

describe('past notifications', () => {
  it('stay delivered until their task is done in the app', async () => {
    const { app, cuttingId, notifier } = await launchAndReconcile();
    advanceClockTo(app, '2027-03-07 10:00');
    await runReconciler();
    expect(notifier.deliveredById.size).toBe(2);

    await app.store.dispatch(logEvent(cuttingId, { type: 'water_change' }));
    await runReconciler();

    expect(notifier.deliveredById.size).toBe(0);
  });

  it('lose the overdue summary when only a task of today is left', async () => {
    const { app, cuttingId, notifier } = await launchAndReconcile();
    await addReminder(app, cuttingId, { kind: 'root_check', intervalDays: 6 });
    await runReconciler();
    advanceClockTo(app, '2027-03-07 10:00');

    await app.store.dispatch(logEvent(cuttingId, { type: 'water_change' }));
    await runReconciler();

    expect([...notifier.deliveredById.values()].map(describeNotification)).toEqual([
      '2027-03-07 09:00 Root check: Pothos',
    ]);
  });

  it('stay pending while the system delivers them late', async () => {
    const { app } = await launchAndReconcile();

    app.services.clock.setNow(toInstant('2027-03-06', '09:10'));

    expect(await getPendingTasks(app)).toEqual([FIRST_NOTIFICATION]);
  });
});

describe('failures', () => {
  it('cancels nothing when the library fails to load', async () => {
    const { app, notifier } = await launchAndReconcile();
    app.stop();
    app.services.storage.readFaults.error = new Error('I/O error');

    startTestApp(app.services);
    await runReconciler();

    expect(notifier.pendingById.size).toBe(4);
  });

  it('retries on resume after the notifier failed', async () => {
    const app = await launchApp();
    const { notifier, device } = app.services;
    notifier.faults.error = new Error('Unavailable');
    await addCutting(app);
    await runReconciler();

    notifier.faults.error = null;
    device.emitResume();

    expect(await getPendingTasks(app)).toHaveLength(2);
  });

  it('schedules the other notifications when one is refused', async () => {
    const app = await launchApp();
    jest.spyOn(app.services.notifier, 'schedule').mockRejectedValueOnce(new Error('Refused'));
    await runReconciler();

    await addCutting(app);

    expect(await getPendingTasks(app)).toEqual(['2027-03-08 09:00 Root check: Pothos']);
  });
});
