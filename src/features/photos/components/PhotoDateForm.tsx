import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toCalendarDate, toInstant, toTimeOfDay } from '../../../domain/calendar';
import type { Photo } from '../../../domain/records';
import { spacing } from '../../../shared/theme/tokens';
import { Button } from '../../../shared/ui/Button';
import { DateField } from '../../../shared/ui/DateField';
import { TimeField } from '../../../shared/ui/TimeField';
import { selectToday } from '../../../store/clock/clockSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { correctPhotoTime } from '../../../store/photos/photoThunks';

/** Instants are stored as non-negative epoch milliseconds. */
const EARLIEST_DATE = '1970-01-02';

export function PhotoDateForm({ photo, onSaved }: { photo: Photo; onSaved: () => void }) {
  const { t } = useTranslation(['photos', 'common']);
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const [date, setDate] = useState(toCalendarDate(photo.takenAt));
  const [timeOfDay, setTimeOfDay] = useState(toTimeOfDay(photo.takenAt));

  async function saveTime(): Promise<void> {
    // The fields have no seconds, so saving them unchanged would still move the photo.
    const isChanged =
      date !== toCalendarDate(photo.takenAt) || timeOfDay !== toTimeOfDay(photo.takenAt);
    const takenAt = isChanged ? toInstant(date, timeOfDay) : photo.takenAt;
    const { status } = await dispatch(correctPhotoTime(photo, takenAt));
    if (status === 'saved') {
      onSaved();
    }
  }

  return (
    <>
      <DateField
        icon="calendar-outline"
        label={t('date')}
        value={date}
        minimumDate={EARLIEST_DATE}
        maximumDate={today}
        onChange={setDate}
      />
      <TimeField icon="clock-outline" label={t('time')} value={timeOfDay} onChange={setTimeOfDay} />
      <Button label={t('common:save')} onPress={() => void saveTime()} style={styles.save} />
    </>
  );
}

const styles = StyleSheet.create({
  save: { marginTop: spacing.md, marginHorizontal: spacing.lg },
});
