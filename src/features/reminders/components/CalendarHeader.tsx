import { addMonths } from 'date-fns/addMonths';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  addCalendarDays,
  toCalendarDate,
  toInstant,
  type CalendarDate,
} from '../../../domain/calendar';
import { listDates } from '../../../domain/tasks';
import { useFormatters } from '../../../shared/format/useFormatters';
import { createStyles } from '../../../shared/theme/createStyles';
import { AppText } from '../../../shared/ui/AppText';
import { IconButton } from '../../../shared/ui/IconButton';
import { CALENDAR_MAX_FONT_SCALE } from './CalendarDay';

const REFERENCE_SUNDAY = '2024-01-07';
const DAYS_PER_WEEK = 7;

interface CalendarHeaderProps {
  monthStart: CalendarDate;
  today: CalendarDate;
  firstWeekday: number;
  /** Receives the first day of the chosen month, or today for the current month. */
  onSelectDate: (date: CalendarDate) => void;
}

export function CalendarHeader({
  monthStart,
  today,
  firstWeekday,
  onSelectDate,
}: CalendarHeaderProps) {
  const { t } = useTranslation('reminders');
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const weekdayDates = listDates(addCalendarDays(REFERENCE_SUNDAY, firstWeekday), DAYS_PER_WEEK);

  function changeMonth(monthCount: number): void {
    const date = toCalendarDate(addMonths(toInstant(monthStart, '12:00'), monthCount));
    onSelectDate(date < today ? today : date);
  }

  return (
    <>
      <View style={styles.row}>
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          isDisabled={monthStart <= today}
          onPress={() => changeMonth(-1)}
        />
        <AppText
          role="heading"
          aria-live="polite"
          variant="heading"
          align="center"
          style={styles.cell}
        >
          {formatDate(monthStart, 'monthYear')}
        </AppText>
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          onPress={() => changeMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weekdayDates.map(date => (
          <AppText
            key={date}
            variant="caption"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
            style={styles.cell}
          >
            {formatDate(date, 'weekday')}
          </AppText>
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xs },
  cell: { flex: 1 },
}));
