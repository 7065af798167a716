import {
  advanceClockTo,
  getDeliveredNotification,
  getPendingTasks,
  runReconciler,
} from '../../../../dev/testing/notifications';
import { getLiveEvents, launchWithReminder } from '../../../../dev/testing/reminders';
import { toInstant } from '../../../domain/calendar';
import { pauseAllReminders, resumeAllReminders } from '../holidayThunks';
import { selectDueTaskCount, selectStoredResumeDate } from '../reminderSelectors';

jest.useFakeTimers();

async function launchWithPausedReminders(resumeDate = '2027-03-15') {
  const fixture = await launchWithReminder();
  await fixture.app.store.dispatch(pauseAllReminders(resumeDate));
  await runReconciler();
  return fixture;
}

it('schedules the first notification on the resume date', async () => {
  const { app } = await launchWithPausedReminders();

  expect(app.services.notifier.listPending()[0]).toMatchObject({
    at: toInstant('2027-03-15', '09:00'),
    title: 'Water change: Pothos',
  });
});

it('keeps the date of a task that falls due after the pause', async () => {
  const { app } = await launchWithPausedReminders('2027-03-04');

  expect(await getPendingTasks(app)).toEqual(['2027-03-06 09:00 Water change: Pothos']);
});

it('counts no task as due during the pause', async () => {
  const { app } = await launchWithPausedReminders();

  advanceClockTo(app, '2027-03-14 23:00');

  expect(selectDueTaskCount(app.store.getState())).toBe(0);
});

it('makes missed tasks due on the resume date and logs nothing', async () => {
  const { app, cuttingId, getStoredReminder } = await launchWithPausedReminders();

  advanceClockTo(app, '2027-03-16 08:00');
  await runReconciler();

  expect(getStoredReminder().nextDueDate).toBe('2027-03-15');
  expect(getLiveEvents(app, cuttingId)).toEqual([]);
  expect(selectStoredResumeDate(app.store.getState())).toBeNull();
});

it('applies Done from the notification of the resume date', async () => {
  const { app, getStoredReminder } = await launchWithPausedReminders();
  advanceClockTo(app, '2027-03-15 09:01');

  await app.services.notifier.emitAction('done', getDeliveredNotification(app));

  expect(getStoredReminder().nextDueDate).toBe('2027-03-20');
});

it('makes missed tasks due today when the user resumes early', async () => {
  const { app } = await launchWithPausedReminders();
  advanceClockTo(app, '2027-03-10 08:00');

  await app.store.dispatch(resumeAllReminders());

  expect(await getPendingTasks(app)).toEqual(['2027-03-10 09:00 Water change: Pothos']);
});
