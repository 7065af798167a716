import { View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { useSlidingPill } from '../hooks/useSlidingPill';
import { createStyles } from '../theme/createStyles';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { SlidingPill } from './SlidingPill';

const TRACK_INSET = 3;
const MAX_LARGE_TEXT_COLUMN_COUNT = 3;

interface SegmentsProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel?: string;
}

/** Styled for the `Header` or another surface. Segments wrap rather than clip a word. */
export function Segments<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SegmentsProps<Value>) {
  const styles = useStyles();
  const { isLargeText, isNarrow, isTablet } = useLayout();
  const { selectedFrame, createLayoutHandler } = useSlidingPill(value);
  const hasTwoColumns = isLargeText && !isTablet && options.length > MAX_LARGE_TEXT_COLUMN_COUNT;
  const minWidthPercent = hasTwoColumns ? 50 : 70 / options.length;

  return (
    <View role="tablist" aria-label={accessibilityLabel} style={styles.track}>
      {selectedFrame && (
        <SlidingPill
          frame={{
            x: selectedFrame.x + TRACK_INSET,
            y: selectedFrame.y + TRACK_INSET,
            width: selectedFrame.width - 2 * TRACK_INSET,
            height: selectedFrame.height - 2 * TRACK_INSET,
          }}
          style={styles.pill}
        />
      )}
      {options.map(option => (
        <AppPressable
          key={option.value}
          role="tab"
          aria-label={option.label}
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={createLayoutHandler(option.value)}
          style={[styles.segment, { minWidth: `${minWidthPercent}%` }]}
        >
          <AppText
            variant={isNarrow ? 'secondaryStrong' : 'label'}
            color={option.value === value ? 'onPrimary' : 'text'}
            align="center"
            maxFontSizeMultiplier={1.5}
          >
            {option.label}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  pill: { borderRadius: radii.card - TRACK_INSET, backgroundColor: colors.primary },
  segment: {
    flexGrow: 1,
    maxWidth: '50%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.sm,
  },
}));
