import type { CuttingAggregate } from '../../domain/aggregate';
import type { NotificationPermission } from '../../services/Notifier';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { selectPreferences, updateDocument } from '../documents/documentThunks';
import { logDiagnostic } from '../documents/logDiagnostic';
import { selectActiveAggregates } from '../library/librarySelectors';
import type { AppThunk, RootState } from '../types';
import { watchSelector } from '../watchSelector';
import {
  permissionChanged,
  permissionRequestEnded,
  permissionRequestStarted,
} from './notificationsSlice';

/** Null while unknown. Android's `denied` before the first request counts as `not_determined`. */
export function selectNotificationPermission(state: RootState): NotificationPermission | null {
  const { permission } = state.notifications;
  return permission === 'denied' && !selectPreferences(state).hasRequestedNotificationPermission
    ? 'not_determined'
    : permission;
}

/** Shows the system prompt, if the system still offers one. Never rejects. */
function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { notifier } }) => {
    if (getState().notifications.isRequestingPermission) {
      return;
    }
    dispatch(permissionRequestStarted());
    try {
      // Just after launch, the store does not know the permission yet.
      if ((await notifier.permissionState()) === 'granted') {
        dispatch(permissionChanged('granted'));
        return;
      }
      dispatch(permissionChanged(await notifier.requestPermission()));
      await dispatch(updateDocument('preferences', { hasRequestedNotificationPermission: true }));
    } catch {
      dispatch(logDiagnostic('notifications/permission_request_failed'));
    } finally {
      dispatch(permissionRequestEnded());
    }
  };
}

/** Requests the permission while the system can still prompt, and opens its settings otherwise. */
export function changeNotificationPermission(): AppThunk<Promise<void>> {
  return (dispatch, getState, { services: { device } }) =>
    selectNotificationPermission(getState()) === 'not_determined'
      ? dispatch(requestNotificationPermission())
      : device
          .openSystemSettings()
          .catch(() => dispatch(logDiagnostic('notifications/open_settings_failed')));
}

/** True when `current` has a new reminder that came neither by sync nor from a backup. */
function hasCreatedReminder(
  previous: readonly CuttingAggregate[],
  current: readonly CuttingAggregate[],
  deviceId: string,
): boolean {
  const previousIds = new Set(previous.flatMap(({ reminders }) => reminders.map(({ id }) => id)));
  return current.some(({ reminders }) =>
    reminders.some(
      reminder =>
        !previousIds.has(reminder.id) &&
        reminder.updatedByDeviceId === deviceId &&
        reminder.acknowledgedAt === null &&
        reminder.restoredAt === null,
    ),
  );
}

/** Requests the permission once, when the user first creates a reminder on this device. */
export function watchFirstReminder(): AppThunk<Unsubscribe> {
  return (dispatch, getState) => {
    let previous: readonly CuttingAggregate[] | null = null;

    function selectLoadedAggregates(state: RootState) {
      return state.library.isOpen ? selectActiveAggregates(state) : null;
    }

    return dispatch(
      watchSelector(selectLoadedAggregates, current => {
        const state = getState();
        const preferences = selectPreferences(state);
        const shouldRequest =
          preferences.areNotificationsEnabled &&
          !preferences.hasRequestedNotificationPermission &&
          state.notifications.permission !== 'granted' &&
          previous !== null &&
          current !== null &&
          hasCreatedReminder(previous, current, state.library.deviceId);
        previous = current;
        if (shouldRequest) {
          void dispatch(requestNotificationPermission());
        }
      }),
    );
  };
}
