import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  countDaysBetween,
  getDayNumber,
  toCalendarDate,
  toTimeOfDay,
  type CalendarDate,
} from '../../../../domain/calendar';
import type { CuttingEvent, Photo } from '../../../../domain/records';
import { joinLabels } from '../../../../i18n/labels';
import { EVENT_APPEARANCES } from '../../../../shared/eventAppearance';
import { useFormatters } from '../../../../shared/format/useFormatters';
import { radii, spacing } from '../../../../shared/theme/tokens';
import { AppPressable } from '../../../../shared/ui/AppPressable';
import { Card } from '../../../../shared/ui/Card';
import { SwipeToDelete } from '../../../../shared/ui/SwipeToDelete';
import { selectToday } from '../../../../store/clock/clockSlice';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { PhotoImage } from '../../../photos/components/PhotoImage';
import { deleteEventWithUndo } from './detailThunks';
import { getEventName } from './eventLabels';
import { HistoryEntry } from './HistoryEntry';

/** Indexed by the number of days before today. */
const RECENT_DAY_KEYS = ['today', 'yesterday'] as const;

interface EventRowProps {
  event: CuttingEvent;
  photo: Photo | undefined;
  startDate: CalendarDate;
  onEdit: (event: CuttingEvent) => void;
}

export const EventRow = memo(function EventRow({ event, photo, startDate, onEdit }: EventRowProps) {
  const { t } = useTranslation(['common', 'cuttingDetail']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const { formatShortDate, formatTime } = useFormatters();

  const date = toCalendarDate(event.at);
  const day = getDayNumber(startDate, date);
  const recentDayKey = RECENT_DAY_KEYS[countDaysBetween(date, today)];
  const timestamp = joinLabels(
    t('dayNumber', { day }),
    t('cuttingDetail:history.dateTime', {
      date: recentDayKey ? t(recentDayKey) : formatShortDate(date, today),
      time: formatTime(toTimeOfDay(event.at)),
    }),
  );
  const note = event.type === 'custom' ? null : event.note;

  function getTitle(): string {
    if (event.type === 'stage_change' && event.stageTo) {
      return t('cuttingDetail:stage.changed', { name: t(`stage.${event.stageTo}`) });
    }
    if (event.methodFrom && event.methodTo) {
      return t('cuttingDetail:history.methodChange', {
        from: t(`method.${event.methodFrom}`),
        to: t(`method.${event.methodTo}`),
      });
    }
    return getEventName(t, event);
  }
  const title = getTitle();

  return (
    <SwipeToDelete itemId={event.id} onDelete={() => void dispatch(deleteEventWithUndo(event))}>
      {deleteActionProps => (
        <Card isPadded={false} style={styles.card}>
          <AppPressable
            aria-label={[title, timestamp, note].filter(Boolean).join(', ')}
            accessibilityHint={t('cuttingDetail:history.editHint')}
            onPress={() => onEdit(event)}
            style={styles.entry}
            {...deleteActionProps}
          >
            <HistoryEntry
              {...EVENT_APPEARANCES[event.type]}
              title={title}
              timestamp={timestamp}
              note={note}
            />
          </AppPressable>
          {photo && (
            <AppPressable
              aria-label={t('cuttingDetail:history.openPhoto', { day })}
              onPress={() =>
                navigation.navigate('PhotoViewer', {
                  cuttingId: photo.cuttingId,
                  photoId: photo.id,
                })
              }
              style={styles.thumbnail}
            >
              <PhotoImage photo={photo} size="thumbnail" />
            </AppPressable>
          )}
        </Card>
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  entry: { flex: 1 },
  thumbnail: {
    width: 48,
    height: 48,
    margin: spacing.sm,
    marginLeft: 0,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
});
