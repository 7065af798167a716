import { v5 as createNameBasedUuid } from 'uuid';
import type { NotificationAction, NotificationTarget } from '../../services/Notifier';
import { logDiagnostic } from '../documents/logDiagnostic';
import { endExpiredPause } from '../reminders/holidayThunks';
import { completeTask, snoozeReminder } from '../reminders/reminderThunks';
import type { AppThunk } from '../types';
import { waitForState } from '../waitForState';
import { notificationTapped } from './notificationsSlice';

/** Must never change: every device and version derives the same event ids from it. */
const COMPLETION_ID_NAMESPACE = '7b0c6f52-3d1e-4a8b-9c47-52e1f0a6d913';
const SNOOZE_DAY_COUNT = 1;

function getCompletionEventId({ reminderId, dueDate }: NotificationTarget): string {
  return createNameBasedUuid(`${reminderId}/${dueDate}`, COMPLETION_ID_NAMESPACE);
}

/** Resolves once the action is stored. A repeated or stale Done or Snooze changes nothing. */
export function applyNotificationAction({
  type,
  target,
}: NotificationAction): AppThunk<Promise<void>> {
  return async dispatch => {
    if (type === 'open') {
      dispatch(notificationTapped({ cuttingId: target?.cuttingId ?? null }));
    }
    // Stays pending after a failed load, so that a successful retry still applies the action.
    await dispatch(waitForState(state => state.library.isOpen));
    // A notification for the end of a pause carries the due date that ending the pause stores.
    await dispatch(endExpiredPause());
    if (!target) {
      return;
    }
    const { cuttingId, ...occurrence } = target;
    if (type === 'done') {
      await dispatch(
        completeTask(cuttingId, { ...occurrence, eventId: getCompletionEventId(target) }),
      );
    } else if (type === 'snooze') {
      await dispatch(snoozeReminder(cuttingId, { ...occurrence, dayCount: SNOOZE_DAY_COUNT }));
    }
  };
}

/** Call once the UI is mounted: Android reads the launching tap from the activity. */
export function applyLaunchAction(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { notifier } }) => {
    try {
      const action = await notifier.getLaunchAction();
      if (action) {
        await dispatch(applyNotificationAction(action));
      }
    } catch {
      dispatch(logDiagnostic('notifications/launch_action_failed'));
    }
  };
}
