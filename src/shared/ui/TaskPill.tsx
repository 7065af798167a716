import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { createStyles } from '../theme/createStyles';
import type { TintToken } from '../theme/tints';
import { useTheme } from '../theme/useTheme';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

interface TaskPillProps extends Pick<
  AppPressableProps,
  'accessibilityLabel' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  tint: TintToken;
  icon: IconName;
  title: string;
  /** Rendered inside a text element: a string, or strings with nested `AppText`. */
  subtitle: ReactNode;
  detail?: string | null;
  onPress?: () => void;
  /** A sibling of the pressable area, so it may be a button. */
  trailing?: ReactNode;
}

export function TaskPill({
  tint,
  icon,
  title,
  subtitle,
  detail,
  onPress,
  trailing,
  ...accessibilityProps
}: TaskPillProps) {
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const { isLargeText } = useLayout();
  const content = (
    <>
      {!isLargeText && <IconBadge icon={icon} tint={tint} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {subtitle}
        </AppText>
        {detail ? (
          <AppText variant="secondary" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </View>
    </>
  );

  return (
    <View style={styles.pill}>
      <GradientFill startColor={tints[tint]} endColor={colors.surface} endOffset={0.65} />
      {onPress ? (
        <AppPressable onPress={onPress} style={styles.main} {...accessibilityProps}>
          {content}
        </AppPressable>
      ) : (
        <View accessible style={styles.main} {...accessibilityProps}>
          {content}
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.panel,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  texts: { flex: 1, paddingLeft: spacing.xs },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.md,
  },
}));
