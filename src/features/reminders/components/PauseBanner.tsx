import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/format/useFormatters';
import { Banner } from '../../../shared/ui/Banner';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { resumeAllReminders } from '../../../store/reminders/holidayThunks';
import { selectResumeDate } from '../../../store/reminders/reminderSelectors';

/** Renders nothing outside a holiday pause. */
export function PauseBanner() {
  const { t } = useTranslation('reminders');
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const resumeDate = useAppSelector(selectResumeDate);
  if (!resumeDate) {
    return null;
  }
  return (
    <Banner
      icon="beach"
      message={t('holiday.pausedUntil', { date: formatDate(resumeDate, 'weekdayDayMonth') })}
      action={{ label: t('holiday.resumeNow'), onPress: () => void dispatch(resumeAllReminders()) }}
    />
  );
}
