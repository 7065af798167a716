import { toCalendarDate, type CalendarDate } from '../../domain/calendar';
import { postponeMissedReminders } from '../../domain/reminderActions';
import { updatePreferences } from '../documents/documentThunks';
import { commitAction } from '../library/commitAction';
import { selectActiveAggregates } from '../library/librarySelectors';
import type { AppThunk } from '../types';
import { selectStoredResumeDate } from './reminderSelectors';

export function pauseAllReminders(resumeDate: CalendarDate): AppThunk<Promise<void>> {
  return updatePreferences({ remindersResumeDate: resumeDate });
}

/** The pause is cleared last, so an interrupted call is completed by the next one. */
function endPause(endDate: CalendarDate): AppThunk<Promise<void>> {
  return async dispatch => {
    const { status } = await dispatch(
      commitAction((_context, state) =>
        postponeMissedReminders(selectActiveAggregates(state), endDate),
      ),
    );
    if (status === 'saved') {
      await dispatch(updatePreferences({ remindersResumeDate: null }));
    }
  };
}

export function resumeAllReminders(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services: { clock } }) =>
    dispatch(endPause(toCalendarDate(clock.getNow())));
}

/** Ends the holiday pause if its date has been reached. */
export function endExpiredPause(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { clock } }) => {
    const resumeDate = selectStoredResumeDate(getState());
    if (resumeDate !== null && resumeDate <= toCalendarDate(clock.getNow())) {
      await dispatch(endPause(resumeDate));
    }
  };
}
