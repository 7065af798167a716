import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/format/useFormatters';
import { Divider } from '../../../shared/ui/Divider';
import { ListRow } from '../../../shared/ui/ListRow';
import { SwitchRow } from '../../../shared/ui/SwitchRow';
import { TimeField } from '../../../shared/ui/TimeField';
import { selectPreferences, updatePreferences } from '../../../store/documents/documentThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  changeNotificationPermission,
  selectNotificationPermission,
} from '../../../store/notifications/notificationPermission';
import { selectResumeDate } from '../../../store/reminders/reminderSelectors';
import { SettingsSection } from '../../settings/components/SettingsSection';
import { HolidaySheet } from './HolidaySheet';

export function NotificationSection() {
  const { t } = useTranslation('reminders');
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectNotificationPermission);
  const { areNotificationsEnabled, defaultReminderTime } = useAppSelector(selectPreferences);
  const resumeDate = useAppSelector(selectResumeDate);
  const [isHolidaySheetOpen, setIsHolidaySheetOpen] = useState(false);

  return (
    <>
      <SettingsSection title={t('settings.title')}>
        <ListRow
          icon={permission === 'denied' ? 'bell-off-outline' : 'bell-outline'}
          title={t('settings.permission')}
          value={permission ? t(`settings.state.${permission}`) : undefined}
          valueColor={permission === 'denied' ? 'danger' : 'textSecondary'}
          subtitle={t(
            permission === 'not_determined'
              ? 'settings.requestPermission'
              : 'settings.openSystemSettings',
          )}
          hasChevron
          onPress={() => void dispatch(changeNotificationPermission())}
        />
        <Divider />
        <SwitchRow
          icon="cellphone"
          title={t('settings.enabled')}
          value={areNotificationsEnabled}
          onValueChange={value =>
            void dispatch(updatePreferences({ areNotificationsEnabled: value }))
          }
        />
        <Divider />
        <TimeField
          icon="clock-outline"
          label={t('settings.defaultTime')}
          value={defaultReminderTime}
          onChange={value => void dispatch(updatePreferences({ defaultReminderTime: value }))}
        />
        <Divider />
        <ListRow
          icon="beach"
          title={t('holiday.title')}
          value={
            resumeDate
              ? t('holiday.until', { date: formatDate(resumeDate, 'dayMonth') })
              : t('holiday.off')
          }
          hasChevron
          onPress={() => setIsHolidaySheetOpen(true)}
        />
      </SettingsSection>
      <HolidaySheet isOpen={isHolidaySheetOpen} onClose={() => setIsHolidaySheetOpen(false)} />
    </>
  );
}
