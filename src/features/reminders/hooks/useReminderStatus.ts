import type { Reminder } from '../../../domain/records';
import { getEffectiveDueDate } from '../../../domain/tasks';
import { selectToday } from '../../../store/clock/clockSlice';
import { useAppSelector } from '../../../store/hooks';
import {
  selectIsCompletedToday,
  selectStoredResumeDate,
} from '../../../store/reminders/reminderSelectors';

/** The state of `reminder` today. `dueDate` takes a holiday pause into account. */
export function useReminderStatus(reminder: Reminder) {
  const today = useAppSelector(selectToday);
  const dueDate = getEffectiveDueDate(reminder, useAppSelector(selectStoredResumeDate));
  const isCompletedToday = useAppSelector(state => selectIsCompletedToday(state, reminder));
  return { today, dueDate, isDue: dueDate <= today, isCompletedToday };
}
