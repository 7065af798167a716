import { mergeRecordSets } from '../../domain/aggregate';
import type { Reminder } from '../../domain/records';
import * as reminderActions from '../../domain/reminderActions';
import { i18n } from '../../i18n/i18n';
import { getTaskName } from '../../i18n/labels';
import { runUndoableAction } from '../feedback/undoThunks';
import {
  commitAction,
  commitCuttingAction,
  createCuttingThunk,
  type CommitThunk,
} from '../library/commitAction';
import { selectAggregate } from '../library/librarySelectors';
import { selectResumeDate } from './reminderSelectors';

export const saveReminder = createCuttingThunk(reminderActions.saveReminder);
export const pauseReminder = createCuttingThunk(reminderActions.pauseReminder);
export const resumeReminder = createCuttingThunk(reminderActions.resumeReminder);
export const deleteReminder = createCuttingThunk(reminderActions.deleteReminder);
export const completeTask = createCuttingThunk(reminderActions.completeTask);

export function snoozeReminder(
  cuttingId: string,
  snooze: Omit<reminderActions.Snooze, 'resumeDate'>,
): CommitThunk {
  return commitCuttingAction(cuttingId, (aggregate, context, state) =>
    reminderActions.snoozeReminder(
      aggregate,
      { ...snooze, resumeDate: selectResumeDate(state) },
      context,
    ),
  );
}

/** Completes `reminders`, as the user saw them, in one write with one Undo. */
export function completeTasksWithUndo(reminders: readonly Reminder[]): CommitThunk {
  const completeAll = commitAction((context, state) =>
    mergeRecordSets(
      reminders.map(({ id, cuttingId, nextDueDate }) => {
        const aggregate = selectAggregate(state, cuttingId);
        const completion = { reminderId: id, dueDate: nextDueDate };
        return aggregate ? reminderActions.completeTask(aggregate, completion, context) : {};
      }),
    ),
  );
  const [firstReminder] = reminders;
  const message =
    firstReminder && reminders.length === 1
      ? i18n.t('taskLogged', { task: getTaskName(i18n.t, firstReminder) })
      : i18n.t('reminders:tasksLogged', { count: reminders.length });
  return runUndoableAction(completeAll, message);
}
