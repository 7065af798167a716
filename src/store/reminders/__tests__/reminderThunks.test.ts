import { addCutting, getAggregate, getReminder } from '../../../../dev/testing/cuttings';
import { advanceClockTo } from '../../../../dev/testing/notifications';
import {
  DEFAULT_REMINDER_DETAILS,
  getLiveEvents,
  launchWithReminder,
} from '../../../../dev/testing/reminders';
import { toInstant } from '../../../domain/calendar';
import type { ReminderDetails } from '../../../domain/reminderActions';
import { getNextDue } from '../../../domain/reminderSchedule';
import { undoLastAction } from '../../feedback/undoThunks';
import { editEvent } from '../../library/cuttingThunks';
import { selectDueTaskCount, selectTasks } from '../reminderSelectors';
import {
  completeTasksWithUndo,
  pauseReminder,
  resumeReminder,
  saveReminder,
  snoozeReminder,
} from '../reminderThunks';

async function launchWithReminderActions(overrides: Partial<ReminderDetails> = {}) {
  const fixture = await launchWithReminder(overrides);
  const { app, cuttingId, reminderId, getStoredReminder } = fixture;
  const { dispatch } = app.store;
  return {
    ...fixture,
    completeCurrentTask: () => dispatch(completeTasksWithUndo([getStoredReminder()])),
    snoozeCurrentTask: (dayCount: number) =>
      dispatch(
        snoozeReminder(cuttingId, {
          reminderId,
          dueDate: getStoredReminder().nextDueDate,
          dayCount,
        }),
      ),
    editReminder: (details: Partial<ReminderDetails>) =>
      dispatch(
        saveReminder(cuttingId, {
          reminderId,
          details: { ...DEFAULT_REMINDER_DETAILS, ...details },
        }),
      ),
  };
}

describe('completing', () => {
  it('keeps 08:00 local across the start of daylight saving', async () => {
    const { app, completeCurrentTask, getStoredReminder } = await launchWithReminderActions({
      timeOfDay: '08:00',
    });
    advanceClockTo(app, '2027-03-25 08:05');

    await completeCurrentTask();

    expect(getNextDue(getStoredReminder())).toBe(Date.parse('2027-03-30T08:00:00+02:00'));
  });

  it('is due in 3 days when a 5-day task is logged as done 2 days ago', async () => {
    const { app, cuttingId, completeCurrentTask, getStoredReminder } =
      await launchWithReminderActions();
    advanceClockTo(app, '2027-03-10 10:00');
    await completeCurrentTask();
    const eventId = getLiveEvents(app, cuttingId)[0]?.id ?? '';

    const at = toInstant('2027-03-08', '10:00');
    await app.store.dispatch(editEvent(cuttingId, { eventId, at, note: null }));

    expect(getStoredReminder().nextDueDate).toBe('2027-03-13');
  });

  it.each([
    ['a due task', '2027-03-06 10:00'],
    ['an upcoming task', '2027-03-03 10:00'],
    ['a task whose due date the completion does not change', '2027-03-01 11:00'],
  ])('logs once for a double tap on %s', async (_description, dateTime) => {
    const { app, cuttingId, completeCurrentTask } = await launchWithReminderActions();
    advanceClockTo(app, dateTime);

    await completeCurrentTask();
    await completeCurrentTask();

    expect(getLiveEvents(app, cuttingId)).toHaveLength(1);
  });

  it('can be undone after a double tap', async () => {
    const { app, cuttingId, completeCurrentTask } = await launchWithReminderActions();
    await Promise.all([completeCurrentTask(), completeCurrentTask()]);

    await app.store.dispatch(undoLastAction());

    expect(getLiveEvents(app, cuttingId)).toEqual([]);
  });

  it('logs a daily task again on the next day', async () => {
    const { app, cuttingId, completeCurrentTask } = await launchWithReminderActions({
      intervalDays: 1,
    });
    await completeCurrentTask();
    advanceClockTo(app, '2027-03-02 07:00');

    await completeCurrentTask();

    expect(getLiveEvents(app, cuttingId)).toHaveLength(2);
  });

  it('reverts the tasks of several cuttings with one Undo', async () => {
    const { app } = await launchWithReminderActions();
    await addCutting(app, { parentPlant: 'Monstera' });
    advanceClockTo(app, '2027-03-09 10:00');
    const { dispatch, getState } = app.store;
    await dispatch(completeTasksWithUndo(selectTasks(getState()).map(task => task.reminder)));
    expect(selectDueTaskCount(getState())).toBe(0);

    await dispatch(undoLastAction());

    expect(selectDueTaskCount(getState())).toBe(3);
  });

  it('completes two tasks of one cutting in one write', async () => {
    const { app } = await launchWithReminderActions();
    const cuttingId = await addCutting(app);

    await app.store.dispatch(completeTasksWithUndo(getAggregate(app, cuttingId).reminders));

    expect(getLiveEvents(app, cuttingId).map(event => event.type)).toEqual([
      'water_change',
      'root_check',
    ]);
  });
});

describe('snoozing', () => {
  it('keeps the interval and logs no event', async () => {
    const { app, cuttingId, snoozeCurrentTask } = await launchWithReminderActions();
    advanceClockTo(app, '2027-03-06 10:00');

    await snoozeCurrentTask(2);

    expect(getReminder(app, cuttingId, 'water_change')).toMatchObject({
      nextDueDate: '2027-03-08',
      intervalDays: 5,
    });
    expect(getLiveEvents(app, cuttingId)).toEqual([]);
  });

  it.each([
    ['today when the task is overdue', '2027-03-20 10:00', '2027-03-22'],
    ['the due date when the task is upcoming', '2027-03-02 10:00', '2027-03-08'],
  ])('counts from %s', async (_description, dateTime, expectedDate) => {
    const { app, snoozeCurrentTask, getStoredReminder } = await launchWithReminderActions();
    advanceClockTo(app, dateTime);

    await snoozeCurrentTask(2);

    expect(getStoredReminder().nextDueDate).toBe(expectedDate);
  });
});

describe('editing', () => {
  it('counts a new interval from the last completion', async () => {
    const { app, completeCurrentTask, editReminder, getStoredReminder } =
      await launchWithReminderActions();
    advanceClockTo(app, '2027-03-06 10:00');
    await completeCurrentTask();
    advanceClockTo(app, '2027-03-08 10:00');

    await editReminder({ intervalDays: 10 });

    expect(getStoredReminder().nextDueDate).toBe('2027-03-16');
  });

  it('keeps a snooze when only the time changes', async () => {
    const { snoozeCurrentTask, editReminder, getStoredReminder } =
      await launchWithReminderActions();
    await snoozeCurrentTask(2);

    await editReminder({ timeOfDay: '18:00' });

    expect(getStoredReminder()).toMatchObject({ nextDueDate: '2027-03-08', timeOfDay: '18:00' });
  });
});

it('makes a resumed reminder due today instead of overdue', async () => {
  const { app, cuttingId, reminderId, getStoredReminder } = await launchWithReminderActions();
  await app.store.dispatch(pauseReminder(cuttingId, reminderId));
  advanceClockTo(app, '2027-03-20 10:00');

  await app.store.dispatch(resumeReminder(cuttingId, reminderId));

  expect(getStoredReminder()).toMatchObject({ paused: false, nextDueDate: '2027-03-20' });
});
