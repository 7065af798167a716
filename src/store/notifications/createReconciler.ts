import { Mutex } from 'async-mutex';
import { planNotifications } from '../../domain/notificationPlan';
import { i18n } from '../../i18n/i18n';
import { selectPreferences } from '../documents/documentThunks';
import { logDiagnostic } from '../documents/logDiagnostic';
import { endExpiredPause } from '../reminders/holidayThunks';
import { selectTasks } from '../reminders/reminderSelectors';
import type { AppThunk } from '../types';
import { diffNotifications } from './diffNotifications';
import { permissionChanged } from './notificationsSlice';
import { getNotificationLabels, toLocalNotification } from './notificationText';

/**
 * Returns a function that makes the system's notifications match the state. Its calls run one at a
 * time and never reject.
 */
export function createReconciler(): AppThunk<() => Promise<void>> {
  return (dispatch, getState, { services: { clock, notifier } }) => {
    const mutex = new Mutex();
    // Null at launch, so the first pass reschedules everything: a force stop on Android cancels the
    // alarms of notifications that are still listed as pending.
    let reconciledLanguage: string | null = null;

    function reportFailure(): void {
      dispatch(logDiagnostic('notifications/reconcile_failed'));
    }

    async function applyPlan(): Promise<void> {
      const permission = await notifier.permissionState();
      dispatch(permissionChanged(permission));
      const { language } = i18n;
      const shouldRescheduleAll = language !== reconciledLanguage;
      if (shouldRescheduleAll) {
        await notifier.setLabels(getNotificationLabels());
      }
      const pending = await notifier.getPendingNotifications();
      const delivered = await notifier.getDeliveredNotifications();

      const now = clock.getNow();
      const { areNotificationsEnabled, defaultReminderTime } = selectPreferences(getState());
      const isEnabled = areNotificationsEnabled && permission === 'granted';
      const tasks = isEnabled ? selectTasks(getState()) : [];
      const planned = planNotifications(tasks, now, defaultReminderTime).map(toLocalNotification);
      const { idsToCancel, notificationsToSchedule } = diffNotifications({
        now,
        tasks,
        planned,
        pending,
        delivered,
        shouldRescheduleAll,
      });

      // One failed call does not stop the others, and the next pass retries it.
      const cancellations = await Promise.allSettled(idsToCancel.map(id => notifier.cancel(id)));
      const schedulings = await Promise.allSettled(
        notificationsToSchedule.map(notification =>
          notification.target
            ? notifier.schedule(notification)
            : notifier.scheduleSummary(notification),
        ),
      );
      if ([...cancellations, ...schedulings].some(({ status }) => status === 'rejected')) {
        reportFailure();
      } else {
        reconciledLanguage = language;
      }
    }

    return () =>
      mutex.runExclusive(async () => {
        // An unloaded library has no tasks, and its plan would cancel every notification.
        if (getState().library.isOpen) {
          await dispatch(endExpiredPause());
          await applyPlan().catch(reportFailure);
        }
      });
  };
}
