import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles } from '../theme/createStyles';
import { timingConfig } from '../theme/timingConfig';
import { AppPressable } from './AppPressable';
import { Icon, type IconName } from './Icon';

interface FabProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Points to move up by, to clear a snackbar or the home bar. */
  bottomOffset?: number;
}

/** Floats at the bottom right of its parent: render it as the last child of `Screen`. */
export function Fab({ label, onPress, icon = 'plus', bottomOffset = 0 }: FabProps) {
  const styles = useStyles();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-bottomOffset, timingConfig) }],
  }));
  return (
    <Animated.View style={[styles.container, offsetStyle]}>
      <AppPressable aria-label={label} onPress={onPress} style={styles.button}>
        <Icon name={icon} color="onPrimary" size={28} />
      </AppPressable>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  container: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
  button: {
    width: sizes.fab,
    height: sizes.fab,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
