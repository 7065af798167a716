import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { createStyles } from '../theme/createStyles';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface SwipeDeleteButtonProps {
  /** 0 when the row is closed, 1 when it is open. */
  progress: SharedValue<number>;
  onPress: () => void;
}

/** Fades in with the swipe, so that it does not show behind a closed row's rounded corners. */
export function SwipeDeleteButton({ progress, onPress }: SwipeDeleteButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Animated.View aria-hidden style={[styles.container, fadeStyle]}>
      <AppPressable tabIndex={-1} onPress={onPress} style={styles.button}>
        <Icon name="trash-can-outline" color="onDanger" />
        <AppText variant="captionStrong" color="onDanger">
          {t('delete')}
        </AppText>
      </AppPressable>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  container: { paddingLeft: spacing.sm },
  button: {
    flex: 1,
    minWidth: 80,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
}));
