import { i18n } from '../../i18n/i18n';
import { combineUnsubscribes, type Unsubscribe } from '../../services/Unsubscribe';
import { BackgroundJob } from '../BackgroundJob';
import { selectToday } from '../clock/clockSlice';
import { selectPreferences } from '../documents/documentThunks';
import { selectActiveAggregates } from '../library/librarySelectors';
import type { AppThunk, RootState } from '../types';
import { watchSelector } from '../watchSelector';
import { createReconciler } from './createReconciler';
import { applyNotificationAction } from './notificationActions';
import { watchFirstReminder } from './notificationPermission';

/** Keeps reconciling off the path of a tap, and merges a burst of changes into one pass. */
export const RECONCILE_DELAY_MS = 250;

const PLAN_INPUT_SELECTORS: ((state: RootState) => unknown)[] = [
  selectActiveAggregates,
  selectPreferences,
  selectToday,
  state => state.library.isOpen,
  state => state.notifications.permission,
];

/** Keeps notifications in step with the state, and handles their actions, with or without a UI. */
export function watchNotifications(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services: { clock, device, notifier } }) => {
    const reconcile = dispatch(createReconciler());
    const job = new BackgroundJob(() => reconcile().then(() => null), RECONCILE_DELAY_MS);
    const scheduleReconcile = () => job.requestRun();

    i18n.on('languageChanged', scheduleReconcile);
    return combineUnsubscribes([
      notifier.subscribeToActions(async action => {
        await dispatch(applyNotificationAction(action));
        await reconcile();
      }),
      ...PLAN_INPUT_SELECTORS.map(select => dispatch(watchSelector(select, scheduleReconcile))),
      clock.subscribeToChanges(scheduleReconcile),
      device.subscribeToResume(scheduleReconcile),
      dispatch(watchFirstReminder()),
      () => i18n.off('languageChanged', scheduleReconcile),
      () => job.stop(),
    ]);
  };
}
