import { View } from 'react-native';
import type { CalendarProps, DateData } from 'react-native-calendars';
import { createStyles } from '../../../shared/theme/createStyles';
import { AppPressable } from '../../../shared/ui/AppPressable';
import { AppText } from '../../../shared/ui/AppText';

const CIRCLE_SIZE = 30;
const DOT_SIZE = 6;
// Seven columns share the width, so the numbers grow less than other text.
export const CALENDAR_MAX_FONT_SCALE = 1.3;

export type DayMarking = NonNullable<CalendarProps['markedDates']>[string];

/** The props that react-native-calendars passes to a `dayComponent`. */
interface CalendarDayProps {
  date?: DateData;
  marking?: DayMarking;
  onPress?: (date?: DateData) => void;
}

export function CalendarDay({ date, marking = {}, onPress }: CalendarDayProps) {
  const styles = useStyles();
  const { selected = false, disabled = false, today, dots, accessibilityLabel } = marking;
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      aria-selected={selected}
      disabled={disabled}
      onPress={() => onPress?.(date)}
      style={styles.day}
    >
      <View style={[styles.circle, today && styles.today, selected && styles.selected]}>
        <AppText
          variant="label"
          color={selected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
        >
          {date?.day}
        </AppText>
      </View>
      <View style={styles.dots}>
        {dots?.map(({ key, color }) => (
          <View key={key} style={[styles.dot, { backgroundColor: color }]} />
        ))}
      </View>
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  day: { width: '100%', minHeight: sizes.touchTarget + spacing.xs, alignItems: 'center', gap: 1 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  today: { borderWidth: 1.5, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
  dots: { flexDirection: 'row', gap: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
}));
