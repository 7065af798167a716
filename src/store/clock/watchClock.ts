import { addCalendarDays, toCalendarDate, toInstant } from '../../domain/calendar';
import { combineUnsubscribes, type Unsubscribe } from '../../services/Unsubscribe';
import type { AppThunk } from '../types';
import { todayChanged } from './clockSlice';

/** Keeps `today` current at midnight, on resume, and after a change of time or time zone. */
export function watchClock(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services: { clock, device } }) => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;

    function updateToday(): void {
      const now = clock.getNow();
      const today = toCalendarDate(now);
      dispatch(todayChanged(today));
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(updateToday, toInstant(addCalendarDays(today, 1)) - now);
    }

    updateToday();
    return combineUnsubscribes([
      clock.subscribeToChanges(updateToday),
      device.subscribeToResume(updateToday),
      () => clearTimeout(midnightTimer),
    ]);
  };
}
