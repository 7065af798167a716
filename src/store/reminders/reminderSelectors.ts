import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { CalendarDate } from '../../domain/calendar';
import type { Reminder } from '../../domain/records';
import { getTasks, isCompletedToday } from '../../domain/tasks';
import { selectToday } from '../clock/clockSlice';
import { selectPreferences } from '../documents/documentThunks';
import { selectActiveAggregates, selectAggregate } from '../library/librarySelectors';
import type { RootState } from '../types';

const MEMOIZE_OPTIONS = { memoize: lruMemoize, argsMemoize: lruMemoize };

/** Includes a date that has been reached, until `endExpiredPause` has cleared it. */
export function selectStoredResumeDate(state: RootState): CalendarDate | null {
  return selectPreferences(state).remindersResumeDate;
}

/** Returns the date on which the current holiday pause ends, or null outside a pause. */
export function selectResumeDate(state: RootState): CalendarDate | null {
  const resumeDate = selectStoredResumeDate(state);
  return resumeDate !== null && resumeDate > selectToday(state) ? resumeDate : null;
}

/** The tasks of all active cuttings, soonest first. */
export const selectTasks = createSelector(
  [selectActiveAggregates, selectStoredResumeDate],
  getTasks,
  MEMOIZE_OPTIONS,
);

export const selectDueTaskCount = createSelector(
  [selectTasks, selectToday],
  (tasks, today) => tasks.filter(task => task.dueDate <= today).length,
  MEMOIZE_OPTIONS,
);

export function selectHasTasks(state: RootState): boolean {
  return selectTasks(state).length > 0;
}

export function selectIsCompletedToday(state: RootState, reminder: Reminder): boolean {
  const events = selectAggregate(state, reminder.cuttingId)?.events ?? [];
  return isCompletedToday(reminder, events, selectToday(state));
}
