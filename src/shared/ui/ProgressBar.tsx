import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import type { TintToken } from '../theme/tints';
import { useTheme } from '../theme/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Omit when adjacent text states the value; the bar is then hidden from screen readers. */
  label?: string;
  color?: TintToken;
}

export function ProgressBar({ progress, label, color = 'accent' }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.background },
  fill: { height: '100%', borderRadius: radii.pill },
}));
