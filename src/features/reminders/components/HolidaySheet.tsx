import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addCalendarDays } from '../../../domain/calendar';
import { useFormatters } from '../../../shared/format/useFormatters';
import { useServices } from '../../../shared/ServicesContext';
import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/Button';
import { DateField } from '../../../shared/ui/DateField';
import { Sheet } from '../../../shared/ui/Sheet';
import { selectToday } from '../../../store/clock/clockSlice';
import { showNotice } from '../../../store/feedback/feedbackThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { pauseAllReminders, resumeAllReminders } from '../../../store/reminders/holidayThunks';
import { selectResumeDate, selectTasks } from '../../../store/reminders/reminderSelectors';
import { formatCareList, getCareDays } from '../careList';
import { FieldGroup } from './FieldGroup';

const DEFAULT_PAUSE_DAY_COUNT = 7;
const MAX_PAUSE_DAY_COUNT = 90;

function HolidayForm({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('reminders');
  const { sharer } = useServices();
  const formatters = useFormatters();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const tasks = useAppSelector(selectTasks);
  const currentResumeDate = useAppSelector(selectResumeDate);
  // Fixed at mount, so that the buttons do not change while the sheet closes.
  const [initialResumeDate] = useState(currentResumeDate);
  const [resumeDate, setResumeDate] = useState(
    initialResumeDate ?? addCalendarDays(today, DEFAULT_PAUSE_DAY_COUNT),
  );
  const careDays = useMemo(() => getCareDays(tasks, today, resumeDate), [tasks, today, resumeDate]);
  const taskCount = careDays.reduce((count, day) => count + day.tasks.length, 0);

  function shareCareList(): void {
    sharer
      .shareText(formatCareList(careDays, formatters))
      .catch(() => dispatch(showNotice(t('holiday.shareFailed'), 'error')));
  }

  return (
    <>
      <AppText color="textSecondary">{t('holiday.message')}</AppText>
      <FieldGroup>
        <DateField
          icon="calendar-arrow-right"
          label={t('holiday.resumeDate')}
          value={resumeDate}
          minimumDate={addCalendarDays(today, 1)}
          maximumDate={addCalendarDays(today, MAX_PAUSE_DAY_COUNT)}
          onChange={setResumeDate}
        />
      </FieldGroup>
      <AppText variant="secondary" color="textSecondary">
        {taskCount > 0 ? t('holiday.shareHint', { count: taskCount }) : t('holiday.nothingToShare')}
      </AppText>
      <Button
        variant="secondary"
        icon="share-variant-outline"
        label={t('holiday.share')}
        isDisabled={taskCount === 0}
        onPress={shareCareList}
      />
      {resumeDate === initialResumeDate ? (
        <Button
          label={t('holiday.resumeNow')}
          onPress={() => void dispatch(resumeAllReminders()).then(onClose)}
        />
      ) : (
        <Button
          label={t(initialResumeDate ? 'holiday.changeDate' : 'holiday.pause')}
          onPress={() => void dispatch(pauseAllReminders(resumeDate)).then(onClose)}
        />
      )}
    </>
  );
}

export function HolidaySheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation('reminders');
  return (
    <Sheet isOpen={isOpen} title={t('holiday.title')} onClose={onClose}>
      <HolidayForm onClose={onClose} />
    </Sheet>
  );
}
