import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/ui/Banner';
import { selectPreferences } from '../../../store/documents/documentThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  changeNotificationPermission,
  selectNotificationPermission,
} from '../../../store/notifications/notificationPermission';
import { selectHasTasks } from '../../../store/reminders/reminderSelectors';
import type { RootState } from '../../../store/types';

function selectMissingPermission(state: RootState) {
  const permission = selectNotificationPermission(state);
  const isNeeded =
    selectPreferences(state).areNotificationsEnabled &&
    !state.notifications.isRequestingPermission &&
    selectHasTasks(state);
  return isNeeded && permission !== 'granted' ? permission : null;
}

/** Renders nothing unless a reminder cannot notify for lack of the permission. */
export function NotificationBanner() {
  const { t } = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectMissingPermission);
  if (!permission) {
    return null;
  }
  return (
    <Banner
      tone={permission === 'denied' ? 'warning' : 'info'}
      icon={permission === 'denied' ? 'bell-off-outline' : 'bell-ring-outline'}
      message={t(`permission.${permission}.message`)}
      action={{
        label: t(`permission.${permission}.action`),
        onPress: () => void dispatch(changeNotificationPermission()),
      }}
    />
  );
}
