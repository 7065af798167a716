import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
// The package's index also bundles its agenda and timeline with moment and lodash, 0.4 MB in all.
import Calendar from 'react-native-calendars/src/calendar';
import { toInstant, type CalendarDate } from '../../../domain/calendar';
import { REMINDER_KINDS } from '../../../domain/records';
import { getTasksOnDate, listDates, type Task } from '../../../domain/tasks';
import { joinLabels } from '../../../i18n/labels';
import { EVENT_APPEARANCES } from '../../../shared/eventAppearance';
import { useFormatters } from '../../../shared/format/useFormatters';
import { useLayout } from '../../../shared/hooks/useLayout';
import { useServices } from '../../../shared/ServicesContext';
import { createStyles } from '../../../shared/theme/createStyles';
import { useTheme } from '../../../shared/theme/useTheme';
import { Card } from '../../../shared/ui/Card';
import { Chip } from '../../../shared/ui/Chip';
import { describeTaskCounts } from '../../../store/notifications/notificationText';
import { CalendarDay, type DayMarking } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** The library's header formats names with its own locale tables, so `CalendarHeader` replaces it. */
function EmptyHeader() {
  return null;
}

interface MonthCalendarProps {
  tasks: readonly Task[];
  today: CalendarDate;
  /** Also determines the visible month. */
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

export function MonthCalendar({ tasks, today, selectedDate, onSelectDate }: MonthCalendarProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { colors } = useTheme();
  const { isNarrow } = useLayout();
  const styles = useStyles();
  const { firstWeekday } = useServices().device.getLocaleSettings();
  const monthStart = `${selectedDate.slice(0, 7)}-01`;

  const markedDates = useMemo(() => {
    function createMarking(date: CalendarDate): DayMarking {
      const dayTasks = getTasksOnDate(tasks, date, today);
      const kinds = REMINDER_KINDS.filter(kind =>
        dayTasks.some(task => task.reminder.kind === kind),
      );
      return {
        today: date === today,
        disabled: date < today,
        dots: kinds.map(kind => ({ key: kind, color: colors[EVENT_APPEARANCES[kind].tint] })),
        accessibilityLabel: joinLabels(formatDate(date, 'full'), describeTaskCounts(dayTasks)),
      };
    }

    const dates = listDates(monthStart, getDaysInMonth(toInstant(monthStart, '12:00')));
    return Object.fromEntries(dates.map(date => [date, createMarking(date)]));
  }, [colors, formatDate, monthStart, tasks, today]);

  return (
    <Card isPadded={false} style={[styles.card, isNarrow && styles.widenedCard]}>
      <CalendarHeader
        monthStart={monthStart}
        today={today}
        firstWeekday={firstWeekday}
        onSelectDate={onSelectDate}
      />
      <Calendar
        // A mounted calendar announces a month change to screen readers in English.
        key={monthStart}
        current={monthStart}
        firstDay={firstWeekday}
        hideExtraDays
        customHeader={EmptyHeader}
        dayComponent={CalendarDay}
        markedDates={{
          ...markedDates,
          [selectedDate]: { ...markedDates[selectedDate], selected: true },
        }}
        theme={CALENDAR_THEME}
        style={styles.grid}
        onDayPress={({ dateString }) => onSelectDate(dateString)}
      />
      <View aria-hidden style={styles.legend}>
        {REMINDER_KINDS.map(kind => (
          <Chip key={kind} label={t(`eventType.${kind}`)} tint={EVENT_APPEARANCES[kind].tint} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  // Seven days of 44 points do not fit between the list's margins at 320 points.
  widenedCard: { marginHorizontal: -spacing.md },
  grid: { paddingLeft: 0, paddingRight: 0 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
}));
